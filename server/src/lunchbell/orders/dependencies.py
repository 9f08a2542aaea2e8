from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from lunchbell.accounts.dependencies import DeviceId, OptionalUser
from lunchbell.orders.owner import OrderOwner


async def get_order_owner(user: OptionalUser, device_id: DeviceId) -> OrderOwner:
    return OrderOwner(user_id=user.id if user else None, device_id=device_id)


CurrentOwner = Annotated[OrderOwner, Depends(get_order_owner)]
OrderId = Annotated[UUID, Path(alias="id")]
