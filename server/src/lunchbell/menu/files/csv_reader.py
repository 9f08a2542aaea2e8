import csv
import io
import math

import charset_normalizer

from lunchbell.menu.errors import InvalidMenuFileError
from lunchbell.menu.files.tables import (
    HEADER_SEARCH_ROWS,
    MAX_READ_ROWS,
    Row,
    Table,
    find_table,
    list_missing_columns,
)

DELIMITERS = ",;\t|"
# In order of preference: almost any bytes are valid Windows-1252.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]


def read_csv_table(content: bytes) -> Table:
    text = decode_text(content)
    delimiter = min(DELIMITERS, key=lambda delimiter: count_missing_columns(text, delimiter))
    return find_table(read_rows(text, delimiter, max_rows=MAX_READ_ROWS, strict=True))


def decode_text(content: bytes) -> str:
    # The library scores encodings by how much the text looks like prose, which a price list does
    # not: its default threshold rejects valid files, and best() reads UTF-8 "½" as "Â½".
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=math.inf)
    match = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    if match is None or "\0" in str(match):
        raise InvalidMenuFileError(
            "This file can't be read. Save it as CSV (UTF-8) or Excel (.xlsx) and try again."
        )
    return str(match)


def count_missing_columns(text: str, delimiter: str) -> int:
    rows = read_rows(text, delimiter, max_rows=HEADER_SEARCH_ROWS, strict=False)
    return len(list_missing_columns(find_table(rows).header))


def read_rows(text: str, delimiter: str, *, max_rows: int, strict: bool) -> list[Row]:
    """Read non-blank rows. Without `strict`, an unclosed quote extends to the end of `text`."""
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict
    )
    rows: list[Row] = []
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            if "".join(cells).strip():
                rows.append(Row(row_number, cells))
            if len(rows) == max_rows:
                break
    except csv.Error as error:
        raise InvalidMenuFileError(
            f"Row {row_number + 1} can't be read. Look for a missing or extra quotation mark."
        ) from error
    return rows
