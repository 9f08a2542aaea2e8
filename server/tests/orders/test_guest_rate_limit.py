from uuid import uuid4

import pytest

from tests.factories import build_settings
from tests.helpers import get_status_and_code
from tests.orders.helpers import create_order, list_my_orders, post_order


@pytest.fixture
def settings(database_url):
    return build_settings(database_url=database_url, guest_order_rate_limit="1/hour")


async def test_guest_order_past_address_limit_is_rejected(client, create_client, pizza):
    await create_order(await create_client(), pizza)

    response = await post_order(client, pizza)

    assert get_status_and_code(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 3600


async def test_rate_limited_order_is_not_stored(client, create_client, pizza):
    await create_order(await create_client(), pizza)

    await post_order(client, pizza)

    assert await list_my_orders(client) == []


async def test_user_is_not_rate_limited(client, student_client, pizza):
    await create_order(client, pizza)

    assert (await post_order(student_client, pizza)).status_code == 201


async def test_replay_is_not_rate_limited(client, pizza):
    idempotency_key = uuid4()
    await create_order(client, pizza, idempotency_key=idempotency_key)

    assert (await post_order(client, pizza, idempotency_key=idempotency_key)).status_code == 200


async def test_rejected_order_does_not_count(client, factory, pizza):
    await post_order(client, await factory.create_menu_item(sold_out=True))

    assert (await post_order(client, pizza)).status_code == 201
