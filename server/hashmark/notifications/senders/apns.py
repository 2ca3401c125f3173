from dataclasses import dataclass, field
from datetime import datetime, timedelta
from http import HTTPStatus

import httpx2
import jwt

from hashmark.core.clock import Clock
from hashmark.core.push import PushMessage, PushOutcome, PushResult
from hashmark.notifications.senders.http import classify_failure, create_http_client

PRODUCTION_URL = "https://api.push.apple.com"
SANDBOX_URL = "https://api.sandbox.push.apple.com"
# Apple refuses a provider token that is renewed within 20 minutes or is older than 60.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=45)


@dataclass(frozen=True, kw_only=True)
class ApnsCredentials:
    team_id: str
    key_id: str
    private_key: str = field(repr=False)
    """The contents of the .p8 file."""
    topic: str
    """The app's bundle identifier."""


def find_reason(response: httpx2.Response) -> str | None:
    return response.json().get("reason") if response.is_client_error and response.content else None


class ApnsSender:
    def __init__(self, credentials: ApnsCredentials, clock: Clock, base_url: str) -> None:
        self.credentials = credentials
        # Parsed here so that a malformed key stops the start-up, not the first push.
        self.private_key = jwt.get_algorithm_by_name("ES256").prepare_key(credentials.private_key)
        self.clock = clock
        self.client = create_http_client(base_url, allows_http1=False)
        self.provider_token = ""
        self.renewal_time: datetime | None = None

    def get_provider_token(self, *, expired_token: str | None = None) -> str:
        """Concurrent sends that report the same `expired_token` renew it only once."""
        now = self.clock.get_time()
        is_due = self.renewal_time is None or now >= self.renewal_time
        if is_due or self.provider_token == expired_token:
            self.provider_token = jwt.encode(
                {"iss": self.credentials.team_id, "iat": now},
                self.private_key,
                "ES256",
                headers={"kid": self.credentials.key_id},
            )
            self.renewal_time = now + PROVIDER_TOKEN_LIFETIME
        return self.provider_token

    async def post_message(self, message: PushMessage, provider_token: str) -> httpx2.Response:
        return await self.client.post(
            f"/3/device/{message.device_token}",
            headers={
                "authorization": f"bearer {provider_token}",
                "apns-topic": self.credentials.topic,
                "apns-push-type": "alert",
                "apns-collapse-id": message.collapse_id,
                "apns-expiration": str(int(message.expires_at.timestamp())),
            },
            json={
                "aps": {
                    "alert": {"title": message.title, "body": message.body},
                    "sound": "default",
                },
                # expo-notifications hands this object to the app as `content.data`.
                "body": message.data,
            },
        )

    async def send_push(self, message: PushMessage) -> PushResult:
        provider_token = self.get_provider_token()
        response = await self.post_message(message, provider_token)
        if find_reason(response) == "ExpiredProviderToken":
            provider_token = self.get_provider_token(expired_token=provider_token)
            response = await self.post_message(message, provider_token)
        if response.is_success:
            return PushResult(PushOutcome.DELIVERED)
        if response.status_code == HTTPStatus.GONE:
            return PushResult(PushOutcome.UNREGISTERED)
        return PushResult(classify_failure("APNs", response, find_reason(response)))

    async def close(self) -> None:
        await self.client.aclose()
