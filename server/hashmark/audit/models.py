from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger
from sqlmodel import Field, Index

from hashmark.core.tables import Table, build_enum_type


class AuditAction(StrEnum):
    POOL_CREATED = "poolCreated"
    POOL_RENEWED = "poolRenewed"
    SETTING_CHANGED = "settingChanged"
    INVITE_CODE_REPLACED = "inviteCodeReplaced"
    COMMISSIONER_CHANGED = "commissionerChanged"
    MEMBER_REMOVED = "memberRemoved"
    MEMBER_RESTORED = "memberRestored"
    MEMBER_LEFT = "memberLeft"
    ENTRY_ADDED = "entryAdded"
    ENTRY_ASSIGNED = "entryAssigned"
    ENTRY_RENAMED = "entryRenamed"
    ENTRY_REMOVED = "entryRemoved"
    ENTRY_RESTORED = "entryRestored"
    ENTRY_MARKED_ELIMINATED = "entryMarkedEliminated"
    ENTRY_MARKED_ACTIVE = "entryMarkedActive"
    PICKS_ENTERED = "picksEntered"
    SPREAD_SET = "spreadSet"
    SPREAD_RESET = "spreadReset"
    RESULT_SET = "resultSet"
    RESULT_CLEARED = "resultCleared"
    STANDINGS_RECALCULATED = "standingsRecalculated"
    ADJUSTMENT_ADDED = "adjustmentAdded"
    ADJUSTMENT_REMOVED = "adjustmentRemoved"
    GRID_LOCKED = "gridLocked"
    GRID_UNLOCKED = "gridUnlocked"
    DIGITS_DRAWN = "digitsDrawn"
    SQUARE_CLAIMED = "squareClaimed"
    SQUARE_UNCLAIMED = "squareUnclaimed"
    GAME_ADDED = "gameAdded"
    GAME_CHANGED = "gameChanged"
    GAME_DELETED = "gameDeleted"
    TEAM_RENAMED = "teamRenamed"
    PLAYER_ADDED = "playerAdded"
    PLAYER_CHANGED = "playerChanged"
    PLAYER_DELETED = "playerDeleted"
    FILE_IMPORTED = "fileImported"
    MESSAGE_SENT = "messageSent"
    REMINDER_SENT = "reminderSent"


class AuditEvent(Table, table=True):
    """A change to a pool. Every member can read it, so it never holds a pick.

    People and entries are referenced by id, so that deleting an account anonymizes them.
    """

    __tablename__ = "audit_events"
    __table_args__ = (Index(None, "pool_id", "id"),)

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    pool_id: UUID = Field(foreign_key="pools.id", ondelete="CASCADE")
    actor_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    action: AuditAction = Field(sa_type=build_enum_type(AuditAction))
    member_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    entry_id: UUID | None = Field(foreign_key="entries.id", ondelete="SET NULL", index=True)
    subject: str | None
    """What changed, in members' words, such as "KC @ BUF" or "Pick visibility"."""
    old_value: str | None
    new_value: str | None
    created_at: datetime
