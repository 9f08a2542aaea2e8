"""Creates, finds and deletes accounts."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.accounts.errors import LastManagerError
from lunchbell.accounts.models import Role, SignInChallenge, User
from lunchbell.accounts.retention import detach_orders
from lunchbell.accounts.schemas import UserProfile
from lunchbell.accounts.sessions import publish_account_event
from lunchbell.errors import UnauthorizedError
from lunchbell.locks import acquire_locks


def is_school_email(email: str, school_email_domain: str) -> bool:
    return email.rpartition("@")[2] == school_email_domain


async def find_user(session: AsyncSession, *, email: str) -> User | None:
    return (await session.scalars(select(User).where(User.email == email))).first()


async def get_signed_in_user(session: AsyncSession, *, user_id: UUID) -> User:
    user = await session.get(User, user_id)
    # Another request can delete the account after this one has authenticated.
    if user is None:
        raise UnauthorizedError
    return user


async def get_or_create_user(
    session: AsyncSession, *, profile: UserProfile, school_email_domain: str, now: datetime
) -> User:
    """Return the account of `profile.email` unchanged, or a new student's."""
    await session.execute(
        insert(User)
        .values(
            email=profile.email,
            first_name=profile.first_name,
            last_name=profile.last_name,
            role=Role.STUDENT,
            school_verified=is_school_email(profile.email, school_email_domain),
            created_at=now,
        )
        .on_conflict_do_nothing(index_elements=[User.email])
    )
    return (await session.scalars(select(User).where(User.email == profile.email))).one()


async def lock_roles(session: AsyncSession) -> None:
    """Serialize role changes and deletions, so that two managers cannot remove each other."""
    await acquire_locks(await session.connection(), "roles")


async def validate_not_last_manager(session: AsyncSession, user: User) -> None:
    manager_count_query = select(func.count()).where(User.role == Role.MANAGER)
    if user.role is Role.MANAGER and await session.scalar(manager_count_query) == 1:
        raise LastManagerError


async def delete_own_account(session: AsyncSession, *, user_id: UUID) -> None:
    await lock_roles(session)
    await delete_user(session, await get_signed_in_user(session, user_id=user_id))


async def delete_user(session: AsyncSession, user: User) -> None:
    """Delete `user` and its sessions, and detach its orders. The caller has called `lock_roles`."""
    await validate_not_last_manager(session, user)
    # The challenge comes first, because sign-in locks the two rows in that order.
    await session.execute(delete(SignInChallenge).where(SignInChallenge.email == user.email))
    # The row lock waits for an order that is being inserted, so that it is detached too.
    await session.refresh(user, with_for_update=True)
    await detach_orders(session, user_id=user.id)
    await session.delete(user)
    await publish_account_event(session, user_id=user.id)
