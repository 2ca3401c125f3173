import pytest

from tests.support.pools import create_pool


@pytest.fixture
def entry(league, commissioner):
    entry = create_pool(league, commissioner).commissioner_entry
    entry.pick_teams("KC")
    return entry


def clear_override(entry):
    path = f"{entry.pool.path}/results/{entry.pool.league.get_game_id('KC')}"
    entry.user.delete(path, expect=200)


def test_override_scores_within_the_request(entry):
    entry.pool.put_result("KC", homeScore=17, awayScore=14)
    assert entry.read_standing()["points"] == 1


def test_override_beats_a_later_feed_result(league, entry):
    entry.pool.put_result("KC", homeScore=17, awayScore=14)
    league.finish_game("KC", 0, 30)
    assert entry.read_standing()["points"] == 1


def test_clearing_an_override_restores_the_feeds_result(league, entry):
    league.finish_game("KC", 0, 30)
    entry.pool.put_result("KC", homeScore=17, awayScore=14)
    clear_override(entry)
    assert entry.read_standing()["losses"] == 1


def test_clearing_the_only_result_removes_its_points(entry):
    entry.pool.put_result("KC", homeScore=17, awayScore=14)
    clear_override(entry)
    assert entry.read_standing()["points"] == 0


def test_override_leaves_another_pool_unchanged(league, entry, member):
    other_entry = create_pool(league, member).commissioner_entry
    other_entry.pick_teams("KC")
    league.finish_game("KC", 0, 30)

    entry.pool.put_result("KC", homeScore=17, awayScore=14)
    other_entry.pool.recalculate()

    assert other_entry.read_standing()["points"] == 0


@pytest.mark.parametrize(
    "result",
    [
        {"homeScore": 17},
        {"homeScore": 17, "awayScore": 14, "quarterScores": [{"home": 7}, {"home": 3}]},
        {"homeScore": 17, "awayScore": 14, "quarterScores": [{"home": 0, "away": 21}]},
        {"homeScore": 17, "awayScore": 14, "quarterScores": [{"home": 10, "away": 14}] * 4},
    ],
    ids=["one score", "falling quarter", "quarter above final", "overtime without a tie"],
)
def test_impossible_result_is_refused(entry, result):
    assert entry.pool.put_result("KC", expect=422, **result)["code"] == "impossible_result"


def test_scorer_of_a_third_team_is_refused(entry):
    scorers = [{"team": "SF", "playerName": "Sam Ivers"}]
    error = entry.pool.put_result(
        "KC", homeScore=7, awayScore=0, touchdownScorers=scorers, expect=422
    )
    assert error["code"] == "team_not_in_game"
