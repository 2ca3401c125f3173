from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field

from hashmark.core.tables import Table


class UserSession(Table, table=True):
    """A token names one of these rows, so deleting the row revokes the token."""

    __tablename__ = "user_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    created_at: datetime


class SignInCode(Table, table=True):
    """Only an address's newest row is valid. Address and code are stored as keyed hashes."""

    __tablename__ = "sign_in_codes"

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    email_hash: bytes = Field(index=True)
    code_hash: bytes
    expires_at: datetime
    failed_attempt_count: int = 0
