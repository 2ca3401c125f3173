"""The job that sends the early and final reminders."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import open_transaction
from hashmark.core.dependencies import Runtime
from hashmark.games.pool_schedule import PoolWeek
from hashmark.games.service import load_pool_schedules
from hashmark.notifications.models import Notification, NotificationKind
from hashmark.notifications.outbox import enqueue_notifications
from hashmark.pools.batches import process_pool_batch
from hashmark.pools.models import Pool
from hashmark.reminders.checks import (
    build_check,
    list_near_weeks,
    list_unchecked_pool_ids,
    load_entry_digests,
    load_last_checks,
)
from hashmark.reminders.due_picks import build_reminder_drafts, list_due_members
from hashmark.reminders.timing import EARLY, FINAL, REPEAT_INTERVAL, choose_reminder, get_lead_times

# Two-part advisory keys never collide with the one-part keys of pools.
JOB_LOCK_KEY = (1, 1)

SentTimes = dict[tuple[UUID, UUID], dict[NotificationKind, datetime]]


async def load_sent_times(
    session: AsyncSession, *, pools: Sequence[Pool], now: datetime
) -> SentTimes:
    """Return when each recent reminder last went out, by (pool id, user id) and kind."""
    max_lead_time = max(get_lead_times(pool)[EARLY] for pool in pools)
    keys = (col(Notification.pool_id), col(Notification.user_id), col(Notification.kind))
    statement = (
        select(*keys, func.max(Notification.created_at))
        .where(
            col(Notification.pool_id).in_([pool.id for pool in pools]),
            col(Notification.kind).in_([EARLY, FINAL]),
            Notification.created_at > now - max_lead_time - REPEAT_INTERVAL,
        )
        .group_by(*keys)
    )
    sent_times: SentTimes = defaultdict(dict)
    for pool_id, user_id, kind, created_at in await session.exec(statement):
        sent_times[pool_id, user_id][kind] = created_at
    return sent_times


async def remind_pools(
    session: AsyncSession,
    *,
    pools: Sequence[Pool],
    weeks: Mapping[UUID, Sequence[PoolWeek]],
    now: datetime,
) -> None:
    sent_times = await load_sent_times(session, pools=pools, now=now)
    reminders = []
    for member in await list_due_members(session, pools=pools, weeks=weeks):
        kind = choose_reminder(
            pool=member.pool,
            lock_times=member.weeks_by_lock_time.keys(),
            sent_times=sent_times[member.pool.id, member.user_id],
            now=now,
        )
        if kind is not None:
            reminders.append((member, kind))
    await enqueue_notifications(session, drafts=build_reminder_drafts(reminders, now), now=now)


async def check_pools(session: AsyncSession, pool_ids: Collection[UUID], *, now: datetime) -> None:
    rows = await load_last_checks(session, pool_ids=pool_ids)
    schedules = await load_pool_schedules(session, pools=[pool for pool, _ in rows], now=now)
    weeks = {pool.id: list_near_weeks(pool, schedules[pool.id]) for pool, _ in rows}
    digests = await load_entry_digests(session, pool_ids=pool_ids)
    changed_pools = []
    for pool, last_check in rows:
        check = build_check(pool, weeks=weeks[pool.id], entry_digest=digests.get(pool.id), now=now)
        if last_check is None or last_check.fingerprint != check.fingerprint:
            changed_pools.append(pool)
        session.add(last_check.sqlmodel_update(check) if last_check else check)
    if changed_pools:
        await remind_pools(session, pools=changed_pools, weeks=weeks, now=now)


async def send_due_reminders(runtime: Runtime) -> None:
    """Each batch commits its reminders with its checks, under a lock that one worker holds."""
    after_id = UUID(int=0)
    while True:
        async with open_transaction(runtime.engine) as session:
            try_lock = select(func.pg_try_advisory_xact_lock(*JOB_LOCK_KEY))
            if not (await session.exec(try_lock)).one():
                return
            now = runtime.get_time()
            pool_ids = await list_unchecked_pool_ids(session, after_id=after_id, now=now)
            if not pool_ids:
                return
            await process_pool_batch(
                session, pool_ids=pool_ids, process=partial(check_pools, session, now=now)
            )
            after_id = pool_ids[-1]
