from datetime import datetime
from uuid import UUID

from hashmark.core.schemas import ApiModel, ShortName
from hashmark.pools.models import MembershipStatus


class MemberEntryPublic(ApiModel):
    id: UUID
    name: str
    is_managed: bool
    is_removed: bool
    eliminated_week: int | None
    is_marked_eliminated: bool


class MemberPublic(ApiModel):
    """A member, or an entry that belongs to no account."""

    id: UUID
    """The user's id; the entry's id when `hasAccount` is false."""
    has_account: bool
    name: str
    status: MembershipStatus
    is_commissioner: bool
    joined_at: datetime
    entries: list[MemberEntryPublic]


class EntryUpdate(ApiModel):
    name: ShortName


class CommissionerUpdate(ApiModel):
    user_id: UUID


class ManagedEntryCreate(ApiModel):
    name: ShortName


class EntryOwnerUpdate(ApiModel):
    user_id: UUID
