from uuid import UUID

from pydantic import Field

from hashmark.core.schemas import ApiModel, LongName
from hashmark.picks.schemas import MAX_PICKS_PER_REQUEST
from hashmark.standings.schemas import StandingsPage


class ScenarioWinner(ApiModel):
    game_id: UUID
    team: LongName


class Scenario(ApiModel):
    winners: list[ScenarioWinner] = Field(max_length=MAX_PICKS_PER_REQUEST)


class ProjectionPage(StandingsPage):
    """Unofficial standings. `previousRank` is the official rank."""

    has_hidden_picks: bool
    """Other entries' picks on some projected game are hidden from the caller, and not counted."""
