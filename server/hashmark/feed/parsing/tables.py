"""Finds the header and data rows of a file, and collects the errors in them."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from itertools import islice
from typing import TypeVar

from hashmark.core.error_handlers import RowError
from hashmark.core.errors import InvalidInputError
from hashmark.core.text import format_count
from hashmark.feed.parsing.files import (
    MAX_DATA_ROW_COUNT,
    FileRow,
    build_too_many_rows_error,
    iterate_sheets,
)
from hashmark.feed.parsing.headers import ColumnSet, Header

MAX_TITLE_ROW_COUNT = 20
DETAILED_ERROR_COUNT = 20

ValueT = TypeVar("ValueT")


class CellError(ValueError):
    """A cell is invalid. The text is the cause that the user reads."""


@dataclass
class ImportTable:
    header: Header
    rows: list[FileRow]
    errors: list[RowError]

    def get_text(self, row: FileRow, field: str) -> str:
        index = self.header.indexes.get(field)
        return row.cells[index] if index is not None and index < len(row.cells) else ""

    def parse_cell(
        self, row: FileRow, field: str, parse_text: Callable[[str], ValueT | None]
    ) -> ValueT | None:
        """Return None for a blank cell, and for an invalid one after recording its error."""
        text = self.get_text(row, field)
        try:
            return parse_text(text) if text else None
        except CellError as error:
            self.add_error(row.number, field, str(error))
            return None

    def add_error(self, row_number: int, field: str | None, cause: str) -> None:
        column = field and self.header.get_column_name(field)
        self.errors.append(RowError(row=row_number, column=column, cause=cause))

    def get_invalid_row_numbers(self) -> set[int]:
        return {error.row for error in self.errors}

    def raise_errors(self, code: str = "invalid_rows", message: str | None = None) -> None:
        if not self.errors:
            return
        errors = sorted(self.errors, key=lambda error: error.row)
        row_count = format_count(len(self.get_invalid_row_numbers()), "row")
        detail = "; ".join(
            f"row={error.row} column={error.column}: {error.cause}"
            for error in errors[:DETAILED_ERROR_COUNT]
        )
        message = message or f"Fix {row_count} and try again. Nothing was imported."
        raise InvalidInputError(code, message, detail, row_errors=errors)


def read_data_rows(header: Header, rows: Iterator[FileRow]) -> ImportTable:
    header.require_unique_columns()
    data_rows = list(islice(rows, MAX_DATA_ROW_COUNT + 1))
    if len(data_rows) > MAX_DATA_ROW_COUNT:
        raise build_too_many_rows_error()
    table = ImportTable(header, rows=[], errors=[])
    for row in data_rows:
        has_values = any(table.get_text(row, field) for field in header.indexes)
        if any(row.cells[len(header.cells) :]):
            cause = "Has more cells than the header. Put quotes around text with a comma in it."
            table.add_error(row.number, None, cause)
        elif has_values and row.cells != header.cells:
            table.rows.append(row)
    if not table.rows and not table.errors:
        raise InvalidInputError(
            "no_rows", "The file has no rows under its header", "file has no data rows"
        )
    return table


def read_table(content: bytes, columns: ColumnSet) -> ImportTable:
    """Return the table under the first row that has every required column."""
    closest_header = Header([], columns)
    for rows in iterate_sheets(content):
        for row in islice(rows, MAX_TITLE_ROW_COUNT + 1):
            header = Header(row.cells, columns)
            if not header.missing_fields:
                return read_data_rows(header, rows)
            if len(header.missing_fields) < len(closest_header.missing_fields):
                closest_header = header
    missing_fields = list(dict.fromkeys(closest_header.missing_fields))
    column_names = [field.replace("_", " ").capitalize() for field in missing_fields]
    raise InvalidInputError(
        "missing_columns",
        f"The file needs a header row with {format_count(len(missing_fields), 'more column')}: "
        f"{', '.join(column_names)}",
        f"No header row has the required columns; missing {missing_fields}",
    )
