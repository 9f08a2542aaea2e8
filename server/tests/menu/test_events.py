import json

import pytest

from lunchbell.database import open_connection
from lunchbell.events.publisher import EVENT_CHANNEL

MENU_FILE = b"Name,Category,Price\nMilk,Drinks,1.00"


@pytest.fixture
async def fetch_event_types(settings):
    event_types = []
    connection = await open_connection(settings)
    await connection.add_listener(
        EVENT_CHANNEL, lambda *arguments: event_types.append(json.loads(arguments[-1])["type"])
    )

    async def fetch_event_types():
        # PostgreSQL delivers every committed notification before it answers a later query.
        await connection.execute("SELECT 1")
        return event_types

    yield fetch_event_types
    await connection.close()


@pytest.mark.parametrize(
    ("changes", "expected_types"),
    [({"priceCents": 375}, ["menu"]), ({"dailyStock": 10}, ["menu", "availability"])],
)
async def test_item_change_is_published(
    manager_client, pizza, fetch_event_types, changes, expected_types
):
    await manager_client.patch(f"/staff/items/{pizza.id}", json=changes)

    assert await fetch_event_types() == expected_types


async def test_rejected_change_is_not_published(manager_client, fetch_event_types):
    await manager_client.post("/staff/categories", json={"name": "Pizza"})

    assert await fetch_event_types() == []


@pytest.mark.parametrize(
    ("dry_run", "expected_types"), [(False, ["menu", "availability"]), (True, [])]
)
async def test_only_an_applied_import_is_published(
    manager_client, fetch_event_types, dry_run, expected_types
):
    await manager_client.post(
        "/staff/menu/import", params={"dryRun": dry_run}, files={"file": MENU_FILE}
    )

    assert await fetch_event_types() == expected_types
