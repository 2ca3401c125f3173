"""The recap of a complete week. It holds totals only, so every member may read and share it."""

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.core.dependencies import Pagination
from hashmark.core.errors import ConflictError
from hashmark.pools.access import PoolAccess
from hashmark.pools.models import Pool
from hashmark.standings.history import list_week_winners
from hashmark.standings.schemas import RankChangePublic, WeekRecapPublic
from hashmark.standings.tables import load_standings_page
from hashmark.standings.week_ranking import find_scored_week_before

TOP_FIVE = Pagination(limit=5, offset=0)

SELECT_BIGGEST_MOVER = text("""
    SELECT entry_id, name AS entry_name,
        previous.season_rank AS previous_rank, totals.season_rank AS rank
    FROM week_totals totals
    JOIN week_totals previous USING (entry_id)
    JOIN entries ON entries.id = entry_id
    WHERE totals.pool_id = :pool_id AND totals.week = :week AND previous.week = :previous_week
        AND NOT is_removed AND totals.season_rank < previous.season_rank
    ORDER BY previous.season_rank - totals.season_rank DESC, totals.season_rank
    LIMIT 1
""")


async def find_biggest_mover(
    session: AsyncSession, *, pool: Pool, week: int
) -> RankChangePublic | None:
    """Return the entry whose season rank rose most in `week`; of several, the best ranked."""
    previous_week = find_scored_week_before(pool, week)
    rows = await execute_sql(
        session, SELECT_BIGGEST_MOVER, pool_id=pool.id, week=week, previous_week=previous_week
    )
    return next((RankChangePublic.model_validate(row._asdict()) for row in rows), None)


async def load_week_recap(
    session: AsyncSession, *, access: PoolAccess, week: int
) -> WeekRecapPublic:
    all_winners = await list_week_winners(session, pool=access.pool)
    winners = next((item for item in all_winners if item.week == week), None)
    if winners is None:
        raise ConflictError(
            "week_has_no_winner",
            "This week has no winner yet",
            f"week={week} is incomplete, or no entry scored in it",
        )
    page = await load_standings_page(session, access=access, week=week, pagination=TOP_FIVE)
    return WeekRecapPublic(
        **dict(winners),
        top_entries=page.items,
        biggest_mover=await find_biggest_mover(session, pool=access.pool, week=week),
    )
