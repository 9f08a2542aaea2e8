import asyncio
from contextlib import suppress
from uuid import uuid4

import httpx
import pytest

from tests.factories import build_order_line, build_order_request

STUDENT_COUNT = 80
KILL_AFTER_ORDER_COUNT = 20


@pytest.fixture
async def order_requests(factory, pizza):
    bento = await factory.create_menu_item(daily_stock=STUDENT_COUNT)
    body = build_order_request(lines=[build_order_line(pizza), build_order_line(bento)])
    return [
        {"json": body, "headers": {"X-Device-Id": str(uuid4()), "Idempotency-Key": str(uuid4())}}
        for _ in range(STUDENT_COUNT)
    ]


@pytest.fixture
async def acknowledged_orders(start_server, order_requests):
    """Sends every request at once, and kills the server while it is answering them."""
    orders = []
    async with (
        start_server() as server,
        httpx.AsyncClient(base_url=server.url, timeout=120, trust_env=False) as client,
    ):

        async def send_request(request):
            with suppress(httpx.TransportError):
                response = await client.post("/orders", **request)
                orders.append(response.raise_for_status().json())
            if len(orders) == KILL_AFTER_ORDER_COUNT:
                server.process.kill()

        await asyncio.gather(*map(send_request, order_requests))
    return orders


async def test_every_acknowledged_order_is_stored_whole(staff_client, acknowledged_orders):
    stored_orders = (await staff_client.get("/staff/orders")).json()["orders"]

    assert len(acknowledged_orders) >= KILL_AFTER_ORDER_COUNT
    for order in acknowledged_orders:
        assert order | {"idempotencyKey": None} in stored_orders


@pytest.mark.usefixtures("acknowledged_orders")
async def test_retries_leave_one_whole_order_for_each_student(client, staff_client, order_requests):
    for request in order_requests:
        (await client.post("/orders", **request)).raise_for_status()

    stored_orders = (await staff_client.get("/staff/orders")).json()["orders"]

    assert [order["orderNumber"] for order in stored_orders] == list(range(1, STUDENT_COUNT + 1))
    assert {len(order["lines"]) for order in stored_orders} == {2}
