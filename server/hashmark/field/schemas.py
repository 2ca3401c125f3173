from uuid import UUID

from hashmark.core.schemas import ApiModel, Page
from hashmark.picks.schemas import PickPublic


class FieldCellPublic(ApiModel):
    game_id: UUID
    is_hidden: bool
    picks: list[PickPublic]
    """Empty in a hidden cell, whether or not it holds a pick."""


class FieldRowPublic(ApiModel):
    entry_id: UUID
    entry_name: str
    is_mine: bool
    rank: int
    eliminated: bool
    eliminated_week: int | None
    week_points: float
    cells: list[FieldCellPublic]
    is_prediction_hidden: bool
    total_points_prediction: int | None


class FieldPage(Page[FieldRowPublic]):
    """Rows are in season rank order."""

    week: int
    my_items: list[FieldRowPublic]
    """The caller's rows, on whichever page they are."""
    prediction_game_id: UUID | None


class PickDistributionPublic(ApiModel):
    game_id: UUID
    home_count: int
    away_count: int
