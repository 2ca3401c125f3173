from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from hashmark.core.tables import Table


class RateLimitAttempt(Table, table=True):
    """One attempt that counts against a rate limit until `expires_at`."""

    __tablename__ = "rate_limit_attempts"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    key: bytes = Field(index=True)
    """A keyed hash of the limit's name and subject, so that no address is stored."""
    expires_at: datetime
