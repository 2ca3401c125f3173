"""Changes to who belongs to a pool and who runs it. Callers hold the pool's lock."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.core.errors import ConflictError, NotFoundError
from hashmark.games.service import load_pool_schedule
from hashmark.members.removal import hide_entry, require_restore_allowance
from hashmark.notifications.models import NotificationKind
from hashmark.notifications.outbox import NotificationDraft, enqueue_notifications
from hashmark.pools.access import PoolAccess
from hashmark.pools.models import Entry, Membership, MembershipStatus, Pool
from hashmark.pools.roster import reactivate_membership
from hashmark.realtime.publisher import publish_pool_changes, publish_user_changes
from hashmark.standings.scoring import refresh_pools


async def get_membership(session: AsyncSession, *, pool: Pool, user_id: UUID) -> Membership:
    membership = await session.get(Membership, (pool.id, user_id))
    if membership is None:
        raise NotFoundError(
            "member_not_found", "Member not found", f"poolId={pool.id} has no userId={user_id}"
        )
    return membership


async def list_member_entries(session: AsyncSession, *, membership: Membership) -> Sequence[Entry]:
    statement = select(Entry).where(
        Entry.pool_id == membership.pool_id, Entry.user_id == membership.user_id
    )
    return (await session.exec(statement)).all()


async def end_membership(
    session: AsyncSession, *, access: PoolAccess, user_id: UUID, status: MembershipStatus
) -> None:
    """Remove a member, or let one leave, and hide their entries with them."""
    pool = access.pool
    if user_id == pool.commissioner_id:
        raise ConflictError(
            "commissioner_must_reassign",
            "Make another member the commissioner before you leave",
            f"userId={user_id} is the commissioner of poolId={pool.id}",
        )
    membership = await get_membership(session, pool=pool, user_id=user_id)
    if membership.status is not MembershipStatus.ACTIVE:
        return
    membership.status = status
    schedule = await load_pool_schedule(session, pool=pool, now=access.now)
    for entry in await list_member_entries(session, membership=membership):
        if not entry.is_removed:
            hide_entry(entry, schedule, is_with_member=True)
    has_left = status is MembershipStatus.LEFT
    action = AuditAction.MEMBER_LEFT if has_left else AuditAction.MEMBER_REMOVED
    record_audit_event(session, access, action, member_id=user_id)
    await refresh_pools(session, pools=[pool], now=access.now)
    await publish_user_changes(session, user_ids=[user_id])


async def restore_member(session: AsyncSession, *, access: PoolAccess, user_id: UUID) -> None:
    membership = await get_membership(session, pool=access.pool, user_id=user_id)
    if membership.status is MembershipStatus.ACTIVE:
        return
    if membership.status is MembershipStatus.LEFT:
        raise ConflictError(
            "member_left",
            "This member chose to leave. They can come back with the invite code.",
            f"userId={user_id} has status=left; only a removed member can be restored",
        )
    entries = await list_member_entries(session, membership=membership)
    hidden_entries = [entry for entry in entries if entry.is_removed_with_member]
    await require_restore_allowance(
        session, pool=access.pool, user_id=user_id, entries=hidden_entries
    )
    await reactivate_membership(session, membership=membership)
    record_audit_event(session, access, AuditAction.MEMBER_RESTORED, member_id=user_id)
    await refresh_pools(session, pools=[access.pool], now=access.now)
    await publish_user_changes(session, user_ids=[user_id])


async def reassign_commissioner(
    session: AsyncSession, *, access: PoolAccess, user_id: UUID
) -> None:
    if user_id == access.pool.commissioner_id:
        return
    membership = await get_membership(session, pool=access.pool, user_id=user_id)
    if membership.status is not MembershipStatus.ACTIVE:
        raise ConflictError(
            "member_not_active",
            "Only a current member can be the commissioner",
            f"userId={user_id} has status={membership.status}",
        )
    access.pool.commissioner_id = user_id
    record_audit_event(session, access, AuditAction.COMMISSIONER_CHANGED, member_id=user_id)
    draft = NotificationDraft(
        pool=access.pool,
        kind=NotificationKind.COMMISSIONER_ROLE,
        body="You're now this pool's commissioner.",
        user_ids={user_id},
    )
    await enqueue_notifications(session, drafts=[draft], now=access.now)
    await publish_pool_changes(session, pools=[access.pool])
