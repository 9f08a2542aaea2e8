import time
from datetime import UTC, datetime, timedelta


class FakeClock:
    """A `Clock` that moves only when it is set or advanced."""

    def __init__(self, now: datetime | str) -> None:
        self.set_time(now)

    def get_time(self) -> datetime:
        return self._now

    def set_time(self, now: datetime | str) -> None:
        """`now` is an aware datetime, or an ISO 8601 instant with a UTC offset."""
        instant = datetime.fromisoformat(now) if isinstance(now, str) else now
        self._now = instant.astimezone(UTC)

    def advance_time(self, duration: timedelta) -> None:
        self.set_time(self.get_time() + duration)


class RunningClock(FakeClock):
    """A `Clock` that can be set, and then keeps running."""

    def get_time(self) -> datetime:
        return super().get_time() + timedelta(seconds=time.monotonic() - self._set_at)

    def set_time(self, now: datetime | str) -> None:
        super().set_time(now)
        self._set_at = time.monotonic()
