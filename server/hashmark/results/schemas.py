from typing import Annotated

from pydantic import Field

from hashmark.core.schemas import ApiModel, LongName, SingleLineText
from hashmark.formats.box import QUARTER_COUNT
from hashmark.formats.result_validation import MAX_SCORE
from hashmark.formats.types import GameStatus

Score = Annotated[int, Field(ge=0, le=MAX_SCORE)]


class SpreadUpdate(ApiModel):
    home_line: float = Field(ge=-30, le=30, multiple_of=0.5)
    """Negative when the home team is favored."""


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
