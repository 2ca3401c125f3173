"""The record that a commissioner entered picks for someone else's entry."""

from datetime import timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction, AuditEvent
from hashmark.audit.recording import record_audit_event
from hashmark.games.pool_schedule import PoolWeek
from hashmark.notifications.models import NotificationKind
from hashmark.notifications.outbox import NotificationDraft, enqueue_notifications
from hashmark.picks.models import PickSetChange, PickSource
from hashmark.pools.access import EntryAccess

# The app saves on every tap, so one week's picks arrive as many saves.
NOTIFICATION_INTERVAL = timedelta(minutes=10)


async def log_proxy_picks(session: AsyncSession, access: EntryAccess, week: PoolWeek) -> None:
    """Log once per entry and week: a line for every save would show how many picks it holds."""
    statement = select(AuditEvent.id).where(
        AuditEvent.entry_id == access.entry.id,
        AuditEvent.action == AuditAction.PICKS_ENTERED,
        AuditEvent.subject == week.label,
    )
    if (await session.exec(statement)).first() is None:
        record_audit_event(
            session, access, AuditAction.PICKS_ENTERED, subject=week.label, entry_id=access.entry.id
        )


async def notify_entry_owner(session: AsyncSession, access: EntryAccess, week: PoolWeek) -> None:
    recent_saves = select(PickSetChange.id).where(
        PickSetChange.entry_id == access.entry.id,
        PickSetChange.week == week.number,
        PickSetChange.source == PickSource.COMMISSIONER,
        col(PickSetChange.saved_at) > access.now - NOTIFICATION_INTERVAL,
    )
    if access.entry.user_id is None or (await session.exec(recent_saves)).first() is not None:
        return
    draft = NotificationDraft(
        pool=access.pool,
        kind=NotificationKind.PROXY_PICKS,
        body=f"The commissioner entered {week.label} picks for you.",
        user_ids=[access.entry.user_id],
        week=week.number,
    )
    await enqueue_notifications(session, drafts=[draft], now=access.now)


async def report_proxy_picks(session: AsyncSession, *, access: EntryAccess, week: PoolWeek) -> None:
    """Call before the picks are stored."""
    await log_proxy_picks(session, access, week)
    await notify_entry_owner(session, access, week)
