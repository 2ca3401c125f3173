from fastapi import APIRouter

from hashmark.core.dependencies import PaginationDep, SessionDep, WeekPath, WeekQuery
from hashmark.games.service import load_pool_games, load_pool_week
from hashmark.pools.dependencies import MemberRead
from hashmark.projections.assumptions import assume_scores_hold, assume_winners
from hashmark.projections.schemas import ProjectionPage, Scenario
from hashmark.projections.service import project_standings, require_projections

router = APIRouter(prefix="/pools/{poolId}", tags=["standings"])


@router.get("/projection")
async def get_projection(
    access: MemberRead, session: SessionDep, pagination: PaginationDep, week: WeekQuery = None
) -> ProjectionPage:
    """The season table, or one week's, if the live scores hold."""
    require_projections(access)
    games = await load_pool_games(session, pool=access.pool, week=week, now=access.now)
    return await project_standings(
        session,
        access=access,
        week=week,
        assumed_games=assume_scores_hold(games),
        pagination=pagination,
    )


@router.post("/weeks/{week}/scenario")
async def evaluate_scenario(
    access: MemberRead,
    week: WeekPath,
    scenario: Scenario,
    session: SessionDep,
    pagination: PaginationDep,
) -> ProjectionPage:
    """The week's table if these teams win their locked, unfinished games."""
    require_projections(access)
    pool_week = await load_pool_week(session, pool=access.pool, week=week, now=access.now)
    return await project_standings(
        session,
        access=access,
        week=week,
        assumed_games=assume_winners(access.pool, pool_week, scenario.winners),
        pagination=pagination,
    )
