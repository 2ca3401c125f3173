from datetime import datetime
from enum import StrEnum
from uuid import UUID

from hashmark.core.schemas import ApiModel
from hashmark.pool_setup.schemas import EntryPublic


class MissingEntryPublic(ApiModel):
    id: UUID
    name: str
    pick_count: int
    due_pick_count: int


class WeekSummaryPublic(ApiModel):
    week: int
    label: str
    next_lock_at: datetime | None
    entry_count: int
    """Leaves out entries that are removed, eliminated or of a deleted account."""
    complete_entry_count: int
    missing_entries: list[MissingEntryPublic]
    """At most 200, those with the fewest picks first."""
    due_member_count: int
    open_game_count: int
    locked_game_count: int
    live_game_count: int
    final_game_count: int
    overridden_game_count: int


class AttentionKind(StrEnum):
    EMPTY_SCHEDULE = "emptySchedule"
    EMPTY_ROSTERS = "emptyRosters"
    UNDRAWN_GRID = "undrawnGrid"
    MISSING_LINES = "missingLines"
    OVERDUE_RESULTS = "overdueResults"
    MISSING_SCORERS = "missingScorers"
    MISSING_QUARTER_SCORES = "missingQuarterScores"
    REVIVED_ENTRY = "revivedEntry"


class AttentionItemPublic(ApiModel):
    kind: AttentionKind
    title: str
    description: str
    week: int | None
    entry: EntryPublic | None


class AdminSummaryPublic(ApiModel):
    current_week: WeekSummaryPublic | None
    """Null while the pool has no games."""
    attention_items: list[AttentionItemPublic]
    game_count: int
    player_count: int
    adjustment_count: int
    claimed_square_count: int
