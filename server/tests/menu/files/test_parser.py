import pytest

from lunchbell.menu.errors import InvalidMenuFileError
from tests.menu.files.helpers import parse_items, parse_skip_reasons


def test_point_of_sale_export_has_an_item_for_each_variation():
    content = (
        b"Token,Item Name,Variation Name,Categories,Reporting Category,Online Sale Price,Price\n"
        b"A1,Chili,Cup,Soup,Hot food,1.00,3.25\n"
        b"A2,Chili,Bowl,Soup,Hot food,1.00,4.75\n"
        b"A3,Milk,,Drinks,Cold food,,1.15\n"
    )

    assert parse_items(content) == [
        ("Chili (Cup)", "Soup", 325),
        ("Chili (Bowl)", "Soup", 475),
        ("Milk", "Drinks", 115),
    ]


@pytest.mark.parametrize(
    ("heading", "text", "expected_reason"),
    [
        ("Name", "", "This row has no name."),
        ("Name", "x" * 81, "The name is longer than 80 characters."),
        ("Name", "#REF!", "Name shows the spreadsheet error #REF!"),
        ("Category", " ", "This row has no category."),
        ("Category", "x" * 81, "The category is longer than 80 characters."),
        ("Price", "variable", "“variable” isn't a price. Write it like 3.50."),
        ("Description", "x" * 501, "The description is longer than 500 characters."),
        ("Meals", "dinner", "Unknown meal period “dinner”. Choose from breakfast, snack, lunch."),
        ("Diet", "keto", "Unknown dietary tag “keto”. Choose from vegetarian, vegan, halal."),
        ("Daily stock", "2.5", "Daily stock must be a whole number from 0 to 9999, not “2.5”."),
        ("Visible", "maybe", "Visible must be yes or no, not “maybe”."),
        ("Illustration", "milk.png", "“milk.png” isn't the name of an illustration."),
    ],
    ids=lambda text: text[:12],
)
def test_unreadable_cell_skips_its_row_with_the_cause(heading, text, expected_reason):
    row = {"Name": "Milk", "Category": "Drinks", "Price": "1.00"} | {heading: text}
    content = f"{','.join(row)}\n{','.join(row.values())}".encode()

    assert parse_skip_reasons(content) == {2: expected_reason}


def test_two_columns_for_one_field_are_rejected():
    with pytest.raises(InvalidMenuFileError, match="two name columns: “Item” and “Name”"):
        parse_items(b"Item,Name,Category,Price\n17,Milk,Drinks,1.00")


def test_2000_rows_are_read_however_many_blank_rows_lie_between():
    content = b"Spring menu\nName,Category,Price\n" + b"Milk,Drinks,1.00\n,,\n" * 2000

    assert len(parse_items(content)) == 2000


def test_2001_rows_are_rejected():
    with pytest.raises(InvalidMenuFileError, match="more than 2,000 rows"):
        parse_items(b"Name,Category,Price\n" + b"Milk,Drinks,1.00\n" * 2001)
