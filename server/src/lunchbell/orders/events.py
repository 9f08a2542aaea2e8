from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.events.publisher import STAFF_ORDERS_EVENT, Event, publish_events
from lunchbell.events.schemas import EventType
from lunchbell.orders.models import Order
from lunchbell.orders.owner import OrderOwner


def build_order_events(owners: Sequence[Order | OrderOwner]) -> list[Event]:
    """Address the kitchen, and the user or else the device of each of `owners`."""
    events = [STAFF_ORDERS_EVENT]
    for owner in owners:
        if owner.user_id is not None:
            events.append(Event(type=EventType.MY_ORDERS, user_id=owner.user_id))
        elif owner.device_id is not None:
            events.append(Event(type=EventType.MY_ORDERS, device_id=owner.device_id))
    return events


async def publish_order_events(session: AsyncSession, orders: Sequence[Order]) -> None:
    await publish_events(session, *build_order_events(orders))
