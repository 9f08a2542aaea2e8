"""Removes personal data that the service no longer needs."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Update, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.accounts.challenges import DAILY_FAILURE_LIMIT
from lunchbell.accounts.models import SignInChallenge, UserSession
from lunchbell.orders.models import Order

ORDER_RETENTION = timedelta(days=30)


async def delete_expired_sessions(session: AsyncSession, *, now: datetime) -> None:
    await session.execute(delete(UserSession).where(UserSession.expires_at <= now))


async def delete_expired_challenges(session: AsyncSession, *, now: datetime) -> None:
    """Erase expired codes, and delete the challenges that no rate limit counts any more."""
    await session.execute(
        delete(SignInChallenge).where(
            SignInChallenge.updated_at <= now - DAILY_FAILURE_LIMIT.window
        )
    )
    await session.execute(
        update(SignInChallenge)
        .where(SignInChallenge.code_expires_at <= now)
        .values(code_hash=None, code_expires_at=None)
    )


async def anonymize_old_orders(session: AsyncSession, *, service_date: date) -> None:
    """Clear the personal fields of orders with no account, `ORDER_RETENTION` after their date."""
    statement = build_owner_removal(
        Order.user_id.is_(None),
        Order.first_name != "",
        Order.service_date <= service_date - ORDER_RETENTION,
    )
    await session.execute(
        statement.values(first_name="", last_name="", special_request="", cancellation_reason=None)
    )


async def detach_orders(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(build_owner_removal(Order.user_id == user_id))


def build_owner_removal(*conditions: ColumnElement[bool]) -> Update:
    # Locked in id order, like a bulk status change, so that the two cannot deadlock.
    order_ids = select(Order.id).where(*conditions).order_by(Order.id).with_for_update()
    return (
        update(Order)
        .where(Order.id.in_(order_ids))
        .values(user_id=None, device_id=None, idempotency_key=None)
        .execution_options(synchronize_session=False)
    )
