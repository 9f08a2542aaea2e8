from datetime import timedelta
from uuid import uuid4

import pytest

from tests.helpers import get_conflict
from tests.orders.helpers import create_order, list_my_orders, post_order

KEY = uuid4()


@pytest.fixture
async def order(client, pizza):
    return await create_order(client, pizza, idempotency_key=KEY)


async def test_retry_returns_first_order(client, pizza, order):
    response = await post_order(client, pizza, idempotency_key=KEY)

    assert (response.status_code, response.json()) == (200, order)


async def test_retry_after_cutoff_returns_first_order(client, clock, pizza, order):
    clock.set_time("2027-01-13T11:20:00-08:00")

    assert (await post_order(client, pizza, idempotency_key=KEY)).json() == order


async def test_retry_after_item_sells_out_returns_first_order(client, factory, pizza, order):
    await factory.update_row(pizza, sold_out=True)

    assert (await post_order(client, pizza, idempotency_key=KEY)).json() == order


async def test_retry_after_sign_in_returns_guest_order(client, student_client, pizza, order):
    client.headers["Authorization"] = student_client.headers["Authorization"]

    assert (await post_order(client, pizza, idempotency_key=KEY)).json() == order


@pytest.mark.parametrize(
    "changes",
    [
        {"quantity": 2},
        {"firstName": "Zoë"},
        {"lastName": "O’Brien"},
        {"mealPeriod": "snack"},
        {"paymentMethod": "cash"},
        {"specialRequest": "No cheese"},
        {"pickupSlotStart": "12:10"},
    ],
)
async def test_key_with_another_request_conflicts(client, pizza, order, changes):
    response = await post_order(client, pizza, idempotency_key=KEY, **changes)

    assert get_conflict(response) == {"code": "idempotency_conflict", "order": order}


async def test_key_on_a_later_day_conflicts(client, clock, pizza, order):
    clock.advance_time(timedelta(days=1))

    response = await post_order(client, pizza, idempotency_key=KEY)

    assert get_conflict(response) == {"code": "idempotency_conflict", "order": order}


async def test_key_is_scoped_to_its_owner(create_client, pizza):
    clients = [await create_client(role) for role in (None, None, "student", "student")]

    orders = [await create_order(client, pizza, idempotency_key=KEY) for client in clients]

    assert [order["orderNumber"] for order in orders] == [1, 2, 3, 4]


async def test_rejected_request_does_not_use_up_key(client, factory, pizza):
    await post_order(client, await factory.create_menu_item(sold_out=True), idempotency_key=KEY)

    assert (await post_order(client, pizza, idempotency_key=KEY)).status_code == 201


@pytest.mark.usefixtures("order")
async def test_owner_sees_key(client):
    assert [order["idempotencyKey"] for order in await list_my_orders(client)] == [str(KEY)]


async def test_staff_do_not_see_key(staff_client, order):
    response = await staff_client.get(f"/staff/orders/{order['id']}")

    assert response.json() == order | {"idempotencyKey": None}
