"""Locks orders for a change, and loads them as models with their lines."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from lunchbell.orders.errors import OrderNotFoundError
from lunchbell.orders.models import Order


async def lock_orders(
    session: AsyncSession,
    *conditions: ColumnElement[bool],
    parameters: Mapping[str, object] | None = None,
) -> Sequence[Order]:
    query = select(Order).options(selectinload(Order.lines)).where(*conditions)
    # Sorted by id so that concurrent bulk actions cannot deadlock.
    return (await session.scalars(query.order_by(Order.id).with_for_update(), parameters)).all()


async def lock_order(
    session: AsyncSession,
    *conditions: ColumnElement[bool],
    order_id: UUID,
    parameters: Mapping[str, object] | None = None,
) -> Order:
    """Lock one order, which counts as missing unless it satisfies `conditions`."""
    orders = await lock_orders(session, Order.id == order_id, *conditions, parameters=parameters)
    if not orders:
        raise OrderNotFoundError(order_id)
    return orders[0]
