"""Changes one order: lock it, apply the transition, publish the events."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.clock import SchoolTime
from lunchbell.orders import transitions
from lunchbell.orders.events import publish_order_events
from lunchbell.orders.models import Order, PaymentMethod
from lunchbell.orders.owner import IS_VISIBLE, OrderOwner, build_owner_parameters
from lunchbell.orders.reservations import release_capacity
from lunchbell.orders.row_locks import lock_order
from lunchbell.orders.schemas import OrderAdvanceRequest
from lunchbell.schedule.service import get_daily_schedule


async def cancel_own_order(
    session: AsyncSession, *, order_id: UUID, owner: OrderOwner, school_time: SchoolTime
) -> Order:
    parameters = build_owner_parameters(owner, school_time.service_date)
    order = await lock_order(session, IS_VISIBLE, order_id=order_id, parameters=parameters)
    transitions.mark_cancelled(order, by_staff=False, reason=None, now=school_time.now)
    await release_capacity(session, cancelled_orders=[order], school_time=school_time)
    await publish_order_events(session, [order])
    return order


async def cancel_order_as_staff(
    session: AsyncSession, *, order_id: UUID, reason: str | None, school_time: SchoolTime
) -> Order:
    order = await lock_order(session, order_id=order_id)
    transitions.mark_cancelled(order, by_staff=True, reason=reason, now=school_time.now)
    await release_capacity(session, cancelled_orders=[order], school_time=school_time)
    await publish_order_events(session, [order])
    return order


async def advance_order(
    session: AsyncSession, *, order_id: UUID, request: OrderAdvanceRequest, now: datetime
) -> Order:
    order = await lock_order(session, order_id=order_id)
    transitions.require_status(order, request.expected_status)
    if request.mark_paid:
        transitions.mark_paid(order, payment_method=request.payment_method, now=now)
    transitions.advance_status(order, now=now)
    await publish_order_events(session, [order])
    return order


async def mark_order_paid(
    session: AsyncSession, *, order_id: UUID, payment_method: PaymentMethod | None, now: datetime
) -> Order:
    order = await lock_order(session, order_id=order_id)
    transitions.mark_paid(order, payment_method=payment_method, now=now)
    await publish_order_events(session, [order])
    return order


async def mark_order_no_show(
    session: AsyncSession, *, order_id: UUID, school_time: SchoolTime
) -> Order:
    order = await lock_order(session, order_id=order_id)
    connection = await session.connection()
    schedule = await get_daily_schedule(connection, service_date=school_time.service_date)
    transitions.mark_no_show(
        order, window=schedule.windows[order.meal_period], school_time=school_time
    )
    await publish_order_events(session, [order])
    return order
