"""The staff members: users with the staff or manager role."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.accounts import users
from lunchbell.accounts.models import STAFF_ROLES, Role, User
from lunchbell.accounts.schemas import StaffMemberCreate
from lunchbell.accounts.sessions import publish_account_event
from lunchbell.errors import NotFoundError


async def list_members(session: AsyncSession) -> Sequence[User]:
    query = (
        select(User)
        .where(User.role.in_(STAFF_ROLES))
        .order_by(func.lower(User.first_name), func.lower(User.last_name), User.email)
    )
    return (await session.scalars(query)).all()


async def add_member(
    session: AsyncSession, *, member: StaffMemberCreate, school_email_domain: str, now: datetime
) -> User:
    """Give `member.role` to the account of `member.email`, creating it if there is none."""
    await users.lock_roles(session)
    user = await users.get_or_create_user(
        session, profile=member, school_email_domain=school_email_domain, now=now
    )
    await set_role(session, user, member.role)
    return user


async def change_member_role(session: AsyncSession, *, member_id: UUID, role: Role) -> User:
    member = await lock_member(session, member_id)
    await set_role(session, member, role)
    return member


async def remove_member(session: AsyncSession, *, member_id: UUID) -> None:
    """Make a member on the school's domain a student, and delete any other's account."""
    member = await lock_member(session, member_id)
    if member.school_verified:
        await set_role(session, member, Role.STUDENT)
    else:
        await users.delete_user(session, member)


async def lock_member(session: AsyncSession, member_id: UUID) -> User:
    await users.lock_roles(session)
    member = await session.get(User, member_id)
    if member is None or member.role not in STAFF_ROLES:
        raise NotFoundError(f"No staff member has the id {member_id}")
    return member


async def set_role(session: AsyncSession, user: User, role: Role) -> None:
    if user.role is role:
        return
    await users.validate_not_last_manager(session, user)
    user.role = role
    await publish_account_event(session, user_id=user.id)
