from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field, Index

from hashmark.core.push import DevicePlatform
from hashmark.core.tables import Table, build_enum_type


class NotificationKind(StrEnum):
    EARLY_REMINDER = "earlyReminder"
    FINAL_REMINDER = "finalReminder"
    COMMISSIONER_REMINDER = "commissionerReminder"
    RESULTS = "results"
    MESSAGE = "message"
    SPREAD_CHANGE = "spreadChange"
    PROXY_PICKS = "proxyPicks"
    RENEWAL = "renewal"
    COMMISSIONER_ROLE = "commissionerRole"


class Notification(Table, table=True):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "id"), Index(None, "pool_id", "created_at"))

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    pool_id: UUID = Field(foreign_key="pools.id", ondelete="CASCADE")
    kind: NotificationKind = Field(sa_type=build_enum_type(NotificationKind))
    title: str
    body: str
    week: int | None
    invite_code: str | None
    """For a renewal: the code of the new pool."""
    created_at: datetime
    expires_at: datetime
    """No push goes out at or after this time."""
    read_at: datetime | None = None


class Device(Table, table=True):
    """The push token of one signed-in app. Revoking the session deletes it."""

    __tablename__ = "devices"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    session_id: UUID = Field(foreign_key="user_sessions.id", ondelete="CASCADE", unique=True)
    token: str = Field(unique=True)
    platform: DevicePlatform = Field(sa_type=build_enum_type(DevicePlatform))


class PushDelivery(Table, table=True):
    """The outbox: a push that has yet to be sent to one device.

    It has no foreign keys, so that a scoring transaction neither checks nor locks devices.
    Delivery discards a row whose notification or device is gone.
    """

    __tablename__ = "push_deliveries"

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    notification_id: int = Field(sa_type=BigInteger)
    device_id: UUID
    attempt_count: int
    next_attempt_at: datetime = Field(index=True)
    """While a worker is sending the push, the end of its lease."""
