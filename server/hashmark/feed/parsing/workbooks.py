"""Reads the cells of an XLSX workbook as text."""

import io
import zipfile
from collections.abc import Iterable, Iterator
from datetime import datetime, time

import openpyxl
from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.styles.numbers import is_datetime

from hashmark.core.errors import ContentTooLargeError
from hashmark.feed.parsing.errors import build_unreadable_file_error

MAX_EXPANDED_BYTES = 40 * 1024 * 1024
MAX_SHEET_COUNT = 20


def format_time(value: time, number_format: str) -> str:
    """Format `value` as the cell shows it: a typed 1:00 is stored as 1 AM, but may mean 1 PM."""
    if "am/pm" in number_format.casefold():
        return f"{value:%I:%M:%S %p}"
    if "hh" in number_format.casefold():
        return f"{value:%H:%M:%S}"
    return f"{value.hour}:{value:%M:%S}"


def format_workbook_cell(cell: ReadOnlyCell) -> str:
    value = cell.value
    if isinstance(value, time):
        return format_time(value, cell.number_format)
    if isinstance(value, datetime):
        # A workbook stores a date as its midnight; only the cell's format tells the two apart.
        if value.time() == time() and is_datetime(cell.number_format) != "datetime":
            return value.date().isoformat()
        return f"{value.date()} {format_time(value.time(), cell.number_format)}"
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


def iterate_workbook_sheets(content: bytes, *, column_count: int) -> Iterator[Iterator[list[str]]]:
    """Yield the rows of each visible sheet, read on demand."""
    for sheet in open_workbook(content).worksheets[:MAX_SHEET_COUNT]:
        if sheet.sheet_state == "visible":
            # Some programs write wrong dimensions, which would truncate the sheet.
            sheet.reset_dimensions()
            yield iterate_sheet_rows(sheet.iter_rows(max_col=column_count))
