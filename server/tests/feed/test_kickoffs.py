"""Dates and times as people and spreadsheets write them."""

import io
from datetime import UTC, date, datetime, time

import openpyxl
import pytest

from tests.support.game_files import EXPECTED_KICKOFF, read_error, read_rows
from tests.support.imports import GAMES_HEADER, build_csv, build_workbook

EASTERN = {"timezone": "America/New_York"}
SEPARATE_COLUMNS = ["Week", "Date", "Time (ET)", "Visitor", "Home"]


def build_kickoff_file(*kickoffs):
    return build_csv(GAMES_HEADER, *(f'1,"{kickoff}",BAL,KC' for kickoff in kickoffs))


def build_time_workbook(value, number_format):
    workbook = openpyxl.Workbook()
    workbook.active.append(SEPARATE_COLUMNS)
    workbook.active.append([1, date(2030, 9, 8), value, "BAL", "KC"])
    workbook.active["C2"].number_format = number_format
    content = io.BytesIO()
    workbook.save(content)
    return content.getvalue()


def get_first_cause(error):
    return error.fields["row_errors"][0].cause


@pytest.mark.parametrize(
    "text",
    [
        "2030-09-08T13:00:00-04:00",
        "2030-09-08 17:00 UTC",
        "2030-09-08 13:00 UTC-4",
        "2030-09-08 13:00",
        "2030/9/8 1:00 PM",
        "Sun, Sep 8, 2030 at 1 p.m.",
        "8 September 2030 10:00 am PT",
    ],
)
def test_kickoff_spelling_is_read(text):
    assert read_rows(build_kickoff_file(text), **EASTERN)[0].kickoff == EXPECTED_KICKOFF


@pytest.mark.parametrize(
    "text",
    [
        "2030-13-09 13:00",
        "Sep 8 1:00 PM",
        "2030-09-08 1:00",
        "2030-09-08 13:00 BST",
        "2030-11-03 01:30",
        "1930-09-08 13:00",
        "47734.54",
    ],
)
def test_doubtful_kickoff_is_refused(text):
    assert read_error(build_kickoff_file(text), **EASTERN).fields["row_errors"][0].row == 2


def test_morning_time_does_not_prove_a_24_hour_clock():
    error = read_error(build_kickoff_file("2030-09-08 09:30", "2030-09-08 4:25"), **EASTERN)

    assert error.fields["row_errors"][0].cause == "“2030-09-08 4:25” needs AM or PM"


def test_evening_time_proves_a_24_hour_clock():
    rows = read_rows(build_kickoff_file("2030-09-08 17:00", "2030-09-09 1:15"), timezone="UTC")

    assert rows[1].kickoff == datetime(2030, 9, 9, 1, 15, tzinfo=UTC)


def test_kickoff_without_zone_asks_for_time_zone():
    assert read_error(build_kickoff_file("2030-09-08 13:00")).code == "timezone_required"


def test_ambiguous_date_asks_for_day_order():
    assert read_error(build_kickoff_file("08/09/2030 17:00Z")).code == "day_order_required"


def test_day_order_option_settles_ambiguous_date():
    rows = read_rows(build_kickoff_file("08/09/2030 17:00Z"), is_day_first=True)

    assert rows[0].kickoff == EXPECTED_KICKOFF


def test_another_row_settles_the_day_order():
    rows = read_rows(build_kickoff_file("9/8/30 17:00Z", "9/15/30 17:00Z"))

    assert rows[0].kickoff == EXPECTED_KICKOFF


def test_date_against_the_stated_day_order_is_refused():
    error = read_error(build_kickoff_file("9/15/2030 17:00Z"), is_day_first=True)

    assert error.code == "invalid_rows"


def test_dates_without_times_are_refused():
    assert read_error(build_kickoff_file("2030-09-08")).code == "kickoff_times_missing"


def test_workbook_date_and_time_cells_are_joined():
    content = build_workbook([SEPARATE_COLUMNS, [1, date(2030, 9, 8), time(13), "BAL", "KC"]])

    assert read_rows(content, **EASTERN)[0].kickoff == EXPECTED_KICKOFF


def test_workbook_date_cell_is_not_midnight():
    content = build_workbook([GAMES_HEADER.split(","), [1, date(2030, 9, 8), "BAL", "KC"]])

    assert read_error(content, **EASTERN).code == "kickoff_times_missing"


@pytest.mark.parametrize("text", ["2030-09-08 1.30 pm", "8.9.2030 13.30"])
def test_time_with_a_dot_keeps_its_minutes(text):
    (row,) = read_rows(build_kickoff_file(text), is_day_first=True, **EASTERN)

    assert row.kickoff == datetime(2030, 9, 8, 17, 30, tzinfo=UTC)


@pytest.mark.parametrize("times", ["7:00-9:30 PM", "7:00 PM - 9:30 PM", "7pm-9pm", "19:00-21:30"])
def test_time_range_is_not_read_as_an_offset(times):
    error = read_error(build_kickoff_file(f"2030-09-08 {times}"), **EASTERN)

    assert "has two times. Keep only the start." in error.detail


def test_midnight_in_the_date_column_does_not_prove_a_24_hour_clock():
    content = build_csv(",".join(SEPARATE_COLUMNS), "1,2030-09-08 00:00:00,1:00,BAL,KC")

    assert get_first_cause(read_error(content)).endswith("needs AM or PM")


@pytest.mark.parametrize(
    ("header", "text"),
    [("Time (ET)", "13:00"), ("time_utc", "17:00"), ("Time (Pacific)", "10:00 AM")],
)
def test_time_zone_in_the_header_beats_the_option(header, text):
    content = build_csv(f"Week,Date,{header},Away,Home", f"1,2030-09-08,{text},BAL,KC")

    assert read_rows(content, timezone="America/Chicago")[0].kickoff == EXPECTED_KICKOFF


def test_midnight_kickoff_in_utc_is_not_mixed_with_the_local_time():
    content = build_csv(
        "Week,Start,Date,Time,Away,Home", "1,2030-09-09T00:00:00Z,2030-09-08,8:00 PM,BAL,KC"
    )

    assert read_rows(content, **EASTERN)[0].kickoff == datetime(2030, 9, 9, tzinfo=UTC)


def test_workbook_time_typed_without_am_or_pm_is_refused():
    error = read_error(build_time_workbook(time(1), "h:mm"))

    assert get_first_cause(error).endswith("needs AM or PM")


@pytest.mark.parametrize("number_format", ["h:mm AM/PM", "hh:mm"])
def test_workbook_morning_time_is_read_when_its_format_is_unambiguous(number_format):
    (row,) = read_rows(build_time_workbook(time(9, 30), number_format))

    assert row.kickoff == datetime(2030, 9, 8, 13, 30, tzinfo=UTC)
