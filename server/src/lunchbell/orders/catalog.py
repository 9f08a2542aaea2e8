"""What can be ordered on one service date, and each worker's cache of it."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncConnection

from lunchbell.clock import SchoolTime
from lunchbell.menu.models import Category, MenuItem, WeeklySpecial
from lunchbell.orders.rules import OrderableItem
from lunchbell.schedule.rules import DailySchedule
from lunchbell.schedule.service import get_daily_schedule


@dataclass(frozen=True)
class DailyCatalog:
    schedule: DailySchedule
    items: Mapping[UUID, OrderableItem]


class CatalogCache:
    """Holds one worker's latest catalog, for one menu version and service date."""

    def __init__(self) -> None:
        self._catalogs_by_key: dict[tuple[UUID, date], DailyCatalog] = {}

    async def get_catalog(
        self, connection: AsyncConnection, *, menu_version: UUID, school_time: SchoolTime
    ) -> DailyCatalog:
        """Return a catalog no older than `menu_version`, which the caller has just read."""
        key = (menu_version, school_time.service_date)
        if key not in self._catalogs_by_key:
            catalog = DailyCatalog(
                schedule=await get_daily_schedule(
                    connection, service_date=school_time.service_date
                ),
                items=await load_orderable_items(connection, school_time=school_time),
            )
            self._catalogs_by_key = {key: catalog}
        return self._catalogs_by_key[key]


async def load_orderable_items(
    connection: AsyncConnection, *, school_time: SchoolTime
) -> dict[UUID, OrderableItem]:
    """Return the items that are on sale today, whatever their remaining stock."""
    is_special_today = exists().where(
        WeeklySpecial.menu_item_id == MenuItem.id,
        WeeklySpecial.week_start == school_time.week_start,
        WeeklySpecial.weekday == school_time.service_date.isoweekday(),
    )
    rows = await connection.execute(
        select(
            MenuItem.id,
            MenuItem.name,
            MenuItem.price_cents,
            MenuItem.meal_periods,
            MenuItem.daily_stock,
        )
        .join(Category)
        .where(MenuItem.active, Category.active, ~MenuItem.sold_out)
        .where(~MenuItem.special_only | is_special_today)
    )
    return {row.id: OrderableItem(*row) for row in rows}
