"""Turns demo orders into rows, with the timestamps that their statuses imply."""

from collections.abc import Mapping, Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo_data import DemoOrder
from dev.seed.menu import load_items_by_name
from lunchbell.accounts.models import User
from lunchbell.clock import SchoolTime
from lunchbell.menu.models import MenuItem
from lunchbell.orders.models import Order, OrderCounter, OrderLine, OrderStatus
from lunchbell.schedule.rules import build_pickup_slots
from lunchbell.schedule.schemas import MealWindow
from lunchbell.schedule.service import get_daily_schedule

# Students prefer the earliest pickup slots.
POPULAR_SLOT_COUNT = 3
PREPARED_STATUSES = (OrderStatus.READY, OrderStatus.COLLECTED, OrderStatus.NO_SHOW)


async def seed_orders(
    session: AsyncSession,
    orders_by_date: Mapping[date, Sequence[DemoOrder]],
    school_time: SchoolTime,
) -> None:
    items = await load_items_by_name(session)
    connection = await session.connection()
    windows = (await get_daily_schedule(connection, service_date=school_time.service_date)).windows
    user_ids = {user.email: user.id for user in await session.scalars(select(User))}
    for service_date, demo_orders in orders_by_date.items():
        session.add(OrderCounter(service_date=service_date, last_order_number=len(demo_orders)))
        for order_number, demo_order in enumerate(demo_orders, start=1):
            if any(line.item_name not in items for line in demo_order.lines):
                continue
            order = build_order(demo_order, service_date, order_number, items)
            order.user_id = user_ids[demo_order.user_email] if demo_order.user_email else None
            apply_window(order, windows[order.meal_period], school_time)
            apply_status(order, demo_order, school_time.now)
            session.add(order)


def build_order(
    demo_order: DemoOrder, service_date: date, order_number: int, items: Mapping[str, MenuItem]
) -> Order:
    lines = [
        OrderLine(
            service_date=service_date,
            position=position,
            menu_item_id=items[line.item_name].id,
            name_snapshot=line.item_name,
            unit_price_cents=items[line.item_name].price_cents,
            quantity=line.quantity,
        )
        for position, line in enumerate(demo_order.lines)
    ]
    return Order(
        service_date=service_date,
        order_number=order_number,
        meal_period=demo_order.meal_period,
        first_name=demo_order.first_name,
        last_name=demo_order.last_name,
        special_request=demo_order.special_request,
        payment_method=demo_order.payment_method,
        total_cents=sum(line.unit_price_cents * line.quantity for line in lines),
        lines=lines,
    )


def apply_window(order: Order, window: MealWindow, school_time: SchoolTime) -> None:
    pickup_start, pickup_end = window.pickup_start, window.pickup_end
    if slots := build_pickup_slots(window, {})[:POPULAR_SLOT_COUNT]:
        slot = slots[order.order_number % len(slots)]
        order.pickup_slot_start = pickup_start = slot.start
        pickup_end = slot.end
    order.pickup_starts_at = school_time.resolve_instant(order.service_date, pickup_start)
    order.pickup_ends_at = school_time.resolve_instant(order.service_date, pickup_end)
    opens_at = school_time.resolve_instant(order.service_date, window.order_open)
    order.created_at = min(opens_at + timedelta(minutes=order.order_number), school_time.now)


def apply_status(order: Order, demo_order: DemoOrder, now: datetime) -> None:
    order.status = demo_order.status
    if order.status in PREPARED_STATUSES:
        ready_offset = timedelta(minutes=2 if demo_order.is_ready_late else -8)
        order.ready_at = min(order.pickup_starts_at + ready_offset, now)
    if order.status is OrderStatus.COLLECTED:
        order.collected_at = min(order.pickup_starts_at + timedelta(minutes=3), now)
        order.paid = demo_order.is_payment_recorded
        order.paid_method = order.payment_method if order.paid else None
    order.updated_at = order.collected_at or order.ready_at or order.created_at
