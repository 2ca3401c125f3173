"""Games as the commissioner sees them: the pool's values beside the feed's."""

from collections.abc import Sequence

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import is_any_of
from hashmark.formats.player_names import normalize_player_name
from hashmark.formats.types import TouchdownScorer
from hashmark.games.pool_game import PoolGame
from hashmark.games.schemas import build_game_public
from hashmark.games.service import load_pool_schedules
from hashmark.leagues.models import Player
from hashmark.leagues.service import load_teams
from hashmark.pools.access import PoolAccess
from hashmark.results.overrides import get_override_result
from hashmark.results.schemas import AdminGamePublic
from hashmark.results.shared_results import list_other_pools

PlayerKey = tuple[str, str]
"""A team and a normalized name."""


def get_player_key(scorer: TouchdownScorer) -> PlayerKey:
    return scorer["team"], normalize_player_name(scorer["player_name"])


def list_scorers(game: PoolGame) -> list[TouchdownScorer]:
    """Return the scorers of the pool's result and of the feed's, each spelling once."""
    scorers = [*(game.result.touchdown_scorers or []), *(game.source.game.touchdown_scorers or [])]
    return list({(scorer["team"], scorer["player_name"]): scorer for scorer in scorers}.values())


async def load_roster_keys(
    session: AsyncSession, *, access: PoolAccess, games: Sequence[PoolGame]
) -> set[PlayerKey]:
    """Return the keys of the rostered players who share a name with a scorer of `games`."""
    name_keys = {get_player_key(scorer)[1] for game in games for scorer in list_scorers(game)}
    statement = select(Player.team, Player.name_key).where(
        Player.schedule_id == access.pool.schedule_id, is_any_of(col(Player.name_key), name_keys)
    )
    return {(team, name_key) for team, name_key in await session.exec(statement)}


async def describe_admin_games(
    session: AsyncSession, *, access: PoolAccess, games: Sequence[PoolGame]
) -> list[AdminGamePublic]:
    teams = await load_teams(session, schedule_id=access.pool.schedule_id)
    roster_keys = await load_roster_keys(session, access=access, games=games)
    other_pools = await list_other_pools(session, access=access)
    schedules = await load_pool_schedules(session, pools=other_pools, now=access.now)

    def describe_game(game: PoolGame) -> AdminGamePublic:
        feed_game, override, _ = game.source
        entered = get_override_result(game.source)
        return AdminGamePublic.model_validate(
            {
                **dict(build_game_public(game, teams)),
                "feed": feed_game,
                "is_line_overridden": bool(override and override.commissioner_line is not None),
                "is_result_overridden": entered is not None,
                "are_quarter_scores_overridden": bool(
                    entered and entered.quarter_scores is not None
                ),
                "are_scorers_overridden": bool(entered and entered.touchdown_scorers is not None),
                "unmatched_scorers": [
                    item for item in list_scorers(game) if get_player_key(item) not in roster_keys
                ],
                "other_pools": [
                    pool
                    for pool in other_pools
                    if schedules[pool.id].find_scheduled_game(feed_game)
                ],
            }
        )

    return [describe_game(game) for game in games]
