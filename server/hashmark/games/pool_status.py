from hashmark.games.pool_schedule import PoolSchedule, PoolStatus
from hashmark.leagues.models import Schedule
from hashmark.leagues.nfl_teams import NFL_LEAGUE_ID
from hashmark.pools.models import Pool


def has_unscheduled_playoffs(pool: Pool, league: Schedule, schedule: PoolSchedule) -> bool:
    """The NFL schedules each playoff round after the previous one, up to a final of one game."""
    plays_to_the_final = pool.rules.has_picks and pool.includes_playoffs and pool.end_week is None
    has_final = any(week.is_playoff and len(week.games) == 1 for week in schedule.weeks)
    return league.league_id == NFL_LEAGUE_ID and plays_to_the_final and not has_final


def get_pool_status(pool: Pool, league: Schedule, schedule: PoolSchedule) -> PoolStatus:
    status = schedule.status
    if status is PoolStatus.COMPLETED and has_unscheduled_playoffs(pool, league, schedule):
        return PoolStatus.ACTIVE
    return status
