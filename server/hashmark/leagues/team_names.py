"""Recognizes NFL teams by name, and derives an abbreviation and colors for any other team."""

import colorsys
import hashlib
import re
import unicodedata
from collections import Counter
from collections.abc import Container
from itertools import chain, count

from hashmark.leagues.nfl_teams import FORMER_NAMES, NFL_TEAMS, SHORT_ALIASES, NflTeam

SHORT_CODE_PATTERN = re.compile(r"[A-Z0-9&]{1,5}")


def split_words(name: str) -> list[str]:
    """Return the words of `name` without case, accents or punctuation."""
    characters = unicodedata.normalize("NFKD", name).casefold()
    words = (re.sub(r"[\W_]", "", word) for word in characters.split())
    return [word for word in words if word]


def normalize_team_name(name: str) -> str:
    return "".join(split_words(name)) or name


def list_short_names(team: NflTeam) -> list[str]:
    is_location_unique = LOCATION_COUNTS[team.location] == 1
    locations = [team.location] if is_location_unique else []
    return [team.abbreviation, team.nickname, *locations, *SHORT_ALIASES.get(team.abbreviation, [])]


LOCATION_COUNTS = Counter(team.location for team in NFL_TEAMS)
NFL_TEAMS_BY_FULL_NAME = {
    normalize_team_name(name): team
    for team in NFL_TEAMS
    for name in [team.name, *FORMER_NAMES.get(team.abbreviation, [])]
}
NFL_TEAMS_BY_ANY_NAME = NFL_TEAMS_BY_FULL_NAME | {
    normalize_team_name(name): team for team in NFL_TEAMS for name in list_short_names(team)
}


def find_nfl_team(name: str) -> NflTeam | None:
    """Match an abbreviation, nickname, location or full name, current or former."""
    return NFL_TEAMS_BY_ANY_NAME.get(normalize_team_name(name))


def find_nfl_team_by_full_name(name: str) -> NflTeam | None:
    return NFL_TEAMS_BY_FULL_NAME.get(normalize_team_name(name))


def is_short_code(name: str) -> bool:
    return SHORT_CODE_PATTERN.fullmatch(name) is not None


def build_abbreviation(name: str, used_abbreviations: Container[str]) -> str:
    """Return an abbreviation of `name` that is not in `used_abbreviations`."""
    if is_short_code(name) and name not in used_abbreviations:
        return name
    words = [word.upper() for word in split_words(name)] or ["TEAM"]
    letters = "".join(words)
    initials = "".join(word[0] for word in words)[:4]
    candidates = chain(
        [initials] if len(words) > 1 else [],
        [letters[:3], letters[:3] + words[-1][0] if len(words) > 1 else letters[:4]],
        (f"{letters[:2]}{number}" for number in count(2)),
    )
    # A derived abbreviation never reads as an NFL team's.
    return next(
        candidate
        for candidate in candidates
        if candidate not in used_abbreviations and find_nfl_team(candidate) is None
    )


def format_color(hue_degrees: int, lightness: float) -> str:
    channels = colorsys.hls_to_rgb(hue_degrees % 360 / 360, lightness, 0.65)
    return "#" + "".join(f"{round(channel * 255):02x}" for channel in channels)


def build_colors(name: str) -> tuple[str, str]:
    """Return a stable primary and secondary color. White text is readable on any primary."""
    digest = hashlib.sha256(normalize_team_name(name).encode()).digest()
    primary_hue, secondary_hue = int.from_bytes(digest[:4]), int.from_bytes(digest[4:8])
    return format_color(primary_hue, 0.28), format_color(secondary_hue, 0.68)
