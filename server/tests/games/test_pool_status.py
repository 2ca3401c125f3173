import pytest

from tests.support.imports import GAMES_HEADER, KICKOFF, build_csv, import_feed
from tests.support.pools import create_pool

REGULAR_SEASON = [f"18,{KICKOFF},BAL,KC,REG,3,7"]
CONFERENCE_ROUND = [f"21,{KICKOFF},BAL,KC,CON,3,7", f"21,{KICKOFF},GB,PHI,CON,3,7"]
SUPER_BOWL = [f"22,{KICKOFF},KC,PHI,SB,3,7"]


def read_status(server, commissioner, rows, league_id="nfl", **settings):
    content = build_csv(f"{GAMES_HEADER},game_type,away_score,home_score", *rows)
    import_feed(server, content, league=f"{league_id}/2030")
    pool = create_pool(
        None, commissioner, leagueId=league_id, season="2030", startWeek=18, **settings
    )
    return pool.body["status"]


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        (REGULAR_SEASON, "active"),
        (REGULAR_SEASON + CONFERENCE_ROUND, "active"),
        (REGULAR_SEASON + CONFERENCE_ROUND + SUPER_BOWL, "completed"),
    ],
)
def test_nfl_pool_with_playoffs_completes_only_after_the_final(
    server, commissioner, rows, expected
):
    assert read_status(server, commissioner, rows, includesPlayoffs=True) == expected


@pytest.mark.parametrize(
    "settings",
    [
        {},
        {"includesPlayoffs": True, "endWeek": 18},
        {"includesPlayoffs": True, "league_id": "ncaa"},
    ],
)
def test_other_pool_completes_with_its_last_scheduled_game(server, commissioner, settings):
    assert read_status(server, commissioner, REGULAR_SEASON, **settings) == "completed"
