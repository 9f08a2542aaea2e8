import unicodedata

import pytest

from tests.factories import build_order_line
from tests.helpers import get_invalid_fields
from tests.orders.helpers import create_order, post_order


@pytest.mark.parametrize(
    "name", ["Zoë", "O’Brien", "O'Brien", "Thảo Nguyễn", "Anne-Marie", "李", "प्रिया", "𠮷" * 40]
)
async def test_name_in_any_script_is_accepted(client, pizza, name):
    order = await create_order(client, pizza, lastName=name)

    assert order["lastName"] == name


async def test_name_is_normalized_before_its_length_is_checked(client, pizza):
    decomposed_name = unicodedata.normalize("NFD", "é" * 40)

    order = await create_order(client, pizza, firstName=f"  {decomposed_name} ")

    assert order["firstName"] == "é" * 40


@pytest.mark.parametrize("name", ["", "   ", "-'", "R2D2", "🍕", "a\0b", "a\nb", "a" * 41, None, 7])
async def test_invalid_name_is_rejected(client, pizza, name):
    assert get_invalid_fields(await post_order(client, pizza, lastName=name)) == ["lastName"]


async def test_special_request_length_counts_code_points(client, pizza):
    order = await create_order(client, pizza, specialRequest="🍕" * 140)

    assert order["specialRequest"] == "🍕" * 140


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("specialRequest", "a" * 141),
        ("specialRequest", "a\0"),
        ("mealPeriod", "dinner"),
        ("paymentMethod", "check"),
        ("pickupSlotStart", "12:00:00Z"),
        ("lines", []),
    ],
)
async def test_invalid_field_is_named(client, pizza, field, value):
    assert get_invalid_fields(await post_order(client, pizza, **{field: value})) == [field]


@pytest.mark.parametrize("quantity", [0, -1, 11, 1.5, True, "2", 10**30])
async def test_invalid_quantity_is_rejected(client, pizza, quantity):
    response = await post_order(client, pizza, quantity=quantity)

    assert get_invalid_fields(response) == ["lines.0.quantity"]


@pytest.mark.parametrize(
    ("quantities", "expected_status_code"), [((10, 10), 201), ((10, 10, 1), 422)]
)
async def test_order_holds_at_most_20_units(client, factory, quantities, expected_status_code):
    lines = [
        build_order_line(await factory.create_menu_item(), quantity) for quantity in quantities
    ]

    assert (await post_order(client, lines=lines)).status_code == expected_status_code


async def test_repeated_item_is_rejected(client, pizza):
    response = await post_order(client, lines=[build_order_line(pizza)] * 2)

    assert get_invalid_fields(response) == ["lines"]


async def test_device_id_is_required(client, pizza):
    del client.headers["X-Device-Id"]

    assert get_invalid_fields(await post_order(client, pizza)) == ["X-Device-Id"]
