from datetime import UTC, datetime

from tests.support.imports import get_counts, import_feed, read_nfl_data


def test_nflverse_games_import_unchanged(server):
    report = import_feed(server, read_nfl_data("nflverse_games.csv"), league="nfl/2024")

    assert get_counts(report) == (285, 0, 0)


def test_nflverse_agrees_with_own_columns_for_2024(server):
    import_feed(server, read_nfl_data("nflverse_games.csv"), league="nfl/2024")

    report = import_feed(server, read_nfl_data("games_2024.csv"), league="nfl/2024")

    changed_fields = {change["description"].split(" · ")[-1] for change in report["changes"]}
    assert (changed_fields, report["ignoredLineCount"]) == ({"New quarter scores"}, 0)


def test_nflverse_roster_imports_unchanged(server):
    content = read_nfl_data("nflverse_roster_2024.csv")

    report = import_feed(server, content, kind="players", league="nfl/2024")

    assert get_counts(report) == (3216, 0, 0)


def test_touchdowns_of_2024_import(server, load_games):
    import_feed(server, read_nfl_data("games_2024.csv"), league="nfl/2024")

    import_feed(server, read_nfl_data("touchdowns_2024.csv"), kind="touchdowns", league="nfl/2024")

    assert load_games()[0].touchdown_scorers[0] == {"team": "BAL", "player_name": "Derrick Henry"}


def test_fixture_download_result_is_home_then_away(server, load_games):
    content = read_nfl_data("layouts/fixturedownload_2025.csv")

    import_feed(server, content, timezone="America/New_York")

    game = load_games()[0]
    assert (game.home_team, game.home_score, game.away_score) == ("PHI", 24, 20)
    assert game.kickoff == datetime(2025, 9, 5, 0, 20, tzinfo=UTC)


def test_pool_sheet_matches_the_same_games_as_fixture_download(server):
    content = read_nfl_data("layouts/fixturedownload_2025.csv")
    import_feed(server, content, timezone="America/New_York")

    report = import_feed(server, read_nfl_data("layouts/own_pool_sheet_2025.csv"), timezone="UTC")

    assert report["createdCount"] == 0


def test_office_pool_sheet_is_refused_for_missing_times(server):
    error = import_feed(server, read_nfl_data("layouts/own_office_pool_2015.csv"), expect=422)

    assert (error["code"], len(error["rowErrors"])) == ("kickoff_times_missing", 256)
