from fastapi import APIRouter, Depends

from hashmark.auth.dependencies import get_current_user
from hashmark.core.dependencies import PaginationDep, RuntimeDep, SessionDep, WeekQuery
from hashmark.core.schemas import Page
from hashmark.league_seasons.service import load_league_seasons
from hashmark.leagues.dependencies import LeagueIdPath, SeasonPath
from hashmark.leagues.schemas import GamePublic, LeagueSeasonPublic
from hashmark.leagues.service import (
    build_schedule_game,
    get_league_schedule,
    list_games,
    load_teams,
)

router = APIRouter(prefix="/leagues", tags=["leagues"], dependencies=[Depends(get_current_user)])


@router.get("")
async def list_league_seasons(
    session: SessionDep, runtime: RuntimeDep, pagination: PaginationDep
) -> Page[LeagueSeasonPublic]:
    return await load_league_seasons(session, pagination=pagination, now=runtime.get_time())


@router.get("/{leagueId}/{season}/games")
async def list_league_games(
    league_id: LeagueIdPath,
    season: SeasonPath,
    session: SessionDep,
    pagination: PaginationDep,
    week: WeekQuery = None,
) -> Page[GamePublic]:
    schedule = await get_league_schedule(session, league_id=league_id, season=season)
    games = await list_games(session, schedule_ids=[schedule.id], week=week)
    teams = await load_teams(session, schedule_id=schedule.id)
    items = [build_schedule_game(game, teams) for game in pagination.slice_items(games)]
    return Page(items=items, total_count=len(games))
