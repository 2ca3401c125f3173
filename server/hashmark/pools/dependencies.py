"""Route dependencies that check membership and role. The `Write` ones also lock the pool."""

from dataclasses import replace
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.auth.dependencies import CurrentUser
from hashmark.core.dependencies import Runtime, RuntimeDep, SessionDep
from hashmark.pools.access import (
    EntryAccess,
    PoolAccess,
    build_entry_not_found_error,
    find_member_pool,
    get_member_pool,
)
from hashmark.pools.locking import lock_pool_shared, lock_pools, lock_schedule_shared
from hashmark.pools.models import Entry
from hashmark.users.models import User

PoolId = Annotated[UUID, Path(alias="poolId")]
EntryId = Annotated[UUID, Path(alias="entryId")]
GameId = Annotated[UUID, Path(alias="gameId")]


async def get_member_read_access(
    pool_id: PoolId, session: SessionDep, user: CurrentUser, runtime: RuntimeDep
) -> PoolAccess:
    pool = await get_member_pool(session, pool_id=pool_id, user=user)
    return PoolAccess(pool, user, runtime.get_time())


MemberRead = Annotated[PoolAccess, Depends(get_member_read_access)]


async def get_member_write_access(
    access: MemberRead, session: SessionDep, runtime: RuntimeDep
) -> PoolAccess:
    await lock_pools(session, pool_ids=[access.pool.id])
    return await get_member_read_access(access.pool.id, session, access.user, runtime)


MemberWrite = Annotated[PoolAccess, Depends(get_member_write_access)]


async def get_commissioner_read_access(access: MemberRead) -> PoolAccess:
    access.require_commissioner()
    return access


async def get_commissioner_write_access(access: MemberWrite) -> PoolAccess:
    access.require_commissioner()
    return access


CommissionerRead = Annotated[PoolAccess, Depends(get_commissioner_read_access)]
CommissionerWrite = Annotated[PoolAccess, Depends(get_commissioner_write_access)]


async def build_entry_access(
    session: AsyncSession, *, entry_id: UUID, entry: Entry | None, user: User, runtime: Runtime
) -> EntryAccess:
    if entry is None or entry.is_removed:
        raise build_entry_not_found_error(entry_id)
    pool = await find_member_pool(session, pool_id=entry.pool_id, user=user)
    if pool is None:
        raise build_entry_not_found_error(entry_id)
    return EntryAccess(pool, user, runtime.get_time(), entry)


async def get_entry_read_access(
    entry_id: EntryId, session: SessionDep, user: CurrentUser, runtime: RuntimeDep
) -> EntryAccess:
    entry = await session.get(Entry, entry_id, populate_existing=True)
    return await build_entry_access(
        session, entry_id=entry_id, entry=entry, user=user, runtime=runtime
    )


EntryRead = Annotated[EntryAccess, Depends(get_entry_read_access)]


async def get_entry_write_access(
    access: EntryRead, session: SessionDep, runtime: RuntimeDep
) -> EntryAccess:
    await lock_pools(session, pool_ids=[access.pool.id])
    return await get_entry_read_access(access.entry.id, session, access.user, runtime)


EntryWrite = Annotated[EntryAccess, Depends(get_entry_write_access)]


async def get_commissioner_entry_write_access(access: EntryWrite) -> EntryAccess:
    access.require_commissioner()
    return access


CommissionerEntryWrite = Annotated[EntryAccess, Depends(get_commissioner_entry_write_access)]


async def get_pick_write_access(
    entry_id: EntryId, session: SessionDep, user: CurrentUser, runtime: RuntimeDep
) -> EntryAccess:
    """Lock one entry, leaving the pool's other entries free to save at the same time."""
    pool_id = (await session.exec(select(Entry.pool_id).where(Entry.id == entry_id))).first()
    if pool_id is None:
        raise build_entry_not_found_error(entry_id)
    await lock_pool_shared(session, pool_id=pool_id)
    entry = await session.get(Entry, entry_id, with_for_update={"key_share": True})
    access = await build_entry_access(
        session, entry_id=entry_id, entry=entry, user=user, runtime=runtime
    )
    access.require_entry_player(access.entry)
    await lock_schedule_shared(session, schedule_id=access.pool.schedule_id)
    return replace(access, now=runtime.get_time())


PickWrite = Annotated[EntryAccess, Depends(get_pick_write_access)]
