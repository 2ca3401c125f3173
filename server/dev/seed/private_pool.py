"""A new pool on a private schedule, whose commissioner keeps the games."""

from datetime import datetime, time, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.ids import derive_id
from dev.seed.kickoffs import combine_eastern, find_next_sunday
from dev.seed.members import MAIN_LOGIN
from hashmark.formats.types import FormatKey
from hashmark.leagues.models import Game, Schedule
from hashmark.leagues.teams import resolve_teams
from hashmark.pool_setup.creation import create_pool
from hashmark.pool_setup.schemas import PoolCreate
from hashmark.standings.scoring import score_pools
from hashmark.users.models import User

MATCHUPS = [
    (1, "Cedar Ridge", "Lakeview"),
    (1, "St. Brendan", "Oak Valley"),
    (1, "Millbrook", "Harbor City"),
    (2, "Oak Valley", "Cedar Ridge"),
    (2, "Lakeview", "Millbrook"),
    (2, "Harbor City", "St. Brendan"),
]


async def add_private_pool(session: AsyncSession, *, now: datetime) -> None:
    user = await session.get_one(User, derive_id(MAIN_LOGIN))
    request = PoolCreate(name="County League", format=FormatKey.PICKEM, allows_proxy_picks=True)
    pool = await create_pool(session, user=user, request=request, now=now - timedelta(days=1))
    pool.invite_code = "CNTY24"
    schedule = await session.get_one(Schedule, pool.schedule_id)
    names = [name for _, *teams in MATCHUPS for name in teams]
    abbreviations = await resolve_teams(session, schedule=schedule, names=names)
    sunday = find_next_sunday(now.date())
    session.add_all(
        Game(
            schedule_id=schedule.id,
            week=week,
            kickoff=combine_eastern(sunday, time(19), day_offset=7 * week - 2),
            away_team=abbreviations[away_name],
            home_team=abbreviations[home_name],
            updated_at=now,
        )
        for week, away_name, home_name in MATCHUPS
    )
    await score_pools(session, pools=[pool], game_ids=None, now=now)
