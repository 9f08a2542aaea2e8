from unittest.mock import ANY

import pytest

UNUSUAL_NAMES = ["=1+1", "+1 Egg", "-Half-", "@Home", "'=Quoted", "'Nduja", 'Phở; 12", "big" 🍜']


@pytest.fixture
async def exported_file(factory, manager_client):
    category = await factory.create_category(name="=Café")
    for name in UNUSUAL_NAMES:
        await factory.create_menu_item(category_id=category.id, name=name, description=name)
    await factory.create_menu_item(price_cents=0, allergens=[], calories=0, daily_stock=0)
    await factory.create_menu_item(
        description="- Rice\n- Broccoli",
        price_cents=895,
        meal_periods=["snack", "lunch"],
        allergens=["tree_nuts", "soy"],
        dietary_tags=["vegan", "halal"],
        calories=1200,
        daily_stock=20,
        special_only=True,
        active=False,
        illustration="rice_ball",
    )
    return (await manager_client.get("/staff/menu/export")).content


async def test_export_imports_back_unchanged(exported_file, import_menu, fetch_items):
    result = await import_menu(exported_file)

    assert (result["added"], result["changed"], result["skipped"]) == ([], [], [])
    assert len(result["unchanged"]) == len(await fetch_items())


async def test_export_restores_deleted_items(
    exported_file, import_menu, fetch_items, manager_client
):
    items = await fetch_items()
    for item in items:
        await manager_client.delete(f"/staff/items/{item['id']}")

    result = await import_menu(exported_file)

    assert len(result["added"]) == len(items)
    assert await fetch_items() == [item | {"id": ANY} for item in items]


async def test_export_is_a_download_in_the_managers_words(manager_client, factory):
    await factory.create_menu_item(name="+Jalapeño", price_cents=50, allergens=["tree_nuts"])

    response = await manager_client.get("/staff/menu/export")

    assert response.headers["Content-Disposition"] == 'attachment; filename="menu-2027-01-13.csv"'
    assert response.text.splitlines()[1] == (
        '"\'+Jalapeño","Pizza","0.50","","Breakfast, snack, lunch","Tree nuts","None",'
        '"","","No","Yes",""'
    )
