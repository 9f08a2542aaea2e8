import asyncio
from contextlib import aclosing, suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from lunchbell.accounts.tokens import decode_token
from lunchbell.errors import UnauthorizedError
from lunchbell.events.schemas import EventType, ServerEvent, SocketCredentials
from lunchbell.events.stream import generate_events

CREDENTIALS_TIMEOUT_SECONDS = 10
SEND_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

MESSAGES_BY_TYPE = {
    event_type: ServerEvent(type=event_type).model_dump_json() for event_type in EventType
}


async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        async with asyncio.timeout(CREDENTIALS_TIMEOUT_SECONDS):
            credentials = SocketCredentials.model_validate_json(await receive_text(websocket))
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_events(websocket, credentials))
            await wait_for_disconnect(websocket)
    except* WebSocketDisconnect:
        pass
    except* UnauthorizedError:
        await close_socket(websocket, UNAUTHORIZED_CLOSE_CODE)
    except* (TimeoutError, ValidationError):
        await close_socket(websocket, status.WS_1008_POLICY_VIOLATION)


async def send_events(websocket: WebSocket, credentials: SocketCredentials) -> None:
    state = websocket.app.state
    token = credentials.token
    events = generate_events(
        listener=state.event_listener,
        database=state.database,
        clock=state.clock,
        device_id=credentials.device_id,
        claims=None if token is None else decode_token(token, state.settings.secret_key),
    )
    async with aclosing(events):
        async for event_type in events:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await websocket.send_text(MESSAGES_BY_TYPE[event_type])


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while True:
        await receive_text(websocket)


async def receive_text(websocket: WebSocket) -> str:
    """Like `WebSocket.receive_text`, but a binary message is empty text, not an exception."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def close_socket(websocket: WebSocket, code: int) -> None:
    # A client that has stopped reading blocks the close frame too. Uvicorn then drops it.
    with suppress(TimeoutError, WebSocketDisconnect):
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await websocket.close(code)
