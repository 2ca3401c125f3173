from datetime import datetime

from sqlmodel import col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.dependencies import Pagination
from hashmark.core.schemas import Page
from hashmark.formats.types import GameStatus
from hashmark.games.default_weeks import get_default_weeks
from hashmark.games.pool_schedule import PoolSchedule, PoolStatus
from hashmark.games.schedule_builder import ScheduleBuilder
from hashmark.leagues.models import Game, Schedule
from hashmark.leagues.schemas import LeagueSeasonPublic, LeagueWeekPublic
from hashmark.leagues.service import list_games


def build_league_season(schedule: Schedule, league_schedule: PoolSchedule) -> LeagueSeasonPublic:
    default_start_week, default_end_week = get_default_weeks(league_schedule)
    return LeagueSeasonPublic(
        league_id=schedule.league_id,
        season=schedule.season,
        name=schedule.name,
        weeks=[
            LeagueWeekPublic(
                week=week.number,
                label=week.label,
                is_playoff=week.is_playoff,
                first_kickoff=week.first_kickoff,
            )
            for week in league_schedule.weeks
        ],
        default_start_week=default_start_week,
        default_end_week=default_end_week,
        is_completed=league_schedule.status is PoolStatus.COMPLETED,
    )


async def load_league_seasons(
    session: AsyncSession, *, pagination: Pagination, now: datetime
) -> Page[LeagueSeasonPublic]:
    """Return the seasons that have games: the unfinished ones first, then the newest."""
    has_games = exists().where(col(Game.schedule_id) == Schedule.id)
    is_unfinished = has_games.where(
        col(Game.status).not_in([GameStatus.FINAL, GameStatus.CANCELLED])
    )
    statement = (
        select(Schedule)
        .where(col(Schedule.league_id).is_not(None), has_games)
        .order_by(is_unfinished.desc(), col(Schedule.season).desc(), col(Schedule.league_id))
    )
    all_schedules = (await session.exec(statement)).all()
    schedules = pagination.slice_items(all_schedules)
    games = await list_games(session, schedule_ids=[schedule.id for schedule in schedules])
    builder = ScheduleBuilder(games, now)
    items = [
        build_league_season(schedule, builder.build_league_schedule(schedule.id))
        for schedule in schedules
    ]
    return Page(items=items, total_count=len(all_schedules))
