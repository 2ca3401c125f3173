"""Matches a file's header row to the fields that an import reads."""

import re
import unicodedata
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from hashmark.core.errors import InvalidInputError

TIME_ZONE_SUFFIX_PATTERN = re.compile(
    r"[\s_(]+(utc|gmt|local|[ecmp][sd]?t|eastern|central|mountain|pacific)\)?$"
)


@dataclass(frozen=True)
class ColumnSet:
    aliases: Mapping[str, Sequence[str]]
    """Each field's other normalized headers. The field's own name wins, then the earliest."""
    required: Sequence[Sequence[str]]
    """Groups of fields. A file needs one field of each group."""


def normalize_header(header: str) -> str:
    text = unicodedata.normalize("NFKC", header).casefold()
    return re.sub(r"[\W_]", "", TIME_ZONE_SUFFIX_PATTERN.sub("", text))


class Header:
    def __init__(self, cells: list[str], columns: ColumnSet) -> None:
        self.cells = cells
        self.keys = [normalize_header(cell) for cell in cells]
        self.indexes: dict[str, int] = {}
        for field, aliases in columns.aliases.items():
            keys = [key for key in [normalize_header(field), *aliases] if key in self.keys]
            if keys:
                self.indexes[field] = self.keys.index(keys[0])
        self.missing_fields = [
            group[0] for group in columns.required if self.indexes.keys().isdisjoint(group)
        ]

    def has_keys(self, *keys: str) -> bool:
        return set(keys) <= set(self.keys)

    def get_column_name(self, field: str) -> str:
        """Return the header of `field` as the file spells it."""
        return self.cells[self.indexes[field]] if field in self.indexes else field

    def find_time_zone_name(self, field: str) -> str | None:
        """Return "ET" if the header of `field` is "Time (ET)"."""
        match = TIME_ZONE_SUFFIX_PATTERN.search(self.get_column_name(field).casefold())
        return match[1].upper() if match else None

    def ignore_field(self, field: str) -> None:
        self.indexes.pop(field, None)

    def list_ignored_columns(self) -> list[str]:
        used_indexes = set(self.indexes.values())
        cells = (cell for index, cell in enumerate(self.cells) if index not in used_indexes)
        return [cell[:60] for cell in cells if cell]

    def require_unique_columns(self) -> None:
        for index in self.indexes.values():
            if self.keys.count(self.keys[index]) > 1:
                raise InvalidInputError(
                    "duplicate_column",
                    f"The file has two “{self.cells[index]}” columns. Remove or rename one.",
                    f"Header {self.cells[index]!r} appears more than once",
                )
