from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from hashmark.core.schemas import ApiModel, Kickoff, LongName, ShortName, WeekNumber
from hashmark.feed.schemas import ImportUpload
from hashmark.formats.player_names import normalize_player_name
from hashmark.formats.types import GameStatus
from hashmark.leagues.schemas import GamePublic, TeamPublic, WeekPublic


def validate_name(name: str) -> str:
    if not normalize_player_name(name):
        raise ValueError("name must contain a letter or digit")
    return name


Name = Annotated[LongName, AfterValidator(validate_name)]
Abbreviation = Annotated[str, StringConstraints(to_upper=True, pattern=r"^[\w&]{1,5}$")]


class ScheduleUpload(ImportUpload):
    is_preview: bool = Field(default=False, description="Report the changes without making them.")
    season: ShortName | None = Field(
        default=None, description="The season to keep from a file that has several."
    )


class PrivateSchedulePublic(ApiModel):
    weeks: list[WeekPublic]
    current_week: int | None
    teams: list[TeamPublic]
    can_add_games: bool


class ScheduleGamePublic(GamePublic):
    deletion_refusal: str | None = Field(description="Why the game cannot be deleted, if so.")


class ScheduleGameCreate(ApiModel):
    week: WeekNumber
    kickoff: Kickoff
    away_team: Name = Field(description="A name or an abbreviation. A new name adds a team.")
    home_team: Name


class ScheduleGameUpdate(ApiModel):
    """An omitted field keeps its value."""

    week: WeekNumber | None = None
    kickoff: Kickoff | None = None
    away_team: Name | None = None
    home_team: Name | None = None
    status: Literal[GameStatus.SCHEDULED, GameStatus.POSTPONED, GameStatus.CANCELLED] | None = None


class ScheduleTeamUpdate(ApiModel):
    name: Name
    abbreviation: Abbreviation


class SchedulePlayerPublic(ApiModel):
    id: UUID
    name: str
    position: str | None
    team: TeamPublic


class SchedulePlayerCreate(ApiModel):
    team: Name = Field(description="A name or an abbreviation. A new name adds a team.")
    name: Name
    position: ShortName | None = None
