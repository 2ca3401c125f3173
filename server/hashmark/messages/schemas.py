from datetime import datetime

from pydantic import Field

from hashmark.core.schemas import ApiModel, MultilineText

MAX_MESSAGE_LENGTH = 1000


class MessageCreate(ApiModel):
    body: MultilineText = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)


class MessagePublic(ApiModel):
    id: str
    author_name: str
    body: str
    created_at: datetime
