"""Decides which events one client receives, as its session and role change."""

import asyncio
from collections.abc import AsyncGenerator
from uuid import UUID

from lunchbell.accounts.models import STAFF_ROLES
from lunchbell.accounts.sessions import AuthenticatedUser, authenticate_user
from lunchbell.accounts.tokens import TokenClaims
from lunchbell.clock import Clock
from lunchbell.database import Database
from lunchbell.errors import DatabaseUnavailableError, UnauthorizedError
from lunchbell.events.listener import RECONNECT_DELAY_SECONDS, EventListener
from lunchbell.events.publisher import STAFF_ORDERS_EVENT, Event
from lunchbell.events.schemas import EventType

# After a batch, further events accumulate for this long, so a burst causes few refetches.
BATCH_INTERVAL_SECONDS = 0.25

PUBLIC_TOPICS = {
    Event(type=event_type)
    for event_type in (EventType.CONNECTED, EventType.MENU, EventType.AVAILABILITY)
}
STAFF_TOPICS = {STAFF_ORDERS_EVENT}
# CONNECTED is included because an ACCOUNT event may have been lost before it.
REAUTHENTICATION_TYPES = {EventType.CONNECTED, EventType.ACCOUNT}


async def generate_events(
    *,
    listener: EventListener,
    database: Database,
    clock: Clock,
    device_id: UUID,
    claims: TokenClaims | None,
) -> AsyncGenerator[EventType, None]:
    """Yield a client's events, and raise `UnauthorizedError` once its session has ended."""
    topics = build_topics(device_id, claims)
    user: AuthenticatedUser | None = None
    # Subscribed before the session is read, so that a sign-out in between is not missed.
    with listener.registry.register_subscriber(topics) as subscriber:
        if listener.is_connected:
            subscriber.enqueue_event(EventType.CONNECTED)
        while True:
            event_types = await subscriber.dequeue_events()
            if claims and event_types & REAUTHENTICATION_TYPES:
                previous_user, user = user, await authenticate_with_retry(database, clock, claims)
                role_topics = STAFF_TOPICS if user.role in STAFF_ROLES else set()
                listener.registry.set_topics(subscriber, topics | role_topics)
                # A sign-out on another device changes nothing for this one.
                if user == previous_user:
                    event_types.discard(EventType.ACCOUNT)
            if user and user.session_expires_at <= clock.get_time():
                raise UnauthorizedError
            for event_type in EventType:
                if event_type in event_types:
                    yield event_type
            await asyncio.sleep(BATCH_INTERVAL_SECONDS)


def build_topics(device_id: UUID, claims: TokenClaims | None) -> set[Event]:
    topics = PUBLIC_TOPICS | {Event(type=EventType.MY_ORDERS, device_id=device_id)}
    if claims:
        topics.add(Event(type=EventType.MY_ORDERS, user_id=claims.user_id))
        topics.add(Event(type=EventType.ACCOUNT, user_id=claims.user_id))
    return topics


async def authenticate_with_retry(
    database: Database, clock: Clock, claims: TokenClaims
) -> AuthenticatedUser:
    while True:
        try:
            async with database.begin_core_transaction() as connection:
                return await authenticate_user(connection, claims=claims, now=clock.get_time())
        except DatabaseUnavailableError:
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
