"""Connections and transactions."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg
from pydantic_core import from_json, to_json
from sqlalchemy import ExceptionContext, event, exc
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession, create_async_engine

from lunchbell.errors import DatabaseUnavailableError
from lunchbell.settings import DatabaseSettings

logger = logging.getLogger(__name__)

# After it, PostgreSQL releases the locks of a worker that the network has cut off.
IDLE_TRANSACTION_TIMEOUT = "30s"
# How long past the statement timeout a worker waits for PostgreSQL to report it.
RESPONSE_GRACE_SECONDS = 1


async def open_connection(
    settings: DatabaseSettings, *, statement_timeout_seconds: float | None = None
) -> "asyncpg.Connection[asyncpg.Record]":
    """Connect through asyncpg, which understands libpq's URL parameters such as `sslmode`."""
    server_settings = {"idle_in_transaction_session_timeout": IDLE_TRANSACTION_TIMEOUT}
    response_timeout_seconds = None
    if statement_timeout_seconds is not None:
        server_settings["statement_timeout"] = f"{statement_timeout_seconds}s"
        response_timeout_seconds = statement_timeout_seconds + RESPONSE_GRACE_SECONDS
    try:
        return await asyncpg.connect(
            settings.database_url,
            timeout=settings.database_timeout_seconds,
            command_timeout=response_timeout_seconds,
            server_settings=server_settings,
        )
    except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        logger.warning("Cannot connect to DATABASE_URL: %r", error)
        raise DatabaseUnavailableError from error


def handle_statement_timeout(context: ExceptionContext) -> None:
    error = context.original_exception
    if isinstance(error.__cause__, asyncpg.QueryCanceledError):
        logger.warning("A statement exceeded DATABASE_STATEMENT_TIMEOUT_SECONDS")
        raise DatabaseUnavailableError
    if isinstance(error, TimeoutError):
        logger.warning("DATABASE_URL stopped responding")
        # A network fault that drops one connection silently has dropped the others too.
        context.invalidate_pool_on_disconnect = True
        raise DatabaseUnavailableError


class Database:
    """A pool of connections to `settings.database_url`, opened on first use."""

    def __init__(
        self, settings: DatabaseSettings, *, statement_timeout_seconds: float | None = None
    ) -> None:
        self.engine = create_async_engine(
            "postgresql+asyncpg://",
            async_creator=lambda: open_connection(
                settings, statement_timeout_seconds=statement_timeout_seconds
            ),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            # Parameters hold names and emails, which must stay out of logged errors.
            hide_parameters=True,
            # Unlike the json module, pydantic encodes UUIDs, dates and times.
            json_serializer=lambda value: to_json(value).decode(),
            json_deserializer=from_json,
        )
        event.listen(self.engine.sync_engine, "handle_error", handle_statement_timeout)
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
        try:
            async with (
                asyncio.timeout(self._timeout_seconds) as connection_timeout,
                self._semaphore,
                self.engine.connect() as connection,
            ):
                connection_timeout.reschedule(None)
                yield connection
                await connection.commit()
        except TimeoutError as error:
            logger.warning("DATABASE_TIMEOUT_SECONDS expired: the pool is busy or the host is down")
            raise DatabaseUnavailableError from error
        except exc.DBAPIError as error:
            if error.connection_invalidated:
                raise DatabaseUnavailableError from error
            raise

    async def close_connections(self) -> None:
        await self.engine.dispose()


@asynccontextmanager
async def open_session(connection: AsyncConnection) -> AsyncIterator[AsyncSession]:
    """Yield an ORM session in the transaction of `connection`, and flush it when the block ends."""
    # Otherwise the session would begin a transaction of its own, and roll it back on closing.
    if not connection.in_transaction():
        await connection.begin()
    async with AsyncSession(connection) as session:
        yield session
        await session.flush()
