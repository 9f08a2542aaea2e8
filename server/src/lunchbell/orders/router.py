from fastapi import APIRouter

from lunchbell.orders import staff_router, student_router

router = APIRouter(tags=["orders"])
router.include_router(student_router.router)
router.include_router(staff_router.router)
