import asyncio

import pytest


async def test_current_etag_is_answered_with_304(client):
    etag = (await client.get("/menu")).headers["ETag"]

    response = await client.get("/menu", headers={"If-None-Match": etag})

    assert (response.status_code, response.content, response.headers["ETag"]) == (304, b"", etag)


async def test_change_made_by_another_worker_is_served_at_once(client, factory, pizza):
    etag = (await client.get("/menu")).headers["ETag"]
    await factory.update_row(pizza, price_cents=375)

    response = await client.get("/menu", headers={"If-None-Match": etag})

    assert response.json()["items"][0]["priceCents"] == 375


async def test_changed_window_is_served_at_once(client, factory):
    await client.get("/menu")
    await factory.update_window("lunch", slot_minutes=5, slot_capacity=25)

    response = await client.get("/menu")

    assert response.json()["windows"][2]["slotCapacity"] == 25


async def test_new_special_is_served_at_once(client, pizza, create_special):
    await client.get("/menu")
    await create_special(pizza, note="With a salad")

    response = await client.get("/menu")

    assert response.json()["specials"][0]["note"] == "With a salad"


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [("gzip, br", "gzip"), ("identity", None)],
)
async def test_menu_is_compressed_only_if_the_client_accepts_gzip(
    client, accept_encoding, expected_encoding
):
    response = await client.get("/menu", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.json()["schoolName"] == "Westview High"


async def test_unchanged_menu_costs_one_statement(client, executed_statements):
    await client.get("/menu")
    executed_statements.clear()

    await client.get("/menu")

    assert len(executed_statements) == 1


async def test_simultaneous_requests_load_the_menu_once(client, executed_statements):
    await asyncio.gather(*(client.get("/menu") for _ in range(10)))

    assert sum("FROM menu_items" in statement for statement in executed_statements) == 1
