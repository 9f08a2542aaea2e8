"""Serializes and compresses the menu once per version and week."""

import gzip
import hashlib
from collections.abc import Mapping
from datetime import date
from http import HTTPStatus
from uuid import UUID

from fastapi import Response
from sqlalchemy.ext.asyncio import AsyncConnection

from lunchbell.clock import Clock, SchoolTime
from lunchbell.database import open_session
from lunchbell.menu.queries import load_menu
from lunchbell.menu.schemas import Menu
from lunchbell.menu.version import get_menu_version
from lunchbell.settings import Settings


class EncodedMenu:
    def __init__(self, menu: Menu) -> None:
        self._body = menu.model_dump_json().encode()
        self._compressed_body = gzip.compress(self._body, compresslevel=6)
        self._entity_tag = f'"{hashlib.blake2b(self._body, digest_size=16).hexdigest()}"'

    def build_response(self, request_headers: Mapping[str, str]) -> Response:
        headers = {
            # Weak, because both encodings share it.
            "ETag": f"W/{self._entity_tag}",
            "Cache-Control": "no-cache",
            "Vary": "Accept-Encoding",
        }
        if self._entity_tag in request_headers.get("If-None-Match", ""):
            return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)

        body = self._body
        if "gzip" in request_headers.get("Accept-Encoding", ""):
            body = self._compressed_body
            headers["Content-Encoding"] = "gzip"
        return Response(body, headers=headers, media_type="application/json")


class MenuCache:
    """Holds one worker's latest menu, and checks the database's version on every read."""

    def __init__(self, settings: Settings, clock: Clock) -> None:
        self._settings = settings
        self._clock = clock
        self._menus_by_key: dict[tuple[UUID, date], EncodedMenu] = {}

    async def get_menu(self, connection: AsyncConnection) -> EncodedMenu:
        week_start = SchoolTime(self._clock.get_time(), self._settings.school_time_zone).week_start
        key = (await get_menu_version(connection), week_start)
        if key not in self._menus_by_key:
            async with open_session(connection) as session:
                menu = await load_menu(session, settings=self._settings, week_start=week_start)
            self._menus_by_key = {key: EncodedMenu(menu)}
        return self._menus_by_key[key]
