"""Sends the outbox's pushes, at least once each."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlmodel import col, delete, tuple_, update
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import is_any_of, open_transaction
from hashmark.core.dependencies import Runtime
from hashmark.core.push import PushOutcome, PushResult
from hashmark.notifications.claims import ClaimedPush, claim_pushes
from hashmark.notifications.models import Device, PushDelivery

SEND_TIMEOUT_SECONDS = 30
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 8

logger = logging.getLogger(__name__)


async def send_claimed_push(runtime: Runtime, push: ClaimedPush) -> PushResult:
    delivery_id, attempt_count, _, message = push
    if message is None or runtime.get_time() >= message.expires_at:
        return PushResult(PushOutcome.REJECTED)
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            result = await runtime.services.push_sender.send_push(message)
    except Exception as error:
        # The error's text is left out because it can hold the URL, and so the device token.
        logger.warning("Push delivery_id=%s failed with %s", delivery_id, type(error).__name__)
        result = PushResult(PushOutcome.RETRYABLE)
    if result.outcome is PushOutcome.RETRYABLE and attempt_count >= MAX_ATTEMPT_COUNT:
        logger.error("Dropped push delivery_id=%s at attempt %s", delivery_id, MAX_ATTEMPT_COUNT)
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
    for push, result in zip(pushes, results, strict=True):
        if result.outcome is PushOutcome.RETRYABLE:
            backoff = FIRST_RETRY_DELAY * 2 ** (push.attempt_count - 1)
            await session.exec(
                update(PushDelivery)
                .where(col(PushDelivery.id) == push.delivery_id)
                .values(next_attempt_at=now + max(backoff, result.min_retry_delay))
            )
        else:
            finished_ids.append(push.delivery_id)
        if result.outcome is PushOutcome.UNREGISTERED and push.message is not None:
            unregistered_devices.append((push.device_id, push.message.device_token))
    if finished_ids:
        await session.exec(
            delete(PushDelivery).where(is_any_of(col(PushDelivery.id), finished_ids))
        )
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
