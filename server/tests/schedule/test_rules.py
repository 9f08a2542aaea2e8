from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

from hypothesis import given
from hypothesis import strategies as st

from lunchbell.clock import SchoolTime
from lunchbell.schedule.models import ClosedDay, MealPeriod
from lunchbell.schedule.rules import (
    DailySchedule,
    build_pickup_slots,
    find_next_service_date,
    is_period_open,
)
from lunchbell.schedule.schemas import MealWindow

ZONE_NAMES = ["America/Los_Angeles", "Pacific/Honolulu", "Asia/Kolkata", "Australia/Lord_Howe"]

times_of_day = st.times().map(lambda time_of_day: time_of_day.replace(microsecond=0))
dates = st.dates(date(2027, 1, 1), date(2027, 2, 28))
school_times = st.builds(
    SchoolTime,
    now=st.integers(1_700_000_000, 2_000_000_000).map(
        lambda seconds: datetime.fromtimestamp(seconds, UTC)
    ),
    time_zone=st.sampled_from(ZONE_NAMES).map(ZoneInfo),
)


def build_range_strategy(values):
    return st.lists(values, min_size=2, max_size=2, unique=True).map(sorted)


@st.composite
def generate_windows(draw):
    pickup_start, pickup_end = draw(build_range_strategy(times_of_day))
    return MealWindow.model_construct(
        pickup_start=pickup_start,
        pickup_end=pickup_end,
        slot_minutes=draw(st.integers(1, 60)),
        slot_capacity=1000,
    )


@given(school_times, build_range_strategy(st.times(min_value=time(4, 0))))
def test_period_is_open_by_school_wall_clock(school_time, ordering_times):
    order_open, order_cutoff = ordering_times
    window = MealWindow.model_construct(order_open=order_open, order_cutoff=order_cutoff)
    schedule = DailySchedule({MealPeriod.LUNCH: window}, closure=None, guest_orders_allowed=True)
    wall_time = school_time.now.astimezone(school_time.time_zone).time()

    is_open = is_period_open(schedule, MealPeriod.LUNCH, school_time)

    assert is_open == (order_open <= wall_time < order_cutoff)


@given(dates, st.lists(build_range_strategy(dates), max_size=5))
def test_next_service_date_is_first_weekday_that_is_not_closed(today, date_ranges):
    candidates = {today + timedelta(days=offset) for offset in range(1, 90)}
    for start_date, end_date in date_ranges:
        candidates = {day for day in candidates if day < start_date or day > end_date}
    closed_days = [ClosedDay(start_date=start, end_date=end) for start, end in date_ranges]

    service_date = find_next_service_date(today, closed_days)

    assert service_date == min(day for day in candidates if day.weekday() < 5)


@given(generate_windows())
def test_slots_cover_pickup_window_without_gap_or_overlap(window):
    slots = build_pickup_slots(window, {})

    assert (slots[0].start, slots[-1].end) == (window.pickup_start, window.pickup_end)
    assert all(slot.end == next_slot.start for slot, next_slot in pairwise(slots))


@given(generate_windows(), st.dictionaries(times_of_day, st.integers(1, 100), max_size=10))
def test_each_order_in_pickup_window_counts_against_one_slot(window, order_counts):
    expected_count = sum(
        count
        for start, count in order_counts.items()
        if window.pickup_start <= start < window.pickup_end
    )

    slots = build_pickup_slots(window, order_counts)

    assert sum(window.slot_capacity - slot.remaining_capacity for slot in slots) == expected_count
