import asyncio
from uuid import uuid4

from dev.databases import capture_snapshot
from lunchbell.accounts.models import Role
from lunchbell.orders.models import Order
from tests.accounts.helpers import EMAIL, register_account, request_code, verify_code
from tests.helpers import count_outcomes, get_conflict, list_rows
from tests.orders.helpers import create_order, list_my_orders


async def test_deletion_revokes_every_session(student_client, create_client, student):
    other_device = await create_client(user=student)

    assert (await student_client.delete("/account")).status_code == 204
    assert (await other_device.get("/account")).status_code == 401


async def test_deletion_leaves_email_in_no_table(student_client, database):
    await request_code(student_client)

    await student_client.delete("/account")

    assert EMAIL not in repr(await capture_snapshot(database))


async def test_deletion_detaches_orders(student_client, student, database, factory, pizza):
    await factory.create_order(
        pizza, user_id=student.id, device_id=uuid4(), idempotency_key=uuid4()
    )

    await student_client.delete("/account")

    [order] = await list_rows(database, Order)
    assert (order.user_id, order.device_id, order.idempotency_key) == (None, None, None)


async def test_open_order_stays_with_kitchen(student_client, staff_client, pizza):
    await create_order(student_client, pizza)

    await student_client.delete("/account")

    [order] = (await staff_client.get("/staff/orders")).json()["orders"]
    assert (order["firstName"], order["status"]) == ("Maya", "received")


async def test_deletion_keeps_orders_of_other_users(student_client, other_student_client, pizza):
    order = await create_order(other_student_client, pizza)

    await student_client.delete("/account")

    assert await list_my_orders(other_student_client) == [order]


async def test_new_account_with_same_email_has_no_orders(client, student_client, mailer, pizza):
    await create_order(student_client, pizza)
    await student_client.delete("/account")

    await register_account(client)
    token = (await verify_code(client, mailer.get_last_code())).json()["token"]

    client.headers["Authorization"] = f"Bearer {token}"
    assert await list_my_orders(client) == []


async def test_last_manager_cannot_delete_own_account(manager_client):
    assert get_conflict(await manager_client.delete("/account")) == {"code": "last_manager"}


async def test_simultaneous_deletions_leave_one_manager(create_client):
    clients = [await create_client(Role.MANAGER) for _ in range(4)]

    responses = await asyncio.gather(*(client.delete("/account") for client in clients))

    assert count_outcomes(responses) == {204: 3, "last_manager": 1}
