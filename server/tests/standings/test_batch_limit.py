import pytest

from hashmark.standings.batch_limit import limit_batch
from tests.support.pools import create_pool


@pytest.mark.parametrize(
    ("entry_counts", "expected_items"),
    [
        ([], []),
        ([6_000, 4_000, 1], [0, 1]),
        ([6_000, 5_000, 1], [0]),
        ([10_003, 1], [0]),
    ],
)
def test_batch_holds_one_pool_or_at_most_10000_entries(entry_counts, expected_items):
    assert limit_batch(list(enumerate(entry_counts))) == expected_items


@pytest.fixture
def entries(league, commissioner, monkeypatch):
    """One entry in each of more pools than fit in a batch."""
    monkeypatch.setattr("hashmark.standings.batch_limit.MAX_BATCH_ENTRY_COUNT", 2)
    pools = [create_pool(league, commissioner, autoPickWeekLimit=1) for _ in range(3)]
    return [pool.commissioner_entry for pool in pools]


def test_final_is_scored_in_every_batch(league, entries):
    for entry in entries:
        entry.pick_teams("BAL")

    league.finish_game("BAL", 20, 10)

    assert [entry.read_standing()["points"] for entry in entries] == [1, 1, 1]


def test_lock_is_processed_in_every_batch(league, entries):
    league.advance_to_kickoff("KC")

    assert [entry.read_teams() for entry in entries] == [["KC"]] * 3
