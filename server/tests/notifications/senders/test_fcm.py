import asyncio
import json
from datetime import timedelta
from urllib.parse import parse_qsl

import httpx2
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from hashmark.core.push import PushOutcome
from hashmark.notifications.senders.fcm import FcmSender, ServiceAccount
from tests.support.push_providers import (
    PUSH_DATA,
    Http1Handler,
    Reply,
    build_push_message,
    encode_private_key,
    run_mock_provider,
)

pytestmark = pytest.mark.anyio

PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
MESSAGE = build_push_message("android")


@pytest.fixture
def fcm():
    with run_mock_provider(Http1Handler) as provider:
        yield provider


@pytest.fixture
def oauth():
    with run_mock_provider(Http1Handler) as provider:
        for access_token in ("first", "second"):
            provider.replies.append(Reply(200, {"access_token": access_token, "expires_in": 3599}))
        yield provider


@pytest.fixture
async def sender(fcm, oauth, clock):
    account = ServiceAccount(
        project_id="project-1",
        client_email="sender@example.com",
        private_key=encode_private_key(PRIVATE_KEY),
        token_uri=f"{oauth.url}/token",
    )
    sender = FcmSender(account, clock, fcm.url)
    yield sender
    await sender.close()


def build_error_reply(status, error_code, headers=None):
    detail = {"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError"}
    details = [{**detail, "errorCode": error_code}] if error_code else []
    return Reply(status, {"error": {"code": status, "details": details}}, headers or {})


def list_authorizations(fcm):
    return [request.headers["authorization"] for request in fcm.requests]


async def test_request_holds_the_text_channel_ttl_and_data_string(fcm, sender):
    await sender.send_push(MESSAGE)

    [request] = fcm.requests
    assert request.path == "/v1/projects/project-1/messages:send"
    assert json.loads(request.body)["message"] == {
        "token": "0a1b2c3d4e5f",
        "notification": {"title": "Office", "body": "Picks lock in 1 hour"},
        "data": {"body": json.dumps(PUSH_DATA)},
        "android": {
            "priority": "high",
            "ttl": "3600s",
            "notification": {"channel_id": "default", "tag": "17"},
        },
    }


async def test_access_token_is_requested_with_a_signed_assertion(oauth, sender):
    await sender.send_push(MESSAGE)

    form = dict(parse_qsl(oauth.requests[0].body.decode()))
    claims = jwt.decode(
        form["assertion"],
        PRIVATE_KEY.public_key(),
        ["RS256"],
        audience=f"{oauth.url}/token",
        issuer="sender@example.com",
        options={"verify_iat": False, "verify_exp": False},
    )
    assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
    assert claims["scope"] == "https://www.googleapis.com/auth/firebase.messaging"


async def test_concurrent_pushes_share_one_access_token(fcm, sender):
    await asyncio.gather(*(sender.send_push(MESSAGE) for _ in range(3)))

    assert list_authorizations(fcm) == ["Bearer first"] * 3


async def test_access_token_is_renewed_before_it_expires(fcm, sender, clock):
    await sender.send_push(MESSAGE)
    clock.advance(minutes=59)
    await sender.send_push(MESSAGE)

    assert list_authorizations(fcm) == ["Bearer first", "Bearer second"]


async def test_refused_access_token_is_renewed_for_the_retry(fcm, sender):
    fcm.replies.append(build_error_reply(401, None))

    assert (await sender.send_push(MESSAGE)).outcome is PushOutcome.RETRYABLE
    await sender.send_push(MESSAGE)
    assert list_authorizations(fcm) == ["Bearer first", "Bearer second"]


async def test_refused_service_account_raises(oauth, sender):
    oauth.replies[0] = Reply(400, {"error": "invalid_grant"})

    with pytest.raises(httpx2.HTTPStatusError):
        await sender.send_push(MESSAGE)


async def test_accepted_push_is_delivered(sender):
    assert (await sender.send_push(MESSAGE)).outcome is PushOutcome.DELIVERED


@pytest.mark.parametrize(
    ("status", "error_code", "expected_outcome"),
    [
        (404, "UNREGISTERED", PushOutcome.UNREGISTERED),
        (404, None, PushOutcome.REJECTED),
        (429, "QUOTA_EXCEEDED", PushOutcome.RETRYABLE),
        (500, "INTERNAL", PushOutcome.RETRYABLE),
        (503, "UNAVAILABLE", PushOutcome.RETRYABLE),
        (400, "INVALID_ARGUMENT", PushOutcome.REJECTED),
        (403, "SENDER_ID_MISMATCH", PushOutcome.REJECTED),
    ],
)
async def test_error_decides_the_outcome(fcm, sender, status, error_code, expected_outcome):
    fcm.replies.append(build_error_reply(status, error_code))

    assert (await sender.send_push(MESSAGE)).outcome is expected_outcome


@pytest.mark.parametrize("retry_after", ["300", "Mon, 02 Sep 2030 12:05:00 GMT"])
async def test_retry_after_sets_the_minimum_delay(fcm, sender, retry_after):
    fcm.replies.append(build_error_reply(503, "UNAVAILABLE", {"Retry-After": retry_after}))

    assert (await sender.send_push(MESSAGE)).min_retry_delay == timedelta(minutes=5)
