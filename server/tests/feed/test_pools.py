"""What a feed import means for the pools on its league."""

from datetime import UTC, datetime

import pytest

from tests.support.imports import GAMES_HEADER, build_csv, import_feed
from tests.support.pools import create_pool


@pytest.fixture
def entry(league, commissioner):
    entry = create_pool(league, commissioner).commissioner_entry
    entry.pick_teams("KC")
    return entry


def test_imported_final_is_scored(server, entry):
    import_feed(server, build_csv(f"{GAMES_HEADER},away_score,home_score", "1,,BAL,KC,20,27"))

    assert entry.read_standing()["points"] == 1


def test_week_imported_twice_keeps_picks_and_other_weeks(server, entry, load_games):
    content = build_csv(GAMES_HEADER, "1,2030-09-06T00:20:00Z,BAL,KC")

    import_feed(server, content)
    import_feed(server, content)

    assert (entry.read_teams(), len(load_games())) == (["KC"], 12)


def test_earlier_kickoff_keeps_picks_and_moves_the_lock(server, entry):
    import_feed(server, build_csv(GAMES_HEADER, "1,2030-09-05 13:00 ET,BAL,KC"))

    server.clock.advance(days=3, hours=5)

    assert entry.pick_teams("BAL", expect=409)["code"] == "picks_locked"
    assert entry.read_teams() == ["KC"]


def test_repeated_import_leaves_the_pool_version_unchanged(server, entry):
    content = build_csv(f"{GAMES_HEADER},away_score,home_score", "1,,BAL,KC,20,27")
    import_feed(server, content)
    version = entry.user.read(entry.pool.path)["version"]

    import_feed(server, content)

    assert entry.user.read(entry.pool.path)["version"] == version


@pytest.mark.parametrize(
    ("now", "status"),
    [
        (datetime(2030, 11, 3, 17, 59, 59, tzinfo=UTC), 200),
        (datetime(2030, 11, 3, 18, tzinfo=UTC), 409),
    ],
)
def test_lock_follows_the_end_of_daylight_saving(server, entry, now, status):
    import_feed(server, build_csv(GAMES_HEADER, "1,2030-11-03 1:00 PM ET,BAL,KC"))
    server.clock.time = now

    entry.pick_teams("BAL", expect=status)

    assert entry.read_teams() == ["BAL" if status == 200 else "KC"]
