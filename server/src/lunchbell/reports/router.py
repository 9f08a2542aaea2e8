from typing import Annotated

from fastapi import APIRouter, Depends, Response

from lunchbell.accounts.dependencies import require_manager
from lunchbell.csv_export import CSV_RESPONSES, build_csv_response
from lunchbell.dependencies import CurrentSchoolTime, DatabaseSession
from lunchbell.errors import declare_errors
from lunchbell.reports.date_range import DateRange, parse_date_range
from lunchbell.reports.order_export import load_order_rows
from lunchbell.reports.sales import build_sales_report
from lunchbell.reports.schemas import SalesReport

router = APIRouter(
    prefix="/staff/reports",
    dependencies=[Depends(require_manager)],
    responses=declare_errors(401, 403),
)

ReportDates = Annotated[DateRange, Depends(parse_date_range)]


@router.get("/sales")
async def get_sales_report(
    dates: ReportDates, session: DatabaseSession, school_time: CurrentSchoolTime
) -> SalesReport:
    return await build_sales_report(session, dates=dates, school_time=school_time)


@router.get("/orders", response_class=Response, responses=CSV_RESPONSES)
async def export_orders(
    dates: ReportDates, session: DatabaseSession, school_time: CurrentSchoolTime
) -> Response:
    rows = await load_order_rows(session, dates=dates, time_zone=school_time.time_zone)
    return await build_csv_response(rows, file_name=f"orders-{dates.start}-to-{dates.end}.csv")
