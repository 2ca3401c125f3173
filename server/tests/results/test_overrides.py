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


def add_adjustment(entry, points, expect=201):
    request = {"points": points, "reason": "Late pick honored"}
    return entry.user.post(f"/entries/{entry.id}/adjustments", json=request, expect=expect)


def test_adjustment_counts_toward_the_season_only(league, entry):
    league.finish_game("KC", 20, 10)
    add_adjustment(entry, 2.5)
    assert [entry.read_standing(**query)["points"] for query in ({}, {"week": 1})] == [3.5, 1]


def test_adjustment_survives_a_recalculation(entry):
    add_adjustment(entry, -1)
    entry.pool.recalculate()
    assert entry.read_standing()["points"] == -1


def test_removing_an_adjustment_takes_its_points_back(entry):
    adjustment = add_adjustment(entry, 2)
    entry.user.delete(f"/entries/{entry.id}/adjustments/{adjustment['id']}", expect=204)
    assert entry.read_standing()["points"] == 0


def test_members_can_read_an_adjustments_reason(entry, member):
    entry.pool.join(member)
    add_adjustment(entry, 2)
    (adjustment,) = member.read(f"{entry.pool.path}/adjustments")["items"]
    assert (adjustment["entryName"], adjustment["reason"]) == ("Dana", "Late pick honored")


@pytest.mark.parametrize("points", [0, 0.25])
def test_adjustment_outside_half_point_steps_is_refused(entry, points):
    add_adjustment(entry, points, expect=422)
