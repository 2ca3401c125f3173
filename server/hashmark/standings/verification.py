"""Finds what a recalculation has to rewrite. It only reads, so it needs no lock.

It runs the queries of scoring and compares their rows with the stored ones. A change that commits
meanwhile scores itself; at worst it makes a correct week look stale.
"""

import asyncio
from datetime import datetime
from itertools import compress
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import open_transaction
from hashmark.games.pool_schedule import PoolWeek
from hashmark.pools.models import Pool
from hashmark.standings.grading import GradedGame, find_changed_scores
from hashmark.standings.plan import ScoringPlan, load_plans
from hashmark.standings.week_ranking import has_stale_rows

MAX_CONCURRENT_WEEKS = 3


async def is_week_stale(session: AsyncSession, plan: ScoringPlan, week: PoolWeek) -> bool:
    games = {(plan.pool.id, game.id): GradedGame(plan.pool, game) for game in week.games}
    if await find_changed_scores(session, week=week.number, games=games):
        return True
    return week.number in plan.pool.scored_weeks and await has_stale_rows(
        session, week=week.number, item=plan.build_ranked_week(week.number)
    )


async def list_stale_game_ids(engine: AsyncEngine, *, pool: Pool, now: datetime) -> list[UUID]:
    """Return the games of the weeks with a wrong pick score, total or rank."""
    async with open_transaction(engine) as session:
        (plan,) = await load_plans(session, pools=[pool], now=now)
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_WEEKS)

    async def check_week(week: PoolWeek) -> bool:
        async with semaphore, open_transaction(engine) as session:
            return await is_week_stale(session, plan, week)

    stale_flags = await asyncio.gather(*map(check_week, plan.schedule.weeks))
    return [game.id for week in compress(plan.schedule.weeks, stale_flags) for game in week.games]
