"""Adds members and entries.

Callers hold the pool's lock, and then call `rank_new_entry` or `refresh_pools`.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.errors import ConflictError
from hashmark.core.text import format_count
from hashmark.pools.models import Entry, Membership, MembershipStatus, Pool

MAX_ENTRIES_PER_POOL = 10_000
MAX_POOLS_PER_USER = 200


async def require_pool_allowance(session: AsyncSession, *, user_id: UUID) -> None:
    statement = select(func.count()).where(
        Membership.user_id == user_id, Membership.status == MembershipStatus.ACTIVE
    )
    if (await session.exec(statement)).one() >= MAX_POOLS_PER_USER:
        raise ConflictError(
            "too_many_pools",
            f"One person can be in {MAX_POOLS_PER_USER} pools at most",
            f"userId={user_id} has {MAX_POOLS_PER_USER} active memberships",
        )


def find_capacity_error(pool: Pool, *, added_count: int = 1) -> ConflictError | None:
    if pool.entry_count + added_count <= MAX_ENTRIES_PER_POOL:
        return None
    return ConflictError(
        "pool_full", "This pool is full", f"poolId={pool.id} has {MAX_ENTRIES_PER_POOL} entries"
    )


async def list_member_ids(session: AsyncSession, *, pool: Pool) -> Sequence[UUID]:
    statement = select(Membership.user_id).where(
        Membership.pool_id == pool.id, Membership.status == MembershipStatus.ACTIVE
    )
    return (await session.exec(statement)).all()


async def count_member_entries(session: AsyncSession, *, pool: Pool, user_id: UUID) -> int:
    statement = select(func.count()).where(
        Entry.pool_id == pool.id, Entry.user_id == user_id, ~col(Entry.is_removed)
    )
    return (await session.exec(statement)).one()


def require_entry_allowance(pool: Pool, *, member_entry_count: int) -> None:
    if member_entry_count >= pool.max_entries:
        raise ConflictError(
            "max_entries_reached",
            f"This pool allows {format_count(pool.max_entries, 'entry', 'entries')} per member",
            f"Member has {member_entry_count} entries; maxEntries={pool.max_entries}",
        )


async def insert_entry(
    session: AsyncSession, *, pool: Pool, user_id: UUID | None, name: str, now: datetime
) -> Entry:
    """Add an entry; a managed one when `user_id` is None."""
    statement = select(func.max(Entry.sequence_number)).where(Entry.pool_id == pool.id)
    last_sequence_number = (await session.exec(statement)).one() or 0
    entry = Entry(
        pool_id=pool.id,
        user_id=user_id,
        name=name,
        is_managed=user_id is None,
        created_at=now,
        sequence_number=last_sequence_number + 1,
    )
    session.add(entry)
    return entry


async def reactivate_membership(session: AsyncSession, *, membership: Membership) -> None:
    """Reactivate a member, with the entries that were hidden when they left or were removed."""
    await require_pool_allowance(session, user_id=membership.user_id)
    membership.status = MembershipStatus.ACTIVE
    await session.exec(
        update(Entry)
        .where(
            col(Entry.pool_id) == membership.pool_id,
            col(Entry.user_id) == membership.user_id,
            col(Entry.is_removed_with_member),
        )
        .values(is_removed=False, is_removed_with_member=False, last_counted_week=None)
    )
