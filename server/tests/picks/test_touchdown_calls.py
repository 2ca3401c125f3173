import pytest

from tests.support.pools import create_pool


@pytest.fixture
def entry(league, commissioner):
    league.add_players("KC", "DJ Moore", "Brian Thomas Jr.", "Sam Ivers")
    return create_pool(league, commissioner, "tdcalls", tdPicksPerWeek=2).commissioner_entry


def call_players(entry, *names, team="KC", expect=200):
    picks = [entry.pool.league.build_pick(team, playerName=name) for name in names]
    return entry.put_picks(picks, expect=expect)


def test_two_players_of_one_game_are_saved_as_the_roster_spells_them(entry):
    picks = call_players(entry, "d.j. moore", "Brian Thomas")["picks"]
    assert [pick["playerName"] for pick in picks] == ["DJ Moore", "Brian Thomas Jr."]


def test_one_player_in_two_spellings_is_refused(entry):
    assert call_players(entry, "DJ Moore", "D.J. Moore", expect=422)["code"] == "duplicate_player"


def test_player_of_another_team_is_refused(entry):
    assert call_players(entry, "DJ Moore", team="BAL", expect=422)["code"] == "player_not_on_roster"


def test_call_past_the_limit_is_refused(entry):
    error = call_players(entry, "DJ Moore", "Brian Thomas", "Sam Ivers", expect=422)
    assert error["code"] == "too_many_picks"


def test_final_without_scorers_leaves_calls_unscored(league, entry):
    call_players(entry, "DJ Moore")
    league.finish_game("KC", 7, 0)
    assert entry.read_standing()["losses"] == 0


def test_recording_no_scorers_makes_calls_losses(league, entry):
    call_players(entry, "DJ Moore")
    league.finish_game("KC", 3, 0)
    league.update_game("KC", touchdown_scorers=[])
    assert entry.read_standing()["losses"] == 1


def test_override_without_scorers_keeps_the_feeds(league, entry):
    call_players(entry, "DJ Moore")
    league.finish_game("KC", 7, 0, touchdown_scorers=[{"team": "KC", "player_name": "DJ Moore"}])
    entry.pool.put_result("KC", homeScore=8, awayScore=0)
    assert entry.read_standing()["points"] == 1


def test_rosters_list_each_teams_players(entry):
    rosters = entry.user.read(f"{entry.pool.path}/rosters")["items"]
    players = next(item["players"] for item in rosters if item["team"]["abbreviation"] == "KC")
    assert [player["name"] for player in players] == ["Brian Thomas Jr.", "DJ Moore", "Sam Ivers"]


def test_feeds_scorers_count_after_an_override_while_the_feed_has_no_final(league, entry):
    call_players(entry, "DJ Moore")
    entry.pool.put_result("KC", homeScore=7, awayScore=0)
    league.update_game("KC", touchdown_scorers=[{"team": "KC", "player_name": "DJ Moore"}])
    assert entry.read_standing()["points"] == 1
