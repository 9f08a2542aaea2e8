from datetime import timedelta

import jwt
import pytest

from tests.helpers import get_status_and_code
from tests.orders.helpers import post_order


@pytest.mark.parametrize(
    ("elapsed_time", "expected_status"),
    [(timedelta(days=30, seconds=-1), 200), (timedelta(days=30), 401)],
)
async def test_session_lasts_30_days(student_client, clock, elapsed_time, expected_status):
    clock.advance_time(elapsed_time)

    assert (await student_client.get("/account")).status_code == expected_status


async def test_session_expiry_ignores_system_time(clock, create_client, student):
    clock.set_time("2020-01-15T07:00:00-08:00")
    client = await create_client(user=student)

    assert (await client.get("/account")).status_code == 200


async def test_sign_out_revokes_token(student_client):
    assert (await student_client.post("/auth/signout")).status_code == 204
    assert (await student_client.get("/account")).status_code == 401


async def test_sign_out_keeps_session_of_other_device(student_client, create_client, student):
    other_device = await create_client(user=student)

    await student_client.post("/auth/signout")

    assert (await other_device.get("/account")).status_code == 200


@pytest.mark.parametrize("authorization", ["Bearer malformed", "Bearer", "Basic bWF5YQ=="])
async def test_invalid_authorization_never_creates_guest_order(client, pizza, authorization):
    client.headers["Authorization"] = authorization

    response = await post_order(client, pizza)

    assert get_status_and_code(response) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("another-key-" * 3), "HS256"), (None, "none")]
)
async def test_token_without_our_signature_is_rejected(
    client, create_token, student, key, algorithm
):
    claims = jwt.decode(await create_token(student), options={"verify_signature": False})
    client.headers["Authorization"] = f"Bearer {jwt.encode(claims, key, algorithm)}"

    assert (await client.get("/account")).status_code == 401
