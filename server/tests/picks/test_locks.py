from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.support.league import FIRST_KICKOFF, build_game, create_league
from tests.support.pools import create_pool

NEW_YORK = ZoneInfo("America/New_York")


@pytest.fixture
def entry(league, commissioner):
    return create_pool(league, commissioner).commissioner_entry


@pytest.fixture
def week_start_entry(league, commissioner):
    return create_pool(league, commissioner, lockRule="weekStart").commissioner_entry


@pytest.mark.parametrize(
    ("kickoff", "expected_lock"),
    [
        (datetime(2025, 10, 26, 13, tzinfo=NEW_YORK), datetime(2025, 10, 26, 17, tzinfo=UTC)),
        (datetime(2025, 11, 2, 13, tzinfo=NEW_YORK), datetime(2025, 11, 2, 18, tzinfo=UTC)),
    ],
)
def test_pick_locks_exactly_at_kickoff(server, commissioner, kickoff, expected_lock):
    server.clock.time = expected_lock - timedelta(seconds=1)
    league = create_league(server, [build_game(1, "BAL", "KC", kickoff)])
    entry = create_pool(league, commissioner).commissioner_entry
    entry.pick_teams("KC")

    server.clock.advance(seconds=1)

    assert entry.pick_teams("BAL", expect=409)["message"] == "Picks are locked"


@pytest.mark.parametrize(
    ("saved_teams", "sent_teams"), [(["KC"], ["BAL"]), (["KC"], []), ([], ["KC"])]
)
def test_changing_a_locked_game_saves_nothing(league, entry, saved_teams, sent_teams):
    entry.pick_teams(*saved_teams)
    league.advance_to_kickoff("KC")

    error = entry.pick_teams(*sent_teams, "PHI", expect=409)

    assert (error["code"], error["gameIds"]) == ("picks_locked", [league.get_game_id("KC")])
    assert entry.read_teams() == saved_teams


def test_repeating_a_locked_pick_is_valid(league, entry):
    entry.pick_teams("KC")
    league.advance_to_kickoff("KC")

    entry.pick_teams("KC", "PHI")

    assert entry.read_teams() == ["KC", "PHI"]


def test_repeating_a_scored_pick_keeps_its_points(league, entry):
    entry.pick_teams("KC")
    league.finish_game("KC", 27, 20)

    picks = entry.pick_teams("KC", "PHI")["picks"]

    assert [pick["points"] for pick in picks] == [1, None]


def test_live_result_locks_a_game_before_its_kickoff(entry):
    entry.pool.put_result("KC", status="live", homeScore=0, awayScore=0)
    assert entry.pick_teams("KC", expect=409)["code"] == "picks_locked"


@pytest.mark.parametrize(
    ("format_key", "fields"), [("survivor", {}), ("bestbet", {}), ("margin", {"margin": 3})]
)
def test_locked_single_pick_cannot_move_to_a_later_game(league, commissioner, format_key, fields):
    entry = create_pool(league, commissioner, format_key).commissioner_entry
    entry.put_picks([league.build_pick("KC", **fields)])
    league.advance_to_kickoff("KC")

    error = entry.put_picks([league.build_pick("PHI", **fields)], expect=409)

    assert error["code"] == "picks_locked"


@pytest.mark.parametrize("day_offset", [-1, 2], ids=["Wednesday", "Saturday"])
def test_week_start_locks_with_the_first_game(server, league, week_start_entry, day_offset):
    kickoff = FIRST_KICKOFF + timedelta(days=day_offset)
    league.update_game("KC", kickoff=kickoff)
    server.clock.time = kickoff - timedelta(seconds=1)
    week_start_entry.pick_teams("SF")

    server.clock.time = kickoff

    assert week_start_entry.pick_teams("NYJ", expect=409)["code"] == "picks_locked"


def test_week_start_leaves_the_next_week_open(league, week_start_entry):
    league.advance_to_kickoff("KC")
    week_start_entry.pick_teams("KC", week=2)
    assert week_start_entry.read_teams(week=2) == ["KC"]


def test_postponed_game_does_not_start_the_week(league, week_start_entry):
    league.update_game("KC", status="postponed")
    league.advance_to_kickoff("KC", hours=1)

    week_start_entry.pick_teams("PHI")

    assert week_start_entry.read_teams() == ["PHI"]


def test_postponing_after_kickoff_keeps_the_week_locked(league, week_start_entry):
    week_start_entry.pick_teams("PHI")
    league.advance_to_kickoff("KC", hours=1)

    league.update_game("KC", status="postponed")

    assert week_start_entry.pick_teams("GB", expect=409)["code"] == "picks_locked"


def test_postponing_by_override_after_kickoff_keeps_the_week_locked(league, week_start_entry):
    week_start_entry.pick_teams("PHI")
    league.advance_to_kickoff("KC", hours=1)

    week_start_entry.pool.put_result("KC", status="postponed")

    assert week_start_entry.pick_teams("GB", expect=409)["code"] == "picks_locked"


@pytest.mark.parametrize("status", ["postponed", "cancelled"])
def test_void_game_takes_no_new_pick(league, entry, status):
    league.update_game("KC", status=status)
    assert entry.pick_teams("KC", expect=409)["code"] == "game_not_playable"
