"""Leases due pushes from the outbox.

A lease commits before the provider is called. So a slow provider holds no transaction, and the
pushes of a worker that dies are claimed again when their lease ends.
"""

from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row, inspect, select, text
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql, is_any_of
from hashmark.core.push import PushMessage
from hashmark.notifications.inbox import IS_RECIPIENT_ACTIVE
from hashmark.notifications.models import Device, Notification, PushDelivery

BATCH_SIZE = 100
LEASE_DURATION = timedelta(minutes=2)

LEASE_DELIVERIES = text("""
    UPDATE push_deliveries SET attempt_count = attempt_count + 1, next_attempt_at = :lease_end
    WHERE id = ANY(ARRAY(
        SELECT id FROM push_deliveries WHERE next_attempt_at <= :now
        ORDER BY next_attempt_at LIMIT :batch_size FOR UPDATE SKIP LOCKED
    ))
    RETURNING id, attempt_count, device_id, notification_id
""")
# Columns, because whole rows would take most of a worker's time when a week ends.
SELECT_MESSAGES = (
    select(
        col(PushDelivery.id).label("delivery_id"),
        *inspect(Notification).columns,
        col(Device.platform),
        col(Device.token),
    )
    .join(Notification, col(Notification.id) == PushDelivery.notification_id)
    .join(Device, col(Device.id) == PushDelivery.device_id)
    .where(IS_RECIPIENT_ACTIVE)
)


class ClaimedPush(NamedTuple):
    delivery_id: int
    attempt_count: int
    device_id: UUID
    message: PushMessage | None
    """None once the notification, the device or the recipient's membership is gone."""


def build_push_message(row: Row[Any]) -> PushMessage:
    return PushMessage(
        platform=row.platform,
        device_token=row.token,
        collapse_id=str(row.id),
        title=row.title,
        body=row.body,
        data={
            "notificationId": str(row.id),
            "poolId": str(row.pool_id),
            "week": row.week,
            "kind": row.kind,
            "inviteCode": row.invite_code,
        },
        expires_at=row.expires_at,
    )


async def claim_pushes(session: AsyncSession, *, now: datetime) -> list[ClaimedPush]:
    result = await execute_sql(
        session, LEASE_DELIVERIES, now=now, lease_end=now + LEASE_DURATION, batch_size=BATCH_SIZE
    )
    leases = sorted(result.all(), key=lambda lease: lease.notification_id)
    if not leases:
        return []
    connection = await session.connection()
    is_leased = is_any_of(col(PushDelivery.id), [lease.id for lease in leases])
    rows = await connection.execute(SELECT_MESSAGES.where(is_leased))
    messages = {row.delivery_id: build_push_message(row) for row in rows.all()}
    return [
        ClaimedPush(lease.id, lease.attempt_count, lease.device_id, messages.get(lease.id))
        for lease in leases
    ]
