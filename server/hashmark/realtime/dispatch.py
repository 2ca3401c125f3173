"""Decides which subscribers receive the event of a change.

Sessions and memberships are read for every batch, so a revocation or a removal applies to the
next event. The queries run on the listener's connection and never wait for the connection pool.
"""

from collections import defaultdict
from collections.abc import Collection, Mapping
from uuid import UUID

import asyncpg

from hashmark.pools.models import MembershipStatus
from hashmark.realtime.schemas import RealtimeEvent
from hashmark.realtime.subscriber import REFETCH_EVENT, Subscriber

SELECT_SESSION_POOLS = """
    SELECT user_sessions.id, memberships.pool_id
    FROM user_sessions JOIN memberships USING (user_id)
    WHERE user_sessions.id = ANY($1) AND memberships.pool_id = ANY($2) AND memberships.status = $3
"""
SELECT_SESSION_USERS = "SELECT id, CAST(user_id AS text) FROM user_sessions WHERE id = ANY($1)"


async def dispatch_pool_events(
    connection: asyncpg.Connection,
    *,
    subscribers: Collection[Subscriber],
    events: Mapping[UUID, RealtimeEvent],
) -> None:
    session_ids = [subscriber.session_id for subscriber in subscribers]
    pool_ids_by_session: dict[UUID, set[UUID]] = defaultdict(set)
    for session_id, pool_id in await connection.fetch(
        SELECT_SESSION_POOLS, session_ids, list(events), MembershipStatus.ACTIVE
    ):
        pool_ids_by_session[session_id].add(pool_id)

    for subscriber in subscribers:
        visible_pool_ids = pool_ids_by_session[subscriber.session_id]
        for pool_id in visible_pool_ids:
            subscriber.add_event(events[pool_id])
        lost_pool_ids = (events.keys() & subscriber.pool_ids) - visible_pool_ids
        if lost_pool_ids:
            subscriber.add_event(REFETCH_EVENT)
        subscriber.pool_ids |= visible_pool_ids
        subscriber.pool_ids -= lost_pool_ids


async def dispatch_user_events(
    connection: asyncpg.Connection, *, subscribers: Collection[Subscriber], user_ids: set[str]
) -> None:
    session_ids = [subscriber.session_id for subscriber in subscribers]
    user_ids_by_session = dict(await connection.fetch(SELECT_SESSION_USERS, session_ids))
    for subscriber in subscribers:
        if user_ids_by_session.get(subscriber.session_id) in user_ids:
            subscriber.add_event(REFETCH_EVENT)
