import json

import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from hashmark.core.push import PushOutcome
from hashmark.notifications.senders.platform import (
    PlatformPushSender,
    PushSettings,
    create_push_sender,
)
from tests.support.push_providers import build_push_message, encode_private_key
from tests.support.stand_ins import RecordingPushSender

APNS_IDS = {"apns_key_id": "KEY", "apns_team_id": "TEAM", "apns_topic": "app.id"}


@pytest.mark.anyio
async def test_push_goes_to_the_sender_of_its_platform():
    ios, android = RecordingPushSender(), RecordingPushSender()

    await PlatformPushSender({"ios": ios, "android": android}).send_push(build_push_message("ios"))

    assert (len(ios.messages), len(android.messages)) == (1, 0)


@pytest.mark.anyio
async def test_unset_credentials_are_logged_at_start_up_only(clock, caplog):
    sender = create_push_sender(PushSettings(), clock)

    result = await sender.send_push(build_push_message("ios"))

    assert result.outcome is PushOutcome.REJECTED
    assert [message.split()[0] for message in caplog.messages] == [
        "APNS_KEY_FILE",
        "FCM_SERVICE_ACCOUNT_FILE",
    ]


@pytest.mark.parametrize(
    ("environment", "expected_host"),
    [("production", "api.push.apple.com"), ("sandbox", "api.sandbox.push.apple.com")],
)
def test_apns_environment_selects_the_host(clock, tmp_path, environment, expected_host):
    key_file = tmp_path / "key.p8"
    key_file.write_text(encode_private_key(ec.generate_private_key(ec.SECP256R1())))
    settings = PushSettings(apns_key_file=key_file, apns_environment=environment, **APNS_IDS)

    assert create_push_sender(settings, clock).senders["ios"].client.base_url.host == expected_host


def test_service_account_file_enables_android(clock, tmp_path):
    account = {
        "type": "service_account",
        "project_id": "project-1",
        "client_email": "sender@example.com",
        "private_key": encode_private_key(rsa.generate_private_key(65537, 2048)),
        "token_uri": "https://example.com/token",
    }
    account_file = tmp_path / "account.json"
    account_file.write_text(json.dumps(account))

    sender = create_push_sender(PushSettings(fcm_service_account_file=account_file), clock)

    assert list(sender.senders) == ["android"]


def test_incomplete_apns_credentials_are_refused(clock):
    with pytest.raises(ValueError, match="APNS_KEY_FILE"):
        create_push_sender(PushSettings(**APNS_IDS), clock)
