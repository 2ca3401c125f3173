from datetime import UTC, datetime, timedelta
from types import SimpleNamespace

import pytest

from hashmark.reminders.timing import choose_reminder, format_duration

POOL = SimpleNamespace(early_reminder_hours=24, final_reminder_hours=1)
SUNDAY = datetime(2030, 9, 8, tzinfo=UTC)
LOCK_TIMES = [
    SUNDAY + timedelta(hours=13),
    SUNDAY + timedelta(hours=16, minutes=25),
    SUNDAY + timedelta(hours=20, minutes=20),
    SUNDAY + timedelta(days=1, hours=20, minutes=15),
]


def simulate_weekend(start_time):
    """Return the reminders of a member who never picks, checking every five minutes."""
    sent_times, reminders = {}, []
    now = start_time
    while lock_times := [lock_time for lock_time in LOCK_TIMES if lock_time > now]:
        if kind := choose_reminder(
            pool=POOL, lock_times=lock_times, sent_times=sent_times, now=now
        ):
            sent_times[kind] = now
            reminders.append(f"{now:%a %H:%M} {kind}")
        now += timedelta(minutes=5)
    return reminders


def test_same_reminder_is_skipped_for_locks_within_twelve_hours():
    assert simulate_weekend(SUNDAY - timedelta(days=2)) == [
        "Sat 13:00 earlyReminder",
        "Sun 12:00 finalReminder",
        "Sun 20:20 earlyReminder",
        "Mon 19:15 finalReminder",
    ]


def test_final_reminder_is_not_followed_by_an_overdue_early_one():
    assert simulate_weekend(SUNDAY + timedelta(hours=12, minutes=30)) == [
        "Sun 12:30 finalReminder",
        "Sun 20:20 earlyReminder",
        "Mon 19:15 finalReminder",
    ]


@pytest.mark.parametrize(
    ("duration", "expected_text"),
    [
        (timedelta(seconds=10), "1 minute"),
        (timedelta(minutes=40), "40 minutes"),
        (timedelta(minutes=59), "1 hour"),
        (timedelta(hours=1, minutes=45), "1 hour"),
        (timedelta(hours=23, minutes=59), "24 hours"),
        (timedelta(hours=80), "3 days"),
    ],
)
def test_duration_is_rounded_down_but_for_the_jobs_delay(duration, expected_text):
    assert format_duration(duration) == expected_text
