import asyncio

import pytest

from lunchbell.menu.uploads import MEGABYTE

MENU_FILE = b"Name,Category,Price\nBrownie,Desserts,4.35\nCookie,desserts,1.15\nPie,Desserts,8.95"


def build_large_file(row_count, *, calories):
    """Alternate rows set different columns, as the rows of a real file do."""
    rows = (
        f"Item {index},Category {index // 2},1.00,{calories if index % 2 else ''},{calories}"
        for index in range(row_count)
    )
    return "\n".join(["Name,Category,Price,Calories,Daily stock", *rows]).encode()


async def test_prices_are_stored_exactly(import_menu, fetch_items):
    await import_menu(MENU_FILE)

    assert [item["priceCents"] for item in await fetch_items()] == [435, 115, 895]


async def test_missing_category_is_created_once_and_comes_last(import_menu, client):
    result = await import_menu(MENU_FILE)

    categories = (await client.get("/menu")).json()["categories"]
    assert result["newCategories"] == ["Desserts"]
    assert [category["name"] for category in categories[-2:]] == ["Pizza", "Desserts"]


async def test_new_item_is_served_in_every_period_by_default(import_menu, fetch_items):
    await import_menu(MENU_FILE)

    assert (await fetch_items())[0]["mealPeriods"] == ["breakfast", "snack", "lunch"]


@pytest.mark.parametrize(("cell", "expected"), [("", None), ("none", []), ("Milk", ["milk"])])
async def test_blank_allergens_differ_from_none(import_menu, fetch_items, cell, expected):
    await import_menu(f"Name,Category,Price,Allergens\nCocoa,Drinks,1.75,{cell}".encode())

    assert (await fetch_items())[0]["allergens"] == expected


async def test_preview_stores_nothing(import_menu, fetch_items):
    await import_menu(MENU_FILE, dry_run=True)

    assert await fetch_items() == []


async def test_preview_equals_the_applied_result(import_menu):
    preview = await import_menu(MENU_FILE, dry_run=True)

    assert len(preview["added"]) == 3
    assert await import_menu(MENU_FILE) == preview


async def test_importing_twice_changes_nothing(import_menu, fetch_items, clock):
    await import_menu(MENU_FILE)
    items = await fetch_items()
    clock.set_time("2027-01-13T08:00:00-08:00")

    result = await import_menu(MENU_FILE)

    assert len(result["unchanged"]) == 3
    assert await fetch_items() == items


async def test_simultaneous_imports_add_each_item_once(import_menu):
    results = await asyncio.gather(import_menu(MENU_FILE), import_menu(MENU_FILE))

    assert sorted(len(result["added"]) for result in results) == [0, 3]


@pytest.mark.usefixtures("pizza")
async def test_changed_row_lists_old_and_new_values(import_menu):
    result = await import_menu(b"Name,Category,Price,Daily stock\nPEPPERONI SLICE,Pizza,3.75,20")

    assert result["changed"] == [
        {
            "rowNumber": 2,
            "name": "Pepperoni Slice",
            "categoryName": "Pizza",
            "priceCents": 375,
            "changes": [
                {"field": "Price", "oldValue": "$3.50", "newValue": "$3.75"},
                {"field": "Daily stock", "oldValue": "No limit", "newValue": "20"},
            ],
        }
    ]


async def test_blank_cells_and_absent_columns_leave_fields_alone(import_menu, fetch_items, factory):
    await factory.create_menu_item(
        name="Slice",
        description="Hot",
        allergens=["milk"],
        daily_stock=9,
        sold_out=True,
        active=False,
    )
    [item] = await fetch_items()

    await import_menu(b"Name,Category,Price,Description,Allergens,Calories\nSlice,Pizza,,,,380")

    assert await fetch_items() == [item | {"calories": 380}]


async def test_item_that_the_file_omits_is_kept(import_menu, fetch_items, pizza):
    await import_menu(MENU_FILE)

    assert pizza.name in [item["name"] for item in await fetch_items()]


async def test_skipped_rows_are_listed_in_order_and_the_others_imported(import_menu):
    result = await import_menu(MENU_FILE + b"\nTea,Hot Drinks,\nPIE,Desserts,9.00\n,Soup,2.00")

    assert (len(result["added"]), result["newCategories"]) == (3, ["Desserts"])
    assert result["skipped"] == [
        {"rowNumber": 5, "name": "Tea", "reason": "This row has no price."},
        {"rowNumber": 6, "name": "PIE", "reason": "This is a duplicate of row 4."},
        {"rowNumber": 7, "name": "", "reason": "This row has no name."},
    ]


@pytest.mark.parametrize(
    ("content", "expected_columns"),
    [(b"Item;Section;Old Price\nMilk;Drinks;1", ["price"]), (b"", ["name", "category", "price"])],
)
async def test_file_without_a_usable_header_names_the_missing_columns(
    import_menu, content, expected_columns
):
    error = await import_menu(content)

    assert (error["code"], error["missingColumns"]) == ("invalid_menu_file", expected_columns)
    assert "no price column" in error["message"]


async def test_file_over_2_megabytes_is_rejected(import_menu):
    error = await import_menu(MENU_FILE.ljust(2 * MEGABYTE + 1, b"\n"))

    assert error["code"] == "payload_too_large"
    assert "2 MB" in error["message"]


async def test_rows_are_added_and_changed_in_batches(import_menu, executed_statements):
    await import_menu(build_large_file(100, calories=200))
    executed_statements.clear()

    result = await import_menu(build_large_file(200, calories=300))

    assert (len(result["added"]), len(result["changed"])) == (100, 100)
    assert len(executed_statements) < 15
