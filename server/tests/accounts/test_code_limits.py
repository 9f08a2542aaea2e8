import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from fastapi import Request

from tests.accounts.helpers import (
    INCORRECT_CODE,
    get_rejection_reason,
    get_retry_seconds,
    register_account,
    request_code,
    submit_incorrect_codes,
    verify_code,
)
from tests.helpers import count_outcomes

pytestmark = pytest.mark.usefixtures("student")


@pytest.fixture
def request_codes(client, clock):
    """Requests one code a minute, and submits the given number of incorrect codes for each."""

    async def request_codes(failure_counts):
        for failure_count in failure_counts:
            assert (await request_code(client)).status_code == 202
            await submit_incorrect_codes(client, failure_count)
            clock.advance_time(timedelta(minutes=1))

    return request_codes


@pytest.mark.parametrize("send_request", [request_code, register_account])
async def test_second_code_within_30_seconds_is_rejected(client, clock, send_request):
    await request_code(client)
    clock.advance_time(timedelta(seconds=29))

    assert get_retry_seconds(await send_request(client)) == 1


async def test_simultaneous_requests_send_one_code(client):
    responses = await asyncio.gather(*(request_code(client) for _ in range(10)))

    assert count_outcomes(responses) == {202: 1, "rate_limited": 9}


async def test_sixth_code_within_an_hour_is_rejected(client, request_codes):
    await request_codes([0] * 5)

    assert get_retry_seconds(await request_code(client)) == 55 * 60


async def test_sixth_code_is_sent_an_hour_after_first(client, clock, request_codes):
    await request_codes([0] * 5)
    clock.advance_time(timedelta(minutes=55))

    assert (await request_code(client)).status_code == 202


async def test_sign_in_resets_both_request_limits(client, mailer, request_codes):
    await request_codes([0] * 4)
    await request_code(client)

    await verify_code(client, mailer.get_last_code())

    assert (await request_code(client)).status_code == 202


async def test_limits_of_one_email_do_not_affect_another(client):
    await request_code(client)

    assert (await register_account(client, "pat@westview.example")).status_code == 202


@pytest.mark.parametrize("failure_counts", [[4], [5, 5, 5, 4]])
async def test_code_is_accepted_below_failure_limits(client, mailer, request_codes, failure_counts):
    await request_codes(failure_counts)

    assert (await verify_code(client, mailer.get_last_code())).status_code == 200


@pytest.mark.parametrize("failure_counts", [[5], [5, 5, 5, 4, 1]])
async def test_code_is_rejected_at_failure_limits(client, mailer, request_codes, failure_counts):
    await request_codes(failure_counts)

    response = await verify_code(client, mailer.get_last_code())

    assert get_rejection_reason(response) == "too_many_attempts"


async def test_no_code_is_sent_until_daily_failure_limit_ends(client, request_codes):
    await request_codes([5] * 4)

    retry_seconds = get_retry_seconds(await request_code(client))

    assert timedelta(seconds=retry_seconds) == timedelta(hours=23, minutes=56)


async def test_daily_failure_limit_ends_after_a_day(client, clock, mailer, request_codes):
    await request_codes([5] * 4)
    clock.advance_time(timedelta(days=1))
    await request_code(client)

    assert (await verify_code(client, mailer.get_last_code())).status_code == 200


async def test_simultaneous_guesses_cannot_exceed_attempts_of_code(client):
    await request_code(client)

    responses = await asyncio.gather(*(verify_code(client, INCORRECT_CODE) for _ in range(30)))

    reasons = Counter(map(get_rejection_reason, responses))
    assert reasons == {"incorrect": 5, "too_many_attempts": 25}


@pytest.fixture
async def count_2999_emails(app):
    earlier_request = Request({"type": "http", "client": ("127.0.0.1", 50_000)})
    for _ in range(2999):
        await app.state.sign_in_email_limiter.count_request(earlier_request)


@pytest.mark.usefixtures("count_2999_emails")
@pytest.mark.parametrize("send_request", [request_code, register_account])
async def test_one_ip_address_gets_3000_emails(client, send_request):
    responses = [await send_request(client, f"{name}@westview.example") for name in ("a", "b")]

    assert [response.status_code for response in responses] == [202, 429]


@pytest.mark.usefixtures("count_2999_emails")
async def test_rejected_request_does_not_count_against_ip_address(client):
    await register_account(client, "maya@other.example")

    assert (await request_code(client)).status_code == 202
