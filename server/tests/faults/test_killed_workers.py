"""uvicorn replaces workers that are killed, and the new ones finish their work."""

import os
import signal
from threading import Event

import pytest

from dev.production_server import wait_until
from tests.faults.deployment import run_deployment
from tests.support.notifications import register_device
from tests.support.pools import create_pool
from tests.support.push_providers import Http2Handler, Reply, run_mock_provider
from tests.support.races import count_blocked_connections, lock_table

pytestmark = pytest.mark.load


def kill_workers(deployment):
    """Kill both, since either may be the one that claimed the work."""
    for pid in deployment.hosts[0].list_worker_pids():
        os.kill(pid, signal.SIGKILL)


def test_final_is_scored_once_after_a_kill_during_scoring(tmp_path):
    with run_deployment(tmp_path) as deployment:
        league = deployment.create_league()
        entry = create_pool(league, deployment.sign_in("Dana")).commissioner_entry
        entry.pick_teams("KC")

        # The season table is written last, so the picks are already graded at the kill.
        with lock_table(deployment.server, "standings"):
            deployment.post_final(league, "KC")
            wait_until(lambda: count_blocked_connections(deployment.server), "scoring has begun")
            kill_workers(deployment)
        deployment.hosts[0].wait_for_workers(started_count=4)
        wait_until(deployment.is_scoring_done, "the final is scored")

        assert entry.read_standing()["points"] == 1


def test_push_is_sent_again_after_a_kill_during_delivery(tmp_path):
    """The new workers wait out the two-minute lease of the killed one."""
    was_killed = Event()

    with run_mock_provider(Http2Handler) as apns:

        def answer_after_kill(request):
            apns.requests.append(request)
            was_killed.wait()
            return Reply()

        apns.answer_request = answer_after_kill
        with run_deployment(
            tmp_path, entry="tests.faults.push_entry:app", variables={"MOCK_APNS_URL": apns.url}
        ) as deployment:
            pool = create_pool(None, deployment.sign_in("Dana"))
            register_device(pool.join(deployment.sign_in("Wen")).user)

            pool.commissioner.post(f"{pool.path}/messages", json={"body": "Hello"}, expect=201)
            wait_until(lambda: apns.requests, "the push is being sent")
            kill_workers(deployment)
            was_killed.set()
            wait_until(
                lambda: not deployment.server.select_rows("SELECT 1 FROM push_deliveries"),
                "the outbox is empty",
            )

    first, second = apns.requests
    assert (second.path, second.body) == (first.path, first.body)
    assert second.headers["apns-collapse-id"] == first.headers["apns-collapse-id"]
