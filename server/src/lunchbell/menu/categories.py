from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.errors import NotFoundError
from lunchbell.menu.errors import CategoryNotEmptyError
from lunchbell.menu.models import Category, MenuItem
from lunchbell.menu.names import validate_unique_name
from lunchbell.menu.queries import list_categories
from lunchbell.menu.schemas import CategoryCreate, CategoryUpdate
from lunchbell.menu.version import begin_menu_change


async def get_category(session: AsyncSession, *, category_id: UUID) -> Category:
    category = await session.get(Category, category_id)
    if category is None:
        raise NotFoundError(f"Category {category_id} does not exist")
    return category


def get_next_sort_order(categories: Iterable[Category]) -> int:
    return max((category.sort_order + 1 for category in categories), default=0)


async def create_category(session: AsyncSession, *, values: CategoryCreate) -> Category:
    await begin_menu_change(session)
    categories = await list_categories(session)
    validate_unique_name(values.name, (category.name for category in categories))
    category = Category(**values.model_dump(by_alias=False))
    category.sort_order = get_next_sort_order(categories)
    session.add(category)
    await session.flush()
    return category


async def update_category(
    session: AsyncSession, *, category_id: UUID, changes: CategoryUpdate
) -> Category:
    await begin_menu_change(session)
    category = await get_category(session, category_id=category_id)
    other_names = await session.scalars(select(Category.name).where(Category.id != category_id))
    for field, value in changes.model_dump(by_alias=False).items():
        setattr(category, field, value)
    validate_unique_name(category.name, other_names)
    return category


async def delete_category(session: AsyncSession, *, category_id: UUID) -> None:
    await begin_menu_change(session)
    category = await get_category(session, category_id=category_id)
    if await session.scalar(select(exists().where(MenuItem.category_id == category_id))):
        raise CategoryNotEmptyError(category_id)
    await session.delete(category)


async def reorder_categories(session: AsyncSession, *, category_ids: Sequence[UUID]) -> None:
    """Sort the categories as in `category_ids`, followed by any that it omits.

    Unknown and omitted ids are no error: another manager may have just deleted or added one.
    """
    await begin_menu_change(session)
    indexes = {category_id: index for index, category_id in enumerate(category_ids)}
    categories = sorted(
        await list_categories(session),
        key=lambda category: indexes.get(category.id, len(category_ids)),
    )
    for sort_order, category in enumerate(categories):
        category.sort_order = sort_order
