from uuid import UUID

from pydantic import Field

from hashmark.core.schemas import ApiModel


class RealtimeCredentials(ApiModel):
    """A client's first message."""

    token: str = Field(max_length=1000)


class RealtimeEvent(ApiModel):
    """A pool changed. With both fields null, the client must refetch everything."""

    pool_id: UUID | None
    pool_version: int | None
