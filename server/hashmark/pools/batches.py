"""Runs a job on many pools at once, isolating each pool's failure from the others."""

import logging
from collections.abc import Awaitable, Callable, Collection
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import is_transient_database_error
from hashmark.pools.locking import get_lock_key

BatchProcessor = Callable[[Collection[UUID]], Awaitable[None]]
"""Takes pool ids and loads its own rows, since a rollback expires those loaded before."""

logger = logging.getLogger(__name__)


async def run_in_savepoint(
    session: AsyncSession, pool_ids: Collection[UUID], process: BatchProcessor
) -> Exception | None:
    """Return the exception that rolled `process` back. One that affects every pool is raised."""
    try:
        async with session.begin_nested():
            await process(pool_ids)
    except Exception as error:
        if is_transient_database_error(error):
            raise
        return error
    return None


async def process_pool_batch(
    session: AsyncSession, *, pool_ids: Collection[UUID], process: BatchProcessor
) -> list[UUID]:
    """Process the pools together, else one by one. Return the ids of those that raise alone."""
    if await run_in_savepoint(session, pool_ids, process) is None:
        return []
    failed_ids = []
    # The locks accumulate until the commit, so they are taken in the order of `lock_pools`.
    for pool_id in sorted(pool_ids, key=get_lock_key):
        if error := await run_in_savepoint(session, [pool_id], process):
            logger.error("A job failed for pool_id=%s and will retry", pool_id, exc_info=error)
            failed_ids.append(pool_id)
    return failed_ids
