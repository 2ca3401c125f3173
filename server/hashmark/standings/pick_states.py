"""Whether each Survivor pick has survived its week, failed or is pending."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.formats.survivor_replay import PickState
from hashmark.formats.types import Outcome, Selection
from hashmark.games.pool_schedule import PoolSchedule, PoolWeek
from hashmark.pools.models import Pool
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
    for pool_id, week_number, game_id, team, entry_ids in groups.all():
        week = schedules[pool_id].find_week(week_number)
        if week is None or game_id not in week.games_by_id:
            continue
        key = (week, game_id, team)
        if key not in known_states:
            known_states[key] = get_pick_state(pools_by_id[pool_id], week, Selection(game_id, team))
        for entry_id in entry_ids:
            states[entry_id][week_number] = known_states[key]
    return states
