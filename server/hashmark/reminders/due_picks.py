"""Which members have picks due, and the reminders that tell them."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.text import format_count
from hashmark.games.pool_schedule import PoolWeek
from hashmark.notifications.models import NotificationKind
from hashmark.notifications.outbox import NotificationDraft
from hashmark.pools.models import Pool
from hashmark.reminders.progress_groups import list_progress_groups
from hashmark.reminders.timing import format_duration


@dataclass
class DueMember:
    """A member's due picks in one pool, across their entries."""

    pool: Pool
    user_id: UUID
    weeks_by_lock_time: dict[datetime, PoolWeek] = field(default_factory=dict)
    pick_counts_by_week: dict[int, int] = field(default_factory=lambda: defaultdict(int))


async def list_due_members(
    session: AsyncSession, *, pools: Sequence[Pool], weeks: Mapping[UUID, Sequence[PoolWeek]]
) -> list[DueMember]:
    """Return the members who have picks due in `weeks`, which is keyed by pool id."""
    pool_weeks = [(pool, week) for pool in pools for week in weeks[pool.id]]
    members: dict[tuple[UUID, UUID], DueMember] = {}
    for group in await list_progress_groups(session, pool_weeks=pool_weeks):
        if not group.due_games:
            continue
        weeks_by_lock_time = {game.lock_time: group.week for game in group.due_games}
        for user_id in filter(None, (entry.user_id for entry in group.entries)):
            member = members.setdefault((group.pool.id, user_id), DueMember(group.pool, user_id))
            member.weeks_by_lock_time |= weeks_by_lock_time
            member.pick_counts_by_week[group.week.number] += group.due_pick_count
    return list(members.values())


def build_reminder_drafts(
    reminders: Iterable[tuple[DueMember, NotificationKind]], now: datetime
) -> list[NotificationDraft]:
    """Return one draft for each group of members whose reminders read the same."""
    drafts = []
    recipients: dict[tuple[UUID, NotificationKind, datetime, str], list[UUID]] = {}
    for member, kind in reminders:
        lock_time = min(member.weeks_by_lock_time)
        week = member.weeks_by_lock_time[lock_time]
        body = (
            f"{week.label}: "
            f"{format_count(member.pick_counts_by_week[week.number], 'pick')} due. "
            f"Next lock in {format_duration(lock_time - now)}."
        )
        key = (member.pool.id, kind, lock_time, body)
        if key not in recipients:
            recipients[key] = []
            drafts.append(
                NotificationDraft(
                    pool=member.pool,
                    kind=kind,
                    body=body,
                    user_ids=recipients[key],
                    week=week.number,
                    expires_at=lock_time,
                )
            )
        recipients[key].append(member.user_id)
    return drafts
