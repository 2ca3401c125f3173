from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from hashmark.core.schemas import ApiModel, LongName
from hashmark.formats.types import Outcome
from hashmark.leagues.schemas import TeamPublic
from hashmark.picks.models import PickSource

MAX_PICKS_PER_REQUEST = 200

# The format's own ranges are checked by its rules, whose errors name the game.
BoundedInteger = Annotated[int, Field(ge=-1_000_000, le=1_000_000)]


class PickInput(ApiModel):
    game_id: UUID
    team: LongName
    confidence: BoundedInteger | None = None
    margin: BoundedInteger | None = None
    player_name: LongName | None = None


class PickSetUpdate(ApiModel):
    picks: list[PickInput] = Field(max_length=MAX_PICKS_PER_REQUEST)
    revision: int | None = None
    total_points_prediction: int | None = Field(default=None, ge=0, le=999)
    """Left out, the saved prediction stays; null removes it."""


class SelectionPublic(ApiModel):
    game_id: UUID
    team: str
    confidence: int | None
    margin: int | None
    player_name: str | None


class PickPublic(SelectionPublic):
    source: PickSource
    points: float | None
    outcome: Outcome | None


class UsedTeamPublic(ApiModel):
    week: int
    team: TeamPublic
    outcome: Outcome | None


class PickSetPublic(ApiModel):
    entry_id: UUID
    week: int
    picks: list[PickPublic]
    revision: int
    saved_at: datetime | None
    pick_limit: int
    due_pick_count: int
    used_teams: list[UsedTeamPublic]
    """Survivor: the entry's picks in the other weeks."""
    total_points_prediction: int | None
    prediction_game_id: UUID | None
    """The game that the weekly tiebreak predicts; null in a pool without it."""


class HistoryPickPublic(SelectionPublic):
    game_label: str


class PickSetChangePublic(ApiModel):
    id: str
    week: int
    source: PickSource
    added_picks: list[HistoryPickPublic]
    removed_picks: list[HistoryPickPublic]
    old_prediction: int | None
    new_prediction: int | None
    saved_at: datetime
