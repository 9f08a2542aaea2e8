import asyncio
import json

import pytest
from sqlalchemy import func, select

from lunchbell.database import open_connection
from lunchbell.events.publisher import EVENT_CHANNEL
from tests.orders.helpers import advance_order, create_order, post_bulk_action, post_order

MARKER_CHANNEL = "test_marker"
STAFF_EVENT = {"type": "staff_orders"}
AVAILABILITY_EVENT = {"type": "availability"}


@pytest.fixture
async def capture_events(database, settings):
    """Awaits a request and returns the events that it published."""

    async def capture_events(request):
        events = []
        marker_received = asyncio.Event()
        connection = await open_connection(settings)
        await connection.add_listener(
            EVENT_CHANNEL, lambda *arguments: events.append(json.loads(arguments[-1]))
        )
        await connection.add_listener(MARKER_CHANNEL, lambda *_: marker_received.set())
        await request
        # Notifications arrive in commit order, so the marker follows all of the request's events.
        async with database.begin_transaction() as session:
            await session.execute(select(func.pg_notify(MARKER_CHANNEL, "")))
        await marker_received.wait()
        await connection.close()
        return events

    return capture_events


async def test_guest_order_notifies_kitchen_and_device(client, capture_events, pizza):
    events = await capture_events(create_order(client, pizza))

    assert events == [
        STAFF_EVENT,
        {"type": "my_orders", "device_id": client.headers["X-Device-Id"]},
    ]


async def test_status_change_notifies_kitchen_and_user(
    staff_client, student, factory, capture_events, pizza
):
    order = await factory.create_order(pizza, user_id=student.id)

    events = await capture_events(advance_order(staff_client, order.id, "received"))

    assert events == [STAFF_EVENT, {"type": "my_orders", "user_id": str(student.id)}]


async def test_bulk_action_on_detached_orders_notifies_kitchen_once(
    staff_client, factory, capture_events, pizza
):
    statuses = {(await factory.create_order(pizza)).id: "received" for _ in range(3)}

    assert await capture_events(post_bulk_action(staff_client, "advance", statuses)) == [
        STAFF_EVENT
    ]


async def test_rejected_order_publishes_nothing(client, capture_events, pizza):
    assert await capture_events(post_order(client, pizza, pickupSlotStart="09:00")) == []


@pytest.mark.parametrize("limit", ["stock", "slot"])
@pytest.mark.parametrize(("capacity", "is_published"), [(1, True), (2, False)])
class TestAvailabilityEvent:
    @pytest.fixture(autouse=True)
    async def limit_capacity(self, factory, pizza, limit, capacity):
        if limit == "stock":
            await factory.update_row(pizza, daily_stock=capacity)
        else:
            await factory.update_window("lunch", slot_minutes=5, slot_capacity=capacity)

    async def test_follows_order_that_exhausts_limit(
        self, client, capture_events, pizza, is_published
    ):
        events = await capture_events(create_order(client, pizza))

        assert (AVAILABILITY_EVENT in events) is is_published

    async def test_follows_cancellation_that_frees_limit(
        self, client, capture_events, pizza, is_published
    ):
        order = await create_order(client, pizza)

        events = await capture_events(client.post(f"/orders/{order['id']}/cancel"))

        assert (AVAILABILITY_EVENT in events) is is_published


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "ordering-settings", {"paused": True}),
        (
            "POST",
            "closed-days",
            {"startDate": "2027-01-14", "endDate": "2027-01-14", "reason": "Exams"},
        ),
        (
            "PUT",
            "windows/snack",
            {
                "orderOpen": "07:00",
                "orderCutoff": "09:00",
                "pickupStart": "10:00",
                "pickupEnd": "10:20",
            },
        ),
    ],
)
async def test_schedule_change_publishes_availability(
    manager_client, capture_events, method, path, body
):
    events = await capture_events(manager_client.request(method, f"/staff/{path}", json=body))

    assert AVAILABILITY_EVENT in events
