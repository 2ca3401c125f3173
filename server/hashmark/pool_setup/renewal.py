from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.notifications.models import NotificationKind
from hashmark.notifications.outbox import NotificationDraft, enqueue_notifications
from hashmark.pools.access import PoolAccess, get_member_pool
from hashmark.pools.roster import list_member_ids


async def announce_renewal(session: AsyncSession, *, access: PoolAccess, old_pool_id: UUID) -> None:
    """Invite the members of one of the caller's pools to the new pool of `access`."""
    new_pool, user = access.pool, access.user
    old_pool = await get_member_pool(session, pool_id=old_pool_id, user=user)
    old_access = PoolAccess(old_pool, user, access.now)
    old_access.require_commissioner()
    record_audit_event(session, old_access, AuditAction.POOL_RENEWED, new_value=new_pool.name)
    draft = NotificationDraft(
        pool=old_pool,
        kind=NotificationKind.RENEWAL,
        body=f"You're invited to the next pool: {new_pool.name} ({new_pool.rules.label}).",
        user_ids=set(await list_member_ids(session, pool=old_pool)) - {user.id},
        invite_code=new_pool.invite_code,
    )
    await enqueue_notifications(session, drafts=[draft], now=access.now)
