from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from lunchbell.accounts.dependencies import DeviceId, OptionalClaims
from lunchbell.accounts.sessions import authenticate_user
from lunchbell.dependencies import CurrentSchoolTime, DatabaseConnection
from lunchbell.orders.owner import OrderOwner


async def authenticate_owner(
    claims: OptionalClaims,
    device_id: DeviceId,
    connection: DatabaseConnection,
    school_time: CurrentSchoolTime,
) -> OrderOwner:
    if claims is None:
        return OrderOwner(user_id=None, device_id=device_id)
    user = await authenticate_user(connection, claims=claims, now=school_time.now)
    return OrderOwner(user_id=user.id, device_id=device_id)


CurrentOwner = Annotated[OrderOwner, Depends(authenticate_owner)]
OrderId = Annotated[UUID, Path(alias="id")]
