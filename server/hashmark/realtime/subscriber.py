import asyncio
from dataclasses import dataclass, field
from uuid import UUID

from hashmark.realtime.schemas import RealtimeEvent

REFETCH_EVENT = RealtimeEvent(pool_id=None, pool_version=None)


@dataclass(eq=False)
class Subscriber:
    """The events that one WebSocket has yet to send.

    Only the latest event of each pool is kept, so a slow client needs bounded memory and adding
    an event never waits for it.
    """

    session_id: UUID
    pool_ids: set[UUID] = field(default_factory=set)
    """The pools that the user was last known to belong to."""
    pending_events: dict[UUID | None, RealtimeEvent] = field(default_factory=dict)
    has_events: asyncio.Event = field(default_factory=asyncio.Event)

    def add_event(self, event: RealtimeEvent) -> None:
        self.pending_events[event.pool_id] = event
        self.has_events.set()

    async def take_events(self) -> list[RealtimeEvent]:
        await self.has_events.wait()
        self.has_events.clear()
        events, self.pending_events = self.pending_events, {}
        return list(events.values())
