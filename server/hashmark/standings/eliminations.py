"""Derives each entry's elimination from its picks and the commissioner's marks."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlmodel import update
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.formats.survivor_replay import (
    SurvivorEntry,
    SurvivorReplay,
    SurvivorWeek,
    find_last_failed_week,
    replay_weeks,
)
from hashmark.games.pool_schedule import PoolSchedule
from hashmark.pools.models import Entry, Pool
from hashmark.standings.pick_states import PickStates, load_pick_states


class StoredEntry(NamedTuple):
    """The columns of `Entry` that a replay reads and writes. Whole rows load far more slowly."""

    id: UUID
    pool_id: UUID
    marked_eliminated_week: int | None
    forgiven_through_week: int | None
    last_counted_week: int | None
    eliminated_week: int | None
    previous_eliminated_week: int | None
    elimination_sort_key: int | None
    revived_week: int | None
    is_sole_survivor: bool


SELECT_ENTRIES = text(f"""
    SELECT {", ".join(StoredEntry._fields)} FROM entries
    WHERE pool_id = ANY(:pool_ids) AND (
        pool_id = ANY(:survivor_pool_ids) OR marked_eliminated_week IS DISTINCT FROM eliminated_week
    )
""")


def build_survivor_weeks(schedule: PoolSchedule) -> list[SurvivorWeek]:
    return [SurvivorWeek(week.number, week.is_closed) for week in schedule.weeks]


def build_survivor_entry(entry: Entry | StoredEntry, pick_states: PickStates) -> SurvivorEntry:
    return SurvivorEntry(
        entry.id,
        pick_states[entry.id],
        entry.marked_eliminated_week,
        entry.forgiven_through_week,
        entry.last_counted_week,
    )


async def load_entries(
    session: AsyncSession, *, pools: Sequence[Pool]
) -> dict[UUID, list[StoredEntry]]:
    """Return, by pool id, the entries whose elimination can change."""
    result = await execute_sql(
        session,
        SELECT_ENTRIES,
        pool_ids=[pool.id for pool in pools],
        survivor_pool_ids=[pool.id for pool in pools if pool.rules.has_elimination],
    )
    entries = defaultdict(list)
    for entry in map(StoredEntry._make, result.all()):
        entries[entry.pool_id].append(entry)
    return entries


def apply_replay(entry: StoredEntry, pool: Pool, replay: SurvivorReplay) -> StoredEntry:
    week = replay.eliminated_weeks.get(entry.id, entry.marked_eliminated_week)
    is_unchanged = week == entry.eliminated_week
    return entry._replace(
        eliminated_week=week,
        previous_eliminated_week=(
            entry.previous_eliminated_week if is_unchanged else entry.eliminated_week
        ),
        elimination_sort_key=week if pool.rules.has_elimination or week is None else 0,
        revived_week=replay.revived_weeks.get(entry.id),
        is_sole_survivor=replay.winner_id == entry.id,
    )


def replay_pool(
    pool: Pool, *, entries: Sequence[StoredEntry], schedule: PoolSchedule, pick_states: PickStates
) -> SurvivorReplay:
    if not pool.rules.has_elimination:
        return SurvivorReplay()
    survivor_entries = [build_survivor_entry(entry, pick_states) for entry in entries]
    return replay_weeks(survivor_entries, build_survivor_weeks(schedule))


async def update_eliminations(
    session: AsyncSession, *, pools: Sequence[Pool], schedules: Mapping[UUID, PoolSchedule]
) -> dict[UUID, int]:
    """Store the eliminations. Return, by pool id, the earliest week in which one changed."""
    survivor_pools = [pool for pool in pools if pool.rules.has_elimination]
    pick_states = await load_pick_states(session, pools=survivor_pools, schedules=schedules)
    entries = await load_entries(session, pools=pools)

    changed_rows = []
    changed_weeks: dict[UUID, set[int]] = defaultdict(set)
    for pool in pools:
        replay = replay_pool(
            pool, entries=entries[pool.id], schedule=schedules[pool.id], pick_states=pick_states
        )
        for old_entry in entries[pool.id]:
            entry = apply_replay(old_entry, pool, replay)
            if entry != old_entry:
                changed_rows.append(entry._asdict())
            if entry.eliminated_week != old_entry.eliminated_week:
                weeks = (entry.eliminated_week, old_entry.eliminated_week)
                changed_weeks[pool.id].update(week for week in weeks if week is not None)
    if changed_rows:
        await session.exec(update(Entry), params=changed_rows)
    return {pool_id: min(weeks) for pool_id, weeks in changed_weeks.items()}


def mark_entry_eliminated(entry: Entry, schedule: PoolSchedule) -> None:
    entry.marked_eliminated_week = schedule.latest_week_number


async def mark_entry_active(
    session: AsyncSession, *, pool: Pool, entry: Entry, schedule: PoolSchedule
) -> None:
    """Forgive every elimination so far. A week that the entry has not failed yet still counts."""
    entry.marked_eliminated_week = None
    if not pool.rules.has_elimination:
        return
    pick_states = await load_pick_states(session, pools=[pool], schedules={pool.id: schedule})
    failed_week = find_last_failed_week(
        build_survivor_entry(entry, pick_states), build_survivor_weeks(schedule)
    )
    if failed_week is not None:
        entry.forgiven_through_week = failed_week
