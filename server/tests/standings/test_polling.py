import pytest

from tests.support.pools import create_pool


@pytest.fixture
def entry(league, commissioner, member):
    return create_pool(league, commissioner).join(member)


def poll_standings(entry, etag):
    return entry.user.get(f"{entry.pool.path}/standings", headers={"If-None-Match": etag})


@pytest.fixture
def etag(entry):
    return entry.user.get(f"{entry.pool.path}/standings").headers["ETag"]


def test_unchanged_poll_is_not_modified(entry, etag):
    assert poll_standings(entry, etag).status_code == 304


def test_poll_after_a_result_returns_the_table(league, entry, etag):
    league.finish_game("KC", 20, 10)
    assert poll_standings(entry, etag).status_code == 200


def test_poll_after_sign_out_is_unauthorized(entry, etag):
    entry.user.post("/auth/sign-out", expect=204)
    assert poll_standings(entry, etag).status_code == 401
