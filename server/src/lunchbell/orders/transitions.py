"""An order's status and payment changes. Each raises before it changes anything."""

from datetime import datetime

from lunchbell.clock import SchoolTime
from lunchbell.orders.errors import PickupNotEndedError, StatusConflictError
from lunchbell.orders.models import Order, OrderStatus, PaymentMethod
from lunchbell.schedule.schemas import MealWindow

NEXT_STATUS = {
    OrderStatus.RECEIVED: OrderStatus.PREPARING,
    OrderStatus.PREPARING: OrderStatus.READY,
    OrderStatus.READY: OrderStatus.COLLECTED,
}


def require_status(order: Order, *allowed_statuses: OrderStatus) -> None:
    if order.status not in allowed_statuses:
        raise StatusConflictError(order.status)


def advance_status(order: Order, *, now: datetime) -> None:
    require_status(order, *NEXT_STATUS)
    order.status = NEXT_STATUS[order.status]
    order.updated_at = now
    if order.status == OrderStatus.READY:
        order.ready_at = now
    elif order.status == OrderStatus.COLLECTED:
        order.collected_at = now


def mark_paid(order: Order, *, payment_method: PaymentMethod | None, now: datetime) -> None:
    require_status(order, OrderStatus.READY, OrderStatus.COLLECTED)
    order.paid = True
    order.paid_method = payment_method or order.paid_method or order.payment_method
    order.updated_at = now


def mark_cancelled(order: Order, *, by_staff: bool, reason: str | None, now: datetime) -> None:
    require_status(order, OrderStatus.RECEIVED)
    order.status = OrderStatus.CANCELLED
    order.cancelled_by_staff = by_staff
    order.cancellation_reason = reason or None
    order.updated_at = now


def mark_no_show(order: Order, *, window: MealWindow, school_time: SchoolTime) -> None:
    require_status(order, OrderStatus.READY)
    pickup_ends_at = school_time.resolve_instant(order.service_date, window.pickup_end)
    if school_time.now < pickup_ends_at:
        raise PickupNotEndedError(pickup_ends_at)
    order.status = OrderStatus.NO_SHOW
    order.updated_at = school_time.now
