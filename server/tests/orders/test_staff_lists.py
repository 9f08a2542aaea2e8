from datetime import date
from uuid import uuid4

import pytest

from lunchbell.orders.models import OrderStatus
from tests.helpers import get_status_and_code
from tests.orders.helpers import create_order

YESTERDAY = date(2027, 1, 12)


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("", ["Lunch", "Snack"]),
        ("mealPeriod=snack", ["Snack"]),
        ("serviceDate=2027-01-12", ["Yesterday"]),
        ("serviceDate=2027-01-12&mealPeriod=snack", []),
    ],
)
async def test_list_is_filtered_by_date_and_period(
    staff_client, factory, pizza, query, expected_names
):
    await factory.create_order(pizza, first_name="Lunch")
    await factory.create_order(pizza, first_name="Snack", meal_period="snack")
    await factory.create_order(pizza, first_name="Yesterday", service_date=YESTERDAY)

    response = await staff_client.get(f"/staff/orders?{query}")

    assert [order["firstName"] for order in response.json()["orders"]] == expected_names


async def test_created_order_appears_in_list(client, staff_client, pizza):
    order = await create_order(client, pizza)

    assert (await staff_client.get("/staff/orders")).json() == {"orders": [order]}


async def test_unfinished_list_has_unfinished_orders_of_earlier_dates(staff_client, factory, pizza):
    await factory.create_order(pizza)
    for status in OrderStatus:
        await factory.create_order(pizza, status=status, service_date=YESTERDAY)

    response = await staff_client.get("/staff/orders/unfinished")

    assert [order["status"] for order in response.json()["orders"]] == [
        "received",
        "preparing",
        "ready",
    ]


async def test_unknown_order_is_not_found(staff_client):
    response = await staff_client.get(f"/staff/orders/{uuid4()}")

    assert get_status_and_code(response) == (404, "not_found")
