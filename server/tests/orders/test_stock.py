from datetime import timedelta

import pytest

from tests.factories import build_order_line
from tests.helpers import get_conflict
from tests.orders.helpers import create_order, get_availability, get_remaining_stock, post_order


@pytest.fixture
async def bento(factory):
    return await factory.create_menu_item(daily_stock=5)


async def test_availability_counts_only_items_with_daily_stock(client, bento, pizza):
    await create_order(client, lines=[build_order_line(bento, 2), build_order_line(pizza)])

    assert (await get_availability(client))["remainingStock"] == {str(bento.id): 3}


async def test_stock_is_shared_by_meal_periods(client, bento):
    await create_order(client, bento, quantity=3, mealPeriod="snack")

    response = await post_order(client, bento, quantity=3)

    assert get_conflict(response) == {
        "code": "insufficient_stock",
        "remainingStock": {str(bento.id): 2},
    }


async def test_item_without_remaining_stock_is_sold_out(client, bento):
    await create_order(client, bento, quantity=5)

    assert get_conflict(await post_order(client, bento)) == {
        "code": "sold_out",
        "menuItemIds": [str(bento.id)],
    }


async def test_stock_is_full_again_next_day(client, clock, bento):
    await create_order(client, bento, quantity=5)
    clock.advance_time(timedelta(days=1))

    assert await get_remaining_stock(client, bento) == 5


@pytest.mark.parametrize(("daily_stock", "expected_count"), [(10, 6), (3, 0)])
async def test_stock_set_at_midday_counts_earlier_orders(
    client, factory, pizza, daily_stock, expected_count
):
    await create_order(client, pizza, quantity=4)

    await factory.update_row(pizza, daily_stock=daily_stock)

    assert await get_remaining_stock(client, pizza) == expected_count


@pytest.mark.parametrize(
    ("status", "expected_count"), [("collected", 3), ("no_show", 3), ("cancelled", 5)]
)
async def test_only_cancellation_restores_stock(client, factory, bento, status, expected_count):
    await factory.create_order(bento, quantity=2, status=status)

    assert await get_remaining_stock(client, bento) == expected_count


async def test_order_rejected_for_one_line_reserves_no_stock(client, factory, bento):
    soup = await factory.create_menu_item(daily_stock=1)

    await post_order(client, lines=[build_order_line(bento, 2), build_order_line(soup, 2)])

    assert await get_remaining_stock(client, bento) == 5


async def test_order_rejected_for_its_slot_reserves_no_stock(client, bento):
    await post_order(client, bento, pickupSlotStart="09:00")

    assert await get_remaining_stock(client, bento) == 5
