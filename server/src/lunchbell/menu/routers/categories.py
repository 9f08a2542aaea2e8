from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from lunchbell.accounts.dependencies import require_manager
from lunchbell.dependencies import DatabaseSession
from lunchbell.errors import declare_errors
from lunchbell.menu import categories
from lunchbell.menu.schemas import Category, CategoryCreate, CategoryOrderUpdate, CategoryUpdate

router = APIRouter(
    prefix="/staff/categories",
    dependencies=[Depends(require_manager)],
    responses=declare_errors(401, 403),
)

CategoryId = Annotated[UUID, Path(alias="id")]


@router.post("", status_code=201, responses=declare_errors(409))
async def create_category(body: CategoryCreate, session: DatabaseSession) -> Category:
    return Category.model_validate(await categories.create_category(session, values=body))


@router.put("/order", status_code=204)
async def reorder_categories(body: CategoryOrderUpdate, session: DatabaseSession) -> None:
    await categories.reorder_categories(session, category_ids=body.category_ids)


@router.patch("/{id}", responses=declare_errors(404, 409))
async def update_category(
    category_id: CategoryId, body: CategoryUpdate, session: DatabaseSession
) -> Category:
    category = await categories.update_category(session, category_id=category_id, changes=body)
    return Category.model_validate(category)


@router.delete("/{id}", status_code=204, responses=declare_errors(404, 409))
async def delete_category(category_id: CategoryId, session: DatabaseSession) -> None:
    await categories.delete_category(session, category_id=category_id)
