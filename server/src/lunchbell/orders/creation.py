from collections.abc import Mapping
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncConnection

from lunchbell.clock import SchoolTime
from lunchbell.events.publisher import AVAILABILITY_EVENT
from lunchbell.locks import acquire_locks
from lunchbell.orders import rules
from lunchbell.orders.catalog import CatalogCache, DailyCatalog
from lunchbell.orders.errors import ClosedError, IdempotencyConflictError, SignInRequiredError
from lunchbell.orders.events import build_order_events
from lunchbell.orders.insertion import ColumnValues, insert_order
from lunchbell.orders.models import OrderStatus
from lunchbell.orders.owner import OrderOwner
from lunchbell.orders.preconditions import read_preconditions
from lunchbell.orders.queries import get_order
from lunchbell.orders.reservations import reserve_capacity
from lunchbell.orders.schemas import Order, OrderCreate
from lunchbell.orders.serializers import serialize_order
from lunchbell.schedule.rules import DailySchedule, is_period_open
from lunchbell.schedule.schemas import MealWindow, PickupSlot


class OrderAttempt(NamedTuple):
    request: OrderCreate
    owner: OrderOwner
    idempotency_key: UUID | None
    school_time: SchoolTime


class CreationResult(NamedTuple):
    order: Order
    is_replay: bool


async def create_order(
    connection: AsyncConnection, attempt: OrderAttempt, *, catalog_cache: CatalogCache
) -> CreationResult:
    request, owner, idempotency_key, school_time = attempt
    await acquire_locks(connection, f"owner:{owner.user_id or owner.device_id}")
    menu_version, prior_orders = await read_preconditions(
        connection,
        owner=owner,
        idempotency_key=idempotency_key,
        service_date=school_time.service_date,
    )
    for prior_order in prior_orders:
        if idempotency_key is not None and prior_order.idempotency_key == idempotency_key:
            return await replay_order(connection, attempt, order_id=prior_order.id)

    catalog = await catalog_cache.get_catalog(
        connection, menu_version=menu_version, school_time=school_time
    )
    window = require_open_window(attempt, catalog.schedule)
    rules.validate_order_limit(owner, request.meal_period, daily_orders=prior_orders)
    items = require_orderable_items(request, catalog)
    reservation = await reserve_capacity(
        connection, request=request, items=items, window=window, school_time=school_time
    )

    values = build_order_values(attempt, items, window, reservation.slot)
    lines = build_line_values(request, items, order_values=values)
    events = build_order_events([owner])
    if reservation.changes_availability:
        events.append(AVAILABILITY_EVENT)
    order_number = await insert_order(connection, values, lines, events=events)
    order = serialize_order(
        values | {"order_number": order_number, "lines": lines}, school_time.time_zone
    )
    return CreationResult(order, is_replay=False)


async def replay_order(
    connection: AsyncConnection, attempt: OrderAttempt, *, order_id: UUID
) -> CreationResult:
    stored_order = await get_order(connection, order_id=order_id)
    order = serialize_order(stored_order, attempt.school_time.time_zone)
    if not rules.is_same_request(order, attempt.request, attempt.school_time.service_date):
        raise IdempotencyConflictError(order)
    return CreationResult(order, is_replay=True)


def require_open_window(attempt: OrderAttempt, schedule: DailySchedule) -> MealWindow:
    meal_period = attempt.request.meal_period
    if not is_period_open(schedule, meal_period, attempt.school_time):
        raise ClosedError(meal_period)
    if attempt.owner.is_guest and not schedule.guest_orders_allowed:
        raise SignInRequiredError
    return schedule.windows[meal_period]


def require_orderable_items(
    request: OrderCreate, catalog: DailyCatalog
) -> dict[UUID, rules.OrderableItem]:
    item_ids = [line.menu_item_id for line in request.lines]
    items = {item_id: catalog.items[item_id] for item_id in item_ids if item_id in catalog.items}
    rules.validate_items(request, items)
    rules.validate_prices(request, items)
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
    request: OrderCreate, items: Mapping[UUID, rules.OrderableItem], *, order_values: ColumnValues
) -> list[ColumnValues]:
    return [
        {
            "order_id": order_values["id"],
            "service_date": order_values["service_date"],
            "position": position,
            "menu_item_id": line.menu_item_id,
            "name_snapshot": items[line.menu_item_id].name,
            "unit_price_cents": items[line.menu_item_id].price_cents,
            "quantity": line.quantity,
        }
        for position, line in enumerate(request.lines)
    ]
