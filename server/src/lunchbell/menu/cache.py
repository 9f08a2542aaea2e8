"""Serializes and compresses the menu once per version and week."""

import asyncio
import gzip
import hashlib
from collections.abc import Mapping
from datetime import date
from http import HTTPStatus
from uuid import UUID

from fastapi import Response

from lunchbell.database import Database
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
    """Holds one worker's latest menu.

    A request waits for a check of the database's version that starts after it arrived, so it
    never gets a stale menu. Requests that arrive before that check starts all share it.
    """

    def __init__(self, settings: Settings, database: Database) -> None:
        self._settings = settings
        self._database = database
        self._menus_by_key: dict[tuple[UUID, date], EncodedMenu] = {}
        self._pending_checks_by_week: dict[date, asyncio.Task[EncodedMenu]] = {}
        self._lock = asyncio.Lock()

    async def get_menu(self, *, week_start: date) -> EncodedMenu:
        if week_start not in self._pending_checks_by_week:
            check = asyncio.create_task(self._check_menu(week_start))
            self._pending_checks_by_week[week_start] = check
        # Shielded, so that a cancelled request does not cancel the check for the others.
        return await asyncio.shield(self._pending_checks_by_week[week_start])

    async def _check_menu(self, week_start: date) -> EncodedMenu:
        async with self._lock:
            del self._pending_checks_by_week[week_start]
            async with self._database.begin_transaction() as session:
                key = (await get_menu_version(session), week_start)
                if key not in self._menus_by_key:
                    menu = await load_menu(session, settings=self._settings, week_start=week_start)
                    self._menus_by_key = {key: EncodedMenu(menu)}
                return self._menus_by_key[key]
