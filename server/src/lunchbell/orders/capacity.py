"""Remaining stock and slot capacity, counted from the day's orders that are not cancelled."""

from collections.abc import Collection, Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from lunchbell.clock import SchoolTime
from lunchbell.locks import acquire_locks
from lunchbell.menu.models import MenuItem
from lunchbell.orders.models import Order, OrderLine, OrderStatus
from lunchbell.schedule.rules import build_pickup_slots
from lunchbell.schedule.schemas import MealWindow, PickupSlot

CANCELLED_ORDER_IDS = select(Order.id).where(
    Order.service_date == bindparam("service_date"), Order.status == OrderStatus.CANCELLED
)
ORDERED_QUANTITY = (
    select(func.coalesce(func.sum(OrderLine.quantity), 0))
    .where(OrderLine.service_date == bindparam("service_date"))
    .where(OrderLine.menu_item_id == MenuItem.id)
    .where(OrderLine.order_id.not_in(CANCELLED_ORDER_IDS))
    .scalar_subquery()
)
ALL_STOCK_QUERY = select(
    MenuItem.id, func.greatest(MenuItem.daily_stock - ORDERED_QUANTITY, 0)
).where(MenuItem.daily_stock.is_not(None))
ITEM_STOCK_QUERY = ALL_STOCK_QUERY.where(
    MenuItem.id == any_(bindparam("item_ids", type_=ARRAY(Uuid)))
)
SLOT_ORDER_COUNTS_QUERY = (
    select(Order.pickup_slot_start, func.count())
    .where(Order.service_date == bindparam("service_date"))
    .where(Order.meal_period == bindparam("meal_period"))
    .where(Order.status != OrderStatus.CANCELLED)
    .group_by(Order.pickup_slot_start)
)


async def lock_capacity(
    connection: AsyncConnection, *, item_ids: Iterable[UUID], windows: Iterable[MealWindow]
) -> None:
    """Make other transactions wait before they use the stock of `item_ids` or these slots."""
    await acquire_locks(
        connection,
        *(f"item:{item_id}" for item_id in item_ids),
        *(f"slots:{window.period}" for window in windows if window.slot_minutes is not None),
    )


async def get_remaining_stock(
    connection: AsyncConnection, *, service_date: date, item_ids: Collection[UUID] | None = None
) -> dict[UUID, int]:
    """Return the count for each item that has a daily stock, optionally only for `item_ids`."""
    if item_ids is None:
        rows = await connection.execute(ALL_STOCK_QUERY, {"service_date": service_date})
    elif item_ids:
        rows = await connection.execute(
            ITEM_STOCK_QUERY, {"service_date": service_date, "item_ids": list(item_ids)}
        )
    else:
        return {}
    return dict(rows.all())


async def list_pickup_slots(
    connection: AsyncConnection, *, window: MealWindow, school_time: SchoolTime
) -> list[PickupSlot]:
    """Return today's slots of `window` that have not ended."""
    if window.slot_minutes is None:
        return []
    rows = await connection.execute(
        SLOT_ORDER_COUNTS_QUERY,
        {"service_date": school_time.service_date, "meal_period": window.period},
    )
    order_counts = {start: count for start, count in rows if start is not None}
    return [
        slot
        for slot in build_pickup_slots(window, order_counts)
        if school_time.now < school_time.resolve_instant_today(slot.end)
    ]
