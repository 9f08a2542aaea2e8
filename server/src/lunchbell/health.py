from fastapi import APIRouter
from sqlalchemy import select

from lunchbell.dependencies import DatabaseConnection

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
@router.head("/health", status_code=204, name="probe_health")
async def check_health(connection: DatabaseConnection) -> None:
    """Answer 204 when the database answers."""
    await connection.execute(select(1))
