from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.administration import create_box_pool, read_activity
from tests.support.pools import create_pool


@pytest.fixture
def pools(league, commissioner):
    pools = [create_pool(league, commissioner, name=name) for name in ("Family", "Office")]
    for pool in pools:
        pool.commissioner_entry.pick_teams("KC")
    return pools


def get_path(pool):
    return f"{pool.path}/shared-results/{pool.league.get_game_id('KC')}"


def share_result(pool, expect=200, **result):
    body = {"status": "final", "homeScore": 17, "awayScore": 14, **result}
    return pool.commissioner.put(get_path(pool), json=body, expect=expect)


def list_changed_names(report):
    return [pool["name"] for pool in report["changedPools"]]


def read_points(pools):
    return [pool.commissioner_entry.read_standing()["points"] for pool in pools]


def read_game(pool):
    return pool.commissioner.read(f"{pool.path}/games", week=1)["items"][0]


def test_result_scores_in_each_pool(pools):
    assert list_changed_names(share_result(pools[0])) == ["Family", "Office"]
    assert read_points(pools) == [1, 1]


def test_each_pool_logs_one_event(pools):
    event_counts = [len(read_activity(pool)) for pool in pools]
    share_result(pools[0])
    assert [len(read_activity(pool)) - 1 for pool in pools] == event_counts


def test_pool_that_has_the_result_is_not_reported(pools):
    pools[1].put_result("KC", homeScore=17, awayScore=14)
    assert list_changed_names(share_result(pools[0])) == ["Family"]


def test_pool_that_does_not_play_the_game_is_skipped(league, commissioner, pools):
    create_pool(league, commissioner, name="Late Start", startWeek=2)
    assert list_changed_names(share_result(pools[0])) == ["Family", "Office"]


def test_another_commissioners_pool_is_unchanged(league, commissioner, member, pools):
    other_pool = create_pool(league, member)
    other_pool.join(commissioner)
    share_result(pools[0])
    assert read_game(other_pool)["status"] == "scheduled"


def test_omitted_quarter_scores_stay_in_the_pool_that_entered_them(league, commissioner, pools):
    box_pool = create_box_pool(league, commissioner)
    box_pool.put_result("KC", status="live", quarterScores=[{"home": 7, "away": 0}])
    share_result(pools[0])
    game = read_game(box_pool)
    assert (game["status"], game["quarterScores"]) == ("final", [{"home": 7, "away": 0}])


def test_conflict_with_another_pools_quarters_changes_no_pool(league, commissioner, pools):
    box_pool = create_box_pool(league, commissioner, name="Squares")
    box_pool.put_result("KC", status="live", quarterScores=[{"home": 21, "away": 0}])
    assert "Squares" in share_result(pools[0], expect=422)["message"]
    assert read_points(pools) == [0, 0]


def test_clearing_restores_the_feeds_result_in_each_pool(commissioner, pools):
    share_result(pools[0])
    report = commissioner.delete(get_path(pools[1]), expect=200)
    assert (list_changed_names(report), read_points(pools)) == (["Family", "Office"], [0, 0])


def test_member_is_refused(pools, member):
    pools[0].join(member)
    member.delete(get_path(pools[0]), expect=403)


def test_simultaneous_requests_from_different_pools_leave_one_result(pools):
    with ThreadPoolExecutor(6) as executor:
        list(executor.map(lambda score: share_result(pools[score % 2], homeScore=score), range(12)))
    assert read_game(pools[0])["homeScore"] == read_game(pools[1])["homeScore"]
