"""Ranks the season table from the latest week's season totals, for many pools in one statement."""

from collections.abc import Sequence

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.pools.models import Pool
from hashmark.standings.ranking_sql import SEASON_ORDER, TOTAL_COLUMNS, build_merge, build_week_join
from hashmark.standings.week_ranking import find_scored_week_before

SEASON_ROWS = f"""
    SELECT *, row_number() OVER ({SEASON_ORDER}, sequence_number) AS rank
    FROM (
        SELECT entries.pool_id, entries.id AS entry_id, is_removed, sequence_number,
            elimination_sort_key,
            coalesce(latest.season_points, 0) + coalesce(adjusted.points, 0) AS points,
            coalesce(latest.season_wins, 0) AS wins,
            coalesce(latest.season_losses, 0) AS losses,
            coalesce(latest.season_ties, 0) AS ties,
            coalesce(latest.season_tiebreak, 0) AS tiebreak,
            coalesce(adjusted.points, 0) AS adjustment_points,
            previous.season_rank AS previous_rank
        FROM unnest(
            CAST(:pool_ids AS uuid[]), CAST(:latest_weeks AS int[]), CAST(:previous_weeks AS int[])
        ) AS pool(id, latest_week, previous_week)
        JOIN entries ON entries.pool_id = pool.id
        {build_week_join("latest", week="pool.latest_week")}
        {build_week_join("previous", week="pool.previous_week")}
        LEFT JOIN (
            SELECT entry_id, sum(points) AS points FROM adjustments
            WHERE pool_id = ANY(:pool_ids) GROUP BY entry_id
        ) adjusted ON adjusted.entry_id = entries.id
    ) totals
"""
MERGE_STANDINGS = build_merge(
    "standings",
    rows_query=SEASON_ROWS,
    keys=["entry_id"],
    columns=[*TOTAL_COLUMNS, "adjustment_points", "previous_rank", "rank"],
)


async def rank_season(session: AsyncSession, *, pools: Sequence[Pool]) -> None:
    if not pools:
        return
    latest_weeks = [max(pool.scored_weeks, default=None) for pool in pools]
    await execute_sql(
        session,
        MERGE_STANDINGS,
        pool_ids=[pool.id for pool in pools],
        latest_weeks=latest_weeks,
        previous_weeks=list(map(find_scored_week_before, pools, latest_weeks)),
    )
