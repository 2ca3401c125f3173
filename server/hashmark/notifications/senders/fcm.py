import asyncio
import json
import logging
from datetime import datetime, timedelta
from email.utils import parsedate_to_datetime
from http import HTTPStatus

import httpx2
import jwt
from pydantic import BaseModel, ConfigDict, SecretStr

from hashmark.core.clock import Clock
from hashmark.core.push import PushMessage, PushOutcome, PushResult
from hashmark.notifications.senders.http import classify_failure, create_http_client

FCM_URL = "https://fcm.googleapis.com"
OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(hours=1)
RENEWAL_LEAD_TIME = timedelta(minutes=5)
ANDROID_CHANNEL_ID = "default"
"""The channel that the app creates before it registers."""

logger = logging.getLogger(__name__)


class ServiceAccount(BaseModel):
    """The fields in use of the key file that the Firebase console generates."""

    model_config = ConfigDict(hide_input_in_errors=True)

    project_id: str
    client_email: str
    private_key: SecretStr
    token_uri: str


def find_error_code(response: httpx2.Response) -> str | None:
    if not response.is_client_error:
        return None
    error = response.json().get("error", {})
    codes = (detail["errorCode"] for detail in error.get("details", []) if "errorCode" in detail)
    return str(next(codes, error.get("status")))


def parse_retry_after(response: httpx2.Response, now: datetime) -> timedelta:
    value = response.headers.get("retry-after", "0")
    return timedelta(seconds=int(value)) if value.isdigit() else parsedate_to_datetime(value) - now


class FcmSender:
    def __init__(self, account: ServiceAccount, clock: Clock, base_url: str) -> None:
        self.account = account
        # Parsed here so that a malformed key stops the start-up, not the first push.
        self.private_key = jwt.get_algorithm_by_name("RS256").prepare_key(
            account.private_key.get_secret_value()
        )
        self.clock = clock
        self.client = create_http_client(base_url, allows_http1=True)
        self.access_token = ""
        self.renewal_time: datetime | None = None
        self.renewal_lock = asyncio.Lock()

    async def renew_access_token(self) -> None:
        now = self.clock.get_time()
        claims = {
            "iss": self.account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": self.account.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(claims, self.private_key, "RS256")
        response = await self.client.post(
            self.account.token_uri, data={"grant_type": OAUTH_GRANT_TYPE, "assertion": assertion}
        )
        if not response.is_success:
            logger.error("Google refused the FCM service account: status=%s", response.status_code)
        grant = response.raise_for_status().json()
        self.access_token = grant["access_token"]
        self.renewal_time = now + timedelta(seconds=grant["expires_in"]) - RENEWAL_LEAD_TIME

    async def get_access_token(self) -> str:
        async with self.renewal_lock:
            if self.renewal_time is None or self.clock.get_time() >= self.renewal_time:
                await self.renew_access_token()
            return self.access_token

    def build_payload(self, message: PushMessage) -> dict[str, object]:
        ttl_seconds = max(0, int((message.expires_at - self.clock.get_time()).total_seconds()))
        return {
            "token": message.device_token,
            "notification": {"title": message.title, "body": message.body},
            # expo-notifications parses this string and hands it to the app as `content.data`.
            "data": {"body": json.dumps(message.data)},
            "android": {
                "priority": "high",
                "ttl": f"{ttl_seconds}s",
                "notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": message.collapse_id},
            },
        }

    async def send_push(self, message: PushMessage) -> PushResult:
        response = await self.client.post(
            f"/v1/projects/{self.account.project_id}/messages:send",
            headers={"authorization": f"Bearer {await self.get_access_token()}"},
            json={"message": self.build_payload(message)},
        )
        if response.is_success:
            return PushResult(PushOutcome.DELIVERED)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            logger.warning("FCM refused the access token; the retry will use a new one")
            self.renewal_time = None
            return PushResult(PushOutcome.RETRYABLE)
        error_code = find_error_code(response)
        if error_code == "UNREGISTERED":
            return PushResult(PushOutcome.UNREGISTERED)
        outcome = classify_failure("FCM", response, error_code)
        return PushResult(outcome, parse_retry_after(response, self.clock.get_time()))

    async def close(self) -> None:
        await self.client.aclose()
