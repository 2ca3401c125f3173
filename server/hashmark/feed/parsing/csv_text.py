"""Reads the cells of a CSV file."""

import csv
import io
from collections.abc import Iterator

import charset_normalizer

from hashmark.core.errors import InvalidInputError
from hashmark.feed.parsing.errors import build_unreadable_file_error

TEXT_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t|"
DELIMITER_SAMPLE_LENGTH = 8192


def decode_text(content: bytes) -> str:
    # A larger sample includes the spreads, whose minus signs the library counts against UTF-8.
    match = charset_normalizer.from_bytes(
        content, cp_isolation=TEXT_ENCODINGS, steps=1, chunk_size=16
    ).best()
    if match is None:
        raise build_unreadable_file_error(f"file is neither XLSX nor text in {TEXT_ENCODINGS}")
    return str(match)


def detect_delimiter(text: str) -> str:
    """Return the delimiter that most lines use. `csv.Sniffer` raises on a file with title rows."""
    lines = text[:DELIMITER_SAMPLE_LENGTH].splitlines()

    def count_uses(delimiter: str) -> tuple[int, int]:
        counts = [line.count(delimiter) for line in lines if delimiter in line]
        return len(counts), sum(counts)

    return max(DELIMITERS, key=count_uses)


def iterate_csv_rows(content: bytes) -> Iterator[list[str]]:
    text = decode_text(content)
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
