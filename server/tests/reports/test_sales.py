from datetime import date, datetime, time

import pytest

from tests.orders.helpers import post_order


def build_instant(time_of_day):
    return datetime.fromisoformat(f"2027-01-13T{time_of_day}-08:00")


@pytest.fixture
def fetch_report(manager_client):
    async def fetch_report(start_date="2027-01-13", end_date="2027-01-13"):
        params = {"startDate": start_date, "endDate": end_date}
        return (await manager_client.get("/staff/reports/sales", params=params)).json()

    return fetch_report


async def test_range_without_orders_reports_zeros(fetch_report, factory, pizza):
    for service_date in (date(2027, 1, 12), date(2027, 1, 14)):
        await factory.create_order(pizza, service_date=service_date, paid_method="cash")

    assert await fetch_report() == {
        "startDate": "2027-01-13",
        "endDate": "2027-01-13",
        "paidCents": 0,
        "paidCentsByMethod": {"cash": 0, "card": 0, "student_id": 0},
        "orderCount": 0,
        "openCount": 0,
        "expiredCount": 0,
        "cancelledCount": 0,
        "noShowCount": 0,
        "collectedUnpaidCount": 0,
        "collectedUnpaidCents": 0,
        "readyOnTimeRatio": None,
        "days": [{"serviceDate": "2027-01-13", "orderCount": 0, "paidCents": 0}],
        "bestSellers": [],
    }


async def test_order_placed_as_cash_and_paid_by_card_counts_as_card(
    fetch_report, factory, staff_client, pizza
):
    order = await factory.create_order(pizza, status="ready", payment_method="cash")
    await staff_client.post(f"/staff/orders/{order.id}/paid", json={"paymentMethod": "card"})

    report = await fetch_report()

    assert report["paidCentsByMethod"] == {"cash": 0, "card": 350, "student_id": 0}


async def test_order_at_5_pm_in_los_angeles_counts_on_that_day(
    fetch_report, factory, client, clock, pizza
):
    await factory.update_window(
        "lunch", order_cutoff=time(18), pickup_start=time(18), pickup_end=time(19)
    )
    clock.set_time("2027-01-13T17:00:00-08:00")
    await post_order(client, pizza)

    report = await fetch_report("2027-01-13", "2027-01-14")

    assert [day["orderCount"] for day in report["days"]] == [1, 0]


async def test_orders_are_counted_by_status(fetch_report, factory, pizza):
    for status in (
        "received",
        "preparing",
        "ready",
        "collected",
        "no_show",
        "no_show",
        "cancelled",
    ):
        await factory.create_order(pizza, status=status)

    report = await fetch_report()

    expected = {"orderCount": 6, "openCount": 3, "noShowCount": 2, "cancelledCount": 1}
    assert {key: report[key] for key in expected} == expected


async def test_unfinished_order_of_earlier_date_is_expired(fetch_report, factory, pizza):
    await factory.create_order(pizza, service_date=date(2027, 1, 12), status="ready")

    report = await fetch_report("2027-01-12", "2027-01-12")

    assert (report["openCount"], report["expiredCount"]) == (0, 1)


async def test_collected_but_unpaid_orders_are_apart_from_the_paid_total(
    fetch_report, factory, pizza
):
    await factory.create_order(pizza, status="collected", paid_method="cash")
    await factory.create_order(pizza, status="collected", paid_method="student_id")
    await factory.create_order(pizza, quantity=3, status="collected")

    report = await fetch_report()

    assert report["paidCents"] == 700
    assert (report["collectedUnpaidCount"], report["collectedUnpaidCents"]) == (1, 1050)


async def test_every_date_of_the_range_is_listed(fetch_report, factory, pizza):
    await factory.create_order(pizza, service_date=date(2027, 1, 11), paid_method="card")
    await factory.create_order(pizza, service_date=date(2027, 1, 13))
    await factory.create_order(pizza, service_date=date(2027, 1, 13), status="cancelled")

    report = await fetch_report("2027-01-11", "2027-01-13")

    assert report["days"] == [
        {"serviceDate": "2027-01-11", "orderCount": 1, "paidCents": 350},
        {"serviceDate": "2027-01-12", "orderCount": 0, "paidCents": 0},
        {"serviceDate": "2027-01-13", "orderCount": 1, "paidCents": 0},
    ]


async def test_order_is_on_time_if_ready_when_its_pickup_starts(fetch_report, factory, pizza):
    for ready_time in ("11:30:00", "11:59:00", "12:00:00", "12:00:01"):
        await factory.create_order(pizza, status="ready", ready_at=build_instant(ready_time))

    assert (await fetch_report())["readyOnTimeRatio"] == 0.75


@pytest.mark.parametrize(("now", "expected_ratio"), [("11:59:00", 1), ("12:01:00", 0.5)])
async def test_unready_order_lowers_the_ratio_only_once_overdue(
    fetch_report, factory, clock, pizza, now, expected_ratio
):
    await factory.create_order(pizza, status="ready", ready_at=build_instant("11:30:00"))
    await factory.create_order(pizza, status="preparing")
    await factory.create_order(pizza, status="cancelled")
    clock.set_time(build_instant(now).isoformat())

    assert (await fetch_report())["readyOnTimeRatio"] == expected_ratio


async def test_order_placed_during_pickup_is_due_when_pickup_ends(fetch_report, factory, pizza):
    await factory.create_order(
        pizza, status="ready", created_at=build_instant("12:10"), ready_at=build_instant("12:20")
    )

    assert (await fetch_report())["readyOnTimeRatio"] == 1


async def test_best_sellers_are_the_top_ten_by_uncancelled_quantity(fetch_report, factory, pizza):
    for quantity in range(1, 11):
        await factory.create_order(await factory.create_menu_item(), quantity)
    for status in ("collected", "received", "cancelled"):
        await factory.create_order(pizza, quantity=6, status=status)

    report = await fetch_report()

    assert [item["quantity"] for item in report["bestSellers"]] == [12, 10, 9, 8, 7, 6, 5, 4, 3, 2]


async def test_renamed_best_seller_has_its_current_name(fetch_report, factory, pizza):
    await factory.create_order(pizza)
    await factory.update_row(pizza, name="Classic Slice")

    assert (await fetch_report())["bestSellers"][0]["name"] == "Classic Slice"


async def test_deleted_item_stays_a_best_seller(fetch_report, factory, manager_client, pizza):
    await factory.create_order(pizza, quantity=2)
    await manager_client.delete(f"/staff/items/{pizza.id}")

    assert (await fetch_report())["bestSellers"] == [
        {"menuItemId": str(pizza.id), "name": "Pepperoni Slice", "quantity": 2}
    ]


async def test_range_of_366_days_is_accepted(fetch_report):
    assert len((await fetch_report("2028-01-01", "2028-12-31"))["days"]) == 366


@pytest.mark.parametrize("end_date", ["2027-12-31", "2029-01-01", "9999-12-31"])
async def test_reversed_or_longer_range_is_rejected(fetch_report, end_date):
    error = await fetch_report("2028-01-01", end_date)

    assert [field["field"] for field in error["fields"]] == ["endDate"]
