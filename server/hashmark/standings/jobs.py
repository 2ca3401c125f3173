"""Scoring that no request does: after a feed import, and when the clock passes a lock."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import Row, text
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql, open_transaction
from hashmark.core.dependencies import DatabaseRuntime, Runtime
from hashmark.pools.batches import process_pool_batch
from hashmark.pools.locking import lock_pools
from hashmark.pools.models import Pool
from hashmark.standings.batch_limit import limit_batch
from hashmark.standings.models import ScoringJob
from hashmark.standings.scoring import score_pools

BATCH_SIZE = 200
RETRY_DELAY = timedelta(minutes=1)
"""For a pool whose scoring raised."""

INSERT_JOBS = text("""
    INSERT INTO scoring_jobs (pool_id, game_ids)
    SELECT id, CAST(:game_ids AS uuid[]) FROM pools WHERE schedule_id = :schedule_id
""")
LOCK_FREE_JOBS = text("""
    SELECT id, coalesce((SELECT entry_count FROM pools WHERE pools.id = pool_id), 0)
    FROM scoring_jobs WHERE retry_at IS NULL OR retry_at <= :now
    ORDER BY id LIMIT :batch_size FOR UPDATE SKIP LOCKED
""")
DELETE_JOBS = text("DELETE FROM scoring_jobs WHERE id = ANY(:job_ids) RETURNING pool_id, game_ids")


async def enqueue_scoring_jobs(
    session: AsyncSession, *, schedule_id: UUID, game_ids: Collection[UUID]
) -> None:
    await execute_sql(session, INSERT_JOBS, schedule_id=schedule_id, game_ids=list(game_ids))


async def claim_jobs(session: AsyncSession, *, now: datetime) -> Sequence[Row[Any]]:
    rows = await execute_sql(session, LOCK_FREE_JOBS, now=now, batch_size=BATCH_SIZE)
    job_ids = limit_batch([(job_id, entry_count) for job_id, entry_count in rows])
    if not job_ids:
        return []
    return (await execute_sql(session, DELETE_JOBS, job_ids=job_ids)).all()


async def score_games(
    session: AsyncSession,
    runtime: DatabaseRuntime,
    game_ids: Collection[UUID],
    pool_ids: Collection[UUID],
) -> None:
    pools = await lock_pools(session, pool_ids=pool_ids)
    await score_pools(session, pools=pools, game_ids=game_ids, now=runtime.get_time())


async def drain_scoring_jobs(runtime: DatabaseRuntime) -> None:
    """Score batches until no job is free. A crash rolls back a batch together with its claim."""
    while True:
        async with open_transaction(runtime.engine) as session:
            now = runtime.get_time()
            jobs = await claim_jobs(session, now=now)
            if not jobs:
                return
            game_ids = list({game_id for job in jobs for game_id in job.game_ids})
            failed_ids = await process_pool_batch(
                session,
                pool_ids={job.pool_id for job in jobs},
                process=partial(score_games, session, runtime, game_ids),
            )
            session.add_all(
                ScoringJob(pool_id=pool_id, game_ids=game_ids, retry_at=now + RETRY_DELAY)
                for pool_id in failed_ids
            )


async def score_due_pools(
    session: AsyncSession, runtime: Runtime, pool_ids: Collection[UUID]
) -> None:
    pools = await lock_pools(session, pool_ids=pool_ids)
    now = runtime.get_time()
    # Another worker may have processed some while this one waited for their locks.
    due_pools = [pool for pool in pools if pool.next_lock_at and pool.next_lock_at <= now]
    if due_pools:
        await score_pools(session, pools=due_pools, game_ids=(), now=now)


async def postpone_due_locks(runtime: Runtime, pool_ids: Collection[UUID]) -> None:
    async with open_transaction(runtime.engine) as session:
        for pool in await lock_pools(session, pool_ids=pool_ids):
            pool.next_lock_at = runtime.get_time() + RETRY_DELAY


async def process_due_locks(runtime: Runtime) -> None:
    """Eliminate Survivor entries that missed a week, and tell clients that a game has locked."""
    while True:
        async with open_transaction(runtime.engine) as session:
            is_due = col(Pool.next_lock_at) <= runtime.get_time()
            statement = select(Pool.id, Pool.entry_count).where(is_due).limit(BATCH_SIZE)
            pool_ids = limit_batch((await session.exec(statement)).all())
            if not pool_ids:
                return
            failed_ids = await process_pool_batch(
                session, pool_ids=pool_ids, process=partial(score_due_pools, session, runtime)
            )
        if failed_ids:
            await postpone_due_locks(runtime, failed_ids)
