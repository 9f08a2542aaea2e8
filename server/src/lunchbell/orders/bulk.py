"""Applies one action to a group of orders, skipping those that it no longer fits."""

from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.clock import SchoolTime
from lunchbell.orders import transitions
from lunchbell.orders.errors import OrderError
from lunchbell.orders.events import publish_order_events
from lunchbell.orders.models import Order, OrderStatus
from lunchbell.orders.reservations import release_capacity
from lunchbell.orders.row_locks import lock_orders
from lunchbell.orders.schemas import BulkAction, BulkOrderRequest, SkippedOrder
from lunchbell.schedule.schemas import MealWindow
from lunchbell.schedule.service import get_daily_schedule


async def update_orders(
    session: AsyncSession, *, request: BulkOrderRequest, school_time: SchoolTime
) -> tuple[list[Order], list[SkippedOrder]]:
    """Return the updated and the skipped orders, each in the order of `request.orders`."""
    connection = await session.connection()
    schedule = await get_daily_schedule(connection, service_date=school_time.service_date)
    orders = await lock_orders(session, Order.id.in_([entry.id for entry in request.orders]))
    orders_by_id = {order.id: order for order in orders}

    updated, skipped = [], []
    for entry in request.orders:
        order = orders_by_id.get(entry.id)
        if order is None:
            skipped.append(SkippedOrder(id=entry.id, order_number=None, status=None))
            continue
        try:
            transitions.require_status(order, entry.expected_status)
            apply_action(order, request, schedule.windows[order.meal_period], school_time)
        except OrderError:
            skipped.append(SkippedOrder.model_validate(order))
        else:
            updated.append(order)

    if updated:
        if request.action == BulkAction.CANCEL:
            await release_capacity(session, cancelled_orders=updated, school_time=school_time)
        await publish_order_events(session, updated)
    return updated, skipped


def apply_action(
    order: Order, request: BulkOrderRequest, window: MealWindow, school_time: SchoolTime
) -> None:
    match request.action:
        case BulkAction.ADVANCE:
            # Collection takes a payment, so it is done one order at a time.
            transitions.require_status(order, OrderStatus.RECEIVED, OrderStatus.PREPARING)
            transitions.advance_status(order, now=school_time.now)
        case BulkAction.NO_SHOW:
            transitions.mark_no_show(order, window=window, school_time=school_time)
        case BulkAction.CANCEL:
            transitions.mark_cancelled(
                order, by_staff=True, reason=request.reason, now=school_time.now
            )
