import pytest

from tests.helpers import get_invalid_fields
from tests.orders.helpers import get_lunch_availability

WINDOW = {
    "orderOpen": "06:30:00",
    "orderCutoff": "11:00:00",
    "pickupStart": "11:30:00",
    "pickupEnd": "12:00:00",
}
SLOTS = {"slotMinutes": 10, "slotCapacity": 40}


async def test_updated_window_is_returned(manager_client):
    response = await manager_client.put("/staff/windows/lunch", json=WINDOW | SLOTS)

    assert response.json() == WINDOW | SLOTS | {"period": "lunch"}


async def test_updated_window_applies_at_once(manager_client):
    await manager_client.put("/staff/windows/lunch", json=WINDOW | {"orderCutoff": "07:00"})

    assert (await get_lunch_availability(manager_client))["isOpen"] is False


async def test_omitted_slots_are_turned_off(manager_client):
    await manager_client.put("/staff/windows/lunch", json=WINDOW | SLOTS)

    await manager_client.put("/staff/windows/lunch", json=WINDOW)

    assert (await get_lunch_availability(manager_client))["slots"] == []


async def test_cutoff_may_equal_pickup_end(manager_client):
    response = await manager_client.put(
        "/staff/windows/lunch", json=WINDOW | {"orderCutoff": "12:00"}
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"orderCutoff": "06:30"}, "orderCutoff"),
        ({"orderCutoff": "12:01"}, "orderCutoff"),
        ({"pickupStart": "12:00"}, "pickupEnd"),
        ({"orderOpen": "06:30:00+02:00"}, "orderOpen"),
        ({"slotMinutes": 5}, "slotCapacity"),
        ({"slotCapacity": 5}, "slotMinutes"),
        (SLOTS | {"slotMinutes": 0}, "slotMinutes"),
        (SLOTS | {"slotMinutes": 61}, "slotMinutes"),
        (SLOTS | {"slotCapacity": 2001}, "slotCapacity"),
    ],
)
async def test_invalid_window_names_field(manager_client, changes, expected_field):
    response = await manager_client.put("/staff/windows/lunch", json=WINDOW | changes)

    assert get_invalid_fields(response) == [expected_field]
