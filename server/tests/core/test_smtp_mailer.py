import asyncio

import pytest

from hashmark.auth.code_delivery import send_code_mail
from hashmark.core.services import MailUnavailableError, RecipientRefusedError
from hashmark.core.settings import MailSettings
from hashmark.core.smtp_mailer import SmtpMailer
from tests.support.certificates import write_loopback_certificate
from tests.support.smtp_server import run_smtp_server
from tests.support.stand_ins import FakeClock


@pytest.fixture
def certificate_path(tmp_path):
    return write_loopback_certificate(tmp_path / "certificate.pem")


def send_mail(smtp_server, **overrides):
    settings = MailSettings(
        smtp_host="127.0.0.1",
        smtp_port=smtp_server.port,
        mail_from="Hashmark <codes@example.com>",
        **{"smtp_security": smtp_server.security, **overrides},
    )
    mailer = SmtpMailer(settings, FakeClock())
    asyncio.run(send_code_mail(mailer, email="ana@example.com", code="012345"))


def test_mail_has_the_code_in_its_subject_text_and_html(smtp_server):
    send_mail(smtp_server)

    [message] = smtp_server.messages
    assert message["To"] == "ana@example.com"
    assert message["Subject"] == "012345 is your Hashmark code"
    assert "012345" in message.get_body(["plain"]).get_content()
    assert "012345" in message.get_body(["html"]).get_content()


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_mail_is_encrypted_and_authenticated(security, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    with run_smtp_server(security, certificate_path) as server:
        send_mail(server, smtp_username="user", smtp_password="secret")

    assert (server.was_encrypted, server.credentials) == (True, ["user", "secret"])


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_is_refused(security, certificate_path):
    with (
        run_smtp_server(security, certificate_path) as server,
        pytest.raises(MailUnavailableError, match="SSLCertVerificationError"),
    ):
        send_mail(server)


def test_server_without_starttls_gets_no_plain_text(smtp_server):
    with pytest.raises(MailUnavailableError):
        send_mail(smtp_server, smtp_security="starttls")

    assert smtp_server.messages == []


@pytest.mark.parametrize(
    ("reply_code", "error_type"),
    [(550, RecipientRefusedError), (451, MailUnavailableError), (530, MailUnavailableError)],
)
def test_refusal_is_classified_without_quoting_the_recipient(smtp_server, reply_code, error_type):
    smtp_server.recipient_reply_code = reply_code

    with pytest.raises(error_type, match=f"^SMTP reply code {reply_code}$"):
        send_mail(smtp_server)


def test_stalled_server_times_out(smtp_server, monkeypatch):
    monkeypatch.setattr("hashmark.core.smtp_mailer.TIMEOUT_SECONDS", 0.05)
    smtp_server.is_stalled = True

    with pytest.raises(MailUnavailableError):
        send_mail(smtp_server)
