from datetime import timedelta
from itertools import product
from random import Random

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.box.models import BoxGrid, BoxSquare
from hashmark.formats.box import GRID_SIZE, Digits, locate_square
from hashmark.leagues.models import Game
from hashmark.pools.models import Entry, Pool


def add_squares(session: AsyncSession, *, pool: Pool, game: Game, entries: list[Entry]) -> None:
    """Fill the grid of a game that has begun, and about half of another's."""
    random = Random(pool.name)
    positions = random.sample(list(product(range(GRID_SIZE), repeat=2)), GRID_SIZE**2)
    squares_per_entry = pool.box_squares_per_member - 2

    if game.quarter_scores:
        squares_per_entry = pool.box_squares_per_member
        rows, cols = (random.sample(range(GRID_SIZE), GRID_SIZE) for _ in range(2))
        drawn_at = game.kickoff - timedelta(hours=1)
        session.add(
            BoxGrid(
                pool_id=pool.id,
                locked_at=drawn_at,
                row_digits=rows,
                col_digits=cols,
                drawn_at=drawn_at,
            )
        )
        # The first position goes to the first entry, so the main login wins the first quarter.
        score = game.quarter_scores[0]
        winner = locate_square(Digits(rows, cols), 1, score["home"] or 0, score["away"] or 0)
        positions.sort(key=lambda position: position != (winner.row, winner.col))

    session.add_all(
        BoxSquare(pool_id=pool.id, row=row, col=col, entry_id=entry.id, claimed_at=entry.created_at)
        for (row, col), entry in zip(positions, entries * squares_per_entry, strict=False)
    )
