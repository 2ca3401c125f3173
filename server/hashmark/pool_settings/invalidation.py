"""Discards the picks, squares and entries that a pool's new settings no longer allow."""

from collections import Counter
from collections.abc import Iterable, Iterator
from itertools import compress
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.box.models import BoxGrid, BoxSquare
from hashmark.core.database import execute_sql
from hashmark.games.pool_schedule import PoolSchedule
from hashmark.members.removal import hide_entry
from hashmark.pools.access import PoolAccess
from hashmark.pools.models import Entry, Pool

# The entries of a member who is out of the pool return with them, so the limits apply to those too.
IS_ENTRY_HELD = ~col(Entry.is_removed) | col(Entry.is_removed_with_member)

# Each affected pick set gets a new revision, and its history gets a record of the deleted picks.
DELETE_INVALID_PICKS = text("""
    WITH numbered AS (
        SELECT picks.id, row_number() OVER (PARTITION BY entry_id, week ORDER BY picks.id) AS number
        FROM entries JOIN picks ON picks.entry_id = entries.id WHERE entries.pool_id = :pool_id
    ), deleted AS (
        DELETE FROM picks USING numbered
        WHERE picks.id = numbered.id
            AND (week <> ALL(CAST(:valid_weeks AS integer[])) OR number > :pick_limit)
        RETURNING picks.*
    ), change AS (
        SELECT entry_id, week, count(*) AS pick_count, jsonb_agg(jsonb_build_object(
            'game_id', game_id, 'team', team, 'confidence', confidence, 'margin', margin,
            'player_name', player_name
        ) ORDER BY id) AS removed_picks
        FROM deleted GROUP BY entry_id, week
    ), revised AS (
        UPDATE pick_sets SET revision = revision + 1, saved_at = :now FROM change
        WHERE (pick_sets.entry_id, pick_sets.week) = (change.entry_id, change.week)
    ), recorded AS (
        INSERT INTO pick_set_changes (entry_id, week, source, added_picks, removed_picks, saved_at)
        SELECT entry_id, week, 'commissioner', '[]', removed_picks, :now FROM change
    )
    SELECT CAST(coalesce(sum(pick_count), 0) AS integer) FROM change
""")


def flag_excess_items(owner_ids: Iterable[UUID], limit: int) -> Iterator[bool]:
    """Yield, for each item in order, whether its owner already has `limit` earlier ones."""
    counts: Counter[UUID] = Counter()
    for owner_id in owner_ids:
        counts[owner_id] += 1
        yield counts[owner_id] > limit


async def delete_invalid_picks(
    session: AsyncSession, *, pool: Pool, schedule: PoolSchedule, has_format_changed: bool
) -> int:
    """Delete the picks of another format or of dropped weeks, and the latest calls over a limit."""
    result = await execute_sql(
        session,
        DELETE_INVALID_PICKS,
        pool_id=pool.id,
        valid_weeks=[] if has_format_changed else [week.number for week in schedule.weeks],
        pick_limit=pool.td_picks_per_week if pool.rules.has_players else None,
        now=schedule.now,
    )
    return int(result.scalar_one())


async def remove_excess_entries(
    session: AsyncSession, *, access: PoolAccess, schedule: PoolSchedule
) -> int:
    """Remove each member's newest entries over `max_entries`. They can be restored later."""
    statement = (
        select(Entry)
        .where(Entry.pool_id == access.pool.id, IS_ENTRY_HELD)
        .order_by(col(Entry.sequence_number))
    )
    entries = (await session.exec(statement)).all()
    flags = flag_excess_items((entry.owner_id for entry in entries), access.pool.max_entries)
    excess_entries = list(compress(entries, flags))
    for entry in excess_entries:
        hide_entry(entry, schedule)
        record_audit_event(session, access, AuditAction.ENTRY_REMOVED, entry_id=entry.id)
    return len(excess_entries)


async def delete_grid(session: AsyncSession, *, pool: Pool) -> int:
    await session.exec(delete(BoxGrid).where(col(BoxGrid.pool_id) == pool.id))
    result = await session.exec(delete(BoxSquare).where(col(BoxSquare.pool_id) == pool.id))
    return result.rowcount


async def delete_excess_squares(session: AsyncSession, *, pool: Pool) -> int:
    """Delete each member's latest claims over `box_squares_per_member`."""
    statement = (
        select(BoxSquare, Entry)
        .join(Entry)
        .where(BoxSquare.pool_id == pool.id, IS_ENTRY_HELD)
        .order_by(col(BoxSquare.claimed_at), col(BoxSquare.row), col(BoxSquare.col))
    )
    claims = (await session.exec(statement)).all()
    flags = flag_excess_items((entry.owner_id for _, entry in claims), pool.box_squares_per_member)
    excess_claims = list(compress(claims, flags))
    for square, _ in excess_claims:
        await session.delete(square)
    return len(excess_claims)
