from datetime import date, timedelta
from uuid import uuid4

import pytest

from lunchbell.clock import SchoolTime
from lunchbell.errors import UnauthorizedError
from lunchbell.orders import creation
from lunchbell.orders.catalog import CatalogCache
from lunchbell.orders.owner import OrderOwner
from lunchbell.orders.schemas import OrderCreate
from tests.factories import SCHOOL_TIME_ZONE, build_order_request
from tests.helpers import get_conflict, get_invalid_fields
from tests.orders.helpers import create_order, list_my_orders


@pytest.mark.parametrize("owner_role", [None, "student"])
@pytest.mark.parametrize("other_role", [None, "student", "staff"])
class TestAnotherCaller:
    @pytest.fixture
    async def order(self, create_client, pizza, owner_role):
        return await create_order(await create_client(owner_role), pizza)

    @pytest.mark.usefixtures("order")
    async def test_does_not_see_order(self, create_client, other_role):
        assert await list_my_orders(await create_client(other_role)) == []

    async def test_cannot_cancel_order(self, create_client, order, other_role):
        other_client = await create_client(other_role)

        assert (await other_client.post(f"/orders/{order['id']}/cancel")).status_code == 404


async def test_cancellation_does_not_reuse_previous_owner(client, student_client, pizza):
    first_order, second_order = await create_order(client, pizza), await create_order(client, pizza)
    await client.post(f"/orders/{first_order['id']}/cancel")

    response = await student_client.post(f"/orders/{second_order['id']}/cancel")

    assert response.status_code == 404


async def test_user_order_is_hidden_after_sign_out(student_client, pizza):
    await create_order(student_client, pizza)
    del student_client.headers["Authorization"]

    assert await list_my_orders(student_client) == []


async def test_guest_order_stays_visible_after_sign_in(client, student_client, pizza):
    guest_order = await create_order(client, pizza)
    client.headers["Authorization"] = student_client.headers["Authorization"]
    user_order = await create_order(client, pizza)

    assert await list_my_orders(client) == [user_order, guest_order]


async def test_guest_order_is_hidden_next_day(client, clock, pizza):
    await create_order(client, pizza)
    clock.set_time("2027-01-14T00:00:00-08:00")

    assert await list_my_orders(client) == []


async def test_order_of_user_deleted_after_authentication_is_unauthorized(database, clock, pizza):
    attempt = creation.OrderAttempt(
        request=OrderCreate.model_validate(build_order_request(pizza)),
        owner=OrderOwner(user_id=uuid4(), device_id=uuid4()),
        idempotency_key=None,
        school_time=SchoolTime(clock.get_time(), SCHOOL_TIME_ZONE),
    )

    with pytest.raises(UnauthorizedError):
        async with database.begin_core_transaction() as connection:
            await creation.create_order(connection, attempt, catalog_cache=CatalogCache())


async def test_history_is_paged_newest_first(student_client, student, factory, pizza):
    orders = [
        await factory.create_order(
            pizza, user_id=student.id, service_date=date(2026, 12, 1) + timedelta(days=index // 3)
        )
        for index in range(40)
    ]
    expected_ids = [str(order.id) for order in reversed(orders)]

    first_page = (await student_client.get("/orders/mine")).json()
    last_page = (await student_client.get(f"/orders/mine?cursor={first_page['nextCursor']}")).json()

    assert [order["id"] for order in first_page["orders"]] == expected_ids[:20]
    assert [order["id"] for order in last_page["orders"]] == expected_ids[20:]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["next", "2027-13-45_1", "2027-01-13_99999999999"])
async def test_invalid_cursor_is_rejected(client, cursor):
    assert get_invalid_fields(await client.get(f"/orders/mine?cursor={cursor}")) == ["cursor"]


@pytest.mark.parametrize("role", [None, "student"])
async def test_owner_cancels_received_order(create_client, pizza, role):
    client = await create_client(role)
    order = await create_order(client, pizza)

    await client.post(f"/orders/{order['id']}/cancel")

    assert await list_my_orders(client) == [order | {"status": "cancelled"}]


@pytest.mark.parametrize("status", ["preparing", "ready", "collected", "cancelled", "no_show"])
async def test_owner_cannot_cancel_after_received(student_client, student, factory, pizza, status):
    order = await factory.create_order(pizza, user_id=student.id, status=status)

    response = await student_client.post(f"/orders/{order.id}/cancel")

    assert get_conflict(response) == {"code": "status_conflict", "status": status}
