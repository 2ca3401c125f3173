from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction, AuditEvent
from hashmark.pools.access import PoolAccess


def record_audit_event(
    session: AsyncSession,
    access: PoolAccess,
    action: AuditAction,
    *,
    subject: str | None = None,
    old_value: str | None = None,
    new_value: str | None = None,
    member_id: UUID | None = None,
    entry_id: UUID | None = None,
) -> None:
    session.add(
        AuditEvent(
            pool_id=access.pool.id,
            actor_id=access.user.id,
            action=action,
            member_id=member_id,
            entry_id=entry_id,
            subject=subject,
            old_value=old_value,
            new_value=new_value,
            created_at=access.now,
        )
    )
