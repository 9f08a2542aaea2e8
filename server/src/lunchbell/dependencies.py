"""Request dependencies that every package shares."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.clock import SchoolTime
from lunchbell.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_school_time(connection: HTTPConnection) -> SchoolTime:
    state = connection.app.state
    return SchoolTime(now=state.clock.get_time(), time_zone=state.settings.school_time_zone)


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with connection.app.state.database.begin_transaction() as session:
        yield session


AppSettings = Annotated[Settings, Depends(get_settings)]
CurrentSchoolTime = Annotated[SchoolTime, Depends(get_school_time)]
# The "function" scope commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
