import pytest

from tests.support.notifications import read_notifications
from tests.support.pools import create_pool


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner, againstSpread=True)


def update_spreads(pool, expect=204, **lines_by_team):
    home_lines = {pool.league.get_game_id(team): line for team, line in lines_by_team.items()}
    path = f"{pool.path}/spreads"
    return pool.commissioner.patch(path, json={"homeLines": home_lines}, expect=expect)


def read_lines(pool, *teams):
    games = pool.commissioner.read(f"{pool.path}/games", week=1)["items"]
    lines = {game["homeTeam"]: game["homeLine"] for game in games}
    return [lines[team] for team in teams]


def test_one_request_sets_and_resets_lines(league, pool):
    league.update_game("SF", home_line=-7)
    pool.put_spread("SF", 1)
    update_spreads(pool, KC=-3.5, SF=None)
    assert read_lines(pool, "KC", "SF") == [-3.5, -7]


def test_locked_game_is_named_and_no_line_changes(league, pool):
    league.advance_to_kickoff("KC")
    error = update_spreads(pool, expect=409, SF=2, KC=-3.5)
    assert (error["gameIds"], read_lines(pool, "SF")) == ([league.get_game_id("KC")], [0])


@pytest.mark.parametrize("home_line", [30.5, 1.25])
def test_invalid_line_is_refused(pool, home_line):
    update_spreads(pool, expect=422, KC=home_line)


def test_member_gets_one_notification(pool, member):
    pool.join(member).pick_teams("KC", "SF")
    update_spreads(pool, KC=-3.5, SF=2)
    assert read_notifications(member) == ["The spread changed in 2 games that you picked."]
