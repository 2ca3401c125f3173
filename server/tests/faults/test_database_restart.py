"""PostgreSQL crashes and starts again under running workers."""

import json
from concurrent.futures import ThreadPoolExecutor
from itertools import cycle
from threading import Event

import pytest
from websockets.sync.client import connect

from dev.production_server import WAIT_TIMEOUT_SECONDS, wait_until
from tests.faults.deployment import run_deployment
from tests.faults.postgresql_cluster import run_cluster
from tests.support.pools import create_pool
from tests.support.realtime import REFETCH_EVENT

pytestmark = pytest.mark.load

WRITER_COUNT = 12
CRASH_COUNT = 3


@pytest.fixture(scope="module")
def cluster():
    with run_cluster() as cluster:
        yield cluster


@pytest.fixture
def deployment(cluster, tmp_path):
    with run_deployment(tmp_path, postgresql_url=cluster.url) as deployment:
        yield deployment


@pytest.fixture
def pool(deployment):
    return create_pool(deployment.create_league(), deployment.sign_in("Dana"))


def restart_cluster(cluster, deployment):
    cluster.start()
    deployment.server.client.portal.call(deployment.server.runtime.engine.dispose)


def save_picks_until(should_stop, entry, responses):
    teams = cycle(["KC", "BAL", "PHI"])
    while not should_stop.wait(0.02):
        responses.append(entry.pick_teams(next(teams), expect=None))


def wait_for_status(histories, status):
    """Wait until the latest response to every writer has `status`."""
    wait_until(
        lambda: all(history and history[-1].status_code == status for history in histories),
        f"every writer gets status={status}",
    )


def read_stored_teams(entry):
    """Return the team that each revision of the entry's pick set holds, from revision 1 on."""
    statement = f"""
        SELECT added_picks -> 0 ->> 'team' FROM pick_set_changes
        WHERE entry_id = '{entry.id}' ORDER BY id
    """
    return [team for (team,) in entry.pool.league.server.select_rows(statement)]


def test_saves_are_retryable_during_a_crash_and_none_is_lost(cluster, deployment, pool):
    entries = [pool.join(deployment.sign_in("Wen")) for _ in range(WRITER_COUNT)]
    histories = [[] for _ in entries]
    should_stop = Event()

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        writers = executor.map(save_picks_until, cycle([should_stop]), entries, histories)
        try:
            for _ in range(CRASH_COUNT):
                wait_for_status(histories, 200)
                cluster.crash()
                wait_for_status(histories, 503)
                restart_cluster(cluster, deployment)
            wait_for_status(histories, 200)
        finally:
            should_stop.set()
        list(writers)

    failures = [response for history in histories for response in history if response.is_error]
    errors = {(r.status_code, r.json()["code"], r.headers.get("Retry-After")) for r in failures}
    assert errors == {(503, "service_unavailable", "2")}
    for entry, history in zip(entries, histories, strict=True):
        saves = [response.json() for response in history if response.is_success]
        acknowledged_teams = {(save["revision"], save["picks"][0]["team"]) for save in saves}
        assert acknowledged_teams <= set(enumerate(read_stored_teams(entry), start=1))


def test_jobs_run_again_after_a_crash(cluster, deployment, pool):
    cluster.crash()
    restart_cluster(cluster, deployment)

    deployment.server.execute_sql("UPDATE pools SET next_lock_at = now()")

    statement = "SELECT next_lock_at FROM pools WHERE next_lock_at > now()"
    rows = wait_until(lambda: deployment.server.select_rows(statement), "the lock is processed")
    assert rows == [(pool.league.get_game("KC").kickoff,)]


def test_open_websocket_is_told_to_refetch_after_a_crash(cluster, deployment, pool):
    def receive_change_event():
        pool.recalculate()
        try:
            return websocket.recv(timeout=1)
        except TimeoutError:
            return None

    with connect(f"ws://127.0.0.1:{deployment.hosts[0].port}/realtime", proxy=None) as websocket:
        websocket.send(json.dumps({"token": pool.commissioner.token}))
        wait_until(receive_change_event, "the WebSocket is subscribed")
        cluster.crash()
        restart_cluster(cluster, deployment)

        events = iter(lambda: json.loads(websocket.recv(WAIT_TIMEOUT_SECONDS)), None)
        assert REFETCH_EVENT in events
