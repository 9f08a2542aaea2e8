from contextlib import asynccontextmanager

import pytest
from httpx import ASGITransport, AsyncClient

from dev.app import create_dev_app
from dev.demo_data import LOGINS, TODAYS_ORDERS
from lunchbell.accounts.models import User
from lunchbell.menu.models import MenuItem
from lunchbell.orders.models import UNFINISHED_STATUSES, Order, OrderStatus
from tests.accounts.helpers import request_code, verify_code
from tests.helpers import list_rows
from tests.orders.helpers import create_order, get_availability, list_my_orders

WEDNESDAY_MORNING = "2027-01-13T07:00:00-08:00"


@pytest.fixture
def open_dev_client(client, settings, clock):
    @asynccontextmanager
    async def open_dev_client(**options):
        app = create_dev_app(settings, clock, **options)
        dev_client = AsyncClient(
            transport=ASGITransport(app), base_url=client.base_url, headers=client.headers
        )
        async with app.router.lifespan_context(app), dev_client:
            yield dev_client

    return open_dev_client


@pytest.fixture
async def dev_client(open_dev_client, initial_snapshot):
    async with open_dev_client(reset_snapshot=initial_snapshot) as dev_client:
        yield dev_client


async def reset_server(dev_client, dataset, now=WEDNESDAY_MORNING):
    return await dev_client.post("/dev/reset", json={"now": now, "dataset": dataset})


async def test_clock_route_sets_server_time(dev_client):
    await dev_client.post("/dev/clock", json={"now": "2027-01-14T11:15:00-08:00"})

    assert (await get_availability(dev_client))["serverTime"] == "2027-01-14T11:15:00-08:00"


async def test_reset_route_is_absent_outside_browser_tests(open_dev_client):
    async with open_dev_client() as dev_client:
        assert (await reset_server(dev_client, "empty")).status_code == 404


async def test_browser_can_read_etag_and_retry_after(dev_client):
    response = await dev_client.get("/menu", headers={"Origin": "http://localhost:8081"})

    exposed_headers = response.headers["Access-Control-Expose-Headers"].split(", ")
    assert {"ETag", "Retry-After"} <= set(exposed_headers)


@pytest.mark.usefixtures("pizza", "student")
async def test_empty_dataset_has_only_manager(dev_client, database):
    await reset_server(dev_client, "empty")

    assert await list_rows(database, User.role) == ["manager"]
    assert await list_rows(database, MenuItem) == []


async def test_menu_dataset_has_specials_and_no_orders(dev_client, database):
    await reset_server(dev_client, "menu")

    assert len((await dev_client.get("/menu")).json()["specials"]) == 5
    assert await list_rows(database, Order) == []


async def test_demo_dataset_has_every_status(dev_client, database):
    await reset_server(dev_client, "demo")

    assert set(await list_rows(database, Order.status)) == set(OrderStatus)


async def test_demo_dataset_at_weekend_has_only_finished_orders(dev_client, database):
    await reset_server(dev_client, "demo", now="2027-01-16T09:00:00-08:00")

    statuses = set(await list_rows(database, Order.status))
    assert statuses == set(OrderStatus) - set(UNFINISHED_STATUSES)


async def test_new_order_continues_numbers_of_demo_orders(dev_client, factory):
    await reset_server(dev_client, "demo")

    order = await create_order(dev_client, await factory.create_menu_item())

    assert order["orderNumber"] == len(TODAYS_ORDERS) + 1


async def test_demo_student_signs_in_to_past_orders(dev_client):
    await reset_server(dev_client, "demo")
    await request_code(dev_client)

    token = (await verify_code(dev_client, LOGINS.sign_in_code)).json()["token"]

    dev_client.headers["Authorization"] = f"Bearer {token}"
    assert (await list_my_orders(dev_client))[0]["serviceDate"] == "2027-01-12"
