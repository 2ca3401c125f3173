"""Reads a table's kickoffs. What the file leaves ambiguous is asked for, never guessed."""

import re
from datetime import UTC, date, datetime, time, tzinfo
from functools import partial

from hashmark.core.errors import InvalidInputError
from hashmark.feed.parsing.cells import quote_text
from hashmark.feed.parsing.dates import (
    TIME_ZONES,
    DateTimeParts,
    find_day_and_month,
    parse_date_time,
    replace_time_dots,
)
from hashmark.feed.parsing.files import FileRow
from hashmark.feed.parsing.tables import CellError, ImportTable

KICKOFF_FIELDS = ("kickoff", "date", "time")
KICKOFF_YEARS = range(1990, 2101)
# The hour of a time such as 1:00 that has no leading zero and no AM or PM.
BARE_HOUR_PATTERN = re.compile(r"(?<![\d:+-])([1-9]):\d\d(?!\d|[:\d ]*[AaPp]\.?([Mm]|$))")
# Midnight is excluded, because programs append it to a plain date.
HOUR_OF_24_PATTERN = re.compile(r"(?<![\d:+-])(?!00?:00)(00?|1[3-9]|2[0-3]):\d\d")


def join_kickoff_cells(table: ImportTable, row: FileRow) -> str:
    return " ".join(filter(None, (table.get_text(row, field) for field in KICKOFF_FIELDS)))


def detect_is_day_first(table: ImportTable) -> bool:
    texts = [join_kickoff_cells(table, row) for row in table.rows]
    pairs = {text: pair for text in texts if (pair := find_day_and_month(text))}
    has_day_first_date = any(first > 12 >= second for first, second in pairs.values())
    has_month_first_date = any(second > 12 >= first for first, second in pairs.values())
    if has_day_first_date != has_month_first_date:
        return has_day_first_date
    for text, (first, second) in pairs.items():
        if first != second and min(first, second) <= 12:
            raise InvalidInputError(
                "day_order_required",
                f"In {quote_text(text)}, which comes first: the day or the month?",
                f"isDayFirst is required, because the order in dates such as {text[:40]!r} is "
                "ambiguous or inconsistent",
            )
    return False


def check_twelve_hour_times(table: ImportTable) -> None:
    """Refuse "1:00" where no other time shows that the file uses the 24-hour clock."""
    texts = {row.number: join_kickoff_cells(table, row) for row in table.rows}
    if any(HOUR_OF_24_PATTERN.search(replace_time_dots(text)) for text in texts.values()):
        return
    for row_number, text in texts.items():
        if BARE_HOUR_PATTERN.search(replace_time_dots(text)):
            cause = f"{quote_text(text)} needs AM or PM"
            table.add_error(row_number, get_time_field(table), cause)


def get_time_field(table: ImportTable) -> str:
    return next(field for field in ("time", "kickoff", "date") if field in table.header.indexes)


def parse_kickoff_cell(
    table: ImportTable, row: FileRow, field: str, *, is_day_first: bool
) -> DateTimeParts:
    """A cell that states no time zone takes the one in its header, as in "Time (ET)"."""
    parts = table.parse_cell(row, field, partial(parse_date_time, is_day_first=is_day_first))
    if parts is None:
        return DateTimeParts()
    header_time_zone = TIME_ZONES.get(table.header.find_time_zone_name(field) or "")
    return parts._replace(time_zone=parts.time_zone or header_time_zone)


def parse_kickoff_parts(table: ImportTable, row: FileRow, *, is_day_first: bool) -> DateTimeParts:
    kickoff_parts, date_parts, time_parts = (
        parse_kickoff_cell(table, row, field, is_day_first=is_day_first) for field in KICKOFF_FIELDS
    )
    # Beside a date column, a full kickoff is the same moment again, often in another zone.
    if date_parts.day and kickoff_parts.day and kickoff_parts.time_zone:
        return kickoff_parts

    cells = [kickoff_parts, date_parts, time_parts]
    # A date column often carries a meaningless midnight, so its time is the last choice.
    times = [parts for parts in cells if parts.time_of_day is not None]
    best_parts = min(times, key=lambda parts: parts.time_of_day == time(), default=DateTimeParts())
    return best_parts._replace(day=next((parts.day for parts in cells if parts.day), None))


def build_kickoff(day: date | None, time_of_day: time | None, time_zone: tzinfo) -> datetime:
    if day is None:
        raise CellError("The kickoff date is missing")
    if time_of_day is None:
        raise CellError("The kickoff time is missing")
    if day.year not in KICKOFF_YEARS:
        raise CellError(f"{day.year} isn't a year from {KICKOFF_YEARS[0]} to {KICKOFF_YEARS[-1]}")
    kickoff = datetime.combine(day, time_of_day, time_zone)
    if kickoff.utcoffset() != kickoff.replace(fold=1).utcoffset():
        raise CellError("The clocks change at this time. Add an offset like -05:00.")
    return kickoff.astimezone(UTC)


def parse_kickoffs(
    table: ImportTable, *, time_zone: tzinfo | None, is_day_first: bool | None
) -> dict[int, datetime]:
    """Return the kickoff of each row that has a valid one, by row number."""
    if is_day_first is None:
        is_day_first = detect_is_day_first(table)
    check_twelve_hour_times(table)

    kickoffs = {}
    has_any_date = has_any_time = False
    for row in table.rows:
        error_count = len(table.errors)
        day, time_of_day, cell_zone = parse_kickoff_parts(table, row, is_day_first=is_day_first)
        has_any_date |= day is not None
        has_any_time |= time_of_day is not None
        if len(table.errors) > error_count or (day is None and time_of_day is None):
            continue
        if day and time_of_day is not None and not (cell_zone or time_zone):
            text = join_kickoff_cells(table, row)
            raise InvalidInputError(
                "timezone_required",
                f"Which time zone is {quote_text(text)} in?",
                f"timezone is required, because row {row.number} has {text!r} without an offset",
            )
        try:
            kickoffs[row.number] = build_kickoff(day, time_of_day, cell_zone or time_zone or UTC)
        except CellError as error:
            table.add_error(row.number, get_time_field(table), str(error))
    if has_any_date and not has_any_time:
        message = "Kickoff times are missing. Add a time to each date, or a time column."
        table.raise_errors("kickoff_times_missing", message)
    return kickoffs
