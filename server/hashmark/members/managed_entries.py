"""Entries that the commissioner keeps for people without the app."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.core.errors import ConflictError
from hashmark.games.entry_deadline import find_new_entry_error
from hashmark.games.service import load_pool_schedule
from hashmark.members.entries import require_active_owner
from hashmark.members.memberships import get_membership
from hashmark.members.removal import require_square_allowance
from hashmark.pools.access import EntryAccess, PoolAccess
from hashmark.pools.models import Entry
from hashmark.pools.roster import count_member_entries, insert_entry, require_entry_allowance
from hashmark.realtime.publisher import publish_pool_changes
from hashmark.standings.new_entries import rank_new_entry


async def add_managed_entry(session: AsyncSession, *, access: PoolAccess, name: str) -> Entry:
    pool, now = access.pool, access.now
    access.require_option(
        pool.allows_proxy_picks, name="allowsProxyPicks", label="Picks for others"
    )
    if error := find_new_entry_error(pool, await load_pool_schedule(session, pool=pool, now=now)):
        raise error
    entry = await insert_entry(session, pool=pool, user_id=None, name=name, now=now)
    await rank_new_entry(session, pool=pool, entry=entry, now=now)
    record_audit_event(session, access, AuditAction.ENTRY_ADDED, entry_id=entry.id)
    return entry


async def assign_managed_entry(
    session: AsyncSession, *, access: EntryAccess, user_id: UUID
) -> None:
    """Hand the entry, with its picks and points, to a member."""
    pool, entry = access.pool, access.entry
    if not entry.is_managed:
        raise ConflictError(
            "entry_not_managed",
            "Only a managed entry can be handed over",
            f"entryId={entry.id} has isManaged=false",
        )
    await get_membership(session, pool=pool, user_id=user_id)
    entry_count = await count_member_entries(session, pool=pool, user_id=user_id)
    require_entry_allowance(pool, member_entry_count=entry_count)
    entry.user_id, entry.is_managed = user_id, False
    await require_active_owner(session, entry=entry)
    await require_square_allowance(session, pool=pool, user_id=user_id, entries=[entry])
    record_audit_event(
        session, access, AuditAction.ENTRY_ASSIGNED, entry_id=entry.id, member_id=user_id
    )
    await publish_pool_changes(session, pools=[pool])
