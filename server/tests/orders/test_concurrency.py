import asyncio
from uuid import uuid4

import pytest

from tests.factories import build_order_line
from tests.helpers import count_outcomes
from tests.orders.helpers import (
    advance_order,
    create_order,
    get_remaining_stock,
    list_my_orders,
    post_bulk_action,
    post_order,
)


@pytest.fixture(autouse=True)
async def open_connections(client, settings):
    """Fills the pool, so that no request of a race is delayed by connecting."""
    await asyncio.gather(*(client.get("/health") for _ in range(settings.database_pool_size)))


@pytest.fixture
def post_guest_orders(create_client):
    """Posts each list of lines at the same time, each from a device of its own."""

    async def post_guest_orders(carts, **overrides):
        requests = [post_order(await create_client(), lines=lines, **overrides) for lines in carts]
        return await asyncio.gather(*requests)

    return post_guest_orders


async def test_20_requests_from_one_device_create_2_orders(client, pizza):
    responses = await asyncio.gather(*(post_order(client, pizza) for _ in range(20)))

    assert count_outcomes(responses) == {201: 2, "limit": 18}


async def test_20_requests_from_one_user_create_1_order(create_client, student, pizza):
    clients = [await create_client(user=student) for _ in range(20)]

    responses = await asyncio.gather(*(post_order(client, pizza) for client in clients))

    assert count_outcomes(responses) == {201: 1, "limit": 19}


async def test_20_requests_with_one_idempotency_key_create_1_order(client, pizza):
    key = uuid4()

    responses = await asyncio.gather(
        *(post_order(client, pizza, idempotency_key=key) for _ in range(20))
    )

    assert count_outcomes(responses) == {201: 1, 200: 19}
    assert {response.json()["orderNumber"] for response in responses} == {1}


async def test_50_devices_get_50_consecutive_numbers(post_guest_orders, pizza):
    responses = await post_guest_orders([[build_order_line(pizza)]] * 50)

    assert sorted(response.json()["orderNumber"] for response in responses) == list(range(1, 51))


async def test_200_buyers_of_10_portions_get_10(post_guest_orders, factory):
    bento = await factory.create_menu_item(daily_stock=10)

    responses = await post_guest_orders([[build_order_line(bento)]] * 200)

    assert count_outcomes(responses) == {201: 10, "sold_out": 190}


async def test_200_buyers_of_25_order_slot_get_25(post_guest_orders, factory, pizza):
    await factory.update_window("lunch", slot_minutes=5, slot_capacity=25)

    responses = await post_guest_orders([[build_order_line(pizza)]] * 200, pickupSlotStart="12:05")

    assert count_outcomes(responses) == {201: 25, "slot_full": 175}


async def test_carts_in_opposite_order_do_not_deadlock(post_guest_orders, factory):
    lines = [build_order_line(await factory.create_menu_item(daily_stock=40)) for _ in range(5)]

    responses = await post_guest_orders([lines, lines[::-1]] * 20)

    assert count_outcomes(responses) == {201: 40}


async def test_cancelling_twice_restores_stock_once(client, factory):
    bento = await factory.create_menu_item(daily_stock=10)
    await create_order(client, bento, quantity=4)
    order = await create_order(client, bento, quantity=3)

    responses = await asyncio.gather(
        *(client.post(f"/orders/{order['id']}/cancel") for _ in range(2))
    )

    assert count_outcomes(responses) == {200: 1, "status_conflict": 1}
    assert await get_remaining_stock(client, bento) == 6


async def test_cancel_racing_advance_has_one_winner(student_client, staff_client, pizza):
    order = await create_order(student_client, pizza)

    responses = await asyncio.gather(
        student_client.post(f"/orders/{order['id']}/cancel"),
        advance_order(staff_client, order["id"], "received"),
    )

    assert count_outcomes(responses) == {200: 1, "status_conflict": 1}
    [stored_order] = await list_my_orders(student_client)
    assert {response.json()["status"] for response in responses} == {stored_order["status"]}


async def test_two_counters_collecting_one_order_have_one_winner(staff_client, factory, pizza):
    order = await factory.create_order(pizza, status="ready")

    responses = await asyncio.gather(
        *(advance_order(staff_client, order.id, "ready", markPaid=True) for _ in range(2))
    )

    assert count_outcomes(responses) == {200: 1, "status_conflict": 1}
    assert {response.json()["status"] for response in responses} == {"collected"}


async def test_overlapping_bulk_actions_update_each_order_once(staff_client, factory, pizza):
    order_ids = [(await factory.create_order(pizza)).id for _ in range(20)]

    responses = await asyncio.gather(
        post_bulk_action(staff_client, "advance", dict.fromkeys(order_ids, "received")),
        post_bulk_action(staff_client, "cancel", dict.fromkeys(order_ids[::-1], "received")),
    )

    assert sum(len(response.json()["updated"]) for response in responses) == 20
