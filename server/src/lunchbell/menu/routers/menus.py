from fastapi import APIRouter, Depends, Request, Response

from lunchbell.accounts.dependencies import require_staff
from lunchbell.dependencies import CurrentSchoolTime, DatabaseSession
from lunchbell.errors import declare_errors
from lunchbell.menu.cache import MenuCache
from lunchbell.menu.queries import load_staff_menu
from lunchbell.menu.schemas import Menu, StaffMenu

router = APIRouter()


@router.get(
    "/menu", response_model=Menu, responses={304: {"description": "If-None-Match is current"}}
)
async def get_menu(request: Request, school_time: CurrentSchoolTime) -> Response:
    cache: MenuCache = request.app.state.menu_cache
    menu = await cache.get_menu(week_start=school_time.week_start)
    return menu.build_response(request.headers)


@router.get(
    "/staff/menu", dependencies=[Depends(require_staff)], responses=declare_errors(401, 403)
)
async def get_staff_menu(session: DatabaseSession) -> StaffMenu:
    return await load_staff_menu(session)
