from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from hashmark.core.dependencies import PaginationDep, SessionDep
from hashmark.core.schemas import Page, SingleLineText
from hashmark.members import entries, listing, managed_entries, memberships
from hashmark.members.schemas import (
    CommissionerUpdate,
    EntryOwnerUpdate,
    EntryUpdate,
    ManagedEntryCreate,
    MemberPublic,
)
from hashmark.pool_setup.schemas import EntryPublic
from hashmark.pools.dependencies import (
    CommissionerEntryWrite,
    CommissionerRead,
    CommissionerWrite,
    EntryId,
    EntryWrite,
    MemberWrite,
)
from hashmark.pools.models import MembershipStatus

router = APIRouter(tags=["members"])

UserId = Annotated[UUID, Path(alias="userId")]


@router.get("/pools/{poolId}/members")
async def list_members(
    access: CommissionerRead,
    session: SessionDep,
    pagination: PaginationDep,
    search: Annotated[SingleLineText, Query(max_length=60)] = "",
    is_removed: Annotated[bool, Query(alias="isRemoved")] = False,
) -> Page[MemberPublic]:
    """`isRemoved` lists the members who left, were removed or have a removed entry."""
    return await listing.list_members(
        session, pool=access.pool, search=search, is_removed=is_removed, pagination=pagination
    )


@router.delete("/pools/{poolId}/members/{userId}", status_code=HTTPStatus.NO_CONTENT)
async def remove_member(access: CommissionerWrite, user_id: UserId, session: SessionDep) -> None:
    await memberships.end_membership(
        session, access=access, user_id=user_id, status=MembershipStatus.REMOVED
    )


@router.post("/pools/{poolId}/members/{userId}/restore", status_code=HTTPStatus.NO_CONTENT)
async def restore_member(access: CommissionerWrite, user_id: UserId, session: SessionDep) -> None:
    await memberships.restore_member(session, access=access, user_id=user_id)


@router.post("/pools/{poolId}/leave", status_code=HTTPStatus.NO_CONTENT)
async def leave_pool(access: MemberWrite, session: SessionDep) -> None:
    await memberships.end_membership(
        session, access=access, user_id=access.user.id, status=MembershipStatus.LEFT
    )


@router.put("/pools/{poolId}/commissioner", status_code=HTTPStatus.NO_CONTENT)
async def reassign_commissioner(
    access: CommissionerWrite, request: CommissionerUpdate, session: SessionDep
) -> None:
    await memberships.reassign_commissioner(session, access=access, user_id=request.user_id)


@router.patch("/entries/{entryId}")
async def rename_entry(
    access: EntryWrite, request: EntryUpdate, session: SessionDep
) -> EntryPublic:
    await entries.rename_entry(session, access=access, name=request.name)
    return EntryPublic.model_validate(access.entry)


@router.delete("/entries/{entryId}", status_code=HTTPStatus.NO_CONTENT)
async def remove_entry(access: CommissionerEntryWrite, session: SessionDep) -> None:
    await entries.remove_entry(session, access=access)


@router.post("/pools/{poolId}/entries/{entryId}/restore", status_code=HTTPStatus.NO_CONTENT)
async def restore_entry(access: CommissionerWrite, entry_id: EntryId, session: SessionDep) -> None:
    await entries.restore_entry(session, access=access, entry_id=entry_id)


@router.post("/entries/{entryId}/mark-eliminated", status_code=HTTPStatus.NO_CONTENT)
async def mark_entry_eliminated(access: CommissionerEntryWrite, session: SessionDep) -> None:
    await entries.set_entry_elimination(session, access=access, is_eliminated=True)


@router.post("/entries/{entryId}/mark-active", status_code=HTTPStatus.NO_CONTENT)
async def mark_entry_active(access: CommissionerEntryWrite, session: SessionDep) -> None:
    await entries.set_entry_elimination(session, access=access, is_eliminated=False)


@router.post("/pools/{poolId}/managed-entries", status_code=HTTPStatus.CREATED)
async def add_managed_entry(
    access: CommissionerWrite, request: ManagedEntryCreate, session: SessionDep
) -> EntryPublic:
    entry = await managed_entries.add_managed_entry(session, access=access, name=request.name)
    return EntryPublic.model_validate(entry)


@router.put("/entries/{entryId}/owner", status_code=HTTPStatus.NO_CONTENT)
async def assign_managed_entry(
    access: CommissionerEntryWrite, request: EntryOwnerUpdate, session: SessionDep
) -> None:
    await managed_entries.assign_managed_entry(session, access=access, user_id=request.user_id)
