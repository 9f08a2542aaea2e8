"""Routes events to the WebSockets of one worker."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

from lunchbell.events.publisher import Event
from lunchbell.events.schemas import EventType


class Subscriber:
    """The unsent events of one socket. Each type is held once, so the backlog is bounded."""

    def __init__(self) -> None:
        self.topics: set[Event] = set()
        self._pending_types: set[EventType] = set()
        self._has_pending_types = asyncio.Event()

    def enqueue_event(self, event_type: EventType) -> None:
        self._pending_types.add(event_type)
        self._has_pending_types.set()

    async def dequeue_events(self) -> set[EventType]:
        """Wait for an event, and return all that are pending."""
        await self._has_pending_types.wait()
        self._has_pending_types.clear()
        event_types, self._pending_types = self._pending_types, set()
        return event_types


class SubscriberRegistry:
    """A subscriber receives the events that equal one of its topics, owner included."""

    def __init__(self) -> None:
        self._subscribers_by_topic: dict[Event, set[Subscriber]] = {}

    @contextmanager
    def register_subscriber(self, topics: set[Event]) -> Iterator[Subscriber]:
        subscriber = Subscriber()
        self.set_topics(subscriber, topics)
        try:
            yield subscriber
        finally:
            self.set_topics(subscriber, set())

    def set_topics(self, subscriber: Subscriber, topics: set[Event]) -> None:
        for topic in subscriber.topics - topics:
            self._subscribers_by_topic[topic].remove(subscriber)
            if not self._subscribers_by_topic[topic]:
                del self._subscribers_by_topic[topic]
        for topic in topics:
            self._subscribers_by_topic.setdefault(topic, set()).add(subscriber)
        subscriber.topics = topics

    def dispatch_event(self, event: Event) -> None:
        for subscriber in self._subscribers_by_topic.get(event, ()):
            subscriber.enqueue_event(event.type)
