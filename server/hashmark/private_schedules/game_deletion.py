from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.games.pool_schedule import PoolSchedule, PoolWeek
from hashmark.leagues.models import Game
from hashmark.picks.models import Pick
from hashmark.pools.models import LockRule, Pool


def find_week_refusal(pool: Pool, week: PoolWeek, game_id: UUID, max_weight: int) -> str | None:
    """Say why the picks on the other games of `week` depend on `game_id`, if they do."""
    if max_weight >= len(week.games):
        return (
            f"Someone has used weight {max_weight} in {week.label}, which needs all "
            f"{len(week.games)} games."
        )
    started_game_ids = [other.id for other in week.games if other.has_started]
    if pool.lock_rule is LockRule.WEEK_START and started_game_ids == [game_id]:
        return f"This game locked the picks for {week.label}."
    return None


async def find_deletion_refusals(
    session: AsyncSession, *, pool: Pool, schedule: PoolSchedule
) -> dict[UUID, str]:
    """Return, by game id, the reason why a game cannot be deleted."""
    if pool.box_game_id is not None:
        return {pool.box_game_id: "A Box pool needs its game."}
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

    for week in (week for week in schedule.weeks if week.number in max_weights):
        for game_id in week.games_by_id:
            if refusal := find_week_refusal(pool, week, game_id, max_weights[week.number]):
                refusals.setdefault(game_id, refusal)
    return refusals
