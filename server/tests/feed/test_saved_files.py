"""Files as people, spreadsheets and operating systems save them."""

import io
import unicodedata
import zipfile
from datetime import UTC, date, datetime, time

import pytest

from hashmark.core.errors import ApiError
from hashmark.feed.game_rows import read_game_rows
from hashmark.feed.schemas import ImportOptions
from hashmark.feed.sources import ImportSource
from tests.support.imports import GAMES_HEADER, KICKOFF, build_csv, build_workbook

EXPECTED_KICKOFF = datetime(2030, 9, 8, 17, tzinfo=UTC)
PLAIN_TEXT = f"{GAMES_HEADER}\n1,{KICKOFF},Montréal,St. Mary’s\n"
EASTERN = {"timezone": "America/New_York"}
SEPARATE_COLUMNS = ["Week", "Date", "Time (ET)", "Visitor", "Home"]


def read_rows(content, **options):
    table, rows = read_game_rows(ImportSource(content, ImportOptions(**options), season=None))
    table.raise_errors()
    return rows


def read_error(content, **options):
    with pytest.raises(ApiError) as error:
        read_rows(content, **options)
    return error.value


def build_kickoff_file(*kickoffs):
    return build_csv(GAMES_HEADER, *(f'1,"{kickoff}",BAL,KC' for kickoff in kickoffs))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(PLAIN_TEXT.encode("utf-8-sig"), id="utf-8 with BOM"),
        pytest.param(unicodedata.normalize("NFD", PLAIN_TEXT).encode(), id="decomposed accents"),
        pytest.param(PLAIN_TEXT.encode("cp1252"), id="windows-1252"),
        pytest.param(PLAIN_TEXT.replace(",", "\t").encode("utf-16"), id="utf-16 with tabs"),
        pytest.param(PLAIN_TEXT.replace(",", ";").encode(), id="semicolons"),
        pytest.param(PLAIN_TEXT.replace(",", " | ").encode(), id="padded pipes"),
        pytest.param(PLAIN_TEXT.replace("\n", "\r").encode(), id="carriage returns"),
        pytest.param(PLAIN_TEXT.replace("\n", "\n,,,\n\n").encode(), id="empty rows"),
        pytest.param(f"Fall pool, 2030\n\n{PLAIN_TEXT}".encode(), id="title row"),
        pytest.param(f"{PLAIN_TEXT}{GAMES_HEADER}\n".encode(), id="repeated header"),
    ],
)
def test_saved_form_gives_the_same_row(content):
    rows = read_rows(content)

    assert [(row.week, row.kickoff, row.away_team, row.home_team) for row in rows] == [
        (1, EXPECTED_KICKOFF, "Montréal", "St. Mary’s")
    ]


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


def test_workbook_sheet_with_the_columns_is_read():
    content = build_workbook([["Notes"]], [GAMES_HEADER.split(","), [1, KICKOFF, "BAL", "KC"]])

    assert read_rows(content)[0].home_team == "KC"


@pytest.mark.parametrize(
    ("text", "expected"), [("−3.5", -3.5), ("-3,5", -3.5), ("+7", 7), ("2½", 2.5), ("PK", 0)]
)
def test_line_spelling_is_read(text, expected):
    content = build_csv(f"{GAMES_HEADER},Home Spread", f'1,{KICKOFF},BAL,KC,"{text}"')

    assert read_rows(content)[0].home_line == expected


def test_columns_that_name_no_side_are_not_read():
    content = build_csv(f"{GAMES_HEADER},Spread,Result", f"1,{KICKOFF},BAL,KC,-3,24-20")

    assert [(row.home_line, row.home_score) for row in read_rows(content)] == [(None, None)]


def test_missing_column_is_named():
    assert read_error(b"week,kickoff,home\n1,2,3\n").message.endswith(": Away team")


def test_repeated_column_is_refused():
    assert read_error(build_csv(f"{GAMES_HEADER},week", "1")).code == "duplicate_column"


def test_unclosed_quote_is_refused():
    content = build_csv(GAMES_HEADER, f'1,{KICKOFF},BAL,"KC', f"1,{KICKOFF},GB,PHI")

    assert read_error(content).message.startswith("Line 2 ")


def test_file_past_the_row_limit_is_refused():
    assert read_error(build_csv(GAMES_HEADER, *["1"] * 20_001)).code == "too_many_rows"


def test_workbook_that_expands_past_the_limit_is_refused():
    content = io.BytesIO()
    with zipfile.ZipFile(content, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(41 * 1024 * 1024))

    assert read_error(content.getvalue()).code == "content_too_large"
