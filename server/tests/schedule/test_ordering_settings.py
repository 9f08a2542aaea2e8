from datetime import timedelta

from tests.helpers import get_conflict
from tests.orders.helpers import get_availability, post_order

SETTINGS_PATH = "/staff/ordering-settings"


async def test_pause_closes_ordering(client, manager_client, pizza):
    await manager_client.patch(SETTINGS_PATH, json={"paused": True})

    assert (await get_availability(client))["closure"] == {"kind": "paused", "reason": None}
    assert get_conflict(await post_order(client, pizza))["code"] == "closed"


async def test_resuming_reopens_ordering(client, manager_client, pizza):
    await manager_client.patch(SETTINGS_PATH, json={"paused": True})

    await manager_client.patch(SETTINGS_PATH, json={"paused": False})

    assert (await post_order(client, pizza)).status_code == 201


async def test_pause_ends_with_its_day(manager_client, clock):
    await manager_client.patch(SETTINGS_PATH, json={"paused": True})

    clock.advance_time(timedelta(days=1))

    assert (await manager_client.get(SETTINGS_PATH)).json()["paused"] is False
    assert (await get_availability(manager_client))["closure"] is None


async def test_update_changes_only_sent_fields(manager_client):
    await manager_client.patch(SETTINGS_PATH, json={"paused": True})

    response = await manager_client.patch(SETTINGS_PATH, json={"guestOrdersAllowed": False})

    assert response.json() == {"paused": True, "guestOrdersAllowed": False}


async def test_guest_is_rejected_when_sign_in_is_required(client, manager_client, pizza):
    await manager_client.patch(SETTINGS_PATH, json={"guestOrdersAllowed": False})

    assert get_conflict(await post_order(client, pizza)) == {"code": "sign_in_required"}


async def test_user_can_order_when_sign_in_is_required(student_client, manager_client, pizza):
    await manager_client.patch(SETTINGS_PATH, json={"guestOrdersAllowed": False})

    assert (await post_order(student_client, pizza)).status_code == 201
