"""The reminder that a commissioner sends."""

import math
from datetime import timedelta

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction, AuditEvent
from hashmark.audit.recording import record_audit_event
from hashmark.core.errors import TooManyRequestsError
from hashmark.core.text import format_count
from hashmark.games.service import load_pool_schedule
from hashmark.notifications.models import NotificationKind
from hashmark.notifications.outbox import enqueue_notifications
from hashmark.pools.access import PoolAccess
from hashmark.realtime.publisher import publish_pool_changes
from hashmark.reminders.due_picks import build_reminder_drafts, list_due_members

MIN_INTERVAL = timedelta(hours=1)


async def require_interval_elapsed(session: AsyncSession, *, access: PoolAccess) -> None:
    statement = select(func.max(AuditEvent.created_at)).where(
        AuditEvent.pool_id == access.pool.id, AuditEvent.action == AuditAction.REMINDER_SENT
    )
    sent_at = (await session.exec(statement)).first()
    if sent_at is None or access.now >= sent_at + MIN_INTERVAL:
        return
    wait_seconds = math.ceil((sent_at + MIN_INTERVAL - access.now).total_seconds())
    raise TooManyRequestsError(
        "reminder_too_soon",
        f"You can send another reminder in {format_count(math.ceil(wait_seconds / 60), 'minute')}",
        f"poolId={access.pool.id} was reminded at {sent_at.isoformat()}; the limit is one an hour",
        retry_after_seconds=wait_seconds,
    )


async def remind_due_members(session: AsyncSession, *, access: PoolAccess) -> int:
    """Return how many members were reminded. Reminding nobody does not use up the hour."""
    pool, now = access.pool, access.now
    await require_interval_elapsed(session, access=access)
    schedule = await load_pool_schedule(session, pool=pool, now=now)
    members = await list_due_members(session, pools=[pool], weeks={pool.id: schedule.due_weeks})
    if not members:
        return 0
    reminders = [(member, NotificationKind.COMMISSIONER_REMINDER) for member in members]
    await enqueue_notifications(session, drafts=build_reminder_drafts(reminders, now), now=now)
    subject = format_count(len(members), "member")
    record_audit_event(session, access, AuditAction.REMINDER_SENT, subject=subject)
    await publish_pool_changes(session, pools=[pool])
    return len(members)
