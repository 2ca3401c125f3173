from uuid import UUID

import pytest
from sqlmodel import update

from hashmark.notifications.inbox import prune_notifications
from hashmark.pools.models import Membership
from tests.support.notifications import enqueue_notification, read_notifications
from tests.support.realtime import REFETCH_EVENT, open_socket


def test_notification_names_its_pool_and_week(server, pool, member):
    enqueue_notification(server, pool, "Week 2 is final", "results", week=2)

    [item] = member.read("/notifications")["items"]
    assert item == {
        "id": item["id"],
        "poolId": pool.id,
        "poolFormat": "pickem",
        "kind": "results",
        "title": "Office Pool",
        "body": "Week 2 is final",
        "week": 2,
        "inviteCode": None,
        "createdAt": "2030-09-02T12:00:00Z",
        "isRead": False,
    }


def test_page_is_newest_first_with_counts_of_the_whole_list(server, pool, member):
    for body in ("First", "Second", "Third"):
        enqueue_notification(server, pool, body)

    page = member.read("/notifications", limit=2)

    assert [item["body"] for item in page["items"]] == ["Third", "Second"]
    assert (page["totalCount"], page["unreadCount"]) == (3, 3)


def test_only_listed_members_are_notified(server, pool, commissioner, member):
    outsider = server.sign_in("Sol")

    enqueue_notification(server, pool, user_ids=[UUID(member.id), UUID(outsider.id)])

    users = (commissioner, member, outsider)
    assert [read_notifications(user) for user in users] == [[], ["Hello"], []]


def test_empty_recipient_list_notifies_nobody(server, pool, member):
    enqueue_notification(server, pool, user_ids=[])

    assert read_notifications(member) == []


def test_long_body_is_truncated(server, pool, member):
    enqueue_notification(server, pool, "x" * 1000)

    assert read_notifications(member) == ["x" * 399 + "…"]


def test_new_notification_tells_the_app_to_refetch(server, pool, member):
    with open_socket(server, member) as socket:
        enqueue_notification(server, pool)

        assert socket.receive_json() == REFETCH_EVENT


def test_marking_one_read_leaves_the_others_unread(server, pool, member):
    enqueue_notification(server, pool)
    enqueue_notification(server, pool)

    member.post(f"/notifications/{read_notifications(member, 'id')[0]}/read", expect=204)

    assert read_notifications(member, "isRead") == [True, False]


def test_marking_all_read_affects_only_the_caller(server, pool, commissioner, member):
    enqueue_notification(server, pool)

    member.post("/notifications/read", expect=204)

    assert [user.read("/notifications")["unreadCount"] for user in (member, commissioner)] == [0, 1]


def test_notification_of_another_user_is_not_found(server, pool, commissioner, member):
    enqueue_notification(server, pool)
    [notification_id] = read_notifications(commissioner, "id")

    error = member.post(f"/notifications/{notification_id}/read", expect=404)

    assert error["code"] == "notification_not_found"


def test_removed_member_no_longer_sees_the_pools_notifications(server, pool, member):
    enqueue_notification(server, pool)
    removal = update(Membership).filter_by(user_id=member.id).values(status="removed")
    server.run_in_transaction(lambda session: session.exec(removal))

    assert member.read("/notifications") == {"items": [], "totalCount": 0, "unreadCount": 0}


@pytest.mark.parametrize(("age_days", "expected_bodies"), [(59, ["Hello"]), (61, [])])
def test_notifications_are_kept_for_60_days(server, pool, member, age_days, expected_bodies):
    enqueue_notification(server, pool)
    server.clock.advance(days=age_days)

    server.client.portal.call(prune_notifications, server.runtime)

    assert read_notifications(member) == expected_bodies
