"""When a reminder is due. No database or clock is used."""

from collections.abc import Collection, Mapping
from datetime import datetime, timedelta

from hashmark.core.text import format_count
from hashmark.notifications.models import NotificationKind
from hashmark.pools.models import Pool

EARLY = NotificationKind.EARLY_REMINDER
FINAL = NotificationKind.FINAL_REMINDER
REPEAT_INTERVAL = timedelta(hours=12)


def get_lead_times(pool: Pool) -> dict[NotificationKind, timedelta]:
    return {
        FINAL: timedelta(hours=pool.final_reminder_hours),
        EARLY: timedelta(hours=pool.early_reminder_hours),
    }


def find_window_start(
    lock_times: Collection[datetime], lead_time: timedelta, now: datetime
) -> datetime | None:
    """Return the latest moment, up to `now`, that is `lead_time` before one of `lock_times`."""
    starts = (lock_time - lead_time for lock_time in lock_times)
    return max((start for start in starts if start <= now), default=None)


def choose_reminder(
    *,
    pool: Pool,
    lock_times: Collection[datetime],
    sent_times: Mapping[NotificationKind, datetime],
    now: datetime,
) -> NotificationKind | None:
    """Return the reminder to send to a member who has picks due at the future `lock_times`.

    `sent_times` holds when each kind last went to them. The 12 hours count back from a window's
    start, not from `now`, so a reminder that was sent or skipped is not sent later in its window.
    """
    for kind, lead_time in get_lead_times(pool).items():
        window_start = find_window_start(lock_times, lead_time, now)
        if window_start is None:
            continue
        is_repeat = kind in sent_times and sent_times[kind] > window_start - REPEAT_INTERVAL
        is_superseded = FINAL in sent_times and sent_times[FINAL] >= window_start
        return None if is_repeat or is_superseded else kind
    return None


def format_duration(duration: timedelta) -> str:
    """Return "40 minutes", "1 hour" or "3 days"."""
    minutes = max(1, round(duration / timedelta(minutes=1)))
    if minutes < 58:
        return format_count(minutes, "minute")
    # The job runs a little after a window starts, so 23 h 59 min still reads "24 hours".
    hours = (minutes + 2) // 60
    return format_count(hours, "hour") if hours < 48 else format_count(hours // 24, "day")
