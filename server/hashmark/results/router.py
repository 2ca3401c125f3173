from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from hashmark.core.dependencies import SessionDep
from hashmark.games.schemas import PoolGamePublic
from hashmark.games.service import describe_pool_game
from hashmark.pools.dependencies import CommissionerEntryWrite, CommissionerWrite, GameId
from hashmark.results import adjustments, overrides
from hashmark.results.schemas import AdjustmentCreate, ResultUpdate, SpreadUpdate
from hashmark.results.spreads import set_spread
from hashmark.standings.history import build_adjustment_public
from hashmark.standings.schemas import AdjustmentPublic

router = APIRouter(tags=["results"])


@router.put("/pools/{poolId}/spreads/{gameId}")
async def put_spread(
    access: CommissionerWrite, game_id: GameId, update: SpreadUpdate, session: SessionDep
) -> PoolGamePublic:
    home_line = round(update.home_line * 2) / 2
    await set_spread(session, access=access, game_id=game_id, home_line=home_line)
    return await describe_pool_game(session, access=access, game_id=game_id)


@router.delete("/pools/{poolId}/spreads/{gameId}")
async def reset_spread(
    access: CommissionerWrite, game_id: GameId, session: SessionDep
) -> PoolGamePublic:
    await set_spread(session, access=access, game_id=game_id, home_line=None)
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


@router.post("/pools/{poolId}/standings/recalculate", status_code=HTTPStatus.NO_CONTENT)
async def recalculate_standings(access: CommissionerWrite, session: SessionDep) -> None:
    await overrides.recalculate_standings(session, access=access)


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
