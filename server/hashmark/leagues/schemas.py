from datetime import datetime
from uuid import UUID

from hashmark.core.schemas import ApiModel
from hashmark.formats.types import GameStatus


class TeamPublic(ApiModel):
    abbreviation: str
    name: str
    nickname: str
    primary_color: str
    secondary_color: str


class WeekPublic(ApiModel):
    week: int
    label: str


class LeagueWeekPublic(WeekPublic):
    is_playoff: bool
    first_kickoff: datetime


class LeagueSeasonPublic(ApiModel):
    league_id: str
    season: str
    name: str
    weeks: list[LeagueWeekPublic]
    default_start_week: int
    default_end_week: int
    is_completed: bool


class GamePublic(ApiModel):
    id: UUID
    external_id: str | None
    week: int
    kickoff: datetime
    home_team: str
    away_team: str
    home: TeamPublic
    away: TeamPublic
    home_line: float | None
    status: GameStatus
    home_score: int | None
    away_score: int | None
