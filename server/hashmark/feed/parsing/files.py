"""Reads a CSV file or an XLSX workbook as rows of text, within the upload limits."""

import unicodedata
from collections.abc import Iterable, Iterator
from functools import cache
from typing import NamedTuple

from hashmark.core.errors import ContentTooLargeError
from hashmark.core.request_guard import MAX_UPLOAD_BYTES
from hashmark.feed.parsing.csv_text import iterate_csv_rows
from hashmark.feed.parsing.workbooks import iterate_workbook_sheets

MAX_DATA_ROW_COUNT = 20_000
MAX_ROW_NUMBER = 3 * MAX_DATA_ROW_COUNT
"""Bounds the work that empty rows cause, which do not count as data."""
MAX_COLUMN_COUNT = 100
MAX_CELL_LENGTH = 200
"""Longer than any valid value, so a cell that is truncated to it is still refused."""

ZIP_SIGNATURE = b"PK\x03\x04"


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


def iterate_sheets(content: bytes) -> Iterator[Iterator[FileRow]]:
    """Yield each visible sheet's rows, read on demand. A CSV file is one sheet."""
    if len(content) > MAX_UPLOAD_BYTES:
        raise ContentTooLargeError(
            "content_too_large", "That file is over 5 MB", f"file exceeds {MAX_UPLOAD_BYTES} bytes"
        )
    if content.startswith(ZIP_SIGNATURE):
        yield from map(number_rows, iterate_workbook_sheets(content, column_count=MAX_COLUMN_COUNT))
    else:
        yield number_rows(iterate_csv_rows(content))
