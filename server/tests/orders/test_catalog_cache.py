"""Each test warms the cache with an order, then writes to the database as another worker would."""

from datetime import date, time, timedelta

import pytest
from sqlalchemy import delete, insert, update

from lunchbell.menu.models import Category, MenuItem, WeeklySpecial
from lunchbell.schedule.models import ClosedDay, MealWindow, OrderingSettings
from tests.helpers import get_conflict
from tests.orders.helpers import create_order, post_order

TODAY = date(2027, 1, 13)


@pytest.fixture
async def entree(factory):
    """An item that is on sale only because it is today's special."""
    entree = await factory.create_menu_item(special_only=True)
    await factory.insert_row(
        WeeklySpecial(week_start=date(2027, 1, 11), weekday=3, menu_item_id=entree.id)
    )
    return entree


@pytest.mark.parametrize(
    ("statement", "expected_code"),
    [
        (update(MenuItem).values(price_cents=999), "price_changed"),
        (update(MenuItem).values(sold_out=True), "sold_out"),
        (update(MenuItem).values(daily_stock=1), "sold_out"),
        (delete(MenuItem), "sold_out"),
        (update(Category).values(active=False), "sold_out"),
        (delete(WeeklySpecial), "sold_out"),
        (update(MealWindow).values(order_cutoff=time(6, 30)), "closed"),
        (insert(ClosedDay).values(start_date=TODAY, end_date=TODAY, reason="Snow"), "closed"),
        (update(OrderingSettings).values(paused_date=TODAY), "closed"),
        (update(OrderingSettings).values(guest_orders_allowed=False), "sign_in_required"),
    ],
)
async def test_change_applies_to_next_order(client, database, entree, statement, expected_code):
    await create_order(client, entree)

    async with database.begin_transaction() as session:
        await session.execute(statement)

    assert get_conflict(await post_order(client, entree))["code"] == expected_code


async def test_catalog_is_not_reused_on_next_service_date(client, clock, entree):
    await create_order(client, entree)

    clock.advance_time(timedelta(days=1))

    assert get_conflict(await post_order(client, entree))["code"] == "sold_out"
