"""Coach Ray's pools on private schedules, loaded as a commissioner's files would be."""

from datetime import datetime, time, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.ids import derive_id
from hashmark.feed.game_import import import_games
from hashmark.feed.player_import import import_players
from hashmark.feed.schemas import ImportOptions
from hashmark.feed.sources import ImportSource
from hashmark.formats.types import FormatKey
from hashmark.leagues.models import Schedule
from hashmark.pool_setup.creation import create_pool
from hashmark.pool_setup.schemas import PoolCreate
from hashmark.users.models import User

TEAMS = [
    "Lakeview Wildcats",
    "Northside Tigers",
    "Central Hornets",
    "Maple Grove Owls",
    "Riverside Eagles",
    "Our Lady of the Valley Knights",
    "Harbor City Pirates",
    "Eastwood Bulldogs",
]
FIRST_NAMES = ["Marcus", "Eli", "Jalen", "Theo", "Andre", "Mateo", "Cole", "Isaiah"]
LAST_NAMES = {"QB": "Whitfield", "RB": "Bell", "WR": "Navarro"}
WEEK_COUNT = 5
FRIDAY = 4


def build_games_file(now: datetime) -> list[str]:
    """Week 1 is final. Week 2 is the coming Friday and Saturday, with one game postponed."""
    last_friday = now.date() - timedelta(days=(now.weekday() - FRIDAY) % 7)
    lines = ["week,kickoff,away_team,home_team,status,away_score,home_score"]
    for week in range(1, WEEK_COUNT + 1):
        teams = [TEAMS[0], *TEAMS[week:], *TEAMS[1:week]]
        for index in range(len(teams) // 2):
            day = last_friday + timedelta(weeks=week - 1, days=index // 3)
            kickoff = datetime.combine(day, time(13 if index == 3 else 19))
            result = "postponed,," if (week, index) == (2, 2) else ",,"
            if week == 1:
                result = f"final,{14 + 7 * index},{31 - 4 * index}"
            lines.append(f"{week},{kickoff},{teams[index]},{teams[-1 - index]},{result}")
    return lines


def build_players_file() -> list[str]:
    return ["team,player_name,position"] + [
        f"{team},{FIRST_NAMES[(team_index + 3 * index) % len(FIRST_NAMES)]} {name},{position}"
        for team_index, team in enumerate(TEAMS)
        for index, (position, name) in enumerate(LAST_NAMES.items())
    ]


def build_source(lines: list[str]) -> ImportSource:
    return ImportSource("\n".join(lines).encode(), ImportOptions(timezone="America/New_York"), None)


async def add_imported_pools(session: AsyncSession, *, now: datetime) -> None:
    user = await session.get_one(User, derive_id("ray"))
    request = PoolCreate(name="Spring Scrimmages", format=FormatKey.TDCALLS)
    await create_pool(session, user=user, request=request, now=now)

    request = PoolCreate(name="Valley Conference Calls", format=FormatKey.TDCALLS)
    pool = await create_pool(session, user=user, request=request, now=now)
    schedule = await session.get_one(Schedule, pool.schedule_id)
    games, players = build_source(build_games_file(now)), build_source(build_players_file())
    await import_games(session, schedule=schedule, source=games, now=now)
    await import_players(session, schedule=schedule, source=players, now=now)
