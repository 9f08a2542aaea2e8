"""Reads orders as plain rows, which takes a third of the CPU time of loading models."""

from collections.abc import Mapping
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, func, select, tuple_
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncConnection

from lunchbell.orders.errors import OrderNotFoundError
from lunchbell.orders.models import UNFINISHED_STATUSES, Order, OrderLine
from lunchbell.orders.owner import IS_VISIBLE, OrderOwner, build_owner_parameters
from lunchbell.orders.pagination import PAGE_SIZE, OrderCursor
from lunchbell.schedule.models import MealPeriod

# The columns of one order, and its lines under "lines".
OrderRow = dict[str, Any]

LINE = OrderLine.__table__.alias("line")
LINES_JSON = (
    select(func.json_agg(aggregate_order_by(LINE.table_valued(), LINE.c.position)))
    .where(LINE.c.order_id == Order.id)
    .scalar_subquery()
)
ORDERS_QUERY = select(Order.__table__, LINES_JSON.label("lines"))
VISIBLE_ORDERS_QUERY = (
    ORDERS_QUERY.where(IS_VISIBLE)
    .order_by(Order.service_date.desc(), Order.order_number.desc())
    .limit(PAGE_SIZE + 1)
)


async def fetch_orders(
    connection: AsyncConnection, query: Executable, parameters: Mapping[str, object] | None = None
) -> list[OrderRow]:
    return [row._asdict() for row in await connection.execute(query, parameters)]


async def get_order(connection: AsyncConnection, *, order_id: UUID) -> OrderRow:
    orders = await fetch_orders(connection, ORDERS_QUERY.where(Order.id == order_id))
    if not orders:
        raise OrderNotFoundError(order_id)
    return orders[0]


async def list_visible_orders(
    connection: AsyncConnection,
    *,
    owner: OrderOwner,
    service_date: date,
    cursor: OrderCursor | None,
) -> tuple[list[OrderRow], OrderCursor | None]:
    """Return the page that starts at `cursor`, newest first, and the next page's cursor."""
    query = VISIBLE_ORDERS_QUERY
    if cursor is not None:
        query = query.where(tuple_(Order.service_date, Order.order_number) <= cursor)
    orders = await fetch_orders(connection, query, build_owner_parameters(owner, service_date))
    if len(orders) <= PAGE_SIZE:
        return orders, None
    return orders[:-1], OrderCursor(orders[-1]["service_date"], orders[-1]["order_number"])


async def list_daily_orders(
    connection: AsyncConnection, *, service_date: date, meal_period: MealPeriod | None
) -> list[OrderRow]:
    query = ORDERS_QUERY.where(Order.service_date == service_date).order_by(Order.order_number)
    if meal_period is not None:
        query = query.where(Order.meal_period == meal_period)
    return await fetch_orders(connection, query)


async def list_unfinished_orders(
    connection: AsyncConnection, *, before_date: date
) -> list[OrderRow]:
    query = ORDERS_QUERY.where(
        Order.status.in_(UNFINISHED_STATUSES), Order.service_date < before_date
    )
    return await fetch_orders(connection, query.order_by(Order.service_date, Order.order_number))
