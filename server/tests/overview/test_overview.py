import pytest

from tests.support.pools import create_pool

HOME_TEAMS = ("KC", "PHI", "ATL", "SF")


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner, endWeek=2)


def read_pool(pool):
    return pool.commissioner.read(pool.path)


def test_current_week_is_the_first_weeks_before_the_season(server, pool):
    server.clock.advance(days=-20)
    assert read_pool(pool)["currentWeek"] == 1


def test_current_week_moves_on_when_its_games_are_over(league, pool):
    league.update_game("KC", status="postponed")
    for team in HOME_TEAMS[1:]:
        league.finish_game(team, 20, 10)
    assert read_pool(pool)["currentWeek"] == 2


@pytest.mark.parametrize(("hours", "expected_week"), [(-49, 1), (-47, 2)])
def test_current_week_moves_on_48_hours_before_the_next(league, pool, hours, expected_week):
    league.advance_to_kickoff("KC", week=2, hours=hours)
    assert read_pool(pool)["currentWeek"] == expected_week


def test_pool_is_active_from_its_first_lock(league, pool):
    league.advance_to_kickoff("KC")
    assert read_pool(pool)["status"] == "active"


@pytest.mark.parametrize(
    ("last_status", "expected"), [("cancelled", "completed"), ("postponed", "active")]
)
def test_pool_completes_when_every_game_is_final_or_cancelled(league, pool, last_status, expected):
    for week in (1, 2):
        for team in HOME_TEAMS:
            league.finish_game(team, 20, 10, week=week)
    league.update_game("SF", 2, status=last_status)
    assert read_pool(pool)["status"] == expected


def test_picks_due_leave_out_locked_and_picked_games(league, pool):
    pool.commissioner_entry.pick_teams("PHI")
    league.advance_to_kickoff("KC")
    assert read_pool(pool)["duePickCount"] == 2


def test_next_lock_is_the_first_with_a_pick_due(pool):
    pool.commissioner_entry.pick_teams("KC", "PHI", "ATL")
    assert read_pool(pool)["nextLockAt"] == "2030-09-10T00:20:00Z"


def test_card_shows_the_gap_to_the_leader(league, pool, member):
    pool.join(member).pick_teams("KC")
    league.finish_game("KC", 20, 10)
    (entry,) = pool.commissioner.read("/pools")["items"][0]["myEntries"]
    assert (entry["rank"], entry["pointsLead"]) == (2, -1)
