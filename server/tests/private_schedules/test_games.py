import pytest

from tests.support.pools import create_pool
from tests.support.private_schedules import (
    add_game,
    create_box_pool,
    delete_game,
    edit_game,
    load_audit_events,
    pick_home_team,
    read_games,
)


def test_added_game_is_listed_for_members(pool, member):
    pool.join(member)

    add_game(pool)

    games = member.read(f"{pool.path}/games", week=1)["items"]
    assert [game["home"]["name"] for game in games] == ["Tigers"]


def test_member_cannot_add_game(pool, member):
    pool.join(member)

    member.post(f"{pool.path}/games", json={}, expect=403)


def test_shared_league_cannot_be_edited(league, commissioner):
    assert add_game(create_pool(league, commissioner), expect=409)["code"] == "shared_schedule"


def test_another_pools_game_is_not_found(pool, commissioner):
    game = add_game(create_pool(None, commissioner))

    edit_game(pool, game, week=2, expect=404)


def test_team_cannot_play_itself(pool):
    assert add_game(pool, "Tigers", "tigers", expect=422)["code"] == "same_team"


@pytest.mark.parametrize("kickoff", ["2030-09-08T13:00:00", "0001-01-01T00:00:00+14:00"])
def test_invalid_kickoff_is_refused(pool, kickoff):
    add_game(pool, kickoff=kickoff, expect=422)


def test_edit_is_audited_with_old_and_new_values(server, pool):
    edit_game(pool, add_game(pool), kickoff="2030-09-09T00:20:00Z")

    event = load_audit_events(server)[-1]
    assert (event.old_value, event.new_value) == (
        "WIL @ TIG, week 1, 2030-09-08T17:00Z",
        "WIL @ TIG, week 1, 2030-09-09T00:20Z",
    )


def test_corrected_team_name_leaves_no_unused_team(pool, commissioner):
    edit_game(pool, add_game(pool, "Wildcts"), awayTeam="Wildcats")

    teams = commissioner.read(f"{pool.path}/schedule")["teams"]
    assert [team["name"] for team in teams] == ["Tigers", "Wildcats"]


def test_omitted_team_stays_when_its_abbreviation_is_another_teams_name(pool):
    game = add_game(pool, "Wildcats", "Tigers")
    add_game(pool, "Hornets", "Tig")

    assert edit_game(pool, game, week=2)["home"]["name"] == "Tigers"


def test_picked_team_cannot_be_replaced(pool):
    game = add_game(pool)
    pick_home_team(pool, game)

    assert edit_game(pool, game, homeTeam="Hornets", expect=409)["code"] == "team_has_picks"


def test_game_without_picks_is_deleted(pool):
    delete_game(pool, add_game(pool))

    assert read_games(pool) == []


def test_game_with_picks_cannot_be_deleted(pool):
    game = add_game(pool)
    pick_home_team(pool, game)

    assert delete_game(pool, game, expect=409)["code"] == "game_in_use"


def test_game_with_picks_can_be_cancelled(pool):
    game = add_game(pool)
    pick_home_team(pool, game)

    assert edit_game(pool, game, status="cancelled")["status"] == "cancelled"


def add_finished_game(pool):
    game = add_game(pool)
    result = {"status": "final", "homeScore": 17, "awayScore": 14}
    pool.commissioner.put(f"{pool.path}/results/{game['id']}", json=result, expect=200)
    return game


def test_schedule_shows_the_entered_result(pool):
    add_finished_game(pool)

    assert [(game["status"], game["homeScore"]) for game in read_games(pool)] == [("final", 17)]


def test_game_with_result_override_cannot_be_cancelled(pool):
    game = add_finished_game(pool)

    assert edit_game(pool, game, status="cancelled", expect=409)["code"] == "result_overridden"


def test_deleting_a_weeks_only_game_leaves_standings_readable(pool):
    delete_game(pool, add_finished_game(pool))

    assert pool.commissioner_entry.read_standing()["points"] == 0


@pytest.mark.parametrize(("weight", "expected_status"), [(2, 409), (1, 204)])
def test_deletion_keeps_confidence_weights_in_range(commissioner, weight, expected_status):
    pool = create_pool(None, commissioner, "confidence")
    picked_game, other_game = add_game(pool), add_game(pool, "Hornets", "Owls")
    pick_home_team(pool, picked_game, confidence=weight)

    delete_game(pool, other_game, expect=expected_status)


def test_game_that_locked_its_week_cannot_be_deleted(server, commissioner):
    pool = create_pool(None, commissioner, lockRule="weekStart")
    first_game = add_game(pool, "Hornets", "Owls", kickoff="2030-09-03T00:00:00Z")
    pick_home_team(pool, add_game(pool))
    server.clock.advance(days=1)

    delete_game(pool, first_game, expect=409)


def test_box_pool_game_cannot_be_deleted(commissioner):
    pool = create_box_pool(commissioner)

    delete_game(pool, read_games(pool)[0], expect=409)


def test_box_pool_takes_no_second_game(commissioner):
    assert add_game(create_box_pool(commissioner), expect=409)["code"] == "box_has_one_game"
