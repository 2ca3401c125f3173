from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.core.errors import InvalidInputError, NotFoundError
from hashmark.pools.access import EntryAccess
from hashmark.results.schemas import AdjustmentCreate
from hashmark.standings.models import Adjustment
from hashmark.standings.scoring import refresh_pools


def format_adjustment(adjustment: Adjustment) -> str:
    return f"{adjustment.points:+g}: {adjustment.reason}"


async def add_adjustment(
    session: AsyncSession, *, access: EntryAccess, request: AdjustmentCreate
) -> Adjustment:
    if request.points == 0:
        raise InvalidInputError(
            "zero_adjustment", "Enter the points to add or take away", "points must not be 0"
        )
    adjustment = Adjustment(
        pool_id=access.pool.id,
        entry_id=access.entry.id,
        points=round(request.points * 2) / 2,
        reason=request.reason,
        week=max(access.pool.scored_weeks, default=0),
        created_by_id=access.user.id,
        created_at=access.now,
    )
    session.add(adjustment)
    record_audit_event(
        session,
        access,
        AuditAction.ADJUSTMENT_ADDED,
        entry_id=access.entry.id,
        new_value=format_adjustment(adjustment),
    )
    await refresh_pools(session, pools=[access.pool], now=access.now, first_week=adjustment.week)
    return adjustment


async def remove_adjustment(
    session: AsyncSession, *, access: EntryAccess, adjustment_id: UUID
) -> None:
    adjustment = await session.get(Adjustment, adjustment_id)
    if adjustment is None or adjustment.entry_id != access.entry.id:
        raise NotFoundError(
            "adjustment_not_found",
            "Adjustment not found",
            f"entryId={access.entry.id} has no adjustmentId={adjustment_id}",
        )
    await session.delete(adjustment)
    record_audit_event(
        session,
        access,
        AuditAction.ADJUSTMENT_REMOVED,
        entry_id=access.entry.id,
        old_value=format_adjustment(adjustment),
    )
    await refresh_pools(session, pools=[access.pool], now=access.now, first_week=adjustment.week)
