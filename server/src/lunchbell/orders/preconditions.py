"""Reads the owner's prior orders and the menu version, which every new order depends on.

They share one statement, because each statement adds over a tenth to an order's CPU time.
"""

from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select, true, union_all
from sqlalchemy.ext.asyncio import AsyncConnection

from lunchbell.menu.models import MenuVersion
from lunchbell.orders.models import Order, OrderStatus
from lunchbell.orders.owner import (
    IS_GUEST_ORDER,
    IS_TODAY,
    IS_USER_ORDER,
    OrderOwner,
    build_owner_parameters,
)
from lunchbell.schedule.models import MealPeriod

# No condition on status: with one, PostgreSQL scans the whole day through the status index.
CANDIDATE_ORDERS = select(
    Order.id, Order.user_id, Order.meal_period, Order.status, Order.idempotency_key
).where(IS_TODAY | (Order.idempotency_key == bindparam("idempotency_key")))
# Guest orders are read for a user too, who may have signed in between two attempts.
PRIOR_ORDERS = union_all(
    CANDIDATE_ORDERS.where(IS_GUEST_ORDER), CANDIDATE_ORDERS.where(IS_USER_ORDER)
).subquery()
# With no prior order, the outer join still returns one row for the version.
PRECONDITIONS_QUERY = select(MenuVersion.version, PRIOR_ORDERS).outerjoin_from(
    MenuVersion, PRIOR_ORDERS, true()
)


class PriorOrder(NamedTuple):
    """An order that can prevent a new one: one of today's, or the one with the same key."""

    id: UUID
    user_id: UUID | None
    meal_period: MealPeriod
    status: OrderStatus
    idempotency_key: UUID | None


class Preconditions(NamedTuple):
    menu_version: UUID
    prior_orders: list[PriorOrder]


async def read_preconditions(
    connection: AsyncConnection,
    *,
    owner: OrderOwner,
    idempotency_key: UUID | None,
    service_date: date,
) -> Preconditions:
    parameters = build_owner_parameters(owner, service_date) | {"idempotency_key": idempotency_key}
    rows = (await connection.execute(PRECONDITIONS_QUERY, parameters)).all()
    return Preconditions(
        menu_version=rows[0].version,
        prior_orders=[PriorOrder(*row[1:]) for row in rows if row.id is not None],
    )
