"""Finds the pools whose reminders can have changed since the job last looked at them."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.games.pool_schedule import PoolSchedule, PoolWeek
from hashmark.pools.models import Pool
from hashmark.reminders.models import ReminderCheck
from hashmark.reminders.timing import find_window_start, get_lead_times
from hashmark.standings.batch_limit import limit_batch

BATCH_SIZE = 50
MAX_CHECK_INTERVAL = timedelta(hours=1)

SELECT_ENTRY_DIGESTS = text("""
    SELECT pool_id, md5(string_agg(concat(id, user_id), '' ORDER BY sequence_number)) AS digest
    FROM entries WHERE pool_id = ANY(:pool_ids) AND NOT is_removed AND eliminated_week IS NULL
    GROUP BY pool_id
""")


async def list_unchecked_pool_ids(
    session: AsyncSession, *, after_id: UUID, now: datetime
) -> Sequence[UUID]:
    """Return a batch of the pools near a lock whose check is missing or out of date."""
    early_lead_time = func.make_interval(0, 0, 0, 0, Pool.early_reminder_hours)
    statement = (
        select(Pool.id, Pool.entry_count)
        .outerjoin(ReminderCheck)
        .where(
            Pool.id > after_id,
            col(Pool.next_lock_at) - early_lead_time <= now,
            or_(
                col(ReminderCheck.pool_version).is_distinct_from(Pool.version),
                ReminderCheck.next_check_at <= now,
            ),
        )
        .order_by(col(Pool.id))
        .limit(BATCH_SIZE)
    )
    return limit_batch((await session.exec(statement)).all())


async def load_last_checks(
    session: AsyncSession, *, pool_ids: Collection[UUID]
) -> Sequence[tuple[Pool, ReminderCheck | None]]:
    statement = select(Pool, ReminderCheck).outerjoin(ReminderCheck)
    return (await session.exec(statement.where(col(Pool.id).in_(pool_ids)))).all()


async def load_entry_digests(
    session: AsyncSession, *, pool_ids: Collection[UUID]
) -> dict[UUID, str]:
    """Return, by pool id, a hash of the entries that can pick and of their owners."""
    rows = await execute_sql(session, SELECT_ENTRY_DIGESTS, pool_ids=list(pool_ids))
    return {row.pool_id: row.digest for row in rows}


def list_near_weeks(pool: Pool, schedule: PoolSchedule) -> list[PoolWeek]:
    """Return the weeks in which a reminder can become due before the pool's next check."""
    horizon = schedule.now + max(get_lead_times(pool).values()) + MAX_CHECK_INTERVAL
    return [
        week for week in schedule.weeks if week.next_lock_time and week.next_lock_time <= horizon
    ]


def build_check(
    pool: Pool, *, weeks: Sequence[PoolWeek], entry_digest: str | None, now: datetime
) -> ReminderCheck:
    lock_times = {game.lock_time for week in weeks for game in week.open_games}
    lead_times = get_lead_times(pool).values()
    start_times = {lock_time - lead_time for lock_time in lock_times for lead_time in lead_times}
    future_times = [time for time in lock_times | start_times if time > now]
    # Live scores change a pool's version all afternoon, but none of these.
    fingerprint_parts = [
        entry_digest,
        sum(len(week.open_games) for week in weeks),
        *(find_window_start(lock_times, lead_time, now) for lead_time in lead_times),
    ]
    return ReminderCheck(
        pool_id=pool.id,
        pool_version=pool.version,
        next_check_at=min([now + MAX_CHECK_INTERVAL, *future_times]),
        fingerprint=",".join(map(str, fingerprint_parts)),
    )
