from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.core.errors import InvalidInputError
from hashmark.games.default_weeks import get_default_weeks
from hashmark.games.pool_schedule import PoolSchedule
from hashmark.games.service import load_league_schedule
from hashmark.leagues.models import Game, Schedule
from hashmark.leagues.service import get_league_schedule
from hashmark.leagues.teams import resolve_teams
from hashmark.pool_setup.renewal import announce_renewal
from hashmark.pool_setup.schemas import BoxGameCreate, PoolCreate
from hashmark.pool_setup.validation import validate_settings
from hashmark.pools.access import PoolAccess
from hashmark.pools.invite_codes import generate_invite_code
from hashmark.pools.models import Membership, Pool
from hashmark.pools.roster import insert_entry, require_pool_allowance
from hashmark.pools.schemas import PoolSettings
from hashmark.standings.scoring import refresh_pools
from hashmark.users.models import User


async def resolve_schedule(session: AsyncSession, request: PoolCreate) -> Schedule:
    if request.league_id is not None and request.season is not None:
        return await get_league_schedule(
            session, league_id=request.league_id, season=request.season
        )
    if request.league_id is not None or request.season is not None:
        raise InvalidInputError(
            "invalid_league",
            "Choose a league and its season",
            "leagueId and season must be both set, or both null for a private schedule",
        )
    schedule = Schedule()
    session.add(schedule)
    await session.flush()
    return schedule


async def insert_box_game(
    session: AsyncSession, *, schedule: Schedule, request: BoxGameCreate, now: datetime
) -> Game:
    if not schedule.is_private:
        raise InvalidInputError(
            "invalid_box_game",
            "Choose one of the league's games",
            "boxGame applies to a private schedule; send boxGameId with a league",
        )
    teams = await resolve_teams(
        session, schedule=schedule, names=[request.home_team, request.away_team]
    )
    if teams[request.home_team] == teams[request.away_team]:
        raise InvalidInputError(
            "same_team", "Name two different teams", "boxGame.homeTeam equals boxGame.awayTeam"
        )
    game = Game(
        schedule_id=schedule.id,
        week=1,
        kickoff=request.kickoff,
        home_team=teams[request.home_team],
        away_team=teams[request.away_team],
        updated_at=now,
    )
    session.add(game)
    return game


def apply_default_weeks(pool: Pool, league_schedule: PoolSchedule) -> None:
    """Fix the start of a pool on a shared league. An end that was not given stays open."""
    if pool.start_week is None:
        default_start_week, _ = get_default_weeks(league_schedule)
        is_past_end = pool.end_week is not None and default_start_week > pool.end_week
        pool.start_week = pool.end_week if is_past_end else default_start_week
    start_week = pool.start_week or 0
    later_weeks = [week for week in league_schedule.weeks if week.number >= start_week]
    pool.includes_playoffs = all(week.is_playoff for week in later_weeks)


async def create_pool(
    session: AsyncSession, *, user: User, request: PoolCreate, now: datetime
) -> Pool:
    await require_pool_allowance(session, user_id=user.id)
    schedule = await resolve_schedule(session, request)
    pool = Pool(
        **request.model_dump(by_alias=False, include=set(PoolSettings.model_fields)),
        name=request.name,
        format=request.format,
        schedule_id=schedule.id,
        commissioner_id=user.id,
        invite_code=await generate_invite_code(session),
        includes_playoffs=True,
        created_at=now,
    )
    if request.box_game is not None:
        game = await insert_box_game(session, schedule=schedule, request=request.box_game, now=now)
        pool.box_game_id = game.id
    league_schedule = await load_league_schedule(session, schedule_id=schedule.id, now=now)
    if not schedule.is_private and pool.rules.has_picks:
        apply_default_weeks(pool, league_schedule)
        pool.includes_playoffs |= request.includes_playoffs
    validate_settings(pool, league_schedule)

    session.add(pool)
    await session.flush()
    session.add(Membership(pool_id=pool.id, user_id=user.id, joined_at=now))
    if request.should_create_entry:
        await insert_entry(session, pool=pool, user_id=user.id, name=user.public_name, now=now)
    access = PoolAccess(pool, user, now)
    record_audit_event(session, access, AuditAction.POOL_CREATED)
    if request.renewed_pool_id is not None:
        await announce_renewal(session, access=access, old_pool_id=request.renewed_pool_id)
    await refresh_pools(session, pools=[pool], now=now)
    return pool
