from datetime import time

from hypothesis import given
from hypothesis import strategies as st

from lunchbell.orders.errors import SlotFullError
from lunchbell.orders.rules import select_pickup_slot
from lunchbell.schedule.schemas import PickupSlot

requested_starts = st.none() | st.builds(time, st.just(12), st.integers(0, 10))


def build_slots(remaining_capacities):
    return [
        PickupSlot(start=time(12, minute), end=time(12, minute + 1), remaining_capacity=capacity)
        for minute, capacity in enumerate(remaining_capacities)
    ]


@given(st.lists(st.integers(0, 1), max_size=8).filter(any).map(build_slots), requested_starts)
def test_accepted_or_offered_slot_always_has_room(slots, requested_start):
    try:
        slot = select_pickup_slot(slots, requested_start)
    except SlotFullError as error:
        slot = select_pickup_slot(slots, error.body.next_slot_start)

    assert slot.remaining_capacity == 1
