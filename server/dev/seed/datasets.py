from datetime import datetime, time, timedelta
from typing import Literal

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo_data import LOGINS, SCHOOL, TODAYS_ORDERS
from dev.seed.history import generate_history
from dev.seed.menu import seed_menu, seed_specials
from dev.seed.orders import seed_orders
from lunchbell.accounts.models import Role, SignInChallenge, User
from lunchbell.accounts.users import get_or_create_user
from lunchbell.clock import SchoolTime
from lunchbell.orders.models import Order, OrderCounter
from lunchbell.schedule.rules import is_weekend

Dataset = Literal["empty", "menu", "demo"]

# All three meal periods are open.
START_TIME_OF_DAY = time(6, 45)


async def seed_dataset(session: AsyncSession, dataset: Dataset, school_time: SchoolTime) -> None:
    """Fill a newly migrated database.

    "empty" has only the manager's login, "menu" has no orders, and "demo" has everything.
    """
    if dataset == "empty":
        await seed_logins(session, {Role.MANAGER}, school_time.now)
        return
    await seed_logins(session, set(Role), school_time.now)
    await seed_menu(session, school_time.now)
    await seed_specials(session, school_time.week_start)
    if dataset == "demo":
        await seed_orders(session, generate_history(school_time.service_date), school_time)
        await seed_todays_orders(session, school_time)


async def seed_missing_data(session: AsyncSession, school_time: SchoolTime) -> None:
    """Bring a developer's database up to `school_time`, keeping the data that it has."""
    if await session.scalar(select(func.count(User.id))) == 0:
        await seed_dataset(session, "demo", school_time)
        return
    await seed_specials(session, school_time.week_start)
    await seed_todays_orders(session, school_time)
    # A restart can move the clock back, which would put earlier sign-in attempts in the future.
    await session.execute(delete(SignInChallenge))


async def seed_logins(session: AsyncSession, roles: set[Role], now: datetime) -> None:
    for login in LOGINS.users:
        if login.role in roles:
            user = await get_or_create_user(
                session, profile=login, school_email_domain=SCHOOL.email_domain, now=now
            )
            user.role = login.role


async def seed_todays_orders(session: AsyncSession, school_time: SchoolTime) -> None:
    today = school_time.service_date
    if not is_weekend(today) and await session.get(OrderCounter, today) is None:
        await seed_orders(session, {today: TODAYS_ORDERS}, school_time)


async def find_start_time(session: AsyncSession, real_time: SchoolTime) -> datetime:
    """Return the morning of the latest school day, or just after the newest order if later."""
    school_day = real_time.service_date
    while is_weekend(school_day):
        school_day -= timedelta(days=1)
    morning = real_time.resolve_instant(school_day, START_TIME_OF_DAY)
    newest_order_time = await session.scalar(select(func.max(Order.created_at)))
    if newest_order_time is None:
        return morning
    return max(morning, newest_order_time + timedelta(seconds=1))
