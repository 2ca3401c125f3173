"""Serializes the writers of a pool.

Pick saves share a pool's lock; everything else that changes the pool takes it exclusively. So a
pick is either saved before a result is scored or checked against that result. The lock is
advisory because PostgreSQL queues those fairly, whereas a stream of FOR SHARE row locks would
starve scoring in the minute before kickoff.
"""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.pools.models import Pool

LOCK_EXCLUSIVE = text("SELECT pg_advisory_xact_lock(key) FROM unnest(CAST(:keys AS bigint[])) key")
LOCK_SHARED = text("SELECT pg_advisory_xact_lock_shared(:key)")


def get_lock_key(row_id: UUID) -> int:
    return int.from_bytes(row_id.bytes[:8], signed=True)


async def lock_pools(session: AsyncSession, *, pool_ids: Collection[UUID]) -> Sequence[Pool]:
    """Lock the pools exclusively, in one fixed order, and return their current rows."""
    await execute_sql(session, LOCK_EXCLUSIVE, keys=sorted(map(get_lock_key, pool_ids)))
    statement = (
        select(Pool)
        .where(col(Pool.id).in_(pool_ids))
        .order_by(col(Pool.id))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return (await session.exec(statement)).all()


async def lock_pool_shared(session: AsyncSession, *, pool_id: UUID) -> None:
    await execute_sql(session, LOCK_SHARED, key=get_lock_key(pool_id))


async def lock_schedule(session: AsyncSession, *, schedule_id: UUID) -> None:
    """Block the pick saves of a schedule's pools, while a game changes its week or teams."""
    await execute_sql(session, LOCK_EXCLUSIVE, keys=[get_lock_key(schedule_id)])


async def lock_schedule_shared(session: AsyncSession, *, schedule_id: UUID) -> None:
    await execute_sql(session, LOCK_SHARED, key=get_lock_key(schedule_id))
