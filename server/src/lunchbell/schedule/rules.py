"""When ordering is open, and how a pickup window divides into slots. No database access."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from lunchbell.clock import SchoolTime
from lunchbell.errors import InvalidRequestError
from lunchbell.schedule.models import MealPeriod
from lunchbell.schedule.schemas import (
    ClosedDay,
    Closure,
    ClosureKind,
    MealWindow,
    MealWindowUpdate,
    NextOpening,
    PickupSlot,
)

ISO_FRIDAY = 5
ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class DailySchedule:
    """What decides whether an order can be created on one service date."""

    windows: Mapping[MealPeriod, MealWindow]
    closure: Closure | None
    guest_orders_allowed: bool


def is_weekend(day: date) -> bool:
    return day.isoweekday() > ISO_FRIDAY


def get_closure(
    service_date: date, *, closed_day_reason: str | None, paused_date: date | None
) -> Closure | None:
    if closed_day_reason is not None:
        return Closure(kind=ClosureKind.CLOSED_DAY, reason=closed_day_reason)
    if is_weekend(service_date):
        return Closure(kind=ClosureKind.WEEKEND, reason=None)
    if paused_date == service_date:
        return Closure(kind=ClosureKind.PAUSED, reason=None)
    return None


def is_period_open(schedule: DailySchedule, period: MealPeriod, school_time: SchoolTime) -> bool:
    window = schedule.windows[period]
    opens_at = school_time.resolve_instant_today(window.order_open)
    closes_at = school_time.resolve_instant_today(window.order_cutoff)
    return schedule.closure is None and opens_at <= school_time.now < closes_at


def find_next_service_date(after_date: date, closed_days: Sequence[ClosedDay]) -> date:
    day = after_date + ONE_DAY
    while is_weekend(day) or any(
        closed_day.start_date <= day <= closed_day.end_date for closed_day in closed_days
    ):
        day += ONE_DAY
    return day


def find_next_opening(
    schedule: DailySchedule, closed_days: Sequence[ClosedDay], school_time: SchoolTime
) -> NextOpening:
    service_date = find_next_service_date(school_time.service_date, closed_days)
    period = min(MealPeriod, key=lambda period: schedule.windows[period].order_open)
    opens_at = school_time.resolve_instant(service_date, schedule.windows[period].order_open)
    return NextOpening(service_date=service_date, period=period, opens_at=opens_at)


def build_pickup_slots(window: MealWindow, order_counts: Mapping[time, int]) -> list[PickupSlot]:
    """Divide the pickup window into slots, of which the last may be shorter.

    `order_counts` maps a slot start to its number of orders. An order created before the window
    changed counts against the slot that now contains its start.
    """
    if window.slot_minutes is None or window.slot_capacity is None:
        return []
    slots = []
    start = window.pickup_start
    while start < window.pickup_end:
        end = add_minutes(start, window.slot_minutes, maximum=window.pickup_end)
        order_count = sum(
            count for order_start, count in order_counts.items() if start <= order_start < end
        )
        remaining_capacity = max(window.slot_capacity - order_count, 0)
        slots.append(PickupSlot(start=start, end=end, remaining_capacity=remaining_capacity))
        start = end
    return slots


def add_minutes(time_of_day: time, minutes: int, *, maximum: time) -> time:
    result = datetime.combine(date.min, time_of_day) + timedelta(minutes=minutes)
    return min(result, datetime.combine(date.min, maximum)).time()


def validate_window(window: MealWindowUpdate) -> None:
    messages_by_field = {}
    if window.order_cutoff <= window.order_open:
        messages_by_field["orderCutoff"] = f"must be after orderOpen ({window.order_open})"
    elif window.order_cutoff > window.pickup_end:
        messages_by_field["orderCutoff"] = f"must not be after pickupEnd ({window.pickup_end})"
    if window.pickup_end <= window.pickup_start:
        messages_by_field["pickupEnd"] = f"must be after pickupStart ({window.pickup_start})"
    if window.slot_minutes is None and window.slot_capacity is not None:
        messages_by_field["slotMinutes"] = "is required with slotCapacity"
    if window.slot_capacity is None and window.slot_minutes is not None:
        messages_by_field["slotCapacity"] = "is required with slotMinutes"
    if messages_by_field:
        raise InvalidRequestError(messages_by_field)
