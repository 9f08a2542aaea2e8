"""Publishes events to every worker through PostgreSQL's NOTIFY."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.events.schemas import EventType

EVENT_CHANNEL = "lunchbell_events"
NOTIFY_STATEMENT = select(
    func.pg_notify(EVENT_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


# With slots, because each open socket holds several events as its topics.
@dataclass(frozen=True, slots=True)
class Event:
    """The payload of a notification. `user_id` or `device_id` addresses a private event."""

    type: EventType
    user_id: UUID | None = None
    device_id: UUID | None = None


EVENT_ADAPTER = TypeAdapter(Event)
MENU_EVENT = Event(type=EventType.MENU)
STAFF_ORDERS_EVENT = Event(type=EventType.STAFF_ORDERS)
AVAILABILITY_EVENT = Event(type=EventType.AVAILABILITY)


def serialize_events(events: Iterable[Event]) -> list[str]:
    return [EVENT_ADAPTER.dump_json(event, exclude_none=True).decode() for event in events]


async def publish_events(session: AsyncSession, *events: Event) -> None:
    """Queue `events` in one statement. PostgreSQL delivers them only if `session` commits."""
    await session.execute(NOTIFY_STATEMENT, {"payloads": serialize_events(events)})
