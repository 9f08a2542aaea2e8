"""Rejects an oversized request body before it is buffered."""

import re
from dataclasses import dataclass

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lunchbell.errors import PayloadTooLargeError
from lunchbell.menu import uploads

# Room for the boundaries and part headers around a file. Its route checks the exact file size.
MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_DISCARDED_BYTES = 32 * uploads.MEGABYTE


@dataclass(frozen=True)
class BodyLimit:
    max_bytes: int
    message: str


def build_upload_limit(max_megabytes: int) -> BodyLimit:
    max_bytes = max_megabytes * uploads.MEGABYTE + MULTIPART_OVERHEAD_BYTES
    return BodyLimit(max_bytes, uploads.describe_size_limit(max_megabytes))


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
            receive = LimitedBodyReader(scope, receive).receive_within_limit
        await self.app(scope, receive, send)


class LimitedBodyReader:
    def __init__(self, scope: Scope, receive: Receive) -> None:
        self._scope = scope
        self._receive = receive
        self._received_byte_count = 0
        self._has_more_body = True

    async def receive_within_limit(self) -> Message:
        limit = get_body_limit(self._scope["path"])
        headers = Headers(scope=self._scope)
        if int(headers.get("Content-Length", 0)) <= limit.max_bytes:
            # A chunked body has no Content-Length, so the bytes are counted too.
            message = await self._receive_message()
            if self._received_byte_count <= limit.max_bytes:
                return message
        if headers.get("Connection", "").lower() == "close":
            await self._discard_body()
        raise PayloadTooLargeError(limit.message)

    async def _discard_body(self) -> None:
        """Closing a connection with unread data resets it, and a proxy then answers 502."""
        while self._has_more_body and self._received_byte_count < MAX_DISCARDED_BYTES:
            await self._receive_message()

    async def _receive_message(self) -> Message:
        message = await self._receive()
        self._received_byte_count += len(message.get("body", b""))
        self._has_more_body = message.get("more_body", False)
        return message
