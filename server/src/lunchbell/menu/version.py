"""The `menu_version` row, which identifies the menu's content and is also its lock."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from lunchbell.events.publisher import MENU_EVENT, publish_events
from lunchbell.menu.models import MenuVersion

VERSION_QUERY = select(MenuVersion.version)


async def get_menu_version(connection: AsyncConnection) -> UUID:
    return (await connection.scalars(VERSION_QUERY)).one()


async def lock_menu_for_reading(session: AsyncSession) -> None:
    """Block writers until the transaction ends, so that several queries see one menu."""
    await session.execute(VERSION_QUERY.with_for_update(read=True))


async def begin_menu_change(session: AsyncSession) -> None:
    """Exclude other writers until the transaction ends, and notify clients if it commits."""
    await session.execute(VERSION_QUERY.with_for_update())
    await publish_events(session, MENU_EVENT)
