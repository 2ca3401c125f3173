from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Path, Query

from hashmark.core.dependencies import PaginationDep, SessionDep, WeekQuery
from hashmark.core.schemas import Page
from hashmark.feed.game_import import import_games
from hashmark.feed.player_import import import_players
from hashmark.feed.schemas import ImportReport
from hashmark.feed.touchdown_import import import_touchdowns
from hashmark.leagues.schemas import TeamPublic
from hashmark.leagues.service import list_games
from hashmark.private_schedules import games, players, teams
from hashmark.private_schedules.dependencies import ScheduleRead, ScheduleWrite
from hashmark.private_schedules.imports import import_schedule_file
from hashmark.private_schedules.reading import build_schedule_games, load_private_schedule
from hashmark.private_schedules.schemas import (
    PrivateSchedulePublic,
    ScheduleGameCreate,
    ScheduleGamePublic,
    ScheduleGameUpdate,
    SchedulePlayerCreate,
    SchedulePlayerPublic,
    ScheduleTeamUpdate,
    ScheduleUpload,
)

router = APIRouter(prefix="/pools/{poolId}", tags=["private schedules"])

GameId = Annotated[UUID, Path(alias="gameId")]
PlayerId = Annotated[UUID, Path(alias="playerId")]
Upload = Annotated[ScheduleUpload, File()]


@router.get("/schedule")
async def get_private_schedule(access: ScheduleRead, session: SessionDep) -> PrivateSchedulePublic:
    return await load_private_schedule(session, access=access)


@router.get("/schedule/games")
async def list_schedule_games(
    access: ScheduleRead, session: SessionDep, pagination: PaginationDep, week: WeekQuery = None
) -> Page[ScheduleGamePublic]:
    all_games = await list_games(session, schedule_ids=[access.schedule.id], week=week)
    page_games = pagination.slice_items(all_games)
    items = await build_schedule_games(session, access=access, games=page_games)
    return Page(items=items, total_count=len(all_games))


@router.post("/games", status_code=HTTPStatus.CREATED)
async def create_schedule_game(
    values: ScheduleGameCreate, access: ScheduleWrite, session: SessionDep
) -> ScheduleGamePublic:
    game = await games.add_game(session, access=access, values=values)
    return (await build_schedule_games(session, access=access, games=[game]))[0]


@router.patch("/games/{gameId}")
async def update_schedule_game(
    game_id: GameId, values: ScheduleGameUpdate, access: ScheduleWrite, session: SessionDep
) -> ScheduleGamePublic:
    game = await games.get_schedule_game(session, access=access, game_id=game_id)
    await games.edit_game(session, access=access, game=game, values=values)
    return (await build_schedule_games(session, access=access, games=[game]))[0]


@router.delete("/games/{gameId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_schedule_game(game_id: GameId, access: ScheduleWrite, session: SessionDep) -> None:
    game = await games.get_schedule_game(session, access=access, game_id=game_id)
    await games.remove_game(session, access=access, game=game)


@router.put("/teams/{abbreviation}")
async def rename_schedule_team(
    abbreviation: str, values: ScheduleTeamUpdate, access: ScheduleWrite, session: SessionDep
) -> TeamPublic:
    """The team keeps its games, players, scorers and picks."""
    team = await teams.rename_team(session, access=access, abbreviation=abbreviation, values=values)
    return TeamPublic.model_validate(team)


@router.get("/players")
async def list_schedule_players(
    access: ScheduleRead,
    session: SessionDep,
    pagination: PaginationDep,
    search: Annotated[str, Query(max_length=60)] = "",
) -> Page[SchedulePlayerPublic]:
    return await players.search_players(
        session, access=access, search=search, pagination=pagination
    )


@router.post("/players", status_code=HTTPStatus.CREATED)
async def create_schedule_player(
    values: SchedulePlayerCreate, access: ScheduleWrite, session: SessionDep
) -> SchedulePlayerPublic:
    return await players.add_player(session, access=access, values=values)


@router.put("/players/{playerId}")
async def update_schedule_player(
    player_id: PlayerId, values: SchedulePlayerCreate, access: ScheduleWrite, session: SessionDep
) -> SchedulePlayerPublic:
    player = await players.get_schedule_player(session, access=access, player_id=player_id)
    return await players.edit_player(session, access=access, player=player, values=values)


@router.delete("/players/{playerId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_schedule_player(
    player_id: PlayerId, access: ScheduleWrite, session: SessionDep
) -> None:
    player = await players.get_schedule_player(session, access=access, player_id=player_id)
    await players.remove_player(session, access=access, player=player)


@router.post("/games/import")
async def import_schedule_games(
    upload: Upload, access: ScheduleWrite, session: SessionDep
) -> ImportReport:
    return await import_schedule_file(
        session, access=access, importer=import_games, upload=upload, subject="Games"
    )


@router.post("/players/import")
async def import_schedule_players(
    upload: Upload, access: ScheduleWrite, session: SessionDep
) -> ImportReport:
    return await import_schedule_file(
        session, access=access, importer=import_players, upload=upload, subject="Players"
    )


@router.post("/touchdowns/import")
async def import_schedule_touchdowns(
    upload: Upload, access: ScheduleWrite, session: SessionDep
) -> ImportReport:
    return await import_schedule_file(
        session, access=access, importer=import_touchdowns, upload=upload, subject="Touchdowns"
    )
