"""Derives each entry's elimination from its picks and the commissioner's marks."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.formats.survivor_replay import (
    PickState,
    SurvivorEntry,
    SurvivorReplay,
    SurvivorWeek,
    find_last_failed_week,
    replay_weeks,
)
from hashmark.formats.types import Outcome, Selection
from hashmark.games.pool_schedule import PoolSchedule, PoolWeek
from hashmark.pools.models import Entry, Pool
from hashmark.standings.grading import grade_selection

# As a join, this scans every pool's picks: the planner expects hundreds for each entry.
SELECT_PICK_GROUPS = text("""
    SELECT pool_id, week, game_id, team, array_agg(entry_id) AS entry_ids FROM picks
    WHERE entry_id = ANY(ARRAY(SELECT id FROM entries WHERE pool_id = ANY(:pool_ids)))
    GROUP BY pool_id, week, game_id, team
""")

PickStates = Mapping[UUID, dict[int, PickState]]


def get_pick_state(pool: Pool, week: PoolWeek, selection: Selection) -> PickState:
    game = week.games_by_id[selection.game_id]
    if game.result.status.is_void:
        return PickState.PENDING if week.open_games else PickState.SURVIVED
    score = grade_selection(selection, pool, game)
    if score is None:
        return PickState.PENDING
    return PickState.SURVIVED if score.outcome is Outcome.WIN else PickState.FAILED


async def load_pick_states(
    session: AsyncSession, *, pools: Sequence[Pool], schedules: Mapping[UUID, PoolSchedule]
) -> PickStates:
    """Return the state of each entry's pick by entry id, then week."""
    pools_by_id = {pool.id: pool for pool in pools}
    states: PickStates = defaultdict(dict)
    if not pools:
        return states
    groups = await execute_sql(session, SELECT_PICK_GROUPS, pool_ids=list(pools_by_id))
    # Pools without overrides share their `PoolWeek`, and so the state of each pick in it.
    known_states: dict[tuple[PoolWeek, UUID, str], PickState] = {}
    for pool_id, week_number, game_id, team, entry_ids in groups:
        week = schedules[pool_id].find_week(week_number)
        if week is None or game_id not in week.games_by_id:
            continue
        key = (week, game_id, team)
        if key not in known_states:
            known_states[key] = get_pick_state(pools_by_id[pool_id], week, Selection(game_id, team))
        for entry_id in entry_ids:
            states[entry_id][week_number] = known_states[key]
    return states


def build_survivor_weeks(schedule: PoolSchedule) -> list[SurvivorWeek]:
    return [SurvivorWeek(week.number, week.is_closed) for week in schedule.weeks]


def build_survivor_entry(entry: Entry, pick_states: PickStates) -> SurvivorEntry:
    return SurvivorEntry(
        entry.id,
        pick_states[entry.id],
        entry.marked_eliminated_week,
        entry.forgiven_through_week,
        entry.last_counted_week,
    )


def apply_replay(entry: Entry, pool: Pool, replay: SurvivorReplay) -> None:
    eliminated_week = replay.eliminated_weeks.get(entry.id, entry.marked_eliminated_week)
    is_ranked_by_week = pool.rules.has_elimination or eliminated_week is None
    values = {
        "eliminated_week": eliminated_week,
        "elimination_sort_key": eliminated_week if is_ranked_by_week else 0,
        "revived_week": replay.revived_weeks.get(entry.id),
        "is_sole_survivor": replay.winner_id == entry.id,
    }
    for name, value in values.items():
        if getattr(entry, name) != value:
            setattr(entry, name, value)


async def update_eliminations(
    session: AsyncSession, *, pools: Sequence[Pool], schedules: Mapping[UUID, PoolSchedule]
) -> dict[UUID, int]:
    """Store the eliminations. Return, by pool id, the earliest week in which one changed."""
    survivor_pools = [pool for pool in pools if pool.rules.has_elimination]
    pick_states = await load_pick_states(session, pools=survivor_pools, schedules=schedules)
    statement = select(Entry).where(
        col(Entry.pool_id).in_(pool.id for pool in pools),
        or_(
            col(Entry.pool_id).in_(pool.id for pool in survivor_pools),
            col(Entry.marked_eliminated_week).is_distinct_from(Entry.eliminated_week),
        ),
    )
    entries: dict[UUID, list[Entry]] = defaultdict(list)
    for entry in await session.exec(statement):
        entries[entry.pool_id].append(entry)

    first_changed_weeks = {}
    for pool in pools:
        replay = SurvivorReplay()
        if pool.rules.has_elimination:
            replay = replay_weeks(
                [build_survivor_entry(entry, pick_states) for entry in entries[pool.id]],
                build_survivor_weeks(schedules[pool.id]),
            )
        changed_weeks = []
        for entry in entries[pool.id]:
            old_week = entry.eliminated_week
            apply_replay(entry, pool, replay)
            if old_week != entry.eliminated_week:
                entry.previous_eliminated_week = old_week
                changed_weeks += [w for w in (old_week, entry.eliminated_week) if w is not None]
        if changed_weeks:
            first_changed_weeks[pool.id] = min(changed_weeks)
    return first_changed_weeks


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
