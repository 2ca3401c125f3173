from http import HTTPStatus

from fastapi import APIRouter

from hashmark.core.dependencies import RuntimeDep, SessionDep
from hashmark.overview.schemas import PoolPublic
from hashmark.overview.service import describe_pool
from hashmark.pool_settings import invites
from hashmark.pool_settings.schemas import JoiningUpdate, PoolUpdate
from hashmark.pool_settings.updating import update_settings
from hashmark.pools import deletion
from hashmark.pools.dependencies import CommissionerWrite
from hashmark.pools.roster import list_member_ids
from hashmark.realtime.publisher import publish_user_changes

router = APIRouter(prefix="/pools/{poolId}", tags=["pools"])


@router.patch("")
async def update_pool(
    access: CommissionerWrite, request: PoolUpdate, session: SessionDep, runtime: RuntimeDep
) -> PoolPublic:
    await update_settings(session, access=access, update=request)
    return await describe_pool(session, pool=access.pool, user=access.user, runtime=runtime)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_pool(access: CommissionerWrite, session: SessionDep) -> None:
    await publish_user_changes(session, user_ids=await list_member_ids(session, pool=access.pool))
    await deletion.delete_pool(session, pool=access.pool)


@router.post("/invite-code")
async def replace_invite_code(
    access: CommissionerWrite, session: SessionDep, runtime: RuntimeDep
) -> PoolPublic:
    await invites.replace_invite_code(session, access=access)
    return await describe_pool(session, pool=access.pool, user=access.user, runtime=runtime)


@router.put("/joining")
async def set_joining(
    access: CommissionerWrite, request: JoiningUpdate, session: SessionDep, runtime: RuntimeDep
) -> PoolPublic:
    await invites.set_joining(session, access=access, is_open=request.is_joining_open)
    return await describe_pool(session, pool=access.pool, user=access.user, runtime=runtime)
