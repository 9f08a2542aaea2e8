"""Creates, checks and revokes the sessions of signed-in users."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from lunchbell.accounts.models import Role, User, UserSession
from lunchbell.accounts.tokens import TokenClaims, encode_token
from lunchbell.errors import UnauthorizedError
from lunchbell.events.publisher import Event, publish_events
from lunchbell.events.schemas import EventType

SESSION_LIFETIME = timedelta(days=30)

# Built once, because it runs on every signed-in request.
ACTIVE_SESSION_QUERY = (
    select(User.role, UserSession.expires_at)
    .join_from(UserSession, User)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now"))
)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    role: Role
    session_id: UUID
    session_expires_at: datetime


async def create_session_token(
    session: AsyncSession, *, user_id: UUID, now: datetime, secret_key: SecretStr
) -> str:
    user_session = UserSession(user_id=user_id, expires_at=now + SESSION_LIFETIME)
    session.add(user_session)
    await session.flush()
    return encode_token(user_session, secret_key)


async def authenticate_user(
    connection: AsyncConnection, *, claims: TokenClaims, now: datetime
) -> AuthenticatedUser:
    parameters = {"session_id": claims.session_id, "now": now}
    row = (await connection.execute(ACTIVE_SESSION_QUERY, parameters)).first()
    if row is None:
        raise UnauthorizedError
    return AuthenticatedUser(
        id=claims.user_id,
        role=row.role,
        session_id=claims.session_id,
        session_expires_at=row.expires_at,
    )


async def revoke_session(session: AsyncSession, *, user: AuthenticatedUser) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == user.session_id))
    await publish_account_event(session, user_id=user.id)


async def publish_account_event(session: AsyncSession, *, user_id: UUID) -> None:
    """Make the open WebSockets of `user_id` check their session and role again."""
    await publish_events(session, Event(type=EventType.ACCOUNT, user_id=user_id))
