from datetime import timedelta

import pytest

from hashmark.leagues.models import Game
from tests.support.league import FIRST_KICKOFF, build_game, build_season, create_league
from tests.support.pools import create_pool

PLAYOFF_GAME = build_game(4, "BAL", "KC", FIRST_KICKOFF + timedelta(weeks=3), is_playoff=True)


def post_pool(user, **fields):
    request = {"name": "Office Pool", "format": "pickem", "leagueId": "nfl", "season": "2030"}
    return user.post("/pools", json={**request, **fields})


def test_new_pool_has_safe_defaults(league, commissioner):
    body = create_pool(league, commissioner).body
    assert (body["lockRule"], body["visibility"], body["maxEntries"], body["status"]) == (
        "perGame",
        "afterLock",
        1,
        "setup",
    )


def test_invite_code_has_six_unambiguous_characters(league, commissioner):
    code = create_pool(league, commissioner).body["inviteCode"]
    assert len(code) == 6
    assert set(code) <= set("23456789ABCDEFGHJKMNPQRSTUVWXYZ")


def test_creator_can_opt_out_of_an_entry(league, commissioner):
    assert create_pool(league, commissioner, shouldCreateEntry=False).body["myEntries"] == []


def test_start_defaults_to_the_first_week_without_a_locked_game(league, commissioner):
    league.advance_to_kickoff("KC")
    assert create_pool(league, commissioner).body["startWeek"] == 2


def test_start_defaults_to_the_current_week_when_all_have_begun(league, commissioner):
    league.advance_to_kickoff("KC", week=3)
    assert create_pool(league, commissioner).body["startWeek"] == 3


@pytest.mark.parametrize(
    ("settings", "expected_week"), [({}, 3), ({"endWeek": 4}, 4), ({"includesPlayoffs": True}, 4)]
)
def test_playoffs_are_played_only_when_chosen(server, commissioner, settings, expected_week):
    league = create_league(server, [*build_season(), PLAYOFF_GAME])
    assert create_pool(league, commissioner, **settings).body["weeks"][-1]["week"] == expected_week


def test_pool_created_during_the_playoffs_plays_them(server, commissioner):
    league = create_league(server, [*build_season(), PLAYOFF_GAME])
    league.advance_to_kickoff("KC", week=3)
    assert [week["week"] for week in create_pool(league, commissioner).body["weeks"]] == [4]


def test_default_end_takes_in_a_week_that_is_loaded_later(server, league, commissioner):
    pool = create_pool(league, commissioner)
    values = {**PLAYOFF_GAME, "is_playoff": False, "updated_at": server.clock.time}
    league.apply_changes(new_games=[Game(schedule_id=league.schedule.id, **values)])
    assert commissioner.read(pool.path)["endWeek"] == 4


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"startWeek": 3, "endWeek": 2}, "invalid_weeks"),
        ({"season": None}, "invalid_league"),
        ({"season": "1890"}, "league_not_found"),
        ({"format": "box"}, "invalid_box_game"),
        ({"format": "survivor", "hasWeeklyTiebreak": True}, "option_not_supported"),
        ({"earlyReminderHours": 1}, "invalid_reminder_times"),
        ({"maxEntries": 6}, "invalid_input"),
        ({"name": "  "}, "invalid_input"),
        ({"note": "x" * 2001}, "invalid_input"),
    ],
)
def test_invalid_settings_create_nothing(league, commissioner, fields, expected_code):
    assert post_pool(commissioner, **fields).json()["code"] == expected_code
    assert commissioner.read("/pools")["totalCount"] == 0


def test_private_schedule_starts_empty(commissioner):
    body = create_pool(None, commissioner).body
    assert (body["leagueName"], body["weeks"], body["currentWeek"]) == (
        "Private schedule",
        [],
        None,
    )


def test_private_box_pool_needs_two_names_and_a_kickoff(commissioner):
    game = {"homeTeam": "Central", "awayTeam": "Westside", "kickoff": FIRST_KICKOFF.isoformat()}
    body = create_pool(None, commissioner, "box", boxGame=game).body
    assert body["boxGame"]["home"]["name"] == "Central"


def test_pool_past_the_users_limit_is_refused(league, commissioner, monkeypatch):
    monkeypatch.setattr("hashmark.pools.roster.MAX_POOLS_PER_USER", 1)
    create_pool(league, commissioner)
    assert post_pool(commissioner).json()["code"] == "too_many_pools"
