"""Inserts the seed's rows in bulk and scores them with the real rules."""

from datetime import datetime, timedelta

from sqlmodel import insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.activity import add_activity
from dev.seed.imported_pools import add_imported_pools
from dev.seed.kickoffs import CURRENT_WEEK
from dev.seed.members import build_users
from dev.seed.pick_rows import insert_picks
from dev.seed.plans import POOL_PLANS, PoolPlan
from dev.seed.pools import build_entries, build_memberships, build_pool
from dev.seed.private_pool import add_private_pool
from dev.seed.season import Season, generate_season
from dev.seed.squares import add_squares
from hashmark.core.database import create_engine, open_transaction
from hashmark.formats.player_names import normalize_player_name
from hashmark.leagues.models import Player, Schedule
from hashmark.leagues.teams import resolve_teams
from hashmark.pools.models import Pool
from hashmark.standings.scoring import score_pools
from hashmark.users.models import User


async def insert_season(session: AsyncSession, *, season: Season) -> None:
    session.add(season.schedule)
    await session.flush()
    await resolve_teams(session, schedule=season.schedule, names=season.rosters)
    session.add_all(game for games in season.games_by_week.values() for game in games)
    player_rows = [
        {
            "schedule_id": season.schedule.id,
            "team": team,
            "name": player.name,
            "name_key": normalize_player_name(player.name),
            "position": player.position,
        }
        for team, roster in season.rosters.items()
        for player in roster
    ]
    await session.exec(insert(Player), params=player_rows)


async def insert_pool(session: AsyncSession, *, plan: PoolPlan, season: Season, index: int) -> Pool:
    pool = build_pool(plan, season, index=index)
    entries = build_entries(plan, pool)
    session.add(pool)
    await session.flush()
    session.add_all([*build_memberships(plan, pool), *entries])
    await session.flush()
    if plan.box_game_index is None:
        await insert_picks(session, plan=plan, season=season, pool=pool, entries=entries)
    else:
        game = season.get_game(week=CURRENT_WEEK, index=plan.box_game_index)
        add_squares(session, pool=pool, game=game, entries=entries)
    return pool


async def insert_seed(session: AsyncSession, *, now: datetime) -> None:
    season = generate_season(now)
    session.add_all(build_users(created_at=season.start_time - timedelta(days=30)))
    await insert_season(session, season=season)
    pools = {
        plan.name: await insert_pool(session, plan=plan, season=season, index=index)
        for index, plan in enumerate(POOL_PLANS)
    }
    await score_pools(session, pools=list(pools.values()), game_ids=None, now=now)
    await add_activity(session, season=season, pools=pools)
    await add_private_pool(session, now=now)
    await add_imported_pools(session, now=now)


async def is_database_empty(session: AsyncSession) -> bool:
    user_id = await session.scalar(select(User.id).limit(1))
    schedule_id = await session.scalar(select(Schedule.id).limit(1))
    return user_id is None and schedule_id is None


async def seed_empty_database(database_url: str, *, now: datetime) -> None:
    """Leave the database unchanged if it has a user or a schedule."""
    engine = create_engine(database_url)
    try:
        async with open_transaction(engine) as session:
            if await is_database_empty(session):
                await insert_seed(session, now=now)
    finally:
        await engine.dispose()
