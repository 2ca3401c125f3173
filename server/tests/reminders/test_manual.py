import pytest

from tests.support.notifications import read_notifications
from tests.support.pools import create_pool


@pytest.fixture
def pool(league, commissioner):
    pool = create_pool(league, commissioner)
    pool.commissioner_entry.pick_teams("KC", "GB", "PIT", "SF")
    return pool


def send_reminder(pool):
    return pool.commissioner.post(f"{pool.path}/reminders", expect=200)["remindedCount"]


def test_only_members_with_picks_due_are_reminded(pool, commissioner, member):
    pool.join(member).pick_teams("KC")

    assert send_reminder(pool) == 1
    assert read_notifications(commissioner) == []
    assert read_notifications(member) == ["Week 1: 3 picks due. Next lock in 6 days."]


def test_second_reminder_within_an_hour_is_refused(server, pool, commissioner, member):
    pool.join(member)
    send_reminder(pool)
    server.clock.advance(minutes=45)

    response = commissioner.post(f"{pool.path}/reminders")

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")
    assert response.json()["message"] == "You can send another reminder in 15 minutes"


def test_reminder_can_be_repeated_after_an_hour(server, pool, member):
    pool.join(member)
    send_reminder(pool)
    server.clock.advance(hours=1)

    assert send_reminder(pool) == 1


def test_reminding_nobody_does_not_use_up_the_hour(pool, member):
    assert send_reminder(pool) == 0
    pool.join(member)

    assert send_reminder(pool) == 1


def test_member_cannot_send_a_reminder(pool, member):
    pool.join(member)

    assert member.post(f"{pool.path}/reminders", expect=403)["code"] == "commissioner_only"
