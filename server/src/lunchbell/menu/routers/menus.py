from fastapi import APIRouter, Depends, Request, Response

from lunchbell.accounts.dependencies import require_staff
from lunchbell.dependencies import DatabaseSession
from lunchbell.errors import declare_errors
from lunchbell.menu.cache import EncodedMenu
from lunchbell.menu.queries import load_staff_menu
from lunchbell.menu.schemas import Menu, StaffMenu

router = APIRouter()


@router.get(
    "/menu", response_model=Menu, responses={304: {"description": "If-None-Match is current"}}
)
async def get_menu(request: Request) -> Response:
    menu: EncodedMenu = await request.app.state.menu_query.get_result()
    return menu.build_response(request.headers)


@router.get(
    "/staff/menu", dependencies=[Depends(require_staff)], responses=declare_errors(401, 403)
)
async def get_staff_menu(session: DatabaseSession) -> StaffMenu:
    return await load_staff_menu(session)
