"""Applies a parsed file to the stored menu."""

from datetime import datetime

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.events.publisher import AVAILABILITY_EVENT, publish_events
from lunchbell.menu.categories import get_next_sort_order
from lunchbell.menu.files.columns import FIELD_COLUMNS
from lunchbell.menu.files.parser import ItemRow, MenuFile
from lunchbell.menu.files.plan import ImportPlan, MatchedRow, describe_plan, plan_import
from lunchbell.menu.files.schemas import MenuImportResult
from lunchbell.menu.models import Category, MenuItem
from lunchbell.menu.names import build_name_key
from lunchbell.menu.queries import list_categories, list_items
from lunchbell.menu.version import begin_menu_change, lock_menu_for_reading
from lunchbell.schedule.models import MealPeriod


async def import_menu_file(
    session: AsyncSession, menu_file: MenuFile, *, dry_run: bool, now: datetime
) -> MenuImportResult:
    if dry_run:
        await lock_menu_for_reading(session)
        return describe_plan(await load_plan(session, menu_file))

    await begin_menu_change(session)
    plan = await load_plan(session, menu_file)
    # Described first, while the matched items still have their old values.
    result = describe_plan(plan)
    await add_categories(session, plan.new_category_names)
    await add_items(session, plan.new_rows, now=now)
    await update_items(session, plan.matched_rows, now=now)
    await publish_events(session, AVAILABILITY_EVENT)
    return result


async def load_plan(session: AsyncSession, menu_file: MenuFile) -> ImportPlan:
    return plan_import(menu_file, await list_categories(session), await list_items(session))


async def add_categories(session: AsyncSession, names: list[str]) -> None:
    first_sort_order = get_next_sort_order(await list_categories(session))
    session.add_all(
        Category(name=name, sort_order=sort_order)
        for sort_order, name in enumerate(names, start=first_sort_order)
    )


async def add_items(session: AsyncSession, rows: list[ItemRow], *, now: datetime) -> None:
    categories = await list_categories(session)
    category_ids = {build_name_key(category.name): category.id for category in categories}
    for row in rows:
        values = {column.field: value for column, value in row.values.items()}
        values.setdefault("meal_periods", list(MealPeriod))
        category_id = category_ids[build_name_key(row.category_name)]
        session.add(MenuItem(category_id=category_id, name=row.name, updated_at=now, **values))


async def update_items(session: AsyncSession, matches: list[MatchedRow], *, now: datetime) -> None:
    # Sorted by id, as orders lock their items, so that the two cannot deadlock.
    parameters = [
        {"id": match.item.id, "updated_at": now, **merge_values(match)}
        for match in sorted(matches, key=lambda match: match.item.id)
        if match.changes
    ]
    if parameters:
        await session.execute(update(MenuItem), parameters)


def merge_values(match: MatchedRow) -> dict[str, object]:
    """Include the unchanged fields: only updates that set the same columns share a batch."""
    return {
        column.field: match.changes.get(column, getattr(match.item, column.field))
        for column in FIELD_COLUMNS
    }
