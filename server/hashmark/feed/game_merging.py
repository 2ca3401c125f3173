"""Merges a row's filled cells into its stored game, and validates the result."""

from datetime import datetime
from itertools import zip_longest
from typing import TypeVar
from uuid import UUID

from hashmark.feed.game_rows import GameRow
from hashmark.feed.parsing.tables import ImportTable
from hashmark.formats.result_validation import ResultError, validate_result
from hashmark.formats.types import GameResult, QuarterScore
from hashmark.leagues.models import Game

REQUIRED_FIELDS = ("week", "kickoff", "away_team", "home_team")
CELL_FIELDS = (*REQUIRED_FIELDS, "external_id", "home_line", "status", "away_score", "home_score")
UNKNOWN_QUARTER = QuarterScore(home=None, away=None)

ValueT = TypeVar("ValueT")


def get_first_known(value: ValueT | None, fallback: ValueT) -> ValueT:
    return fallback if value is None else value


def swap_quarter_scores(game: Game) -> list[QuarterScore] | None:
    return game.quarter_scores and [
        QuarterScore(home=score["away"], away=score["home"]) for score in game.quarter_scores
    ]


def is_side_swap(game: Game, *, away_team: str | None, home_team: str | None) -> bool:
    return (away_team, home_team) == (game.home_team, game.away_team)


def build_swapped_scores(game: Game) -> dict[str, object]:
    """Return the values that keep each team's score when home and away are swapped."""
    return {
        "home_score": game.away_score,
        "away_score": game.home_score,
        "quarter_scores": swap_quarter_scores(game),
    }


def merge_quarter_scores(
    row: GameRow, stored_quarters: list[QuarterScore] | None
) -> list[QuarterScore] | None:
    quarters = [
        QuarterScore(
            home=get_first_known(new["home"], old["home"]),
            away=get_first_known(new["away"], old["away"]),
        )
        for new, old in zip_longest(
            row.quarter_scores, stored_quarters or [], fillvalue=UNKNOWN_QUARTER
        )
    ]
    while quarters and quarters[-1] == UNKNOWN_QUARTER:
        quarters.pop()
    return quarters or None


def get_filled_values(row: GameRow) -> dict[str, object]:
    values = {field: value for field in CELL_FIELDS if (value := getattr(row, field)) is not None}
    if row.game_type is not None:
        values["is_playoff"] = row.game_type.is_playoff
        if row.game_type.round_name or not row.game_type.is_playoff:
            values["round_name"] = row.game_type.round_name
    return values


def build_row_values(row: GameRow, game: Game | None) -> dict[str, object]:
    """Return the fields that `row` fills and that differ from those of `game`."""
    values = get_filled_values(row)
    if game is None:
        return values | {"quarter_scores": merge_quarter_scores(row, None)}
    if is_side_swap(game, away_team=row.away_team, home_team=row.home_team):
        # Nothing is dropped as equal here: the same line or score now belongs to the other team.
        quarter_scores = merge_quarter_scores(row, swap_quarter_scores(game))
        return build_swapped_scores(game) | values | {"quarter_scores": quarter_scores}
    values["quarter_scores"] = merge_quarter_scores(row, game.quarter_scores)
    return {field: value for field, value in values.items() if getattr(game, field) != value}


def check_required_cells(table: ImportTable, row: GameRow) -> bool:
    """Return whether `row` has all that a new game needs, recording an error for each blank."""
    missing_fields = [field for field in REQUIRED_FIELDS if getattr(row, field) is None]
    for field in missing_fields:
        table.add_error(row.number, field, f"The {field.replace('_', ' ')} is missing")
    return not missing_fields


def build_merged_game(
    values: dict[str, object], game: Game | None, *, schedule_id: UUID, now: datetime
) -> Game:
    """Return a game outside the session, with `values` applied."""
    stored_values = game.model_dump() if game else {"schedule_id": schedule_id, "updated_at": now}
    return Game(**(stored_values | values))


def check_merged_game(table: ImportTable, row_number: int, game: Game) -> None:
    if game.home_team == game.away_team:
        table.add_error(row_number, "away_team", "A team can't play itself")
    result = GameResult(game.status, game.home_score, game.away_score, game.quarter_scores)
    try:
        validate_result(result)
    except ResultError as error:
        table.add_error(row_number, error.column, error.message)
