from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.core.dependencies import Pagination
from hashmark.core.schemas import Page
from hashmark.messages.models import PoolMessage
from hashmark.messages.schemas import MessagePublic
from hashmark.notifications.models import NotificationKind
from hashmark.notifications.outbox import NotificationDraft, enqueue_notifications
from hashmark.pools.access import PoolAccess
from hashmark.pools.models import Membership, Pool
from hashmark.realtime.publisher import publish_pool_changes
from hashmark.users.models import ANONYMOUS_NAME, User


def build_message_public(message: PoolMessage, author: User | None) -> MessagePublic:
    return MessagePublic(
        id=str(message.id),
        author_name=author.public_name if author else ANONYMOUS_NAME,
        body=message.body,
        created_at=message.created_at,
    )


async def list_pool_messages(
    session: AsyncSession, *, pool: Pool, pagination: Pagination
) -> Page[MessagePublic]:
    is_in_pool = col(PoolMessage.pool_id) == pool.id
    total_count = (await session.exec(select(func.count()).where(is_in_pool))).one()
    rows = await session.exec(
        select(PoolMessage, User)
        .outerjoin(User)
        .where(is_in_pool)
        .order_by(col(PoolMessage.id).desc())
        .offset(pagination.offset)
        .limit(pagination.limit)
    )
    return Page(items=[build_message_public(*row) for row in rows], total_count=total_count)


async def post_pool_message(
    session: AsyncSession, *, access: PoolAccess, body: str
) -> MessagePublic:
    pool, author = access.pool, access.user
    message = PoolMessage(pool_id=pool.id, author_id=author.id, body=body, created_at=access.now)
    session.add(message)
    record_audit_event(session, access, AuditAction.MESSAGE_SENT)
    other_user_ids = await session.exec(
        select(Membership.user_id).where(
            Membership.pool_id == pool.id, Membership.user_id != author.id
        )
    )
    draft = NotificationDraft(
        pool=pool, kind=NotificationKind.MESSAGE, body=body, user_ids=other_user_ids.all()
    )
    await enqueue_notifications(session, drafts=[draft], now=access.now)
    await publish_pool_changes(session, pools=[pool])
    return build_message_public(message, author)
