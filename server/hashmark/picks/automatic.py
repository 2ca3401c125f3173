"""Auto-pick: at its lock, a game that an entry left empty gets the favorite."""

from collections.abc import Sequence

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.formats.types import Selection
from hashmark.games.pool_game import PoolGame
from hashmark.games.pool_schedule import PoolSchedule, PoolWeek
from hashmark.picks.models import Pick, PickSource
from hashmark.picks.storage import load_pick_sets, replace_pick_set
from hashmark.pools.models import Entry, Pool


async def list_eligible_entries(
    session: AsyncSession, *, pool: Pool, week: PoolWeek, games: Sequence[PoolGame]
) -> Sequence[Entry]:
    """Return the active entries that left one of `games` empty and have an auto-pick week left."""
    other_automatic_week_count = select(func.count(col(Pick.week).distinct())).where(
        Pick.entry_id == Entry.id, Pick.source == PickSource.AUTOMATIC, Pick.week != week.number
    )
    pick_count = select(func.count()).where(
        Pick.entry_id == Entry.id,
        Pick.week == week.number,
        col(Pick.game_id).in_(game.id for game in games),
    )
    statement = select(Entry).where(
        Entry.pool_id == pool.id,
        ~col(Entry.is_removed),
        col(Entry.marked_eliminated_week).is_(None),
        pick_count.scalar_subquery() < len(games),
        other_automatic_week_count.scalar_subquery() < pool.auto_pick_week_limit,
    )
    return (await session.exec(statement)).all()


def add_favorites(
    pool: Pool, week: PoolWeek, picks: Sequence[Selection], games: Sequence[PoolGame]
) -> list[Selection]:
    selections = list(picks)
    picked_game_ids = {pick.game_id for pick in picks}
    for game in games:
        if game.id not in picked_game_ids:
            favorite = Selection(game.id, game.favorite_team)
            selections.append(pool.rules.fit_pick(favorite, selections, len(week.games)))
    return selections


async def add_automatic_picks(session: AsyncSession, *, pool: Pool, schedule: PoolSchedule) -> None:
    """Fill the games that have locked since the last call. The caller holds the pool's lock."""
    processed_game_ids = set(pool.auto_picked_game_ids)
    pool.auto_picked_game_ids = [game.id for game in schedule.iterate_games() if game.is_locked]
    if pool.is_being_created:
        return
    for week in schedule.weeks:
        games = [
            game
            for game in week.playable_games
            if game.is_locked and game.id not in processed_game_ids
        ]
        if not games:
            continue
        entries = await list_eligible_entries(session, pool=pool, week=week, games=games)
        for saved in await load_pick_sets(session, pool=pool, entries=entries, week=week.number):
            missed_games = [game for game in games if saved.entry.created_at < game.lock_time]
            selections = add_favorites(pool, week, saved.selections, missed_games)
            if len(selections) > len(saved.picks):
                await replace_pick_set(
                    session,
                    saved=saved,
                    selections=selections,
                    prediction=saved.prediction,
                    source=PickSource.AUTOMATIC,
                    now=schedule.now,
                )
