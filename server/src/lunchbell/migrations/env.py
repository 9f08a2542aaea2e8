"""Alembic's entry point, for `lunchbell migrate` and for the `alembic` command."""

import asyncio
from importlib import import_module

from alembic import context
from sqlalchemy import Connection

from lunchbell.database import Database
from lunchbell.models import Base
from lunchbell.settings import DatabaseSettings

MODEL_PACKAGES = ("accounts", "menu", "orders", "schedule")


def run_migrations(connection: Connection) -> None:
    for package in MODEL_PACKAGES:
        import_module(f"lunchbell.{package}.models")
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()


async def connect_and_run_migrations() -> None:
    database = Database(DatabaseSettings())
    async with database.engine.begin() as connection:
        await connection.run_sync(run_migrations)
    await database.close_connections()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    asyncio.run(connect_and_run_migrations())
