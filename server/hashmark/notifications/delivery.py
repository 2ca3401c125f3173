"""Sends the outbox's pushes, at least once each.

A claim is a lease that commits before the provider is called. So a slow provider holds no
transaction, and the pushes of a worker that dies are claimed again when their lease ends.
"""

import asyncio
import logging
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from sqlmodel import col, delete, select, tuple_, update
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import open_transaction
from hashmark.core.dependencies import Runtime
from hashmark.core.push import PushMessage, PushOutcome, PushResult
from hashmark.notifications.inbox import IS_RECIPIENT_ACTIVE
from hashmark.notifications.models import Device, Notification, PushDelivery

BATCH_SIZE = 100
SEND_TIMEOUT_SECONDS = 30
LEASE_DURATION = timedelta(minutes=2)
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 8

logger = logging.getLogger(__name__)


class ClaimedPush(NamedTuple):
    delivery: PushDelivery
    notification: Notification | None
    device: Device | None


async def claim_pushes(session: AsyncSession, *, now: datetime) -> list[ClaimedPush]:
    due_ids = (
        select(PushDelivery.id)
        .where(PushDelivery.next_attempt_at <= now)
        .order_by(col(PushDelivery.next_attempt_at))
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    is_claimed = col(PushDelivery.id).in_((await session.exec(due_ids)).all())
    await session.exec(
        update(PushDelivery)
        .where(is_claimed)
        .values(attempt_count=PushDelivery.attempt_count + 1, next_attempt_at=now + LEASE_DURATION)
    )
    is_deliverable = (col(Notification.id) == PushDelivery.notification_id) & IS_RECIPIENT_ACTIVE
    statement = (
        select(PushDelivery, Notification, Device)
        .select_from(PushDelivery)
        .outerjoin(Notification, is_deliverable)
        .outerjoin(Device, col(Device.id) == PushDelivery.device_id)
        .where(is_claimed)
        .order_by(col(PushDelivery.notification_id))
    )
    return [ClaimedPush(*row) for row in await session.exec(statement)]


def build_push_message(notification: Notification, device: Device) -> PushMessage:
    return PushMessage(
        platform=device.platform,
        device_token=device.token,
        collapse_id=str(notification.id),
        title=notification.title,
        body=notification.body,
        data={
            "notificationId": str(notification.id),
            "poolId": str(notification.pool_id),
            "week": notification.week,
            "kind": notification.kind,
            "inviteCode": notification.invite_code,
        },
        expires_at=notification.expires_at,
    )


async def send_claimed_push(runtime: Runtime, push: ClaimedPush) -> PushResult:
    delivery, notification, device = push
    if notification is None or device is None or runtime.get_time() >= notification.expires_at:
        return PushResult(PushOutcome.REJECTED)
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            result = await runtime.services.push_sender.send_push(
                build_push_message(notification, device)
            )
    except Exception as error:
        # The error's text is left out because it can hold the URL, and so the device token.
        logger.warning("Push delivery_id=%s failed with %s", delivery.id, type(error).__name__)
        result = PushResult(PushOutcome.RETRYABLE)
    if result.outcome is PushOutcome.RETRYABLE and delivery.attempt_count >= MAX_ATTEMPT_COUNT:
        logger.error("Dropped push delivery_id=%s at attempt %s", delivery.id, MAX_ATTEMPT_COUNT)
        return PushResult(PushOutcome.REJECTED)
    return result


async def record_results(
    session: AsyncSession,
    *,
    pushes: Sequence[ClaimedPush],
    results: Sequence[PushResult],
    now: datetime,
) -> None:
    finished_ids = []
    unregistered_devices = []
    for (delivery, _, device), result in zip(pushes, results, strict=True):
        if result.outcome is PushOutcome.RETRYABLE:
            backoff = FIRST_RETRY_DELAY * 2 ** (delivery.attempt_count - 1)
            await session.exec(
                update(PushDelivery)
                .where(col(PushDelivery.id) == delivery.id)
                .values(next_attempt_at=now + max(backoff, result.min_retry_delay))
            )
        else:
            finished_ids.append(delivery.id)
        if result.outcome is PushOutcome.UNREGISTERED and device is not None:
            unregistered_devices.append((device.id, device.token))
    await session.exec(delete(PushDelivery).where(col(PushDelivery.id).in_(finished_ids)))
    if unregistered_devices:
        # A device that registered a new token during the send is kept.
        device_key = tuple_(col(Device.id), col(Device.token))
        await session.exec(delete(Device).where(device_key.in_(unregistered_devices)))


async def deliver_pushes(runtime: Runtime) -> None:
    while True:
        async with open_transaction(runtime.engine) as session:
            pushes = await claim_pushes(session, now=runtime.get_time())
        if not pushes:
            return
        results = await asyncio.gather(*(send_claimed_push(runtime, push) for push in pushes))
        async with open_transaction(runtime.engine) as session:
            await record_results(session, pushes=pushes, results=results, now=runtime.get_time())
