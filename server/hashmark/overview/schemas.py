from datetime import datetime
from uuid import UUID

from hashmark.core.schemas import ApiModel
from hashmark.formats.types import FormatKey
from hashmark.games.pool_schedule import PoolStatus
from hashmark.games.schemas import PoolGamePublic
from hashmark.leagues.schemas import WeekPublic
from hashmark.pools.models import LockRule, Visibility


class EntrySummaryPublic(ApiModel):
    id: UUID
    name: str
    rank: int
    points: float
    points_lead: float | None
    """Points minus the best other entry's; null without another entry."""
    eliminated: bool
    eliminated_week: int | None
    revived_week: int | None
    """Survivor: the latest week in which the entry stayed alive because all went out."""
    is_sole_survivor: bool
    due_pick_count: int
    square_count: int
    won_quarters: list[int]


class PoolPublic(ApiModel):
    id: UUID
    name: str
    format: FormatKey
    version: int
    status: PoolStatus
    created_at: datetime

    league_id: str | None
    season: str | None
    league_name: str
    commissioner_id: UUID
    commissioner_name: str
    is_commissioner: bool
    invite_code: str
    invite_url: str
    is_joining_open: bool
    is_renewed: bool
    member_count: int
    entry_count: int
    active_entry_count: int

    lock_rule: LockRule
    visibility: Visibility
    max_entries: int
    start_week: int | None
    end_week: int | None
    is_end_week_open: bool
    """Whether `endWeek` is the last week scheduled so far, and not one that was chosen."""
    includes_playoffs: bool
    against_spread: bool
    td_picks_per_week: int
    box_squares_per_member: int
    box_game_id: UUID | None
    box_includes_overtime: bool
    note: str
    early_reminder_hours: int
    final_reminder_hours: int
    allows_proxy_picks: bool
    has_weekly_tiebreak: bool
    auto_pick_week_limit: int
    has_projections: bool
    has_quick_picks: bool

    uses_spread: bool
    are_settings_frozen: bool
    are_entries_open: bool
    weeks: list[WeekPublic]
    current_week: int | None
    live_game_count: int
    next_lock_at: datetime | None
    """The next lock at which the caller has a pick due; else the pool's next lock."""
    due_pick_count: int
    due_week: int | None
    box_game: PoolGamePublic | None
    is_grid_locked: bool
    are_digits_drawn: bool
    my_entries: list[EntrySummaryPublic]


class RulesSectionPublic(ApiModel):
    title: str
    paragraphs: list[str]


class RulesPublic(ApiModel):
    sections: list[RulesSectionPublic]
    example: str
    note: str
    money_statement: str
