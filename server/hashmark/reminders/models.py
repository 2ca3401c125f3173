from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from hashmark.core.tables import Table


class ReminderCheck(Table, table=True):
    """What the reminder job last saw of a pool, so that it repeats no work.

    These rows only save time. The notifications themselves record what was sent.
    """

    __tablename__ = "reminder_checks"

    pool_id: UUID = Field(foreign_key="pools.id", ondelete="CASCADE", primary_key=True)
    pool_version: int
    next_check_at: datetime
    """The pool's games are read again at this time, or once its version changes."""
    fingerprint: str
    """The pool's picks are read again once this changes."""
