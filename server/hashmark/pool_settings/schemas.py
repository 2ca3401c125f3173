from pydantic import ConfigDict
from pydantic.json_schema import JsonSchemaValue

from hashmark.core.schemas import ApiModel
from hashmark.formats.types import FormatKey
from hashmark.pools.schemas import PoolName, PoolSettings


def remove_defaults(schema: JsonSchemaValue) -> None:
    for field_schema in schema["properties"].values():
        field_schema.pop("default", None)


class PoolUpdate(PoolSettings):
    """An omitted field keeps its value."""

    # Only the fields that were sent are read, so no default ever applies.
    model_config = ConfigDict(json_schema_extra=remove_defaults)

    name: PoolName = ""
    format: FormatKey = FormatKey.PICKEM
    includes_playoffs: bool = False
    """With a null `endWeek`: play on through the playoffs."""
    is_end_week_open: bool = True
    """False fixes `endWeek` even at the week that the pool's open end now resolves to."""
    is_confirmed: bool = False
    """Accepts the consequences that a 409 `confirmation_required` stated."""


class JoiningUpdate(ApiModel):
    is_joining_open: bool
