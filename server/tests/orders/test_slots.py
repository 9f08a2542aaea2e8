from datetime import time

import pytest

from tests.helpers import get_conflict
from tests.orders.helpers import create_order, get_lunch_availability, list_my_orders, post_order


@pytest.fixture(autouse=True)
async def lunch_slots(factory):
    await factory.update_window("lunch", slot_minutes=15, slot_capacity=1)


async def get_remaining_capacities(client):
    slots = (await get_lunch_availability(client))["slots"]
    return {slot["start"]: slot["remainingCapacity"] for slot in slots}


async def test_availability_lists_slots_with_their_room(client, pizza):
    await create_order(client, pizza, pickupSlotStart="12:15")

    assert (await get_lunch_availability(client))["slots"] == [
        {"start": "12:00:00", "end": "12:15:00", "remainingCapacity": 1},
        {"start": "12:15:00", "end": "12:30:00", "remainingCapacity": 0},
        {"start": "12:30:00", "end": "12:35:00", "remainingCapacity": 1},
    ]


async def test_order_has_pickup_times_of_its_slot(client, pizza):
    order = await create_order(client, pizza, pickupSlotStart="12:15")

    assert order["pickupStartsAt"] == "2027-01-13T12:15:00-08:00"
    assert order["pickupEndsAt"] == "2027-01-13T12:30:00-08:00"


async def test_order_without_slot_gets_earliest_with_room(client, pizza):
    orders = [await create_order(client, pizza), await create_order(client, pizza)]

    assert [order["pickupSlotStart"] for order in orders] == ["12:00:00", "12:15:00"]


@pytest.mark.parametrize(
    ("full_start", "expected_start"), [("12:15", "12:30:00"), ("12:30", "12:15:00")]
)
async def test_full_slot_is_rejected_with_nearest_alternative(
    client, pizza, full_start, expected_start
):
    await create_order(client, pizza, pickupSlotStart=full_start)

    response = await post_order(client, pizza, pickupSlotStart=full_start)

    assert get_conflict(response) == {"code": "slot_full", "nextSlotStart": expected_start}


async def test_unknown_slot_is_rejected_with_next_one(client, pizza):
    response = await post_order(client, pizza, pickupSlotStart="12:10")

    assert get_conflict(response) == {"code": "slot_full", "nextSlotStart": "12:15:00"}


async def test_order_is_rejected_when_every_slot_is_full(client, factory, pizza):
    await factory.update_window("lunch", slot_minutes=60)
    await create_order(client, pizza)

    assert get_conflict(await post_order(client, pizza)) == {
        "code": "slot_full",
        "nextSlotStart": None,
    }


async def test_slot_is_rejected_for_window_without_slots(client, pizza):
    response = await post_order(client, pizza, mealPeriod="snack", pickupSlotStart="10:00")

    assert get_conflict(response) == {"code": "slot_full", "nextSlotStart": None}


async def test_cancellation_frees_slot(client, pizza):
    order = await create_order(client, pizza, pickupSlotStart="12:00")
    await client.post(f"/orders/{order['id']}/cancel")

    assert (await post_order(client, pizza, pickupSlotStart="12:00")).status_code == 201


async def test_slot_that_has_ended_is_not_assigned(client, clock, factory, pizza):
    await factory.update_window("lunch", order_cutoff=time(12, 30))
    clock.set_time("2027-01-13T12:15:00-08:00")

    assert (await create_order(client, pizza))["pickupSlotStart"] == "12:15:00"


async def test_changed_window_does_not_move_order(client, factory, pizza):
    order = await create_order(client, pizza, pickupSlotStart="12:15")

    await factory.update_window("lunch", pickup_start=time(13, 0), pickup_end=time(13, 30))

    assert await list_my_orders(client) == [order]


async def test_order_counts_against_new_slot_that_contains_it(client, factory, pizza):
    await create_order(client, pizza, pickupSlotStart="12:15")

    await factory.update_window("lunch", slot_minutes=20)

    assert await get_remaining_capacities(client) == {"12:00:00": 0, "12:20:00": 1}
