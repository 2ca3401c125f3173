"""Issues a sign-in code and mails it."""

import logging
from datetime import timedelta

from sqlmodel import col, delete

from hashmark.auth.codes import CODE_LIFETIME_MINUTES, store_code
from hashmark.auth.models import SignInCode
from hashmark.core.database import open_transaction
from hashmark.core.dependencies import Runtime
from hashmark.core.errors import InvalidInputError, ServiceUnavailableError
from hashmark.core.rate_limits import RateLimit, delete_attempts, enforce_rate_limit, record_attempt
from hashmark.core.services import Mailer, MailUnavailableError, RecipientRefusedError
from hashmark.core.templates import create_template_environment

MAIL_RETRY_SECONDS = 30
EMAIL_LIMIT = RateLimit(
    name="sign_in_codes_per_email",
    max_attempts=5,
    window=timedelta(minutes=15),
    message="Too many codes were requested for this address",
)
IP_ADDRESS_LIMIT = RateLimit(
    name="sign_in_codes_per_ip_address",
    max_attempts=300,
    window=timedelta(hours=1),
    message="Too many codes were requested from this network",
)

logger = logging.getLogger(__name__)
templates = create_template_environment("hashmark.auth")


async def send_code_mail(mailer: Mailer, *, email: str, code: str) -> None:
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    await mailer.send_mail(
        recipient=email,
        subject=f"{code} is your Hashmark code",
        body=templates.get_template("sign_in_code.txt").render(context),
        html_body=templates.get_template("sign_in_code.html").render(context),
    )


async def deliver_code(runtime: Runtime, *, email: str, ip_address: str) -> None:
    """Opens its own transactions, so that no database connection waits for the mail server."""
    code = runtime.services.generate_sign_in_code(email)
    attempt_ids = []
    async with open_transaction(runtime.engine) as session:
        for limit, subject in [(EMAIL_LIMIT, email), (IP_ADDRESS_LIMIT, ip_address)]:
            await enforce_rate_limit(session, runtime=runtime, limit=limit, subject=subject)
            attempt_ids.append(
                record_attempt(session, runtime=runtime, limit=limit, subject=subject)
            )
        stored_code = store_code(session, runtime=runtime, email=email, code=code)

    try:
        await send_code_mail(runtime.services.mailer, email=email, code=code)
    except RecipientRefusedError as error:
        raise InvalidInputError(
            "email_refused",
            "We can't send mail to that address. Check it for typos.",
            "The mail server permanently refused email",
        ) from error
    except MailUnavailableError as error:
        logger.error("Sign-in mail was not sent: %s", error)
        # An outage counts toward no rate limit, and the previous code becomes the newest again.
        async with open_transaction(runtime.engine) as session:
            await delete_attempts(session, attempt_ids=attempt_ids)
            await session.exec(delete(SignInCode).where(col(SignInCode.id) == stored_code.id))
        raise ServiceUnavailableError(
            "mail_unavailable",
            "We couldn't send your code. Try again in a moment.",
            "The mail server did not accept the message",
            retry_after_seconds=MAIL_RETRY_SECONDS,
        ) from error
