from types import SimpleNamespace
from uuid import uuid4

import pytest

from hashmark.formats.registry import FORMATS
from hashmark.formats.types import FormatKey, GameResult, GameState, GameStatus, Selection


def score_pick(format_key, team, *, home, away, line=0, scorers=None, is_spread=False, **fields):
    game = GameState(
        id=uuid4(),
        home_team="HOME",
        away_team="AWAY",
        home_line=line,
        result=GameResult(GameStatus.FINAL, home, away, touchdown_scorers=scorers),
        is_locked=True,
    )
    options = SimpleNamespace(against_spread=is_spread)
    rules = FORMATS[FormatKey(format_key)]
    return rules.score_pick(Selection(game.id, team, **fields), game, options)


@pytest.mark.parametrize("format_key", ["pickem", "high5", "bestbet"])
@pytest.mark.parametrize(
    ("team", "line", "expected"),
    [("AWAY", -3.5, (1, "win")), ("HOME", -3.5, (0, "loss")), ("HOME", -2.5, (1, "win"))],
)
def test_spread_decides_the_covering_team(format_key, team, line, expected):
    score = score_pick(format_key, team, home=24, away=21, line=line, is_spread=True)
    assert (score.points, score.outcome) == expected


@pytest.mark.parametrize("team", ["HOME", "AWAY"])
def test_spread_push_scores_half_point(team):
    score = score_pick("pickem", team, home=24, away=21, line=-3, is_spread=True)
    assert (score.points, score.outcome) == (0.5, "tie")


def test_straight_up_pickem_ignores_the_line():
    assert score_pick("pickem", "HOME", home=24, away=21, line=-10).points == 1


def test_home_underdog_covers_in_a_tied_game():
    assert score_pick("pickem", "HOME", home=40, away=40, line=7, is_spread=True).points == 1


@pytest.mark.parametrize(
    ("format_key", "fields"),
    [("pickem", {}), ("confidence", {"confidence": 9}), ("margin", {"margin": 3})],
)
def test_tied_game_earns_nothing_and_is_a_tie(format_key, fields):
    score = score_pick(format_key, "HOME", home=40, away=40, line=7, **fields)
    assert (score.points, score.outcome) == (0, "tie")


@pytest.mark.parametrize("team", ["HOME", "AWAY"])
def test_tied_game_is_a_survivor_loss(team):
    assert score_pick("survivor", team, home=40, away=40).outcome == "loss"


def test_margin_loss_subtracts_points_and_adds_the_error():
    assert score_pick("margin", "HOME", home=17, away=20, margin=7) == (-3, "loss", 10)


def score_call(player_name, *scorers):
    scorers = [{"team": team, "player_name": name} for team, name in scorers]
    return score_pick(
        "tdcalls", "HOME", home=14, away=7, scorers=scorers, player_name=player_name
    ).points


@pytest.mark.parametrize(
    ("roster_name", "scorer_name"),
    [
        ("DJ Moore", "D.J. Moore"),
        ("DJ Moore", "D. J. Moore"),
        ("Brian Thomas Jr.", "Brian Thomas"),
        ("Kenneth Walker III", "kenneth walker"),
        ("Audric Estimé", "Audric Estime"),
        ("Ja'Marr Chase", "Ja’Marr Chase"),
        ("Amon-Ra St. Brown", "Amon Ra St Brown"),
    ],
)
def test_scorer_matches_another_spelling(roster_name, scorer_name):
    assert score_call(roster_name, ("HOME", scorer_name)) == 1


def test_namesake_on_the_other_team_earns_nothing():
    assert score_call("Josh Allen", ("AWAY", "Josh Allen")) == 0


def test_two_touchdowns_earn_one_point():
    assert score_call("DJ Moore", ("HOME", "DJ Moore"), ("HOME", "DJ Moore")) == 1
