"""Limits by client IP address, which each worker counts in its own memory."""

import math
import time

import limits
from fastapi import Request
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from lunchbell.errors import RateLimitedError


class AddressRateLimiter:
    def __init__(self, rate_limit: str, *, name: str) -> None:
        """`rate_limit` has the form "3000/hour"; `name` says what is counted: "guest orders"."""
        self._name = name
        self._limit = limits.parse(rate_limit)
        self._storage = MemoryStorage()
        self._limiter = FixedWindowRateLimiter(self._storage)

    def count_request(self, request: Request) -> None:
        """Count `request` against its address, and raise `RateLimitedError` past the limit."""
        address = request.client.host if request.client else ""
        if self._limiter.hit(self._limit, address):
            return
        # `limits` measures its windows with the system time, not with our Clock.
        reset_time = self._limiter.get_window_stats(self._limit, address).reset_time
        raise RateLimitedError(
            f"The limit on {self._name} from one IP address is {self._limit}",
            retry_after_seconds=max(1, math.ceil(reset_time - time.time())),
        )

    def reset_counts(self) -> None:
        self._storage.reset()
