from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.errors import NotFoundError
from lunchbell.events.publisher import AVAILABILITY_EVENT, publish_events
from lunchbell.menu.categories import get_category
from lunchbell.menu.models import MenuItem, Photo
from lunchbell.menu.names import validate_unique_name
from lunchbell.menu.schemas import MenuItemCreate, MenuItemUpdate, SoldOutUpdate
from lunchbell.menu.version import begin_menu_change


async def get_item(session: AsyncSession, *, item_id: UUID) -> MenuItem:
    item = await session.get(MenuItem, item_id)
    if item is None:
        raise NotFoundError(f"Menu item {item_id} does not exist")
    return item


async def create_item(session: AsyncSession, *, values: MenuItemCreate, now: datetime) -> MenuItem:
    await begin_menu_change(session)
    item = MenuItem(id=uuid4())
    await save_item(session, item, values=values.model_dump(by_alias=False), now=now)
    return item


async def update_item(
    session: AsyncSession, *, item_id: UUID, changes: MenuItemUpdate | SoldOutUpdate, now: datetime
) -> MenuItem:
    await begin_menu_change(session)
    item = await get_item(session, item_id=item_id)
    await save_item(session, item, values=changes.model_dump(by_alias=False), now=now)
    return item


async def delete_item(session: AsyncSession, *, item_id: UUID) -> None:
    """Delete the item with its photo and, through the foreign key, its specials."""
    await begin_menu_change(session)
    item = await get_item(session, item_id=item_id)
    await session.delete(item)
    await session.execute(delete(Photo).filter_by(id=item.photo_id))


async def replace_item_photo(
    session: AsyncSession, *, item_id: UUID, photo: Photo | None, now: datetime
) -> MenuItem:
    await begin_menu_change(session)
    item = await get_item(session, item_id=item_id)
    await session.execute(delete(Photo).filter_by(id=item.photo_id))
    if photo:
        session.add(photo)
        await session.flush()
    item.photo_id = photo.id if photo else None
    item.updated_at = now
    return item


async def save_item(
    session: AsyncSession, item: MenuItem, *, values: dict[str, object], now: datetime
) -> None:
    previous_daily_stock = item.daily_stock
    for field, value in values.items():
        setattr(item, field, value)
    item.updated_at = now
    with session.no_autoflush:
        await validate_category_and_name(session, item)
    session.add(item)
    if item.daily_stock != previous_daily_stock:
        await publish_events(session, AVAILABILITY_EVENT)


async def validate_category_and_name(session: AsyncSession, item: MenuItem) -> None:
    category = await get_category(session, category_id=item.category_id)
    other_names = await session.scalars(
        select(MenuItem.name).where(MenuItem.category_id == category.id, MenuItem.id != item.id)
    )
    validate_unique_name(item.name, other_names)
