"""Files as people, spreadsheets and operating systems save them."""

import io
import unicodedata
import zipfile

import pytest

from tests.support.game_files import EXPECTED_KICKOFF, read_error, read_rows
from tests.support.imports import GAMES_HEADER, KICKOFF, build_csv, build_workbook

PLAIN_TEXT = f"{GAMES_HEADER}\n1,{KICKOFF},Montréal,St. Mary’s\n"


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


def test_short_utf8_file_with_a_minus_sign_keeps_its_accents():
    content = build_csv(f"{GAMES_HEADER},home_line", f"1,{KICKOFF},Montréal,KC,−3.5")

    assert [(row.away_team, row.home_line) for row in read_rows(content)] == [("Montréal", -3.5)]


def test_binary_file_is_unreadable():
    legacy_workbook = bytes.fromhex("d0cf11e0a1b11ae1") + bytes(range(256))

    assert read_error(legacy_workbook).code == "unreadable_file"
