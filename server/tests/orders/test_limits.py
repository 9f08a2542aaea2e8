from datetime import timedelta

import pytest

from tests.helpers import get_conflict
from tests.orders.helpers import create_order, post_order


async def test_guest_is_limited_to_two_open_orders(client, pizza):
    await create_order(client, pizza, mealPeriod="breakfast")
    await create_order(client, pizza, mealPeriod="snack")

    assert get_conflict(await post_order(client, pizza)) == {"code": "limit"}


async def test_user_is_limited_to_one_open_order_a_period_on_any_device(
    student_client, create_client, student, pizza
):
    await create_order(student_client, pizza)

    response = await post_order(await create_client(user=student), pizza)

    assert get_conflict(response) == {"code": "limit"}


async def test_user_can_order_for_each_period(student_client, pizza):
    responses = [
        await post_order(student_client, pizza, mealPeriod=period)
        for period in ("breakfast", "snack", "lunch")
    ]

    assert [response.status_code for response in responses] == [201, 201, 201]


@pytest.mark.parametrize(
    ("status", "expected_status_code"),
    [
        ("received", 409),
        ("preparing", 409),
        ("ready", 409),
        ("collected", 201),
        ("cancelled", 201),
        ("no_show", 201),
    ],
)
async def test_only_open_orders_count(
    student_client, student, factory, pizza, status, expected_status_code
):
    await factory.create_order(pizza, user_id=student.id, status=status)

    assert (await post_order(student_client, pizza)).status_code == expected_status_code


async def test_unfinished_order_does_not_count_next_day(student_client, clock, pizza):
    await create_order(student_client, pizza)
    clock.advance_time(timedelta(days=1))

    assert (await post_order(student_client, pizza)).status_code == 201


async def test_user_orders_do_not_count_against_device_after_sign_out(student_client, pizza):
    await create_order(student_client, pizza, mealPeriod="snack")
    await create_order(student_client, pizza)
    del student_client.headers["Authorization"]

    assert (await post_order(student_client, pizza)).status_code == 201
