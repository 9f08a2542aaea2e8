import codecs

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lunchbell.csv_export import encode_csv, escape_formula, format_cents, unescape_formula


@pytest.mark.parametrize("text", ["=1+1", "+1 egg", "-2", "@SUM(A1)", "\t=1", "\r=1"])
def test_cell_that_starts_like_a_formula_is_escaped(text):
    assert encode_csv([[text]]).decode("utf-8-sig") == f'"\'{text}"\r\n'


@pytest.mark.parametrize("text", ["Milk", "'Nduja Slice", "Half-size", ""])
def test_ordinary_text_is_not_escaped(text):
    assert escape_formula(text) == text


@given(st.text("'=+-@a "))
def test_unescape_reverses_escape(text):
    assert unescape_formula(escape_formula(text)) == text


def test_file_is_utf8_with_a_byte_order_mark():
    assert encode_csv([["Núñez"]]) == codecs.BOM_UTF8 + '"Núñez"\r\n'.encode()


@pytest.mark.parametrize(("cents", "expected"), [(0, "0.00"), (5, "0.05"), (99_999, "999.99")])
def test_cents_are_formatted_with_two_decimals(cents, expected):
    assert format_cents(cents) == expected
