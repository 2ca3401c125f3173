"""Reads a CSV file or an XLSX workbook as rows of text, within the upload limits."""

import csv
import io
import unicodedata
import zipfile
from collections.abc import Iterable, Iterator
from datetime import datetime, time
from functools import cache
from math import inf
from typing import NamedTuple

import charset_normalizer
import openpyxl
from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.styles.numbers import is_datetime

from hashmark.core.errors import ContentTooLargeError, InvalidInputError
from hashmark.core.request_guard import MAX_UPLOAD_BYTES

MAX_EXPANDED_BYTES = 40 * 1024 * 1024
MAX_DATA_ROW_COUNT = 20_000
MAX_ROW_NUMBER = 3 * MAX_DATA_ROW_COUNT
"""Bounds the work that empty rows cause, which do not count as data."""
MAX_COLUMN_COUNT = 100
MAX_SHEET_COUNT = 20
MAX_CELL_LENGTH = 200
"""Longer than any valid value, so a cell that is cut to it is still refused."""

ZIP_SIGNATURE = b"PK\x03\x04"
TEXT_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t|"
DELIMITER_SAMPLE_LENGTH = 8192


class FileRow(NamedTuple):
    number: int
    """Counted from 1, as a spreadsheet shows it."""
    cells: list[str]


def build_too_many_rows_error() -> ContentTooLargeError:
    return ContentTooLargeError(
        "too_many_rows",
        f"A file can have up to {MAX_DATA_ROW_COUNT:,} rows",
        f"file has more than {MAX_DATA_ROW_COUNT} rows",
    )


def build_unreadable_file_error(detail: str) -> InvalidInputError:
    return InvalidInputError(
        "unreadable_file", "That file can't be read. Save it as CSV or XLSX and try again.", detail
    )


def clean_cell(text: str) -> str:
    return unicodedata.normalize("NFC", " ".join(text.split())[:MAX_CELL_LENGTH])


def number_rows(rows: Iterable[list[str]]) -> Iterator[FileRow]:
    """Yield the rows that have text."""
    # Most values repeat, and a workbook can refer to one long text from every cell.
    clean_cached_cell = cache(clean_cell)
    for number, row in enumerate(rows, start=1):
        if any(row) and any(cells := list(map(clean_cached_cell, row[:MAX_COLUMN_COUNT]))):
            yield FileRow(number, cells)
        if number > MAX_ROW_NUMBER:
            raise build_too_many_rows_error()


def detect_delimiter(text: str) -> str:
    lines = text[:DELIMITER_SAMPLE_LENGTH].splitlines()

    def count_uses(delimiter: str) -> tuple[int, int]:
        counts = [line.count(delimiter) for line in lines if delimiter in line]
        return len(counts), sum(counts)

    return max(DELIMITERS, key=count_uses)


def iterate_csv_rows(content: bytes) -> Iterator[list[str]]:
    matches = charset_normalizer.from_bytes(content, cp_isolation=TEXT_ENCODINGS, threshold=inf)
    # The library's own ranking reads a short UTF-8 file with a minus sign as Windows-1252.
    match = min(matches, key=lambda match: TEXT_ENCODINGS.index(match.encoding), default=None)
    if match is None:
        raise build_unreadable_file_error(f"file is neither XLSX nor text in {TEXT_ENCODINGS}")
    text = str(match)
    # Without `strict`, an unclosed quote would silently swallow the rows after it.
    reader = csv.reader(
        io.StringIO(text, newline=""),
        delimiter=detect_delimiter(text),
        skipinitialspace=True,
        strict=True,
    )
    last_valid_line_number = 0
    try:
        for cells in reader:
            last_valid_line_number = reader.line_num
            yield cells
    except csv.Error as error:
        line_number = last_valid_line_number + 1
        raise InvalidInputError(
            "unreadable_file",
            f"Line {line_number} of the file can't be read. Check its quotation marks.",
            f"Invalid CSV at line {line_number}: {error}",
        ) from error


def format_workbook_cell(cell: ReadOnlyCell) -> str:
    value = cell.value
    if isinstance(value, datetime):
        # A workbook stores a date as its midnight; only the cell's format tells the two apart.
        is_date_only = value.time() == time() and is_datetime(cell.number_format) != "datetime"
        return value.date().isoformat() if is_date_only else value.isoformat()
    return "" if value is None else str(value)


def iterate_sheet_rows(rows: Iterable[Iterable[ReadOnlyCell]]) -> Iterator[list[str]]:
    # openpyxl has no exception type of its own: a damaged file raises nearly any built-in one.
    try:
        for row in rows:
            yield [format_workbook_cell(cell) for cell in row]
    except Exception as error:
        raise build_unreadable_file_error(f"Invalid XLSX sheet: {error!r}") from error


def open_workbook(content: bytes) -> openpyxl.Workbook:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            expanded_bytes = sum(member.file_size for member in archive.infolist())
        if expanded_bytes <= MAX_EXPANDED_BYTES:
            return openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    except Exception as error:
        raise build_unreadable_file_error(f"Invalid XLSX workbook: {error!r}") from error
    raise ContentTooLargeError(
        "content_too_large",
        "That workbook is too large. Save just the sheet you need as CSV.",
        f"file expands to {expanded_bytes} bytes; the limit is {MAX_EXPANDED_BYTES}",
    )


def iterate_sheets(content: bytes) -> Iterator[Iterator[FileRow]]:
    """Yield each visible sheet's rows, read on demand. A CSV file is one sheet."""
    if len(content) > MAX_UPLOAD_BYTES:
        raise ContentTooLargeError(
            "content_too_large", "That file is over 5 MB", f"file exceeds {MAX_UPLOAD_BYTES} bytes"
        )
    if not content.startswith(ZIP_SIGNATURE):
        yield number_rows(iterate_csv_rows(content))
        return
    for sheet in open_workbook(content).worksheets[:MAX_SHEET_COUNT]:
        if sheet.sheet_state == "visible":
            # Some programs write wrong dimensions, which would cut rows off.
            sheet.reset_dimensions()
            yield number_rows(iterate_sheet_rows(sheet.iter_rows(max_col=MAX_COLUMN_COUNT)))
