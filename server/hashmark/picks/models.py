from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import CheckConstraint, Field, Index, UniqueConstraint
from typing_extensions import TypedDict

from hashmark.core.tables import Table, build_enum_type
from hashmark.formats.types import Outcome, Selection


class PickSource(StrEnum):
    MEMBER = "member"
    COMMISSIONER = "commissioner"
    AUTOMATIC = "automatic"


class Pick(Table, table=True):
    __tablename__ = "picks"
    __table_args__ = (
        UniqueConstraint(
            "entry_id", "week", "game_id", "player_key", postgresql_nulls_not_distinct=True
        ),
        Index(
            "ix_picks_weight",
            "entry_id",
            "week",
            "confidence",
            unique=True,
            postgresql_where="confidence IS NOT NULL",
        ),
        Index(None, "game_id", "pool_id"),
        CheckConstraint("confidence >= 1", name="confidence_range"),
        CheckConstraint("margin BETWEEN 1 AND 99", name="margin_range"),
    )

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    pool_id: UUID
    """A copy of the entry's pool id, so that scoring finds a game's picks in one index."""
    entry_id: UUID = Field(foreign_key="entries.id", ondelete="CASCADE")
    game_id: UUID = Field(foreign_key="games.id")
    week: int
    team: str
    confidence: int | None = None
    margin: int | None = None
    player_name: str | None = None
    player_key: str | None = None
    """The team and name of a called player: one game can take several calls."""
    source: PickSource = Field(sa_type=build_enum_type(PickSource))
    submitted_at: datetime

    points: float | None = None
    outcome: Outcome | None = Field(default=None, sa_type=build_enum_type(Outcome))
    tiebreak: float | None = None

    @property
    def selection(self) -> Selection:
        return Selection(self.game_id, self.team, self.confidence, self.margin, self.player_name)


class PickSet(Table, table=True):
    __tablename__ = "pick_sets"

    entry_id: UUID = Field(foreign_key="entries.id", ondelete="CASCADE", primary_key=True)
    week: int = Field(primary_key=True)
    revision: int
    total_points_prediction: int | None = None
    saved_at: datetime


class StoredSelection(TypedDict):
    game_id: str
    team: str
    confidence: int | None
    margin: int | None
    player_name: str | None


class PickSetChange(Table, table=True):
    """What one save added and removed: the entry's pick history."""

    __tablename__ = "pick_set_changes"
    __table_args__ = (Index(None, "entry_id", "id"),)

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    entry_id: UUID = Field(foreign_key="entries.id", ondelete="CASCADE")
    week: int
    source: PickSource = Field(sa_type=build_enum_type(PickSource))
    added_picks: list[StoredSelection] = Field(sa_type=JSONB)
    removed_picks: list[StoredSelection] = Field(sa_type=JSONB)
    old_prediction: int | None
    new_prediction: int | None
    saved_at: datetime
