"""The server's only source of time, and its conversion to the school's calendar."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import cached_property
from typing import Protocol
from zoneinfo import ZoneInfo


class Clock(Protocol):
    def get_time(self) -> datetime:
        """Return the current instant in UTC."""


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


@dataclass(frozen=True)
class SchoolTime:
    """The instant `now` (UTC), as seen from the school's `time_zone`."""

    now: datetime
    time_zone: ZoneInfo

    @cached_property
    def service_date(self) -> date:
        return self.now.astimezone(self.time_zone).date()

    @property
    def week_start(self) -> date:
        return get_week_start(self.service_date)

    def resolve_instant(self, day: date, time_of_day: time) -> datetime:
        """Return the instant at which the school's clocks show `time_of_day` on `day`.

        The conversion through UTC moves a time that daylight saving skips to one that exists.
        """
        local_time = datetime.combine(day, time_of_day, self.time_zone)
        return local_time.astimezone(UTC).astimezone(self.time_zone)

    def resolve_instant_today(self, time_of_day: time) -> datetime:
        return self.resolve_instant(self.service_date, time_of_day)


def get_week_start(day: date) -> date:
    return day - timedelta(days=day.weekday())
