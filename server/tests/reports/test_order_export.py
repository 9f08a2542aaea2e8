import csv
import io
from datetime import date, datetime

import pytest

from tests.factories import build_order_line
from tests.orders.helpers import post_order


@pytest.fixture
def fetch_rows(manager_client):
    async def fetch_rows():
        params = {"startDate": "2027-01-12", "endDate": "2027-01-13"}
        response = await manager_client.get("/staff/reports/orders", params=params)
        return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))

    return fetch_rows


async def test_order_is_listed_in_the_managers_words_and_school_time(fetch_rows, factory, pizza):
    await factory.create_order(
        pizza,
        quantity=2,
        status="collected",
        payment_method="student_id",
        paid_method="card",
        special_request="Extra crispy",
        ready_at=datetime.fromisoformat("2027-01-13T19:52:00Z"),
        collected_at=datetime.fromisoformat("2027-01-13T20:04:09Z"),
    )

    assert await fetch_rows() == [
        {
            "Date": "2027-01-13",
            "Order number": "1",
            "Meal period": "Lunch",
            "Status": "Collected",
            "First name": "Maya",
            "Last name": "Núñez",
            "Items": "2 × Pepperoni Slice",
            "Total": "7.00",
            "Paid": "7.00",
            "Paid by": "Credit card",
            "Payment chosen": "Student ID",
            "Ordered at": "07:00",
            "Pickup time": "12:00",
            "Ready at": "11:52",
            "Collected at": "12:04",
            "Special request": "Extra crispy",
            "Cancellation reason": "",
        }
    ]


async def test_unpaid_order_adds_nothing_to_the_paid_column(fetch_rows, factory, pizza):
    await factory.create_order(pizza, status="no_show")

    [row] = await fetch_rows()

    assert (row["Status"], row["Paid"], row["Paid by"]) == ("No-show", "0.00", "")


async def test_lines_are_listed_in_cart_order(fetch_rows, factory, client, pizza):
    milk = await factory.create_menu_item(name="Milk")
    lines = [build_order_line(pizza, 2), build_order_line(milk)]
    await post_order(client, lines=lines)

    [row] = await fetch_rows()

    assert row["Items"] == "2 × Pepperoni Slice, 1 × Milk"


async def test_students_text_cannot_become_a_formula(fetch_rows, factory, pizza):
    await factory.create_order(pizza, first_name="-Maya", special_request="=SUM(A1:A9)")

    [row] = await fetch_rows()

    assert (row["First name"], row["Special request"]) == ("'-Maya", "'=SUM(A1:A9)")


async def test_orders_of_the_range_are_sorted_by_date_and_number(fetch_rows, factory, pizza):
    for day in (13, 11, 12, 14, 13):
        await factory.create_order(pizza, service_date=date(2027, 1, day))

    assert [(row["Date"], row["Order number"]) for row in await fetch_rows()] == [
        ("2027-01-12", "1"),
        ("2027-01-13", "1"),
        ("2027-01-13", "2"),
    ]
