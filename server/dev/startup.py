"""Prepares the database that the dev entry runs on."""

from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from datetime import UTC, datetime

import asyncpg
from sqlalchemy import make_url

from dev.databases import Snapshot, capture_snapshot, execute_maintenance_statement
from dev.seed.datasets import find_start_time, seed_missing_data
from lunchbell.clock import SchoolTime
from lunchbell.database import Database
from lunchbell.migrations.runner import migrate_database
from lunchbell.settings import Settings


async def prepare_dev_database(settings: Settings, real_time: datetime) -> datetime:
    """Create, migrate and seed the database as needed, and return the time to simulate."""
    time_zone = settings.school_time_zone
    async with (
        open_migrated_database(settings) as database,
        database.begin_transaction() as session,
    ):
        start_time = await find_start_time(session, SchoolTime(real_time, time_zone))
        await seed_missing_data(session, SchoolTime(start_time.astimezone(UTC), time_zone))
    return start_time.astimezone(time_zone)


async def prepare_e2e_database(settings: Settings) -> Snapshot:
    """Replace the database with a newly migrated one, and return its rows."""
    database_name = make_url(settings.database_url).database
    with exit_on_database_error(settings.database_url):
        await execute_maintenance_statement(f'DROP DATABASE IF EXISTS "{database_name}"')
    async with open_migrated_database(settings) as database:
        return await capture_snapshot(database)


@asynccontextmanager
async def open_migrated_database(settings: Settings) -> AsyncIterator[Database]:
    with exit_on_database_error(settings.database_url):
        await create_database_if_missing(settings.database_url)
    database = Database(settings)
    try:
        await migrate_database(database)
        yield database
    finally:
        await database.close_connections()


async def create_database_if_missing(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url)
    except asyncpg.InvalidCatalogNameError:
        await execute_maintenance_statement(f'CREATE DATABASE "{make_url(database_url).database}"')
    else:
        await connection.close()


@contextmanager
def exit_on_database_error(database_url: str) -> Iterator[None]:
    try:
        yield
    except (OSError, asyncpg.PostgresError) as error:
        url = make_url(database_url).difference_update_query(["password"])
        masked_url = url.render_as_string(hide_password=True)
        raise SystemExit(
            f"Cannot use DATABASE_URL ({masked_url}): {error}. {suggest_fix(error)}"
        ) from error


def suggest_fix(error: Exception) -> str:
    if isinstance(error, asyncpg.InsufficientPrivilegeError):
        return "Its role needs the CREATEDB privilege."
    if isinstance(error, asyncpg.InvalidAuthorizationSpecificationError):
        return "Check its role and password, or create the role with `createuser --createdb`."
    return "Start PostgreSQL, or set DATABASE_URL to a running server."
