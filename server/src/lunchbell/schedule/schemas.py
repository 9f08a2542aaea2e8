from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from lunchbell.schedule.models import MealPeriod
from lunchbell.schemas import ApiModel, BoundedDate, NormalizedText, TimeOfDay


class MealWindow(ApiModel):
    period: MealPeriod
    order_open: TimeOfDay
    order_cutoff: TimeOfDay
    pickup_start: TimeOfDay
    pickup_end: TimeOfDay
    slot_minutes: int | None
    slot_capacity: int | None


class MealWindowUpdate(ApiModel):
    order_open: TimeOfDay
    order_cutoff: TimeOfDay
    pickup_start: TimeOfDay
    pickup_end: TimeOfDay
    slot_minutes: Annotated[int, Field(ge=1, le=60, strict=True)] | None = None
    slot_capacity: Annotated[int, Field(ge=1, le=2000, strict=True)] | None = None


class ClosedDayCreate(ApiModel):
    start_date: BoundedDate
    end_date: BoundedDate
    reason: Annotated[str, Field(min_length=1, max_length=80), NormalizedText]


class ClosedDay(ApiModel):
    id: UUID
    start_date: date
    end_date: date
    reason: str


class ClosedDayList(ApiModel):
    closed_days: list[ClosedDay]


class OrderingSettings(ApiModel):
    paused: bool
    guest_orders_allowed: bool


class OrderingSettingsUpdate(ApiModel):
    paused: StrictBool | None = None
    guest_orders_allowed: StrictBool | None = None


class ClosureKind(StrEnum):
    WEEKEND = "weekend"
    CLOSED_DAY = "closed_day"
    PAUSED = "paused"


class Closure(ApiModel):
    kind: ClosureKind
    reason: str | None


class NextOpening(ApiModel):
    service_date: date
    period: MealPeriod
    opens_at: datetime


class PickupSlot(ApiModel):
    start: TimeOfDay
    end: TimeOfDay
    remaining_capacity: int


class PeriodAvailability(ApiModel):
    period: MealPeriod
    is_open: bool
    opens_at: datetime
    closes_at: datetime
    pickup_starts_at: datetime
    pickup_ends_at: datetime
    slots: list[PickupSlot]


class Availability(ApiModel):
    """Every instant carries the school's UTC offset."""

    server_time: datetime
    service_date: date
    service_date_ends_at: datetime
    week_start: date
    closure: Closure | None
    next_opening: NextOpening | None
    guest_orders_allowed: bool
    periods: list[PeriodAvailability]
    remaining_stock: dict[UUID, int]
