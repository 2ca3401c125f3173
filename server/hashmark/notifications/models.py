from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger
from sqlmodel import Field, Index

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


class Notification(Table, table=True):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "id"),)

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    pool_id: UUID = Field(foreign_key="pools.id", ondelete="CASCADE", index=True)
    kind: NotificationKind = Field(sa_type=build_enum_type(NotificationKind))
    title: str
    body: str
    week: int | None
    invite_code: str | None
    """For a renewal: the code of the new pool."""
    created_at: datetime
    expires_at: datetime | None
    """No push goes out at or after this time."""
    read_at: datetime | None = None
