from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import is_any_of
from hashmark.games.models import GameOverride, GameSnapshot
from hashmark.games.pool_game import PoolGame
from hashmark.games.pool_schedule import PoolSchedule, PoolWeek
from hashmark.games.schedule_builder import ScheduleBuilder
from hashmark.games.schemas import PoolGamePublic, build_game_public
from hashmark.leagues.models import Game
from hashmark.leagues.service import list_games, load_teams
from hashmark.pools.access import PoolAccess
from hashmark.pools.models import Pool


async def list_overrides(session: AsyncSession, pool_ids: Sequence[UUID]) -> Sequence[GameOverride]:
    statement = select(GameOverride).where(is_any_of(col(GameOverride.pool_id), pool_ids))
    return (await session.exec(statement.execution_options(populate_existing=True))).all()


async def list_snapshots(session: AsyncSession, pool_ids: Sequence[UUID]) -> Sequence[GameSnapshot]:
    statement = select(GameSnapshot).where(is_any_of(col(GameSnapshot.pool_id), pool_ids))
    return (await session.exec(statement.execution_options(populate_existing=True))).all()


async def load_pool_schedules(
    session: AsyncSession, *, pools: Sequence[Pool], now: datetime
) -> dict[UUID, PoolSchedule]:
    """Return each pool's schedule by pool id, in three queries."""
    pool_ids = [pool.id for pool in pools]
    games = await list_games(session, schedule_ids={pool.schedule_id for pool in pools})
    builder = ScheduleBuilder(games, now)

    overrides: dict[UUID, list[GameOverride]] = defaultdict(list)
    for override in await list_overrides(session, pool_ids):
        overrides[override.pool_id].append(override)

    snapshots: dict[UUID, list[GameSnapshot]] = defaultdict(list)
    for snapshot in await list_snapshots(session, pool_ids):
        snapshots[snapshot.pool_id].append(snapshot)

    return {
        pool.id: builder.build_pool_schedule(pool, overrides[pool.id], snapshots[pool.id])
        for pool in pools
    }


async def load_pool_schedule(session: AsyncSession, *, pool: Pool, now: datetime) -> PoolSchedule:
    return (await load_pool_schedules(session, pools=[pool], now=now))[pool.id]


async def load_week_schedule(
    session: AsyncSession, *, pool: Pool, week: int, now: datetime
) -> PoolSchedule:
    """Return a schedule of at most one week, without loading the other weeks' games."""
    snapshots = await list_snapshots(session, [pool.id])
    statement = select(Game).where(
        Game.schedule_id == pool.schedule_id,
        or_(Game.week == week, col(Game.id).in_([snapshot.game_id for snapshot in snapshots])),
    )
    builder = ScheduleBuilder(await session.exec(statement), now)
    overrides = await list_overrides(session, [pool.id])
    schedule = builder.build_pool_schedule(pool, overrides, snapshots)
    return PoolSchedule([item for item in schedule.weeks if item.number == week], now)


async def load_pool_week(
    session: AsyncSession, *, pool: Pool, week: int | None, now: datetime
) -> PoolWeek:
    """Return one of the pool's weeks; the current one when `week` is None."""
    if week is not None:
        return (await load_week_schedule(session, pool=pool, week=week, now=now)).get_week(week)
    schedule = await load_pool_schedule(session, pool=pool, now=now)
    return schedule.current_week or schedule.get_week(1)


async def load_pool_games(
    session: AsyncSession, *, pool: Pool, week: int | None, now: datetime
) -> list[PoolGame]:
    if week is None:
        return list((await load_pool_schedule(session, pool=pool, now=now)).iterate_games())
    schedule = await load_week_schedule(session, pool=pool, week=week, now=now)
    return [game for pool_week in schedule.weeks for game in pool_week.games]


async def load_pool_game(
    session: AsyncSession, *, pool: Pool, game_id: UUID, now: datetime
) -> PoolGame:
    week = (await session.exec(select(Game.week).where(Game.id == game_id))).first()
    schedule = await load_week_schedule(session, pool=pool, week=week or 0, now=now)
    return schedule.get_game(game_id)


async def describe_pool_game(
    session: AsyncSession, *, access: PoolAccess, game_id: UUID
) -> PoolGamePublic:
    game = await load_pool_game(session, pool=access.pool, game_id=game_id, now=access.now)
    return build_game_public(game, await load_teams(session, schedule_id=access.pool.schedule_id))


async def load_league_schedule(
    session: AsyncSession, *, schedule_id: UUID, now: datetime
) -> PoolSchedule:
    """Return every week of a schedule, with no pool's overrides."""
    games = await list_games(session, schedule_ids=[schedule_id])
    return ScheduleBuilder(games, now).build_league_schedule(schedule_id)


async def get_or_create_override(
    session: AsyncSession, *, pool_id: UUID, game_id: UUID
) -> GameOverride:
    # A feed import, which takes no pool lock, may be inserting the same row to freeze a line.
    row = {"pool_id": pool_id, "game_id": game_id}
    await session.exec(insert(GameOverride).values(row).on_conflict_do_nothing())
    return await session.get_one(GameOverride, row)
