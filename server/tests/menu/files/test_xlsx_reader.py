import io
import zipfile
from datetime import date

import openpyxl
import pytest

from lunchbell.menu.errors import InvalidMenuFileError
from lunchbell.menu.files.xlsx_reader import MAX_SHEETS, MAX_UNPACKED_BYTES
from tests.menu.files.helpers import parse_items, parse_skip_reasons

HEADER = ["Name", "Category", "Price"]
MILK_TABLE = [HEADER, ["Milk", "Drinks", 1.15]]
SOUP_TABLE = [HEADER, ["Chili", "Soup", 4.25]]
MILK_ITEMS = [("Milk", "Drinks", 115)]


def build_workbook(rows_by_sheet, hidden_sheet=None):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for title, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(title)
        sheet.sheet_state = "hidden" if title == hidden_sheet else "visible"
        for row in rows:
            sheet.append(row)
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def replace_xml(content, old, new):
    buffer = io.BytesIO()
    with (
        zipfile.ZipFile(io.BytesIO(content)) as source,
        zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as target,
    ):
        for name in source.namelist():
            target.writestr(name, source.read(name).replace(old, new))
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("value", "expected"),
    [(4.35, 435), (1.15, 115), (8.95, 895), (1.1 * 3, 330), (3, 300), ("$3.50", 350)],
)
def test_price_cell_is_read_exactly(value, expected):
    content = build_workbook({"Menu": [HEADER, ["Slice", "Pizza", value]]})

    assert parse_items(content) == [("Slice", "Pizza", expected)]


@pytest.mark.parametrize("value", [date(2027, 5, 3), True, 3.675])
def test_cell_that_is_not_a_price_is_skipped_with_its_sheet_row(value):
    content = build_workbook({"Menu": [["Spring menu"], [], HEADER, [], ["Slice", "Pizza", value]]})

    assert list(parse_skip_reasons(content)) == [5]


@pytest.mark.parametrize("first_sheet", [[], [["Export summary"]], [HEADER]])
def test_table_on_a_later_sheet_is_found(first_sheet):
    assert parse_items(build_workbook({"Notes": first_sheet, "Menu": MILK_TABLE})) == MILK_ITEMS


def test_hidden_sheet_is_ignored():
    content = build_workbook({"Old": SOUP_TABLE, "Menu": MILK_TABLE}, hidden_sheet="Old")

    assert parse_items(content) == MILK_ITEMS


def test_second_sheet_with_a_table_is_reported_as_skipped():
    content = build_workbook({"Drinks": MILK_TABLE, "Soups": SOUP_TABLE})

    assert parse_skip_reasons(content) == {
        1: "Only the sheet “Drinks” is imported. Save this one as a file of its own."
    }


def test_wrongly_declared_dimensions_lose_no_cell():
    content = replace_xml(build_workbook({"Menu": MILK_TABLE}), b'ref="A1:C2"', b'ref="A1:A1"')

    assert parse_items(content) == MILK_ITEMS


def test_workbook_that_unpacks_past_the_limit_is_rejected():
    padded_tag = b"<sheetData>".ljust(MAX_UNPACKED_BYTES)
    content = replace_xml(build_workbook({"Menu": MILK_TABLE}), b"<sheetData>", padded_tag)

    with pytest.raises(InvalidMenuFileError, match="too much data"):
        parse_items(content)


def test_workbook_with_too_many_sheets_is_rejected():
    content = build_workbook({f"Week {index}": [] for index in range(MAX_SHEETS + 1)})

    with pytest.raises(InvalidMenuFileError, match=f"more than {MAX_SHEETS} sheets"):
        parse_items(content)


def test_malformed_sheet_is_rejected():
    content = replace_xml(build_workbook({"Menu": MILK_TABLE}), b"</sheetData>", b"<")

    with pytest.raises(InvalidMenuFileError, match="can't be opened"):
        parse_items(content)


def test_truncated_workbook_is_rejected():
    with pytest.raises(InvalidMenuFileError, match="can't be opened"):
        parse_items(build_workbook({"Menu": MILK_TABLE})[:500])
