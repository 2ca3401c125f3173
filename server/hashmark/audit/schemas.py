from datetime import datetime
from enum import StrEnum

from hashmark.audit.models import AuditAction
from hashmark.core.schemas import ApiModel


class ActivityCategory(StrEnum):
    MEMBERS = "members"
    SETTINGS = "settings"
    SPREADS = "spreads"
    RESULTS = "results"
    STANDINGS = "standings"
    BOX = "box"
    SCHEDULE = "schedule"
    MESSAGES = "messages"


class ActivityPublic(ApiModel):
    id: str
    action: AuditAction
    category: ActivityCategory
    actor_name: str
    summary: str
    """Completes a sentence that starts with `actorName`, such as "removed Wen from the pool"."""
    subject: str | None
    old_value: str | None
    new_value: str | None
    created_at: datetime
