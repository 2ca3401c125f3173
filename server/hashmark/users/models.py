from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from hashmark.core.tables import Table

ANONYMOUS_NAME = "Former member"
"""What members see in place of a person whose account is deleted."""
UNNAMED_USER_NAME = "New member"


class User(Table, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    display_name: str | None = None
    created_at: datetime
    is_early_reminder_enabled: bool = True
    is_final_reminder_enabled: bool = True
    is_results_push_enabled: bool = True
    is_message_push_enabled: bool = True

    @property
    def public_name(self) -> str:
        """What other members see. It never falls back to the e-mail address."""
        return self.display_name or UNNAMED_USER_NAME
