import pytest

from tests.support.notifications import read_notifications
from tests.support.pools import create_pool


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner, againstSpread=True)


@pytest.fixture
def week_start_pool(league, commissioner):
    return create_pool(league, commissioner, againstSpread=True, lockRule="weekStart")


def read_line(pool, team):
    games = pool.commissioner.read(f"{pool.path}/games", week=1)["items"]
    return next(game["homeLine"] for game in games if game["homeTeam"] == team)


def test_game_without_a_line_counts_as_even(pool):
    assert read_line(pool, "KC") == 0


def test_commissioners_line_beats_the_feeds(league, pool):
    pool.put_spread("KC", -7)
    league.update_game("KC", home_line=-3)
    assert read_line(pool, "KC") == -7


def test_reset_returns_to_the_feeds_line(league, pool):
    league.update_game("KC", home_line=-3)
    pool.put_spread("KC", -7)
    path = f"{pool.path}/spreads/{league.get_game_id('KC')}"
    assert pool.commissioner.delete(path, expect=200)["homeLine"] == -3


def test_latest_line_scores_an_earlier_pick(league, pool):
    pool.put_spread("KC", -2.5)
    pool.commissioner_entry.pick_teams("KC")
    pool.put_spread("KC", -3.5)
    league.finish_game("KC", 24, 21)
    assert pool.commissioner_entry.read_standing()["points"] == 0


@pytest.mark.parametrize("home_line", [30.5, -31, 3.25, "three"])
def test_line_outside_half_points_within_30_is_refused(pool, home_line):
    pool.put_spread("KC", home_line, expect=422)


def test_line_locks_at_kickoff(league, pool):
    league.advance_to_kickoff("KC")
    assert pool.put_spread("KC", -3, expect=409)["code"] == "spread_locked"


def test_week_start_locks_sundays_line_on_thursday(league, week_start_pool):
    league.advance_to_kickoff("KC", days=2)
    assert week_start_pool.put_spread("PHI", -3, expect=409)["code"] == "spread_locked"


@pytest.mark.parametrize(("hours", "expected_line"), [(-49, -6), (-47, -3)])
def test_feed_changes_a_line_until_48_hours_before_the_week(league, pool, hours, expected_line):
    league.update_game("PHI", home_line=-3)
    league.advance_to_kickoff("KC", hours=hours)
    league.update_game("PHI", home_line=-6)
    assert read_line(pool, "PHI") == expected_line


@pytest.mark.parametrize(("minutes", "expected_line"), [(-1, -6), (0, 0)])
def test_feed_fills_an_empty_line_until_kickoff(league, pool, minutes, expected_line):
    league.advance_to_kickoff("PHI", minutes=minutes)
    league.update_game("PHI", home_line=-6)
    assert read_line(pool, "PHI") == expected_line


def test_feed_does_not_fill_a_line_whose_week_has_locked(league, pool, week_start_pool):
    league.advance_to_kickoff("KC", days=1)
    league.update_game("PHI", home_line=-6)
    assert (read_line(week_start_pool, "PHI"), read_line(pool, "PHI")) == (0, -6)


def test_only_pick_holders_are_notified_of_a_change(pool, member):
    pool.join(member).pick_teams("BAL")
    pool.put_spread("KC", -3.5)
    assert [read_notifications(user) for user in (member, pool.commissioner)] == [
        ["The spread in BAL @ KC is now KC by 3.5 (it was even). You have a pick on this game."],
        [],
    ]


def test_several_feed_changes_make_one_notification(league, pool, member):
    pool.join(member).pick_teams("BAL", "PHI")
    league.apply_changes(
        updates=[(league.get_game_id(team), {"home_line": -3}) for team in ("KC", "PHI")]
    )
    assert read_notifications(member) == ["The spread changed in 2 games that you picked."]
