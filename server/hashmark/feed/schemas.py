from datetime import datetime
from enum import StrEnum
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from fastapi import UploadFile
from pydantic import AfterValidator, Field

from hashmark.core.schemas import ApiModel

MAX_LISTED_CHANGE_COUNT = 500

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("timezone must be an IANA name, such as America/New_York")
    return name


TimeZoneName = Annotated[str, Field(max_length=64), AfterValidator(validate_time_zone)]


class ImportOptions(ApiModel):
    timezone: TimeZoneName | None = Field(
        default=None, description="The time zone of kickoffs that state none."
    )
    is_day_first: bool | None = Field(
        default=None, description="Whether 04/09/2025 is September 4."
    )


class ImportUpload(ImportOptions):
    file: UploadFile


class ChangeKind(StrEnum):
    CREATED = "created"
    UPDATED = "updated"


class ImportChange(ApiModel):
    kind: ChangeKind
    title: str
    description: str
    kickoff: datetime | None


class ImportReport(ApiModel):
    created_count: int
    updated_count: int
    unchanged_count: int
    ignored_line_count: int = Field(description="Lines that arrived too late to be changed.")
    ignored_columns: list[str]
    changes: list[ImportChange] = Field(
        description=f"The first {MAX_LISTED_CHANGE_COUNT} created or updated games or players."
    )
