"""Which orders belong to a student."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.orders.models import Order
from lunchbell.orders.pagination import PAGE_SIZE, OrderCursor
from lunchbell.orders.queries import ORDERS_QUERY


def build_guest_condition(device_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    return Order.user_id.is_(None) & (Order.device_id == device_id)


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
