from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Query, Request, Response

from lunchbell.accounts.dependencies import BearerCredentials, DeviceId, get_optional_user
from lunchbell.dependencies import (
    CurrentSchoolTime,
    DatabaseConnection,
    DatabaseSession,
    get_school_time,
)
from lunchbell.errors import declare_errors
from lunchbell.orders import creation, schemas, updates
from lunchbell.orders.dependencies import CurrentOwner, OrderId, get_order_owner
from lunchbell.orders.pagination import CURSOR_PATTERN, format_cursor, parse_cursor
from lunchbell.orders.queries import list_visible_orders
from lunchbell.orders.serializers import serialize_order

router = APIRouter(prefix="/orders", tags=["orders"], responses=declare_errors(401))

REPLAY_RESPONSE = {"model": schemas.Order, "description": "The order that the key already created"}


@router.post("", status_code=201, responses={200: REPLAY_RESPONSE, **declare_errors(409, 429)})
async def create_order(
    body: schemas.OrderCreate,
    request: Request,
    response: Response,
    bearer: BearerCredentials,
    device_id: DeviceId,
    idempotency_key: Annotated[UUID | None, Header(alias="Idempotency-Key")] = None,
) -> schemas.Order:
    state = request.app.state
    # Resolving the time, connection and owner as dependencies adds a tenth to an order's CPU time.
    school_time = await get_school_time(request)
    async with state.database.begin_core_transaction() as connection:
        user = await get_optional_user(request, bearer, connection)
        owner = await get_order_owner(user, device_id)
        attempt = creation.OrderAttempt(body, owner, idempotency_key, school_time)
        order, is_replay = await creation.create_order(
            connection, attempt, catalog_cache=state.catalog_cache
        )
        if is_replay:
            response.status_code = 200
        elif owner.is_guest:
            # Only new orders count. Past the limit this raises, and the order is rolled back.
            await state.guest_order_limiter.count_request(request)
    return order


@router.get("/mine")
async def list_my_orders(
    owner: CurrentOwner,
    connection: DatabaseConnection,
    school_time: CurrentSchoolTime,
    cursor: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
) -> schemas.OrderPage:
    orders, next_cursor = await list_visible_orders(
        connection,
        owner=owner,
        service_date=school_time.service_date,
        cursor=parse_cursor(cursor) if cursor else None,
    )
    return schemas.OrderPage(
        orders=[serialize_order(order, school_time.time_zone) for order in orders],
        next_cursor=format_cursor(next_cursor) if next_cursor else None,
    )


@router.post("/{id}/cancel", responses=declare_errors(404, 409))
async def cancel_order(
    order_id: OrderId, owner: CurrentOwner, session: DatabaseSession, school_time: CurrentSchoolTime
) -> schemas.Order:
    order = await updates.cancel_own_order(
        session, order_id=order_id, owner=owner, school_time=school_time
    )
    return serialize_order(order, school_time.time_zone)
