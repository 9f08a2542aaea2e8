"""Limits by client IP address, which each worker counts in its own memory."""

import math
import time
from collections.abc import Iterator
from contextlib import contextmanager

import limits
from fastapi import Request
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from lunchbell.errors import ApiError, RateLimitedError


class AddressRateLimiter:
    def __init__(self, rate_limit: str, *, name: str) -> None:
        """`rate_limit` has the form "3000/hour"; `name` says what is counted: "guest orders"."""
        self._name = name
        self._limit = limits.parse(rate_limit)
        self._storage = MemoryStorage()
        self._limiter = FixedWindowRateLimiter(self._storage)

    def count_request(self, request: Request) -> None:
        """Count `request` against its address, and raise `RateLimitedError` past the limit."""
        address = get_address(request)
        if self._limiter.hit(self._limit, address):
            return
        # `limits` measures its windows with the system time, not with our Clock.
        reset_time = self._limiter.get_window_stats(self._limit, address).reset_time
        raise RateLimitedError(
            f"The limit on {self._name} from one IP address is {self._limit}",
            retry_after_seconds=max(1, math.ceil(reset_time - time.time())),
        )

    @contextmanager
    def count_unless_rejected(self, request: Request) -> Iterator[None]:
        """Like `count_request`, but undo the count if the block raises an `ApiError`."""
        self.count_request(request)
        try:
            yield
        except ApiError:
            self._storage.decr(self._limit.key_for(get_address(request)))
            raise

    def reset_counts(self) -> None:
        self._storage.reset()


def get_address(request: Request) -> str:
    return request.client.host if request.client else ""
