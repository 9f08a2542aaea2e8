from datetime import timedelta

import pytest

from lunchbell.events import router
from tests.accounts.helpers import get_account
from tests.events.helpers import build_credentials, receive_close_code, receive_event
from tests.orders.helpers import create_order


async def test_invalid_token_closes_socket(client, open_socket):
    client.headers["Authorization"] = "Bearer malformed"
    websocket = await open_socket()

    await websocket.send(build_credentials(client))

    assert await receive_close_code(websocket) == 4401


async def test_revoked_token_closes_new_socket(student_client, open_socket):
    await student_client.post("/auth/signout")
    websocket = await open_socket()

    await websocket.send(build_credentials(student_client))

    assert await receive_close_code(websocket) == 4401


@pytest.mark.parametrize("message", ["", "hello", "[]", '{"deviceId": "1"}', b"\xff"])
async def test_malformed_credentials_close_socket(open_socket, message):
    websocket = await open_socket()

    await websocket.send(message)

    assert await receive_close_code(websocket) == 1008


async def test_socket_without_credentials_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(router, "CREDENTIALS_TIMEOUT_SECONDS", 0.05)

    assert await receive_close_code(await open_socket()) == 1008


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/signout"), ("DELETE", "/account")])
async def test_end_of_session_closes_open_socket(student_client, subscribe_client, method, path):
    websocket = await subscribe_client(student_client)

    await student_client.request(method, path)

    assert await receive_close_code(websocket) == 4401


async def test_sign_out_does_not_affect_other_device(
    student, student_client, create_client, subscribe_client, drain_events
):
    websocket = await subscribe_client(await create_client(user=student))

    await student_client.post("/auth/signout")

    assert await drain_events(websocket) == []


async def test_expired_session_closes_socket_at_next_event(
    student_client, subscribe_client, publish_menu_event, clock
):
    websocket = await subscribe_client(student_client)
    clock.advance_time(timedelta(days=30))

    await publish_menu_event()

    assert await receive_close_code(websocket) == 4401


async def test_promoted_student_starts_receiving_kitchen_events(
    client, student_client, manager_client, subscribe_client, pizza
):
    websocket = await subscribe_client(student_client)
    member = await get_account(student_client) | {"role": "staff"}
    await manager_client.post("/staff/members", json=member)
    assert await receive_event(websocket) == "account"

    await create_order(client, pizza)

    assert await receive_event(websocket) == "staff_orders"


async def test_removed_member_stops_receiving_kitchen_events(
    client, staff_client, manager_client, subscribe_client, drain_events, pizza
):
    websocket = await subscribe_client(staff_client)
    await manager_client.delete(f"/staff/members/{(await get_account(staff_client))['id']}")
    assert await receive_event(websocket) == "account"

    await create_order(client, pizza)

    assert await drain_events(websocket) == []
