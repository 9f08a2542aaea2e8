from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, delete, select, true, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from lunchbell.errors import InvalidRequestError, NotFoundError
from lunchbell.events.publisher import AVAILABILITY_EVENT, MENU_EVENT, publish_events
from lunchbell.schedule import schemas
from lunchbell.schedule.models import ClosedDay, MealPeriod, MealWindow, OrderingSettings
from lunchbell.schedule.rules import DailySchedule, get_closure, validate_window
from lunchbell.schedule.schemas import ClosedDayCreate, MealWindowUpdate, OrderingSettingsUpdate

CLOSED_DAY_REASON = (
    select(ClosedDay.reason)
    .where(ClosedDay.start_date <= bindparam("service_date"))
    .where(ClosedDay.end_date >= bindparam("service_date"))
    .order_by(ClosedDay.start_date)
    .limit(1)
    .scalar_subquery()
)
DAILY_SCHEDULE_QUERY = select(
    MealWindow.__table__,
    OrderingSettings.paused_date,
    OrderingSettings.guest_orders_allowed,
    CLOSED_DAY_REASON.label("closed_day_reason"),
).join_from(MealWindow, OrderingSettings, true())
CLOSED_DAYS_QUERY = (
    select(ClosedDay.__table__)
    .where(ClosedDay.end_date >= bindparam("from_date"))
    .order_by(ClosedDay.start_date, ClosedDay.end_date)
)


async def get_daily_schedule(connection: AsyncConnection, *, service_date: date) -> DailySchedule:
    rows = (await connection.execute(DAILY_SCHEDULE_QUERY, {"service_date": service_date})).all()
    # Each row is one window, followed by the values that the whole day shares.
    day = rows[0]
    return DailySchedule(
        windows={row.period: schemas.MealWindow(**row._asdict()) for row in rows},
        closure=get_closure(
            service_date, closed_day_reason=day.closed_day_reason, paused_date=day.paused_date
        ),
        guest_orders_allowed=day.guest_orders_allowed,
    )


async def update_window(
    session: AsyncSession, *, period: MealPeriod, changes: MealWindowUpdate
) -> MealWindow:
    validate_window(changes)
    windows = await session.scalars(
        update(MealWindow)
        .where(MealWindow.period == period)
        .values(changes.model_dump(by_alias=False))
        .returning(MealWindow)
    )
    await publish_events(session, AVAILABILITY_EVENT, MENU_EVENT)
    return windows.one()


async def list_closed_days(
    connection: AsyncConnection, *, from_date: date
) -> list[schemas.ClosedDay]:
    rows = await connection.execute(CLOSED_DAYS_QUERY, {"from_date": from_date})
    return [schemas.ClosedDay(**row) for row in rows.mappings()]


async def create_closed_day(session: AsyncSession, *, request: ClosedDayCreate) -> ClosedDay:
    if request.end_date < request.start_date:
        raise InvalidRequestError(
            {"endDate": f"must not be before startDate ({request.start_date})"}
        )
    closed_day = ClosedDay(**request.model_dump(by_alias=False))
    session.add(closed_day)
    await session.flush()
    await publish_events(session, AVAILABILITY_EVENT)
    return closed_day


async def delete_closed_day(session: AsyncSession, *, closed_day_id: UUID) -> None:
    deleted_id = await session.scalar(
        delete(ClosedDay).where(ClosedDay.id == closed_day_id).returning(ClosedDay.id)
    )
    if deleted_id is None:
        raise NotFoundError(f"Closed day {closed_day_id} does not exist")
    await publish_events(session, AVAILABILITY_EVENT)


async def get_ordering_settings(session: AsyncSession) -> OrderingSettings:
    return (await session.scalars(select(OrderingSettings))).one()


async def update_ordering_settings(
    session: AsyncSession, *, changes: OrderingSettingsUpdate, service_date: date
) -> OrderingSettings:
    settings = await get_ordering_settings(session)
    if changes.paused is not None:
        settings.paused_date = service_date if changes.paused else None
    if changes.guest_orders_allowed is not None:
        settings.guest_orders_allowed = changes.guest_orders_allowed
    await publish_events(session, AVAILABILITY_EVENT)
    return settings
