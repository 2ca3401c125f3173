import pytest

from tests.support.notifications import read_notifications
from tests.support.pools import create_pool
from tests.support.realtime import open_socket


@pytest.fixture
def pool(league, commissioner, member):
    pool = create_pool(league, commissioner)
    pool.join(member)
    return pool


def post_message(pool, user, body="Picks lock early this week", expect=201):
    return user.post(f"{pool.path}/messages", json={"body": body}, expect=expect)


def test_members_read_messages_newest_first(pool, commissioner, member):
    post_message(pool, commissioner, "First")
    post_message(pool, commissioner, "Second")

    page = member.read(f"{pool.path}/messages")

    assert page["totalCount"] == 2
    assert [(item["authorName"], item["body"]) for item in page["items"]] == [
        ("Dana", "Second"),
        ("Dana", "First"),
    ]


def test_markup_and_line_breaks_are_kept_as_text(pool, commissioner):
    assert post_message(pool, commissioner, " <b>Hi</b>\n🏈 ")["body"] == "<b>Hi</b>\n🏈"


def test_everyone_but_the_author_is_notified(pool, commissioner, member):
    post_message(pool, commissioner, "Hello")

    assert [read_notifications(user) for user in (member, commissioner)] == [["Hello"], []]


def test_message_is_published_as_a_pool_change(server, pool, commissioner):
    with open_socket(server, commissioner) as socket:
        post_message(pool, commissioner)

        assert socket.receive_json()["poolId"] == pool.id


def test_member_cannot_post(pool, member):
    assert post_message(pool, member, expect=403)["code"] == "commissioner_only"


def test_non_member_cannot_read(server, pool):
    error = server.sign_in("Sol").get(f"{pool.path}/messages", expect=404)

    assert error["code"] == "pool_not_found"


@pytest.mark.parametrize("body", ["", " \n", "x" * 1001, "a\x00"])
def test_invalid_body_is_refused(pool, commissioner, body):
    assert post_message(pool, commissioner, body, expect=422)["code"] == "invalid_input"
