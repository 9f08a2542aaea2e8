from datetime import date

import pytest

from lunchbell.menu.models import WeeklySpecial


@pytest.fixture
def create_special(factory):
    async def create_special(item, *, week_start=date(2027, 1, 11), weekday=3, note=""):
        return await factory.insert_row(
            WeeklySpecial(week_start=week_start, weekday=weekday, menu_item_id=item.id, note=note)
        )

    return create_special


@pytest.fixture
def fetch_items(manager_client):
    """Fetches every item, hidden ones included."""

    async def fetch_items():
        return (await manager_client.get("/staff/menu")).json()["items"]

    return fetch_items
