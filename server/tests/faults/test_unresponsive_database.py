import asyncio
from uuid import uuid4

import asyncpg
import pytest
from sqlalchemy import event, text

from lunchbell.database import open_connection
from tests.factories import build_settings
from tests.helpers import get_status_and_code
from tests.orders.helpers import create_order, list_my_orders, post_order


@pytest.fixture
def settings(database_url):
    return build_settings(database_url=database_url, database_statement_timeout_seconds=3)


@pytest.fixture
async def drop_responses(app, pizza, monkeypatch):
    """Stops the app's open connections from receiving, as a silent network fault does."""
    loop = asyncio.get_running_loop()
    transports = []

    def record_transports(connect):
        async def connect_and_record(*arguments, **options):
            transport, protocol = await connect(*arguments, **options)
            transports.append(transport)
            return transport, protocol

        return connect_and_record

    def drop_responses():
        for transport in transports:
            transport.pause_reading()

    for name in ("create_connection", "create_unix_connection"):
        monkeypatch.setattr(loop, name, record_transports(getattr(loop, name)))
    return drop_responses


async def test_unanswered_statement_gets_503(client, drop_responses):
    await client.get("/health")
    drop_responses()

    assert get_status_and_code(await client.get("/health")) == (503, "database_unavailable")


async def test_one_timeout_replaces_every_pooled_connection(client, drop_responses):
    await asyncio.gather(client.get("/health"), client.get("/health"))
    drop_responses()

    responses = [await client.get("/health"), await client.get("/health")]

    assert [response.status_code for response in responses] == [503, 204]


async def test_retry_after_unanswered_commit_replays_order(app, client, pizza, drop_responses):
    engine = app.state.database.engine.sync_engine
    event.listen(engine, "commit", lambda _connection: drop_responses(), once=True)
    key = uuid4()

    responses = [await post_order(client, pizza, idempotency_key=key) for _ in range(2)]

    assert [response.status_code for response in responses] == [503, 200]


async def test_order_that_times_out_on_lock_is_not_stored(client, database, pizza):
    async with database.begin_transaction() as session:
        await session.execute(text("LOCK TABLE order_counters"))
        response = await post_order(client, pizza)

    assert (response.status_code, await list_my_orders(client)) == (503, [])


async def test_abandoned_transaction_does_not_block_orders(client, settings, pizza, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr("lunchbell.database.IDLE_TRANSACTION_TIMEOUT", "100ms")
        abandoned_connection = await open_connection(settings)
    await abandoned_connection.execute("BEGIN; LOCK TABLE order_counters")

    assert (await create_order(client, pizza))["orderNumber"] == 1


async def test_postgresql_cancels_lock_wait_without_the_worker(database, settings):
    connection = await open_connection(settings, statement_timeout_seconds=0.1)

    async with database.begin_transaction() as session:
        await session.execute(text("LOCK TABLE order_counters"))
        with pytest.raises(asyncpg.QueryCanceledError):
            await connection.execute("SELECT FROM order_counters", timeout=60)
    await connection.close()
