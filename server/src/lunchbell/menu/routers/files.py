from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response, UploadFile
from fastapi.concurrency import run_in_threadpool

from lunchbell.accounts.dependencies import require_manager
from lunchbell.csv_export import CSV_RESPONSES, build_csv_response
from lunchbell.dependencies import CurrentSchoolTime, DatabaseSession
from lunchbell.errors import declare_errors
from lunchbell.menu.files.exporter import format_menu_rows
from lunchbell.menu.files.importer import import_menu_file
from lunchbell.menu.files.parser import parse_menu_file
from lunchbell.menu.files.schemas import MenuImportResult
from lunchbell.menu.queries import load_staff_menu
from lunchbell.menu.uploads import MAX_MENU_FILE_MEGABYTES, read_upload

router = APIRouter(
    prefix="/staff/menu",
    dependencies=[Depends(require_manager)],
    responses=declare_errors(401, 403),
)


@router.post("/import")
async def import_menu(
    file: UploadFile,
    session: DatabaseSession,
    school_time: CurrentSchoolTime,
    dry_run: Annotated[bool, Query(alias="dryRun")] = False,
) -> MenuImportResult:
    content = await read_upload(file, max_megabytes=MAX_MENU_FILE_MEGABYTES)
    menu_file = await run_in_threadpool(parse_menu_file, content)
    return await import_menu_file(session, menu_file, dry_run=dry_run, now=school_time.now)


@router.get("/export", response_class=Response, responses=CSV_RESPONSES)
async def export_menu(session: DatabaseSession, school_time: CurrentSchoolTime) -> Response:
    rows = format_menu_rows(await load_staff_menu(session))
    return await build_csv_response(rows, file_name=f"menu-{school_time.service_date}.csv")
