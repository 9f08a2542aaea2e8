from contextlib import suppress
from datetime import datetime, time
from functools import partial
from itertools import pairwise

from hypothesis import given
from hypothesis import strategies as st

from lunchbell.clock import SchoolTime
from lunchbell.orders import transitions
from lunchbell.orders.errors import OrderError
from lunchbell.orders.models import Order
from lunchbell.schedule.schemas import MealWindow
from tests.factories import SCHOOL_TIME_ZONE

NOW = datetime.fromisoformat("2027-01-13T21:00:00Z")
SCHOOL_TIME = SchoolTime(NOW, SCHOOL_TIME_ZONE)
ALLOWED_STATUS_CHANGES = {
    ("received", "preparing"),
    ("preparing", "ready"),
    ("ready", "collected"),
    ("received", "cancelled"),
    ("ready", "no_show"),
}
ACTIONS = {
    "advance": partial(transitions.advance_status, now=NOW),
    "pay": partial(transitions.mark_paid, payment_method=None, now=NOW),
    "cancel": partial(transitions.mark_cancelled, by_staff=True, reason=None, now=NOW),
    "no_show": partial(
        transitions.mark_no_show,
        window=MealWindow.model_construct(pickup_end=time(12, 35)),
        school_time=SCHOOL_TIME,
    ),
}

action_sequences = st.lists(st.sampled_from(list(ACTIONS)), min_size=5, max_size=20)


def apply_actions(action_names):
    """Return the resulting order, and its status before and after each action."""
    order = Order(
        status="received", service_date=SCHOOL_TIME.service_date, payment_method="cash", paid=False
    )
    statuses = [order.status]
    for action_name in action_names:
        with suppress(OrderError):
            ACTIONS[action_name](order)
        statuses.append(order.status)
    return order, statuses


@given(action_sequences)
def test_any_actions_make_only_allowed_status_changes(action_names):
    _, statuses = apply_actions(action_names)

    assert {(old, new) for old, new in pairwise(statuses) if old != new} <= ALLOWED_STATUS_CHANGES


@given(action_sequences)
def test_order_is_never_paid_without_having_been_ready(action_names):
    order, statuses = apply_actions(action_names)

    assert "ready" in statuses or not order.paid
