"""The checks that a new order must pass. No database access."""

from collections.abc import Mapping, Sequence
from datetime import date, time
from typing import NamedTuple
from uuid import UUID

from lunchbell.orders.errors import (
    InsufficientStockError,
    MealPeriodMismatchError,
    OrderLimitError,
    PriceChangedError,
    SlotFullError,
    SoldOutError,
)
from lunchbell.orders.models import UNFINISHED_STATUSES
from lunchbell.orders.owner import OrderOwner
from lunchbell.orders.preconditions import PriorOrder
from lunchbell.orders.schemas import Order, OrderCreate
from lunchbell.schedule.models import MealPeriod
from lunchbell.schedule.schemas import PickupSlot

MAX_OPEN_GUEST_ORDERS = 2


class OrderableItem(NamedTuple):
    id: UUID
    name: str
    price_cents: int
    meal_periods: list[MealPeriod]
    daily_stock: int | None


def get_quantities(order: Order | OrderCreate) -> dict[UUID, int]:
    return {line.menu_item_id: line.quantity for line in order.lines}


def is_same_request(order: Order, request: OrderCreate, service_date: date) -> bool:
    """Tell whether `request`, sent on `service_date`, asks for what `order` already holds."""
    return (
        order.service_date == service_date
        and get_quantities(order) == get_quantities(request)
        and order.first_name == request.first_name
        and order.last_name == request.last_name
        and order.meal_period == request.meal_period
        and order.payment_method == request.payment_method
        and order.special_request == (request.special_request or "")
        and request.pickup_slot_start in (None, order.pickup_slot_start)
    )


def validate_order_limit(
    owner: OrderOwner, meal_period: MealPeriod, daily_orders: Sequence[PriorOrder]
) -> None:
    open_order_periods = [
        order.meal_period
        for order in daily_orders
        if order.user_id == owner.user_id and order.status in UNFINISHED_STATUSES
    ]
    if owner.is_guest and len(open_order_periods) >= MAX_OPEN_GUEST_ORDERS:
        raise OrderLimitError(f"A guest may have at most {MAX_OPEN_GUEST_ORDERS} open orders")
    if not owner.is_guest and meal_period in open_order_periods:
        raise OrderLimitError(f"A user may have only 1 open {meal_period} order a day")


def validate_items(request: OrderCreate, items: Mapping[UUID, OrderableItem]) -> None:
    item_ids = [line.menu_item_id for line in request.lines]
    sold_out_ids = [item_id for item_id in item_ids if item_id not in items]
    if sold_out_ids:
        raise SoldOutError(sold_out_ids)
    mismatched_ids = [
        item_id for item_id in item_ids if request.meal_period not in items[item_id].meal_periods
    ]
    if mismatched_ids:
        raise MealPeriodMismatchError(mismatched_ids, request.meal_period)


def calculate_total_cents(request: OrderCreate, items: Mapping[UUID, OrderableItem]) -> int:
    return sum(items[line.menu_item_id].price_cents * line.quantity for line in request.lines)


def validate_prices(request: OrderCreate, items: Mapping[UUID, OrderableItem]) -> None:
    total_cents = calculate_total_cents(request, items)
    unit_prices = {item.id: item.price_cents for item in items.values()}
    if request.confirm_price_change:
        is_accepted = request.confirmed_total_cents == total_cents
    else:
        is_accepted = all(
            line.unit_price_cents == unit_prices[line.menu_item_id] for line in request.lines
        )
    if not is_accepted:
        raise PriceChangedError(total_cents, unit_prices)


def validate_stock(quantities: Mapping[UUID, int], remaining_stock: Mapping[UUID, int]) -> None:
    insufficient_stock = {
        item_id: count for item_id, count in remaining_stock.items() if count < quantities[item_id]
    }
    sold_out_ids = [item_id for item_id, count in insufficient_stock.items() if count == 0]
    if sold_out_ids:
        raise SoldOutError(sold_out_ids)
    if insufficient_stock:
        raise InsufficientStockError(insufficient_stock)


def select_pickup_slot(
    slots: Sequence[PickupSlot], requested_start: time | None
) -> PickupSlot | None:
    """Return the requested slot, or else the earliest with room. None means that slots are off."""
    if not slots and requested_start is None:
        return None
    available_slots = [slot for slot in slots if slot.remaining_capacity > 0]
    if not available_slots:
        raise SlotFullError(None)
    if requested_start is None:
        return available_slots[0]
    # When every later slot is full, the nearest earlier one is offered.
    slot = next(
        (slot for slot in available_slots if slot.start >= requested_start), available_slots[-1]
    )
    if slot.start != requested_start:
        raise SlotFullError(slot.start)
    return slot
