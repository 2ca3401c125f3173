from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Integer, Uuid
from sqlmodel import CheckConstraint, Field, Index

from hashmark.core.tables import Table, build_enum_type
from hashmark.formats.base import PoolFormat
from hashmark.formats.registry import FORMATS
from hashmark.formats.types import FormatKey


class LockRule(StrEnum):
    PER_GAME = "perGame"
    WEEK_START = "weekStart"


class Visibility(StrEnum):
    AFTER_LOCK = "afterLock"
    ALWAYS = "always"
    NEVER = "never"


class MembershipStatus(StrEnum):
    ACTIVE = "active"
    LEFT = "left"
    REMOVED = "removed"


class Pool(Table, table=True):
    __tablename__ = "pools"
    __table_args__ = (
        CheckConstraint("max_entries BETWEEN 1 AND 5", name="max_entries_range"),
        CheckConstraint("start_week <= end_week", name="week_order"),
        CheckConstraint("format = 'box' OR box_game_id IS NULL", name="box_game_format"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    format: FormatKey = Field(sa_type=build_enum_type(FormatKey))
    schedule_id: UUID = Field(foreign_key="schedules.id", index=True)
    commissioner_id: UUID = Field(foreign_key="users.id", index=True)
    invite_code: str = Field(unique=True)
    is_joining_open: bool = True
    created_at: datetime

    lock_rule: LockRule = Field(sa_type=build_enum_type(LockRule))
    visibility: Visibility = Field(sa_type=build_enum_type(Visibility))
    max_entries: int
    start_week: int | None
    end_week: int | None
    """None leaves that end open, so that the pool takes in weeks that are loaded later."""
    includes_playoffs: bool
    """Whether an open end takes in playoff weeks too."""
    against_spread: bool
    td_picks_per_week: int
    box_squares_per_member: int
    box_game_id: UUID | None = Field(foreign_key="games.id")
    box_includes_overtime: bool
    note: str
    early_reminder_hours: int
    final_reminder_hours: int
    allows_proxy_picks: bool
    has_weekly_tiebreak: bool
    auto_pick_week_limit: int
    has_projections: bool
    has_quick_picks: bool

    version: int = 0
    """Incremented by every change that members can see, except a saved pick."""
    member_count: int = 0
    entry_count: int = 0
    active_entry_count: int = 0
    next_lock_at: datetime | None = Field(default=None, index=True)
    """The first lock that scoring has not processed yet."""
    scored_weeks: list[int] = Field(default_factory=list, sa_type=ARRAY(Integer))
    """The weeks that have rows in `week_totals`: one for every entry."""
    announced_periods: list[int] = Field(default_factory=list, sa_type=ARRAY(Integer))
    """The weeks, or Box quarters, for which "Results posted" has gone out."""
    auto_picked_game_ids: list[UUID] = Field(default_factory=list, sa_type=ARRAY(Uuid))
    """The locked games that auto-pick has processed."""

    @property
    def is_being_created(self) -> bool:
        return self.version == 0

    @property
    def rules(self) -> PoolFormat:
        return FORMATS[self.format]


class Membership(Table, table=True):
    __tablename__ = "memberships"

    pool_id: UUID = Field(foreign_key="pools.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True)
    status: MembershipStatus = Field(
        default=MembershipStatus.ACTIVE, sa_type=build_enum_type(MembershipStatus)
    )
    joined_at: datetime


class Entry(Table, table=True):
    __tablename__ = "entries"
    __table_args__ = (Index(None, "pool_id", "sequence_number", unique=True),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    pool_id: UUID = Field(foreign_key="pools.id", ondelete="CASCADE")
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    """None for a managed entry, and after the owner's account is deleted."""
    name: str
    is_managed: bool = False
    created_at: datetime
    sequence_number: int
    """The order of creation within the pool: the last tiebreak."""

    is_removed: bool = False
    is_removed_with_member: bool = False
    """Whether restoring the membership restores this entry."""
    last_counted_week: int | None = None
    """For a removed entry, the last week of the Survivor replay that it takes part in."""

    marked_eliminated_week: int | None = None
    forgiven_through_week: int | None = None

    # Scoring derives the rest from picks, results and the two marks above.
    eliminated_week: int | None = None
    previous_eliminated_week: int | None = None
    """`eliminated_week` before its latest change. An earlier week means a corrected result."""
    elimination_sort_key: int | None = None
    """Among eliminated entries, a higher key ranks first."""
    revived_week: int | None = None
    is_sole_survivor: bool = False

    @property
    def is_eliminated(self) -> bool:
        return self.eliminated_week is not None

    @property
    def is_marked_eliminated(self) -> bool:
        return self.marked_eliminated_week is not None

    @property
    def owner_id(self) -> UUID:
        """The unit that per-member limits apply to. An entry without an account is its own."""
        return self.user_id or self.id
