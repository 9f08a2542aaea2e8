from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo_data import MENU, SCHOOL
from lunchbell.menu.models import Category, MenuItem, WeeklySpecial
from lunchbell.schedule.models import MealWindow


async def seed_menu(session: AsyncSession, now: datetime) -> None:
    """Fill the categories and windows that the migrations create."""
    categories = await session.scalars(select(Category))
    category_ids = {category.name: category.id for category in categories}
    session.add_all(
        MenuItem(category_id=category_ids[category.name], updated_at=now, **dict(item))
        for category in MENU.categories
        for item in category.items
    )
    for window in SCHOOL.windows:
        await session.merge(MealWindow(**dict(window)))


async def seed_specials(session: AsyncSession, week_start: date) -> None:
    """Add the specials of the week of `week_start`, unless it has any."""
    if await session.scalar(select(WeeklySpecial.id).filter_by(week_start=week_start).limit(1)):
        return
    items = await load_items_by_name(session)
    session.add_all(
        WeeklySpecial(
            week_start=week_start,
            weekday=special.weekday,
            menu_item_id=items[special.item_name].id,
            note=special.note,
        )
        for special in MENU.specials
        if special.item_name in items
    )


async def load_items_by_name(session: AsyncSession) -> dict[str, MenuItem]:
    """Return the current items, which lack any demo item that a developer renamed or deleted."""
    return {item.name: item for item in await session.scalars(select(MenuItem))}
