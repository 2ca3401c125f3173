"""A pool that raises in a job's batch delays only itself."""

from unittest.mock import Mock

import pytest

from tests.support.notifications import read_notifications
from tests.support.pools import create_pool


@pytest.fixture
def entry(league, commissioner):
    return create_pool(league, commissioner, autoPickWeekLimit=1).commissioner_entry


@pytest.fixture
def failing_entry(league, member, monkeypatch):
    entry = create_pool(league, member, "survivor").commissioner_entry
    entry.pick_teams("KC")
    for name in (
        "standings.eliminations.replay_weeks",
        "formats.survivor.Survivor.count_due_picks",
    ):
        monkeypatch.setattr(f"hashmark.{name}", Mock(side_effect=ValueError))
    return entry


def test_other_pools_are_scored(league, entry, failing_entry):
    entry.pick_teams("KC")

    league.finish_game("KC", 20, 10)

    assert (entry.read_standing()["points"], failing_entry.read_standing()["points"]) == (1, 0)


def test_failure_is_logged_once_with_the_pool_id(league, entry, failing_entry, caplog):
    league.finish_game("KC", 20, 10)
    league.server.run_scoring_jobs()

    [record] = [record for record in caplog.records if record.levelname == "ERROR"]
    assert failing_entry.pool.id in record.getMessage()


def test_failed_scoring_is_repeated_a_minute_later(server, league, failing_entry, monkeypatch):
    league.finish_game("KC", 20, 10)
    monkeypatch.undo()

    server.clock.advance(minutes=1)
    server.run_scoring_jobs()

    assert failing_entry.read_standing()["points"] == 1


def test_locks_of_other_pools_are_processed(league, entry, failing_entry):
    league.advance_to_kickoff("KC")

    assert entry.read_teams() == ["KC"]


def test_failed_lock_is_processed_a_minute_later(server, league, failing_entry, monkeypatch):
    league.advance_to_kickoff("KC")
    monkeypatch.undo()

    league.advance_to_kickoff("KC", minutes=1)

    assert server.select_rows("SELECT next_lock_at FROM pools") == [
        (league.get_game("PHI").kickoff,)
    ]


def test_members_of_other_pools_are_reminded(server, league, entry, failing_entry):
    league.advance_to_kickoff("KC", hours=-1)

    server.run_jobs()

    assert read_notifications(entry.user, "kind") == ["finalReminder"]
