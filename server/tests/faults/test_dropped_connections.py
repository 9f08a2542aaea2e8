import asyncio
from contextlib import asynccontextmanager

import pytest
from sqlalchemy import make_url, text
from websockets.asyncio.client import connect

from dev.databases import execute_maintenance_statement
from tests.events.helpers import build_credentials, receive_event
from tests.orders.helpers import create_order, list_my_orders, post_order

TERMINATE_BLOCKED_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_locks "
    "WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))"
)


@pytest.fixture
def simulate_outage(database, database_url):
    """Ends every connection to the test database, and refuses new ones inside the block."""
    name = make_url(database_url).database

    @asynccontextmanager
    async def simulate_outage():
        await database.close_connections()
        await execute_maintenance_statement(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        try:
            await execute_maintenance_statement(
                "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity "
                f"WHERE datname = '{name}' AND usename = current_user"
            )
            yield
        finally:
            await execute_maintenance_statement(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")

    return simulate_outage


@pytest.fixture
async def interrupted_response(client, database, pizza):
    """The answer to an order whose connection is dropped while it waits to be inserted."""
    async with database.begin_transaction() as session:
        await session.execute(text("LOCK TABLE order_counters"))
        request = asyncio.create_task(post_order(client, pizza))
        while not request.done():
            await session.execute(TERMINATE_BLOCKED_CONNECTIONS)
            await asyncio.wait([request], timeout=0.05)
    return request.result()


async def test_requests_during_outage_get_503(client, pizza, simulate_outage):
    await client.get("/health")

    async with simulate_outage():
        # The first request finds its pooled connection closed; the second cannot open one.
        responses = [await post_order(client, pizza), await client.get("/menu")]

    assert [response.status_code for response in responses] == [503, 503]
    assert {response.json()["code"] for response in responses} == {"database_unavailable"}


async def test_one_failure_replaces_every_pooled_connection(client, settings, simulate_outage):
    pool_size = settings.database_pool_size
    await asyncio.gather(*(client.get("/health") for _ in range(pool_size)))
    async with simulate_outage():
        await client.get("/health")

    responses = await asyncio.gather(*(client.get("/health") for _ in range(pool_size)))

    assert {response.status_code for response in responses} == {204}


async def test_interrupted_order_gets_503(interrupted_response):
    assert interrupted_response.json()["code"] == "database_unavailable"


@pytest.mark.usefixtures("interrupted_response")
async def test_interrupted_order_is_not_stored(client):
    assert await list_my_orders(client) == []


async def test_open_socket_receives_events_after_outage(
    client, pizza, start_server, simulate_outage
):
    async with start_server() as server, connect(server.events_url, proxy=None) as websocket:
        await websocket.send(build_credentials(client))
        assert await receive_event(websocket) == "connected"

        async with simulate_outage():
            await client.get("/health")
        assert await receive_event(websocket) == "connected"
        await create_order(client, pizza)

        assert await receive_event(websocket) == "my_orders"
