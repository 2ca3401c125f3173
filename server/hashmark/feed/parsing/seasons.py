"""Selects one season's rows from a file that has a season column."""

import re

from hashmark.core.errors import InvalidInputError
from hashmark.feed.parsing.cells import WHOLE_NUMBER, is_placeholder, quote_text
from hashmark.feed.parsing.tables import ImportTable


def normalize_season(text: str) -> str:
    """Return "2024" for "2024.0", and "" for a placeholder. Other labels stay as they are."""
    if match := re.fullmatch(WHOLE_NUMBER, text):
        return match[1]
    return "" if is_placeholder(text) else text


def require_season(season: str | None, file_seasons: list[str]) -> str:
    first, last = file_seasons[0], file_seasons[-1]
    season_range = first if first == last else f"{first} to {last}"
    if season is None:
        raise InvalidInputError(
            "season_required",
            f"The file covers {season_range}. Which season do you want?",
            f"season is required, because file has seasons {season_range}",
        )
    if season not in file_seasons:
        raise InvalidInputError(
            "season_not_in_file",
            f"The file covers {season_range} and has nothing for {season}",
            f"file has no rows with season={season!r}",
        )
    return season


def filter_season(table: ImportTable, season: str | None, *, is_nflverse: bool = False) -> None:
    """Keep only the rows of `season` in an nflverse file, or in any file of several seasons."""
    row_seasons = {
        row.number: normalize_season(table.get_text(row, "season")) for row in table.rows
    }
    file_seasons = sorted(set(row_seasons.values()) - {""})
    if len(file_seasons) <= 1 and not (is_nflverse and season and file_seasons):
        return

    season = require_season(season, file_seasons)
    for row_number, row_season in row_seasons.items():
        # Otherwise a row with a damaged cell would be skipped as another season's.
        if season.isdigit() and not re.fullmatch("[0-9]*", row_season):
            table.add_error(row_number, "season", f"{quote_text(row_season)} isn't a year")
    table.rows = [row for row in table.rows if row_seasons[row.number] in (season, "")]
