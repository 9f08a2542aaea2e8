"""Session tokens: signed JWTs that name a row of `user_sessions`."""

from dataclasses import dataclass
from uuid import UUID

import jwt
from pydantic import SecretStr

from lunchbell.accounts.models import UserSession
from lunchbell.errors import UnauthorizedError


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID


def encode_token(user_session: UserSession, secret_key: SecretStr) -> str:
    payload = {
        "sub": str(user_session.user_id),
        "sid": str(user_session.id),
        "exp": user_session.expires_at,
    }
    return jwt.encode(payload, build_signing_key(secret_key))


def decode_token(token: str, secret_key: SecretStr) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            build_signing_key(secret_key),
            # PyJWT would compare `exp` with the system time. The session row's expiry decides.
            options={"verify_exp": False, "require": ["sub", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return TokenClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["sid"]))


def build_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), "HS256")
