from dataclasses import dataclass
from datetime import date, timedelta
from typing import Annotated

from fastapi import Query

from lunchbell.errors import InvalidRequestError
from lunchbell.schemas import BoundedDate

MAX_DAY_COUNT = 366


@dataclass(frozen=True)
class DateRange:
    """Service dates from `start` to `end`, both included."""

    start: date
    end: date

    @property
    def day_count(self) -> int:
        return (self.end - self.start).days + 1

    def list_dates(self) -> list[date]:
        return [self.start + timedelta(days=offset) for offset in range(self.day_count)]


async def parse_date_range(
    start_date: Annotated[BoundedDate, Query(alias="startDate")],
    end_date: Annotated[BoundedDate, Query(alias="endDate")],
) -> DateRange:
    dates = DateRange(start_date, end_date)
    if not 1 <= dates.day_count <= MAX_DAY_COUNT:
        message = f"the range from {start_date} to {end_date} must span 1 to {MAX_DAY_COUNT} days"
        raise InvalidRequestError({"endDate": message})
    return dates
