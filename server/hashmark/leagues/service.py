from collections.abc import Collection, Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.errors import NotFoundError
from hashmark.leagues.models import Game, Schedule, Team
from hashmark.leagues.schemas import GamePublic, TeamPublic

TeamsByAbbreviation = dict[str, TeamPublic]


async def get_league_schedule(session: AsyncSession, *, league_id: str, season: str) -> Schedule:
    statement = select(Schedule).where(
        Schedule.league_id == league_id.lower(), Schedule.season == season
    )
    schedule = (await session.exec(statement)).first()
    if schedule is None:
        raise NotFoundError(
            "league_not_found",
            "That season isn't available",
            f"No league season has leagueId={league_id!r} and season={season!r}",
        )
    return schedule


async def list_games(
    session: AsyncSession, *, schedule_ids: Collection[UUID], week: int | None = None
) -> Sequence[Game]:
    statement = (
        select(Game)
        .where(col(Game.schedule_id).in_(schedule_ids))
        .order_by(col(Game.week), col(Game.kickoff), col(Game.home_team))
    )
    if week is not None:
        statement = statement.where(Game.week == week)
    return (await session.exec(statement)).all()


async def load_teams_by_schedule(
    session: AsyncSession, *, schedule_ids: Collection[UUID]
) -> dict[UUID, TeamsByAbbreviation]:
    teams: dict[UUID, TeamsByAbbreviation] = {schedule_id: {} for schedule_id in schedule_ids}
    for team in await session.exec(select(Team).where(col(Team.schedule_id).in_(schedule_ids))):
        teams[team.schedule_id][team.abbreviation] = TeamPublic.model_validate(team)
    return teams


async def load_teams(session: AsyncSession, *, schedule_id: UUID) -> TeamsByAbbreviation:
    return (await load_teams_by_schedule(session, schedule_ids=[schedule_id]))[schedule_id]


def build_schedule_game(game: Game, teams: TeamsByAbbreviation) -> GamePublic:
    """Return `game` as its schedule states it, without any pool's line or result."""
    return GamePublic.model_validate(
        {**game.model_dump(), "home": teams[game.home_team], "away": teams[game.away_team]}
    )
