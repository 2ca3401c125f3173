from concurrent.futures import ThreadPoolExecutor

from tests.support.imports import (
    GAMES_HEADER,
    KICKOFF,
    build_csv,
    get_counts,
    get_error_cells,
    import_feed,
)

SCORES_HEADER = f"{GAMES_HEADER},away_score,home_score"
ID_HEADER = f"external_id,{GAMES_HEADER}"
WEEK_ONE = build_csv(GAMES_HEADER, f"1,{KICKOFF},BAL,KC", f"1,{KICKOFF},GB,PHI")


def test_import_creates_league_season_with_its_games(server, member):
    report = import_feed(server, build_csv(f"{GAMES_HEADER},home_line", f"1,{KICKOFF},BAL,KC,-3"))

    (game,) = member.read("/leagues/nfl/2030/games")["items"]
    assert get_counts(report) == (1, 0, 0)
    assert (game["awayTeam"], game["homeTeam"], game["homeLine"]) == ("BAL", "KC", -3)


def test_repeated_import_changes_nothing(server, load_games):
    import_feed(server, WEEK_ONE)

    assert get_counts(import_feed(server, WEEK_ONE)) == (0, 0, 2)
    assert len(load_games()) == 2


def test_blank_cells_erase_nothing(server, load_games):
    header = f"{ID_HEADER},home_line,away_score,home_score,home_q1"
    import_feed(server, build_csv(header, f"a,1,{KICKOFF},BAL,KC,-3,20,27,7"))

    report = import_feed(server, build_csv(header, "a,,,,,,,,"))

    (game,) = load_games()
    assert get_counts(report) == (0, 0, 1)
    assert (game.home_line, game.status, game.home_score) == (-3, "final", 27)


def test_quarter_scores_merge_by_cell(server, load_games):
    import_feed(server, build_csv(f"{GAMES_HEADER},home_q1", f"1,{KICKOFF},BAL,KC,7"))

    import_feed(server, build_csv(f"{GAMES_HEADER},away_q1,away_q2", f"1,{KICKOFF},BAL,KC,0,3"))

    assert load_games()[0].quarter_scores == [{"home": 7, "away": 0}, {"home": None, "away": 3}]


def test_stated_status_wins_over_scores(server, load_games):
    import_feed(server, build_csv(f"{SCORES_HEADER},status", f"1,{KICKOFF},BAL,KC,0,0,Live"))

    assert load_games()[0].status == "live"


def test_external_id_follows_game_into_another_week(server, load_games):
    import_feed(server, build_csv(ID_HEADER, f"a,1,{KICKOFF},BAL,KC"))

    import_feed(server, build_csv(ID_HEADER, f"a,2,{KICKOFF},BAL,KC"))

    assert [game.week for game in load_games()] == [2]


def test_game_without_id_adopts_the_files_id(server, load_games):
    import_feed(server, build_csv(GAMES_HEADER, f"1,{KICKOFF},BAL,KC"))

    import_feed(server, build_csv(ID_HEADER, f"a,1,{KICKOFF},Ravens,Chiefs"))

    assert [game.external_id for game in load_games()] == ["a"]


def test_stored_game_under_another_id_is_refused(server):
    import_feed(server, build_csv(ID_HEADER, f"a,1,{KICKOFF},BAL,KC"))

    error = import_feed(server, build_csv(ID_HEADER, f"b,1,{KICKOFF},BAL,KC"), expect=422)

    assert get_error_cells(error) == [(2, "external_id")]


def test_reversed_sides_keep_each_teams_score_and_line(server, load_games):
    import_feed(server, build_csv(f"{SCORES_HEADER},home_line", f"1,{KICKOFF},BAL,KC,20,27,-3"))

    import_feed(server, build_csv(GAMES_HEADER, f"1,{KICKOFF},KC,BAL"))

    (game,) = load_games()
    assert (game.home_team, game.home_score, game.away_score, game.home_line) == ("BAL", 20, 27, 3)


def test_error_lists_every_bad_row_and_column(server):
    content = build_csv(
        f"{SCORES_HEADER},status",
        f"1,{KICKOFF},BAL,KC,,,",
        "one,soon,GB,PHI,,,",
        f"1,{KICKOFF},Cheifs,DEN,,,",
        f"1,{KICKOFF},NE,Patriots,,,",
        f"1,{KICKOFF},DAL,NYG,7,,final",
        f"1,{KICKOFF},SF,,,,",
        f"1,{KICKOFF},BAL,KC,,,",
        f"1,{KICKOFF},MIA,BUF,-7,3,",
    )

    assert get_error_cells(import_feed(server, content, expect=422)) == [
        (3, "kickoff"),
        (3, "week"),
        (4, "away_team"),
        (5, "away_team"),
        (6, "home_score"),
        (7, "home_team"),
        (8, None),
        (9, "away_score"),
    ]


def test_bad_file_creates_no_league_season(server, member):
    import_feed(server, WEEK_ONE + b"1,soon,NE,BUF\n", expect=422)

    member.get("/leagues/nfl/2030/games", expect=404)


def test_score_below_stored_quarter_is_refused(server):
    import_feed(server, build_csv(f"{GAMES_HEADER},home_q1", f"1,{KICKOFF},BAL,KC,14"))

    error = import_feed(server, build_csv(SCORES_HEADER, f"1,{KICKOFF},BAL,KC,3,7"), expect=422)

    assert get_error_cells(error) == [(2, "home_score")]


def test_week_past_the_game_limit_is_refused(server):
    rows = [f"1,{KICKOFF},A{number},B{number}" for number in range(151)]

    error = import_feed(server, build_csv(GAMES_HEADER, *rows), league="ncaa/2030", expect=413)

    assert error["code"] == "too_many_games"


def test_simultaneous_imports_create_each_game_once(server):
    with ThreadPoolExecutor() as executor:
        reports = list(executor.map(lambda _: import_feed(server, WEEK_ONE), range(4)))

    assert sorted(report["createdCount"] for report in reports) == [0, 0, 0, 2]


def test_late_line_is_reported_as_ignored(server):
    header = f"{GAMES_HEADER},home_line"
    import_feed(server, build_csv(header, f"1,{KICKOFF},BAL,KC,-3"))
    server.clock.advance(days=5)

    report = import_feed(server, build_csv(header, f"1,{KICKOFF},BAL,KC,-7"))

    assert (report["ignoredLineCount"], report["changes"]) == (1, [])


def test_new_game_takes_its_line_after_kickoff(server, load_games):
    server.clock.advance(days=30)

    import_feed(server, build_csv(f"{GAMES_HEADER},home_line", f"1,{KICKOFF},BAL,KC,-3"))

    assert load_games()[0].home_line == -3
