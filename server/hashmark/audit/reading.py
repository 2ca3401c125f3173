from sqlalchemy.orm import aliased
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.descriptions import CATEGORIES, SUMMARIES_BY_CATEGORY
from hashmark.audit.models import AuditEvent
from hashmark.audit.schemas import ActivityCategory, ActivityPublic
from hashmark.core.dependencies import Pagination
from hashmark.core.schemas import Page
from hashmark.pools.models import Entry, Pool
from hashmark.users.models import ANONYMOUS_NAME, User


def get_public_name(user: User | None) -> str:
    return user.public_name if user else ANONYMOUS_NAME


def build_activity_public(
    event: AuditEvent, actor: User | None, member: User | None, entry_name: str | None
) -> ActivityPublic:
    category = CATEGORIES[event.action]
    summary = SUMMARIES_BY_CATEGORY[category][event.action].format(
        member=get_public_name(member), entry=entry_name or ANONYMOUS_NAME
    )
    return ActivityPublic(
        id=str(event.id),
        action=event.action,
        category=category,
        actor_name=get_public_name(actor),
        summary=summary,
        subject=event.subject,
        old_value=event.old_value,
        new_value=event.new_value,
        created_at=event.created_at,
    )


async def list_audit_events(
    session: AsyncSession, *, pool: Pool, category: ActivityCategory | None, pagination: Pagination
) -> Page[ActivityPublic]:
    is_listed = col(AuditEvent.pool_id) == pool.id
    if category is not None:
        is_listed &= col(AuditEvent.action).in_(SUMMARIES_BY_CATEGORY[category])
    total_count = (await session.exec(select(func.count()).where(is_listed))).one()
    actor, member = aliased(User), aliased(User)
    rows = await session.exec(
        select(AuditEvent, actor, member, Entry.name)
        .outerjoin(actor, col(actor.id) == AuditEvent.actor_id)
        .outerjoin(member, col(member.id) == AuditEvent.member_id)
        .outerjoin(Entry, col(Entry.id) == AuditEvent.entry_id)
        .where(is_listed)
        .order_by(col(AuditEvent.id).desc())
        .limit(pagination.limit)
        .offset(pagination.offset)
    )
    return Page(items=[build_activity_public(*row) for row in rows], total_count=total_count)
