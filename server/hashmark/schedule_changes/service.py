"""The one path by which a schedule's games change: the feed, a file or a form."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple, cast
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.formats.types import GameStatus
from hashmark.games.pool_schedule import PoolSchedule
from hashmark.games.service import load_league_schedule, load_pool_schedules
from hashmark.leagues.models import Game, Schedule
from hashmark.pools.locking import lock_schedule
from hashmark.pools.models import Pool
from hashmark.schedule_changes.lines import (
    LineChange,
    apply_feed_line_changes,
    can_feed_change_line,
)
from hashmark.schedule_changes.snapshots import RescheduledGame, save_snapshots
from hashmark.schedule_changes.teams import prepare_side_swap, require_picked_teams_remain
from hashmark.standings.jobs import enqueue_scoring_jobs
from hashmark.standings.scoring import score_pools

# Not the scorers: they count in a pool whose override is final before the feed's game is.
LIVE_SCORE_FIELDS = {"home_score", "away_score", "quarter_scores"}
TEAM_FIELDS = ("home_team", "away_team")


class GameUpdate(NamedTuple):
    game: Game
    values: dict[str, object]
    """New values by `Game` attribute."""

    @property
    def changes_teams(self) -> bool:
        return not self.values.keys().isdisjoint(TEAM_FIELDS)

    @property
    def swaps_sides(self) -> bool:
        new_teams = (self.values.get("away_team"), self.values.get("home_team"))
        return new_teams == (self.game.home_team, self.game.away_team)

    @property
    def replaces_team(self) -> bool:
        return self.changes_teams and not self.swaps_sides

    def get_new_line(self) -> float | None:
        """Return `values["home_line"]` as the line of the team that is at home until the change."""
        line = cast(float | None, self.values["home_line"])
        return -line if line and self.swaps_sides else line

    @property
    def can_change_points(self) -> bool:
        return self.game.status is GameStatus.FINAL or not self.values.keys() <= LIVE_SCORE_FIELDS

    def needs_snapshot(self, now: datetime) -> bool:
        becomes_void = self.values.get("status") in (GameStatus.POSTPONED, GameStatus.CANCELLED)
        is_delayed = now >= self.game.kickoff and ("kickoff" in self.values or becomes_void)
        return is_delayed or "week" in self.values


class GameChangeReport(NamedTuple):
    created_count: int
    updated_count: int
    unchanged_count: int
    ignored_line_count: int
    """Lines that came too late to change."""


def select_changes(
    updates: Sequence[GameUpdate], league: PoolSchedule
) -> tuple[list[GameUpdate], int]:
    """Return the updates, reduced to what changes, and the count of lines that came too late."""
    changes, ignored_line_count = [], 0
    for game, values in updates:
        new_values = {name: value for name, value in values.items() if getattr(game, name) != value}
        change = GameUpdate(game, new_values)
        if "home_line" in values:
            # Even an equal number is a new line once it belongs to another home team.
            new_values["home_line"] = values["home_line"]
        if "home_line" in values and not change.replaces_team:
            if change.get_new_line() == game.home_line:
                del new_values["home_line"]
            elif not can_feed_change_line(game, league.get_week(game.week), league.now):
                del new_values["home_line"]
                ignored_line_count += 1
        if change.values:
            changes.append(change)
    return changes, ignored_line_count


async def list_pools(session: AsyncSession, schedule: Schedule) -> Sequence[Pool]:
    return (await session.exec(select(Pool).where(Pool.schedule_id == schedule.id))).all()


async def prepare_pools(
    session: AsyncSession, schedule: Schedule, changes: Sequence[GameUpdate], now: datetime
) -> None:
    """Record what each pool must keep of the games as they are now."""
    moves = [change for change in changes if change.needs_snapshot(now)]
    new_lines = [item for item in changes if "home_line" in item.values and not item.replaces_team]
    if not moves and not new_lines:
        return
    pools = await list_pools(session, schedule)
    schedules = await load_pool_schedules(session, pools=pools, now=now)
    rescheduled_games, line_changes = [], []
    for pool in pools:
        for game, values in moves:
            if pool_game := schedules[pool.id].find_scheduled_game(game):
                rescheduled_games.append(RescheduledGame(pool, pool_game, "week" in values))
        for change in new_lines if pool.rules.uses_spread(pool) else []:
            if pool_game := schedules[pool.id].find_scheduled_game(change.game):
                line_changes.append(LineChange(pool, pool_game, change.get_new_line() or 0))
    await save_snapshots(session, games=rescheduled_games, now=now)
    await apply_feed_line_changes(session, changes=line_changes, now=now)


def list_rescored_game_ids(changes: Sequence[GameUpdate], league: PoolSchedule) -> set[UUID]:
    game_ids = {change.game.id for change in changes if change.can_change_points}
    for game, values in changes:
        if "week" in values:
            # The week that the game leaves may now be complete.
            game_ids.update(league.get_week(game.week).games_by_id)
    return game_ids


async def apply_game_changes(
    session: AsyncSession,
    *,
    schedule: Schedule,
    new_games: Sequence[Game],
    updates: Sequence[GameUpdate],
    now: datetime,
) -> GameChangeReport:
    """Store validated games, and score the pools that play them.

    The caller holds the pool's lock for a private schedule, and the schedule's row otherwise.
    """
    league = await load_league_schedule(session, schedule_id=schedule.id, now=now)
    changes, ignored_line_count = select_changes(updates, league)
    game_ids = list_rescored_game_ids(changes, league) | {game.id for game in new_games}

    if any(change.changes_teams or "week" in change.values for change in changes):
        # These depend on which picks exist, so no save may be in progress.
        await lock_schedule(session, schedule_id=schedule.id)
    await prepare_pools(session, schedule, changes, now)
    for change in changes:
        game, values = change
        if change.swaps_sides:
            await prepare_side_swap(session, game=game)
        elif change.replaces_team:
            new_teams = [values.get(side, getattr(game, side)) for side in TEAM_FIELDS]
            await require_picked_teams_remain(session, game=game, new_teams=new_teams)
        game.sqlmodel_update({**values, "updated_at": now})
    session.add_all(new_games)
    await session.flush()

    if schedule.is_private and (changes or new_games):
        (pool,) = await list_pools(session, schedule)
        if not pool.rules.has_picks and pool.box_game_id is None:
            pool.box_game_id = min(new_games, key=lambda game: game.kickoff).id
        await score_pools(session, pools=[pool], game_ids=game_ids, now=now)
    elif changes or new_games:
        await enqueue_scoring_jobs(session, schedule_id=schedule.id, game_ids=game_ids)
    return GameChangeReport(
        len(new_games), len(changes), len(updates) - len(changes), ignored_line_count
    )
