from typing import Annotated
from uuid import UUID

from pydantic import Field

from hashmark.core.schemas import ApiModel, MultilineText, SingleLineText, WeekNumber
from hashmark.pools.models import LockRule, Visibility

PoolName = Annotated[SingleLineText, Field(min_length=1, max_length=60)]
ReminderHours = Annotated[int, Field(ge=1, le=72)]


class PoolSettings(ApiModel):
    """A pool's settings, with their ranges and defaults."""

    lock_rule: LockRule = LockRule.PER_GAME
    visibility: Visibility = Visibility.AFTER_LOCK
    max_entries: int = Field(default=1, ge=1, le=5)
    start_week: WeekNumber | None = None
    end_week: WeekNumber | None = None
    against_spread: bool = False
    td_picks_per_week: int = Field(default=3, ge=1, le=10)
    box_squares_per_member: int = Field(default=10, ge=1, le=100)
    box_game_id: UUID | None = None
    box_includes_overtime: bool = False
    note: Annotated[MultilineText, Field(max_length=2000)] = ""
    early_reminder_hours: ReminderHours = 24
    final_reminder_hours: ReminderHours = 1
    allows_proxy_picks: bool = False
    """The commissioner can keep managed entries, and enter picks or claim squares for others."""
    has_weekly_tiebreak: bool = False
    auto_pick_week_limit: int = Field(default=0, ge=0, le=25)
    """In how many weeks an entry's empty games are picked automatically. 0 turns it off."""
    has_projections: bool = False
    has_quick_picks: bool = False
