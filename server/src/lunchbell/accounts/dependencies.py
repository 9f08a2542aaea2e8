"""Identifies the caller of a route, and enforces roles."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from lunchbell.accounts.models import STAFF_ROLES, Role
from lunchbell.accounts.sessions import AuthenticatedUser, authenticate_user
from lunchbell.accounts.tokens import decode_token
from lunchbell.dependencies import DatabaseConnection
from lunchbell.errors import ForbiddenError, UnauthorizedError

DeviceId = Annotated[UUID, Header(alias="X-Device-Id")]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_optional_user(
    request: Request, bearer: BearerCredentials, connection: DatabaseConnection
) -> AuthenticatedUser | None:
    """Return None for a guest. A malformed or expired token is a 401, never a guest."""
    if bearer is None:
        if "Authorization" in request.headers:
            raise UnauthorizedError
        return None
    state = request.app.state
    claims = decode_token(bearer.credentials, state.settings.secret_key)
    return await authenticate_user(connection, claims=claims, now=state.clock.get_time())


OptionalUser = Annotated[AuthenticatedUser | None, Depends(get_optional_user)]


async def require_user(user: OptionalUser) -> AuthenticatedUser:
    if user is None:
        raise UnauthorizedError
    return user


CurrentUser = Annotated[AuthenticatedUser, Depends(require_user)]


async def require_staff(user: CurrentUser) -> AuthenticatedUser:
    if user.role not in STAFF_ROLES:
        raise ForbiddenError(f"role ({user.role}) must be staff or manager")
    return user


async def require_manager(user: CurrentUser) -> AuthenticatedUser:
    if user.role is not Role.MANAGER:
        raise ForbiddenError(f"role ({user.role}) must be manager")
    return user
