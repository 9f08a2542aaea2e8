"""Connections and transactions."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import TypeVarTuple

import asyncpg
from sqlalchemy import CursorResult, exc
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.sql.selectable import TypedReturnsRows

from lunchbell.errors import DatabaseUnavailableError
from lunchbell.settings import DatabaseSettings

logger = logging.getLogger(__name__)

Columns = TypeVarTuple("Columns")


async def open_connection(settings: DatabaseSettings) -> "asyncpg.Connection[asyncpg.Record]":
    """Connect through asyncpg, which understands libpq's URL parameters such as `sslmode`."""
    try:
        return await asyncpg.connect(
            settings.database_url, timeout=settings.database_timeout_seconds
        )
    except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        logger.warning("Cannot connect to DATABASE_URL: %r", error)
        raise DatabaseUnavailableError from error


class Database:
    """A pool of connections to `settings.database_url`, opened on first use."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_async_engine(
            "postgresql+asyncpg://",
            async_creator=lambda: open_connection(settings),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            # Parameters hold names and emails, which must stay out of logged errors.
            hide_parameters=True,
        )
        self._session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        self._timeout_seconds = settings.database_timeout_seconds
        # The pool gives a returned connection to whoever asks first, so in a burst new requests
        # would starve waiting ones. A semaphore of the same size admits them in arrival order.
        self._semaphore = asyncio.Semaphore(settings.database_pool_size)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits when the block ends, or rolls back if it raises."""
        await self._acquire_semaphore()
        try:
            async with self._session_factory.begin() as session:
                yield session
        except exc.DBAPIError as error:
            if error.connection_invalidated:
                raise DatabaseUnavailableError from error
            raise
        finally:
            self._semaphore.release()

    async def close_connections(self) -> None:
        await self.engine.dispose()

    async def _acquire_semaphore(self) -> None:
        try:
            async with asyncio.timeout(self._timeout_seconds):
                await self._semaphore.acquire()
        except TimeoutError as error:
            raise DatabaseUnavailableError from error


async def execute_core_statement(
    session: AsyncSession, statement: TypedReturnsRows[*Columns], **parameters: object
) -> CursorResult[*Columns]:
    """Run `statement` in the transaction of `session`, without the ORM's loading or autoflush.

    For the statements of every order, where the ORM would add half to their CPU time.
    """
    connection = await session.connection()
    return await connection.execute(statement, parameters)
