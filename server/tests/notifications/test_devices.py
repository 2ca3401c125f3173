from concurrent.futures import ThreadPoolExecutor

import pytest

from hashmark.notifications.models import NotificationKind
from tests.support.notifications import (
    enqueue_notification,
    read_notifications,
    register_device,
    run_delivery,
)
from tests.support.server import ApiUser
from tests.support.sign_in import request_code, verify_code


def list_pushed_tokens(server):
    return sorted(message.device_token for message in run_delivery(server))


def test_registering_again_keeps_one_device(server, pool, member):
    register_device(member)
    register_device(member)
    enqueue_notification(server, pool)

    assert list_pushed_tokens(server) == ["device-1"]


def test_new_token_replaces_the_sessions_old_one(server, pool, member):
    register_device(member, "old")
    register_device(member, "new")
    enqueue_notification(server, pool)

    assert list_pushed_tokens(server) == ["new"]


def test_each_signed_in_phone_gets_the_push(server, pool, member):
    register_device(member, "phone")
    request_code(server.client, "wen@example.com")
    token = verify_code(server.client, "wen@example.com").json()["token"]
    register_device(ApiUser(server.client, token), "tablet", "android")
    enqueue_notification(server, pool)

    assert list_pushed_tokens(server) == ["phone", "tablet"]


def test_sign_out_discards_the_device_and_its_unsent_pushes(server, pool, member):
    register_device(member)
    enqueue_notification(server, pool)
    member.post("/auth/sign-out", expect=204)
    enqueue_notification(server, pool)

    assert list_pushed_tokens(server) == []


def test_token_that_another_user_registers_stops_the_first_users_pushes(server, pool, member):
    register_device(member)
    enqueue_notification(server, pool)
    register_device(server.sign_in("Sol"))
    enqueue_notification(server, pool)

    assert list_pushed_tokens(server) == []


def test_simultaneous_registrations_of_a_token_leave_one_device(server, pool, commissioner, member):
    with ThreadPoolExecutor() as executor:
        list(executor.map(register_device, [commissioner, member] * 4))
    enqueue_notification(server, pool)

    assert list_pushed_tokens(server) == ["device-1"]


@pytest.mark.parametrize("token", ["", "a/b", "..", "a b", "a\n", "a" * 1025])
def test_malformed_token_is_refused(member, token):
    assert register_device(member, token, expect=422)["code"] == "invalid_input"


@pytest.mark.parametrize(
    ("toggles", "muted_kinds"),
    [
        (["isEarlyReminderEnabled"], {"earlyReminder"}),
        (["isFinalReminderEnabled"], {"finalReminder"}),
        (
            ["isEarlyReminderEnabled", "isFinalReminderEnabled"],
            {"earlyReminder", "finalReminder", "commissionerReminder"},
        ),
        (["isResultsPushEnabled"], {"results"}),
        (["isMessagePushEnabled"], {"message"}),
    ],
)
def test_toggle_mutes_its_pushes_but_not_the_list(server, pool, member, toggles, muted_kinds):
    register_device(member)
    member.patch("/me", json=dict.fromkeys(toggles, False), expect=200)

    for kind in NotificationKind:
        enqueue_notification(server, pool, kind=kind)

    pushed_kinds = {message.data["kind"] for message in run_delivery(server)}
    assert set(read_notifications(member, "kind")) - pushed_kinds == muted_kinds
