from unittest.mock import ANY
from uuid import uuid4

import pytest

from tests.helpers import get_conflict, get_invalid_fields
from tests.orders.helpers import create_order, list_my_orders


def build_item_request(category_id, **overrides):
    return {
        "categoryId": str(category_id),
        "name": "Margherita Slice",
        "priceCents": 325,
        "mealPeriods": ["lunch"],
    } | overrides


async def test_new_item_has_the_defaults(manager_client, pizza):
    request = build_item_request(pizza.category_id)

    response = await manager_client.post("/staff/items", json=request)

    assert response.status_code == 201
    assert response.json() == request | {
        "id": ANY,
        "description": "",
        "soldOut": False,
        "active": True,
        "specialOnly": False,
        "allergens": None,
        "dietaryTags": [],
        "calories": None,
        "dailyStock": None,
        "illustration": None,
        "photoId": None,
        "updatedAt": "2027-01-13T15:00:00Z",
    }


async def test_allergens_are_stored_deduplicated_in_standard_order(
    manager_client, pizza, fetch_items
):
    request = build_item_request(pizza.category_id, allergens=["soy", "milk", "soy"])

    await manager_client.post("/staff/items", json=request)

    assert (await fetch_items())[0]["allergens"] == ["milk", "soy"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "  "),
        ("name", "x" * 81),
        ("name", "Milk\0"),
        ("name", None),
        ("description", "x" * 501),
        ("priceCents", -1),
        ("priceCents", 100_000),
        ("priceCents", 3.5),
        ("mealPeriods", []),
        ("calories", 5001),
        ("dailyStock", 10_000),
        ("illustration", "../pizza"),
    ],
    ids=lambda value: repr(value)[:16],
)
async def test_invalid_field_is_named_in_the_error(manager_client, pizza, field, value):
    response = await manager_client.patch(f"/staff/items/{pizza.id}", json={field: value})

    assert get_invalid_fields(response) == [field]


async def test_name_is_unique_within_a_category_ignoring_case(manager_client, pizza):
    request = build_item_request(pizza.category_id, name="PEPPERONI slice")

    response = await manager_client.post("/staff/items", json=request)

    assert get_conflict(response) == {"code": "duplicate_name"}


async def test_another_category_may_use_the_same_name(manager_client, factory, pizza):
    category = await factory.create_category()

    response = await manager_client.post(
        "/staff/items", json=build_item_request(category.id, name=pizza.name)
    )

    assert response.status_code == 201


async def test_move_into_a_category_with_the_same_name_is_rejected(manager_client, factory, pizza):
    item = await factory.create_menu_item("Soup", name=pizza.name)

    response = await manager_client.patch(
        f"/staff/items/{item.id}", json={"categoryId": str(pizza.category_id)}
    )

    assert response.json()["code"] == "duplicate_name"


async def test_unknown_category_is_not_found(manager_client):
    response = await manager_client.post("/staff/items", json=build_item_request(uuid4()))

    assert response.status_code == 404


async def test_edit_keeps_the_kitchens_sold_out_switch(
    manager_client, staff_client, pizza, fetch_items
):
    await staff_client.put(f"/staff/items/{pizza.id}/sold-out", json={"soldOut": True})

    await manager_client.patch(f"/staff/items/{pizza.id}", json={"priceCents": 375})

    [item] = await fetch_items()
    assert (item["priceCents"], item["soldOut"]) == (375, True)


async def test_null_clears_only_the_sent_field(manager_client, factory, fetch_items):
    item = await factory.create_menu_item(daily_stock=20, calories=380)

    await manager_client.patch(f"/staff/items/{item.id}", json={"dailyStock": None})

    [stored_item] = await fetch_items()
    assert (stored_item["dailyStock"], stored_item["calories"]) == (None, 380)


async def test_deleting_an_item_removes_its_specials(manager_client, pizza, create_special):
    await create_special(pizza)

    response = await manager_client.delete(f"/staff/items/{pizza.id}")

    assert response.status_code == 204
    assert (await manager_client.get("/staff/specials/2027-01-11")).json() == {"specials": []}


@pytest.mark.parametrize(
    ("method", "body"),
    [("PATCH", {"name": "Salami Slice"}), ("PATCH", {"priceCents": 999}), ("DELETE", None)],
    ids=["rename", "reprice", "delete"],
)
async def test_item_change_leaves_past_orders_as_they_were(
    manager_client, client, pizza, method, body
):
    order = await create_order(client, pizza)

    response = await manager_client.request(method, f"/staff/items/{pizza.id}", json=body)

    assert response.is_success
    assert await list_my_orders(client) == [order]
