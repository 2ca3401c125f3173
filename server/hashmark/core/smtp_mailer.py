import asyncio
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid

from hashmark.core.clock import Clock
from hashmark.core.services import MailUnavailableError, RecipientRefusedError
from hashmark.core.settings import MailSettings

TIMEOUT_SECONDS = 10
THREAD_COUNT = 20
# Other 5xx replies to RCPT, such as 530 and 554, report a fault in the server's settings.
UNKNOWN_MAILBOX_REPLY_CODES = {501, 550, 551, 553}


class SmtpMailer:
    def __init__(self, settings: MailSettings, clock: Clock) -> None:
        self.settings = settings
        self.clock = clock
        # smtplib verifies no certificate unless it is given a context.
        self.tls_context = ssl.create_default_context()
        # A stalled mail server must not fill the default executor, which also resolves host names.
        self.executor = ThreadPoolExecutor(THREAD_COUNT, thread_name_prefix="smtp")

    async def send_mail(self, *, recipient: str, subject: str, body: str, html_body: str) -> None:
        message = EmailMessage()
        message["From"] = self.settings.mail_from
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = format_datetime(self.clock.get_time())
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(body, cte="quoted-printable")
        message.add_alternative(html_body, subtype="html", cte="quoted-printable")

        # The errors omit the server's reply text, which usually quotes the recipient.
        try:
            await asyncio.get_running_loop().run_in_executor(
                self.executor, self.transmit_message, message
            )
        except smtplib.SMTPRecipientsRefused as error:
            [(reply_code, _)] = error.recipients.values()
            if reply_code in UNKNOWN_MAILBOX_REPLY_CODES:
                raise RecipientRefusedError(f"SMTP reply code {reply_code}") from error
            raise MailUnavailableError(f"SMTP reply code {reply_code}") from error
        except smtplib.SMTPResponseException as error:
            raise MailUnavailableError(f"SMTP reply code {error.smtp_code}") from error
        except OSError as error:
            raise MailUnavailableError(type(error).__name__) from error

    def open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.smtp_host, self.settings.smtp_port
        if self.settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=self.tls_context)
        return smtplib.SMTP(host, port, timeout=TIMEOUT_SECONDS)

    def transmit_message(self, message: EmailMessage) -> None:
        username, password = self.settings.smtp_username, self.settings.smtp_password
        with self.open_connection() as connection:
            if self.settings.smtp_security == "starttls":
                connection.starttls(context=self.tls_context)
            if username and password:
                connection.login(username, password.get_secret_value())
            connection.send_message(message)
