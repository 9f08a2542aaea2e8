import asyncio

import pytest

from tests.factories import build_order_line
from tests.orders.helpers import create_order, post_bulk_action


@pytest.fixture
def count_statements(executed_statements):
    async def count_statements(request):
        executed_statements.clear()
        await request
        return len(executed_statements)

    return count_statements


@pytest.fixture
def create_orders(factory, student):
    """Creates received orders of separate items with stock, and returns their statuses by id."""

    async def create_orders(order_count):
        items = [await factory.create_menu_item(daily_stock=5) for _ in range(order_count)]
        orders = [await factory.create_order(item, user_id=student.id) for item in items]
        return {order.id: order.status for order in orders}

    return create_orders


@pytest.mark.parametrize("line_count", [1, 20])
async def test_guest_order_on_unchanged_menu_takes_three_statements(
    client, factory, count_statements, line_count
):
    lines = [build_order_line(await factory.create_menu_item()) for _ in range(line_count)]
    await create_order(client, lines=lines)

    assert await count_statements(create_order(client, lines=lines)) == 3


@pytest.mark.parametrize("path", ["/availability", "/orders/mine", "/staff/orders"])
async def test_list_has_no_statement_per_row(
    student_client, staff_client, create_orders, count_statements, path
):
    client = staff_client if path.startswith("/staff") else student_client
    await create_orders(1)
    expected_count = await count_statements(client.get(path))
    await create_orders(10)

    assert await count_statements(client.get(path)) == expected_count


@pytest.mark.parametrize("action", ["advance", "cancel"])
async def test_bulk_action_has_no_statement_per_order(
    staff_client, create_orders, count_statements, action
):
    counts = [
        await count_statements(
            post_bulk_action(staff_client, action, await create_orders(order_count))
        )
        for order_count in (1, 10)
    ]

    assert counts[0] == counts[1]


async def test_concurrent_availability_requests_share_statements(client, count_statements):
    single_count = await count_statements(client.get("/availability"))

    requests = asyncio.gather(*(client.get("/availability") for _ in range(10)))

    assert await count_statements(requests) == single_count
