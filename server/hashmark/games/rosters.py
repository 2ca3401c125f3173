from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.games.schemas import PlayerPublic, RosterPublic
from hashmark.leagues.models import Player
from hashmark.leagues.schemas import TeamPublic


async def load_rosters(
    session: AsyncSession, *, schedule_id: UUID, teams: Sequence[TeamPublic]
) -> list[RosterPublic]:
    statement = (
        select(Player.team, Player.name, Player.position)
        .where(
            Player.schedule_id == schedule_id,
            col(Player.team).in_([team.abbreviation for team in teams]),
        )
        .order_by(col(Player.name))
    )
    players: dict[str, list[PlayerPublic]] = defaultdict(list)
    for team, name, position in await session.exec(statement):
        players[team].append(PlayerPublic(name=name, position=position))
    return [RosterPublic(team=team, players=players[team.abbreviation]) for team in teams]
