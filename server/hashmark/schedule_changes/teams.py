"""Keeps picks and overrides true when a game's teams change."""

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.errors import ConflictError
from hashmark.formats.types import QuarterScore
from hashmark.games.models import GameOverride
from hashmark.leagues.models import Game
from hashmark.picks.models import Pick


def swap_sides(override: GameOverride) -> None:
    override.commissioner_line = override.commissioner_line and -override.commissioner_line
    override.frozen_line = override.frozen_line and -override.frozen_line
    override.home_score, override.away_score = override.away_score, override.home_score
    override.quarter_scores = override.quarter_scores and [
        QuarterScore(home=score["away"], away=score["home"]) for score in override.quarter_scores
    ]


async def prepare_team_change(
    session: AsyncSession, *, game: Game, home_team: object, away_team: object
) -> None:
    """Call before `game` takes the new teams."""
    if (home_team, away_team) == (game.away_team, game.home_team):
        overrides = await session.exec(select(GameOverride).where(GameOverride.game_id == game.id))
        for override in overrides:
            swap_sides(override)
        game.home_line = game.home_line and -game.home_line
        return
    statement = select(Pick.team).where(
        Pick.game_id == game.id, col(Pick.team).not_in([home_team, away_team])
    )
    if picked_team := (await session.exec(statement.limit(1))).first():
        raise ConflictError(
            "team_has_picks",
            f"Someone picked {picked_team} in {game.away_team} @ {game.home_team}. "
            "Cancel that game and add a new one instead.",
            f"gameId={game.id} has picks on team={picked_team!r}, which the change removes",
            game_ids=[game.id],
        )
