import pytest

from tests.support.pools import create_pool


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner, hasWeeklyTiebreak=True)


@pytest.fixture
def entry(pool, member):
    return pool.join(member)


def save_prediction(entry, total_points, expect=200):
    picks = [entry.pool.league.build_pick("KC")]
    return entry.put_picks(picks, totalPointsPrediction=total_points, expect=expect)


def finish_week_with_41_points(league):
    for team in ("KC", "PHI", "ATL", "SF"):
        league.finish_game(team, 21, 20)


def read_week_winners(pool):
    return [row["entryName"] for row in pool.read_standings(week=1) if row["isWeekWinner"]]


@pytest.mark.parametrize(
    ("commissioner_prediction", "expected_winners"),
    [(50, ["Wen"]), (None, ["Wen"]), (41, ["Dana"]), (38, ["Dana", "Wen"])],
)
def test_closest_prediction_wins_a_tied_week(
    league, pool, entry, commissioner_prediction, expected_winners
):
    save_prediction(pool.commissioner_entry, commissioner_prediction)
    save_prediction(entry, 44)
    finish_week_with_41_points(league)
    assert read_week_winners(pool) == expected_winners


def test_prediction_does_not_order_the_season(league, pool, entry):
    save_prediction(pool.commissioner_entry, 0)
    save_prediction(entry, 41)
    finish_week_with_41_points(league)
    assert entry.read_standing()["rank"] == 2


def test_save_without_the_field_keeps_the_prediction(entry):
    save_prediction(entry, 44)
    assert entry.pick_teams("KC", "SF")["totalPointsPrediction"] == 44


def test_prediction_stays_open_until_the_last_game(league, entry):
    save_prediction(entry, 44)
    league.advance_to_kickoff("SF", seconds=-1)
    assert save_prediction(entry, 45)["totalPointsPrediction"] == 45


def test_prediction_locks_with_the_last_game(league, entry):
    save_prediction(entry, 44)
    league.advance_to_kickoff("SF")
    assert save_prediction(entry, 45, expect=409)["gameIds"] == [league.get_game_id("SF")]


@pytest.mark.parametrize(("seconds", "expected"), [(-1, None), (0, 44)])
def test_prediction_is_hidden_until_the_last_game(league, pool, entry, seconds, expected):
    save_prediction(pool.commissioner_entry, 44)
    league.advance_to_kickoff("SF", seconds=seconds)
    row = entry.user.read(f"{pool.path}/field", week=1)["items"][0]
    assert row["totalPointsPrediction"] == expected
