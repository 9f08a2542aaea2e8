from datetime import date, time

import pytest

from lunchbell.schedule.models import ClosedDay
from tests.orders.helpers import get_availability, get_lunch_availability


def build_period(period, closes_at, pickup_starts_at, pickup_ends_at, *, is_open):
    return {
        "period": period,
        "isOpen": is_open,
        "opensAt": "2027-01-13T06:00:00-08:00",
        "closesAt": f"2027-01-13T{closes_at}:00-08:00",
        "pickupStartsAt": f"2027-01-13T{pickup_starts_at}:00-08:00",
        "pickupEndsAt": f"2027-01-13T{pickup_ends_at}:00-08:00",
        "slots": [],
    }


async def test_availability_describes_default_windows_in_school_time(client, clock):
    clock.set_time("2027-01-13T16:00:00Z")

    assert await get_availability(client) == {
        "serverTime": "2027-01-13T08:00:00-08:00",
        "serviceDate": "2027-01-13",
        "serviceDateEndsAt": "2027-01-14T00:00:00-08:00",
        "weekStart": "2027-01-11",
        "closure": None,
        "nextOpening": {
            "serviceDate": "2027-01-14",
            "period": "breakfast",
            "opensAt": "2027-01-14T06:00:00-08:00",
        },
        "guestOrdersAllowed": True,
        "periods": [
            build_period("breakfast", "07:30", "07:30", "07:55", is_open=False),
            build_period("snack", "09:45", "10:00", "10:15", is_open=True),
            build_period("lunch", "11:15", "12:00", "12:35", is_open=True),
        ],
        "remainingStock": {},
    }


async def test_availability_is_never_cached(client):
    assert (await client.get("/availability")).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("now", "expected_dates"),
    [
        ("2027-01-17T23:59:59-08:00", ("2027-01-17", "2027-01-11")),
        ("2027-01-18T00:00:00-08:00", ("2027-01-18", "2027-01-18")),
    ],
)
async def test_date_and_week_change_at_school_midnight(client, clock, now, expected_dates):
    clock.set_time(now)

    availability = await get_availability(client)

    assert (availability["serviceDate"], availability["weekStart"]) == expected_dates


async def test_weekend_is_a_closure(client, clock):
    clock.set_time("2027-01-16T07:00:00-08:00")

    assert (await get_availability(client))["closure"] == {"kind": "weekend", "reason": None}


async def test_next_opening_skips_weekend_and_closed_days(client, factory):
    for start_day, end_day in [(14, 15), (18, 18)]:
        await factory.insert_row(
            ClosedDay(
                start_date=date(2027, 1, start_day),
                end_date=date(2027, 1, end_day),
                reason="Holiday",
            )
        )

    assert (await get_availability(client))["nextOpening"]["serviceDate"] == "2027-01-19"


async def test_next_opening_names_earliest_period(client, factory):
    await factory.update_window("lunch", order_open=time(5, 0))

    assert (await get_availability(client))["nextOpening"]["period"] == "lunch"


@pytest.mark.parametrize(
    ("friday", "expected_instant"),
    [
        ("2027-03-12T13:00:00-08:00", "2027-03-15T06:00:00-07:00"),
        ("2027-11-05T13:00:00-07:00", "2027-11-08T06:00:00-08:00"),
    ],
)
async def test_next_opening_crosses_daylight_saving_change(client, clock, friday, expected_instant):
    clock.set_time(friday)

    assert (await get_availability(client))["nextOpening"]["opensAt"] == expected_instant


@pytest.mark.parametrize(
    ("now", "expected_instant"),
    [
        ("2027-03-14T01:00:00-08:00", "2027-03-15T00:00:00-07:00"),
        ("2027-11-07T01:30:00-07:00", "2027-11-08T00:00:00-08:00"),
    ],
)
async def test_daylight_saving_day_ends_at_midnight(client, clock, now, expected_instant):
    clock.set_time(now)

    assert (await get_availability(client))["serviceDateEndsAt"] == expected_instant


async def test_time_skipped_by_daylight_saving_moves_forward(client, clock, factory):
    await factory.update_window("lunch", order_open=time(2, 30))
    clock.set_time("2027-03-14T01:00:00-08:00")

    assert (await get_lunch_availability(client))["opensAt"] == "2027-03-14T03:30:00-07:00"
