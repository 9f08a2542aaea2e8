import asyncio
from collections.abc import Awaitable, Callable
from typing import Generic, TypeVar

from sqlalchemy.ext.asyncio import AsyncConnection

from lunchbell.database import Database

Result = TypeVar("Result")


class CoalescedQuery(Generic[Result]):
    """Shares one run of `query` among concurrent callers, for a result that is the same for all.

    A caller waits for a run that starts after its call, so it never gets a stale result.
    """

    def __init__(
        self, database: Database, query: Callable[[AsyncConnection], Awaitable[Result]]
    ) -> None:
        self._database = database
        self._query = query
        self._started_run: asyncio.Task[Result] | None = None
        self._next_run: asyncio.Task[Result] | None = None

    async def get_result(self) -> Result:
        # The next run is done only if it failed before it could start.
        if self._next_run is None or self._next_run.done():
            self._next_run = asyncio.create_task(self._run_query())
        # Shielded, so that a cancelled caller does not cancel the run for the others.
        return await asyncio.shield(self._next_run)

    async def _run_query(self) -> Result:
        if self._started_run is not None and not self._started_run.done():
            # Its failure is shared too, so that no caller waits for two timeouts in a row.
            await self._started_run
        async with self._database.begin_core_transaction() as connection:
            self._started_run, self._next_run = self._next_run, None
            return await self._query(connection)
