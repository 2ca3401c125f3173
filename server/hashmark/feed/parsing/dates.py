"""Splits one cell into the date, time and time zone that it states, filling in nothing."""

import re
from datetime import UTC, date, datetime, time, timedelta, timezone, tzinfo
from typing import NamedTuple
from zoneinfo import ZoneInfo

from dateutil import parser

from hashmark.feed.parsing.cells import is_placeholder, quote_text
from hashmark.feed.parsing.tables import CellError

MAX_TEXT_LENGTH = 80
YEAR_FIRST_PATTERN = re.compile(r"(?<![\d:])(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?![\d:])")
YEAR_LAST_PATTERN = re.compile(r"(?<![\d:])(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})(?![\d:])")

# dateutil would read the end of 7:00-9:30 PM, or of 19:00-21:30, as an offset.
TIME_RANGE_PATTERN = re.compile(r"(:\d\d|[AP]M) ?- ?(\d\d?(:\d\d)? ?[AP]M|(1[3-9]|2\d):\d\d)")
EASTERN_TIME = ZoneInfo("America/New_York")
# People write EST all year, so an abbreviation stands for its region's local time.
TIME_ZONES: dict[str, tzinfo] = {
    **dict.fromkeys(["UTC", "GMT"], UTC),
    **dict.fromkeys(["ET", "EST", "EDT", "EASTERN"], EASTERN_TIME),
    **dict.fromkeys(["CT", "CST", "CDT", "CENTRAL"], ZoneInfo("America/Chicago")),
    **dict.fromkeys(["MT", "MST", "MDT", "MOUNTAIN"], ZoneInfo("America/Denver")),
    **dict.fromkeys(["PT", "PST", "PDT", "PACIFIC"], ZoneInfo("America/Los_Angeles")),
}

# dateutil copies what a text omits from a default. Two defaults reveal which parts those are.
FIRST_DEFAULT = datetime.combine(date(2000, 1, 1), time(0))
SECOND_DEFAULT = datetime.combine(date(2004, 3, 15), time(1))


class DateTimeParts(NamedTuple):
    day: date | None = None
    time_of_day: time | None = None
    time_zone: tzinfo | None = None


def find_day_and_month(text: str) -> tuple[int, int] | None:
    """Return the first two numbers of a date such as 4/9/2025, in the order written."""
    match = YEAR_LAST_PATTERN.search(text)
    return (int(match[1]), int(match[2])) if match else None


def extract_numeric_date(text: str, *, is_day_first: bool) -> tuple[date | None, str]:
    """Return the date and the remaining text. dateutil would swap an impossible day and month."""
    if match := YEAR_FIRST_PATTERN.search(text):
        year, month, day = map(int, match.groups())
    elif match := YEAR_LAST_PATTERN.search(text):
        first, second, year = map(int, match.groups())
        day, month = (first, second) if is_day_first else (second, first)
        year += 2000 if year < 100 else 0
    else:
        return None, text
    return date(year, month, day), text.replace(match[0], " ", 1)


def get_time_zone(name: str | None, offset_seconds: int | None) -> tzinfo | None:
    if offset_seconds is not None:
        return timezone(timedelta(seconds=offset_seconds))
    if name is not None and name not in TIME_ZONES:
        raise CellError(f"{quote_text(name)} isn't a known time zone. Use an offset like -05:00.")
    return TIME_ZONES[name] if name else None


def replace_time_dots(text: str) -> str:
    """Return "8:20 PM" for "8.20 PM", which dateutil would read as 8:00 PM."""
    return re.sub(r"(?<![\d.:/-])(\d\d?)\.(\d\d)(?![\d./])", r"\1:\2", text)


def split_date_time(text: str, *, is_day_first: bool) -> DateTimeParts:
    day, remainder = extract_numeric_date(replace_time_dots(text), is_day_first=is_day_first)
    if not remainder.strip():
        return DateTimeParts(day)
    # dateutil reads UTC-4 as POSIX does, four hours ahead.
    remainder = re.sub(r"(UTC|GMT) ?(?=[+-])", "", remainder.upper()).replace("@", " ")
    remainder = re.sub(r"([AP])\.M\.?", r"\1M", remainder)
    if TIME_RANGE_PATTERN.search(remainder):
        raise CellError(f"{quote_text(text)} has two times. Keep only the start.")
    first = parser.parse(remainder, default=FIRST_DEFAULT, tzinfos=get_time_zone)
    second = parser.parse(remainder, default=SECOND_DEFAULT, tzinfos=get_time_zone)
    if first.date() == second.date():
        day = day or first.date()
    elif first.month == second.month:
        raise CellError(f"{quote_text(text)} needs a day, a month and a year")
    return DateTimeParts(day, first.time() if first.hour == second.hour else None, first.tzinfo)


def parse_date_time(text: str, *, is_day_first: bool) -> DateTimeParts | None:
    if is_placeholder(text):
        return None
    cause = f"{quote_text(text)} isn't a date and time like 2025-09-07 13:00"
    if len(text) > MAX_TEXT_LENGTH:
        raise CellError(cause)
    try:
        return split_date_time(text, is_day_first=is_day_first)
    except CellError:
        raise
    except (ValueError, ArithmeticError) as error:
        raise CellError(cause) from error
