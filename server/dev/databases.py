"""Creates, resets and drops the databases that development, tests and benchmarks use."""

import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

import asyncpg
from sqlalchemy import Table, make_url

from lunchbell.database import Database
from lunchbell.models import Base

DEFAULT_DATABASE_URL = "postgresql:///lunchbell_dev"

Snapshot = dict[Table, list[dict[str, object]]]


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def build_database_url(database_name: str) -> str:
    """Return the address of `database_name` on the server that DATABASE_URL names."""
    url = make_url(get_database_url())
    return url.set(database=database_name).render_as_string(hide_password=False)


async def execute_maintenance_statement(statement: str) -> None:
    """Run a statement such as CREATE DATABASE, which needs a connection to another database."""
    connection = await asyncpg.connect(build_database_url("postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


@asynccontextmanager
async def create_temporary_database(name_prefix: str) -> AsyncIterator[str]:
    """Yield the address of a new empty database, and drop it afterwards."""
    database_name = f"{name_prefix}_{uuid4().hex[:12]}"
    await execute_maintenance_statement(f'CREATE DATABASE "{database_name}"')
    try:
        yield build_database_url(database_name)
    finally:
        await execute_maintenance_statement(f'DROP DATABASE "{database_name}" WITH (FORCE)')


async def capture_snapshot(database: Database) -> Snapshot:
    """Read every row, with referenced tables first."""
    snapshot: Snapshot = {}
    async with database.begin_transaction() as session:
        for table in Base.metadata.sorted_tables:
            result = await session.execute(table.select())
            snapshot[table] = [dict(row) for row in result.mappings()]
    return snapshot


async def restore_snapshot(database: Database, snapshot: Snapshot) -> None:
    async with database.begin_transaction() as session:
        for table in reversed(snapshot):
            await session.execute(table.delete())
        for table, rows in snapshot.items():
            if rows:
                await session.execute(table.insert(), rows)
