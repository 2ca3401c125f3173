from fastapi import APIRouter

from hashmark.core.dependencies import RuntimeDep, SessionDep, WeekPath
from hashmark.pools.dependencies import PickWrite, get_entry_read_access
from hashmark.quick_picks.copying import copy_pick_set
from hashmark.quick_picks.schemas import CopyReportPublic, PickSetCopy

router = APIRouter(tags=["picks"])


@router.post("/entries/{entryId}/weeks/{week}/picks/copy")
async def copy_picks(
    access: PickWrite,
    week: WeekPath,
    request: PickSetCopy,
    session: SessionDep,
    runtime: RuntimeDep,
) -> CopyReportPublic:
    """Copy the caller's picks from another entry into this one, as far as they fit."""
    source = await get_entry_read_access(request.source_entry_id, session, access.user, runtime)
    return await copy_pick_set(session, source=source, target=access, week_number=week)
