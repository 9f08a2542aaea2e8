from datetime import date

import pytest


async def test_menu_names_the_school(client):
    menu = (await client.get("/menu")).json()

    assert (menu["schoolName"], menu["schoolEmailDomain"]) == ("Westview High", "westview.example")


async def test_windows_are_in_period_order(client, factory):
    await factory.update_window("breakfast", slot_minutes=5, slot_capacity=10)

    menu = (await client.get("/menu")).json()

    assert [window["period"] for window in menu["windows"]] == ["breakfast", "snack", "lunch"]


async def test_items_are_sorted_by_category_then_by_name_ignoring_case(client, factory):
    await factory.create_menu_item("Pizza", name="Cheese")
    await factory.create_menu_item("Drinks", name="Milk")
    await factory.create_menu_item("Drinks", name="iced tea")

    menu = (await client.get("/menu")).json()

    assert [item["name"] for item in menu["items"]] == ["iced tea", "Milk", "Cheese"]


async def test_menu_omits_a_hidden_item_and_its_special(client, factory, create_special):
    await create_special(await factory.create_menu_item(active=False))

    menu = (await client.get("/menu")).json()

    assert (menu["items"], menu["specials"]) == ([], [])


async def test_menu_omits_a_hidden_category_and_its_items(client, factory):
    category = await factory.create_category(name="Summer", active=False)
    await factory.create_menu_item(category_id=category.id)

    menu = (await client.get("/menu")).json()

    assert "Summer" not in [category["name"] for category in menu["categories"]]
    assert menu["items"] == []


async def test_staff_menu_includes_hidden_categories_and_items(staff_client, factory):
    category = await factory.create_category(name="Summer", active=False)
    await factory.create_menu_item(name="Ice Pop", category_id=category.id, active=False)

    menu = (await staff_client.get("/staff/menu")).json()

    assert menu["categories"][-1]["name"] == "Summer"
    assert [item["name"] for item in menu["items"]] == ["Ice Pop"]


@pytest.mark.parametrize(
    ("now", "expected_note"),
    [("2027-01-17T23:59:59-08:00", "First week"), ("2027-01-18T00:00:00-08:00", "Second week")],
)
async def test_specials_change_at_the_schools_monday_midnight(
    client, clock, pizza, create_special, now, expected_note
):
    await create_special(pizza, week_start=date(2027, 1, 11), note="First week")
    await create_special(pizza, week_start=date(2027, 1, 18), note="Second week")
    await client.get("/menu")
    clock.set_time(now)

    menu = (await client.get("/menu")).json()

    assert [special["note"] for special in menu["specials"]] == [expected_note]
