from typing import Annotated

from fastapi import APIRouter, Depends, Path

from lunchbell.accounts.dependencies import require_manager
from lunchbell.dependencies import DatabaseSession
from lunchbell.errors import declare_errors
from lunchbell.menu import queries, specials
from lunchbell.menu.schemas import WeeklySpecial, WeeklySpecialList, WeeklySpecialUpdate, WeekStart

router = APIRouter(
    prefix="/staff/specials/{weekStart}",
    dependencies=[Depends(require_manager)],
    responses=declare_errors(401, 403, 404),
)

WeekStartPath = Annotated[WeekStart, Path(alias="weekStart")]
WeekdayPath = Annotated[int, Path(ge=1, le=5)]


@router.get("")
async def list_specials(week_start: WeekStartPath, session: DatabaseSession) -> WeeklySpecialList:
    return await queries.list_specials(session, week_start=week_start)


@router.post("/copy-previous-week")
async def copy_previous_week(
    week_start: WeekStartPath, session: DatabaseSession
) -> WeeklySpecialList:
    await specials.copy_previous_week(session, week_start=week_start)
    return await queries.list_specials(session, week_start=week_start)


@router.put("/{weekday}")
async def set_special(
    week_start: WeekStartPath,
    weekday: WeekdayPath,
    body: WeeklySpecialUpdate,
    session: DatabaseSession,
) -> WeeklySpecial:
    return WeeklySpecial.model_validate(
        await specials.set_special(session, week_start=week_start, weekday=weekday, values=body)
    )


@router.delete("/{weekday}", status_code=204)
async def delete_special(
    week_start: WeekStartPath, weekday: WeekdayPath, session: DatabaseSession
) -> None:
    await specials.delete_special(session, week_start=week_start, weekday=weekday)
