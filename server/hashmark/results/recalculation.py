from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.core.dependencies import Runtime
from hashmark.pools.access import PoolAccess
from hashmark.pools.dependencies import get_member_write_access
from hashmark.standings.plan import AFTER_LAST_WEEK
from hashmark.standings.scoring import score_pools
from hashmark.standings.verification import list_stale_game_ids


async def recalculate_pool(session: AsyncSession, *, access: PoolAccess, runtime: Runtime) -> None:
    """Check every pick and total while picks can be saved, then lock the pool to correct them."""
    # The check takes its own connections, and rows loaded before the lock will be out of date.
    await session.close()
    game_ids = await list_stale_game_ids(runtime.engine, pool=access.pool, now=access.now)
    access = await get_member_write_access(access, session, runtime)
    access.require_commissioner()
    record_audit_event(session, access, AuditAction.STANDINGS_RECALCULATED)
    await score_pools(
        session,
        pools=[access.pool],
        game_ids=game_ids,
        now=access.now,
        first_ranked_week=AFTER_LAST_WEEK,
    )
