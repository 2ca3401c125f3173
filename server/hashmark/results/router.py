from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from hashmark.core.dependencies import PaginationDep, RuntimeDep, SessionDep, WeekQuery
from hashmark.core.schemas import Page
from hashmark.games.schemas import PoolGamePublic
from hashmark.games.service import describe_pool_game, load_pool_week
from hashmark.pools.dependencies import (
    CommissionerEntryWrite,
    CommissionerRead,
    CommissionerWrite,
    GameId,
)
from hashmark.results import adjustments, overrides
from hashmark.results.listing import describe_admin_games
from hashmark.results.recalculation import recalculate_pool
from hashmark.results.schemas import (
    AdjustmentCreate,
    AdminGamePublic,
    ResultUpdate,
    SharedResultPublic,
    SpreadsUpdate,
    SpreadUpdate,
)
from hashmark.results.shared_results import share_result
from hashmark.results.spreads import set_spreads
from hashmark.standings.history import build_adjustment_public
from hashmark.standings.schemas import AdjustmentPublic

router = APIRouter(tags=["results"])


@router.get("/pools/{poolId}/admin/games")
async def list_admin_games(
    access: CommissionerRead, session: SessionDep, pagination: PaginationDep, week: WeekQuery = None
) -> Page[AdminGamePublic]:
    """A week's games, the current one's by default, with the feed's values beside the pool's."""
    pool_week = await load_pool_week(session, pool=access.pool, week=week, now=access.now)
    games = [game for game in pool_week.games if not game.source.is_moved]
    return pagination.build_page(await describe_admin_games(session, access=access, games=games))


@router.patch("/pools/{poolId}/spreads", status_code=HTTPStatus.NO_CONTENT)
async def update_spreads(
    access: CommissionerWrite, update: SpreadsUpdate, session: SessionDep
) -> None:
    """Changes every line or none, and notifies each member once for a week."""
    await set_spreads(session, access=access, home_lines=update.home_lines)


@router.put("/pools/{poolId}/spreads/{gameId}")
async def put_spread(
    access: CommissionerWrite, game_id: GameId, update: SpreadUpdate, session: SessionDep
) -> PoolGamePublic:
    await set_spreads(session, access=access, home_lines={game_id: update.home_line})
    return await describe_pool_game(session, access=access, game_id=game_id)


@router.delete("/pools/{poolId}/spreads/{gameId}")
async def reset_spread(
    access: CommissionerWrite, game_id: GameId, session: SessionDep
) -> PoolGamePublic:
    await set_spreads(session, access=access, home_lines={game_id: None})
    return await describe_pool_game(session, access=access, game_id=game_id)


@router.put("/pools/{poolId}/results/{gameId}")
async def put_result(
    access: CommissionerWrite, game_id: GameId, update: ResultUpdate, session: SessionDep
) -> PoolGamePublic:
    await overrides.override_result(session, access=access, game_id=game_id, update=update)
    return await describe_pool_game(session, access=access, game_id=game_id)


@router.delete("/pools/{poolId}/results/{gameId}")
async def clear_result(
    access: CommissionerWrite, game_id: GameId, session: SessionDep
) -> PoolGamePublic:
    await overrides.override_result(session, access=access, game_id=game_id, update=None)
    return await describe_pool_game(session, access=access, game_id=game_id)


# These two take read access because `share_result` locks this pool together with the others.
@router.put("/pools/{poolId}/shared-results/{gameId}")
async def put_shared_result(
    access: CommissionerRead,
    game_id: GameId,
    update: ResultUpdate,
    session: SessionDep,
    runtime: RuntimeDep,
) -> SharedResultPublic:
    """Overrides the result here and in the commissioner's other pools that play the game."""
    return await share_result(
        session, access=access, game_id=game_id, update=update, runtime=runtime
    )


@router.delete("/pools/{poolId}/shared-results/{gameId}")
async def clear_shared_result(
    access: CommissionerRead, game_id: GameId, session: SessionDep, runtime: RuntimeDep
) -> SharedResultPublic:
    return await share_result(session, access=access, game_id=game_id, update=None, runtime=runtime)


@router.post("/pools/{poolId}/standings/recalculate", status_code=HTTPStatus.NO_CONTENT)
async def recalculate_standings(
    access: CommissionerRead, session: SessionDep, runtime: RuntimeDep
) -> None:
    await recalculate_pool(session, access=access, runtime=runtime)


@router.post("/entries/{entryId}/adjustments", status_code=HTTPStatus.CREATED)
async def add_adjustment(
    access: CommissionerEntryWrite, request: AdjustmentCreate, session: SessionDep
) -> AdjustmentPublic:
    adjustment = await adjustments.add_adjustment(session, access=access, request=request)
    return build_adjustment_public(adjustment, access.entry.name)


@router.delete("/entries/{entryId}/adjustments/{adjustmentId}", status_code=HTTPStatus.NO_CONTENT)
async def remove_adjustment(
    access: CommissionerEntryWrite,
    adjustment_id: Annotated[UUID, Path(alias="adjustmentId")],
    session: SessionDep,
) -> None:
    await adjustments.remove_adjustment(session, access=access, adjustment_id=adjustment_id)
