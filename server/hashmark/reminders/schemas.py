from hashmark.core.schemas import ApiModel


class ReminderPublic(ApiModel):
    reminded_count: int
