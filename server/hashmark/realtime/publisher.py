from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.pools.models import Pool

POOL_CHANNEL = "pool_changes"
USER_CHANNEL = "user_changes"
# A NOTIFY payload must be shorter than 8,000 bytes.
USER_IDS_PER_PAYLOAD = 200
NOTIFY = text("SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) payload")


async def publish_pool_changes(session: AsyncSession, *, pools: Sequence[Pool]) -> None:
    """Increment the versions of pools locked by `lock_pools`; listeners are notified on commit."""
    for pool in pools:
        pool.version += 1
    payloads = [f"{pool.id} {pool.version}" for pool in pools]
    await execute_sql(session, NOTIFY, channel=POOL_CHANNEL, payloads=payloads)


async def publish_user_changes(session: AsyncSession, *, user_ids: Collection[UUID]) -> None:
    """Tell the clients of these users, on commit, to refetch everything."""
    texts = [str(user_id) for user_id in user_ids]
    payloads = [
        " ".join(texts[start : start + USER_IDS_PER_PAYLOAD])
        for start in range(0, len(texts), USER_IDS_PER_PAYLOAD)
    ]
    await execute_sql(session, NOTIFY, channel=USER_CHANNEL, payloads=payloads)
