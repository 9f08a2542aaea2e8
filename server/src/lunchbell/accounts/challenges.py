"""The rules of one-time sign-in codes. Callers hold the lock on the `challenge` row."""

import hmac
import math
import secrets
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic import SecretStr

from lunchbell.accounts.errors import InvalidCodeError
from lunchbell.accounts.models import SignInChallenge
from lunchbell.errors import RateLimitedError

CodeGenerator = Callable[[], str]


@dataclass(frozen=True)
class SlidingWindowLimit:
    max_count: int
    window: timedelta
    message: str

    def filter_recent(self, times: list[datetime], now: datetime) -> list[datetime]:
        return sorted(time for time in times if time > now - self.window)

    def get_retry_seconds(self, times: list[datetime], now: datetime) -> int:
        """Return how long until the limit allows another attempt, or 0 if it does at `now`."""
        recent_times = self.filter_recent(times, now)
        if len(recent_times) < self.max_count:
            return 0
        return math.ceil((recent_times[-self.max_count] + self.window - now).total_seconds())


CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURES_PER_CODE = 5
RESEND_LIMIT = SlidingWindowLimit(
    1, timedelta(seconds=30), "The limit for an email is 1 sign-in code in 30 seconds"
)
HOURLY_REQUEST_LIMIT = SlidingWindowLimit(
    5, timedelta(hours=1), "The limit for an email is 5 sign-in codes an hour"
)
DAILY_FAILURE_LIMIT = SlidingWindowLimit(
    20, timedelta(days=1), "The limit for an email is 20 incorrect codes a day"
)


def generate_sign_in_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def hash_code(code: str, *, email: str, secret_key: SecretStr) -> str:
    message = f"sign-in-code:{email}:{code}"
    return hmac.digest(secret_key.get_secret_value().encode(), message.encode(), "sha256").hex()


def record_request(challenge: SignInChallenge, now: datetime) -> None:
    """Count a request for a code, or raise the `RateLimitedError` with the longest delay."""
    retry_seconds, message = max(
        (limit.get_retry_seconds(times, now), limit.message)
        for limit, times in [
            (RESEND_LIMIT, challenge.request_times),
            (HOURLY_REQUEST_LIMIT, challenge.request_times),
            (DAILY_FAILURE_LIMIT, challenge.failure_times),
        ]
    )
    if retry_seconds:
        raise RateLimitedError(message, retry_after_seconds=retry_seconds)
    recent_times = HOURLY_REQUEST_LIMIT.filter_recent(challenge.request_times, now)
    challenge.request_times = [*recent_times, now]


def discard_request(challenge: SignInChallenge, requested_at: datetime) -> None:
    challenge.request_times = [time for time in challenge.request_times if time != requested_at]


def replace_code(challenge: SignInChallenge, code_hash: str | None, now: datetime) -> None:
    """A `code_hash` of None matches nothing, but expires and counts failures like any other."""
    challenge.code_hash = code_hash
    challenge.code_expires_at = now + CODE_LIFETIME
    challenge.code_failure_count = 0


def consume_code(challenge: SignInChallenge, code_hash: str, now: datetime) -> bool:
    """Invalidate the code if `code_hash` matches it; otherwise count a failure and return False."""
    validate_attempt_allowed(challenge, now)
    if not hmac.compare_digest(challenge.code_hash or "", code_hash):
        recent_times = DAILY_FAILURE_LIMIT.filter_recent(challenge.failure_times, now)
        challenge.failure_times = [*recent_times, now]
        challenge.code_failure_count += 1
        return False
    challenge.code_hash = None
    challenge.code_expires_at = None
    challenge.request_times = []
    return True


def validate_attempt_allowed(challenge: SignInChallenge, now: datetime) -> None:
    if challenge.code_expires_at is None or challenge.code_expires_at <= now:
        raise InvalidCodeError("expired", "The email has no unused code that is still valid")
    if DAILY_FAILURE_LIMIT.get_retry_seconds(challenge.failure_times, now):
        raise InvalidCodeError("too_many_attempts", DAILY_FAILURE_LIMIT.message)
    if challenge.code_failure_count >= MAX_FAILURES_PER_CODE:
        message = f"The limit for a code is {MAX_FAILURES_PER_CODE} incorrect attempts"
        raise InvalidCodeError("too_many_attempts", message)
