"""The notifications that a user reads in the app."""

from datetime import datetime, timedelta

from sqlmodel import col, delete, exists, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import open_transaction
from hashmark.core.dependencies import Pagination, Runtime
from hashmark.core.errors import NotFoundError
from hashmark.formats.types import FormatKey
from hashmark.notifications.models import Notification
from hashmark.notifications.schemas import NotificationPage, NotificationPublic
from hashmark.pools.models import Membership, MembershipStatus, Pool
from hashmark.users.models import User

RETENTION_PERIOD = timedelta(days=60)
PRUNE_BATCH_SIZE = 10_000

IS_RECIPIENT_ACTIVE = (
    exists()
    .where(
        col(Membership.pool_id) == Notification.pool_id,
        col(Membership.user_id) == Notification.user_id,
        col(Membership.status) == MembershipStatus.ACTIVE,
    )
    .correlate(Notification)
)


def build_notification_public(
    notification: Notification, pool_format: FormatKey
) -> NotificationPublic:
    return NotificationPublic(
        id=str(notification.id),
        pool_id=notification.pool_id,
        pool_format=pool_format,
        kind=notification.kind,
        title=notification.title,
        body=notification.body,
        week=notification.week,
        invite_code=notification.invite_code,
        created_at=notification.created_at,
        is_read=notification.read_at is not None,
    )


async def list_user_notifications(
    session: AsyncSession, *, user: User, pagination: Pagination
) -> NotificationPage:
    is_visible = (col(Notification.user_id) == user.id) & IS_RECIPIENT_ACTIVE
    counts = select(func.count(), func.count(col(Notification.read_at))).where(is_visible)
    total_count, read_count = (await session.exec(counts)).one()
    rows = await session.exec(
        select(Notification, col(Pool.format))
        .join(Pool)
        .where(is_visible)
        .order_by(col(Notification.id).desc())
        .offset(pagination.offset)
        .limit(pagination.limit)
    )
    return NotificationPage(
        items=[build_notification_public(*row) for row in rows],
        total_count=total_count,
        unread_count=total_count - read_count,
    )


async def mark_one_read(
    session: AsyncSession, *, user: User, notification_id: int, now: datetime
) -> None:
    notification = await session.get(Notification, notification_id)
    if notification is None or notification.user_id != user.id:
        raise NotFoundError(
            "notification_not_found",
            "Notification not found",
            f"Caller has no notification with notificationId={notification_id}",
        )
    notification.read_at = notification.read_at or now


async def mark_all_read(session: AsyncSession, *, user: User, now: datetime) -> None:
    await session.exec(
        update(Notification)
        .where(col(Notification.user_id) == user.id, col(Notification.read_at).is_(None))
        .values(read_at=now)
    )


async def prune_notifications(runtime: Runtime) -> None:
    old_ids = (
        select(Notification.id)
        .where(Notification.created_at < runtime.get_time() - RETENTION_PERIOD)
        .limit(PRUNE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while True:
        async with open_transaction(runtime.engine) as session:
            result = await session.exec(
                delete(Notification).where(col(Notification.id).in_(old_ids))
            )
        if result.rowcount < PRUNE_BATCH_SIZE:
            return
