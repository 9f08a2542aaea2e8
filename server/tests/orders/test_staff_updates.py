from datetime import timedelta

import pytest

from tests.helpers import get_conflict
from tests.orders.helpers import advance_order, create_order, list_my_orders


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [("received", "preparing"), ("preparing", "ready"), ("ready", "collected")],
)
async def test_advance_moves_one_step(staff_client, factory, pizza, status, expected_status):
    order = await factory.create_order(pizza, status=status)

    assert (await advance_order(staff_client, order.id, status)).json()["status"] == expected_status


@pytest.mark.parametrize("status", ["collected", "cancelled", "no_show"])
async def test_finished_order_cannot_advance(staff_client, factory, pizza, status):
    order = await factory.create_order(pizza, status=status)

    response = await advance_order(staff_client, order.id, status)

    assert get_conflict(response) == {"code": "status_conflict", "status": status}


async def test_repeated_advance_does_not_skip_a_step(staff_client, factory, pizza):
    order = await factory.create_order(pizza)
    await advance_order(staff_client, order.id, "received")

    response = await advance_order(staff_client, order.id, "received")

    assert get_conflict(response) == {"code": "status_conflict", "status": "preparing"}


async def test_ready_and_collected_times_are_stored(client, staff_client, clock, pizza):
    order_id = (await create_order(client, pizza))["id"]
    for status in ("received", "preparing", "ready"):
        clock.advance_time(timedelta(hours=1))
        await advance_order(staff_client, order_id, status)

    [order] = await list_my_orders(client)

    assert order["readyAt"] == "2027-01-13T09:00:00-08:00"
    assert order["collectedAt"] == order["updatedAt"] == "2027-01-13T10:00:00-08:00"


@pytest.mark.parametrize(
    ("fields", "expected_payment"),
    [
        ({}, (False, None)),
        ({"markPaid": True}, (True, "cash")),
        ({"markPaid": True, "paymentMethod": "card"}, (True, "card")),
    ],
)
async def test_collection_records_payment_only_when_asked(
    staff_client, factory, pizza, fields, expected_payment
):
    order = await factory.create_order(pizza, status="ready", payment_method="cash")

    body = (await advance_order(staff_client, order.id, "ready", **fields)).json()

    assert (body["paid"], body["paidMethod"]) == expected_payment


async def test_advance_with_early_payment_changes_nothing(client, staff_client, pizza):
    order = await create_order(client, pizza)

    response = await advance_order(staff_client, order["id"], "received", markPaid=True)

    assert response.status_code == 409
    assert await list_my_orders(client) == [order]


@pytest.mark.parametrize("status", ["ready", "collected"])
async def test_payment_defaults_to_chosen_method(staff_client, factory, pizza, status):
    order = await factory.create_order(pizza, status=status, payment_method="student_id")

    body = (await staff_client.post(f"/staff/orders/{order.id}/paid")).json()

    assert (body["status"], body["paid"], body["paidMethod"]) == (status, True, "student_id")


@pytest.mark.parametrize(
    ("request_body", "expected_method"),
    [({"paymentMethod": "student_id"}, "student_id"), ({}, "card")],
)
async def test_repeated_payment_corrects_method_only_when_named(
    staff_client, factory, pizza, request_body, expected_method
):
    order = await factory.create_order(
        pizza, status="collected", payment_method="cash", paid_method="card"
    )

    body = (await staff_client.post(f"/staff/orders/{order.id}/paid", json=request_body)).json()

    assert (body["paymentMethod"], body["paidMethod"]) == ("cash", expected_method)


@pytest.mark.parametrize(
    ("action", "status"),
    [
        *(("paid", status) for status in ("received", "preparing", "cancelled", "no_show")),
        *(("cancel", status) for status in ("preparing", "ready", "collected", "cancelled")),
        *(("no-show", status) for status in ("received", "preparing", "collected", "no_show")),
    ],
)
async def test_action_in_wrong_status_conflicts(
    staff_client, clock, factory, pizza, action, status
):
    order = await factory.create_order(pizza, status=status)
    clock.set_time("2027-01-13T13:00:00-08:00")

    response = await staff_client.post(f"/staff/orders/{order.id}/{action}")

    assert get_conflict(response) == {"code": "status_conflict", "status": status}


async def test_student_sees_staff_cancellation_reason(client, staff_client, pizza):
    order = await create_order(client, pizza)

    await staff_client.post(f"/staff/orders/{order['id']}/cancel", json={"reason": "Oven is down"})

    assert await list_my_orders(client) == [
        order
        | {"status": "cancelled", "cancelledByStaff": True, "cancellationReason": "Oven is down"}
    ]


async def test_no_show_before_pickup_end_is_rejected(staff_client, clock, factory, pizza):
    order = await factory.create_order(pizza, status="ready")
    clock.set_time("2027-01-13T12:34:59-08:00")

    response = await staff_client.post(f"/staff/orders/{order.id}/no-show")

    assert get_conflict(response) == {"code": "pickup_not_ended"}


@pytest.mark.parametrize("now", ["2027-01-13T12:35:00-08:00", "2027-01-14T07:00:00-08:00"])
async def test_no_show_follows_pickup_end_of_order_date(staff_client, clock, factory, pizza, now):
    order = await factory.create_order(pizza, status="ready")
    clock.set_time(now)

    response = await staff_client.post(f"/staff/orders/{order.id}/no-show")

    assert response.json()["status"] == "no_show"
