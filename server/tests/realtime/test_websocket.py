from uuid import UUID, uuid4

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import text
from sqlmodel import delete, update

from hashmark.auth.models import UserSession
from hashmark.core.database import execute_sql
from hashmark.pools.locking import lock_pools
from hashmark.pools.models import Membership, Pool
from hashmark.realtime.listener import APPLICATION_NAME
from hashmark.realtime.publisher import publish_pool_changes, publish_user_changes
from tests.support.pools import create_pool
from tests.support.realtime import REFETCH_EVENT, open_socket


def publish_change(server, pool, statement=None):
    """Publish a change, run `statement` in the same transaction and return the expected event."""

    async def publish(session):
        pools = await lock_pools(session, pool_ids=[UUID(pool.id)])
        await publish_pool_changes(session, pools=pools)
        if statement is not None:
            await session.exec(statement)
        return {"poolId": pool.id, "poolVersion": pools[0].version}

    return server.run_in_transaction(publish)


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as error:
        socket.receive_json()
    return error.value.code


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner)


def test_every_socket_of_a_member_receives_the_pool_version(server, commissioner, pool):
    with open_socket(server, commissioner) as first, open_socket(server, commissioner) as second:
        event = publish_change(server, pool)

        assert [first.receive_json(), second.receive_json()] == [event, event]


def test_non_member_receives_no_event(server, member, pool):
    own_pool = create_pool(pool.league, member)
    with open_socket(server, member) as socket:
        publish_change(server, pool)
        own_event = publish_change(server, own_pool)

        assert socket.receive_json() == own_event


def test_member_who_joins_after_connecting_receives_events(server, member, pool):
    create_pool(pool.league, member)
    with open_socket(server, member) as socket:
        pool.join(member)

        assert socket.receive_json()["poolId"] == pool.id


def test_removed_member_is_told_to_refetch_and_then_receives_no_event(server, member, pool):
    own_pool = create_pool(pool.league, member)
    pool.join(member)
    removal = update(Membership).filter_by(pool_id=pool.id, user_id=member.id)
    with open_socket(server, member) as socket:
        publish_change(server, pool, removal.values(status="removed"))
        assert socket.receive_json() == REFETCH_EVENT

        publish_change(server, pool)
        own_event = publish_change(server, own_pool)
        assert socket.receive_json() == own_event


def test_members_of_a_deleted_pool_are_told_to_refetch(server, commissioner, pool):
    with open_socket(server, commissioner) as socket:
        publish_change(server, pool, delete(Pool))

        assert socket.receive_json() == REFETCH_EVENT


def test_revoked_session_is_told_to_refetch_instead_of_the_change(server, commissioner, pool):
    with open_socket(server, commissioner) as socket:
        publish_change(server, pool, delete(UserSession))

        assert socket.receive_json() == REFETCH_EVENT


def test_user_change_reaches_a_user_among_many(server, commissioner, pool):
    user_ids = [*(uuid4() for _ in range(500)), UUID(commissioner.id)]
    with open_socket(server, commissioner) as socket:
        server.run_in_transaction(lambda session: publish_user_changes(session, user_ids=user_ids))

        assert socket.receive_json() == REFETCH_EVENT


def test_clients_refetch_and_resume_after_the_listener_reconnects(server, commissioner, pool):
    terminate = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )
    with open_socket(server, commissioner) as socket:
        server.run_in_transaction(
            lambda session: execute_sql(session, terminate, name=APPLICATION_NAME)
        )
        assert socket.receive_json() == REFETCH_EVENT

        event = publish_change(server, pool)
        assert socket.receive_json() == event


@pytest.mark.usefixtures("pool")
def test_open_socket_holds_no_pooled_connection(server, commissioner):
    with open_socket(server, commissioner):
        assert server.runtime.engine.pool.checkedout() == 0


@pytest.mark.parametrize("message", ['{"token": "wrong"}', '{"token": 1}', "[]", "not JSON"])
def test_invalid_first_message_closes_the_socket(server, message):
    with server.client.websocket_connect("/realtime") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == 1008


def test_revoked_token_closes_the_socket(server, member):
    server.run_in_transaction(lambda session: session.exec(delete(UserSession)))
    with server.client.websocket_connect("/realtime") as socket:
        socket.send_json({"token": member.token})

        assert receive_close_code(socket) == 1008


def test_missing_first_message_closes_the_socket(server, monkeypatch):
    monkeypatch.setattr("hashmark.realtime.router.TOKEN_TIMEOUT_SECONDS", 0)
    with server.client.websocket_connect("/realtime") as socket:
        assert receive_close_code(socket) == 1008
