import asyncio
import json

from tests.polling import TIMEOUT_SECONDS


def build_credentials(client):
    token = client.headers.get("Authorization", "").removeprefix("Bearer ")
    return json.dumps({"token": token or None, "deviceId": client.headers["X-Device-Id"]})


async def receive_event(websocket):
    message = json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))
    assert list(message) == ["type"]
    return message["type"]


async def receive_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code
