"""The commissioner's lock and draw."""

import secrets

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.box.models import BoxGrid
from hashmark.box.state import BoxState
from hashmark.core.errors import ConflictError
from hashmark.formats.box import GRID_SIZE
from hashmark.pools.access import PoolAccess
from hashmark.realtime.publisher import publish_pool_changes
from hashmark.standings.scoring import score_pools


async def lock_grid(session: AsyncSession, *, access: PoolAccess, box: BoxState) -> None:
    if box.is_locked:
        return
    box.grid = BoxGrid(pool_id=access.pool.id, locked_at=access.now)
    session.add(box.grid)
    record_audit_event(session, access, AuditAction.GRID_LOCKED)
    await publish_pool_changes(session, pools=[access.pool])


async def unlock_grid(session: AsyncSession, *, access: PoolAccess, box: BoxState) -> None:
    if not box.is_locked:
        return
    if not box.can_unlock:
        raise ConflictError(
            "grid_cannot_unlock",
            "The grid can't be unlocked after kickoff or the draw",
            f"The game of poolId={access.pool.id} is locked, or its digits are drawn",
        )
    await session.delete(box.grid)
    box.grid = None
    record_audit_event(session, access, AuditAction.GRID_UNLOCKED)
    await publish_pool_changes(session, pools=[access.pool])


def shuffle_digits() -> list[int]:
    return secrets.SystemRandom().sample(range(GRID_SIZE), GRID_SIZE)


async def draw_digits(session: AsyncSession, *, access: PoolAccess, box: BoxState) -> None:
    pool = access.pool
    if not box.is_locked:
        raise ConflictError(
            "grid_not_locked", "Lock the grid before the draw", f"poolId={pool.id} is not locked"
        )
    if box.digits is not None:
        raise ConflictError(
            "digits_already_drawn",
            "The digits have already been drawn",
            f"poolId={pool.id} has its digits",
        )
    row_digits, col_digits = shuffle_digits(), shuffle_digits()
    box.grid = box.grid or BoxGrid(pool_id=pool.id, locked_at=access.now)
    box.grid.sqlmodel_update(
        {"row_digits": row_digits, "col_digits": col_digits, "drawn_at": access.now}
    )
    session.add(box.grid)
    rows, cols = (" ".join(map(str, digits)) for digits in (row_digits, col_digits))
    record_audit_event(
        session, access, AuditAction.DIGITS_DRAWN, new_value=f"Rows {rows} · Columns {cols}"
    )
    await score_pools(session, pools=[pool], game_ids=[box.game.id], now=access.now)
