import pytest
from pydantic import ValidationError

from hashmark.core.settings import MailSettings, Settings

MAIL_VALUES = {"smtp_host": "127.0.0.1", "smtp_port": 587, "mail_from": "codes@example.com"}


def test_secret_key_of_31_characters_is_refused():
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(database_url="postgresql://127.0.0.1/unused", secret_key="k" * 31)


def test_smtp_security_defaults_to_starttls():
    assert MailSettings(**MAIL_VALUES).smtp_security == "starttls"


def test_smtp_username_without_a_password_is_refused():
    with pytest.raises(ValidationError, match="must be set together"):
        MailSettings(**MAIL_VALUES, smtp_username="user")
