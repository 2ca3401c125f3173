from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID

from hashmark.games.models import GameOverride, GameSnapshot
from hashmark.games.pool_game import GameSource, build_week_games
from hashmark.games.pool_schedule import PoolSchedule, PoolWeek
from hashmark.leagues.models import Game
from hashmark.pools.models import LockRule, Pool


def is_week_in_pool(pool: Pool, week: PoolWeek) -> bool:
    if pool.start_week is not None and week.number < pool.start_week:
        return False
    if pool.end_week is not None:
        return week.number <= pool.end_week
    return pool.includes_playoffs or not week.is_playoff


class ScheduleBuilder:
    """Builds the `PoolSchedule` of many pools from one load of their games."""

    def __init__(self, games: Iterable[Game], now: datetime) -> None:
        self.now = now
        self.games_by_id = {game.id: game for game in games}
        self.games_by_week: dict[UUID, dict[int, list[Game]]] = defaultdict(dict)
        for game in self.games_by_id.values():
            self.games_by_week[game.schedule_id].setdefault(game.week, []).append(game)
        self.shared_weeks: dict[tuple[UUID, LockRule], dict[int, PoolWeek]] = {}

    def build_week(self, week: int, sources: list[GameSource], lock_rule: LockRule) -> PoolWeek:
        return PoolWeek(week, build_week_games(week, sources, lock_rule, self.now))

    def get_shared_weeks(self, schedule_id: UUID, lock_rule: LockRule) -> dict[int, PoolWeek]:
        """Return the weeks as every pool without overrides or snapshots sees them."""
        key = (schedule_id, lock_rule)
        if key not in self.shared_weeks:
            self.shared_weeks[key] = {
                week: self.build_week(week, [GameSource(game) for game in games], lock_rule)
                for week, games in sorted(self.games_by_week[schedule_id].items())
            }
        return self.shared_weeks[key]

    def build_league_schedule(self, schedule_id: UUID) -> PoolSchedule:
        weeks = self.get_shared_weeks(schedule_id, LockRule.PER_GAME)
        return PoolSchedule(list(weeks.values()), self.now)

    def build_pool_schedule(
        self, pool: Pool, overrides: Sequence[GameOverride], snapshots: Sequence[GameSnapshot]
    ) -> PoolSchedule:
        overrides_by_game = {override.game_id: override for override in overrides}
        snapshots_by_game_and_week = {(item.game_id, item.week): item for item in snapshots}

        def build_custom_week(week: int, game_ids: Iterable[UUID]) -> PoolWeek:
            sources = [
                GameSource(
                    self.games_by_id[game_id],
                    overrides_by_game.get(game_id),
                    snapshots_by_game_and_week.get((game_id, week)),
                )
                for game_id in game_ids
                if game_id in self.games_by_id
            ]
            return self.build_week(week, sources, pool.lock_rule)

        if not pool.rules.has_picks:
            # A Box pool follows its one game into any week.
            game = self.games_by_id.get(pool.box_game_id) if pool.box_game_id else None
            return PoolSchedule([build_custom_week(game.week, [game.id])] if game else [], self.now)

        weeks = dict(self.get_shared_weeks(pool.schedule_id, pool.lock_rule))
        overridden_games = filter(None, map(self.games_by_id.get, overrides_by_game))
        for week in {item.week for item in snapshots} | {game.week for game in overridden_games}:
            game_ids = {game.id for game in self.games_by_week[pool.schedule_id].get(week, [])}
            game_ids |= {item.game_id for item in snapshots if item.week == week}
            weeks[week] = build_custom_week(week, game_ids)
        return PoolSchedule(
            [week for _, week in sorted(weeks.items()) if is_week_in_pool(pool, week)], self.now
        )
