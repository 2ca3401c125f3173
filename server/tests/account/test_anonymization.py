from uuid import UUID

import pytest
from sqlalchemy import text
from sqlmodel import SQLModel

from hashmark.account.anonymization import NameRedactor
from hashmark.audit.models import AuditAction, AuditEvent
from hashmark.core.database import execute_sql
from hashmark.pools.models import Entry, Membership, MembershipStatus
from hashmark.standings.models import Adjustment
from tests.support.sign_in import request_code


def dump_database(server):
    async def select_rows(session):
        rows = []
        for table_name in SQLModel.metadata.tables:
            statement = text(f'SELECT CAST(item AS text) FROM "{table_name}" item')
            rows += (await execute_sql(session, statement)).scalars()
        return "\n".join(rows)

    return server.run_in_transaction(select_rows)


def record_history(server, entry):
    """Rename the entry twice, adjust it and hand the pool over, as commissioners would."""
    pool_id, entry_id, user_id = UUID(entry.pool.id), UUID(entry.id), UUID(entry.user.id)
    common = {"pool_id": pool_id, "created_at": server.clock.get_time()}
    rename = {"action": AuditAction.ENTRY_RENAMED, "entry_id": entry_id, **common}
    handover = {"action": AuditAction.COMMISSIONER_CHANGED, "actor_id": user_id, **common}

    async def insert_rows(session):
        (await session.get_one(Entry, entry_id)).name = "Zephyr"
        session.add(AuditEvent(old_value="Wen", new_value="Quokka", **rename))
        session.add(AuditEvent(old_value="Quokka", new_value="Zephyr", **rename))
        session.add(AuditEvent(old_value="Wen", new_value="Dana", **handover))
        session.add(Adjustment(entry_id=entry_id, points=1, reason="Wen's bonus", week=1, **common))

    server.run_in_transaction(insert_rows)


def mark_removed(server, entry):
    async def update_rows(session):
        membership = await session.get_one(Membership, (UUID(entry.pool.id), UUID(entry.user.id)))
        membership.status = MembershipStatus.REMOVED
        (await session.get_one(Entry, UUID(entry.id))).is_removed = True

    server.run_in_transaction(update_rows)


@pytest.mark.parametrize("is_removed", [False, True])
@pytest.mark.parametrize("has_locked_picks", [False, True])
def test_nothing_of_the_person_remains_in_any_table(
    server, league, pool, member, has_locked_picks, is_removed
):
    entry = pool.join(member)
    entry.pick_teams("KC")
    record_history(server, entry)
    request_code(server.client, "wen@example.com")
    member.put("/me/devices", json={"token": "abcdef0123", "platform": "ios"}, expect=204)
    pool.join(server.sign_in("Priya"))
    pool.commissioner.post(f"{pool.path}/messages", json={"body": "Go, Quokka!"}, expect=201)
    if has_locked_picks:
        league.finish_game("KC", 24, 17)
    if is_removed:
        mark_removed(server, entry)
    traces = [member.id, "wen@example.com", "Wen", "Quokka", "Zephyr", "abcdef0123"]
    assert all(trace in dump_database(server) for trace in traces)

    member.delete("/me", expect=204)

    dump = dump_database(server)
    assert [trace for trace in traces if trace in dump] == []


def test_message_keeps_the_longer_name_of_another_member(server, pool, commissioner, member):
    pool.join(member)
    pool.join(server.sign_in("Wen Li"))
    commissioner.post(f"{pool.path}/messages", json={"body": "Wen leads Wen Li"}, expect=201)

    member.delete("/me", expect=204)

    [message] = commissioner.read(f"{pool.path}/messages")["items"]
    assert message["body"] == "Former member leads Wen Li"


@pytest.mark.parametrize(
    ("name", "value", "expected"),
    [
        ("Al", "Al's pick: Also Alabama", "Former member's pick: Also Alabama"),
        ("J.R. (2)", "J.R. (2) beat JaRb 2", "Former member beat JaRb 2"),
    ],
)
def test_only_the_whole_literal_name_is_replaced(name, value, expected):
    assert NameRedactor({name}, []).redact_text(value) == expected
