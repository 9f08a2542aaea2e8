from tests.factories import build_order_request


async def post_order(client, item=None, *, idempotency_key=None, **overrides):
    headers = {"Idempotency-Key": str(idempotency_key)} if idempotency_key else {}
    return await client.post(
        "/orders", json=build_order_request(item, **overrides), headers=headers
    )


async def create_order(client, item=None, **overrides):
    response = await post_order(client, item, **overrides)
    assert response.status_code == 201, response.text
    return response.json()


async def advance_order(staff_client, order_id, expected_status, **fields):
    return await staff_client.post(
        f"/staff/orders/{order_id}/advance", json={"expectedStatus": expected_status} | fields
    )


async def post_bulk_action(staff_client, action, expected_statuses_by_id, **fields):
    entries = [
        {"id": str(order_id), "expectedStatus": status}
        for order_id, status in expected_statuses_by_id.items()
    ]
    return await staff_client.post(
        "/staff/orders/bulk", json={"action": action, "orders": entries} | fields
    )


async def list_my_orders(client):
    return (await client.get("/orders/mine")).json()["orders"]


async def get_availability(client):
    return (await client.get("/availability")).json()


async def get_remaining_stock(client, item):
    return (await get_availability(client))["remainingStock"][str(item.id)]


async def get_lunch_availability(client):
    return (await get_availability(client))["periods"][2]
