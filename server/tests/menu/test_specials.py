from datetime import date
from unittest.mock import ANY
from uuid import uuid4

import pytest

from tests.helpers import get_invalid_fields

WEEK_PATH = "/staff/specials/2027-01-11"


def get_notes_by_weekday(response):
    return {special["weekday"]: special["note"] for special in response.json()["specials"]}


async def test_special_appears_in_the_menu(manager_client, client, pizza):
    request = {"menuItemId": str(pizza.id), "note": "With a side salad"}

    await manager_client.put(f"{WEEK_PATH}/3", json=request)

    assert (await client.get("/menu")).json()["specials"] == [
        request | {"id": ANY, "weekStart": "2027-01-11", "weekday": 3}
    ]


async def test_setting_a_day_again_replaces_its_special(manager_client, pizza, create_special):
    await create_special(pizza, weekday=3, note="Old")

    await manager_client.put(f"{WEEK_PATH}/3", json={"menuItemId": str(pizza.id), "note": "New"})

    assert get_notes_by_weekday(await manager_client.get(WEEK_PATH)) == {3: "New"}


async def test_deleting_a_special_keeps_the_other_days(manager_client, pizza, create_special):
    await create_special(pizza, weekday=1, note="Monday")
    await create_special(pizza, weekday=2, note="Tuesday")

    await manager_client.delete(f"{WEEK_PATH}/1")

    assert get_notes_by_weekday(await manager_client.get(WEEK_PATH)) == {2: "Tuesday"}


async def test_copying_the_previous_week_fills_only_empty_days(
    manager_client, pizza, create_special
):
    for weekday in (1, 2, 3):
        await create_special(pizza, week_start=date(2027, 1, 4), weekday=weekday, note="Copied")
    await create_special(pizza, weekday=2, note="Kept")

    response = await manager_client.post(f"{WEEK_PATH}/copy-previous-week")

    assert get_notes_by_weekday(response) == {1: "Copied", 2: "Kept", 3: "Copied"}


@pytest.mark.parametrize(
    ("path", "expected_field"),
    [("2027-01-12/1", "weekStart"), ("0001-01-01/1", "weekStart"), ("2027-01-11/6", "weekday")],
)
async def test_invalid_day_is_rejected(manager_client, pizza, path, expected_field):
    response = await manager_client.put(
        f"/staff/specials/{path}", json={"menuItemId": str(pizza.id)}
    )

    assert get_invalid_fields(response) == [expected_field]


async def test_special_of_an_unknown_item_is_not_found(manager_client):
    response = await manager_client.put(f"{WEEK_PATH}/1", json={"menuItemId": str(uuid4())})

    assert response.status_code == 404


async def test_item_lists_its_specials_from_the_current_week_on(
    manager_client, factory, pizza, create_special
):
    await create_special(pizza, week_start=date(2027, 1, 18), note="Next week")
    await create_special(pizza, week_start=date(2027, 1, 11), note="This week")
    await create_special(pizza, week_start=date(2027, 1, 4), note="Last week")
    await create_special(await factory.create_menu_item(), weekday=5, note="Another item")

    response = await manager_client.get(f"/staff/items/{pizza.id}/specials")

    assert [special["note"] for special in response.json()["specials"]] == [
        "This week",
        "Next week",
    ]
