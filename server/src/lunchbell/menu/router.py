from fastapi import APIRouter

from lunchbell.menu.routers import categories, files, items, menus, photos, specials

router = APIRouter()
for module in (menus, categories, items, photos, specials, files):
    router.include_router(module.router)
