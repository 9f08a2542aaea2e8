from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, DateTime, ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from lunchbell.models import Base, UuidPrimaryKey, build_enum_constraint


class Role(StrEnum):
    STUDENT = "student"
    STAFF = "staff"
    MANAGER = "manager"


STAFF_ROLES = (Role.STAFF, Role.MANAGER)


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("email = lower(email)", name="email_lowercase"),
        build_enum_constraint("role", Role),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    first_name: Mapped[str]
    last_name: Mapped[str]
    role: Mapped[Role]
    school_verified: Mapped[bool]
    created_at: Mapped[datetime]


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class SignInChallenge(Base):
    """The current sign-in code of an email, and the history that its rate limits need."""

    __tablename__ = "sign_in_challenges"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    code_expires_at: Mapped[datetime | None]
    code_failure_count: Mapped[int] = mapped_column(default=0)
    # The names of a registration, until its code is verified.
    first_name: Mapped[str | None]
    last_name: Mapped[str | None]
    request_times: Mapped[list[datetime]] = mapped_column(
        ARRAY(DateTime(timezone=True)), default=list
    )
    failure_times: Mapped[list[datetime]] = mapped_column(
        ARRAY(DateTime(timezone=True)), default=list
    )
    updated_at: Mapped[datetime]
