import pytest

from tests.support.administration import create_box_pool
from tests.support.pools import create_pool


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner, againstSpread=True)


def read_games(pool, **query):
    return pool.commissioner.read(f"{pool.path}/admin/games", **query)["items"]


def test_lists_the_current_week_by_default(pool):
    assert [game["week"] for game in read_games(pool)] == [1, 1, 1, 1]


def test_feeds_line_is_beside_the_commissioners(league, pool):
    league.update_game("KC", home_line=-3)
    pool.put_spread("KC", 0)
    game = read_games(pool)[0]
    assert (game["homeLine"], game["feed"]["homeLine"], game["isLineOverridden"]) == (0, -3, True)


def test_feeds_result_is_beside_the_override(league, pool):
    league.finish_game("KC", 10, 30)
    pool.put_result("KC", homeScore=17, awayScore=14)
    game = read_games(pool)[0]
    assert (game["homeScore"], game["feed"]["homeScore"]) == (17, 10)
    assert (game["isResultOverridden"], game["isLineOverridden"]) == (True, False)


def test_each_part_of_a_result_has_its_own_override_flag(pool):
    pool.put_result("KC", homeScore=3, awayScore=0, touchdownScorers=[])
    game = read_games(pool)[0]
    assert (game["areScorersOverridden"], game["areQuarterScoresOverridden"]) == (True, False)


def test_last_update_is_the_time_of_the_feeds_change(league, pool):
    league.advance_to_kickoff("KC")
    league.update_game("KC", status="live")
    assert read_games(pool)[0]["feed"]["updatedAt"] == "2030-09-06T00:20:00Z"


def test_scorer_must_match_a_name_on_their_own_teams_roster(league, pool):
    league.add_players("KC", "DJ Moore", "Sam Ivers")
    scorers = [("KC", "D.J. Moore"), ("KC", "S. Ivers"), ("BAL", "Sam Ivers")]
    league.finish_game(
        "KC", 14, 7, touchdown_scorers=[{"team": t, "player_name": name} for t, name in scorers]
    )
    assert read_games(pool)[0]["unmatchedScorers"] == [
        {"team": "KC", "playerName": "S. Ivers"},
        {"team": "BAL", "playerName": "Sam Ivers"},
    ]


def test_other_pools_are_the_commissioners_that_play_the_game(league, pool, commissioner, member):
    create_box_pool(league, commissioner, name="Squares")
    create_pool(league, commissioner, name="Late Start", startWeek=2)
    create_pool(league, member, name="Wen's Pool").join(commissioner)
    names = [[item["name"] for item in game["otherPools"]] for game in read_games(pool)]
    assert names == [["Squares"], [], [], []]


def test_moved_game_is_listed_only_in_its_new_week(league, pool):
    pool.commissioner_entry.pick_teams("KC")
    league.update_game("KC", week=2)
    assert [len(read_games(pool, week=week)) for week in (1, 2)] == [3, 5]


def test_member_is_refused(pool, member):
    pool.join(member)
    member.get(f"{pool.path}/admin/games", expect=403)
