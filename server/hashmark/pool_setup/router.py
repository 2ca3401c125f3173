from http import HTTPStatus

from fastapi import APIRouter

from hashmark.auth.dependencies import CurrentUser
from hashmark.core.dependencies import RuntimeDep, SessionDep
from hashmark.overview.schemas import PoolPublic
from hashmark.overview.service import describe_pool
from hashmark.pool_setup import creation, joining
from hashmark.pool_setup.schemas import (
    EntryCreate,
    EntryPublic,
    InviteCodeInput,
    InvitePreviewPublic,
    PoolCreate,
)
from hashmark.pools.dependencies import MemberWrite

router = APIRouter(tags=["pools"])


@router.post("/pools", status_code=HTTPStatus.CREATED)
async def create_pool(
    request: PoolCreate, user: CurrentUser, session: SessionDep, runtime: RuntimeDep
) -> PoolPublic:
    pool = await creation.create_pool(session, user=user, request=request, now=runtime.get_time())
    return await describe_pool(session, pool=pool, user=user, runtime=runtime)


@router.post("/invites/preview")
async def preview_invite(
    request: InviteCodeInput, user: CurrentUser, session: SessionDep, runtime: RuntimeDep
) -> InvitePreviewPublic:
    return await joining.preview_invite(session, code=request.code, user=user, runtime=runtime)


@router.post("/invites/accept")
async def accept_invite(
    request: InviteCodeInput, user: CurrentUser, session: SessionDep, runtime: RuntimeDep
) -> PoolPublic:
    """Join a pool with one entry. For a member, this only returns the pool."""
    pool = await joining.accept_invite(session, code=request.code, user=user, runtime=runtime)
    return await describe_pool(session, pool=pool, user=user, runtime=runtime)


@router.post("/pools/{poolId}/entries", status_code=HTTPStatus.CREATED)
async def add_entry(access: MemberWrite, request: EntryCreate, session: SessionDep) -> EntryPublic:
    entry = await joining.add_entry(session, access=access, name=request.name)
    return EntryPublic.model_validate(entry)
