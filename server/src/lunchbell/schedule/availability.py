from datetime import time
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncConnection

from lunchbell.clock import Clock, SchoolTime
from lunchbell.orders.capacity import get_remaining_stock, list_pickup_slots
from lunchbell.schedule.models import MealPeriod
from lunchbell.schedule.rules import ONE_DAY, DailySchedule, find_next_opening, is_period_open
from lunchbell.schedule.schemas import Availability, PeriodAvailability
from lunchbell.schedule.service import get_daily_schedule, list_closed_days


async def build_availability(
    connection: AsyncConnection, *, clock: Clock, time_zone: ZoneInfo
) -> Availability:
    school_time = SchoolTime(clock.get_time(), time_zone)
    service_date = school_time.service_date
    schedule = await get_daily_schedule(connection, service_date=service_date)
    closed_days = await list_closed_days(connection, from_date=service_date)
    return Availability(
        server_time=school_time.now.astimezone(school_time.time_zone),
        service_date=service_date,
        service_date_ends_at=school_time.resolve_instant(service_date + ONE_DAY, time.min),
        week_start=school_time.week_start,
        closure=schedule.closure,
        next_opening=find_next_opening(schedule, closed_days, school_time),
        guest_orders_allowed=schedule.guest_orders_allowed,
        periods=[
            await build_period_availability(connection, schedule, period, school_time)
            for period in MealPeriod
        ],
        remaining_stock=await get_remaining_stock(connection, service_date=service_date),
    )


async def build_period_availability(
    connection: AsyncConnection,
    schedule: DailySchedule,
    period: MealPeriod,
    school_time: SchoolTime,
) -> PeriodAvailability:
    window = schedule.windows[period]
    return PeriodAvailability(
        period=period,
        is_open=is_period_open(schedule, period, school_time),
        opens_at=school_time.resolve_instant_today(window.order_open),
        closes_at=school_time.resolve_instant_today(window.order_cutoff),
        pickup_starts_at=school_time.resolve_instant_today(window.pickup_start),
        pickup_ends_at=school_time.resolve_instant_today(window.pickup_end),
        slots=await list_pickup_slots(connection, window=window, school_time=school_time),
    )
