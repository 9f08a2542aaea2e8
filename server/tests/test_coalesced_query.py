import asyncio
from unittest.mock import patch

import pytest

from lunchbell.coalesced_query import CoalescedQuery
from lunchbell.errors import DatabaseUnavailableError


class BlockingQuery:
    """Returns the number of each run, or raises `error`, once `released` is set."""

    def __init__(self):
        self.run_count = 0
        self.error = None
        self.started = asyncio.Event()
        self.released = asyncio.Event()

    async def __call__(self, _connection):
        self.run_count += 1
        self.started.set()
        await self.released.wait()
        if self.error:
            raise self.error
        return self.run_count


@pytest.fixture
def query():
    return BlockingQuery()


@pytest.fixture
def get_result(database, query):
    return CoalescedQuery(database, query).get_result


async def test_concurrent_callers_share_one_run(query, get_result):
    query.released.set()

    assert await asyncio.gather(get_result(), get_result(), get_result()) == [1, 1, 1]


async def test_caller_does_not_share_run_that_has_started(query, get_result):
    earlier_call = asyncio.create_task(get_result())
    await query.started.wait()

    later_call = asyncio.create_task(get_result())
    query.released.set()

    assert [await earlier_call, await later_call] == [1, 2]


async def test_cancelled_caller_does_not_cancel_run(query, get_result):
    cancelled_call, other_call = (asyncio.create_task(get_result()) for _ in range(2))
    await query.started.wait()

    cancelled_call.cancel()
    query.released.set()

    assert await other_call == 1


async def test_waiting_caller_shares_failure_of_started_run(query, get_result):
    earlier_call = asyncio.create_task(get_result())
    await query.started.wait()

    later_call = asyncio.create_task(get_result())
    query.error = DatabaseUnavailableError()
    query.released.set()
    await asyncio.gather(earlier_call, later_call, return_exceptions=True)

    assert (later_call.exception(), query.run_count) == (query.error, 1)


async def test_connection_failure_is_not_reused(database, query, get_result):
    query.released.set()
    with (
        patch.object(database, "begin_core_transaction", side_effect=DatabaseUnavailableError),
        pytest.raises(DatabaseUnavailableError),
    ):
        await get_result()

    assert await get_result() == 1
