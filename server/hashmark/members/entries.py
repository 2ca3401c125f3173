"""Changes to one entry. Callers hold the pool's lock."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.core.errors import ConflictError
from hashmark.games.service import load_pool_schedule
from hashmark.members.removal import hide_entry, require_restore_allowance
from hashmark.pools.access import EntryAccess, PoolAccess, build_entry_not_found_error
from hashmark.pools.models import Entry, Membership, MembershipStatus
from hashmark.realtime.publisher import publish_pool_changes
from hashmark.standings.eliminations import mark_entry_active, mark_entry_eliminated
from hashmark.standings.scoring import refresh_pools, score_pools


async def rename_entry(session: AsyncSession, *, access: EntryAccess, name: str) -> None:
    entry = access.entry
    access.require_owner_or_commissioner(entry)
    if name == entry.name:
        return
    record_audit_event(
        session,
        access,
        AuditAction.ENTRY_RENAMED,
        entry_id=entry.id,
        old_value=entry.name,
        new_value=name,
    )
    entry.name = name
    await publish_pool_changes(session, pools=[access.pool])


async def remove_entry(session: AsyncSession, *, access: EntryAccess) -> None:
    hide_entry(access.entry, await load_pool_schedule(session, pool=access.pool, now=access.now))
    record_audit_event(session, access, AuditAction.ENTRY_REMOVED, entry_id=access.entry.id)
    await refresh_pools(session, pools=[access.pool], now=access.now)


async def require_active_owner(session: AsyncSession, *, entry: Entry) -> None:
    if entry.user_id is None:
        return
    membership = await session.get_one(Membership, (entry.pool_id, entry.user_id))
    if membership.status is not MembershipStatus.ACTIVE:
        raise ConflictError(
            "member_not_active",
            "This entry's member isn't in the pool",
            f"The owner of entryId={entry.id} has status={membership.status}",
        )


async def restore_entry(session: AsyncSession, *, access: PoolAccess, entry_id: UUID) -> None:
    entry = await session.get(Entry, entry_id)
    if entry is None or entry.pool_id != access.pool.id:
        raise build_entry_not_found_error(entry_id)
    if not entry.is_removed:
        return
    await require_active_owner(session, entry=entry)
    await require_restore_allowance(
        session, pool=access.pool, user_id=entry.user_id, entries=[entry]
    )
    entry.is_removed = entry.is_removed_with_member = False
    entry.last_counted_week = None
    record_audit_event(session, access, AuditAction.ENTRY_RESTORED, entry_id=entry.id)
    await refresh_pools(session, pools=[access.pool], now=access.now)


def format_elimination(entry: Entry) -> str:
    return f"Out in week {entry.eliminated_week}" if entry.is_eliminated else "Active"


async def set_entry_elimination(
    session: AsyncSession, *, access: EntryAccess, is_eliminated: bool
) -> None:
    pool, entry = access.pool, access.entry
    is_unchanged = entry.is_marked_eliminated if is_eliminated else not entry.is_eliminated
    if is_unchanged:
        return
    old_value = format_elimination(entry)
    schedule = await load_pool_schedule(session, pool=pool, now=access.now)
    if is_eliminated:
        mark_entry_eliminated(entry, schedule)
    else:
        await mark_entry_active(session, pool=pool, entry=entry, schedule=schedule)
    await score_pools(session, pools=[pool], game_ids=(), now=access.now)
    record_audit_event(
        session,
        access,
        AuditAction.ENTRY_MARKED_ELIMINATED if is_eliminated else AuditAction.ENTRY_MARKED_ACTIVE,
        entry_id=entry.id,
        old_value=old_value,
        new_value=format_elimination(entry),
    )
