from alembic import command
from alembic.config import Config
from sqlalchemy import Connection

from lunchbell.database import Database


async def migrate_database(database: Database) -> None:
    """Apply every pending migration in one transaction."""
    async with database.engine.begin() as connection:
        await connection.run_sync(upgrade_schema)


def upgrade_schema(connection: Connection) -> None:
    command.upgrade(build_alembic_config(connection), "head")


def build_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "lunchbell:migrations")
    return config
