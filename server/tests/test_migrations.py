from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, select, text

from dev.databases import capture_snapshot
from lunchbell.menu.models import Category
from lunchbell.migrations.runner import migrate_database
from lunchbell.models import Base


def find_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


def get_check_constraints(connection):
    return inspect(connection).get_multi_check_constraints(filter_names=list(Base.metadata.tables))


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
