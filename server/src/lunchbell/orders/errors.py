from datetime import datetime, time
from uuid import UUID

from lunchbell import error_bodies as bodies
from lunchbell.errors import ConflictError, NotFoundError
from lunchbell.orders.models import OrderStatus
from lunchbell.orders.schemas import Order
from lunchbell.schedule.models import MealPeriod


class OrderNotFoundError(NotFoundError):
    def __init__(self, order_id: UUID) -> None:
        super().__init__(f"Order {order_id} does not exist")


class OrderError(ConflictError):
    """An ordering rule rejects the request."""


class ClosedError(OrderError):
    def __init__(self, meal_period: MealPeriod) -> None:
        message = f"Ordering for {meal_period} has closed"
        super().__init__(bodies.ClosedBody(message=message, meal_period=meal_period))


class SignInRequiredError(OrderError):
    def __init__(self) -> None:
        super().__init__(bodies.SignInRequiredBody(message="Guest orders are not allowed"))


class OrderLimitError(OrderError):
    def __init__(self, message: str) -> None:
        super().__init__(bodies.LimitBody(message=message))


class SoldOutError(OrderError):
    def __init__(self, menu_item_ids: list[UUID]) -> None:
        message = "The items in menuItemIds are no longer available"
        super().__init__(bodies.SoldOutBody(message=message, menu_item_ids=menu_item_ids))


class MealPeriodMismatchError(OrderError):
    def __init__(self, menu_item_ids: list[UUID], meal_period: MealPeriod) -> None:
        message = f"The items in menuItemIds are not served at {meal_period}"
        super().__init__(
            bodies.MealPeriodMismatchBody(message=message, menu_item_ids=menu_item_ids)
        )


class PriceChangedError(OrderError):
    def __init__(self, total_cents: int, unit_prices: dict[UUID, int]) -> None:
        message = f"Prices have changed; confirm the new totalCents ({total_cents})"
        super().__init__(
            bodies.PriceChangedBody(
                message=message, total_cents=total_cents, unit_prices=unit_prices
            )
        )


class InsufficientStockError(OrderError):
    def __init__(self, remaining_stock: dict[UUID, int]) -> None:
        message = "The ordered quantity exceeds remainingStock"
        super().__init__(
            bodies.InsufficientStockBody(message=message, remaining_stock=remaining_stock)
        )


class SlotFullError(OrderError):
    def __init__(self, next_slot_start: time | None) -> None:
        message = "The pickup slot is full or no longer exists"
        super().__init__(bodies.SlotFullBody(message=message, next_slot_start=next_slot_start))


class IdempotencyConflictError(OrderError):
    def __init__(self, order: Order) -> None:
        message = f"The Idempotency-Key already created order {order.id} from a different request"
        super().__init__(bodies.IdempotencyConflictBody(message=message, order=order))


class StatusConflictError(OrderError):
    def __init__(self, status: OrderStatus) -> None:
        message = f"The order's status ({status}) does not allow this change"
        super().__init__(bodies.StatusConflictBody(message=message, status=status))


class PickupNotEndedError(OrderError):
    def __init__(self, pickup_ends_at: datetime) -> None:
        message = f"Pickup does not end until {pickup_ends_at.isoformat()}"
        super().__init__(bodies.PickupNotEndedBody(message=message))
