from datetime import UTC, datetime

import pytest

from tests.support.imports import build_csv, get_error_cells, import_feed

NFLVERSE_HEADER = "game_id,season,game_type,week,gameday,gametime,away_team,home_team,spread_line"


def test_nflverse_file_keeps_only_the_requested_season(server, load_games):
    content = build_csv(
        NFLVERSE_HEADER,
        "old,1999,REG,1,1999-09-12,,MIN,ATL,-4",
        "new,2030,REG,1,2030-09-08,13:00,BAL,KC,6",
    )

    import_feed(server, content)

    assert [game.external_id for game in load_games()] == ["new"]


def test_nflverse_spread_line_is_negated(server, load_games):
    import_feed(server, build_csv(NFLVERSE_HEADER, "a,2030,REG,1,2030-09-08,13:00,BAL,KC,6"))

    assert load_games()[0].home_line == -6


def test_nflverse_times_follow_eastern_daylight_saving(server, load_games):
    content = build_csv(
        NFLVERSE_HEADER,
        "a,2025,REG,8,2025-10-26,13:00,BAL,KC,",
        "b,2025,REG,9,2025-11-02,13:00,KC,BUF,",
    )

    import_feed(server, content, league="nfl/2025", timezone="Europe/London")

    assert [game.kickoff for game in load_games()] == [
        datetime(2025, 10, 26, 17, tzinfo=UTC),
        datetime(2025, 11, 2, 18, tzinfo=UTC),
    ]


@pytest.mark.parametrize(
    ("game_type", "expected"),
    [
        ("WC", "Wild Card"),
        ("DIV", "Divisional"),
        ("CON", "Conference"),
        ("SB", "Super Bowl"),
        ("NEW", None),
    ],
)
def test_nflverse_game_type_names_the_playoff_round(server, load_games, game_type, expected):
    import_feed(
        server, build_csv(NFLVERSE_HEADER, f"a,2030,{game_type},19,2031-01-12,13:00,NE,KC,")
    )

    assert [(game.is_playoff, game.round_name) for game in load_games()] == [(True, expected)]


def test_nflverse_file_without_the_season_is_refused(server):
    content = build_csv(NFLVERSE_HEADER, "a,2029,REG,1,2029-09-09,13:00,BAL,KC,6")

    assert import_feed(server, content, expect=422)["code"] == "season_not_in_file"


@pytest.mark.parametrize("season", ["2030.0", "N/A"])
def test_row_with_a_decimal_or_placeholder_season_is_kept(server, load_games, season):
    content = build_csv(NFLVERSE_HEADER, f"a,{season},REG,1,2030-09-08,13:00,BAL,KC,6")

    import_feed(server, content)

    assert len(load_games()) == 1


def test_row_with_a_damaged_season_is_an_error(server):
    content = build_csv(
        NFLVERSE_HEADER,
        "a,2030,REG,1,2030-09-08,13:00,BAL,KC,6",
        "b,#REF!,REG,1,2030-09-08,13:00,GB,PHI,3",
    )

    assert get_error_cells(import_feed(server, content, expect=422)) == [(3, "season")]


@pytest.mark.parametrize("text", ["Reg.", "\uff32\uff25\uff27"], ids=["punctuated", "full-width"])
def test_other_spelling_of_reg_is_not_a_playoff_game(server, load_games, text):
    import_feed(server, build_csv(NFLVERSE_HEADER, f"a,2030,{text},1,2030-09-08,13:00,BAL,KC,6"))

    assert load_games()[0].is_playoff is False
