"""The production entry point: `uvicorn hashmark.main:app`."""

import logging
import sys

from fastapi import FastAPI
from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from hashmark.application import create_app
from hashmark.auth.codes import generate_random_code
from hashmark.core.clock import SystemClock
from hashmark.core.logs import configure_logging
from hashmark.core.services import Services
from hashmark.core.settings import MailSettings, Settings
from hashmark.core.smtp_mailer import SmtpMailer
from hashmark.notifications.senders.platform import PushSettings, create_push_sender

logger = logging.getLogger(__name__)


def create_production_app() -> FastAPI:
    clock = SystemClock()
    settings = Settings()
    services = Services(
        clock=clock,
        mailer=SmtpMailer(MailSettings(), clock),
        push_sender=create_push_sender(PushSettings(), clock),
        generate_sign_in_code=generate_random_code,
    )
    return create_app(settings, services)


configure_logging()
try:
    app = create_production_app()
except ValidationError as error:
    for problem in error.errors():
        variable_name = "".join(map(str, problem["loc"])).upper() or error.title
        logger.critical("Invalid setting %s: %s", variable_name, problem["msg"])
    # With this status, uvicorn stops instead of restarting the worker.
    sys.exit(STARTUP_FAILURE)
