from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Integer
from sqlmodel import CheckConstraint, Field

from hashmark.core.tables import Table
from hashmark.formats.box import Digits


class BoxGrid(Table, table=True):
    """Exists once the commissioner has locked the grid or drawn its digits."""

    __tablename__ = "box_grids"

    pool_id: UUID = Field(foreign_key="pools.id", ondelete="CASCADE", primary_key=True)
    locked_at: datetime
    row_digits: list[int] | None = Field(default=None, sa_type=ARRAY(Integer))
    col_digits: list[int] | None = Field(default=None, sa_type=ARRAY(Integer))
    drawn_at: datetime | None = None

    @property
    def digits(self) -> Digits | None:
        if self.row_digits is None or self.col_digits is None:
            return None
        return Digits(self.row_digits, self.col_digits)


class BoxSquare(Table, table=True):
    __tablename__ = "box_squares"
    __table_args__ = (
        CheckConstraint('"row" BETWEEN 0 AND 9 AND col BETWEEN 0 AND 9', name="position_range"),
    )

    pool_id: UUID = Field(foreign_key="pools.id", ondelete="CASCADE", primary_key=True)
    row: int = Field(primary_key=True)
    col: int = Field(primary_key=True)
    entry_id: UUID = Field(foreign_key="entries.id", ondelete="CASCADE", index=True)
    is_proxy_claim: bool = False
    claimed_at: datetime
