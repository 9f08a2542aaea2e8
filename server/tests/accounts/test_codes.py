import asyncio
import re
from datetime import timedelta

import pytest
from pydantic import SecretStr

from dev.databases import capture_snapshot
from lunchbell.accounts.challenges import generate_sign_in_code, hash_code
from lunchbell.accounts.models import Role
from tests.accounts.helpers import (
    EMAIL,
    INCORRECT_CODE,
    get_rejection_reason,
    register_account,
    request_code,
    submit_incorrect_codes,
    verify_code,
)
from tests.helpers import count_outcomes, get_invalid_fields

pytestmark = pytest.mark.usefixtures("student")


async def test_code_returns_token_of_account(client, mailer):
    await request_code(client)

    token = (await verify_code(client, mailer.get_last_code())).json()["token"]

    response = await client.get("/account", headers={"Authorization": f"Bearer {token}"})
    assert response.json()["email"] == EMAIL


async def test_member_outside_school_domain_can_sign_in(client, factory, mailer):
    member = await factory.create_user(email="sam@caterer.example", role=Role.STAFF)
    await request_code(client, member.email)

    response = await verify_code(client, mailer.get_last_code(), member.email)

    assert response.json()["user"]["role"] == "staff"


async def test_code_is_valid_until_ten_minutes(client, clock, mailer):
    await request_code(client)
    clock.advance_time(timedelta(minutes=9, seconds=59))

    assert (await verify_code(client, mailer.get_last_code())).status_code == 200


async def test_code_expires_at_ten_minutes(client, clock, mailer):
    await request_code(client)
    clock.advance_time(timedelta(minutes=10))

    assert get_rejection_reason(await verify_code(client, mailer.get_last_code())) == "expired"


async def test_simultaneous_verifications_of_one_code_have_one_winner(client, mailer):
    await request_code(client)
    code = mailer.get_last_code()

    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(10)))

    assert count_outcomes(responses) == {200: 1, "invalid_code": 9}


async def test_new_code_replaces_previous_code(client, clock, mailer):
    await request_code(client)
    previous_code = mailer.get_last_code()
    clock.advance_time(timedelta(seconds=30))

    await request_code(client)

    assert get_rejection_reason(await verify_code(client, previous_code)) == "incorrect"


async def test_code_of_another_email_is_rejected(client, mailer):
    await request_code(client)
    await register_account(client, "pat@westview.example")

    assert get_rejection_reason(await verify_code(client, mailer.get_last_code())) == "incorrect"


async def test_verification_without_requested_code_is_rejected(client):
    assert get_rejection_reason(await verify_code(client, INCORRECT_CODE)) == "expired"


@pytest.mark.parametrize("code", ["12345", "1234567", "12345a", "١٢٣٤٥٦"])
async def test_code_must_be_six_digits(client, code):
    assert get_invalid_fields(await verify_code(client, code)) == ["code"]


async def test_unknown_school_address_is_told_to_register(client, mailer):
    await request_code(client, "pat@westview.example")

    assert [email.subject for email in mailer.emails] == ["Register to use Lunchbell"]


async def test_unknown_address_elsewhere_gets_no_email(client, mailer):
    await request_code(client, "pat@other.example")

    assert mailer.emails == []


@pytest.mark.parametrize("unknown_email", ["pat@westview.example", "pat@other.example"])
async def test_responses_do_not_reveal_whether_account_exists(client, unknown_email):
    async def collect_responses(email):
        responses = [await request_code(client, email), await request_code(client, email)]
        responses += await submit_incorrect_codes(client, 6, email)
        return [(response.status_code, response.text) for response in responses]

    assert await collect_responses(unknown_email) == await collect_responses(EMAIL)


async def test_database_does_not_hold_code(client, database, mailer):
    await request_code(client)

    rows = list((await capture_snapshot(database)).values())
    assert not re.search(rf"\b{mailer.get_last_code()}\b", repr(rows))


def test_code_hash_depends_on_secret_key():
    hashes = {hash_code("407201", email=EMAIL, secret_key=SecretStr(key)) for key in ("a", "b")}

    assert len(hashes) == 2


def test_generated_codes_have_six_digits():
    assert all(re.fullmatch(r"[0-9]{6}", generate_sign_in_code()) for _ in range(500))


def test_generated_codes_differ():
    assert len({generate_sign_in_code() for _ in range(100)}) > 90
