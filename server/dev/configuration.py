"""The settings and stand-ins that the dev entry hands to the application."""

from pydantic import SecretStr
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.databases import get_database_url
from dev.stand_ins import PrintingMailer, PrintingPushSender, generate_dev_sign_in_code
from hashmark.core.clock import SystemClock
from hashmark.core.services import Services
from hashmark.core.settings import Settings

DEV_SECRET_KEY = "hashmark-development-secret-key-0000"
DEV_FEED_TOKEN = "dev-feed-token"


def create_dev_settings() -> Settings:
    return Settings(
        database_url=get_database_url(),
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


def allow_browser_origins(app: ASGIApp) -> ASGIApp:
    """Wrap the whole application, so that the browser preview can read a 500 response too."""
    return CORSMiddleware(
        app,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "ETag", "Retry-After", "X-Server-Time"],
    )
