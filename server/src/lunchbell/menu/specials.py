from datetime import date, timedelta

from sqlalchemy import delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.menu.items import get_item
from lunchbell.menu.models import WeeklySpecial
from lunchbell.menu.schemas import WeeklySpecialUpdate
from lunchbell.menu.version import begin_menu_change


async def set_special(
    session: AsyncSession, *, week_start: date, weekday: int, values: WeeklySpecialUpdate
) -> WeeklySpecial:
    await begin_menu_change(session)
    item = await get_item(session, item_id=values.menu_item_id)
    columns = {"menu_item_id": item.id, "note": values.note}
    statement = (
        insert(WeeklySpecial)
        .values(week_start=week_start, weekday=weekday, **columns)
        .on_conflict_do_update(index_elements=["week_start", "weekday"], set_=columns)
        .returning(WeeklySpecial)
    )
    return (await session.scalars(statement)).one()


async def delete_special(session: AsyncSession, *, week_start: date, weekday: int) -> None:
    await begin_menu_change(session)
    await session.execute(delete(WeeklySpecial).filter_by(week_start=week_start, weekday=weekday))


async def copy_previous_week(session: AsyncSession, *, week_start: date) -> None:
    """Give each weekday that has no special the one from the week before."""
    await begin_menu_change(session)
    copies = select(
        func.gen_random_uuid(),
        literal(week_start),
        WeeklySpecial.weekday,
        WeeklySpecial.menu_item_id,
        WeeklySpecial.note,
    ).where(WeeklySpecial.week_start == week_start - timedelta(weeks=1))
    await session.execute(
        insert(WeeklySpecial)
        .from_select(["id", "week_start", "weekday", "menu_item_id", "note"], copies)
        .on_conflict_do_nothing()
    )
