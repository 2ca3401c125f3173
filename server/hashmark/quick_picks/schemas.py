from uuid import UUID

from hashmark.core.schemas import ApiModel
from hashmark.picks.schemas import PickSetPublic


class PickSetCopy(ApiModel):
    source_entry_id: UUID


class SkippedPickPublic(ApiModel):
    game_label: str
    pick_label: str
    """The team, or the called player."""
    reason: str


class CopyReportPublic(ApiModel):
    copied_count: int
    skipped_picks: list[SkippedPickPublic]
    pick_set: PickSetPublic
