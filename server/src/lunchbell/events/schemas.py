from enum import StrEnum
from uuid import UUID

from lunchbell.schemas import ApiModel


class EventType(StrEnum):
    CONNECTED = "connected"
    MENU = "menu"
    AVAILABILITY = "availability"
    MY_ORDERS = "my_orders"
    STAFF_ORDERS = "staff_orders"
    ACCOUNT = "account"


class ServerEvent(ApiModel):
    """A message from `WS /events`. It names the data to refetch, and carries none."""

    type: EventType


class SocketCredentials(ApiModel):
    """The first message that a client sends to `WS /events`."""

    token: str | None = None
    device_id: UUID
