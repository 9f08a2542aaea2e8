from fastapi import APIRouter
from sqlalchemy import select

from lunchbell.dependencies import DatabaseSession

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
@router.head("/health", status_code=204, name="probe_health")
async def check_health(session: DatabaseSession) -> None:
    """Answer 204 when the database answers."""
    await session.execute(select(1))
