"""The base of all request and response models, and the field types that they share."""

from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_WEEK = 99
MAX_PAGE_SIZE = 200

# PostgreSQL cannot store NUL; the other control characters would garble a screen.
SingleLineText = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00-\x1f\x7f]*$")
]
MultilineText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
ShortName = Annotated[SingleLineText, Field(min_length=1, max_length=30)]
LongName = Annotated[SingleLineText, Field(min_length=1, max_length=60)]
WeekNumber = Annotated[int, Field(ge=0, le=MAX_WEEK)]
Kickoff = Annotated[
    AwareDatetime, Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        use_attribute_docstrings=True,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    total_count: int
