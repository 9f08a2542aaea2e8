from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.events.publisher import Event, publish_events
from lunchbell.events.schemas import EventType
from lunchbell.orders.models import Order


async def publish_order_events(session: AsyncSession, orders: Sequence[Order]) -> None:
    """Tell the kitchen, and each owner, that `orders` changed."""
    events = [Event(type=EventType.STAFF_ORDERS)]
    for order in orders:
        if order.user_id is not None:
            events.append(Event(type=EventType.MY_ORDERS, user_id=order.user_id))
        elif order.device_id is not None:
            events.append(Event(type=EventType.MY_ORDERS, device_id=order.device_id))
    await publish_events(session, *events)
