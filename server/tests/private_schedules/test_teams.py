import pytest

from tests.support.administration import read_last_change, read_last_summary
from tests.support.imports import GAMES_HEADER, build_csv
from tests.support.pools import create_pool
from tests.support.private_schedules import (
    add_game,
    edit_game,
    import_file,
    pick_home_team,
    read_games,
)
from tests.support.realtime import open_socket

FINAL = {"status": "final", "homeScore": 17, "awayScore": 14}


def add_misspelled_game(pool, **fields):
    """The home team is Tgiers, with the abbreviation TGI."""
    return add_game(pool, "Wildcats", "Tgiers", **fields)


def rename_team(pool, name="Tigers", abbreviation="TIG", *, team="TGI", expect=200):
    values = {"name": name, "abbreviation": abbreviation}
    return pool.commissioner.put(f"{pool.path}/teams/{team}", json=values, expect=expect)


def put_final(pool, game, **fields):
    pool.commissioner.put(f"{pool.path}/results/{game['id']}", json=FINAL | fields, expect=200)


def read_recalculated_points(pool):
    pool.recalculate()
    return pool.commissioner_entry.read_standing()["points"]


@pytest.fixture
def touchdown_pool(commissioner):
    """The commissioner has called Sam Lee of the Tgiers."""
    pool = create_pool(None, commissioner, "tdcalls")
    game = add_misspelled_game(pool)
    import_file(pool, build_csv("team,player", "Tgiers,Sam Lee"), kind="players")
    pick_home_team(pool, game, playerName="Sam Lee")
    return pool


def test_home_and_away_games_show_the_new_name(pool):
    add_misspelled_game(pool)
    add_game(pool, "Tgiers", "Owls", week=2)

    rename_team(pool)

    first_game, second_game = read_games(pool)
    assert (first_game["homeTeam"], first_game["home"]["nickname"]) == ("TIG", "Tigers")
    assert (second_game["awayTeam"], second_game["away"]["name"]) == ("TIG", "Tigers")


def test_pick_made_before_the_rename_still_scores(pool):
    game = add_misspelled_game(pool)
    pick_home_team(pool, game)

    rename_team(pool)
    put_final(pool, game)

    assert read_recalculated_points(pool) == 1


def test_locked_pick_follows_the_abbreviation(pool):
    game = add_misspelled_game(pool)
    pick_home_team(pool, game)
    put_final(pool, game)

    rename_team(pool)

    assert pool.commissioner_entry.read_teams() == ["TIG"]


@pytest.mark.parametrize(("abbreviation", "expected_revision"), [("TIG", 2), ("TGI", 1)])
def test_only_a_new_abbreviation_revises_the_pick_set(pool, abbreviation, expected_revision):
    pick_home_team(pool, add_misspelled_game(pool))

    rename_team(pool, "Tigers", abbreviation)

    assert pool.commissioner_entry.read_pick_set()["revision"] == expected_revision


def test_pick_history_follows_the_abbreviation(pool, commissioner):
    game = add_misspelled_game(pool)
    pick_home_team(pool, game)
    pool.commissioner_entry.put_picks([{"gameId": game["id"], "team": "WIL"}])

    rename_team(pool)

    newer, older = commissioner.read(f"/entries/{pool.commissioner_entry.id}/pick-history")["items"]
    picks = [*older["addedPicks"], *newer["removedPicks"], *newer["addedPicks"]]
    assert [pick["team"] for pick in picks] == ["TIG", "TIG", "WIL"]


def test_survivor_team_stays_used(commissioner):
    pool = create_pool(None, commissioner, "survivor")
    pick_home_team(pool, add_misspelled_game(pool))
    later_game = add_misspelled_game(pool, week=2)

    rename_team(pool)

    picks = [{"gameId": later_game["id"], "team": "TIG"}]
    error = pool.commissioner_entry.put_picks(picks, week=2, expect=422)
    assert error["code"] == "team_already_used"


def test_players_stay_on_the_team(touchdown_pool, commissioner):
    rename_team(touchdown_pool)

    (player,) = commissioner.read(f"{touchdown_pool.path}/players")["items"]
    assert (player["name"], player["team"]["name"]) == ("Sam Lee", "Tigers")


def test_entered_scorer_still_scores(touchdown_pool):
    scorers = [{"team": "WIL", "playerName": "Eli Ruiz"}, {"team": "TGI", "playerName": "Sam Lee"}]
    put_final(touchdown_pool, read_games(touchdown_pool)[0], touchdownScorers=scorers)

    rename_team(touchdown_pool)

    assert read_recalculated_points(touchdown_pool) == 1


def test_imported_scorer_still_scores(touchdown_pool):
    results = build_csv(f"{GAMES_HEADER},away_score,home_score", "1,,Wildcats,Tgiers,14,17")
    import_file(touchdown_pool, results)
    scorers = build_csv("week,team,player", "1,Tgiers,Sam Lee")
    import_file(touchdown_pool, scorers, kind="touchdowns")

    rename_team(touchdown_pool)

    assert read_recalculated_points(touchdown_pool) == 1


def test_another_pool_keeps_its_team_of_the_same_name(pool, commissioner):
    other_pool = create_pool(None, commissioner)
    pick_home_team(other_pool, add_misspelled_game(other_pool))
    add_misspelled_game(pool)

    rename_team(pool)

    assert read_games(other_pool)[0]["home"]["name"] == "Tgiers"
    assert other_pool.commissioner_entry.read_teams() == ["TGI"]


def test_rename_is_audited(pool):
    add_misspelled_game(pool)

    rename_team(pool)

    assert read_last_change(pool) == (None, "Tgiers (TGI)", "Tigers (TIG)")


def test_unchanged_team_logs_nothing(pool):
    add_misspelled_game(pool)

    rename_team(pool, "Tgiers", "TGI")

    assert "added a game" in read_last_summary(pool)


def test_rename_reaches_members_apps(server, pool, member):
    add_misspelled_game(pool)
    pool.join(member)

    with open_socket(server, member) as socket:
        rename_team(pool)

        assert socket.receive_json()["poolId"] == pool.id


def test_full_nfl_name_brings_its_nickname_and_color(pool):
    add_misspelled_game(pool)

    team = rename_team(pool, "Kansas City Chiefs", "KC")

    assert (team["nickname"], team["primaryColor"]) == ("Chiefs", "#e31837")


@pytest.mark.parametrize(
    ("name", "abbreviation"),
    [("navy", "TIG"), ("Tigers", "nav"), ("Tigers", "NAVY"), ("NAV", "TIG")],
)
def test_another_teams_name_or_abbreviation_is_refused(pool, name, abbreviation):
    add_game(pool, "Navy", "Tgiers")

    assert rename_team(pool, name, abbreviation, expect=409)["code"] == "duplicate_team"


def test_name_of_a_replaced_team_is_free(pool):
    edit_game(pool, add_game(pool, "Wildcats", "Tigers"), homeTeam="Tgiers")

    assert rename_team(pool)["name"] == "Tigers"


@pytest.mark.parametrize("abbreviation", ["", "TIGERS", "T G"])
def test_invalid_abbreviation_is_refused(pool, abbreviation):
    add_misspelled_game(pool)

    rename_team(pool, abbreviation=abbreviation, expect=422)


def test_unknown_team_is_not_found(pool):
    assert rename_team(pool, expect=404)["code"] == "team_not_found"


def test_shared_leagues_team_cannot_be_renamed(league, commissioner):
    error = rename_team(create_pool(league, commissioner), team="KC", expect=409)

    assert error["code"] == "shared_schedule"
