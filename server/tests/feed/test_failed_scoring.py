from unittest.mock import AsyncMock

from tests.support.imports import GAMES_HEADER, build_csv, import_feed
from tests.support.pools import create_pool


def test_scheduled_job_scores_an_import_whose_own_scoring_failed(
    server, league, commissioner, monkeypatch
):
    entry = create_pool(league, commissioner).commissioner_entry
    entry.pick_teams("KC")
    monkeypatch.setattr("hashmark.feed.router.drain_scoring_jobs", AsyncMock(side_effect=OSError))

    import_feed(server, build_csv(f"{GAMES_HEADER},away_score,home_score", "1,,BAL,KC,10,20"))
    server.run_scoring_jobs()

    assert entry.read_standing()["points"] == 1
