"""The external services that an entry point passes to `create_app`."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Protocol

from hashmark.core.clock import Clock
from hashmark.core.push import PushSender


class MailUnavailableError(Exception):
    """The mail server did not accept the message. A later attempt may succeed."""


class RecipientRefusedError(Exception):
    """The mail server permanently refused the recipient's address."""


class Mailer(Protocol):
    async def send_mail(self, *, recipient: str, subject: str, body: str, html_body: str) -> None:
        """Raises `MailUnavailableError` or `RecipientRefusedError`."""


@dataclass(frozen=True)
class Services:
    clock: Clock
    mailer: Mailer
    push_sender: PushSender
    generate_sign_in_code: Callable[[str], str]
    """Takes the e-mail address and returns six digits."""
