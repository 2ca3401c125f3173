from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.production_server import wait_until
from hashmark.core.database import CONNECTION_POOL_SIZE
from hashmark.core.dependencies import MAX_CONCURRENT_POLLS
from tests.support.pools import create_pool
from tests.support.races import count_blocked_connections, lock_table

POLL_COUNT = 2 * CONNECTION_POOL_SIZE


@pytest.fixture
def stalled_pool(server, league, commissioner):
    """A pool with more stalled polls than the worker has connections."""
    pool = create_pool(league, commissioner)
    with (
        ThreadPoolExecutor(POLL_COUNT) as executor,
        lock_table(server, "standings", "ACCESS EXCLUSIVE"),
    ):
        for _ in range(POLL_COUNT):
            executor.submit(pool.read_standings)
        wait_until(lambda: count_blocked_connections(server) >= MAX_CONCURRENT_POLLS, "polls stall")
        yield pool


def test_pick_saves_while_polls_are_queued(stalled_pool):
    assert stalled_pool.commissioner_entry.pick_teams("KC")["revision"] == 1


def test_poll_that_queues_too_long_is_retryable(stalled_pool, commissioner, monkeypatch):
    monkeypatch.setattr("hashmark.standings.polling.POLL_QUEUE_TIMEOUT_SECONDS", 0)

    response = commissioner.get(f"{stalled_pool.path}/standings")

    assert (response.status_code, response.headers["Retry-After"]) == (503, "2")
