from uuid import uuid4

from tests.helpers import get_invalid_fields
from tests.orders.helpers import get_remaining_stock, post_bulk_action


def get_statuses(orders):
    return [order["status"] for order in orders]


async def test_bulk_advance_moves_each_order_one_step(staff_client, factory, pizza):
    received = await factory.create_order(pizza)
    preparing = await factory.create_order(pizza, status="preparing")

    await post_bulk_action(
        staff_client, "advance", {received.id: "received", preparing.id: "preparing"}
    )

    response = await staff_client.get("/staff/orders")
    assert get_statuses(response.json()["orders"]) == ["preparing", "ready"]


async def test_changed_and_unknown_orders_are_skipped(staff_client, factory, pizza):
    unchanged = await factory.create_order(pizza)
    changed = await factory.create_order(pizza, status="preparing")
    unknown_id = uuid4()

    response = await post_bulk_action(
        staff_client, "advance", dict.fromkeys([unchanged.id, changed.id, unknown_id], "received")
    )

    assert [order["id"] for order in response.json()["updated"]] == [str(unchanged.id)]
    assert response.json()["skipped"] == [
        {"id": str(changed.id), "orderNumber": 2, "status": "preparing"},
        {"id": str(unknown_id), "orderNumber": None, "status": None},
    ]


async def test_bulk_advance_never_collects(staff_client, factory, pizza):
    order = await factory.create_order(pizza, status="ready")

    response = await post_bulk_action(staff_client, "advance", {order.id: "ready"})

    assert get_statuses(response.json()["skipped"]) == ["ready"]


async def test_bulk_no_show_skips_period_whose_pickup_has_not_ended(
    staff_client, clock, factory, pizza
):
    snack = await factory.create_order(pizza, status="ready", meal_period="snack")
    lunch = await factory.create_order(pizza, status="ready")
    clock.set_time("2027-01-13T12:00:00-08:00")

    await post_bulk_action(staff_client, "no_show", {snack.id: "ready", lunch.id: "ready"})

    response = await staff_client.get("/staff/orders")
    assert get_statuses(response.json()["orders"]) == ["no_show", "ready"]


async def test_bulk_cancel_records_reason(staff_client, factory, pizza):
    order = await factory.create_order(pizza)

    response = await post_bulk_action(
        staff_client, "cancel", {order.id: "received"}, reason="Power cut"
    )

    [updated] = response.json()["updated"]
    assert (updated["cancelledByStaff"], updated["cancellationReason"]) == (True, "Power cut")


async def test_bulk_cancel_restores_stock(staff_client, factory):
    bento = await factory.create_menu_item(daily_stock=5)
    orders = [await factory.create_order(bento, quantity=2) for _ in range(2)]

    await post_bulk_action(staff_client, "cancel", {order.id: "received" for order in orders})

    assert await get_remaining_stock(staff_client, bento) == 5


async def test_repeated_id_is_rejected(staff_client):
    order_id = str(uuid4())
    entries = [{"id": order_id, "expectedStatus": status} for status in ("received", "preparing")]

    response = await staff_client.post(
        "/staff/orders/bulk", json={"action": "advance", "orders": entries}
    )

    assert get_invalid_fields(response) == ["orders"]


async def test_800_orders_fit_in_one_request(staff_client):
    response = await post_bulk_action(
        staff_client, "advance", {uuid4(): "preparing" for _ in range(800)}
    )

    assert len(response.json()["skipped"]) == 800


async def test_801_orders_are_rejected(staff_client):
    response = await post_bulk_action(
        staff_client, "advance", {uuid4(): "ready" for _ in range(801)}
    )

    assert get_invalid_fields(response) == ["orders"]
