"""Which menu items can be ordered today."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.clock import SchoolTime
from lunchbell.database import execute_core_statement
from lunchbell.menu.models import Category, MenuItem, WeeklySpecial
from lunchbell.orders.rules import OrderableItem

IS_SPECIAL_TODAY = exists().where(
    WeeklySpecial.menu_item_id == MenuItem.id,
    WeeklySpecial.week_start == bindparam("week_start"),
    WeeklySpecial.weekday == bindparam("weekday"),
)
ORDERABLE_ITEMS_QUERY = (
    select(
        MenuItem.id,
        MenuItem.name,
        MenuItem.price_cents,
        MenuItem.meal_periods,
        MenuItem.daily_stock,
    )
    .join(Category)
    .where(MenuItem.id == any_(bindparam("item_ids", type_=ARRAY(Uuid))))
    .where(MenuItem.active, Category.active, ~MenuItem.sold_out)
    .where(~MenuItem.special_only | IS_SPECIAL_TODAY)
)


async def get_orderable_items(
    session: AsyncSession, *, item_ids: Iterable[UUID], school_time: SchoolTime
) -> dict[UUID, OrderableItem]:
    """Return those of `item_ids` that are on sale, whatever their remaining stock."""
    rows = await execute_core_statement(
        session,
        ORDERABLE_ITEMS_QUERY,
        item_ids=list(item_ids),
        week_start=school_time.week_start,
        weekday=school_time.service_date.isoweekday(),
    )
    return {row.id: OrderableItem(*row) for row in rows}
