from functools import partial
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Response
from sqlmodel import col

from hashmark.auth.dependencies import SessionId, get_session_user
from hashmark.core.database import open_transaction
from hashmark.core.dependencies import PaginationDep, RuntimeDep, SessionDep, WeekPath, WeekQuery
from hashmark.core.schemas import Page
from hashmark.pools.dependencies import EntryRead, MemberRead, PoolId, get_member_read_access
from hashmark.standings.history import list_adjustments, list_week_winners, load_entry_breakdown
from hashmark.standings.models import Adjustment
from hashmark.standings.polling import build_etag, find_pool_version, limit_concurrent_polls
from hashmark.standings.recap import load_week_recap
from hashmark.standings.schemas import (
    AdjustmentPublic,
    EntryBreakdownPublic,
    StandingsPage,
    WeekRecapPublic,
    WeekWinnersPublic,
)
from hashmark.standings.tables import load_standings_page

router = APIRouter(tags=["standings"])


@router.get("/pools/{poolId}/standings", response_model=StandingsPage)
async def get_standings(
    pool_id: PoolId,
    session_id: SessionId,
    runtime: RuntimeDep,
    pagination: PaginationDep,
    response: Response,
    week: WeekQuery = None,
    if_none_match: Annotated[str | None, Header()] = None,
) -> StandingsPage | Response:
    """The season table, or one week's. Answers 304 while the ETag is current."""
    get_etag = partial(build_etag, session_id=session_id, week=week, pagination=pagination)
    async with limit_concurrent_polls(runtime):
        if if_none_match is not None:
            version = await find_pool_version(
                runtime.engine, session_id=session_id, pool_id=pool_id
            )
            if version is not None and get_etag(version=version) == if_none_match:
                return Response(
                    status_code=HTTPStatus.NOT_MODIFIED, headers={"ETag": if_none_match}
                )
        async with open_transaction(runtime.engine) as session:
            user = await get_session_user(session, session_id=session_id)
            access = await get_member_read_access(pool_id, session, user, runtime)
            response.headers["ETag"] = get_etag(version=access.pool.version)
            return await load_standings_page(
                session, access=access, week=week, pagination=pagination
            )


@router.get("/pools/{poolId}/weekly-winners")
async def list_weekly_winners(
    access: MemberRead, session: SessionDep, pagination: PaginationDep
) -> Page[WeekWinnersPublic]:
    """The winners of each complete week, latest first."""
    return pagination.build_page(await list_week_winners(session, pool=access.pool))


@router.get("/pools/{poolId}/weeks/{week}/recap")
async def get_week_recap(
    access: MemberRead, week: WeekPath, session: SessionDep
) -> WeekRecapPublic:
    """The winners, top five and biggest mover of a complete week."""
    return await load_week_recap(session, access=access, week=week)


@router.get("/pools/{poolId}/adjustments")
async def list_pool_adjustments(
    access: MemberRead, session: SessionDep, pagination: PaginationDep
) -> Page[AdjustmentPublic]:
    condition = col(Adjustment.pool_id) == access.pool.id
    return pagination.build_page(await list_adjustments(session, condition=condition))


@router.get("/entries/{entryId}/breakdown")
async def get_entry_breakdown(access: EntryRead, session: SessionDep) -> EntryBreakdownPublic:
    """How any entry's points add up. It holds totals only; the Field has the picks."""
    return await load_entry_breakdown(session, access=access)
