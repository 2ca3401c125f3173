"""Limits a job's batch by its entries, which decide its memory and how long it holds its locks."""

from collections.abc import Sequence
from itertools import accumulate
from typing import TypeVar

MAX_BATCH_ENTRY_COUNT = 10_000

ItemT = TypeVar("ItemT")


def limit_batch(rows: Sequence[tuple[ItemT, int]]) -> list[ItemT]:
    """Take (item, entry count) rows. Return the first item, and the next ones that fit."""
    totals = accumulate(entry_count for _, entry_count in rows)
    fitting_count = sum(total <= MAX_BATCH_ENTRY_COUNT for total in totals)
    return [item for item, _ in rows[: max(fitting_count, 1)]]
