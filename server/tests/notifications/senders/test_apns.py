import asyncio
import json
import logging

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from hashmark.core.push import PushOutcome
from hashmark.notifications.senders.apns import ApnsCredentials, ApnsSender
from tests.support.push_providers import (
    DEVICE_TOKEN,
    PUSH_DATA,
    Http2Handler,
    Reply,
    build_push_message,
    encode_private_key,
    run_mock_provider,
)

pytestmark = pytest.mark.anyio

PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
MESSAGE = build_push_message("ios")
EXPIRED_TOKEN_REPLY = Reply(403, {"reason": "ExpiredProviderToken"})


@pytest.fixture
def apns():
    with run_mock_provider(Http2Handler) as provider:
        yield provider


@pytest.fixture
async def sender(apns, clock):
    credentials = ApnsCredentials(
        team_id="TEAM", key_id="KEY", private_key=encode_private_key(PRIVATE_KEY), topic="app.id"
    )
    sender = ApnsSender(credentials, clock, apns.url)
    yield sender
    await sender.close()


def list_provider_tokens(apns):
    return [request.headers["authorization"].removeprefix("bearer ") for request in apns.requests]


async def test_request_names_the_device_topic_and_expiry(apns, sender):
    await sender.send_push(MESSAGE)

    [request] = apns.requests
    assert request.path == "/3/device/0a1b2c3d4e5f"
    assert {name: value for name, value in request.headers.items() if "apns" in name} == {
        "apns-topic": "app.id",
        "apns-push-type": "alert",
        "apns-collapse-id": "17",
        "apns-expiration": "1914584400",
    }


async def test_payload_holds_the_alert_and_the_data_object(apns, sender):
    await sender.send_push(MESSAGE)

    assert json.loads(apns.requests[0].body) == {
        "aps": {"alert": {"title": "Office", "body": "Picks lock in 1 hour"}, "sound": "default"},
        "body": PUSH_DATA,
    }


async def test_provider_token_is_signed_with_the_key(apns, sender):
    await sender.send_push(MESSAGE)

    [token] = list_provider_tokens(apns)
    claims = jwt.decode(token, PRIVATE_KEY.public_key(), ["ES256"], options={"verify_iat": False})
    assert claims == {"iss": "TEAM", "iat": 1914580800}
    assert jwt.get_unverified_header(token)["kid"] == "KEY"


@pytest.mark.parametrize(("minutes", "expected_token_count"), [(20, 1), (59, 2)])
async def test_provider_token_lasts_20_to_60_minutes(
    apns, sender, clock, minutes, expected_token_count
):
    await sender.send_push(MESSAGE)
    clock.advance(minutes=minutes)
    await sender.send_push(MESSAGE)

    assert len(set(list_provider_tokens(apns))) == expected_token_count


async def test_concurrent_pushes_share_one_connection(apns, sender):
    await asyncio.gather(*(sender.send_push(MESSAGE) for _ in range(100)))

    assert (len(apns.requests), apns.connection_count) == (100, 1)


@pytest.mark.parametrize(
    ("status", "reason", "expected_outcome"),
    [
        (200, None, PushOutcome.DELIVERED),
        (410, "Unregistered", PushOutcome.UNREGISTERED),
        (429, "TooManyRequests", PushOutcome.RETRYABLE),
        (500, "InternalServerError", PushOutcome.RETRYABLE),
        (503, "ServiceUnavailable", PushOutcome.RETRYABLE),
        (400, "BadDeviceToken", PushOutcome.REJECTED),
        (400, "BadTopic", PushOutcome.REJECTED),
        (403, "InvalidProviderToken", PushOutcome.REJECTED),
        (413, "PayloadTooLarge", PushOutcome.REJECTED),
    ],
)
async def test_reply_decides_the_outcome(apns, sender, status, reason, expected_outcome):
    apns.replies.append(Reply(status, reason and {"reason": reason}))

    assert (await sender.send_push(MESSAGE)).outcome is expected_outcome


async def test_expired_provider_token_is_renewed(apns, sender):
    apns.replies.append(EXPIRED_TOKEN_REPLY)

    assert (await sender.send_push(MESSAGE)).outcome is PushOutcome.DELIVERED
    assert len(set(list_provider_tokens(apns))) == 2


async def test_expired_provider_token_is_renewed_only_once(apns, sender):
    apns.replies.extend([EXPIRED_TOKEN_REPLY, EXPIRED_TOKEN_REPLY])

    assert (await sender.send_push(MESSAGE)).outcome is PushOutcome.REJECTED


async def test_log_holds_the_reason_but_no_device_token(apns, sender, caplog):
    caplog.set_level(logging.DEBUG)
    apns.replies.append(Reply(400, {"reason": "BadDeviceToken"}))

    await sender.send_push(MESSAGE)

    assert "BadDeviceToken" in caplog.text
    assert DEVICE_TOKEN not in caplog.text
