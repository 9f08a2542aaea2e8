import asyncio
from contextlib import suppress
from datetime import date

import pytest
from sqlalchemy import func, select

from lunchbell.database import Database, open_session
from lunchbell.errors import DatabaseUnavailableError
from lunchbell.orders.models import OrderCounter
from tests.factories import build_settings
from tests.helpers import list_rows


async def run_query(database, delay_seconds=0):
    async with database.begin_transaction() as session:
        await asyncio.sleep(delay_seconds)
        return await session.scalar(select(func.txid_current()))


async def test_later_transaction_does_not_take_connection_of_earlier_one(database_url):
    database = Database(build_settings(database_url=database_url, database_pool_size=1))

    earlier_id, later_id = await asyncio.gather(
        run_query(database, delay_seconds=0.05), run_query(database)
    )
    await database.close_connections()

    assert earlier_id < later_id


async def test_exhausted_pool_is_reported_as_unavailable(database_url):
    database = Database(
        build_settings(
            database_url=database_url, database_pool_size=1, database_timeout_seconds=0.05
        )
    )

    async with database.begin_transaction():
        with pytest.raises(DatabaseUnavailableError):
            await run_query(database)


async def test_connection_timeout_does_not_limit_transaction(database_url):
    database = Database(build_settings(database_url=database_url, database_timeout_seconds=2))

    transaction_id = await run_query(database, delay_seconds=2.1)
    await database.close_connections()

    assert transaction_id > 0


async def test_error_after_session_ends_rolls_back_its_writes(database):
    with suppress(RuntimeError):
        async with database.begin_core_transaction() as connection:
            async with open_session(connection) as session:
                session.add(OrderCounter(service_date=date(2027, 1, 13), last_order_number=1))
            raise RuntimeError

    assert await list_rows(database, OrderCounter) == []
