from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.games.models import GameOverride, GameSnapshot
from hashmark.games.pool_game import GameSource, build_week_games
from hashmark.games.pool_schedule import PoolSchedule, PoolWeek
from hashmark.leagues.models import Game
from hashmark.leagues.service import list_games
from hashmark.pools.models import LockRule, Pool


def is_week_in_pool(pool: Pool, week: int) -> bool:
    is_before_start = pool.start_week is not None and week < pool.start_week
    is_after_end = pool.end_week is not None and week > pool.end_week
    return not is_before_start and not is_after_end


class ScheduleBuilder:
    """Builds the `PoolSchedule` of many pools from one load of their games."""

    def __init__(self, games: Iterable[Game], now: datetime) -> None:
        self.now = now
        self.games_by_id = {game.id: game for game in games}
        self.games_by_week: dict[UUID, dict[int, list[Game]]] = defaultdict(dict)
        for game in self.games_by_id.values():
            self.games_by_week[game.schedule_id].setdefault(game.week, []).append(game)
        self.plain_weeks: dict[tuple[UUID, int, LockRule], PoolWeek] = {}

    def build_plain_week(self, schedule_id: UUID, week: int, lock_rule: LockRule) -> PoolWeek:
        """Return a week as every pool without overrides in it sees it."""
        key = (schedule_id, week, lock_rule)
        if key not in self.plain_weeks:
            sources = [GameSource(game) for game in self.games_by_week[schedule_id][week]]
            self.plain_weeks[key] = self.build_week(week, sources, lock_rule)
        return self.plain_weeks[key]

    def build_week(self, week: int, sources: list[GameSource], lock_rule: LockRule) -> PoolWeek:
        return PoolWeek(week, build_week_games(week, sources, lock_rule, self.now))

    def build_league_schedule(self, schedule_id: UUID) -> PoolSchedule:
        weeks = [
            self.build_plain_week(schedule_id, week, LockRule.PER_GAME)
            for week in sorted(self.games_by_week[schedule_id])
        ]
        return PoolSchedule(weeks, self.now)

    def build_pool_schedule(
        self, pool: Pool, overrides: Mapping[UUID, GameOverride], snapshots: Sequence[GameSnapshot]
    ) -> PoolSchedule:
        if pool.box_game_id is not None:
            return self.build_box_schedule(pool.box_game_id, overrides, snapshots)
        games_by_week = self.games_by_week[pool.schedule_id]
        custom_weeks = {snapshot.week for snapshot in snapshots} | {
            self.games_by_id[game_id].week for game_id in overrides
        }
        weeks = []
        for week in sorted(games_by_week.keys() | custom_weeks):
            if not is_week_in_pool(pool, week):
                continue
            if week not in custom_weeks:
                weeks.append(self.build_plain_week(pool.schedule_id, week, pool.lock_rule))
                continue
            week_snapshots = {item.game_id: item for item in snapshots if item.week == week}
            game_ids = {game.id for game in games_by_week.get(week, [])} | week_snapshots.keys()
            sources = [
                GameSource(self.games_by_id[id_], overrides.get(id_), week_snapshots.get(id_))
                for id_ in game_ids
            ]
            weeks.append(self.build_week(week, sources, pool.lock_rule))
        return PoolSchedule(weeks, self.now)

    def build_box_schedule(
        self,
        game_id: UUID,
        overrides: Mapping[UUID, GameOverride],
        snapshots: Sequence[GameSnapshot],
    ) -> PoolSchedule:
        """A Box pool follows its one game into any week."""
        game = self.games_by_id[game_id]
        snapshot = next((item for item in snapshots if item.week == game.week), None)
        source = GameSource(game, overrides.get(game_id), snapshot)
        return PoolSchedule([self.build_week(game.week, [source], LockRule.PER_GAME)], self.now)


async def load_pool_schedules(
    session: AsyncSession, *, pools: Sequence[Pool], now: datetime
) -> dict[UUID, PoolSchedule]:
    """Return each pool's schedule by pool id, in three queries."""
    pool_ids = [pool.id for pool in pools]
    games = await list_games(session, schedule_ids={pool.schedule_id for pool in pools})
    builder = ScheduleBuilder(games, now)

    overrides: dict[UUID, dict[UUID, GameOverride]] = defaultdict(dict)
    for override in await session.exec(
        select(GameOverride).where(col(GameOverride.pool_id).in_(pool_ids))
    ):
        overrides[override.pool_id][override.game_id] = override

    snapshots: dict[UUID, list[GameSnapshot]] = defaultdict(list)
    for snapshot in await session.exec(
        select(GameSnapshot).where(col(GameSnapshot.pool_id).in_(pool_ids))
    ):
        snapshots[snapshot.pool_id].append(snapshot)

    return {
        pool.id: builder.build_pool_schedule(pool, overrides[pool.id], snapshots[pool.id])
        for pool in pools
    }


async def load_pool_schedule(session: AsyncSession, *, pool: Pool, now: datetime) -> PoolSchedule:
    return (await load_pool_schedules(session, pools=[pool], now=now))[pool.id]


async def get_or_create_override(
    session: AsyncSession, *, pool_id: UUID, game_id: UUID
) -> GameOverride:
    override = await session.get(GameOverride, (pool_id, game_id))
    if override is None:
        override = GameOverride(pool_id=pool_id, game_id=game_id)
        session.add(override)
    return override
