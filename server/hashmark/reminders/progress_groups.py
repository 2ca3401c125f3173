"""Due picks of whole pools. The format's rule runs once for each distinct set of games."""

from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.formats.types import Selection
from hashmark.games.pool_game import PoolGame
from hashmark.games.pool_schedule import PoolWeek
from hashmark.pools.models import Pool

SELECT_GROUPS = text("""
    SELECT pool_id, week, game_ids,
        array_agg(id) AS entry_ids, array_agg(name) AS names, array_agg(user_id) AS user_ids
    FROM (
        SELECT pool_id, week, id, name, user_id, ARRAY(
            SELECT game_id FROM picks
            WHERE entry_id = entries.id AND picks.week = pool_week.week ORDER BY game_id
        ) AS game_ids
        FROM unnest(CAST(:pool_ids AS uuid[]), CAST(:weeks AS int[])) AS pool_week(pool_id, week)
        JOIN entries USING (pool_id)
        WHERE NOT is_removed AND eliminated_week IS NULL AND (user_id IS NOT NULL OR is_managed)
    ) pick_sets
    GROUP BY pool_id, week, game_ids
""")


class GroupedEntry(NamedTuple):
    id: UUID
    name: str
    user_id: UUID | None


class ProgressGroup(NamedTuple):
    """The entries of one pool that have picked the same games of one week."""

    pool: Pool
    week: PoolWeek
    entries: list[GroupedEntry]
    pick_count: int
    due_pick_count: int
    due_games: list[PoolGame]


async def list_progress_groups(
    session: AsyncSession, *, pool_weeks: Iterable[tuple[Pool, PoolWeek]]
) -> list[ProgressGroup]:
    """Group the entries, except those that are removed, eliminated or of a deleted account."""
    pool_weeks_by_key = {
        (pool.id, week.number): (pool, week) for pool, week in pool_weeks if pool.rules.has_picks
    }
    rows = await execute_sql(
        session,
        SELECT_GROUPS,
        pool_ids=[pool_id for pool_id, _ in pool_weeks_by_key],
        weeks=[week_number for _, week_number in pool_weeks_by_key],
    )
    groups = []
    for row in rows:
        pool, week = pool_weeks_by_key[row.pool_id, row.week]
        # What is due depends on which games are picked, not on their teams.
        picks = [Selection(game_id, team="") for game_id in row.game_ids]
        groups.append(
            ProgressGroup(
                pool=pool,
                week=week,
                entries=list(map(GroupedEntry, row.entry_ids, row.names, row.user_ids)),
                pick_count=len(picks),
                due_pick_count=pool.rules.count_due_picks(picks, week.games, pool),
                due_games=pool.rules.list_due_games(picks, week.games, pool),
            )
        )
    return groups
