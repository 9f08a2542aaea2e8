from contextlib import AsyncExitStack

import pytest
from websockets.asyncio.client import connect

from lunchbell.app import create_app
from lunchbell.events import stream
from lunchbell.events.publisher import MENU_EVENT, publish_events
from tests.events.helpers import build_credentials, receive_event
from tests.fakes import create_sequential_code_generator
from tests.loopback import serve_on_loopback


@pytest.fixture(autouse=True)
def shorten_batch_interval(monkeypatch):
    monkeypatch.setattr(stream, "BATCH_INTERVAL_SECONDS", 0.01)


@pytest.fixture
async def socket_app(database, settings, clock, mailer):
    """A second worker, which shares only PostgreSQL with the one that the HTTP clients call."""
    app = create_app(settings, clock, mailer, create_sequential_code_generator())
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def socket_url(socket_app):
    async with serve_on_loopback(socket_app) as address:
        yield f"ws://{address}/events"


@pytest.fixture
async def open_socket(socket_url):
    async with AsyncExitStack() as exit_stack:
        yield lambda: exit_stack.enter_async_context(connect(socket_url, proxy=None))


@pytest.fixture
def subscribe_client(open_socket):
    """Opens an authenticated socket with the token and device id of an HTTP client."""

    async def subscribe_client(client):
        websocket = await open_socket()
        await websocket.send(build_credentials(client))
        assert await receive_event(websocket) == "connected"
        return websocket

    return subscribe_client


@pytest.fixture
def publish_menu_event(database):
    async def publish_menu_event():
        async with database.begin_transaction() as session:
            await publish_events(session, MENU_EVENT)

    return publish_menu_event


@pytest.fixture
def drain_events(publish_menu_event):
    """Returns the events published to a socket so far, using "menu" events as end markers."""

    async def drain_events(websocket):
        event_types = []
        # The first marker can share a batch with an earlier event and precede it.
        for _ in range(2):
            await publish_menu_event()
            while (event_type := await receive_event(websocket)) != "menu":
                event_types.append(event_type)
        return event_types

    return drain_events
