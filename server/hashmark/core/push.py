"""What the outbox and the push senders exchange."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Protocol


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True, kw_only=True)
class PushMessage:
    platform: DevicePlatform
    device_token: str = field(repr=False)
    collapse_id: str
    """A device shows one notification per id, however often it is delivered."""
    title: str
    body: str
    data: dict[str, str | int | None]
    expires_at: datetime


class PushOutcome(StrEnum):
    DELIVERED = "delivered"
    RETRYABLE = "retryable"
    REJECTED = "rejected"
    UNREGISTERED = "unregistered"
    """The device token is no longer valid and must be deleted."""


@dataclass(frozen=True)
class PushResult:
    outcome: PushOutcome
    min_retry_delay: timedelta = timedelta(0)


class PushSender(Protocol):
    async def send_push(self, message: PushMessage) -> PushResult: ...

    async def close(self) -> None: ...
