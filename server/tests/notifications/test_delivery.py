import asyncio
from datetime import timedelta

import pytest
from sqlmodel import select, update

from hashmark.core.push import PushMessage, PushOutcome, PushResult
from hashmark.notifications.claims import claim_pushes
from hashmark.notifications.delivery import deliver_pushes
from hashmark.notifications.models import PushDelivery
from hashmark.pools.models import Membership
from tests.support.notifications import (
    enqueue_notification,
    read_notifications,
    register_device,
    run_delivery,
)

RETRYABLE = PushResult(PushOutcome.RETRYABLE)


@pytest.fixture(autouse=True)
def device(member):
    register_device(member)


def count_attempts_after(server, **duration):
    server.clock.advance(**duration)
    return len(run_delivery(server))


def list_outbox_rows(server):
    return server.run_in_transaction(lambda session: session.exec(select(PushDelivery))).all()


def test_push_names_the_pool_and_what_to_open(server, pool, member):
    enqueue_notification(server, pool, "Week 2 is final", "results", week=2)

    [notification_id] = read_notifications(member, "id")
    assert run_delivery(server) == [
        PushMessage(
            platform="ios",
            device_token="device-1",
            collapse_id=notification_id,
            title="Office Pool",
            body="Week 2 is final",
            data={
                "notificationId": notification_id,
                "poolId": pool.id,
                "week": 2,
                "kind": "results",
                "inviteCode": None,
            },
            expires_at=server.clock.time + timedelta(hours=24),
        )
    ]


@pytest.mark.parametrize("outcome", [PushOutcome.DELIVERED, PushOutcome.REJECTED])
def test_finished_push_leaves_the_outbox(server, pool, outcome):
    server.push_sender.replies.append(PushResult(outcome))
    enqueue_notification(server, pool)

    run_delivery(server)

    assert list_outbox_rows(server) == []


@pytest.mark.parametrize("failure", [RETRYABLE, ConnectionError()])
def test_retry_delay_doubles(server, pool, failure):
    server.push_sender.replies.extend([failure, failure])
    enqueue_notification(server, pool)

    attempt_counts = [count_attempts_after(server, seconds=delay) for delay in (0, 59, 1, 119, 1)]

    assert attempt_counts == [1, 1, 2, 2, 3]


def test_retry_waits_as_long_as_the_provider_asks(server, pool):
    server.push_sender.replies.append(PushResult(PushOutcome.RETRYABLE, timedelta(minutes=10)))
    enqueue_notification(server, pool)

    assert [count_attempts_after(server, minutes=delay) for delay in (0, 9, 1)] == [1, 1, 2]


def test_push_is_dropped_after_eight_attempts(server, pool):
    server.push_sender.replies.extend([RETRYABLE] * 10)
    enqueue_notification(server, pool)

    assert [count_attempts_after(server, hours=2) for _ in range(10)][-1] == 8


def test_expired_push_is_not_sent(server, pool):
    enqueue_notification(server, pool, expires_at=server.clock.time + timedelta(minutes=5))

    assert count_attempts_after(server, minutes=5) == 0


@pytest.mark.parametrize(
    ("outcome", "expected_count"), [(PushOutcome.UNREGISTERED, 1), (PushOutcome.REJECTED, 2)]
)
def test_only_an_unregistered_token_is_deleted(server, pool, outcome, expected_count):
    server.push_sender.replies.append(PushResult(outcome))
    enqueue_notification(server, pool)
    run_delivery(server)

    enqueue_notification(server, pool)

    assert len(run_delivery(server)) == expected_count


def test_unsent_push_to_a_removed_member_is_dropped(server, pool, member):
    enqueue_notification(server, pool)
    removal = update(Membership).filter_by(user_id=member.id).values(status="removed")
    server.run_in_transaction(lambda session: session.exec(removal))

    assert run_delivery(server) == []


def test_push_of_a_crashed_worker_is_sent_when_its_lease_ends(server, pool):
    enqueue_notification(server, pool)
    server.run_in_transaction(lambda session: claim_pushes(session, now=server.clock.time))

    assert [count_attempts_after(server, minutes=1) for _ in range(2)] == [0, 1]


def test_two_workers_send_each_push_once(server, pool, monkeypatch):
    monkeypatch.setattr("hashmark.notifications.claims.BATCH_SIZE", 2)
    bodies = list("abcdefghi")
    for body in bodies:
        enqueue_notification(server, pool, body)

    async def run_two_workers():
        await asyncio.gather(deliver_pushes(server.runtime), deliver_pushes(server.runtime))

    server.client.portal.call(run_two_workers)

    assert sorted(message.body for message in server.push_sender.messages) == bodies


def test_no_connection_is_held_while_the_provider_answers(server, pool, monkeypatch):
    connection_counts = []

    async def send_push(_):
        connection_counts.append(server.runtime.engine.pool.checkedout())
        return PushResult(PushOutcome.DELIVERED)

    monkeypatch.setattr(server.push_sender, "send_push", send_push)
    enqueue_notification(server, pool)

    run_delivery(server)

    assert connection_counts == [0]
