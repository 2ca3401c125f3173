"""The settings and stand-ins that the dev entry hands to the application."""

import os

from pydantic import SecretStr

from dev.databases import DEFAULT_DATABASE_URL
from dev.stand_ins import PrintingMailer, PrintingPushSender, generate_dev_sign_in_code
from hashmark.core.clock import SystemClock
from hashmark.core.services import Services
from hashmark.core.settings import Settings

DEV_SECRET_KEY = "hashmark-development-secret-key-0000"
DEV_FEED_TOKEN = "dev-feed-token"


def create_dev_settings() -> Settings:
    return Settings(
        database_url=os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL,
        secret_key=SecretStr(DEV_SECRET_KEY),
        feed_token=SecretStr(DEV_FEED_TOKEN),
    )


def create_dev_services() -> Services:
    return Services(
        clock=SystemClock(),
        mailer=PrintingMailer(),
        push_sender=PrintingPushSender(),
        generate_sign_in_code=generate_dev_sign_in_code,
    )
