from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, Uuid
from sqlmodel import CheckConstraint, Field, Index

from hashmark.core.tables import Table


class Totals(Table):
    pool_id: UUID
    points: float = 0
    wins: int = 0
    losses: int = 0
    ties: int = 0
    tiebreak: float = 0
    rank: int = 0
    """Unique within a table and without gaps, so a page is a range of ranks."""


class WeekTotal(Totals, table=True):
    """An entry's row in one week's table, and its season totals through that week."""

    __tablename__ = "week_totals"
    __table_args__ = (
        # Without `rank`, so that each final can rewrite these rows in place.
        Index(None, "pool_id", "week"),
        Index("ix_week_totals_winners", "pool_id", postgresql_where="is_week_winner"),
    )

    entry_id: UUID = Field(foreign_key="entries.id", ondelete="CASCADE", primary_key=True)
    week: int = Field(primary_key=True)
    prediction_error: int | None = None
    is_week_winner: bool = False
    season_points: float = 0
    season_wins: int = 0
    season_losses: int = 0
    season_ties: int = 0
    season_tiebreak: float = 0
    season_rank: int = 0


class Standing(Totals, table=True):
    """An entry's row in the season table. `points` includes `adjustment_points`."""

    __tablename__ = "standings"
    __table_args__ = (Index(None, "pool_id", "rank"),)

    entry_id: UUID = Field(foreign_key="entries.id", ondelete="CASCADE", primary_key=True)
    adjustment_points: float = 0
    previous_rank: int | None = None
    """The rank before the latest scored week."""


class Adjustment(Table, table=True):
    __tablename__ = "adjustments"
    __table_args__ = (
        CheckConstraint("points <> 0 AND points * 2 = round(points * 2)", name="half_points"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    pool_id: UUID = Field(foreign_key="pools.id", ondelete="CASCADE", index=True)
    entry_id: UUID = Field(foreign_key="entries.id", ondelete="CASCADE", index=True)
    points: float
    reason: str
    week: int
    """The first week whose season rank, in the rank history, includes the adjustment."""
    created_by_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    created_at: datetime


class ScoringJob(Table, table=True):
    """A pool whose games the feed changed. Written with the change, deleted with its scoring."""

    __tablename__ = "scoring_jobs"

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    pool_id: UUID
    """Not a foreign key: deleting a pool would deadlock with a worker that holds its job."""
    game_ids: list[UUID] = Field(sa_type=ARRAY(Uuid))
    retry_at: datetime | None = None
    """Set after scoring the pool raised."""
