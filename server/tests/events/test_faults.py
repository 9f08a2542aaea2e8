import asyncio

import pytest
from sqlalchemy import text

from lunchbell.events import router
from tests.events.helpers import build_credentials, receive_close_code, receive_event
from tests.polling import TIMEOUT_SECONDS

TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() "
    "AND backend_type = 'client backend' AND pid <> pg_backend_pid()"
)


async def drop_connections(database):
    async with database.begin_transaction() as session:
        await session.execute(TERMINATE_OTHER_CONNECTIONS)
    await database.close_connections()


@pytest.fixture
async def open_stalled_socket(socket_app, client):
    """Starts the handler of a socket whose sends never finish, as when its buffers are full."""
    messages = asyncio.Queue()
    messages.put_nowait({"type": "websocket.connect"})
    messages.put_nowait({"type": "websocket.receive", "text": build_credentials(client)})
    scope = {"type": "websocket", "path": "/events", "headers": [], "query_string": b""}
    stalled = asyncio.Event()
    handlers = []

    async def send_message(message):
        if message["type"] != "websocket.accept":
            stalled.set()
            await asyncio.Future()

    async def open_stalled_socket():
        handlers.append(asyncio.create_task(socket_app(scope, messages.get, send_message)))
        await asyncio.wait_for(stalled.wait(), TIMEOUT_SECONDS)
        return handlers[-1]

    yield open_stalled_socket
    for handler in handlers:
        handler.cancel()
    await asyncio.wait(handlers)


async def test_stalled_socket_delays_no_other(
    open_stalled_socket, student_client, subscribe_client, publish_menu_event, monkeypatch
):
    monkeypatch.setattr(router, "SEND_TIMEOUT_SECONDS", None)
    await open_stalled_socket()
    websocket = await subscribe_client(student_client)

    await publish_menu_event()

    assert await receive_event(websocket) == "menu"


async def test_stalled_socket_is_dropped(open_stalled_socket, monkeypatch):
    monkeypatch.setattr(router, "SEND_TIMEOUT_SECONDS", 0.05)

    handler = await open_stalled_socket()

    assert await asyncio.wait_for(handler, TIMEOUT_SECONDS) is None


async def test_events_resume_after_database_drops_connections(
    student_client, subscribe_client, publish_menu_event, database
):
    websocket = await subscribe_client(student_client)

    await drop_connections(database)

    assert await receive_event(websocket) == "connected"
    await publish_menu_event()
    assert await receive_event(websocket) == "menu"


async def test_revocation_without_event_applies_after_reconnection(
    student_client, subscribe_client, database
):
    websocket = await subscribe_client(student_client)
    async with database.begin_transaction() as session:
        await session.execute(text("DELETE FROM user_sessions"))

    await drop_connections(database)

    assert await receive_close_code(websocket) == 4401
