"""Decides which stored game, if any, each row of a games file describes."""

from collections.abc import Sequence

from hashmark.feed.game_rows import GameRow
from hashmark.feed.parsing.tables import ImportTable
from hashmark.leagues.models import Game

Matchup = tuple[int | None, str | None, str | None]


def get_matchup(game: Game | GameRow) -> Matchup:
    return game.week, game.away_team, game.home_team


def get_reversed_matchup(game: Game | GameRow) -> Matchup:
    return game.week, game.home_team, game.away_team


def check_duplicate_rows(table: ImportTable, rows: Sequence[GameRow]) -> None:
    """Rows may share a week and teams only if distinct ids tell them apart."""
    rows_by_id: dict[str, GameRow] = {}
    rows_by_matchup: dict[Matchup, GameRow] = {}
    for row in rows:
        first_row = rows_by_id.setdefault(row.external_id, row) if row.external_id else row
        if first_row is row and None not in get_matchup(row):
            matchup_row = rows_by_matchup.setdefault(get_matchup(row), row)
            first_row = row if row.external_id and matchup_row.external_id else matchup_row
        if first_row is not row:
            table.add_error(row.number, None, f"Is the same game as row {first_row.number}")


def match_games(
    table: ImportTable, rows: Sequence[GameRow], games: Sequence[Game]
) -> dict[int, Game]:
    """Return the stored game of each row that has one, by row number."""
    games_by_external_id = {game.external_id: game for game in games if game.external_id}
    matches = {
        row.number: games_by_external_id[row.external_id]
        for row in rows
        if row.external_id in games_by_external_id
    }
    matched_ids = {game.id for game in matches.values()}
    unmatched_games: dict[Matchup, list[Game]] = {}
    for game in games:
        if game.id not in matched_ids:
            unmatched_games.setdefault(get_matchup(game), []).append(game)

    # A row may have home and away reversed, but every exact match is made first.
    lookups = [(row, get_matchup(row)) for row in rows]
    lookups += [(row, get_reversed_matchup(row)) for row in rows]
    for row, matchup in lookups:
        candidates = unmatched_games.get(matchup, [])
        if row.number in matches or not candidates:
            continue
        if len(candidates) > 1:
            cause = "These teams meet more than once that week, so the row needs the game's id"
            table.add_error(row.number, "external_id", cause)
        elif row.external_id and candidates[0].external_id:
            cause = f"This game is already on the schedule as “{candidates[0].external_id}”"
            table.add_error(row.number, "external_id", cause)
        else:
            matches[row.number] = candidates.pop()

    return matches
