import weakref

from lunchbell.events.publisher import Event
from lunchbell.events.registry import SubscriberRegistry

MENU = Event(type="menu")
STAFF_ORDERS = Event(type="staff_orders")


async def test_burst_is_coalesced_into_one_event():
    registry = SubscriberRegistry()
    with registry.register_subscriber({MENU, STAFF_ORDERS}) as subscriber:
        for _ in range(1000):
            registry.dispatch_event(STAFF_ORDERS)
        first_batch = await subscriber.dequeue_events()
        registry.dispatch_event(MENU)
        second_batch = await subscriber.dequeue_events()

    assert [first_batch, second_batch] == [{"staff_orders"}, {"menu"}]


def test_registry_releases_closed_subscriber():
    registry = SubscriberRegistry()
    with registry.register_subscriber({MENU}) as subscriber:
        reference = weakref.ref(subscriber)

    del subscriber

    assert reference() is None
