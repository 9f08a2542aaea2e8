"""Rejects an oversized request body before it is buffered."""

import re
from dataclasses import dataclass

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lunchbell.errors import PayloadTooLargeError

KIB = 1024
MIB = 1024 * KIB
# Room for the boundaries and part headers around a file. Its route checks the exact file size.
MULTIPART_OVERHEAD_BYTES = 64 * KIB


@dataclass(frozen=True)
class BodyLimit:
    max_bytes: int
    message: str

    def validate_size(self, byte_count: int) -> None:
        if byte_count > self.max_bytes:
            raise PayloadTooLargeError(self.message)


JSON_LIMIT = BodyLimit(64 * KIB, "The request is larger than 64 KB.")
LIMITS_BY_PATH = {
    re.compile(r"/staff/items/[^/]+/photo$"): BodyLimit(
        10 * MIB + MULTIPART_OVERHEAD_BYTES, "The photo is larger than 10 MB."
    ),
    re.compile(r"/staff/menu/import$"): BodyLimit(
        2 * MIB + MULTIPART_OVERHEAD_BYTES, "The file is larger than 2 MB."
    ),
}


def get_body_limit(path: str) -> BodyLimit:
    for pattern, limit in LIMITS_BY_PATH.items():
        if pattern.match(path):
            return limit
    return JSON_LIMIT


class BodyLimitMiddleware:
    """Replaces Starlette's own middleware, which answers in plain text and not an error body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            receive = limit_received_bytes(scope, receive)
        await self.app(scope, receive, send)


def limit_received_bytes(scope: Scope, receive: Receive) -> Receive:
    received_byte_count = 0

    async def receive_within_limit() -> Message:
        nonlocal received_byte_count
        limit = get_body_limit(scope["path"])
        limit.validate_size(int(Headers(scope=scope).get("Content-Length", 0)))
        # A chunked body has no Content-Length, so the bytes are counted too.
        message = await receive()
        received_byte_count += len(message.get("body", b""))
        limit.validate_size(received_byte_count)
        return message

    return receive_within_limit
