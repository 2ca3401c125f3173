"""Builds the production push sender from whichever credentials are set."""

import logging
from dataclasses import dataclass
from typing import Literal

from pydantic import FilePath
from pydantic_settings import BaseSettings, SettingsConfigDict

from hashmark.core.clock import Clock
from hashmark.core.push import DevicePlatform, PushMessage, PushOutcome, PushResult, PushSender
from hashmark.notifications.senders.apns import (
    PRODUCTION_URL,
    SANDBOX_URL,
    ApnsCredentials,
    ApnsSender,
)
from hashmark.notifications.senders.fcm import FCM_URL, FcmSender, ServiceAccount

logger = logging.getLogger(__name__)


class PushSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    apns_key_file: FilePath | None = None
    apns_key_id: str | None = None
    apns_team_id: str | None = None
    apns_topic: str | None = None
    apns_environment: Literal["production", "sandbox"] = "production"
    fcm_service_account_file: FilePath | None = None


@dataclass(frozen=True)
class PlatformPushSender:
    senders: dict[DevicePlatform, PushSender]

    async def send_push(self, message: PushMessage) -> PushResult:
        sender = self.senders.get(message.platform)
        return await sender.send_push(message) if sender else PushResult(PushOutcome.REJECTED)

    async def close(self) -> None:
        for sender in self.senders.values():
            await sender.close()


def read_apns_credentials(settings: PushSettings) -> ApnsCredentials | None:
    key_file, key_id = settings.apns_key_file, settings.apns_key_id
    team_id, topic = settings.apns_team_id, settings.apns_topic
    if key_file and key_id and team_id and topic:
        private_key = key_file.read_text()
        return ApnsCredentials(team_id=team_id, key_id=key_id, private_key=private_key, topic=topic)
    if key_file or key_id or team_id or topic:
        raise ValueError("Set all or none of APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID, APNS_TOPIC")
    return None


def create_push_sender(settings: PushSettings, clock: Clock) -> PlatformPushSender:
    senders: dict[DevicePlatform, PushSender] = {}
    if credentials := read_apns_credentials(settings):
        base_url = SANDBOX_URL if settings.apns_environment == "sandbox" else PRODUCTION_URL
        senders[DevicePlatform.IOS] = ApnsSender(credentials, clock, base_url)
    else:
        logger.warning("APNS_KEY_FILE is unset, so notifications on iOS stay in the app")
    if settings.fcm_service_account_file:
        account = ServiceAccount.model_validate_json(settings.fcm_service_account_file.read_bytes())
        senders[DevicePlatform.ANDROID] = FcmSender(account, clock, FCM_URL)
    else:
        logger.warning(
            "FCM_SERVICE_ACCOUNT_FILE is unset, so notifications on Android stay in the app"
        )
    return PlatformPushSender(senders)
