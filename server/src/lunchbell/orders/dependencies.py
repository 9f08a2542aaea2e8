from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Request

from lunchbell.accounts.dependencies import BearerCredentials, DeviceId, get_optional_user
from lunchbell.dependencies import DatabaseConnection
from lunchbell.orders.owner import OrderOwner


async def get_order_owner(
    request: Request, bearer: BearerCredentials, device_id: DeviceId, connection: DatabaseConnection
) -> OrderOwner:
    user = await get_optional_user(request, bearer, connection)
    return OrderOwner(user_id=user.id if user else None, device_id=device_id)


CurrentOwner = Annotated[OrderOwner, Depends(get_order_owner)]
OrderId = Annotated[UUID, Path(alias="id")]
