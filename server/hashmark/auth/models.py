from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from hashmark.core.tables import Table


class UserSession(Table, table=True):
    """A token names one of these rows, so deleting the row revokes the token."""

    __tablename__ = "user_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    created_at: datetime
