"""Request dependencies that every package shares."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from lunchbell.clock import SchoolTime
from lunchbell.database import open_session
from lunchbell.settings import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_school_time(request: Request) -> SchoolTime:
    state = request.app.state
    return SchoolTime(now=state.clock.get_time(), time_zone=state.settings.school_time_zone)


async def begin_request_transaction(request: Request) -> AsyncIterator[AsyncConnection]:
    async with request.app.state.database.begin_core_transaction() as connection:
        yield connection


AppSettings = Annotated[Settings, Depends(get_settings)]
CurrentSchoolTime = Annotated[SchoolTime, Depends(get_school_time)]
# The "function" scope commits before the response is sent, so a failed commit is never a 200.
DatabaseConnection = Annotated[
    AsyncConnection, Depends(begin_request_transaction, scope="function")
]


async def open_request_session(connection: DatabaseConnection) -> AsyncIterator[AsyncSession]:
    async with open_session(connection) as session:
        yield session


# The same transaction, for a route that loads or changes models.
DatabaseSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
