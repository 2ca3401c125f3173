from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import CheckConstraint, Field

from hashmark.core.tables import Table, build_enum_type
from hashmark.formats.types import GameStatus, QuarterScore, TouchdownScorer


class GameOverride(Table, table=True):
    """Where one pool's line or result for a game differs from the schedule's."""

    __tablename__ = "game_overrides"
    __table_args__ = (
        CheckConstraint("commissioner_line BETWEEN -30 AND 30", name="line_range"),
        CheckConstraint("commissioner_line * 2 = round(commissioner_line * 2)", name="half_points"),
        CheckConstraint(
            "status <> 'final' OR (home_score IS NOT NULL AND away_score IS NOT NULL)",
            name="final_has_scores",
        ),
    )

    pool_id: UUID = Field(foreign_key="pools.id", ondelete="CASCADE", primary_key=True)
    game_id: UUID = Field(foreign_key="games.id", ondelete="CASCADE", primary_key=True, index=True)

    commissioner_line: float | None = None
    frozen_line: float | None = None
    """The line at which the pool's picks locked, kept when the feed's changed afterwards."""

    status: GameStatus | None = Field(default=None, sa_type=build_enum_type(GameStatus))
    """None when the result is not overridden."""
    home_score: int | None = None
    away_score: int | None = None
    quarter_scores: list[QuarterScore] | None = Field(
        default=None, sa_type=JSONB(none_as_null=True)
    )
    touchdown_scorers: list[TouchdownScorer] | None = Field(
        default=None, sa_type=JSONB(none_as_null=True)
    )


class GameSnapshot(Table, table=True):
    """A game as a pool's picks in one week knew it, before it was moved or voided.

    While the game is in that week, `is_locked` keeps its picks from reopening. While it is in
    another week, this week lists it as cancelled.
    """

    __tablename__ = "game_snapshots"

    pool_id: UUID = Field(foreign_key="pools.id", ondelete="CASCADE", primary_key=True)
    game_id: UUID = Field(foreign_key="games.id", ondelete="CASCADE", primary_key=True, index=True)
    week: int = Field(primary_key=True)
    kickoff: datetime
    is_locked: bool
