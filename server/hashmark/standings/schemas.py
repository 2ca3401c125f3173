from datetime import datetime
from uuid import UUID

from hashmark.core.schemas import ApiModel, Page


class TotalsPublic(ApiModel):
    rank: int
    points: float
    wins: int
    losses: int
    ties: int
    tiebreak: float


class StandingPublic(TotalsPublic):
    entry_id: UUID
    entry_name: str
    is_mine: bool
    eliminated: bool
    eliminated_week: int | None
    is_sole_survivor: bool
    previous_rank: int | None
    """Season table: the rank before the latest scored week."""
    adjustment_points: float
    is_week_winner: bool
    prediction_error: int | None
    """Week table: how far off the weekly tiebreak prediction was."""


class StandingsPage(Page[StandingPublic]):
    my_items: list[StandingPublic]
    """The caller's rows, on whichever page they are."""
    scored_weeks: list[int]


class WinnerPublic(ApiModel):
    entry_id: UUID
    entry_name: str


class WeekWinnersPublic(ApiModel):
    week: int
    points: float
    winners: list[WinnerPublic]
    """At most the first five."""
    winner_count: int


class RankChangePublic(ApiModel):
    entry_id: UUID
    entry_name: str
    previous_rank: int
    rank: int


class WeekRecapPublic(WeekWinnersPublic):
    top_entries: list[StandingPublic]
    biggest_mover: RankChangePublic | None
    """In the season table. Null in the first scored week, and when no rank changed."""


class WeekTotalPublic(TotalsPublic):
    week: int
    is_week_winner: bool
    season_points: float
    season_rank: int


class AdjustmentPublic(ApiModel):
    id: UUID
    entry_id: UUID
    entry_name: str
    points: float
    reason: str
    created_at: datetime


class EntryBreakdownPublic(ApiModel):
    standing: StandingPublic
    weeks: list[WeekTotalPublic]
    adjustments: list[AdjustmentPublic]
