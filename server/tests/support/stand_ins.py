from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

from hashmark.core.push import PushOutcome, PushResult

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


@dataclass
class RecordingPushSender:
    messages: list = field(default_factory=list)
    replies: list = field(default_factory=list)
    """Results to return or exceptions to raise, in order. Later pushes are delivered."""

    async def send_push(self, message):
        self.messages.append(message)
        reply = self.replies.pop(0) if self.replies else PushResult(PushOutcome.DELIVERED)
        if isinstance(reply, Exception):
            raise reply
        return reply

    async def close(self):
        pass
