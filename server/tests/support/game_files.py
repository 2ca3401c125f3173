"""Reads a games file without a database."""

from datetime import UTC, datetime

import pytest

from hashmark.core.errors import ApiError
from hashmark.feed.game_rows import read_game_rows
from hashmark.feed.schemas import ImportOptions
from hashmark.feed.sources import ImportSource

EXPECTED_KICKOFF = datetime(2030, 9, 8, 17, tzinfo=UTC)


def read_rows(content, **options):
    table, rows = read_game_rows(ImportSource(content, ImportOptions(**options), season=None))
    table.raise_errors()
    return rows


def read_error(content, **options):
    with pytest.raises(ApiError) as error:
        read_rows(content, **options)
    return error.value
