"""Which orders belong to a student."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.database import execute_core_statement
from lunchbell.orders.models import Order, OrderStatus
from lunchbell.orders.pagination import PAGE_SIZE, OrderCursor
from lunchbell.orders.queries import ORDERS_QUERY
from lunchbell.schedule.models import MealPeriod


def build_guest_condition(device_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    return Order.user_id.is_(None) & (Order.device_id == device_id)


# No condition on status: with one, PostgreSQL scans the whole day through the status index.
PRIOR_ORDERS_QUERY = select(
    Order.id, Order.user_id, Order.meal_period, Order.status, Order.idempotency_key
).where(
    (Order.service_date == bindparam("service_date"))
    | (Order.idempotency_key == bindparam("idempotency_key"))
)
GUEST_PRIOR_ORDERS_QUERY = PRIOR_ORDERS_QUERY.where(build_guest_condition(bindparam("device_id")))
# Includes the device's guest orders, for a student who signs in between two attempts.
USER_PRIOR_ORDERS_QUERY = GUEST_PRIOR_ORDERS_QUERY.union_all(
    PRIOR_ORDERS_QUERY.where(Order.user_id == bindparam("user_id"))
)


class PriorOrder(NamedTuple):
    id: UUID
    user_id: UUID | None
    meal_period: MealPeriod
    status: OrderStatus
    idempotency_key: UUID | None


@dataclass(frozen=True)
class OrderOwner:
    """The caller of a student's request. Without `user_id`, the device owns the order."""

    user_id: UUID | None
    device_id: UUID

    @property
    def is_guest(self) -> bool:
        return self.user_id is None


def build_visibility_condition(owner: OrderOwner, service_date: date) -> ColumnElement[bool]:
    """Match all of the user's orders, and the device's guest orders of `service_date`."""
    condition = build_guest_condition(owner.device_id) & (Order.service_date == service_date)
    return condition if owner.is_guest else condition | (Order.user_id == owner.user_id)


async def list_prior_orders(
    session: AsyncSession, *, owner: OrderOwner, idempotency_key: UUID | None, service_date: date
) -> list[PriorOrder]:
    """Return the orders that can prevent a new one: today's, and the one with the key."""
    rows = await execute_core_statement(
        session,
        GUEST_PRIOR_ORDERS_QUERY if owner.is_guest else USER_PRIOR_ORDERS_QUERY,
        user_id=owner.user_id,
        device_id=owner.device_id,
        idempotency_key=idempotency_key,
        service_date=service_date,
    )
    return [PriorOrder(*row) for row in rows]


async def list_visible_orders(
    session: AsyncSession, *, owner: OrderOwner, service_date: date, cursor: OrderCursor | None
) -> tuple[Sequence[Order], OrderCursor | None]:
    """Return the page that starts at `cursor`, newest first, and the next page's cursor."""
    query = (
        ORDERS_QUERY.where(build_visibility_condition(owner, service_date))
        .order_by(Order.service_date.desc(), Order.order_number.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor is not None:
        query = query.where(tuple_(Order.service_date, Order.order_number) <= cursor)
    orders = (await session.scalars(query)).all()
    if len(orders) <= PAGE_SIZE:
        return orders, None
    return orders[:-1], OrderCursor(orders[-1].service_date, orders[-1].order_number)
