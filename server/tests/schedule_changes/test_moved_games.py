from datetime import timedelta

import pytest

from tests.support.league import FIRST_KICKOFF
from tests.support.pools import create_pool

NEXT_DAY = FIRST_KICKOFF + timedelta(days=1)
WEEK_3_KICKOFF = FIRST_KICKOFF + timedelta(weeks=2, days=1)


@pytest.fixture
def entry(league, commissioner):
    entry = create_pool(league, commissioner).commissioner_entry
    entry.pick_teams("KC")
    return entry


def test_earlier_kickoff_keeps_the_pick_and_moves_the_lock(server, league, entry):
    kickoff = FIRST_KICKOFF - timedelta(hours=7, minutes=20)
    league.update_game("KC", kickoff=kickoff)
    server.clock.time = kickoff

    entry.pick_teams("BAL", expect=409)

    assert entry.read_teams() == ["KC"]


def test_moving_after_kickoff_does_not_reopen_picks(league, entry):
    league.advance_to_kickoff("KC", minutes=5)
    league.update_game("KC", kickoff=NEXT_DAY)
    assert entry.pick_teams("BAL", expect=409)["code"] == "picks_locked"


def test_moving_after_kickoff_reopens_a_game_without_picks(league, commissioner):
    entry = create_pool(league, commissioner).commissioner_entry
    league.advance_to_kickoff("KC", minutes=5)
    league.update_game("KC", kickoff=NEXT_DAY)
    assert entry.pick_teams("BAL")["revision"] == 1


def test_game_postponed_before_kickoff_reopens_at_its_new_time(league, entry):
    league.update_game("KC", status="postponed")
    league.advance_to_kickoff("KC", minutes=5)
    league.update_game("KC", status="scheduled", kickoff=NEXT_DAY)
    assert entry.pick_teams("BAL")["revision"] == 2


def test_game_postponed_after_kickoff_stays_locked_at_its_new_time(league, entry):
    league.advance_to_kickoff("KC", minutes=5)
    league.update_game("KC", status="postponed")
    league.update_game("KC", status="scheduled", kickoff=NEXT_DAY)
    assert entry.pick_teams("BAL", expect=409)["code"] == "picks_locked"


def test_original_week_lists_a_moved_game_as_cancelled(league, entry):
    league.update_game("KC", week=3, kickoff=WEEK_3_KICKOFF)
    game = entry.user.read(f"{entry.pool.path}/games", week=1)["items"][0]
    assert (game["homeTeam"], game["status"], game["isMoved"]) == ("KC", "cancelled", True)


def test_pick_left_in_the_original_week_does_not_score(league, entry):
    league.update_game("KC", week=3, kickoff=WEEK_3_KICKOFF)
    league.finish_game("KC", 20, 10)
    assert entry.read_standing()["points"] == 0


def test_moved_game_can_be_picked_in_its_new_week(league, entry):
    league.update_game("KC", week=3, kickoff=WEEK_3_KICKOFF)
    entry.put_picks([league.build_pick("KC")], week=3)
    league.finish_game("KC", 20, 10)
    assert entry.read_standing(week=3)["points"] == 1


def test_undoing_a_move_restores_the_pick(league, entry):
    league.update_game("KC", week=3, kickoff=WEEK_3_KICKOFF)
    league.update_game("KC", week=1, kickoff=FIRST_KICKOFF)
    league.finish_game("KC", 20, 10)
    assert entry.read_standing()["points"] == 1


def test_move_keeps_the_highest_confidence_weight(league, commissioner):
    entry = create_pool(league, commissioner, "confidence").commissioner_entry
    entry.put_picks([league.build_pick("SF", confidence=4)])
    league.update_game("KC", week=3, kickoff=WEEK_3_KICKOFF)
    assert entry.read_pick_set()["pickLimit"] == 4


def test_original_week_does_not_reveal_which_moved_game_was_picked(league, entry):
    for team in ("KC", "SF"):
        league.update_game(team, week=3, kickoff=WEEK_3_KICKOFF)
    games = entry.user.read(f"{entry.pool.path}/games", week=1)["items"]
    assert [game["homeTeam"] for game in games if game["isMoved"]] == ["KC", "SF"]


def test_survivor_pick_on_a_moved_game_survives_its_week(league, commissioner, member):
    pool = create_pool(league, commissioner, "survivor")
    entry = pool.join(member)
    entry.pick_teams("KC")
    pool.commissioner_entry.pick_teams("SF")
    league.update_game("KC", week=3, kickoff=WEEK_3_KICKOFF)

    league.advance_to_kickoff("SF")
    league.finish_game("SF", 20, 10)

    assert entry.read_standing()["eliminated"] is False
