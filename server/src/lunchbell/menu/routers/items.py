from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, UploadFile
from fastapi.concurrency import run_in_threadpool

from lunchbell.accounts.dependencies import require_manager, require_staff
from lunchbell.dependencies import CurrentSchoolTime, DatabaseSession
from lunchbell.errors import declare_errors
from lunchbell.menu import items
from lunchbell.menu.photos import build_photo
from lunchbell.menu.queries import list_item_specials
from lunchbell.menu.schemas import (
    MenuItem,
    MenuItemCreate,
    MenuItemUpdate,
    SoldOutUpdate,
    WeeklySpecialList,
)
from lunchbell.menu.uploads import MAX_PHOTO_MEGABYTES, read_upload

router = APIRouter(prefix="/staff/items", responses=declare_errors(401, 403, 404))

ItemId = Annotated[UUID, Path(alias="id")]


@router.post(
    "", status_code=201, dependencies=[Depends(require_manager)], responses=declare_errors(409)
)
async def create_menu_item(
    body: MenuItemCreate, session: DatabaseSession, school_time: CurrentSchoolTime
) -> MenuItem:
    item = await items.create_item(session, values=body, now=school_time.now)
    return MenuItem.model_validate(item)


@router.patch("/{id}", dependencies=[Depends(require_manager)], responses=declare_errors(409))
async def update_menu_item(
    item_id: ItemId, body: MenuItemUpdate, session: DatabaseSession, school_time: CurrentSchoolTime
) -> MenuItem:
    item = await items.update_item(session, item_id=item_id, changes=body, now=school_time.now)
    return MenuItem.model_validate(item)


@router.delete("/{id}", status_code=204, dependencies=[Depends(require_manager)])
async def delete_menu_item(item_id: ItemId, session: DatabaseSession) -> None:
    await items.delete_item(session, item_id=item_id)


@router.get("/{id}/specials", dependencies=[Depends(require_manager)])
async def list_menu_item_specials(
    item_id: ItemId, session: DatabaseSession, school_time: CurrentSchoolTime
) -> WeeklySpecialList:
    """List the item's specials in the current and later weeks, by date."""
    item = await items.get_item(session, item_id=item_id)
    return await list_item_specials(session, item=item, first_week_start=school_time.week_start)


@router.put("/{id}/sold-out", dependencies=[Depends(require_staff)])
async def set_sold_out(
    item_id: ItemId, body: SoldOutUpdate, session: DatabaseSession, school_time: CurrentSchoolTime
) -> MenuItem:
    item = await items.update_item(session, item_id=item_id, changes=body, now=school_time.now)
    return MenuItem.model_validate(item)


@router.put("/{id}/photo", dependencies=[Depends(require_manager)])
async def set_menu_item_photo(
    item_id: ItemId, file: UploadFile, session: DatabaseSession, school_time: CurrentSchoolTime
) -> MenuItem:
    content = await read_upload(file, max_megabytes=MAX_PHOTO_MEGABYTES)
    photo = await run_in_threadpool(build_photo, content)
    item = await items.replace_item_photo(
        session, item_id=item_id, photo=photo, now=school_time.now
    )
    return MenuItem.model_validate(item)


@router.delete("/{id}/photo", dependencies=[Depends(require_manager)])
async def delete_menu_item_photo(
    item_id: ItemId, session: DatabaseSession, school_time: CurrentSchoolTime
) -> MenuItem:
    item = await items.replace_item_photo(session, item_id=item_id, photo=None, now=school_time.now)
    return MenuItem.model_validate(item)
