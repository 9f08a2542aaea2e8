from typing import Annotated

from fastapi import APIRouter, Depends, Query

from lunchbell.accounts.dependencies import require_staff
from lunchbell.dependencies import CurrentSchoolTime, DatabaseConnection, DatabaseSession
from lunchbell.errors import declare_errors
from lunchbell.orders import bulk, queries, schemas, updates
from lunchbell.orders.dependencies import OrderId
from lunchbell.orders.serializers import serialize_staff_order
from lunchbell.schedule.models import MealPeriod
from lunchbell.schemas import BoundedDate

router = APIRouter(
    prefix="/staff/orders",
    tags=["orders"],
    dependencies=[Depends(require_staff)],
    responses=declare_errors(401, 403),
)


@router.get("")
async def list_staff_orders(
    connection: DatabaseConnection,
    school_time: CurrentSchoolTime,
    service_date: Annotated[BoundedDate | None, Query(alias="serviceDate")] = None,
    meal_period: Annotated[MealPeriod | None, Query(alias="mealPeriod")] = None,
) -> schemas.StaffOrderList:
    orders = await queries.list_daily_orders(
        connection, service_date=service_date or school_time.service_date, meal_period=meal_period
    )
    return schemas.StaffOrderList(
        orders=[serialize_staff_order(order, school_time.time_zone) for order in orders]
    )


@router.get("/unfinished")
async def list_unfinished_orders(
    connection: DatabaseConnection, school_time: CurrentSchoolTime
) -> schemas.StaffOrderList:
    """List the orders of earlier service dates that are still received, preparing or ready."""
    orders = await queries.list_unfinished_orders(connection, before_date=school_time.service_date)
    return schemas.StaffOrderList(
        orders=[serialize_staff_order(order, school_time.time_zone) for order in orders]
    )


@router.post("/bulk")
async def update_orders_in_bulk(
    body: schemas.BulkOrderRequest, session: DatabaseSession, school_time: CurrentSchoolTime
) -> schemas.BulkOrderResult:
    updated, skipped = await bulk.update_orders(session, request=body, school_time=school_time)
    return schemas.BulkOrderResult(
        updated=[serialize_staff_order(order, school_time.time_zone) for order in updated],
        skipped=skipped,
    )


@router.get("/{id}", responses=declare_errors(404))
async def get_staff_order(
    order_id: OrderId, connection: DatabaseConnection, school_time: CurrentSchoolTime
) -> schemas.Order:
    order = await queries.get_order(connection, order_id=order_id)
    return serialize_staff_order(order, school_time.time_zone)


@router.post("/{id}/advance", responses=declare_errors(404, 409))
async def advance_order(
    order_id: OrderId,
    body: schemas.OrderAdvanceRequest,
    session: DatabaseSession,
    school_time: CurrentSchoolTime,
) -> schemas.Order:
    order = await updates.advance_order(
        session, order_id=order_id, request=body, now=school_time.now
    )
    return serialize_staff_order(order, school_time.time_zone)


@router.post("/{id}/paid", responses=declare_errors(404, 409))
async def mark_order_paid(
    order_id: OrderId,
    session: DatabaseSession,
    school_time: CurrentSchoolTime,
    body: schemas.OrderPaymentRequest | None = None,
) -> schemas.Order:
    payment_method = body.payment_method if body else None
    order = await updates.mark_order_paid(
        session, order_id=order_id, payment_method=payment_method, now=school_time.now
    )
    return serialize_staff_order(order, school_time.time_zone)


@router.post("/{id}/cancel", responses=declare_errors(404, 409))
async def cancel_order_as_staff(
    order_id: OrderId,
    session: DatabaseSession,
    school_time: CurrentSchoolTime,
    body: schemas.OrderCancellationRequest | None = None,
) -> schemas.Order:
    order = await updates.cancel_order_as_staff(
        session, order_id=order_id, reason=body.reason if body else None, school_time=school_time
    )
    return serialize_staff_order(order, school_time.time_zone)


@router.post("/{id}/no-show", responses=declare_errors(404, 409))
async def mark_order_no_show(
    order_id: OrderId, session: DatabaseSession, school_time: CurrentSchoolTime
) -> schemas.Order:
    order = await updates.mark_order_no_show(session, order_id=order_id, school_time=school_time)
    return serialize_staff_order(order, school_time.time_zone)
