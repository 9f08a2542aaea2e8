"""Receives the events of every worker through PostgreSQL's LISTEN."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from lunchbell.database import open_connection
from lunchbell.events.publisher import EVENT_ADAPTER, EVENT_CHANNEL, Event
from lunchbell.events.registry import SubscriberRegistry
from lunchbell.events.schemas import EventType
from lunchbell.logs import describe_exception
from lunchbell.settings import DatabaseSettings

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
HEARTBEAT_INTERVAL_SECONDS = 10


class EventListener:
    def __init__(self, settings: DatabaseSettings) -> None:
        self.registry = SubscriberRegistry()
        self.is_connected = False
        self._settings = settings

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnection())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    async def _listen_with_reconnection(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            # asyncpg reports a lost connection through several unrelated exception classes.
            except Exception as error:
                logger.warning("The LISTEN connection failed: %s", describe_exception(error))
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await open_connection(self._settings)
        terminated = asyncio.Event()
        connection.add_termination_listener(lambda _connection: terminated.set())
        try:
            await connection.add_listener(EVENT_CHANNEL, self._handle_notification)
            self.is_connected = True
            # Notifications sent while disconnected are lost, so every client has to refetch.
            self.registry.dispatch_event(Event(type=EventType.CONNECTED))
            while True:
                with suppress(TimeoutError):
                    async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                        await terminated.wait()
                # Raises if the connection was closed, or if the network dropped it silently.
                await connection.execute(
                    "SELECT 1", timeout=self._settings.database_timeout_seconds
                )
        finally:
            self.is_connected = False
            connection.terminate()

    def _handle_notification(
        self, _connection: object, _process_id: int, _channel: str, payload: object
    ) -> None:
        self.registry.dispatch_event(EVENT_ADAPTER.validate_json(str(payload)))
