"""Who still has picks due."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.formats.types import Selection
from hashmark.games.pool_game import PoolGame
from hashmark.games.pool_schedule import PoolWeek
from hashmark.picks.models import Pick
from hashmark.pools.models import Entry, Pool


class EntryProgress(NamedTuple):
    entry: Entry
    pick_count: int
    due_pick_count: int
    due_games: list[PoolGame]
    """The open games that could take a due pick, in kickoff order."""


def count_due_picks(pool: Pool, entry: Entry, week: PoolWeek, picks: Sequence[Selection]) -> int:
    return 0 if entry.is_eliminated else pool.rules.count_due_picks(picks, week.games, pool)


def build_progress(
    pool: Pool, entry: Entry, week: PoolWeek, picks: Sequence[Selection]
) -> EntryProgress:
    due_pick_count = count_due_picks(pool, entry, week, picks)
    due_games = pool.rules.list_due_games(picks, week.games, pool) if due_pick_count else []
    return EntryProgress(entry, len(picks), due_pick_count, due_games)


async def load_selections(
    session: AsyncSession, *, entry_filter: ColumnElement[bool], weeks: Collection[int]
) -> dict[tuple[UUID, int], list[Selection]]:
    """Return games and teams by (entry id, week), for the entries that match `entry_filter`."""
    statement = (
        select(Pick.entry_id, Pick.week, Pick.game_id, Pick.team)
        .join(Entry)
        .where(entry_filter, col(Pick.week).in_(weeks))
    )
    selections: dict[tuple[UUID, int], list[Selection]] = defaultdict(list)
    for entry_id, week, game_id, team in await session.exec(statement):
        selections[entry_id, week].append(Selection(game_id, team))
    return selections
