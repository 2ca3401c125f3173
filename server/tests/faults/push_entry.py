"""The production application, except that its APNs sender calls MOCK_APNS_URL."""

import os

from cryptography.hazmat.primitives.asymmetric import ec

from hashmark.application import create_app
from hashmark.auth.codes import generate_random_code
from hashmark.core.clock import SystemClock
from hashmark.core.services import Services
from hashmark.core.settings import MailSettings, Settings
from hashmark.core.smtp_mailer import SmtpMailer
from hashmark.notifications.senders.apns import ApnsCredentials, ApnsSender
from tests.support.push_providers import encode_private_key

clock = SystemClock()
private_key = encode_private_key(ec.generate_private_key(ec.SECP256R1()))
credentials = ApnsCredentials(team_id="team", key_id="key", private_key=private_key, topic="app")
services = Services(
    clock=clock,
    mailer=SmtpMailer(MailSettings(), clock),
    push_sender=ApnsSender(credentials, clock, os.environ["MOCK_APNS_URL"]),
    generate_sign_in_code=generate_random_code,
)
app = create_app(Settings(), services)
