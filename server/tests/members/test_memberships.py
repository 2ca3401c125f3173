import pytest

from tests.support.administration import (
    add_entry,
    read_activity,
    read_entry_names,
    read_last_summary,
    remove_entry,
    remove_member,
    restore_member,
)
from tests.support.notifications import read_notifications
from tests.support.pools import create_pool
from tests.support.realtime import REFETCH_EVENT, open_socket


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner, maxEntries=2)


def accept_invite(pool, user, expect):
    return user.post("/invites/accept", json={"code": pool.body["inviteCode"]}, expect=expect)


def reassign_commissioner(pool, user, expect=204):
    return pool.commissioner.put(
        f"{pool.path}/commissioner", json={"userId": user.id}, expect=expect
    )


def test_removed_member_loses_access_and_leaves_the_standings(pool, member):
    pool.join(member)

    remove_member(pool, member)

    member.get(pool.path, expect=404)
    assert read_entry_names(pool) == ["Dana"]
    assert read_last_summary(pool) == "Dana removed Wen from the pool"


def test_removed_member_cannot_rejoin_by_code(pool, member):
    pool.join(member)
    remove_member(pool, member)

    assert accept_invite(pool, member, 403)["code"] == "removed_from_pool"


def test_removed_members_app_is_told_to_refetch(server, pool, member):
    pool.join(member)

    with open_socket(server, member) as socket:
        remove_member(pool, member)

        assert socket.receive_json() == REFETCH_EVENT


def test_repeated_removal_is_logged_once(pool, member):
    pool.join(member)

    remove_member(pool, member)
    remove_member(pool, member)

    assert len(read_activity(pool, category="members")) == 1


def test_restored_member_has_the_points_scored_in_their_absence(league, pool, member):
    entry = pool.join(member)
    entry.pick_teams("KC")
    remove_member(pool, member)
    league.finish_game("KC", 27, 20)

    restore_member(pool, member)

    assert (entry.read_standing()["rank"], entry.read_standing()["points"]) == (1, 1)
    assert read_last_summary(pool) == "Dana restored Wen to the pool"


def test_restoring_a_member_leaves_an_entry_that_was_removed_earlier(pool, member):
    pool.join(member)
    remove_entry(add_entry(pool, member, "Long Shot"))
    remove_member(pool, member)

    restore_member(pool, member)

    assert read_entry_names(pool) == ["Dana", "Wen"]


def test_restoring_a_member_respects_the_pool_capacity(monkeypatch, pool, member):
    pool.join(member)
    add_entry(pool, member, "Long Shot")
    remove_member(pool, member)
    monkeypatch.setattr("hashmark.pools.roster.MAX_ENTRIES_PER_POOL", 2)

    assert restore_member(pool, member, 409)["code"] == "pool_full"


def test_unknown_member_is_not_found(pool, member):
    assert remove_member(pool, member, 404)["code"] == "member_not_found"


def test_member_who_left_rejoins_with_their_old_entry(pool, member):
    entry = pool.join(member)
    member.post(f"{pool.path}/leave", expect=204)
    assert (read_entry_names(pool), read_last_summary(pool)) == (["Dana"], "Wen left the pool")

    assert pool.join(member).id == entry.id


def test_member_who_left_cannot_be_restored(pool, member):
    pool.join(member)
    member.post(f"{pool.path}/leave", expect=204)

    assert restore_member(pool, member, 409)["code"] == "member_left"


def test_commissioner_cannot_leave(pool, commissioner):
    error = commissioner.post(f"{pool.path}/leave", expect=409)

    assert error["code"] == "commissioner_must_reassign"


def test_commissioner_cannot_be_removed(pool, commissioner):
    assert remove_member(pool, commissioner, 409)["code"] == "commissioner_must_reassign"


def test_reassignment_moves_the_role(pool, commissioner, member):
    pool.join(member)

    reassign_commissioner(pool, member)

    assert member.read(pool.path)["isCommissioner"] is True
    assert read_last_summary(pool) == "Dana made Wen the commissioner"
    commissioner.get(f"{pool.path}/members", expect=403)
    commissioner.post(f"{pool.path}/leave", expect=204)


def test_new_commissioner_is_notified(pool, member):
    pool.join(member)

    reassign_commissioner(pool, member)

    assert read_notifications(member) == ["You're now this pool's commissioner."]


def test_removed_member_cannot_become_commissioner(pool, member):
    pool.join(member)
    remove_member(pool, member)

    assert reassign_commissioner(pool, member, 409)["code"] == "member_not_active"
