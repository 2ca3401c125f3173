from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hashmark.core.schemas import MAX_PAGE_SIZE, ApiModel, LongName, SingleLineText
from hashmark.formats.box import QUARTER_COUNT
from hashmark.formats.result_validation import MAX_SCORE
from hashmark.formats.types import FormatKey, GameStatus
from hashmark.games.schemas import PoolGamePublic, QuarterScorePublic, TouchdownScorerPublic

Score = Annotated[int, Field(ge=0, le=MAX_SCORE)]
HomeLine = Annotated[float, Field(ge=-30, le=30, multiple_of=0.5)]


class SpreadUpdate(ApiModel):
    home_line: HomeLine
    """Negative when the home team is favored."""


class SpreadsUpdate(ApiModel):
    home_lines: dict[UUID, HomeLine | None] = Field(min_length=1, max_length=MAX_PAGE_SIZE)
    """By game id. Null returns a game to the feed's line."""


class QuarterScoreInput(ApiModel):
    home: Score | None = None
    away: Score | None = None


class TouchdownScorerInput(ApiModel):
    team: LongName
    player_name: LongName


class ResultUpdate(ApiModel):
    status: GameStatus
    home_score: Score | None = None
    away_score: Score | None = None
    quarter_scores: list[QuarterScoreInput] | None = Field(default=None, max_length=QUARTER_COUNT)
    """Cumulative. Left out, they come from the feed."""
    touchdown_scorers: list[TouchdownScorerInput] | None = Field(default=None, max_length=50)
    """Left out, they come from the feed. An empty list records a game without touchdowns."""


class AdjustmentCreate(ApiModel):
    points: float = Field(ge=-10_000, le=10_000, multiple_of=0.5)
    reason: Annotated[SingleLineText, Field(min_length=1, max_length=200)]


class PoolReferencePublic(ApiModel):
    id: UUID
    name: str
    format: FormatKey


class SharedResultPublic(ApiModel):
    changed_pools: list[PoolReferencePublic]


class FeedGamePublic(ApiModel):
    """A game as its schedule states it, without the pool's overrides."""

    home_line: float | None
    status: GameStatus
    home_score: int | None
    away_score: int | None
    quarter_scores: list[QuarterScorePublic] | None
    touchdown_scorers: list[TouchdownScorerPublic] | None
    updated_at: datetime


class AdminGamePublic(PoolGamePublic):
    feed: FeedGamePublic
    is_line_overridden: bool
    is_result_overridden: bool
    are_quarter_scores_overridden: bool
    are_scorers_overridden: bool
    unmatched_scorers: list[TouchdownScorerPublic]
    """The scorers, of the pool's result or the feed's, who match no name on their roster."""
    other_pools: list[PoolReferencePublic]
    """The commissioner's other pools that play this game."""
