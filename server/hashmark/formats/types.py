"""The values that format rules take and return."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from typing import NamedTuple, Protocol
from uuid import UUID

from typing_extensions import TypedDict


class FormatKey(StrEnum):
    PICKEM = "pickem"
    HIGH5 = "high5"
    BESTBET = "bestbet"
    CONFIDENCE = "confidence"
    MARGIN = "margin"
    SURVIVOR = "survivor"
    TDCALLS = "tdcalls"
    BOX = "box"


class GameStatus(StrEnum):
    SCHEDULED = "scheduled"
    LIVE = "live"
    FINAL = "final"
    POSTPONED = "postponed"
    CANCELLED = "cancelled"

    @property
    def is_void(self) -> bool:
        return self in (GameStatus.POSTPONED, GameStatus.CANCELLED)


class Outcome(StrEnum):
    WIN = "win"
    LOSS = "loss"
    TIE = "tie"


class QuarterScore(TypedDict):
    """The cumulative score at the end of a quarter; None where it is not known."""

    home: int | None
    away: int | None


class TouchdownScorer(TypedDict):
    team: str
    player_name: str


@dataclass(frozen=True)
class GameResult:
    status: GameStatus
    home_score: int | None = None
    away_score: int | None = None
    quarter_scores: Sequence[QuarterScore] | None = None
    touchdown_scorers: Sequence[TouchdownScorer] | None = None


@dataclass(frozen=True, kw_only=True)
class GameState:
    """What the rules know of a game in one pool."""

    id: UUID
    home_team: str
    away_team: str
    home_line: float
    result: GameResult
    is_locked: bool

    @property
    def label(self) -> str:
        return f"{self.away_team} @ {self.home_team}"

    @property
    def is_open(self) -> bool:
        """Whether the game can take a new pick."""
        return not self.is_locked and not self.result.status.is_void

    @property
    def favorite_team(self) -> str:
        """The home team when the line is even."""
        return self.away_team if self.home_line > 0 else self.home_team

    def has_team(self, team: str) -> bool:
        return team in (self.home_team, self.away_team)

    def get_lead(self, team: str) -> int:
        """Return the score of `team` minus its opponent's."""
        home_lead = (self.result.home_score or 0) - (self.result.away_score or 0)
        return home_lead if team == self.home_team else -home_lead

    def get_line(self, team: str) -> float:
        return self.home_line if team == self.home_team else -self.home_line


class Selection(NamedTuple):
    """The contents of one pick."""

    game_id: UUID
    team: str
    confidence: int | None = None
    margin: int | None = None
    player_name: str | None = None


class PickScore(NamedTuple):
    points: float
    outcome: Outcome
    tiebreak: float = 0


class FormatOptions(Protocol):
    """The pool settings that format rules read."""

    against_spread: bool
    td_picks_per_week: int
    box_squares_per_member: int
    box_includes_overtime: bool


@dataclass(frozen=True)
class PickSetContext:
    options: FormatOptions
    games: Mapping[UUID, GameState]
    used_team_weeks: Mapping[str, int] = field(default_factory=dict)
    """The teams that the entry picked in other weeks."""


class RulesText(NamedTuple):
    picking: list[str]
    scoring: list[str]
    example: str


class PickSetError(ValueError):
    """A pick set breaks a rule. `message` is for the user, `detail` for the programmer."""

    def __init__(self, code: str, message: str, detail: str, game_ids: Sequence[UUID]) -> None:
        super().__init__(detail)
        self.code = code
        self.message = message
        self.detail = detail
        self.game_ids = game_ids
