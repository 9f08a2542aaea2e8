import asyncio
from uuid import uuid4

import pytest

from tests.helpers import get_conflict, get_status_and_code
from tests.orders.helpers import post_order


async def fetch_category_names(client):
    return [category["name"] for category in (await client.get("/menu")).json()["categories"]]


async def test_new_category_comes_last(manager_client):
    response = await manager_client.post("/staff/categories", json={"name": " Sweet  Treats "})

    assert response.status_code == 201
    assert (await fetch_category_names(manager_client))[-2:] == ["Pizza", "Sweet Treats"]


@pytest.mark.parametrize(
    ("stored_name", "name"), [("Café", "CAFÉ"), ("Chef's", "Chef’s"), ("İçecek", "içecek")]
)
async def test_equivalent_category_name_is_a_duplicate(manager_client, factory, stored_name, name):
    await factory.create_category(name=stored_name)

    response = await manager_client.post("/staff/categories", json={"name": name})

    assert get_conflict(response) == {"code": "duplicate_name"}


async def test_simultaneous_creations_of_one_name_have_one_winner(manager_client):
    responses = await asyncio.gather(
        *(manager_client.post("/staff/categories", json={"name": "Desserts"}) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize(("name", "expected_status"), [("SOUP", 200), ("salad", 409)])
async def test_rename_conflicts_only_with_other_categories(
    manager_client, factory, name, expected_status
):
    soup = await factory.get_category("Soup")

    response = await manager_client.patch(f"/staff/categories/{soup.id}", json={"name": name})

    assert response.status_code == expected_status


async def test_update_changes_only_the_sent_fields(manager_client, factory):
    soup = await factory.get_category("Soup")

    response = await manager_client.patch(f"/staff/categories/{soup.id}", json={"active": False})

    assert response.json() == {
        "id": str(soup.id),
        "name": "Soup",
        "sortOrder": soup.sort_order,
        "active": False,
        "illustration": "soup",
    }


async def test_item_in_a_hidden_category_cannot_be_ordered(manager_client, client, pizza):
    await manager_client.patch(f"/staff/categories/{pizza.category_id}", json={"active": False})

    response = await post_order(client, pizza)

    assert get_status_and_code(response) == (409, "sold_out")


async def test_empty_category_is_deleted(manager_client, factory):
    soup = await factory.get_category("Soup")

    response = await manager_client.delete(f"/staff/categories/{soup.id}")

    assert response.status_code == 204
    assert "Soup" not in await fetch_category_names(manager_client)


async def test_category_with_a_hidden_item_cannot_be_deleted(manager_client, factory):
    item = await factory.create_menu_item(active=False)

    response = await manager_client.delete(f"/staff/categories/{item.category_id}")

    assert get_conflict(response) == {"code": "category_not_empty"}


async def test_reorder_puts_listed_categories_first_and_ignores_unknown_ids(
    manager_client, factory
):
    salad = await factory.get_category("Salad")
    soup = await factory.get_category("Soup")
    category_ids = [str(salad.id), str(uuid4()), str(soup.id)]

    await manager_client.put("/staff/categories/order", json={"categoryIds": category_ids})

    names = await fetch_category_names(manager_client)
    assert names[:4] == ["Salad", "Soup", "Daily Entree", "Breakfast"]
