from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection

from lunchbell.database import Database


async def migrate_database(database: Database) -> None:
    """Apply every pending migration in one transaction."""
    async with database.engine.begin() as connection:
        await connection.run_sync(upgrade_schema)


async def is_schema_current(database: Database) -> bool:
    async with database.engine.connect() as connection:
        return await connection.run_sync(is_at_head_revision)


def is_at_head_revision(connection: Connection) -> bool:
    scripts = ScriptDirectory.from_config(build_alembic_config(connection))
    current_revision = MigrationContext.configure(connection).get_current_revision()
    return current_revision == scripts.get_current_head()


def upgrade_schema(connection: Connection) -> None:
    command.upgrade(build_alembic_config(connection), "head")


def build_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "lunchbell:migrations")
    return config
