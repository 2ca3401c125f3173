from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.games.pool_schedule import PoolWeek
from hashmark.games.service import load_pool_schedule
from hashmark.leagues.models import Game
from hashmark.picks.models import Pick
from hashmark.pools.models import LockRule, Pool
from hashmark.private_schedules.dependencies import ScheduleAccess


def find_week_refusal(pool: Pool, week: PoolWeek, game: Game, max_weight: int) -> str | None:
    """Say why the picks on the other games of `week` depend on `game`, if they do."""
    if max_weight >= len(week.games):
        return (
            f"Someone has used weight {max_weight} in {week.label}, which needs all "
            f"{len(week.games)} games."
        )
    started_game_ids = [other.id for other in week.games if other.has_started]
    if pool.lock_rule is LockRule.WEEK_START and started_game_ids == [game.id]:
        return f"This game locked the picks for {week.label}."
    return None


async def find_deletion_refusals(
    session: AsyncSession, *, access: ScheduleAccess, games: Sequence[Game]
) -> dict[UUID, str]:
    """Return, by game id, the reason that each of `games` must stay on the schedule."""
    pool = access.pool
    if pool.box_game_id is not None:
        return {pool.box_game_id: "A Box pool needs its game."}
    schedule = await load_pool_schedule(session, pool=pool, now=access.now)
    statement = (
        select(Pick.week, Pick.game_id, func.max(Pick.confidence))
        .join(Game)
        .where(Game.schedule_id == pool.schedule_id)
        .group_by(col(Pick.week), col(Pick.game_id))
    )
    refusals: dict[UUID, str] = {}
    max_weights: dict[int, int] = {}
    for week_number, game_id, weight in await session.exec(statement):
        refusals[game_id] = "This game has picks."
        max_weights[week_number] = max(max_weights.get(week_number, 0), weight or 0)

    picked_weeks = [week for week in schedule.weeks if week.number in max_weights]
    for game in games:
        for week in (week for week in picked_weeks if game.id in week.games_by_id):
            if refusal := find_week_refusal(pool, week, game, max_weights[week.number]):
                refusals.setdefault(game.id, refusal)
    return refusals
