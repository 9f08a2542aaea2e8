from collections.abc import Mapping
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.clock import SchoolTime
from lunchbell.locks import acquire_locks
from lunchbell.orders import rules
from lunchbell.orders.errors import ClosedError, IdempotencyConflictError, SignInRequiredError
from lunchbell.orders.events import publish_order_events
from lunchbell.orders.insertion import insert_order
from lunchbell.orders.items import get_orderable_items
from lunchbell.orders.models import Order, OrderLine, OrderStatus
from lunchbell.orders.owner import OrderOwner, find_idempotent_order_id, list_open_order_periods
from lunchbell.orders.queries import get_order
from lunchbell.orders.reservations import reserve_capacity
from lunchbell.orders.schemas import OrderCreate
from lunchbell.orders.serializers import serialize_order
from lunchbell.schedule.models import MealWindow
from lunchbell.schedule.rules import is_period_open
from lunchbell.schedule.schemas import PickupSlot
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
    await acquire_locks(session, f"owner:{attempt.owner.user_id or attempt.owner.device_id}")
    if existing_order := await find_replayed_order(session, attempt):
        return CreationResult(existing_order, is_replay=True)

    window = await check_schedule(session, attempt)
    await check_order_limit(session, attempt)
    items = await check_items(session, attempt)
    slot = await reserve_capacity(
        session,
        request=attempt.request,
        items=items,
        window=window,
        school_time=attempt.school_time,
    )

    order = build_order(attempt, items, window, slot)
    await publish_order_events(session, [order])
    # Last, because the insert locks the day's counter until commit.
    await insert_order(session, order)
    return CreationResult(order, is_replay=False)


async def find_replayed_order(session: AsyncSession, attempt: OrderAttempt) -> Order | None:
    if attempt.idempotency_key is None:
        return None
    order_id = await find_idempotent_order_id(
        session, owner=attempt.owner, idempotency_key=attempt.idempotency_key
    )
    if order_id is None:
        return None
    order = await get_order(session, order_id=order_id)
    if not rules.is_same_request(order, attempt.request, attempt.school_time.service_date):
        raise IdempotencyConflictError(serialize_order(order, attempt.school_time.time_zone))
    return order


async def check_schedule(session: AsyncSession, attempt: OrderAttempt) -> MealWindow:
    meal_period = attempt.request.meal_period
    schedule = await get_daily_schedule(session, service_date=attempt.school_time.service_date)
    if not is_period_open(schedule, meal_period, attempt.school_time):
        raise ClosedError(meal_period)
    if attempt.owner.is_guest and not schedule.guest_orders_allowed:
        raise SignInRequiredError
    return schedule.windows[meal_period]


async def check_order_limit(session: AsyncSession, attempt: OrderAttempt) -> None:
    open_order_periods = await list_open_order_periods(
        session, owner=attempt.owner, service_date=attempt.school_time.service_date
    )
    rules.validate_order_limit(attempt.owner, attempt.request.meal_period, open_order_periods)


async def check_items(
    session: AsyncSession, attempt: OrderAttempt
) -> dict[UUID, rules.OrderableItem]:
    item_ids = [line.menu_item_id for line in attempt.request.lines]
    items = await get_orderable_items(session, item_ids=item_ids, school_time=attempt.school_time)
    rules.validate_items(attempt.request, items)
    rules.validate_prices(attempt.request, items)
    return items


def build_order(
    attempt: OrderAttempt,
    items: Mapping[UUID, rules.OrderableItem],
    window: MealWindow,
    slot: PickupSlot | None,
) -> Order:
    request, owner, idempotency_key, school_time = attempt
    order_id = uuid4()
    pickup_start, pickup_end = (
        (slot.start, slot.end) if slot else (window.pickup_start, window.pickup_end)
    )
    return Order(
        id=order_id,
        service_date=school_time.service_date,
        meal_period=request.meal_period,
        status=OrderStatus.RECEIVED,
        user_id=owner.user_id,
        # A user's order has no device, so it can never become that phone's guest order.
        device_id=owner.device_id if owner.is_guest else None,
        idempotency_key=idempotency_key,
        first_name=request.first_name,
        last_name=request.last_name,
        special_request=request.special_request or "",
        total_cents=rules.calculate_total_cents(request, items),
        payment_method=request.payment_method,
        paid=False,
        pickup_slot_start=slot.start if slot else None,
        pickup_starts_at=school_time.resolve_instant_today(pickup_start),
        pickup_ends_at=school_time.resolve_instant_today(pickup_end),
        cancelled_by_staff=False,
        created_at=school_time.now,
        updated_at=school_time.now,
        lines=[
            OrderLine(
                id=uuid4(),
                order_id=order_id,
                service_date=school_time.service_date,
                position=position,
                menu_item_id=line.menu_item_id,
                name_snapshot=items[line.menu_item_id].name,
                unit_price_cents=items[line.menu_item_id].price_cents,
                quantity=line.quantity,
            )
            for position, line in enumerate(request.lines)
        ],
    )
