"""Reads orders. Every returned order has its lines loaded."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from lunchbell.orders.errors import OrderNotFoundError
from lunchbell.orders.models import UNFINISHED_STATUSES, Order
from lunchbell.schedule.models import MealPeriod

ORDERS_QUERY = select(Order).options(selectinload(Order.lines))


async def get_order(session: AsyncSession, *, order_id: UUID) -> Order:
    order = await session.scalar(ORDERS_QUERY.where(Order.id == order_id))
    if order is None:
        raise OrderNotFoundError(order_id)
    return order


async def lock_orders(session: AsyncSession, *conditions: ColumnElement[bool]) -> Sequence[Order]:
    # Sorted by id so that concurrent bulk actions cannot deadlock.
    orders = await session.scalars(
        ORDERS_QUERY.where(*conditions).order_by(Order.id).with_for_update()
    )
    return orders.all()


async def lock_order(
    session: AsyncSession, *conditions: ColumnElement[bool], order_id: UUID
) -> Order:
    """Lock one order, which counts as missing unless it satisfies `conditions`."""
    orders = await lock_orders(session, Order.id == order_id, *conditions)
    if not orders:
        raise OrderNotFoundError(order_id)
    return orders[0]


async def list_daily_orders(
    session: AsyncSession, *, service_date: date, meal_period: MealPeriod | None
) -> Sequence[Order]:
    query = ORDERS_QUERY.where(Order.service_date == service_date).order_by(Order.order_number)
    if meal_period is not None:
        query = query.where(Order.meal_period == meal_period)
    return (await session.scalars(query)).all()


async def list_unfinished_orders(session: AsyncSession, *, before_date: date) -> Sequence[Order]:
    query = ORDERS_QUERY.where(
        Order.status.in_(UNFINISHED_STATUSES), Order.service_date < before_date
    )
    return (await session.scalars(query.order_by(Order.service_date, Order.order_number))).all()
