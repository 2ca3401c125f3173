from datetime import datetime
from typing import Literal

from hashmark.core.schemas import ApiModel
from hashmark.games.pool_game import PoolGame, find_line
from hashmark.leagues.schemas import GamePublic, TeamPublic
from hashmark.leagues.service import TeamsByAbbreviation


class QuarterScorePublic(ApiModel):
    home: int | None
    away: int | None


class TouchdownScorerPublic(ApiModel):
    team: str
    player_name: str


class PoolGamePublic(GamePublic):
    home_line: float
    has_line: bool
    """False when neither the commissioner nor the feed has set one, so that it counts as 0."""
    favorite_team: str
    is_locked: bool
    lock_time: datetime
    is_moved: bool
    """The game is now in another week, and is listed here as cancelled."""
    source: Literal["feed", "manual"]
    quarter_scores: list[QuarterScorePublic] | None
    touchdown_scorers: list[TouchdownScorerPublic] | None


class PlayerPublic(ApiModel):
    name: str
    position: str | None


class RosterPublic(ApiModel):
    team: TeamPublic
    players: list[PlayerPublic]


def build_game_public(game: PoolGame, teams: TeamsByAbbreviation) -> PoolGamePublic:
    return PoolGamePublic.model_validate(
        {
            **vars(game),
            **vars(game.result),
            "external_id": game.source.game.external_id,
            "home": teams[game.home_team],
            "away": teams[game.away_team],
            "favorite_team": game.favorite_team,
            "has_line": find_line(game.source) is not None,
            "is_moved": game.source.is_moved,
            "source": "manual" if game.source.is_result_overridden else "feed",
        }
    )
