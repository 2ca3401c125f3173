from typing import Annotated

from fastapi import Path

LEAGUE_KEY_PATTERN = r"^[A-Za-z0-9][A-Za-z0-9_-]{0,39}$"
"""The form of a league id, such as nfl, and of a season, such as 2026 or 2026-27."""

LeagueIdPath = Annotated[str, Path(alias="leagueId", pattern=LEAGUE_KEY_PATTERN)]
SeasonPath = Annotated[str, Path(pattern=LEAGUE_KEY_PATTERN)]
