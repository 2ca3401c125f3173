"""The unchanged standings poll: one statement, outside any transaction."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncEngine

from hashmark.core.dependencies import Pagination, Runtime

POLL_QUEUE_TIMEOUT_SECONDS = 60

SELECT_VERSION = text("""
    SELECT pools.version FROM user_sessions
    JOIN memberships USING (user_id) JOIN pools ON pools.id = pool_id
    WHERE user_sessions.id = :session_id AND pool_id = :pool_id AND status = 'active'
""")


@asynccontextmanager
async def limit_concurrent_polls(runtime: Runtime) -> AsyncIterator[None]:
    """Make polls wait for each other. The TimeoutError of an overloaded worker becomes a 503."""
    async with asyncio.timeout(POLL_QUEUE_TIMEOUT_SECONDS):
        await runtime.poll_semaphore.acquire()
    try:
        yield
    finally:
        runtime.poll_semaphore.release()


async def find_pool_version(engine: AsyncEngine, *, session_id: UUID, pool_id: UUID) -> int | None:
    """Return None unless the session is valid and its user is an active member of the pool."""
    async with engine.connect() as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        parameters = {"session_id": session_id, "pool_id": pool_id}
        version: int | None = await connection.scalar(SELECT_VERSION, parameters)
        return version


def build_etag(*, version: int, session_id: UUID, week: int | None, pagination: Pagination) -> str:
    """Standings depend on stored rows alone, never on the clock, so the version covers them."""
    return f'W/"{version}-{week}-{pagination.offset}-{pagination.limit}-{session_id.hex[:8]}"'
