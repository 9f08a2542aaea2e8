import io
import zipfile
from collections.abc import Iterator
from contextlib import closing
from itertools import islice

import openpyxl
from openpyxl.worksheet.worksheet import Worksheet
from openpyxl.xml.constants import MAX_ROW

from lunchbell.menu.errors import InvalidMenuFileError
from lunchbell.menu.files.tables import MAX_READ_ROWS, Row, Table, find_table

ZIP_SIGNATURE = b"PK\x03\x04"
# A few kilobytes can unpack to gigabytes, or address billions of empty cells.
MAX_UNPACKED_BYTES = 20 * 1024 * 1024
MAX_SHEETS = 30
MAX_COLUMNS = 200


def read_xlsx_tables(content: bytes) -> list[Table]:
    """Return one candidate table for each visible sheet."""
    try:
        validate_unpacked_size(content)
        return read_workbook(content)
    except InvalidMenuFileError:
        raise
    # openpyxl has no error class for a damaged workbook: zip, XML and lookup errors all escape.
    except Exception as error:
        raise InvalidMenuFileError(
            "This file can't be opened. Export it as Excel (.xlsx) or CSV and try again."
        ) from error


def validate_unpacked_size(content: bytes) -> None:
    # zipfile never yields more than an entry's declared size, so the declaration can be trusted.
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise InvalidMenuFileError(
                "This workbook holds too much data. Copy the menu into a file of its own."
            )


def read_workbook(content: bytes) -> list[Table]:
    workbook = openpyxl.load_workbook(
        io.BytesIO(content), read_only=True, data_only=True, keep_links=False
    )
    with closing(workbook):
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        if len(sheets) > MAX_SHEETS:
            raise InvalidMenuFileError(
                f"This workbook has more than {MAX_SHEETS} sheets. "
                "Copy the menu into a file of its own."
            )
        return [
            find_table(list(islice(iterate_rows(sheet), MAX_READ_ROWS)), sheet_name=sheet.title)
            for sheet in sheets
        ]


def iterate_rows(sheet: Worksheet) -> Iterator[Row]:
    # Explicit bounds, because some programs declare the dimensions of a sheet wrongly.
    value_rows = sheet.iter_rows(max_row=MAX_ROW, max_col=MAX_COLUMNS, values_only=True)
    for row_number, values in enumerate(value_rows, start=1):
        if values.count(None) == len(values):
            continue
        cells = ["" if value is None else format_value(value) for value in values]
        if "".join(cells).strip():
            yield Row(row_number, cells)


def format_value(value: object) -> str:
    if isinstance(value, float):
        # Excel's own precision of 15 digits, at which =1.1*3 is 3.3 and not 3.3000000000000003.
        return f"{value:.15g}"
    # openpyxl leaves Excel's escape for a carriage return in the text.
    return str(value).replace("_x000D_", "\r")
