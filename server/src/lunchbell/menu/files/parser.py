"""Turns an uploaded CSV or XLSX file into item rows, without consulting the database."""

import re
import unicodedata
from dataclasses import dataclass

from openpyxl.cell.cell import ERROR_CODES

from lunchbell.csv_export import unescape_formula
from lunchbell.menu.files.cells import UnreadableRowError, quote_text, validate_length
from lunchbell.menu.files.columns import (
    CATEGORY,
    DESCRIPTION,
    FIELD_COLUMNS,
    NAME,
    PRICE,
    VARIATION,
    Column,
    FieldColumn,
)
from lunchbell.menu.files.csv_reader import read_csv_table
from lunchbell.menu.files.schemas import SkippedImportRow
from lunchbell.menu.files.tables import (
    Row,
    Table,
    list_missing_columns,
    map_column_indexes,
    select_table,
)
from lunchbell.menu.files.xlsx_reader import ZIP_SIGNATURE, read_xlsx_tables
from lunchbell.menu.names import collapse_whitespace
from lunchbell.menu.schemas import MAX_NAME_LENGTH

DOLLARS_PATTERN = re.compile(r"[$€£]?\d+")
CENTS_PATTERN = re.compile(r"\d{1,2}\s?[$€£]?")


@dataclass(frozen=True)
class ItemRow:
    number: int
    category_name: str
    name: str
    # Has no entry for an absent column or a blank cell.
    values: dict[FieldColumn, object]


@dataclass(frozen=True)
class MenuFile:
    item_rows: list[ItemRow]
    skipped_rows: list[SkippedImportRow]


def parse_menu_file(content: bytes) -> MenuFile:
    """CPU-bound, so call it in a worker thread."""
    is_xlsx = content.startswith(ZIP_SIGNATURE)
    tables = read_xlsx_tables(content) if is_xlsx else [read_csv_table(content)]
    table = select_table(tables)
    indexes = map_column_indexes(table.header)

    menu_file = MenuFile(item_rows=[], skipped_rows=list_skipped_sheets(tables, table))
    for row in table.rows:
        # A sheet laid out for printing repeats its header on each page.
        if row.cells == table.header.cells:
            continue
        texts = extract_texts(row, indexes)
        try:
            validate_alignment(row, table.header, indexes)
            menu_file.item_rows.append(parse_row(row.number, texts))
        except UnreadableRowError as error:
            name = build_item_name(texts)[:MAX_NAME_LENGTH]
            menu_file.skipped_rows.append(
                SkippedImportRow(row_number=row.number, name=name, reason=str(error))
            )
    return menu_file


def list_skipped_sheets(tables: list[Table], selected_table: Table) -> list[SkippedImportRow]:
    return [
        SkippedImportRow(
            row_number=table.header.number,
            name=f"Sheet {quote_text(table.sheet_name)}",
            reason=f"Only the sheet {quote_text(selected_table.sheet_name)} is imported. "
            "Save this one as a file of its own.",
        )
        for table in tables
        if table is not selected_table and table.rows and not list_missing_columns(table.header)
    ]


def extract_texts(row: Row, indexes: dict[Column, int]) -> dict[Column, str]:
    """Return the normalized text of each known column whose cell is not blank."""
    texts = {
        column: unescape_formula(unicodedata.normalize("NFC", row.cells[index]).strip()).strip()
        for column, index in indexes.items()
        if index < len(row.cells)
    }
    return {column: text for column, text in texts.items() if text}


def validate_alignment(row: Row, header: Row, indexes: dict[Column, int]) -> None:
    """Reject a row in which an unquoted comma has pushed cells under the wrong headings."""
    extra_cells = row.cells[len(header.cells) :]
    price_index = indexes[PRICE]
    # Elsewhere, a small number after a whole-dollar price can be a value of its own.
    is_number_unexpected = bool(extra_cells) or indexes.get(DESCRIPTION) == price_index + 1
    if "".join(extra_cells).strip() or (is_number_unexpected and is_split_price(row, price_index)):
        raise UnreadableRowError(
            "The cells in this row don't line up with the headings. "
            "Put quotation marks around a value that contains a comma."
        )


def is_split_price(row: Row, price_index: int) -> bool:
    """Detect an unquoted 3,50, which becomes two cells and must not be imported as $3.00."""
    if price_index + 1 >= len(row.cells):
        return False
    dollars, cents = row.cells[price_index], row.cells[price_index + 1]
    return bool(DOLLARS_PATTERN.fullmatch(dollars) and CENTS_PATTERN.fullmatch(cents))


def parse_row(row_number: int, texts: dict[Column, str]) -> ItemRow:
    for column, text in texts.items():
        if text in ERROR_CODES:
            raise UnreadableRowError(f"{column.label} shows the spreadsheet error {text}")
    for column in (NAME, CATEGORY):
        if column not in texts:
            raise UnreadableRowError(f"This row has no {column.label.lower()}.")

    name = build_item_name(texts)
    category_name = collapse_whitespace(texts[CATEGORY])
    validate_length(name, label="name", maximum=MAX_NAME_LENGTH)
    validate_length(category_name, label="category", maximum=MAX_NAME_LENGTH)
    values = {
        column: column.parse_cell(texts[column]) for column in FIELD_COLUMNS if column in texts
    }
    return ItemRow(row_number, category_name, name, values)


def build_item_name(texts: dict[Column, str]) -> str:
    suffix = f" ({texts[VARIATION]})" if VARIATION in texts else ""
    return collapse_whitespace(texts.get(NAME, "") + suffix)
