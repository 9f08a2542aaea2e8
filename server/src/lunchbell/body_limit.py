"""Rejects an oversized request body before it is buffered."""

import re
from dataclasses import dataclass

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lunchbell.errors import PayloadTooLargeError
from lunchbell.menu import uploads

# Room for the boundaries and part headers around a file. Its route checks the exact file size.
MULTIPART_OVERHEAD_BYTES = 64 * 1024


@dataclass(frozen=True)
class BodyLimit:
    max_bytes: int
    message: str

    def validate_size(self, byte_count: int) -> None:
        if byte_count > self.max_bytes:
            raise PayloadTooLargeError(self.message)


def build_upload_limit(max_megabytes: int) -> BodyLimit:
    max_bytes = max_megabytes * uploads.MEGABYTE + MULTIPART_OVERHEAD_BYTES
    return BodyLimit(max_bytes, f"This file is too large. The limit is {max_megabytes} MB.")


JSON_LIMIT = BodyLimit(64 * 1024, "The request body is too large. The limit is 64 KB.")
LIMITS_BY_PATH = {
    re.compile(r"/staff/items/[^/]+/photo$"): build_upload_limit(uploads.MAX_PHOTO_MEGABYTES),
    re.compile(r"/staff/menu/import$"): build_upload_limit(uploads.MAX_MENU_FILE_MEGABYTES),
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
