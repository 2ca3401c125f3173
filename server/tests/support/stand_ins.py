from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

START_TIME = datetime(2030, 9, 2, 12, tzinfo=UTC)
"""A Monday, three days before the first game of `build_season`."""


@dataclass
class FakeClock:
    time: datetime = START_TIME

    def get_time(self):
        return self.time

    def advance(self, **duration):
        self.time += timedelta(**duration)


@dataclass
class RecordingMailer:
    messages: list = field(default_factory=list)

    async def send_mail(self, *, recipient, subject, body, html_body):
        self.messages.append({"recipient": recipient, "subject": subject, "body": body})
