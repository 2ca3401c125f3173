import pytest

from tests.support.imports import (
    GAMES_HEADER,
    KICKOFF,
    build_csv,
    get_counts,
    get_error_cells,
    import_feed,
)

HEADER = "external_id,team,player_name"


@pytest.fixture(autouse=True)
def import_two_games(server):
    rows = [f"a,1,{KICKOFF},BAL,KC", f"b,1,{KICKOFF},GB,PHI"]
    import_feed(server, build_csv(f"external_id,{GAMES_HEADER}", *rows))


def import_touchdowns(server, *lines, **options):
    return import_feed(server, build_csv(*lines), kind="touchdowns", **options)


def test_file_replaces_scorers_of_only_the_games_it_names(server, load_games):
    import_touchdowns(server, HEADER, "a,BAL,Derrick Henry", "b,PHI,Saquon Barkley")

    import_touchdowns(server, HEADER, "a,Chiefs,Xavier Worthy", "a,KC,Xavier Worthy")

    assert [game.touchdown_scorers for game in load_games()] == [
        [{"team": "KC", "player_name": "Xavier Worthy"}],
        [{"team": "PHI", "player_name": "Saquon Barkley"}],
    ]


def test_row_without_player_records_game_without_touchdowns(server, load_games):
    import_touchdowns(server, HEADER, "a,,")

    assert [game.touchdown_scorers for game in load_games()] == [[], None]


def test_same_scorers_in_another_order_are_unchanged(server):
    import_touchdowns(server, HEADER, "a,BAL,Derrick Henry", "a,KC,Xavier Worthy")

    report = import_touchdowns(server, HEADER, "a,KC,Xavier Worthy", "a,BAL,Derrick Henry")

    assert get_counts(report) == (0, 0, 1)


def test_week_and_team_identify_game_without_id(server, load_games):
    import_touchdowns(server, "Week,Team,Scorer", "1,Packers,Jayden Reed")

    assert load_games()[1].touchdown_scorers == [{"team": "GB", "player_name": "Jayden Reed"}]


def test_error_lists_unknown_game_and_foreign_team(server):
    error = import_touchdowns(server, HEADER, "z,KC,Travis Kelce", "a,GB,Jayden Reed", expect=422)

    assert get_error_cells(error) == [(2, "external_id"), (3, "team")]


def test_file_of_several_seasons_keeps_only_the_requested_one(server, load_games):
    import_touchdowns(server, "season,week,team,scorer", "2029,1,KC,Old Name", "2030,1,KC,New Name")

    assert load_games()[0].touchdown_scorers == [{"team": "KC", "player_name": "New Name"}]
