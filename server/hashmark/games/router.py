from fastapi import APIRouter

from hashmark.core.dependencies import PaginationDep, SessionDep, WeekQuery
from hashmark.core.schemas import Page
from hashmark.games.rosters import load_rosters
from hashmark.games.schemas import PoolGamePublic, RosterPublic, build_game_public
from hashmark.games.service import load_pool_games
from hashmark.leagues.service import load_teams
from hashmark.pools.dependencies import MemberRead

router = APIRouter(prefix="/pools/{poolId}", tags=["games"])


@router.get("/games")
async def list_pool_games(
    access: MemberRead, session: SessionDep, pagination: PaginationDep, week: WeekQuery = None
) -> Page[PoolGamePublic]:
    games = await load_pool_games(session, pool=access.pool, week=week, now=access.now)
    teams = await load_teams(session, schedule_id=access.pool.schedule_id)
    items = [build_game_public(game, teams) for game in pagination.slice_items(games)]
    return Page(items=items, total_count=len(games))


@router.get("/rosters")
async def list_rosters(
    access: MemberRead, session: SessionDep, pagination: PaginationDep
) -> Page[RosterPublic]:
    """Whole rosters, so that the app can search them at once and offline."""
    schedule_id = access.pool.schedule_id
    teams = await load_teams(session, schedule_id=schedule_id)
    page_teams = [teams[abbreviation] for abbreviation in pagination.slice_items(sorted(teams))]
    items = await load_rosters(session, schedule_id=schedule_id, teams=page_teams)
    return Page(items=items, total_count=len(teams))
