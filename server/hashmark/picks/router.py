from fastapi import APIRouter

from hashmark.core.dependencies import PaginationDep, SessionDep, WeekPath
from hashmark.core.schemas import Page
from hashmark.games.service import load_pool_week
from hashmark.picks.reading import build_pick_set_public, list_pick_set_changes
from hashmark.picks.saving import save_pick_set
from hashmark.picks.schemas import PickSetChangePublic, PickSetPublic, PickSetUpdate
from hashmark.picks.storage import load_pick_set
from hashmark.pools.dependencies import EntryRead, PickWrite

router = APIRouter(prefix="/entries/{entryId}", tags=["picks"])


@router.get("/weeks/{week}/picks")
async def get_pick_set(access: EntryRead, week: WeekPath, session: SessionDep) -> PickSetPublic:
    access.require_owner_or_commissioner(access.entry)
    pool_week = await load_pool_week(session, pool=access.pool, week=week, now=access.now)
    saved = await load_pick_set(session, pool=access.pool, entry=access.entry, week=week)
    return await build_pick_set_public(session, pool=access.pool, week=pool_week, saved=saved)


@router.put("/weeks/{week}/picks")
async def put_pick_set(
    access: PickWrite, week: WeekPath, update: PickSetUpdate, session: SessionDep
) -> PickSetPublic:
    pool_week = await load_pool_week(session, pool=access.pool, week=week, now=access.now)
    saved = await save_pick_set(session, access=access, week=pool_week, update=update)
    return await build_pick_set_public(session, pool=access.pool, week=pool_week, saved=saved)


@router.get("/pick-history")
async def list_pick_history(
    access: EntryRead, session: SessionDep, pagination: PaginationDep
) -> Page[PickSetChangePublic]:
    access.require_owner_or_commissioner(access.entry)
    return await list_pick_set_changes(session, access=access, pagination=pagination)
