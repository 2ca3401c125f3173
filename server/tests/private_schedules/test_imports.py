from tests.support.imports import GAMES_HEADER, KICKOFF, build_csv, get_counts
from tests.support.pools import create_pool
from tests.support.private_schedules import (
    add_game,
    create_box_pool,
    import_file,
    load_audit_events,
    pick_home_team,
    read_games,
)

GAMES = build_csv(GAMES_HEADER, f"1,{KICKOFF},Wildcats,Tigers")
RESULTS = build_csv(f"{GAMES_HEADER},away_score,home_score", "1,,Wildcats,Tigers,14,17")
TWO_SEASONS = build_csv(
    f"season,{GAMES_HEADER}", f"2029,1,{KICKOFF},GB,CHI", f"2030,1,{KICKOFF},BAL,KC"
)


def test_preview_reports_what_the_import_then_does(pool):
    preview = import_file(pool, GAMES, isPreview="true")

    assert get_counts(preview) == (1, 0, 0)
    assert import_file(pool, GAMES) == preview


def test_preview_describes_an_update(pool):
    add_game(pool)

    (change,) = import_file(pool, RESULTS, isPreview="true")["changes"]

    assert change["title"] == "Wildcats @ Tigers"
    assert change["description"] == "Week 1 · Final 14–17 · New status, score"


def test_preview_scores_nothing(pool):
    pick_home_team(pool, add_game(pool))

    import_file(pool, RESULTS, isPreview="true")

    assert pool.commissioner_entry.read_standing()["points"] == 0


def test_only_an_applied_import_is_audited(server, pool):
    import_file(pool, GAMES, isPreview="true")
    import_file(pool, GAMES)

    events = load_audit_events(server)
    assert [(event.subject, event.new_value) for event in events] == [
        ("Games", "1 added, 0 changed")
    ]


def test_imported_result_scores_the_pool(pool):
    pick_home_team(pool, add_game(pool))

    import_file(pool, RESULTS)

    assert pool.commissioner_entry.read_standing()["points"] == 1


def test_imported_touchdown_scores_imported_player(commissioner):
    pool = create_pool(None, commissioner, "tdcalls")
    game = add_game(pool)
    import_file(pool, build_csv("team,player", "Tigers,DJ Moore"), kind="players")
    pick_home_team(pool, game, playerName="DJ Moore")
    import_file(pool, RESULTS)

    import_file(pool, build_csv("week,team,player", "1,Tigers,D.J. Moore"), kind="touchdowns")

    assert pool.commissioner_entry.read_standing()["points"] == 1


def test_file_of_several_seasons_asks_for_one(pool):
    assert import_file(pool, TWO_SEASONS, expect=422)["code"] == "season_required"


def test_season_option_chooses_the_rows(pool):
    import_file(pool, TWO_SEASONS, season="2030")

    assert [game["homeTeam"] for game in read_games(pool)] == ["KC"]


def test_box_pool_imports_no_second_game(commissioner):
    pool = create_box_pool(commissioner)

    import_file(pool, GAMES, expect=409)

    assert len(read_games(pool)) == 1
