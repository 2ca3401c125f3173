from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.box.models import BoxGrid, BoxSquare
from hashmark.formats.box import Digits, QuarterSquare, find_leading_square, list_winning_squares
from hashmark.games.pool_game import PoolGame
from hashmark.games.pool_schedule import PoolSchedule
from hashmark.pools.models import Entry, Pool


class Claim(NamedTuple):
    square: BoxSquare
    entry: Entry


@dataclass
class BoxState:
    pool: Pool
    game: PoolGame
    grid: BoxGrid | None = None
    claims: dict[tuple[int, int], Claim] = field(default_factory=dict)
    """By (row, col). Includes the squares of removed entries, which count as unclaimed."""

    @property
    def digits(self) -> Digits | None:
        return self.grid.digits if self.grid else None

    @property
    def is_locked(self) -> bool:
        return self.grid is not None or self.game.is_locked

    @property
    def can_unlock(self) -> bool:
        return self.grid is not None and self.digits is None and not self.game.is_locked

    @property
    def active_claims(self) -> list[Claim]:
        return [claim for claim in self.claims.values() if not claim.entry.is_removed]

    @property
    def winning_squares(self) -> list[QuarterSquare]:
        return list_winning_squares(self.game.result, self.digits, self.pool) if self.digits else []

    @property
    def leading_square(self) -> QuarterSquare | None:
        return self.digits and find_leading_square(self.game.result, self.digits, self.pool)

    def find_owner(self, row: int, col: int) -> Entry | None:
        claim = self.claims.get((row, col))
        return claim.entry if claim and not claim.entry.is_removed else None

    def list_won_quarters(self, entry: Entry) -> list[int]:
        squares = self.winning_squares
        return [item.quarter for item in squares if self.find_owner(item.row, item.col) is entry]


async def load_box_states(
    session: AsyncSession,
    *,
    pools: Sequence[Pool],
    schedules: Mapping[UUID, PoolSchedule],
    should_load_all_claims: bool = True,
) -> dict[UUID, BoxState]:
    """Return the state of each Box pool among `pools` that has its game, by pool id.

    Without `should_load_all_claims`, only the claims on winning squares are loaded.
    """
    states = {
        pool.id: BoxState(pool, schedules[pool.id].get_game(pool.box_game_id))
        for pool in pools
        if pool.box_game_id is not None
    }
    if not states:
        return states
    for grid in await session.exec(select(BoxGrid).where(col(BoxGrid.pool_id).in_(states))):
        states[grid.pool_id].grid = grid
    statement = (
        select(BoxSquare, Entry)
        .join(Entry)
        .where(col(BoxSquare.pool_id).in_(states))
        .order_by(col(BoxSquare.row), col(BoxSquare.col))
    )
    if not should_load_all_claims:
        square_key = tuple_(col(BoxSquare.pool_id), col(BoxSquare.row), col(BoxSquare.col))
        winning_keys = [
            (pool_id, square.row, square.col)
            for pool_id, state in states.items()
            for square in state.winning_squares
        ]
        statement = statement.where(square_key.in_(winning_keys))
    for square, entry in await session.exec(statement):
        states[square.pool_id].claims[square.row, square.col] = Claim(square, entry)
    return states
