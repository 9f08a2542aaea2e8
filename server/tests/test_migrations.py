from pathlib import Path

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import MetaData, inspect, select, text

from dev.databases import capture_snapshot, create_temporary_database
from lunchbell.database import Database, open_connection
from lunchbell.menu.models import Category
from lunchbell.migrations.runner import build_alembic_config, migrate_database
from lunchbell.models import Base
from tests.factories import build_settings

FIRST_REVISION_SCRIPT = (Path(__file__).parent / "fixtures/revision_0001.sql").read_text("utf-8")


def find_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


def get_check_constraints(connection):
    return inspect(connection).get_multi_check_constraints(filter_names=list(Base.metadata.tables))


def upgrade_to_revision(connection, revision):
    command.upgrade(build_alembic_config(connection), revision)


def is_application_table(table_name, _metadata):
    return table_name != "alembic_version"


def read_all_rows(connection, metadata):
    return {
        table.name: connection.execute(table.select().order_by(*table.primary_key)).all()
        for table in metadata.sorted_tables
    }


@pytest.fixture
async def first_revision_database():
    async with create_temporary_database("lunchbell_test") as database_url:
        settings = build_settings(database_url=database_url)
        database = Database(settings)
        async with database.engine.begin() as connection:
            await connection.run_sync(upgrade_to_revision, "0001")
        script_connection = await open_connection(settings)
        await script_connection.execute(FIRST_REVISION_SCRIPT)
        await script_connection.close()
        yield database
        await database.close_connections()


async def test_migrations_match_models(database):
    async with database.engine.connect() as connection:
        assert await connection.run_sync(find_schema_differences) == []


async def test_migrated_check_constraints_match_models(database):
    # The transaction is never committed, so the second schema is discarded.
    async with database.engine.connect() as connection:
        migrated_constraints = await connection.run_sync(get_check_constraints)
        await connection.execute(text("CREATE SCHEMA models"))
        await connection.execute(text("SET LOCAL search_path TO models"))
        await connection.run_sync(Base.metadata.create_all)
        model_constraints = await connection.run_sync(get_check_constraints)

    assert migrated_constraints == model_constraints


async def test_repeated_migration_changes_no_row(database, factory, pizza):
    await factory.create_order(pizza)
    expected_snapshot = await capture_snapshot(database)

    await migrate_database(database)

    assert await capture_snapshot(database) == expected_snapshot


async def test_upgrade_from_first_revision_keeps_every_value(first_revision_database):
    original_schema = MetaData()
    async with first_revision_database.engine.connect() as connection:
        await connection.run_sync(original_schema.reflect, only=is_application_table)
        expected_rows = await connection.run_sync(read_all_rows, original_schema)

    await migrate_database(first_revision_database)

    async with first_revision_database.engine.connect() as connection:
        assert await connection.run_sync(read_all_rows, original_schema) == expected_rows


async def test_new_database_has_default_categories(database):
    async with database.begin_transaction() as session:
        names = await session.scalars(select(Category.name).order_by(Category.sort_order))

    assert names.all() == [
        "Daily Entree",
        "Breakfast",
        "Drinks",
        "Healthy Snacks",
        "Sandwich",
        "Soup",
        "Salad",
        "Bento Bowls",
        "Pizza",
    ]
