import pytest
from sqlmodel import SQLModel

from hashmark.account.anonymization import NameRedactor
from tests.support.administration import remove_member
from tests.support.sign_in import request_code


def dump_database(server):
    return "\n".join(
        row_text
        for table_name in SQLModel.metadata.tables
        for (row_text,) in server.select_rows(f'SELECT CAST(item AS text) FROM "{table_name}" item')
    )


def record_history(entry):
    """Rename the entry twice, adjust it, and make its member the commissioner for a while."""
    pool, user, entry_path = entry.pool, entry.user, f"/entries/{entry.id}"
    for name in ("Quokka", "Zephyr"):
        user.patch(entry_path, json={"name": name}, expect=200)
    adjustment = {"points": 1, "reason": "Wen's bonus"}
    pool.commissioner.post(f"{entry_path}/adjustments", json=adjustment, expect=201)
    pool.commissioner.put(f"{pool.path}/commissioner", json={"userId": user.id}, expect=204)
    user.put(f"{pool.path}/commissioner", json={"userId": pool.commissioner.id}, expect=204)


@pytest.mark.parametrize("is_removed", [False, True])
@pytest.mark.parametrize("has_locked_picks", [False, True])
def test_nothing_of_the_person_remains_in_any_table(
    server, league, pool, member, has_locked_picks, is_removed
):
    entry = pool.join(member)
    entry.pick_teams("KC")
    record_history(entry)
    request_code(server.client, "wen@example.com")
    member.put("/me/devices", json={"token": "abcdef0123", "platform": "ios"}, expect=204)
    pool.join(server.sign_in("Priya"))
    pool.commissioner.post(f"{pool.path}/messages", json={"body": "Go, Quokka!"}, expect=201)
    if has_locked_picks:
        league.finish_game("KC", 24, 17)
    if is_removed:
        remove_member(pool, member)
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
