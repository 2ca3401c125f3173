"""Controls who can join a pool. Callers hold the pool's lock."""

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.pools.access import PoolAccess
from hashmark.pools.invite_codes import generate_invite_code
from hashmark.realtime.publisher import publish_pool_changes

JOINING_LABELS = {True: "Open", False: "Closed"}


async def replace_invite_code(session: AsyncSession, *, access: PoolAccess) -> None:
    pool, old_code = access.pool, access.pool.invite_code
    pool.invite_code = await generate_invite_code(session)
    record_audit_event(
        session,
        access,
        AuditAction.INVITE_CODE_REPLACED,
        old_value=old_code,
        new_value=pool.invite_code,
    )
    await publish_pool_changes(session, pools=[pool])


async def set_joining(session: AsyncSession, *, access: PoolAccess, is_open: bool) -> None:
    if is_open == access.pool.is_joining_open:
        return
    access.pool.is_joining_open = is_open
    record_audit_event(
        session,
        access,
        AuditAction.SETTING_CHANGED,
        subject="Joining",
        old_value=JOINING_LABELS[not is_open],
        new_value=JOINING_LABELS[is_open],
    )
    await publish_pool_changes(session, pools=[access.pool])
