from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, select, text

from dev.databases import capture_snapshot, create_temporary_database
from lunchbell.database import Database
from lunchbell.menu.models import Category
from lunchbell.migrations.runner import build_alembic_config, migrate_database
from lunchbell.models import Base
from tests.factories import Factory, build_settings


def find_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


def get_check_constraints(connection):
    return inspect(connection).get_multi_check_constraints(filter_names=list(Base.metadata.tables))


def upgrade_to_revision(connection, revision):
    command.upgrade(build_alembic_config(connection), revision)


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


async def test_upgrade_from_first_revision_changes_no_row(clock):
    async with create_temporary_database("lunchbell_test") as database_url:
        database = Database(build_settings(database_url=database_url))
        async with database.engine.begin() as connection:
            await connection.run_sync(upgrade_to_revision, "0001")
        factory = Factory(database, clock)
        user = await factory.create_user()
        await factory.create_order(await factory.create_menu_item(), user_id=user.id)
        expected_snapshot = await capture_snapshot(database)

        await migrate_database(database)

        assert await capture_snapshot(database) == expected_snapshot
        await database.close_connections()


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
