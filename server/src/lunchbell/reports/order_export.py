"""Lists orders as spreadsheet rows, in the manager's words and the school's time zone."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from itertools import chain
from zoneinfo import ZoneInfo

from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.engine import RowMapping
from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.csv_export import format_cents
from lunchbell.orders.models import Order, OrderLine, PaymentMethod
from lunchbell.reports.date_range import DateRange

HEADER = (
    "Date",
    "Order number",
    "Meal period",
    "Status",
    "First name",
    "Last name",
    "Items",
    "Total",
    "Paid",
    "Paid by",
    "Payment chosen",
    "Ordered at",
    "Pickup time",
    "Ready at",
    "Collected at",
    "Special request",
    "Cancellation reason",
)
PAYMENT_METHOD_LABELS = {
    PaymentMethod.CASH: "Cash",
    PaymentMethod.CARD: "Credit card",
    PaymentMethod.STUDENT_ID: "Student ID",
}
FETCH_BATCH_SIZE = 1000


async def load_order_rows(
    session: AsyncSession, *, dates: DateRange, time_zone: ZoneInfo
) -> Iterable[Sequence[str]]:
    """Return the header and a row for each order. The rows are formatted lazily."""
    line_text = func.concat(OrderLine.quantity, " × ", OrderLine.name_snapshot)
    items_text = (
        select(func.string_agg(line_text, aggregate_order_by(literal(", "), OrderLine.position)))
        .where(OrderLine.order_id == Order.id)
        .scalar_subquery()
    )
    result = await session.stream(
        select(Order.__table__, items_text.label("items_text"))
        .where(Order.service_date.between(dates.start, dates.end))
        .order_by(Order.service_date, Order.order_number)
    )
    # Fetched in batches, so that a year of orders does not stall other requests.
    batches = [batch async for batch in result.mappings().partitions(FETCH_BATCH_SIZE)]
    return chain([HEADER], (format_order(order, time_zone) for batch in batches for order in batch))


def format_order(order: RowMapping, time_zone: ZoneInfo) -> Sequence[str]:
    return (
        order["service_date"].isoformat(),
        str(order["order_number"]),
        order["meal_period"].capitalize(),
        order["status"].replace("_", "-").capitalize(),
        order["first_name"],
        order["last_name"],
        order["items_text"],
        format_cents(order["total_cents"]),
        format_cents(order["total_cents"] if order["paid"] else 0),
        PAYMENT_METHOD_LABELS.get(order["paid_method"], ""),
        PAYMENT_METHOD_LABELS[order["payment_method"]],
        format_time(order["created_at"], time_zone),
        format_time(order["pickup_starts_at"], time_zone),
        format_time(order["ready_at"], time_zone),
        format_time(order["collected_at"], time_zone),
        order["special_request"],
        order["cancellation_reason"] or "",
    )


def format_time(instant: datetime | None, time_zone: ZoneInfo) -> str:
    return instant.astimezone(time_zone).time().isoformat("minutes") if instant else ""
