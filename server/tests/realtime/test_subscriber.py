import asyncio
from uuid import uuid4

from hashmark.realtime.schemas import RealtimeEvent
from hashmark.realtime.subscriber import Subscriber


def test_slow_client_keeps_only_the_latest_event_of_a_pool():
    subscriber, pool_id = Subscriber(uuid4()), uuid4()

    for version in range(1, 1001):
        subscriber.add_event(RealtimeEvent(pool_id=pool_id, pool_version=version))

    assert [event.pool_version for event in asyncio.run(subscriber.take_events())] == [1000]
