import re

import pytest

from lunchbell.menu.errors import InvalidMenuFileError
from tests.menu.files.helpers import parse_items, parse_skip_reasons

CLEAN_TEXT = "Name,Category,Price\nJalapeño Slice,Pizza,4.35\nMilk,Drinks,1.15\n"
EXPECTED_ITEMS = [("Jalapeño Slice", "Pizza", 435), ("Milk", "Drinks", 115)]
VARIANTS = {
    "semicolons and decimal commas": CLEAN_TEXT.replace(",", ";").replace(".", ","),
    "quoted decimal comma": CLEAN_TEXT.replace("4.35", '"4,35"'),
    "separator line": "sep=;\n" + CLEAN_TEXT.replace(",", ";"),
    "quoted cells": re.sub(r"[^,\n]+", r'"\g<0>"', CLEAN_TEXT).replace(",", ";"),
    "tabs": CLEAN_TEXT.replace(",", "\t"),
    "CRLF": CLEAN_TEXT.replace("\n", "\r\n"),
    "CR": CLEAN_TEXT.replace("\n", "\r"),
    "title rows": "Spring menu; prices; draft\nName,Dana Brooks\n\n" + CLEAN_TEXT,
    "empty rows": CLEAN_TEXT.replace("\n", "\n\n,,\n  \n"),
    "empty first column": "," + CLEAN_TEXT.replace("\n", "\n,"),
    "padded cells": CLEAN_TEXT.replace(",", " , ").replace("o S", "o\xa0 S"),
    "repeated header": CLEAN_TEXT.replace("Milk", "Name,Category,Price\nMilk"),
    "decomposed accent": CLEAN_TEXT.replace("ñ", "n\N{COMBINING TILDE}"),
    "synonyms": CLEAN_TEXT.replace("Name,Category,Price", "ITEM_NAME,section,Price ($)"),
}


@pytest.mark.parametrize("text", VARIANTS.values(), ids=VARIANTS)
def test_layout_variant_reads_like_the_clean_file(text):
    assert parse_items(text.encode()) == EXPECTED_ITEMS
    assert parse_skip_reasons(text.encode()) == {}


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize("name", ["Jalapeño", "Pâté™ ½ Sandwich", "••• Chef’s “Big” Açaí •••"])
def test_text_survives_each_encoding(encoding, name):
    content = f"Name\tCategory\tPrice\r\n{name}\tPizza\t3,50 €\r\n".encode(encoding)

    assert parse_items(content) == [(name, "Pizza", 350)]


def test_row_numbers_match_the_spreadsheet():
    content = b'Menu\n\nName,Category,Price\n"Two\nLines",Pizza,1\n\nMilk,Drinks,free'

    assert list(parse_skip_reasons(content)) == [6]


@pytest.mark.parametrize(
    "content",
    [
        b"Name,Category,Price\nSlice,Pizza,3,50",
        b"Name,Category,Price,Description\nSlice,Pizza,3,50",
        b"Name,Category,Price,Calories\nSlice,Pizza,$3,50,",
    ],
)
def test_price_split_by_an_unquoted_comma_is_skipped(content):
    assert "don't line up with the headings" in parse_skip_reasons(content)[2]


@pytest.mark.parametrize(
    "content",
    [
        b"Name,Category,Price,Daily stock\nSlice,Pizza,3,50",
        b"Name,Category,Price,Description\nSlice,Pizza,3,12 inch",
        b"Name;Category;Price;Description\nSlice;Pizza;3,00;",
    ],
)
def test_price_that_only_resembles_a_split_one_is_read(content):
    assert parse_items(content) == [("Slice", "Pizza", 300)]


def test_unclosed_quote_is_reported_with_its_row():
    with pytest.raises(InvalidMenuFileError, match="Row 2 can't be read"):
        parse_items(b'Name,Category,Price\n"Slice,Pizza,3.50\nMilk,Drinks,1.00')


@pytest.mark.parametrize("content", [b"\xd0\xcf\x11\xe0\0\0\0\0", b"\x81\x8d\x8f"])
def test_binary_file_is_rejected(content):
    with pytest.raises(InvalidMenuFileError, match="Save it as CSV"):
        parse_items(content)
