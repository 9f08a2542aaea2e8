from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Request

from lunchbell.accounts.dependencies import require_manager
from lunchbell.dependencies import CurrentSchoolTime, DatabaseConnection, DatabaseSession
from lunchbell.errors import declare_errors
from lunchbell.schedule import models, schemas, service

router = APIRouter(tags=["schedule"])
manager_router = APIRouter(
    prefix="/staff", dependencies=[Depends(require_manager)], responses=declare_errors(401, 403)
)


@router.get("/availability")
async def get_availability(request: Request) -> schemas.Availability:
    availability: schemas.Availability = await request.app.state.availability_query.get_result()
    return availability


@manager_router.put("/windows/{period}", responses=declare_errors(404))
async def update_window(
    period: models.MealPeriod, body: schemas.MealWindowUpdate, session: DatabaseSession
) -> schemas.MealWindow:
    window = await service.update_window(session, period=period, changes=body)
    return schemas.MealWindow.model_validate(window)


@manager_router.get("/closed-days")
async def list_closed_days(
    connection: DatabaseConnection, school_time: CurrentSchoolTime
) -> schemas.ClosedDayList:
    closed_days = await service.list_closed_days(connection, from_date=school_time.service_date)
    return schemas.ClosedDayList(closed_days=closed_days)


@manager_router.post("/closed-days", status_code=201)
async def create_closed_day(
    body: schemas.ClosedDayCreate, session: DatabaseSession
) -> schemas.ClosedDay:
    closed_day = await service.create_closed_day(session, request=body)
    return schemas.ClosedDay.model_validate(closed_day)


@manager_router.delete("/closed-days/{id}", status_code=204, responses=declare_errors(404))
async def delete_closed_day(
    closed_day_id: Annotated[UUID, Path(alias="id")], session: DatabaseSession
) -> None:
    await service.delete_closed_day(session, closed_day_id=closed_day_id)


@manager_router.get("/ordering-settings")
async def get_ordering_settings(
    session: DatabaseSession, school_time: CurrentSchoolTime
) -> schemas.OrderingSettings:
    settings = await service.get_ordering_settings(session)
    return serialize_ordering_settings(settings, school_time.service_date)


@manager_router.patch("/ordering-settings")
async def update_ordering_settings(
    body: schemas.OrderingSettingsUpdate, session: DatabaseSession, school_time: CurrentSchoolTime
) -> schemas.OrderingSettings:
    settings = await service.update_ordering_settings(
        session, changes=body, service_date=school_time.service_date
    )
    return serialize_ordering_settings(settings, school_time.service_date)


def serialize_ordering_settings(
    settings: models.OrderingSettings, service_date: date
) -> schemas.OrderingSettings:
    return schemas.OrderingSettings(
        paused=settings.paused_date == service_date,
        guest_orders_allowed=settings.guest_orders_allowed,
    )


router.include_router(manager_router)
