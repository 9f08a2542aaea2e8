from datetime import timedelta
from uuid import uuid4

import pytest

from lunchbell import jobs
from lunchbell.accounts.models import SignInChallenge, UserSession
from lunchbell.app import create_app
from lunchbell.orders.models import Order, OrderLine
from tests.accounts.helpers import register_account, submit_incorrect_codes, verify_code
from tests.fakes import create_sequential_code_generator
from tests.helpers import list_rows
from tests.polling import wait_until


@pytest.fixture
def run_job_after(database, clock, settings):
    async def run_job_after(**duration):
        clock.advance_time(timedelta(**duration))
        await jobs.apply_retention_rules(database, clock, settings.school_time_zone)

    return run_job_after


async def test_expired_session_is_deleted(create_token, student, database, run_job_after):
    await create_token(student)

    await run_job_after(days=30)

    assert await list_rows(database, UserSession) == []


async def test_valid_session_is_kept(student_client, run_job_after):
    await run_job_after(days=29)

    assert (await student_client.get("/account")).status_code == 200


async def test_valid_code_is_kept(client, mailer, run_job_after):
    await register_account(client)

    await run_job_after(minutes=9)

    assert (await verify_code(client, mailer.get_last_code())).status_code == 200


async def test_expired_code_is_erased_but_its_failures_count(client, database, run_job_after):
    await register_account(client)
    await submit_incorrect_codes(client, 2)

    await run_job_after(minutes=10)

    [challenge] = await list_rows(database, SignInChallenge)
    assert (challenge.code_hash, len(challenge.failure_times)) == (None, 2)


async def test_unverified_registration_is_deleted_after_a_day(client, database, run_job_after):
    await register_account(client)

    await run_job_after(days=1)

    assert await list_rows(database, SignInChallenge) == []


async def test_guest_order_is_anonymized_after_30_days(factory, pizza, database, run_job_after):
    await factory.create_order(
        pizza,
        device_id=uuid4(),
        idempotency_key=uuid4(),
        special_request="Peanut allergy",
        cancellation_reason="Maya went home",
    )

    await run_job_after(days=30)

    [order] = await list_rows(database, Order)
    assert {order.first_name, order.last_name, order.special_request} == {""}
    assert {order.device_id, order.idempotency_key, order.cancellation_reason} == {None}


async def test_anonymized_order_keeps_total_and_lines(factory, pizza, database, run_job_after):
    await factory.create_order(pizza, quantity=2)

    await run_job_after(days=30)

    assert await list_rows(database, Order.total_cents) == [700]
    assert await list_rows(database, OrderLine.name_snapshot) == ["Pepperoni Slice"]


async def test_guest_order_keeps_name_until_30th_day_in_school_zone(
    factory, pizza, database, run_job_after
):
    await factory.create_order(pizza)

    await run_job_after(days=29, hours=16, minutes=59)

    assert await list_rows(database, Order.first_name) == ["Maya"]


async def test_order_of_account_is_never_anonymized(
    factory, pizza, student, database, run_job_after
):
    await factory.create_order(pizza, user_id=student.id)

    await run_job_after(days=400)

    assert await list_rows(database, Order.first_name) == ["Maya"]


async def test_running_app_schedules_job(
    factory, pizza, database, settings, clock, mailer, monkeypatch
):
    async def is_order_anonymized():
        return await list_rows(database, Order.first_name) == [""]

    monkeypatch.setattr(jobs, "RETENTION_INTERVAL_SECONDS", 0.5)
    await factory.create_order(pizza)
    clock.advance_time(timedelta(days=30))
    app = create_app(settings, clock, mailer, create_sequential_code_generator())

    async with app.router.lifespan_context(app):
        assert await wait_until(is_order_anonymized)
