from collections.abc import Sequence

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.pools.models import Pool

CHANNEL = "pool_changes"
NOTIFY = text("SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) payload")


async def publish_pool_changes(session: AsyncSession, *, pools: Sequence[Pool]) -> None:
    """Increment the versions of pools locked by `lock_pools`; listeners hear of it on commit."""
    for pool in pools:
        pool.version += 1
    payloads = [f"{pool.id} {pool.version}" for pool in pools]
    await execute_sql(session, NOTIFY, channel=CHANNEL, payloads=payloads)
