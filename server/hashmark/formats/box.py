from collections.abc import Sequence
from typing import NamedTuple

from hashmark.core.text import format_count
from hashmark.formats.base import PoolFormat
from hashmark.formats.types import (
    FormatOptions,
    GameResult,
    GameState,
    GameStatus,
    PickScore,
    RulesText,
    Selection,
)

GRID_SIZE = 10
QUARTER_COUNT = 4


class Digits(NamedTuple):
    rows: Sequence[int]
    cols: Sequence[int]


class QuarterSquare(NamedTuple):
    quarter: int
    row: int
    col: int
    home_score: int
    away_score: int


def locate_square(digits: Digits, quarter: int, home_score: int, away_score: int) -> QuarterSquare:
    row = digits.rows.index(home_score % 10)
    col = digits.cols.index(away_score % 10)
    return QuarterSquare(quarter, row, col, home_score, away_score)


def list_winning_squares(
    result: GameResult, digits: Digits, options: FormatOptions
) -> list[QuarterSquare]:
    """Return the square of each quarter whose two cumulative scores are known."""
    if result.status.is_void:
        return []
    scores = {
        quarter: (score["home"], score["away"])
        for quarter, score in enumerate(result.quarter_scores or [], start=1)
    }
    if options.box_includes_overtime:
        is_final = result.status is GameStatus.FINAL
        scores[QUARTER_COUNT] = (result.home_score, result.away_score) if is_final else (None, None)
    return [
        locate_square(digits, quarter, home_score, away_score)
        for quarter, (home_score, away_score) in scores.items()
        if home_score is not None and away_score is not None
    ]


def find_leading_square(
    result: GameResult, digits: Digits, options: FormatOptions
) -> QuarterSquare | None:
    """Return the square that wins the quarter in play if the live score holds."""
    if result.status is not GameStatus.LIVE:
        return None
    winning_squares = list_winning_squares(result, digits, options)
    quarter = max((square.quarter for square in winning_squares), default=0) + 1
    if quarter > QUARTER_COUNT or result.home_score is None or result.away_score is None:
        return None
    return locate_square(digits, quarter, result.home_score, result.away_score)


class Box(PoolFormat):
    label = "Box"
    has_picks = False

    def get_pick_limit(self, options: FormatOptions, game_count: int) -> int:
        return 0

    def score_pick(self, pick: Selection, game: GameState, options: FormatOptions) -> PickScore:
        raise TypeError(f"Box pools have no picks; got a pick on game_id={pick.game_id}")

    def build_rules_text(self, options: FormatOptions) -> RulesText:
        last_score = (
            "the final score, including overtime"
            if options.box_includes_overtime
            else "the score at the end of regulation"
        )
        return RulesText(
            picking=[
                f"Claim up to {format_count(options.box_squares_per_member, 'square')} on the "
                "grid. You can give one back until the grid locks.",
                "The limit on squares covers all of your entries together.",
                "The grid locks when the commissioner locks it, or at kickoff. After that, nobody "
                "can claim a square.",
                "Then the digits 0–9 are drawn at random, once, for the rows (home team) and the "
                "columns (away team).",
            ],
            scoring=[
                "At the end of each quarter, the square that matches the last digit of each "
                "team's score wins 1 point.",
                f"The fourth quarter uses {last_score}.",
                "If nobody claimed that square, the quarter has no winner.",
                "A postponed or cancelled game has no winners.",
            ],
            example="The home team leads 17–10 at halftime. The square in row 7, column 0 wins "
            "the second quarter.",
        )
