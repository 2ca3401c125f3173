"""Schedules an 18-week season so that `now` falls in week 9."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

CURRENT_WEEK = 9
WEEK_COUNT = 18
EASTERN = ZoneInfo("America/New_York")

EARLY_SLOT = time(13)
AFTERNOON_SLOTS = [time(16, 5), time(16, 25)]
NIGHT_SLOT = time(20, 15)


def combine_eastern(day: date, slot: time, *, day_offset: int = 0) -> datetime:
    return datetime.combine(day + timedelta(days=day_offset), slot, EASTERN)


def find_next_sunday(day: date) -> date:
    """Return `day` itself if it is a Sunday."""
    return day + timedelta(days=7 - day.isoweekday())


def list_current_week_kickoffs(now: datetime, game_count: int) -> list[datetime]:
    """The first game is over, the second began under an hour ago, and the rest are upcoming."""
    local_now = now.astimezone(EASTERN)
    # From 2 pm on a Sunday, the afternoon games would lock too soon to try anything.
    sunday = find_next_sunday((local_now + timedelta(hours=10)).date())
    first_kickoff = min(
        combine_eastern(sunday, NIGHT_SLOT, day_offset=-3),
        combine_eastern(local_now.date(), NIGHT_SLOT, day_offset=-1),
    )
    live_start = local_now - timedelta(minutes=20)
    return [
        first_kickoff,
        live_start.replace(minute=live_start.minute // 30 * 30, second=0, microsecond=0),
        *(combine_eastern(sunday, AFTERNOON_SLOTS[index > 0]) for index in range(game_count - 4)),
        combine_eastern(sunday, NIGHT_SLOT),
        combine_eastern(sunday, NIGHT_SLOT, day_offset=1),
    ]


def list_regular_kickoffs(sunday: date, game_count: int) -> list[datetime]:
    slots = [EARLY_SLOT] * (game_count - 7) + sorted(AFTERNOON_SLOTS * 2) + [NIGHT_SLOT]
    return [
        combine_eastern(sunday, NIGHT_SLOT, day_offset=-3),
        *(combine_eastern(sunday, slot) for slot in slots),
        combine_eastern(sunday, NIGHT_SLOT, day_offset=1),
    ]


def list_kickoffs(*, week: int, game_count: int, now: datetime) -> list[datetime]:
    current_kickoffs = list_current_week_kickoffs(now, game_count)
    if week == CURRENT_WEEK:
        return current_kickoffs
    # An earlier week's Monday game precedes the first kickoff; a later week follows the last game.
    base_day = (
        current_kickoffs[0].date() - timedelta(days=1)
        if week < CURRENT_WEEK
        else current_kickoffs[-2].date()
    )
    sunday = find_next_sunday(base_day) + timedelta(weeks=week - CURRENT_WEEK)
    return list_regular_kickoffs(sunday, game_count)
