"""Keeps picks, overrides and Box grids valid when a game's teams change."""

from collections.abc import Sequence

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.box.models import BoxGrid, BoxSquare
from hashmark.core.errors import ConflictError
from hashmark.formats.types import QuarterScore
from hashmark.games.models import GameOverride
from hashmark.leagues.models import Game
from hashmark.picks.models import Pick
from hashmark.pools.models import Pool


def swap_sides(override: GameOverride) -> None:
    override.commissioner_line = override.commissioner_line and -override.commissioner_line
    override.frozen_line = override.frozen_line and -override.frozen_line
    override.home_score, override.away_score = override.away_score, override.home_score
    override.quarter_scores = override.quarter_scores and [
        QuarterScore(home=score["away"], away=score["home"]) for score in override.quarter_scores
    ]


async def transpose_grid(session: AsyncSession, *, grid: BoxGrid) -> None:
    """Rows are the home team, so this keeps each square's digit for each team."""
    grid.row_digits, grid.col_digits = grid.col_digits, grid.row_digits
    squares = (await session.exec(select(BoxSquare).where(BoxSquare.pool_id == grid.pool_id))).all()
    # An UPDATE would violate the primary key on a square whose mirror image is claimed too.
    for square in squares:
        await session.delete(square)
    await session.flush()
    session.add_all(
        BoxSquare(**square.model_dump() | {"row": square.col, "col": square.row})
        for square in squares
    )


async def prepare_side_swap(session: AsyncSession, *, game: Game) -> None:
    """Call before the home and away teams of `game` are exchanged."""
    game.home_line = game.home_line and -game.home_line
    overrides = select(GameOverride).where(GameOverride.game_id == game.id)
    for override in await session.exec(overrides.execution_options(populate_existing=True)):
        swap_sides(override)
    drawn_grids = (
        select(BoxGrid)
        .join(Pool)
        .where(Pool.box_game_id == game.id, col(BoxGrid.drawn_at).is_not(None))
    )
    for grid in await session.exec(drawn_grids):
        await transpose_grid(session, grid=grid)


async def require_picked_teams_remain(
    session: AsyncSession, *, game: Game, new_teams: Sequence[object]
) -> None:
    statement = select(Pick.team).where(Pick.game_id == game.id, col(Pick.team).not_in(new_teams))
    if picked_team := (await session.exec(statement.limit(1))).first():
        raise ConflictError(
            "team_has_picks",
            f"Someone picked {picked_team} in {game.away_team} @ {game.home_team}. "
            "Cancel that game and add a new one instead.",
            f"gameId={game.id} has picks on team={picked_team!r}, which the change removes",
            game_ids=[game.id],
        )
