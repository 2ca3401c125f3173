import pytest

from tests.support.administration import read_last_change
from tests.support.pools import create_pool


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner, maxEntries=2)


def accept_invite(user, code, expect):
    return user.post("/invites/accept", json={"code": code}, expect=expect)


def set_joining(pool, is_open):
    pool.commissioner.put(f"{pool.path}/joining", json={"isJoiningOpen": is_open}, expect=200)


def test_only_the_new_invite_code_works(pool, commissioner, member):
    old_code = pool.body["inviteCode"]

    new_code = commissioner.post(f"{pool.path}/invite-code", expect=200)["inviteCode"]

    accept_invite(member, old_code, 404)
    accept_invite(member, new_code, 200)
    assert read_last_change(pool) == (None, old_code, new_code)


def test_closed_joining_refuses_new_members(pool, member):
    set_joining(pool, False)

    assert accept_invite(member, pool.body["inviteCode"], 409)["code"] == "joining_closed"
    assert read_last_change(pool) == ("Joining", "Open", "Closed")


def test_joining_reopens_after_the_first_lock(league, pool, member):
    set_joining(pool, False)
    league.advance_to_kickoff("KC")

    set_joining(pool, True)

    accept_invite(member, pool.body["inviteCode"], 200)
