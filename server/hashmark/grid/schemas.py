from uuid import UUID

from hashmark.core.schemas import ApiModel
from hashmark.games.schemas import PoolGamePublic


class SquareClaim(ApiModel):
    entry_id: UUID


class SquarePublic(ApiModel):
    row: int
    col: int
    entry_id: UUID
    entry_name: str
    is_mine: bool
    is_proxy_claim: bool


class QuarterSquarePublic(ApiModel):
    quarter: int
    row: int
    col: int
    home_score: int
    away_score: int
    entry_id: UUID | None
    """Null for an unclaimed square: no winner."""
    entry_name: str | None


class BoxPublic(ApiModel):
    """Rows are the home team, columns the away team."""

    game: PoolGamePublic
    squares: list[SquarePublic]
    row_digits: list[int] | None
    col_digits: list[int] | None
    winners: list[QuarterSquarePublic]
    leader: QuarterSquarePublic | None
    """The square that wins the quarter in play if the live score holds."""
    is_locked: bool
    can_unlock: bool
    claim_limit: int
