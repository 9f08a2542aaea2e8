"""Takes and returns an order's share of the daily stock and of a pickup slot.

Every connected phone refetches on an availability event, so one is published only when an item
or a slot runs out or becomes available again.
"""

from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from lunchbell.clock import SchoolTime
from lunchbell.events.publisher import AVAILABILITY_EVENT, publish_events
from lunchbell.orders.capacity import get_remaining_stock, list_pickup_slots, lock_capacity
from lunchbell.orders.models import Order
from lunchbell.orders.rules import OrderableItem, get_quantities, select_pickup_slot, validate_stock
from lunchbell.orders.schemas import OrderCreate
from lunchbell.schedule.schemas import MealWindow, PickupSlot
from lunchbell.schedule.service import get_daily_schedule


class Reservation(NamedTuple):
    slot: PickupSlot | None
    changes_availability: bool


async def reserve_capacity(
    connection: AsyncConnection,
    *,
    request: OrderCreate,
    items: Mapping[UUID, OrderableItem],
    window: MealWindow,
    school_time: SchoolTime,
) -> Reservation:
    """Check that `request` fits, and hold the locks that keep it so until the order commits."""
    item_ids = [item.id for item in items.values() if item.daily_stock is not None]
    await lock_capacity(connection, item_ids=item_ids, windows=[window])

    quantities = get_quantities(request)
    remaining_stock = await get_remaining_stock(
        connection, service_date=school_time.service_date, item_ids=item_ids
    )
    validate_stock(quantities, remaining_stock)
    slots = await list_pickup_slots(connection, window=window, school_time=school_time)
    slot = select_pickup_slot(slots, request.pickup_slot_start)

    empties_stock = any(count == quantities[item_id] for item_id, count in remaining_stock.items())
    fills_slot = slot is not None and slot.remaining_capacity == 1
    return Reservation(slot, changes_availability=empties_stock or fills_slot)


async def release_capacity(
    session: AsyncSession, *, cancelled_orders: Sequence[Order], school_time: SchoolTime
) -> None:
    """Flush the pending cancellation of `cancelled_orders`, comparing capacity around it."""
    connection = await session.connection()
    item_ids = {line.menu_item_id for order in cancelled_orders for line in order.lines}
    schedule = await get_daily_schedule(connection, service_date=school_time.service_date)
    periods = {order.meal_period for order in cancelled_orders}
    windows = [schedule.windows[period] for period in periods]
    await lock_capacity(connection, item_ids=item_ids, windows=windows)

    # Statements on the connection do not see the cancellation until the session is flushed.
    previous_count = await count_exhausted_limits(connection, item_ids, windows, school_time)
    await session.flush()
    if await count_exhausted_limits(connection, item_ids, windows, school_time) < previous_count:
        await publish_events(session, AVAILABILITY_EVENT)


async def count_exhausted_limits(
    connection: AsyncConnection,
    item_ids: set[UUID],
    windows: list[MealWindow],
    school_time: SchoolTime,
) -> int:
    """Count the items with no stock left and the slots with no room."""
    remaining_stock = await get_remaining_stock(
        connection, service_date=school_time.service_date, item_ids=item_ids
    )
    remaining_counts = list(remaining_stock.values())
    for window in windows:
        slots = await list_pickup_slots(connection, window=window, school_time=school_time)
        remaining_counts += [slot.remaining_capacity for slot in slots]
    return remaining_counts.count(0)
