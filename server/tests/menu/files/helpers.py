from lunchbell.menu.files.columns import PRICE
from lunchbell.menu.files.parser import parse_menu_file


def parse_items(content):
    """Return the name, category and price in cents of each readable row."""
    rows = parse_menu_file(content).item_rows
    return [(row.name, row.category_name, row.values.get(PRICE)) for row in rows]


def parse_skip_reasons(content):
    """Return the reason for each skipped row, by row number."""
    return {row.row_number: row.reason for row in parse_menu_file(content).skipped_rows}
