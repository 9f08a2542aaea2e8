"""The columns of a menu file, declared once for the import, its preview and the export."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial

from lunchbell.csv_export import format_cents
from lunchbell.menu.files import cells
from lunchbell.menu.schemas import MAX_CALORIES, MAX_DAILY_STOCK


@dataclass(frozen=True, eq=False)
class Column:
    label: str
    synonyms: tuple[str, ...] = ()


@dataclass(frozen=True, eq=False, kw_only=True)
class FieldColumn(Column):
    """A column that sets the `field` attribute of a menu item."""

    field: str
    parse_cell: Callable[[str], object]
    # What the preview shows for a value that exports as a blank cell.
    blank_text: str = "None"


CATEGORY = Column(
    "Category", ("Categories", "Category name", "Section", "Menu section", "Menu category")
)
NAME = Column("Name", ("Item", "Item name", "Menu item", "Product", "Product name", "Dish"))
VARIATION = Column("Variation", ("Variation name",))
PRICE = FieldColumn(
    "Price",
    ("Price ($)", "Price (USD)", "Unit price", "Item price"),
    field="price_cents",
    parse_cell=cells.parse_price,
)
DESCRIPTION = FieldColumn(
    "Description", ("Item description",), field="description", parse_cell=cells.parse_description
)
FIELD_COLUMNS = (
    PRICE,
    DESCRIPTION,
    FieldColumn(
        "Meal periods",
        ("Meal period", "Meals", "Meal", "Periods", "Period", "Served at"),
        field="meal_periods",
        parse_cell=cells.parse_meal_periods,
    ),
    FieldColumn(
        "Allergens",
        ("Allergen", "Contains"),
        field="allergens",
        parse_cell=cells.parse_allergens,
        blank_text="Not listed",
    ),
    FieldColumn(
        "Dietary tags",
        ("Dietary tag", "Dietary", "Diet"),
        field="dietary_tags",
        parse_cell=cells.parse_dietary_tags,
    ),
    FieldColumn(
        "Calories",
        ("Calories (kcal)", "Cal", "kcal"),
        field="calories",
        parse_cell=partial(cells.parse_count, label="Calories", maximum=MAX_CALORIES),
        blank_text="Not listed",
    ),
    FieldColumn(
        "Daily stock",
        ("Portions a day", "Portions per day"),
        field="daily_stock",
        parse_cell=partial(cells.parse_count, label="Daily stock", maximum=MAX_DAILY_STOCK),
        blank_text="No limit",
    ),
    FieldColumn(
        "Special only",
        field="special_only",
        parse_cell=partial(cells.parse_boolean, label="Special only"),
    ),
    FieldColumn(
        "Visible",
        ("Active",),
        field="active",
        parse_cell=partial(cells.parse_boolean, label="Visible"),
    ),
    FieldColumn("Illustration", field="illustration", parse_cell=cells.parse_illustration),
)
REQUIRED_COLUMNS = (NAME, CATEGORY, PRICE)
COLUMNS_BY_KEYWORD = {
    cells.build_keyword(heading): column
    for column in (CATEGORY, NAME, VARIATION, *FIELD_COLUMNS)
    for heading in (column.label, *column.synonyms)
}


def find_column(heading: str) -> Column | None:
    return COLUMNS_BY_KEYWORD.get(cells.build_keyword(heading))


def format_cell(column: FieldColumn, value: object) -> str:
    """Return the text that `column.parse_cell` reads as `value`, or a blank for None."""
    match value:
        case None:
            return ""
        case bool():
            return "Yes" if value else "No"
        case int() if column is PRICE:
            return format_cents(value)
        case list():
            return ", ".join(value).replace("_", " ").capitalize() or "None"
    return str(value)


def format_preview(column: FieldColumn, value: object) -> str:
    text = format_cell(column, value) or column.blank_text
    return f"${text}" if column is PRICE else text
