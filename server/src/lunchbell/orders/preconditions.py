"""Reads the owner's prior orders and the menu version, which every new order depends on.

They share one statement, because each statement adds about a sixth to an order's CPU time.
"""

from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select, true, union_all
from sqlalchemy.ext.asyncio import AsyncConnection

from lunchbell.menu.models import MenuVersion
from lunchbell.orders.models import Order, OrderStatus
from lunchbell.orders.owner import OrderOwner, build_guest_condition
from lunchbell.schedule.models import MealPeriod

# No condition on status: with one, PostgreSQL scans the whole day through the status index.
CANDIDATE_ORDERS = select(
    Order.id, Order.user_id, Order.meal_period, Order.status, Order.idempotency_key
).where(
    (Order.service_date == bindparam("service_date"))
    | (Order.idempotency_key == bindparam("idempotency_key"))
)
# A user's include the device's guest orders, for a student who signs in between two attempts.
PRIOR_ORDERS = union_all(
    CANDIDATE_ORDERS.where(build_guest_condition(bindparam("device_id"))),
    CANDIDATE_ORDERS.where(Order.user_id == bindparam("user_id")),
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
    parameters = {
        "user_id": owner.user_id,
        "device_id": owner.device_id,
        "idempotency_key": idempotency_key,
        "service_date": service_date,
    }
    rows = (await connection.execute(PRECONDITIONS_QUERY, parameters)).all()
    return Preconditions(
        menu_version=rows[0].version,
        prior_orders=[PriorOrder(*row[1:]) for row in rows if row.id is not None],
    )
