import pytest

from tests.factories import build_order_line
from tests.helpers import get_conflict, get_invalid_fields
from tests.orders.helpers import create_order, post_order


@pytest.mark.parametrize("price_cents", [300, 400])
async def test_changed_price_is_rejected_with_new_total(client, factory, pizza, price_cents):
    await factory.update_row(pizza, price_cents=price_cents)

    response = await post_order(client, pizza, quantity=2)

    assert get_conflict(response) == {
        "code": "price_changed",
        "totalCents": 2 * price_cents,
        "unitPrices": {str(pizza.id): price_cents},
    }


async def test_price_changes_that_keep_total_are_rejected(client, factory, pizza):
    milk = await factory.create_menu_item(price_cents=100)
    await factory.update_row(pizza, price_cents=400)
    await factory.update_row(milk, price_cents=50)

    response = await post_order(client, lines=[build_order_line(pizza), build_order_line(milk)])

    assert get_conflict(response)["code"] == "price_changed"


async def test_confirmed_order_is_charged_server_price(client, factory, pizza):
    await factory.update_row(pizza, price_cents=400)

    order = await create_order(client, pizza, confirmPriceChange=True, confirmedTotalCents=400)

    assert (order["totalCents"], order["lines"][0]["unitPriceCents"]) == (400, 400)


async def test_second_price_change_is_rejected_again(client, factory, pizza):
    await factory.update_row(pizza, price_cents=450)

    response = await post_order(client, pizza, confirmPriceChange=True, confirmedTotalCents=400)

    assert get_conflict(response)["totalCents"] == 450


async def test_confirmation_without_total_is_invalid(client, pizza):
    response = await post_order(client, pizza, confirmPriceChange=True)

    assert get_invalid_fields(response) == ["body"]
