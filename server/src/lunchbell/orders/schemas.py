from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    Field,
    StrictBool,
    ValidationInfo,
    field_validator,
    model_validator,
)

from lunchbell.orders.models import OrderStatus, PaymentMethod
from lunchbell.schedule.models import MealPeriod
from lunchbell.schemas import (
    MAX_PRICE_CENTS,
    ApiModel,
    NormalizedText,
    PersonName,
    PriceCents,
    TimeOfDay,
)

MAX_LINE_QUANTITY = 10
MAX_ORDER_QUANTITY = 20
MAX_BULK_ORDER_COUNT = 800


def convert_to_school_zone(instant: datetime, info: ValidationInfo) -> datetime:
    return instant.astimezone(info.context["time_zone"]) if info.context else instant


SchoolInstant = Annotated[datetime, AfterValidator(convert_to_school_zone)]
OrderNote = Annotated[str, Field(max_length=140), NormalizedText]
TotalCents = Annotated[int, Field(ge=0, le=MAX_ORDER_QUANTITY * MAX_PRICE_CENTS, strict=True)]


class OrderLineCreate(ApiModel):
    menu_item_id: UUID
    quantity: Annotated[int, Field(ge=1, le=MAX_LINE_QUANTITY, strict=True)]
    unit_price_cents: PriceCents


class OrderCreate(ApiModel):
    lines: Annotated[list[OrderLineCreate], Field(min_length=1, max_length=MAX_ORDER_QUANTITY)]
    first_name: PersonName
    last_name: PersonName
    meal_period: MealPeriod
    payment_method: PaymentMethod
    special_request: OrderNote | None = None
    pickup_slot_start: TimeOfDay | None = None
    confirm_price_change: StrictBool = False
    confirmed_total_cents: TotalCents | None = None

    @field_validator("lines")
    @classmethod
    def validate_lines(cls, lines: list[OrderLineCreate]) -> list[OrderLineCreate]:
        if len({line.menu_item_id for line in lines}) < len(lines):
            raise ValueError("each menuItemId may appear only once")
        total_quantity = sum(line.quantity for line in lines)
        if total_quantity > MAX_ORDER_QUANTITY:
            raise ValueError(
                f"total quantity ({total_quantity}) must be at most {MAX_ORDER_QUANTITY}"
            )
        return lines

    @model_validator(mode="after")
    def validate_confirmation(self) -> Self:
        if self.confirm_price_change and self.confirmed_total_cents is None:
            raise ValueError("confirmPriceChange requires confirmedTotalCents")
        return self


class OrderLine(ApiModel):
    menu_item_id: UUID
    name_snapshot: str
    unit_price_cents: int
    quantity: int


class Order(ApiModel):
    """Every instant carries the school's UTC offset."""

    id: UUID
    order_number: int
    service_date: date
    meal_period: MealPeriod
    status: OrderStatus
    first_name: str
    last_name: str
    special_request: str
    payment_method: PaymentMethod
    paid: bool
    paid_method: PaymentMethod | None
    total_cents: int
    lines: list[OrderLine]
    user_id: UUID | None
    pickup_slot_start: TimeOfDay | None
    pickup_starts_at: SchoolInstant
    pickup_ends_at: SchoolInstant
    cancelled_by_staff: bool
    cancellation_reason: str | None
    idempotency_key: UUID | None
    created_at: SchoolInstant
    updated_at: SchoolInstant
    ready_at: SchoolInstant | None
    collected_at: SchoolInstant | None


class OrderPage(ApiModel):
    orders: list[Order]
    next_cursor: str | None


class StaffOrderList(ApiModel):
    orders: list[Order]


class OrderAdvanceRequest(ApiModel):
    expected_status: OrderStatus
    mark_paid: StrictBool = False
    payment_method: PaymentMethod | None = None


class OrderPaymentRequest(ApiModel):
    payment_method: PaymentMethod | None = None


class OrderCancellationRequest(ApiModel):
    reason: OrderNote | None = None


class BulkAction(StrEnum):
    ADVANCE = "advance"
    NO_SHOW = "no_show"
    CANCEL = "cancel"


class BulkOrderEntry(ApiModel):
    id: UUID
    expected_status: OrderStatus


class BulkOrderRequest(ApiModel):
    action: BulkAction
    orders: Annotated[list[BulkOrderEntry], Field(max_length=MAX_BULK_ORDER_COUNT)]
    reason: OrderNote | None = None

    @field_validator("orders")
    @classmethod
    def validate_orders(cls, orders: list[BulkOrderEntry]) -> list[BulkOrderEntry]:
        if len({order.id for order in orders}) < len(orders):
            raise ValueError("each id may appear only once")
        return orders


class SkippedOrder(ApiModel):
    """`orderNumber` and `status` are null when no order has the `id`."""

    id: UUID
    order_number: int | None
    status: OrderStatus | None


class BulkOrderResult(ApiModel):
    updated: list[Order]
    skipped: list[SkippedOrder]
