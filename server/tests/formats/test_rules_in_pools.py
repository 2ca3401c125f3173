"""Rules of the formats that take more than one week or request to show."""

import pytest

from tests.support.administration import mark_entry
from tests.support.pools import create_pool
from tests.support.private_schedules import add_game, pick_home_team


@pytest.mark.parametrize(
    ("format_key", "expected_points"),
    [
        ("pickem", 1),
        ("high5", 1),
        ("bestbet", 1),
        ("confidence", 1),
        ("margin", 10),
        ("survivor", 1),
        ("tdcalls", 1),
    ],
)
def test_format_scores_on_a_private_schedule(commissioner, format_key, expected_points):
    pool = create_pool(None, commissioner, format_key)
    game = add_game(pool)
    player = {"team": game["homeTeam"], "name": "Sam Ivers"}
    commissioner.post(f"{pool.path}/players", json=player, expect=201)
    pick_home_team(pool, game, confidence=1, margin=7, playerName="Sam Ivers")
    scorers = [{"team": game["homeTeam"], "playerName": "Sam Ivers"}]
    result = {"status": "final", "homeScore": 20, "awayScore": 10, "touchdownScorers": scorers}

    commissioner.put(f"{pool.path}/results/{game['id']}", json=result, expect=200)

    assert pool.commissioner_entry.read_standing()["points"] == expected_points


def test_margin_team_can_repeat(league, commissioner):
    entry = create_pool(league, commissioner, "margin").commissioner_entry
    for week in (1, 2):
        entry.put_picks([league.build_pick("KC", week, margin=7)], week)

    for week in (1, 2):
        league.finish_game("KC", 20, 10, week)

    assert entry.read_standing()["points"] == 20


def test_missed_margin_week_adds_no_points_or_tiebreak(league, commissioner):
    entry = create_pool(league, commissioner, "margin").commissioner_entry
    entry.put_picks([league.build_pick("KC", 1, margin=7)], 1)
    entry.put_picks([league.build_pick("KC", 3, margin=7)], 3)

    for week in (1, 2, 3):
        league.finish_game("KC", 20, 10, week)

    standing = entry.read_standing()
    assert (standing["points"], standing["tiebreak"]) == (20, 6)


def test_survivor_pick_on_a_postponed_game_uses_its_team(league, commissioner):
    entry = create_pool(league, commissioner, "survivor").commissioner_entry
    entry.pick_teams("KC")
    league.update_game("KC", status="postponed")

    assert entry.pick_teams("KC", week=2, expect=422)["code"] == "team_already_used"


def test_sole_survivor_can_keep_picking(league, commissioner, member):
    pool = create_pool(league, commissioner, "survivor")
    pool.join(member).pick_teams("BAL")
    pool.commissioner_entry.pick_teams("KC")
    league.finish_game("KC", 20, 10)

    pool.commissioner_entry.pick_teams("SF", week=2)

    assert commissioner.read(pool.path)["myEntries"][0]["isSoleSurvivor"] is True


def test_entry_marked_eliminated_cannot_pick_in_any_format(league, commissioner, member):
    entry = create_pool(league, commissioner, "pickem").join(member)
    mark_entry(entry, "eliminated")

    assert entry.pick_teams("KC", expect=409)["code"] == "entry_eliminated"


def test_pool_ignores_games_outside_its_weeks(league, commissioner):
    pool = create_pool(league, commissioner, startWeek=2, endWeek=2)

    assert {game["week"] for game in commissioner.read(f"{pool.path}/games")["items"]} == {2}
