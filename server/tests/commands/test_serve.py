"""Runs the real `lunchbell serve` command in a subprocess."""

import asyncio
import os
import sys
from contextlib import suppress
from pathlib import Path
from typing import NamedTuple
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect

from dev.server_process import find_free_port
from tests.events.helpers import build_credentials, receive_close_code, receive_event
from tests.orders.helpers import create_order, post_order
from tests.polling import TIMEOUT_SECONDS, wait_until

FIXED_CLOCK_DIRECTORY = Path(__file__).parents[1] / "fixed_clock"


class RunningServer(NamedTuple):
    process: asyncio.subprocess.Process
    client: httpx.AsyncClient

    def open_socket(self):
        return connect(str(self.client.base_url.copy_with(scheme="ws", path="/events")), proxy=None)

    async def is_healthy(self):
        with suppress(httpx.TransportError):
            return (await self.client.get("/health")).is_success
        return False

    async def stop_and_read_log(self):
        with suppress(ProcessLookupError):
            self.process.terminate()
        output, _ = await self.process.communicate()
        return output.decode()


@pytest.fixture
def worker_count():
    return 1


@pytest.fixture
def variables():
    return {}


@pytest.fixture
async def server(environment, client, worker_count, variables):
    port = find_free_port()
    process = await asyncio.create_subprocess_exec(
        Path(sys.executable).with_name("lunchbell"),
        *["serve", f"--port={port}", f"--workers={worker_count}"],
        env=os.environ | environment | variables | {"PYTHONPATH": str(FIXED_CLOCK_DIRECTORY)},
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    async with httpx.AsyncClient(
        base_url=f"http://127.0.0.1:{port}",
        headers=client.headers,
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    ) as server_client:
        server = RunningServer(process, server_client)
        assert await wait_until(server.is_healthy), await server.stop_and_read_log()
        yield server
    await server.stop_and_read_log()


@pytest.fixture
async def reject_every_order(database):
    """PostgreSQL's message for a violated check constraint quotes the whole row."""
    async with database.begin_transaction() as session:
        await session.execute(text("ALTER TABLE orders ADD CONSTRAINT always_fails CHECK (false)"))
    yield
    async with database.begin_transaction() as session:
        await session.execute(text("ALTER TABLE orders DROP CONSTRAINT always_fails"))


@pytest.mark.parametrize("worker_count", [2])
async def test_several_workers_deliver_order_event(server, pizza):
    async with server.open_socket() as websocket:
        await websocket.send(build_credentials(server.client))
        assert await receive_event(websocket) == "connected"

        await create_order(server.client, pizza)

        assert await receive_event(websocket) == "my_orders"


async def test_socket_is_not_compressed(server):
    async with server.open_socket() as websocket:
        assert "Sec-WebSocket-Extensions" not in websocket.response.headers


async def test_oversized_message_closes_socket(server):
    async with server.open_socket() as websocket:
        await websocket.send("x" * 4097)

        assert await receive_close_code(websocket) == 1009


@pytest.mark.parametrize(
    ("variables", "expected_statuses"),
    [
        ({"GUEST_ORDER_RATE_LIMIT": "1/hour"}, [201, 201, 429]),
        ({"GUEST_ORDER_RATE_LIMIT": "1/hour", "FORWARDED_ALLOW_IPS": "192.0.2.9"}, [201, 429, 429]),
    ],
)
async def test_forwarded_address_counts_only_from_trusted_proxy(server, pizza, expected_statuses):
    statuses = []
    for address in ("192.0.2.1", "192.0.2.2", "192.0.2.1"):
        server.client.headers.update({"X-Forwarded-For": address, "X-Device-Id": str(uuid4())})
        statuses.append((await post_order(server.client, pizza)).status_code)

    assert statuses == expected_statuses


@pytest.mark.usefixtures("reject_every_order")
async def test_unhandled_error_is_logged_without_personal_data(server, pizza):
    await post_order(server.client, pizza, firstName="Zoltan")

    log = await server.stop_and_read_log()

    assert "constraint_name=always_fails" in log
    assert "Zoltan" not in log
    assert server.client.headers["X-Device-Id"] not in log
