from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import CheckConstraint, Field, Index, UniqueConstraint

from hashmark.core.tables import Table, build_enum_type
from hashmark.formats.types import GameStatus, QuarterScore, TouchdownScorer


class Schedule(Table, table=True):
    """A shared league's season or, without `league_id`, one pool's private schedule."""

    __tablename__ = "schedules"
    __table_args__ = (
        UniqueConstraint("league_id", "season"),
        CheckConstraint("(league_id IS NULL) = (season IS NULL)", name="league_has_season"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    league_id: str | None = None
    season: str | None = None

    @property
    def is_private(self) -> bool:
        return self.league_id is None

    @property
    def name(self) -> str:
        if self.league_id is None:
            return "Private schedule"
        return f"{self.league_id.upper()} {self.season}"


class Team(Table, table=True):
    __tablename__ = "teams"

    schedule_id: UUID = Field(foreign_key="schedules.id", ondelete="CASCADE", primary_key=True)
    abbreviation: str = Field(primary_key=True)
    name: str
    nickname: str
    primary_color: str
    secondary_color: str


class Game(Table, table=True):
    """A game as its schedule states it. `games.PoolGame` is the game as one pool sees it."""

    __tablename__ = "games"
    __table_args__ = (
        UniqueConstraint("schedule_id", "external_id"),
        Index(None, "schedule_id", "week"),
        CheckConstraint("home_team <> away_team", name="teams_differ"),
        CheckConstraint(
            "status <> 'final' OR (home_score IS NOT NULL AND away_score IS NOT NULL)",
            name="final_has_scores",
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    schedule_id: UUID = Field(foreign_key="schedules.id", ondelete="CASCADE")
    external_id: str | None = None
    week: int
    is_playoff: bool = False
    round_name: str | None = None
    """Replaces "Week 19" on screen, for example with "Wild Card"."""
    kickoff: datetime
    home_team: str
    away_team: str
    home_line: float | None = None
    status: GameStatus = Field(default=GameStatus.SCHEDULED, sa_type=build_enum_type(GameStatus))
    home_score: int | None = None
    away_score: int | None = None
    quarter_scores: list[QuarterScore] | None = Field(
        default=None, sa_type=JSONB(none_as_null=True)
    )
    touchdown_scorers: list[TouchdownScorer] | None = Field(
        default=None, sa_type=JSONB(none_as_null=True)
    )
    """None until recorded; empty for a game without touchdowns."""
    updated_at: datetime


class Player(Table, table=True):
    __tablename__ = "players"
    __table_args__ = (UniqueConstraint("schedule_id", "team", "name_key"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    schedule_id: UUID = Field(foreign_key="schedules.id", ondelete="CASCADE")
    team: str
    name: str
    name_key: str
    """`normalize_player_name(name)`."""
    position: str | None = None
