from collections.abc import Mapping
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.clock import SchoolTime
from lunchbell.locks import acquire_locks
from lunchbell.orders import rules
from lunchbell.orders.errors import ClosedError, IdempotencyConflictError, SignInRequiredError
from lunchbell.orders.events import build_order_events
from lunchbell.orders.insertion import ColumnValues, insert_order
from lunchbell.orders.items import get_orderable_items
from lunchbell.orders.models import OrderStatus
from lunchbell.orders.owner import OrderOwner, list_prior_orders
from lunchbell.orders.queries import get_order
from lunchbell.orders.reservations import reserve_capacity
from lunchbell.orders.schemas import Order, OrderCreate
from lunchbell.orders.serializers import serialize_order
from lunchbell.schedule.rules import is_period_open
from lunchbell.schedule.schemas import MealWindow, PickupSlot
from lunchbell.schedule.service import get_daily_schedule


class OrderAttempt(NamedTuple):
    request: OrderCreate
    owner: OrderOwner
    idempotency_key: UUID | None
    school_time: SchoolTime


class CreationResult(NamedTuple):
    order: Order
    is_replay: bool


async def create_order(session: AsyncSession, attempt: OrderAttempt) -> CreationResult:
    request, owner, idempotency_key, school_time = attempt
    await acquire_locks(session, f"owner:{owner.user_id or owner.device_id}")
    prior_orders = await list_prior_orders(
        session, owner=owner, idempotency_key=idempotency_key, service_date=school_time.service_date
    )
    for prior_order in prior_orders:
        if idempotency_key is not None and prior_order.idempotency_key == idempotency_key:
            return await replay_order(session, attempt, order_id=prior_order.id)

    window = await require_open_window(session, attempt)
    rules.validate_order_limit(owner, request.meal_period, daily_orders=prior_orders)
    items = await require_orderable_items(session, attempt)
    slot = await reserve_capacity(
        session, request=request, items=items, window=window, school_time=school_time
    )

    values = build_order_values(attempt, items, window, slot)
    lines = build_line_values(request, items)
    order_number = await insert_order(session, values, lines, events=build_order_events([owner]))
    order = serialize_order(
        values | {"order_number": order_number, "lines": lines}, school_time.time_zone
    )
    return CreationResult(order, is_replay=False)


async def replay_order(
    session: AsyncSession, attempt: OrderAttempt, *, order_id: UUID
) -> CreationResult:
    stored_order = await get_order(session, order_id=order_id)
    order = serialize_order(stored_order, attempt.school_time.time_zone)
    if not rules.is_same_request(stored_order, attempt.request, attempt.school_time.service_date):
        raise IdempotencyConflictError(order)
    return CreationResult(order, is_replay=True)


async def require_open_window(session: AsyncSession, attempt: OrderAttempt) -> MealWindow:
    meal_period = attempt.request.meal_period
    schedule = await get_daily_schedule(session, service_date=attempt.school_time.service_date)
    if not is_period_open(schedule, meal_period, attempt.school_time):
        raise ClosedError(meal_period)
    if attempt.owner.is_guest and not schedule.guest_orders_allowed:
        raise SignInRequiredError
    return schedule.windows[meal_period]


async def require_orderable_items(
    session: AsyncSession, attempt: OrderAttempt
) -> dict[UUID, rules.OrderableItem]:
    item_ids = [line.menu_item_id for line in attempt.request.lines]
    items = await get_orderable_items(session, item_ids=item_ids, school_time=attempt.school_time)
    rules.validate_items(attempt.request, items)
    rules.validate_prices(attempt.request, items)
    return items


def build_order_values(
    attempt: OrderAttempt,
    items: Mapping[UUID, rules.OrderableItem],
    window: MealWindow,
    slot: PickupSlot | None,
) -> ColumnValues:
    request, owner, idempotency_key, school_time = attempt
    pickup_start = slot.start if slot else window.pickup_start
    pickup_end = slot.end if slot else window.pickup_end
    return {
        "id": uuid4(),
        "service_date": school_time.service_date,
        "meal_period": request.meal_period,
        "status": OrderStatus.RECEIVED,
        "user_id": owner.user_id,
        # A user's order has no device, so it can never become that phone's guest order.
        "device_id": owner.device_id if owner.is_guest else None,
        "idempotency_key": idempotency_key,
        "first_name": request.first_name,
        "last_name": request.last_name,
        "special_request": request.special_request or "",
        "total_cents": rules.calculate_total_cents(request, items),
        "payment_method": request.payment_method,
        "paid": False,
        "paid_method": None,
        "pickup_slot_start": slot.start if slot else None,
        "pickup_starts_at": school_time.resolve_instant_today(pickup_start),
        "pickup_ends_at": school_time.resolve_instant_today(pickup_end),
        "cancelled_by_staff": False,
        "cancellation_reason": None,
        "created_at": school_time.now,
        "updated_at": school_time.now,
        "ready_at": None,
        "collected_at": None,
    }


def build_line_values(
    request: OrderCreate, items: Mapping[UUID, rules.OrderableItem]
) -> list[ColumnValues]:
    return [
        {
            "position": position,
            "menu_item_id": line.menu_item_id,
            "name_snapshot": items[line.menu_item_id].name,
            "unit_price_cents": items[line.menu_item_id].price_cents,
            "quantity": line.quantity,
        }
        for position, line in enumerate(request.lines)
    ]
