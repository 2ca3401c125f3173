from datetime import datetime
from uuid import UUID

from pydantic import Field

from hashmark.core.push import DevicePlatform
from hashmark.core.schemas import ApiModel, Page
from hashmark.formats.types import FormatKey
from hashmark.notifications.models import NotificationKind


class DeviceUpdate(ApiModel):
    # An APNs token becomes a URL path segment, so no other character is accepted.
    token: str = Field(max_length=1024, pattern=r"^[A-Za-z0-9_:-]+$")
    platform: DevicePlatform


class NotificationPublic(ApiModel):
    id: str
    pool_id: UUID
    pool_format: FormatKey
    kind: NotificationKind
    title: str
    body: str
    week: int | None
    invite_code: str | None
    created_at: datetime
    is_read: bool


class NotificationPage(Page[NotificationPublic]):
    unread_count: int
