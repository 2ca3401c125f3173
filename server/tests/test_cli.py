import json

import pytest
from typer.testing import CliRunner

from hashmark.cli import app
from tests.support.imports import GAMES_HEADER, KICKOFF, build_csv, get_counts

GAMES = build_csv(f"external_id,{GAMES_HEADER}", f"a,1,{KICKOFF},BAL,KC")


@pytest.fixture
def run_command(server, database_url, tmp_path):
    def run(command, content, *options, database_url=database_url):
        path = tmp_path / "import.csv"
        path.write_bytes(content)
        arguments = [command, str(path), "--league", "nfl", "--season", "2030", *options]
        return CliRunner().invoke(app, arguments, env={"DATABASE_URL": database_url})

    return run


def test_import_games_stores_the_games(run_command, member):
    run_command("import-games", GAMES)

    assert member.read("/leagues/nfl/2030/games")["totalCount"] == 1


def test_import_players_prints_the_counts(run_command):
    result = run_command("import-players", build_csv("team,player_name", "KC,Travis Kelce"))

    assert get_counts(json.loads(result.stdout)) == (1, 0, 0)


def test_import_touchdowns_updates_the_game(run_command):
    run_command("import-games", GAMES)

    result = run_command("import-touchdowns", build_csv("external_id,team,player_name", "a,,"))

    assert get_counts(json.loads(result.stdout)) == (0, 1, 0)


def test_bad_file_lists_its_rows_and_fails(run_command):
    result = run_command("import-games", build_csv(GAMES_HEADER, f"1,{KICKOFF},BAL,Cheifs"))

    assert result.exit_code == 1
    assert "row 2, column home_team: “Cheifs” isn't an NFL team" in result.stderr


def test_missing_time_zone_names_the_option(run_command):
    content = build_csv(GAMES_HEADER, "1,08/09/2030 13:00,BAL,KC")

    assert "--timezone" in run_command("import-games", content, "--day-first").stderr


def test_missing_database_url_is_named(run_command):
    assert "DATABASE_URL must be set" in run_command("import-games", GAMES, database_url="").stderr
