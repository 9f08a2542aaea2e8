import asyncio
from datetime import timedelta

import pytest

from lunchbell.mailer import EmailFailedError
from tests.accounts.helpers import request_code, verify_code
from tests.factories import build_settings
from tests.fakes import RecordingMailer
from tests.helpers import count_outcomes, get_status_and_code
from tests.orders.helpers import post_order

pytestmark = pytest.mark.usefixtures("student")


class UnreliableMailer(RecordingMailer):
    def __init__(self):
        super().__init__()
        self.is_down = False
        self.send_started = asyncio.Event()
        self.send_lock = asyncio.Lock()

    async def send_email(self, email):
        if self.is_down:
            raise EmailFailedError
        self.send_started.set()
        async with self.send_lock:
            await super().send_email(email)


@pytest.fixture
def mailer():
    return UnreliableMailer()


@pytest.fixture
def settings(database_url):
    return build_settings(database_url=database_url, database_pool_size=1)


async def test_failed_email_answers_503(client, mailer):
    mailer.is_down = True

    response = await request_code(client)

    assert get_status_and_code(response) == (503, "email_failed")


async def test_failed_emails_do_not_count_against_request_limits(client, mailer):
    mailer.is_down = True

    responses = [await request_code(client) for _ in range(6)]

    assert count_outcomes(responses) == {"email_failed": 6}


async def test_failed_email_leaves_previous_code_valid(client, clock, mailer):
    await request_code(client)
    clock.advance_time(timedelta(minutes=1))
    mailer.is_down = True

    await request_code(client)

    assert (await verify_code(client, mailer.get_last_code())).status_code == 200


async def test_pending_email_leaves_only_connection_free_for_orders(client, mailer, pizza):
    async with asyncio.TaskGroup() as tasks, mailer.send_lock:
        tasks.create_task(request_code(client))
        await mailer.send_started.wait()

        response = await post_order(client, pizza)

    assert response.status_code == 201
