from types import SimpleNamespace

import pytest

from hashmark.formats.box import Digits, find_leading_square, list_winning_squares
from hashmark.formats.types import GameResult, GameStatus

ASCENDING_DIGITS = Digits(rows=list(range(10)), cols=list(range(10)))
REGULATION = SimpleNamespace(box_includes_overtime=False)
WITH_OVERTIME = SimpleNamespace(box_includes_overtime=True)


def build_result(status, home, away, *quarters):
    scores = [{"home": home_score, "away": away_score} for home_score, away_score in quarters]
    return GameResult(GameStatus(status), home, away, scores)


def list_positions(result, options=REGULATION, digits=ASCENDING_DIGITS):
    return [square[:3] for square in list_winning_squares(result, digits, options)]


def test_row_follows_the_home_digit_and_column_the_away_digit():
    digits = Digits(rows=[7, 0, 1, 2, 3, 4, 5, 6, 8, 9], cols=[9, 8, 7, 6, 5, 4, 3, 2, 1, 0])
    assert list_positions(build_result("live", 17, 3, (17, 3)), digits=digits) == [(1, 0, 6)]


def test_quarter_with_one_known_score_has_no_winner():
    assert list_positions(build_result("live", 7, 0, (7, None))) == []


@pytest.mark.parametrize(
    ("options", "expected"), [(REGULATION, (4, 9, 9)), (WITH_OVERTIME, (4, 5, 2))]
)
def test_fourth_quarter_follows_the_overtime_option(options, expected):
    result = build_result("final", 25, 22, (3, 0), (9, 9), (12, 16), (19, 19))
    assert list_positions(result, options)[-1] == expected


def test_fourth_quarter_waits_for_the_end_of_overtime():
    result = build_result("live", 19, 19, (3, 0), (9, 9), (12, 16), (19, 19))
    assert len(list_positions(result, WITH_OVERTIME)) == 3


def test_cancelled_game_has_no_winners():
    assert list_positions(build_result("cancelled", 7, 3, (7, 3))) == []


def test_leading_square_is_for_the_quarter_in_play():
    square = find_leading_square(build_result("live", 10, 7, (3, 7)), ASCENDING_DIGITS, REGULATION)
    assert square[:3] == (2, 0, 7)
