from collections.abc import Iterator

from lunchbell.menu.files.columns import CATEGORY, FIELD_COLUMNS, NAME, format_cell
from lunchbell.menu.schemas import StaffMenu


def format_menu_rows(menu: StaffMenu) -> Iterator[list[str]]:
    """Yield a header and a row for each item, in a form that imports back unchanged."""
    category_names = {category.id: category.name for category in menu.categories}
    yield [column.label for column in (NAME, CATEGORY, *FIELD_COLUMNS)]
    for item in menu.items:
        cells = [format_cell(column, getattr(item, column.field)) for column in FIELD_COLUMNS]
        yield [item.name, category_names[item.category_id], *cells]
