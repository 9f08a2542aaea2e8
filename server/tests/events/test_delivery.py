import pytest

from lunchbell.accounts.models import Role
from tests.events.helpers import receive_event
from tests.orders.helpers import advance_order, create_order


@pytest.mark.parametrize("role", [None, *Role])
async def test_menu_change_reaches_everyone(
    create_client, subscribe_client, staff_client, pizza, role
):
    websocket = await subscribe_client(await create_client(role))

    await staff_client.put(f"/staff/items/{pizza.id}/sold-out", json={"soldOut": True})

    assert await receive_event(websocket) == "menu"


async def test_pause_reaches_guest(client, subscribe_client, manager_client):
    websocket = await subscribe_client(client)

    await manager_client.patch("/staff/ordering-settings", json={"paused": True})

    assert await receive_event(websocket) == "availability"


@pytest.mark.parametrize("role", [Role.STAFF, Role.MANAGER])
async def test_new_order_reaches_kitchen(client, create_client, subscribe_client, pizza, role):
    websocket = await subscribe_client(await create_client(role))

    await create_order(client, pizza)

    assert await receive_event(websocket) == "staff_orders"


@pytest.mark.parametrize("role", [None, Role.STUDENT])
async def test_status_change_reaches_owner(
    create_client, subscribe_client, staff_client, drain_events, pizza, role
):
    owner = await create_client(role)
    websocket = await subscribe_client(owner)
    order = await create_order(owner, pizza)
    await drain_events(websocket)

    await advance_order(staff_client, order["id"], "received")

    assert await drain_events(websocket) == ["my_orders"]


async def test_guest_order_reaches_user_on_same_device(
    client, student_client, subscribe_client, pizza
):
    student_client.headers["X-Device-Id"] = client.headers["X-Device-Id"]
    websocket = await subscribe_client(student_client)

    await create_order(client, pizza)

    assert await receive_event(websocket) == "my_orders"


@pytest.mark.parametrize("owner_role", [None, Role.STUDENT])
@pytest.mark.parametrize("subscriber_role", [None, Role.STUDENT])
async def test_order_does_not_reach_another_student(
    create_client, subscribe_client, drain_events, pizza, owner_role, subscriber_role
):
    websocket = await subscribe_client(await create_client(subscriber_role))

    await create_order(await create_client(owner_role), pizza)

    assert await drain_events(websocket) == []


def test_openapi_declares_server_event(app):
    assert {"ServerEvent", "EventType"} <= set(app.openapi()["components"]["schemas"])
