import pytest
from hypothesis import given
from hypothesis import strategies as st

from lunchbell.csv_export import format_cents
from lunchbell.menu.files import cells
from lunchbell.menu.files.cells import UnreadableRowError


@pytest.mark.parametrize(
    "text",
    ["3.50", "3.5", "3,50", "3,5", "$3.50", "$ 3.50", "3,50\xa0€", "£3.5", "3.50 USD", "3.5000"],
)
def test_price_spellings_are_equivalent(text):
    assert cells.parse_price(text) == 350


@pytest.mark.parametrize(
    ("text", "expected"), [("0", 0), ("3", 300), (".75", 75), ("8.949999999999999", 895)]
)
def test_price_without_two_decimals_is_read(text, expected):
    assert cells.parse_price(text) == expected


@given(st.integers(0, 99_999))
def test_every_price_is_read_exactly(cents):
    assert cells.parse_price(format_cents(cents)) == cents


@pytest.mark.parametrize("text", ["1,250", "1.250", "3.675", "0.005"])
def test_ambiguous_or_fractional_price_is_rejected(text):
    with pytest.raises(UnreadableRowError, match="is unclear"):
        cells.parse_price(text)


@pytest.mark.parametrize(
    "text", ["variable", "-3.50", "(3.50)", "75¢", "3-4", "3.50 / 4.50", "NaN", "1e2", "3 50", "$"]
)
def test_text_that_is_not_one_price_is_rejected(text):
    with pytest.raises(UnreadableRowError, match="isn't a price"):
        cells.parse_price(text)


def test_price_over_the_limit_is_rejected():
    with pytest.raises(UnreadableRowError, match=r"limit of \$999\.99"):
        cells.parse_price("1000.00")


@pytest.mark.parametrize("text", ["1200", "1,200", "1 200", "1200.0", "1200,00", "1200 kcal"])
def test_count_spellings_are_equivalent(text):
    assert cells.parse_count(text, label="Calories", maximum=5000) == 1200


@pytest.mark.parametrize("text", ["-1", "12.5", "1.200", "5001", "300-400", "many"])
def test_invalid_count_is_rejected(text):
    with pytest.raises(UnreadableRowError, match="Calories must be a whole number from 0 to 5000"):
        cells.parse_count(text, label="Calories", maximum=5000)


@pytest.mark.parametrize(
    "text",
    [
        "milk, eggs, tree_nuts",
        "Tree Nuts; EGG; Milk",
        "Dairy, eggs, and tree-nut.",
        "milk/egg\ntree nuts",
    ],
)
def test_allergen_spellings_are_equivalent(text):
    assert cells.parse_allergens(text) == ["milk", "eggs", "tree_nuts"]


@pytest.mark.parametrize(
    "text", ["gluten", "nuts", "no milk", "milk?", "none?", "none, milk", "n/a", "-", ","]
)
def test_unknown_or_uncertain_allergen_is_rejected(text):
    with pytest.raises(UnreadableRowError, match="Unknown allergen"):
        cells.parse_allergens(text)


@pytest.mark.parametrize("text", ["All", "all day", "Lunch & Snacks & Breakfast"])
def test_spellings_of_every_meal_period_are_equivalent(text):
    assert cells.parse_meal_periods(text) == ["breakfast", "snack", "lunch"]
