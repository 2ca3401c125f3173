"""Writes rows as a CSV download that a spreadsheet opens safely."""

import csv
import re
from collections.abc import AsyncIterator, Iterator, Sequence
from contextlib import ExitStack
from functools import lru_cache
from tempfile import SpooledTemporaryFile
from typing import IO
from urllib.parse import quote

from fastapi.responses import StreamingResponse

Cell = str | float | None
Rows = AsyncIterator[Sequence[Cell]]

MAX_MEMORY_SIZE = 1024 * 1024
CHUNK_SIZE = 64 * 1024
CELL_CACHE_SIZE = 1024
# Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
BYTE_ORDER_MARK = "\ufeff"
# The escapes are the four signs' full-width forms, which East Asian versions of Excel accept.
# Where the list separator is a semicolon, Excel also starts a cell after each one.
FORMULA_START = re.compile(r'(^|;)(?=[\s"]*[-=+@\uff0d\uff1d\uff0b\uff20])')
UNSAFE_FILE_NAME_CHARACTERS = re.compile(r'[\\/:*?"<>|]')


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


def format_cell(cell: Cell) -> Cell:
    """Mark text that a spreadsheet would evaluate with an apostrophe; leave numbers as numbers."""
    if isinstance(cell, str):
        return FORMULA_START.sub(r"\1'", cell)
    return int(cell) if isinstance(cell, float) and cell.is_integer() else cell


def read_chunks(file: IO[str]) -> Iterator[str]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_SIZE):
            yield chunk


async def build_csv_response(rows: Rows, *, file_name: str) -> CsvResponse:
    """Spool `rows` first, so that a slow download holds neither them nor a database connection."""
    with ExitStack() as stack:
        file = stack.enter_context(
            SpooledTemporaryFile(MAX_MEMORY_SIZE, "w+", encoding="utf-8", newline="")
        )
        file.write(BYTE_ORDER_MARK)
        writer = csv.writer(file)
        # Nearly every name, team and number repeats a recent one.
        format_cached_cell = lru_cache(CELL_CACHE_SIZE)(format_cell)
        async for row in rows:
            writer.writerow(map(format_cached_cell, row))
        # From here on, read_chunks closes the file.
        stack.pop_all()
    encoded_name = quote(UNSAFE_FILE_NAME_CHARACTERS.sub("-", file_name))
    headers = {"Content-Disposition": f"attachment; filename*=UTF-8''{encoded_name}"}
    return CsvResponse(read_chunks(file), headers=headers)
