"""Limits by client IP address, which each worker counts in its own memory."""

import math
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import limits
from fastapi import Request
from limits.aio.storage import MemoryStorage
from limits.aio.strategies import FixedWindowRateLimiter

from lunchbell.errors import ApiError, RateLimitedError


class AddressRateLimiter:
    def __init__(self, rate_limit: str, *, name: str) -> None:
        """`rate_limit` has the form "3000/hour"; `name` says what is counted: "guest orders"."""
        self._name = name
        self._limit = limits.parse(rate_limit)
        self._storage = MemoryStorage()
        self._limiter = FixedWindowRateLimiter(self._storage)

    async def count_request(self, request: Request) -> None:
        """Count `request` against its address, and raise `RateLimitedError` past the limit."""
        address = get_address(request)
        if await self._limiter.hit(self._limit, address):
            return
        # `limits` measures its windows with the system time, not with our Clock.
        reset_time = (await self._limiter.get_window_stats(self._limit, address)).reset_time
        raise RateLimitedError(
            f"The limit on {self._name} from one IP address is {self._limit}",
            retry_after_seconds=max(1, math.ceil(reset_time - time.time())),
        )

    @asynccontextmanager
    async def count_unless_rejected(self, request: Request) -> AsyncIterator[None]:
        """Like `count_request`, but undo the count if the block raises an `ApiError`."""
        await self.count_request(request)
        try:
            yield
        except ApiError:
            await self._storage.decr(self._limit.key_for(get_address(request)))
            raise

    async def reset_counts(self) -> None:
        await self._storage.reset()


def get_address(request: Request) -> str:
    return request.client.host if request.client else ""
