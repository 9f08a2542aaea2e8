"""Which orders belong to a student. `build_owner_parameters` supplies the conditions' values."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam

from lunchbell.orders.models import Order

# Matches no order for a guest, because `= NULL` is never true.
IS_USER_ORDER = Order.user_id == bindparam("user_id")
IS_GUEST_ORDER = Order.user_id.is_(None) & (Order.device_id == bindparam("device_id"))
IS_TODAY = Order.service_date == bindparam("service_date")
IS_VISIBLE = IS_USER_ORDER | (IS_GUEST_ORDER & IS_TODAY)


@dataclass(frozen=True)
class OrderOwner:
    """The caller of a student's request. Without `user_id`, the device owns the order."""

    user_id: UUID | None
    device_id: UUID

    @property
    def is_guest(self) -> bool:
        return self.user_id is None


def build_owner_parameters(owner: OrderOwner, service_date: date) -> dict[str, object]:
    return {"user_id": owner.user_id, "device_id": owner.device_id, "service_date": service_date}
