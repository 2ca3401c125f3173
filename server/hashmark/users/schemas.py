from uuid import UUID

from pydantic import field_validator
from pydantic.json_schema import SkipJsonSchema

from hashmark.core.schemas import ApiModel, ShortName


class UserPublic(ApiModel):
    """The caller's own account. Other members never receive this model."""

    id: UUID
    email: str
    display_name: str | None
    is_early_reminder_enabled: bool
    is_final_reminder_enabled: bool
    is_results_push_enabled: bool
    is_message_push_enabled: bool


class UserUpdate(ApiModel):
    """An omitted field keeps its value."""

    display_name: ShortName | SkipJsonSchema[None] = None
    is_early_reminder_enabled: bool | SkipJsonSchema[None] = None
    is_final_reminder_enabled: bool | SkipJsonSchema[None] = None
    is_results_push_enabled: bool | SkipJsonSchema[None] = None
    is_message_push_enabled: bool | SkipJsonSchema[None] = None

    @field_validator("*")
    @classmethod
    def refuse_null(cls, value: object) -> object:
        if value is None:
            raise ValueError("Input should not be null")
        return value
