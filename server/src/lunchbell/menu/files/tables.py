"""Finds the menu's table among the rows of a sheet."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import NamedTuple

from lunchbell.menu.errors import InvalidMenuFileError
from lunchbell.menu.files.cells import quote_text
from lunchbell.menu.files.columns import REQUIRED_COLUMNS, Column, find_column

MAX_ITEM_ROWS = 2000
HEADER_SEARCH_ROWS = 100
# Enough non-blank rows to tell that a table is over MAX_ITEM_ROWS, wherever its header is.
MAX_READ_ROWS = HEADER_SEARCH_ROWS + MAX_ITEM_ROWS + 1


class Row(NamedTuple):
    """A non-blank row, numbered as a spreadsheet shows it."""

    number: int
    cells: Sequence[str]


@dataclass(frozen=True)
class Table:
    header: Row
    rows: Sequence[Row]
    sheet_name: str = ""


def find_table(rows: Sequence[Row], *, sheet_name: str = "") -> Table:
    """Take as the header the first row that lacks the fewest required columns."""
    header = min(
        rows[:HEADER_SEARCH_ROWS],
        key=lambda row: len(list_missing_columns(row)),
        default=Row(0, []),
    )
    return Table(header, [row for row in rows if row.number > header.number], sheet_name)


def list_missing_columns(header: Row) -> list[Column]:
    columns = {find_column(heading) for heading in set(header.cells)}
    return [column for column in REQUIRED_COLUMNS if column not in columns]


def select_table(tables: Iterable[Table]) -> Table:
    """Return the first of `tables` that has every required column, preferring one with rows."""
    table = min(
        tables,
        key=lambda table: (len(list_missing_columns(table.header)), not table.rows),
        default=find_table([]),
    )
    if missing_labels := [column.label.lower() for column in list_missing_columns(table.header)]:
        raise InvalidMenuFileError(
            f"This file has no {' column and no '.join(missing_labels)} column. "
            "Put a row with the headings Name, Category and Price above the items.",
            missing_columns=missing_labels,
        )
    if len(table.rows) > MAX_ITEM_ROWS:
        raise InvalidMenuFileError(
            f"This file has more than {MAX_ITEM_ROWS:,} rows. Split it and import each part."
        )
    return table


def map_column_indexes(header: Row) -> dict[Column, int]:
    indexes: dict[Column, int] = {}
    for index, heading in enumerate(header.cells):
        column = find_column(heading)
        if column is None:
            continue
        if column in indexes:
            raise InvalidMenuFileError(
                f"This file has two {column.label.lower()} columns: "
                f"{quote_text(header.cells[indexes[column]])} and {quote_text(heading)}. "
                "Rename or remove one of them."
            )
        indexes[column] = index
    return indexes
