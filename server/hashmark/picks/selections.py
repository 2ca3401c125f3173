"""Turns a request's picks into selections that name the week's games, teams and players."""

from collections.abc import Sequence

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.formats.player_names import normalize_player_name
from hashmark.formats.types import PickSetError, Selection
from hashmark.games.pool_schedule import PoolWeek
from hashmark.leagues.models import Player
from hashmark.picks.schemas import PickInput
from hashmark.pools.models import Pool


def build_selection(pick: PickInput, pool: Pool, week: PoolWeek) -> Selection:
    game = week.games_by_id.get(pick.game_id)
    if game is None:
        raise PickSetError(
            "game_not_in_week",
            f"That game isn't in week {week.number}",
            f"gameId={pick.game_id} is not one of the pool's games in week={week.number}",
            [pick.game_id],
        )
    if not game.has_team(pick.team):
        raise PickSetError(
            "team_not_in_game",
            f"{pick.team} isn't playing in {game.label}",
            f"team={pick.team!r} is neither team of gameId={game.id}",
            [game.id],
        )
    return Selection(
        game.id,
        pick.team,
        pick.confidence if pool.rules.has_weights else None,
        pick.margin if pool.rules.has_margins else None,
        pick.player_name if pool.rules.has_players else None,
    )


async def resolve_player_names(
    session: AsyncSession,
    *,
    pool: Pool,
    week: PoolWeek,
    selections: Sequence[Selection],
    saved_selections: Sequence[Selection],
) -> list[Selection]:
    """Respell each player as the roster does. A saved call stays valid after a roster change."""
    name_keys = [normalize_player_name(selection.player_name or "") for selection in selections]
    statement = select(Player.team, Player.name_key, Player.name).where(
        Player.schedule_id == pool.schedule_id,
        col(Player.team).in_({selection.team for selection in selections}),
        col(Player.name_key).in_(name_keys),
    )
    names = {(team, name_key): name for team, name_key, name in await session.exec(statement)}
    for saved in saved_selections:
        if saved.player_name is not None:
            names[saved.team, normalize_player_name(saved.player_name)] = saved.player_name

    resolved_selections = []
    for selection, name_key in zip(selections, name_keys, strict=True):
        name = names.get((selection.team, name_key))
        if name is None:
            raise PickSetError(
                "player_not_on_roster",
                f"Choose a player from the {selection.team} roster for "
                f"{week.games_by_id[selection.game_id].label}",
                f"playerName={selection.player_name!r} of gameId={selection.game_id} is not on "
                f"the roster of team={selection.team!r}",
                [selection.game_id],
            )
        resolved_selections.append(selection._replace(player_name=name))
    return resolved_selections


async def build_selections(
    session: AsyncSession,
    *,
    pool: Pool,
    week: PoolWeek,
    picks: Sequence[PickInput],
    saved_selections: Sequence[Selection],
) -> list[Selection]:
    selections = [build_selection(pick, pool, week) for pick in picks]
    if not pool.rules.has_players:
        return selections
    return await resolve_player_names(
        session, pool=pool, week=week, selections=selections, saved_selections=saved_selections
    )
