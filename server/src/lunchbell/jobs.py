"""Scheduled jobs. Every worker runs them, so each one is idempotent."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC
from zoneinfo import ZoneInfo

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from lunchbell.accounts import retention
from lunchbell.clock import Clock, SchoolTime
from lunchbell.database import Database
from lunchbell.locks import acquire_locks

RETENTION_INTERVAL_SECONDS = 600


@contextmanager
def schedule_jobs(database: Database, clock: Clock, time_zone: ZoneInfo) -> Iterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        apply_retention_rules,
        "interval",
        args=(database, clock, time_zone),
        seconds=RETENTION_INTERVAL_SECONDS,
        misfire_grace_time=None,
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()


async def apply_retention_rules(database: Database, clock: Clock, time_zone: ZoneInfo) -> None:
    school_time = SchoolTime(clock.get_time(), time_zone)
    async with database.begin_transaction() as session:
        # Workers start together, so their jobs are due together and could deadlock.
        await acquire_locks(await session.connection(), "retention")
        await retention.delete_expired_challenges(session, now=school_time.now)
        await retention.anonymize_old_orders(session, service_date=school_time.service_date)
        await retention.delete_expired_sessions(session, now=school_time.now)
