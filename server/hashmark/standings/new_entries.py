"""Adds a new entry to the scored weeks without sorting them again.

It has no points, no tiebreak and the highest sequence number. So it ranks ahead of only the
entries that are eliminated or have worse totals than zero, and just those rows move down.
"""

from datetime import datetime

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.pools.models import Entry, Pool
from hashmark.standings.plan import AFTER_LAST_WEEK
from hashmark.standings.scoring import refresh_pools
from hashmark.standings.week_ranking import SUM_COLUMNS

INSERT_WEEK_ROWS = text(f"""
    WITH adjusted AS (
        SELECT entry_id, scored.week, sum(points) AS adjustment_points
        FROM adjustments JOIN unnest(CAST(:weeks AS int[])) AS scored(week)
            ON adjustments.week <= scored.week
        WHERE pool_id = :pool_id GROUP BY entry_id, scored.week
    ), compared AS (
        SELECT entry_id, week,
            (eliminated_week <= week OR (-points, tiebreak) > (0, 0)) IS TRUE AS is_behind,
            (
                eliminated_week <= week
                OR (-season_points - coalesce(adjustment_points, 0), season_tiebreak) > (0, 0)
            ) IS TRUE AS is_behind_in_season
        FROM week_totals JOIN entries ON entries.id = entry_id
            LEFT JOIN adjusted USING (entry_id, week)
        WHERE week_totals.pool_id = :pool_id AND entries.pool_id = :pool_id AND NOT is_removed
    ), moved AS (
        UPDATE week_totals SET rank = rank + CAST(is_behind AS int),
            season_rank = season_rank + CAST(is_behind_in_season AS int),
            is_week_winner = is_week_winner AND NOT is_behind
        FROM compared
        WHERE (week_totals.entry_id, week_totals.week) = (compared.entry_id, compared.week)
            AND (is_behind OR is_behind_in_season)
        RETURNING compared.*
    )
    INSERT INTO week_totals
        (pool_id, entry_id, week, rank, season_rank, is_week_winner, {", ".join(SUM_COLUMNS)})
    SELECT :pool_id, :entry_id, week, :last_rank - count(*) FILTER (WHERE is_behind),
        :last_rank - count(*) FILTER (WHERE is_behind_in_season),
        false, {", ".join("0" for _ in SUM_COLUMNS)}
    FROM unnest(CAST(:weeks AS int[])) AS scored(week) LEFT JOIN moved USING (week)
    GROUP BY week
""")


async def rank_new_entry(session: AsyncSession, *, pool: Pool, entry: Entry, now: datetime) -> None:
    """Do what `refresh_pools` does, when `entry` is the only change since the pool was scored."""
    await execute_sql(
        session,
        INSERT_WEEK_ROWS,
        pool_id=pool.id,
        entry_id=entry.id,
        weeks=pool.scored_weeks,
        last_rank=pool.entry_count + 1,
    )
    await refresh_pools(session, pools=[pool], now=now, first_week=AFTER_LAST_WEEK)
