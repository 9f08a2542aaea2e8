from uuid import uuid4

import pytest

from tests.helpers import get_invalid_fields
from tests.orders.helpers import get_availability, post_order


async def post_closed_day(manager_client, start_date, end_date, reason="Snow day"):
    return await manager_client.post(
        "/staff/closed-days", json={"startDate": start_date, "endDate": end_date, "reason": reason}
    )


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_status_code"),
    [
        ("2027-01-11", "2027-01-12", 201),
        ("2027-01-11", "2027-01-13", 409),
        ("2027-01-13", "2027-01-15", 409),
        ("2027-01-14", "2027-01-15", 201),
    ],
)
async def test_closed_range_includes_both_ends(
    client, manager_client, pizza, start_date, end_date, expected_status_code
):
    await post_closed_day(manager_client, start_date, end_date)

    assert (await post_order(client, pizza)).status_code == expected_status_code


async def test_students_see_reason(client, manager_client):
    await post_closed_day(manager_client, "2027-01-13", "2027-01-13", reason="Snow day")

    assert (await get_availability(client))["closure"] == {
        "kind": "closed_day",
        "reason": "Snow day",
    }


async def test_list_has_ranges_that_have_not_ended_by_date(manager_client):
    future = (await post_closed_day(manager_client, "2027-02-15", "2027-02-19")).json()
    current = (await post_closed_day(manager_client, "2027-01-11", "2027-01-13")).json()
    await post_closed_day(manager_client, "2027-01-12", "2027-01-12")

    response = await manager_client.get("/staff/closed-days")

    assert response.json() == {"closedDays": [current, future]}


async def test_deleting_closed_day_reopens_ordering(client, manager_client, pizza):
    closed_day = (await post_closed_day(manager_client, "2027-01-13", "2027-01-13")).json()

    await manager_client.delete(f"/staff/closed-days/{closed_day['id']}")

    assert (await post_order(client, pizza)).status_code == 201


async def test_deleting_unknown_closed_day_is_not_found(manager_client):
    assert (await manager_client.delete(f"/staff/closed-days/{uuid4()}")).status_code == 404


@pytest.mark.parametrize("end_date", ["2027-01-12", "9999-12-31"])
async def test_invalid_end_date_is_rejected(manager_client, end_date):
    response = await post_closed_day(manager_client, "2027-01-13", end_date)

    assert get_invalid_fields(response) == ["endDate"]


@pytest.mark.parametrize("reason", [" ", "a" * 81])
async def test_invalid_reason_is_rejected(manager_client, reason):
    response = await post_closed_day(manager_client, "2027-01-13", "2027-01-13", reason)

    assert get_invalid_fields(response) == ["reason"]
