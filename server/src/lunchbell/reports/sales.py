"""Aggregates orders. Every query filters by an indexed service date, so history costs nothing."""

from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.clock import SchoolTime
from lunchbell.menu.models import MenuItem
from lunchbell.orders.models import (
    UNFINISHED_STATUSES,
    Order,
    OrderLine,
    OrderStatus,
    PaymentMethod,
)
from lunchbell.reports.date_range import DateRange
from lunchbell.reports.schemas import BestSeller, DailySales, SalesReport

BEST_SELLER_COUNT = 10

IS_CANCELLED = Order.status == OrderStatus.CANCELLED
IS_UNFINISHED = Order.status.in_(UNFINISHED_STATUSES)
IS_COLLECTED_UNPAID = (Order.status == OrderStatus.COLLECTED) & ~Order.paid
# An order placed after its pickup began is due when that pickup ends.
DUE_AT = case(
    (Order.created_at < Order.pickup_starts_at, Order.pickup_starts_at), else_=Order.pickup_ends_at
)


def count_orders(condition: ColumnElement[bool]) -> ColumnElement[int]:
    return func.count().filter(condition)


def sum_cents(condition: ColumnElement[bool]) -> ColumnElement[int]:
    return func.coalesce(func.sum(Order.total_cents).filter(condition), 0)


async def build_sales_report(
    session: AsyncSession, *, dates: DateRange, school_time: SchoolTime
) -> SalesReport:
    is_today = Order.service_date == school_time.service_date
    # An order that is not ready yet counts against the ratio only once it is overdue.
    is_ready_or_overdue = Order.ready_at.is_not(None) | (school_time.now > DUE_AT)
    query = select(
        count_orders(~IS_CANCELLED).label("order_count"),
        count_orders(is_today & IS_UNFINISHED).label("open_count"),
        count_orders(~is_today & IS_UNFINISHED).label("expired_count"),
        count_orders(IS_CANCELLED).label("cancelled_count"),
        count_orders(Order.status == OrderStatus.NO_SHOW).label("no_show_count"),
        count_orders(IS_COLLECTED_UNPAID).label("collected_unpaid_count"),
        sum_cents(IS_COLLECTED_UNPAID).label("collected_unpaid_cents"),
        count_orders(~IS_CANCELLED & is_ready_or_overdue).label("due_count"),
        count_orders(Order.ready_at <= DUE_AT).label("on_time_count"),
        *(sum_cents(Order.paid_method == method).label(method) for method in PaymentMethod),
    ).where(Order.service_date.between(dates.start, dates.end))
    totals = (await session.execute(query)).mappings().one()

    paid_cents_by_method = {method: totals[method] for method in PaymentMethod}
    due_count = totals["due_count"]
    return SalesReport(
        start_date=dates.start,
        end_date=dates.end,
        paid_cents=sum(paid_cents_by_method.values()),
        paid_cents_by_method=paid_cents_by_method,
        order_count=totals["order_count"],
        open_count=totals["open_count"],
        expired_count=totals["expired_count"],
        cancelled_count=totals["cancelled_count"],
        no_show_count=totals["no_show_count"],
        collected_unpaid_count=totals["collected_unpaid_count"],
        collected_unpaid_cents=totals["collected_unpaid_cents"],
        ready_on_time_ratio=totals["on_time_count"] / due_count if due_count else None,
        days=await list_daily_sales(session, dates=dates),
        best_sellers=await list_best_sellers(session, dates=dates),
    )


async def list_daily_sales(session: AsyncSession, *, dates: DateRange) -> list[DailySales]:
    rows = await session.execute(
        select(
            Order.service_date,
            count_orders(~IS_CANCELLED).label("order_count"),
            sum_cents(Order.paid.is_(True)).label("paid_cents"),
        )
        .where(Order.service_date.between(dates.start, dates.end))
        .group_by(Order.service_date)
    )
    sales_by_date = {row.service_date: DailySales.model_validate(row) for row in rows}
    return [
        sales_by_date.get(day) or DailySales(service_date=day, order_count=0, paid_cents=0)
        for day in dates.list_dates()
    ]


async def list_best_sellers(session: AsyncSession, *, dates: DateRange) -> list[BestSeller]:
    """Rank items under their current name, or under a recorded one if they were deleted."""
    cancelled_order_ids = select(Order.id).where(
        IS_CANCELLED, Order.service_date.between(dates.start, dates.end)
    )
    sales = (
        select(
            OrderLine.menu_item_id,
            func.max(OrderLine.name_snapshot).label("name_snapshot"),
            func.sum(OrderLine.quantity).label("quantity"),
        )
        .where(
            OrderLine.service_date.between(dates.start, dates.end),
            OrderLine.order_id.not_in(cancelled_order_ids),
        )
        .group_by(OrderLine.menu_item_id)
        .subquery()
    )
    name = func.coalesce(MenuItem.name, sales.c.name_snapshot).label("name")
    rows = await session.execute(
        select(sales.c.menu_item_id, name, sales.c.quantity)
        .outerjoin_from(sales, MenuItem, MenuItem.id == sales.c.menu_item_id)
        .order_by(sales.c.quantity.desc(), name)
        .limit(BEST_SELLER_COUNT)
    )
    return [BestSeller.model_validate(row) for row in rows]
