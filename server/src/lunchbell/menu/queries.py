"""Reads the whole menu, as staff and as students see it."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.menu.models import Category, MenuItem, WeeklySpecial
from lunchbell.menu.schemas import Menu, StaffMenu, WeeklySpecialList
from lunchbell.menu.version import lock_menu_for_reading
from lunchbell.schedule.models import MealPeriod, MealWindow
from lunchbell.settings import Settings


async def list_categories(session: AsyncSession) -> Sequence[Category]:
    return (await session.scalars(select(Category).order_by(Category.sort_order))).all()


async def list_items(session: AsyncSession) -> Sequence[MenuItem]:
    query = select(MenuItem).join(Category).order_by(Category.sort_order, func.lower(MenuItem.name))
    return (await session.scalars(query)).all()


async def list_specials(session: AsyncSession, *, week_start: date) -> WeeklySpecialList:
    query = select(WeeklySpecial).filter_by(week_start=week_start).order_by(WeeklySpecial.weekday)
    return WeeklySpecialList(specials=(await session.scalars(query)).all())


async def list_item_specials(
    session: AsyncSession, *, item: MenuItem, first_week_start: date
) -> WeeklySpecialList:
    query = (
        select(WeeklySpecial)
        .where(WeeklySpecial.menu_item_id == item.id, WeeklySpecial.week_start >= first_week_start)
        .order_by(WeeklySpecial.week_start, WeeklySpecial.weekday)
    )
    return WeeklySpecialList(specials=(await session.scalars(query)).all())


async def load_staff_menu(session: AsyncSession) -> StaffMenu:
    await lock_menu_for_reading(session)
    windows = {window.period: window for window in await session.scalars(select(MealWindow))}
    return StaffMenu(
        categories=await list_categories(session),
        items=await list_items(session),
        windows=[windows[period] for period in MealPeriod],
    )


async def load_menu(session: AsyncSession, *, settings: Settings, week_start: date) -> Menu:
    staff_menu = await load_staff_menu(session)
    week = await list_specials(session, week_start=week_start)

    categories = [category for category in staff_menu.categories if category.active]
    category_ids = {category.id for category in categories}
    items = [item for item in staff_menu.items if item.active and item.category_id in category_ids]
    item_ids = {item.id for item in items}
    return Menu(
        school_name=settings.school_name,
        school_email_domain=settings.school_email_domain,
        categories=categories,
        items=items,
        specials=[special for special in week.specials if special.menu_item_id in item_ids],
        windows=staff_menu.windows,
    )
