"""Identifies the caller of a route, and enforces roles."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from lunchbell.accounts.models import STAFF_ROLES, Role
from lunchbell.accounts.sessions import AuthenticatedUser, authenticate_user
from lunchbell.accounts.tokens import TokenClaims, decode_token
from lunchbell.dependencies import DatabaseConnection
from lunchbell.errors import ForbiddenError, UnauthorizedError

DeviceId = Annotated[UUID, Header(alias="X-Device-Id")]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_token_claims(request: Request, bearer: BearerCredentials) -> TokenClaims | None:
    """Return None for a guest. A malformed token is a 401, never a guest."""
    if bearer is None:
        if "Authorization" in request.headers:
            raise UnauthorizedError
        return None
    return decode_token(bearer.credentials, request.app.state.settings.secret_key)


# Not yet an identity: `authenticate_user` checks that the session is still active.
OptionalClaims = Annotated[TokenClaims | None, Depends(get_token_claims)]


async def require_user(
    request: Request, claims: OptionalClaims, connection: DatabaseConnection
) -> AuthenticatedUser:
    if claims is None:
        raise UnauthorizedError
    now = request.app.state.clock.get_time()
    return await authenticate_user(connection, claims=claims, now=now)


CurrentUser = Annotated[AuthenticatedUser, Depends(require_user)]


async def require_staff(user: CurrentUser) -> AuthenticatedUser:
    if user.role not in STAFF_ROLES:
        raise ForbiddenError(f"role ({user.role}) must be staff or manager")
    return user


async def require_manager(user: CurrentUser) -> AuthenticatedUser:
    if user.role is not Role.MANAGER:
        raise ForbiddenError(f"role ({user.role}) must be manager")
    return user
