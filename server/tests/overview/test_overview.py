import pytest

from hashmark.formats.types import FormatKey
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


def read_rules_text(pool):
    sections = pool.commissioner.read(f"{pool.path}/rules")["sections"]
    return " ".join(paragraph for section in sections for paragraph in section["paragraphs"])


@pytest.mark.parametrize(
    ("format_key", "settings", "expected_text"),
    [
        ("pickem", {"lockRule": "weekStart"}, "lock at that week's first kickoff"),
        ("pickem", {"visibility": "never"}, "never see your picks"),
        ("pickem", {}, "The commissioner can always see every pick."),
        ("pickem", {"againstSpread": True}, "0.5 for a push"),
        ("pickem", {"allowsProxyPicks": True}, "can enter picks for any entry"),
        ("high5", {"hasWeeklyTiebreak": True}, "the closest prediction wins the week"),
        ("confidence", {"autoPickWeekLimit": 2}, "gets them in 2 weeks at most"),
        ("pickem", {"hasProjections": True}, "if the scores hold"),
        ("pickem", {"hasQuickPicks": True}, "fill open games"),
        ("tdcalls", {"tdPicksPerWeek": 7}, "up to 7 players"),
        ("survivor", {"startWeek": 2}, "from Week 2 through Week 3"),
    ],
)
def test_rules_state_the_pools_settings(league, commissioner, format_key, settings, expected_text):
    pool = create_pool(league, commissioner, format_key, **settings)
    assert expected_text in read_rules_text(pool)


@pytest.mark.parametrize("format_key", list(FormatKey))
def test_rules_of_every_format_say_that_no_money_is_handled(commissioner, format_key):
    pool = create_pool(None, commissioner, format_key)
    assert "never handles money" in commissioner.read(f"{pool.path}/rules")["moneyStatement"]
