"""Connections and transactions."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg
from pydantic_core import from_json, to_json
from sqlalchemy import exc
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession, create_async_engine

from lunchbell.errors import DatabaseUnavailableError
from lunchbell.settings import DatabaseSettings

logger = logging.getLogger(__name__)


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
            # Unlike the json module, pydantic encodes UUIDs, dates and times.
            json_serializer=lambda value: to_json(value).decode(),
            json_deserializer=from_json,
        )
        self._timeout_seconds = settings.database_timeout_seconds
        # The pool gives a returned connection to whoever asks first, so in a burst new requests
        # would starve waiting ones. A semaphore of the same size admits them in arrival order.
        self._semaphore = asyncio.Semaphore(settings.database_pool_size)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits when the block ends, or rolls back if it raises."""
        async with self.begin_core_transaction() as connection, open_session(connection) as session:
            yield session

    @asynccontextmanager
    async def begin_core_transaction(self) -> AsyncIterator[AsyncConnection]:
        """Like `begin_transaction`, but without the CPU time that the ORM adds."""
        await self._acquire_semaphore()
        try:
            async with self.engine.connect() as connection:
                yield connection
                await connection.commit()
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


@asynccontextmanager
async def open_session(connection: AsyncConnection) -> AsyncIterator[AsyncSession]:
    """Yield an ORM session that shares the transaction of `connection`."""
    async with AsyncSession(connection, expire_on_commit=False) as session:
        yield session
        # Only flushes if `connection` began the transaction, and leaves the commit to it.
        await session.commit()
