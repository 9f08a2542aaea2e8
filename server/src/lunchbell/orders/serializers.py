from collections.abc import Mapping
from zoneinfo import ZoneInfo

from lunchbell.orders import models, schemas

StoredOrder = models.Order | Mapping[str, object]


def serialize_order(order: StoredOrder, time_zone: ZoneInfo) -> schemas.Order:
    return schemas.Order.model_validate(
        order, context={"time_zone": time_zone}, by_alias=False, by_name=True
    )


def serialize_staff_order(order: StoredOrder, time_zone: ZoneInfo) -> schemas.Order:
    staff_order = serialize_order(order, time_zone)
    staff_order.idempotency_key = None
    return staff_order
