import pytest

from tests.support.imports import GAMES_HEADER, KICKOFF, build_csv, import_feed

SEASON = build_csv(
    f"{GAMES_HEADER},game_type",
    "1,2030-09-01T17:00:00Z,BAL,KC,regular",
    "2,2030-09-08T17:00:00Z,GB,PHI,regular",
    "3,2030-09-15T17:00:00Z,KC,GB,regular",
    "4,2030-09-22T17:00:00Z,KC,PHI,SB",
)


@pytest.mark.parametrize("path", ["/leagues", "/leagues/nfl/2030/games"])
def test_signed_out_caller_is_refused(server, path):
    assert server.client.get(path).status_code == 401


def test_default_weeks_run_from_first_open_week_to_last_regular_week(server, member):
    import_feed(server, SEASON)

    (season,) = member.read("/leagues")["items"]

    assert (season["defaultStartWeek"], season["defaultEndWeek"]) == (2, 3)


def test_playoff_week_is_labelled_with_its_round(server, member):
    import_feed(server, SEASON)

    (season,) = member.read("/leagues")["items"]

    assert season["weeks"][-1]["label"] == "Super Bowl"


def test_newest_unfinished_season_comes_first(server, member):
    finished = build_csv(f"{GAMES_HEADER},away_score,home_score", f"1,{KICKOFF},BAL,KC,3,7")
    import_feed(server, finished, league="nfl/2031")
    import_feed(server, SEASON, league="nfl/2029")
    import_feed(server, SEASON, league="nfl/2030")

    seasons = member.read("/leagues")["items"]

    assert [season["season"] for season in seasons] == ["2030", "2029", "2031"]


def test_season_without_games_is_not_listed(server, member):
    import_feed(server, build_csv("team,player_name", "KC,Travis Kelce"), kind="players")

    assert member.read("/leagues")["totalCount"] == 0


def test_games_are_filtered_by_week(server, member):
    import_feed(server, SEASON)

    games = member.read("/leagues/NFL/2030/games", week=2)["items"]

    assert [game["home"]["name"] for game in games] == ["Philadelphia Eagles"]
