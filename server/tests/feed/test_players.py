from tests.support.imports import build_csv, get_counts, get_error_cells, import_feed

HEADER = "team,player_name,position"


def import_players(server, *lines, **options):
    return import_feed(server, build_csv(*lines), kind="players", **options)


def test_repeated_player_collapses(server, load_players):
    report = import_players(server, HEADER, "CHI,DJ Moore,WR", "Bears,D.J. Moore,")

    assert get_counts(report) == (1, 0, 0)
    assert load_players() == [("CHI", "D.J. Moore", "WR")]


def test_same_name_on_two_teams_is_two_players(server):
    report = import_players(server, HEADER, "BUF,Josh Allen,QB", "JAX,Josh Allen,LB")

    assert get_counts(report) == (2, 0, 0)


def test_new_position_updates_player(server):
    import_players(server, HEADER, "NO,Taysom Hill,QB")

    assert get_counts(import_players(server, HEADER, "NO,Taysom Hill,TE")) == (0, 1, 0)


def test_blank_position_erases_nothing(server, load_players):
    import_players(server, HEADER, "NO,Taysom Hill,QB")

    import_players(server, HEADER, "NO,Taysom Hill,")

    assert load_players() == [("NO", "Taysom Hill", "QB")]


def test_first_and_last_name_columns_are_joined(server, load_players):
    import_players(server, "First Name,Last Name,Pos,Team", "Josh,Allen,QB,Bills")

    assert load_players() == [("BUF", "Josh Allen", "QB")]


def test_nflverse_roster_keeps_only_the_requested_season(server, load_players):
    import_players(server, "season,team,full_name", "2029,KC,Old Player", "2030,KC,New Player")

    assert load_players() == [("KC", "New Player", None)]


def test_error_lists_every_bad_row(server):
    lines = [",Josh Allen,QB", "BUF,,QB", "XYZ,Josh Allen,QB", "JAX,Brian Thomas, Jr.,WR"]

    error = import_players(server, HEADER, *lines, expect=422)

    assert get_error_cells(error) == [(2, "team"), (3, "player_name"), (4, "team"), (5, None)]


def test_file_past_the_team_limit_is_refused(server):
    lines = [f"Team {number},Sam Ivers,QB" for number in range(1001)]

    error = import_players(server, HEADER, *lines, league="ncaa/2030", expect=413)

    assert error["code"] == "too_many_teams"
