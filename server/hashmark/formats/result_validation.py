from typing import Literal

from hashmark.formats.box import QUARTER_COUNT
from hashmark.formats.types import GameResult, GameStatus

MAX_SCORE = 999
SIDES: tuple[Literal["home", "away"], ...] = ("home", "away")


class ResultError(ValueError):
    """A result is impossible. `message` is for the user; `column` names the import column."""

    def __init__(self, message: str, column: str) -> None:
        super().__init__(f"{column}: {message}")
        self.message = message
        self.column = column


def validate_result(result: GameResult) -> None:
    totals = {"home": result.home_score, "away": result.away_score}
    for side in SIDES:
        if result.status is GameStatus.FINAL and totals[side] is None:
            raise ResultError("A final game needs both scores", f"{side}_score")
        scores = [
            (f"{side}_q{quarter}", score[side])
            for quarter, score in enumerate(result.quarter_scores or [], start=1)
        ]
        previous_score = 0
        for column, score in [*scores, (f"{side}_score", totals[side])]:
            if score is None:
                continue
            if score < previous_score:
                raise ResultError(
                    f"The {side} score can't fall from {previous_score} to {score}. "
                    "Enter the running total at the end of each quarter.",
                    column,
                )
            previous_score = score
    validate_overtime(result)


def validate_overtime(result: GameResult) -> None:
    quarter_scores = result.quarter_scores or []
    if result.status is not GameStatus.FINAL or len(quarter_scores) < QUARTER_COUNT:
        return
    home_score, away_score = quarter_scores[-1]["home"], quarter_scores[-1]["away"]
    if home_score is None or away_score is None or home_score == away_score:
        return
    if (home_score, away_score) != (result.home_score, result.away_score):
        raise ResultError(
            "The final score can differ from the fourth quarter's only after a tie and overtime",
            "home_score",
        )
