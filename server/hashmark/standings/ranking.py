"""Adds scored picks up and ranks the entries, for many pools in one statement.

Removed entries keep their rows, ranked among themselves, so restoring one needs no rescoring.
"""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import TextClause, text
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.pools.models import Pool

TOTAL_COLUMNS = ["points", "wins", "losses", "ties", "tiebreak"]
WEEK_COLUMNS = [
    *TOTAL_COLUMNS,
    "prediction_error",
    *(f"season_{column}" for column in TOTAL_COLUMNS),
    "rank",
    "is_week_winner",
    "season_rank",
]
STANDING_COLUMNS = [*TOTAL_COLUMNS, "adjustment_points", "previous_rank", "rank"]


def build_order(*, points: str, tiebreak: str) -> str:
    """Return the window, less the last tiebreak, that every table is ranked by."""
    return f"""
        PARTITION BY pool_id, is_removed
        ORDER BY elimination_sort_key DESC NULLS FIRST, {points} DESC, {tiebreak}
    """


def build_update_clause(table: str, columns: Sequence[str]) -> str:
    """Return the ON CONFLICT action that rewrites only the rows that changed."""
    old_values = ", ".join(f"{table}.{column}" for column in columns)
    new_values = ", ".join(f"excluded.{column}" for column in columns)
    return f"""
        DO UPDATE SET ({", ".join(columns)}) = ({new_values})
        WHERE ({old_values}) IS DISTINCT FROM ({new_values})
    """


def build_week_join(alias: str, *, week: str) -> str:
    """Join each entry's row of one week. Without the LIMIT, the planner reads all of its weeks."""
    return f"""
        LEFT JOIN LATERAL (
            SELECT * FROM week_totals WHERE entry_id = entries.id AND week = {week} LIMIT 1
        ) {alias} ON true
    """


WEEK_ORDER = build_order(points="points", tiebreak="tiebreak, prediction_error NULLS LAST")
HISTORY_ORDER = build_order(points="season_points + adjustment_points", tiebreak="season_tiebreak")
SEASON_ORDER = build_order(points="points", tiebreak="tiebreak")


def build_score_sums(scores_query: str) -> str:
    return f"""
        SELECT entry_id, sum(points) AS points, sum(tiebreak) AS tiebreak,
            count(*) FILTER (WHERE outcome = 'win') AS wins,
            count(*) FILTER (WHERE outcome = 'loss') AS losses,
            count(*) FILTER (WHERE outcome = 'tie') AS ties
        FROM ({scores_query}) scores GROUP BY entry_id
    """


SUM_OF_PICKS = build_score_sums("""
    SELECT entry_id, points, outcome, tiebreak FROM picks
    WHERE game_id = ANY(:game_ids) AND pool_id = ANY(:pool_ids) AND week = :week
    UNION ALL
    SELECT unnest(CAST(:quarter_winner_ids AS uuid[])), 1, 'win', 0
""")
STORED_SUMS = "SELECT * FROM week_totals WHERE pool_id = ANY(:pool_ids) AND week = :week"


def build_week_upsert(sums_query: str) -> TextClause:
    week_values = ", ".join(f"coalesce(sums.{name}, 0) AS {name}" for name in TOTAL_COLUMNS)
    season_values = ", ".join(
        f"coalesce(previous.season_{name}, 0) + coalesce(sums.{name}, 0) AS season_{name}"
        for name in TOTAL_COLUMNS
    )
    return text(f"""
        INSERT INTO week_totals (pool_id, entry_id, week, {", ".join(WEEK_COLUMNS)})
        SELECT pool_id, entry_id, :week, {", ".join(WEEK_COLUMNS[:-3])},
            row_number() OVER ({WEEK_ORDER}, sequence_number),
            is_complete AND points > 0 AND rank() OVER ({WEEK_ORDER}) = 1,
            row_number() OVER ({HISTORY_ORDER}, sequence_number)
        FROM (
            SELECT entries.pool_id, entries.id AS entry_id, is_removed, sequence_number,
                CASE WHEN eliminated_week <= :week THEN elimination_sort_key END
                    AS elimination_sort_key,
                is_complete, {week_values}, {season_values},
                coalesce(adjusted.points, 0) AS adjustment_points,
                CASE WHEN total_points IS NOT NULL THEN (
                    SELECT abs(total_points_prediction - total_points) FROM pick_sets
                    WHERE entry_id = entries.id AND week = :week
                ) END AS prediction_error
            FROM unnest(
                CAST(:pool_ids AS uuid[]), CAST(:previous_weeks AS int[]),
                CAST(:completion_flags AS bool[]), CAST(:total_points AS int[])
            ) AS pool(id, previous_week, is_complete, total_points)
            JOIN entries ON entries.pool_id = pool.id
            LEFT JOIN ({sums_query}) sums ON sums.entry_id = entries.id
            {build_week_join("previous", week="pool.previous_week")}
            LEFT JOIN (
                SELECT entry_id, sum(points) AS points FROM adjustments
                WHERE pool_id = ANY(:pool_ids) AND week <= :week GROUP BY entry_id
            ) adjusted ON adjusted.entry_id = entries.id
        ) totals
        ON CONFLICT (entry_id, week) {build_update_clause("week_totals", WEEK_COLUMNS)}
    """)


UPSERT_WEEK_FROM_PICKS = build_week_upsert(SUM_OF_PICKS)
UPSERT_WEEK_FROM_STORED_SUMS = build_week_upsert(STORED_SUMS)

UPSERT_STANDINGS = text(f"""
    INSERT INTO standings (pool_id, entry_id, {", ".join(STANDING_COLUMNS)})
    SELECT pool_id, entry_id, {", ".join(STANDING_COLUMNS[:-1])},
        row_number() OVER ({SEASON_ORDER}, sequence_number)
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
    ON CONFLICT (entry_id) {build_update_clause("standings", STANDING_COLUMNS)}
""")


class RankedWeek(NamedTuple):
    """What ranking needs to know of one week in one pool."""

    pool: Pool
    game_ids: list[UUID]
    is_complete: bool
    total_points: int | None
    """The figure that the weekly tiebreak predicts, once it is final."""
    quarter_winner_ids: list[UUID]
    """Box: one entry id for each quarter won."""


def find_scored_week_before(pool: Pool, week: int | None) -> int | None:
    earlier_weeks = (item for item in pool.scored_weeks if week is not None and item < week)
    return max(earlier_weeks, default=None)


async def rank_week(
    session: AsyncSession, *, week: int, items: Sequence[RankedWeek], should_sum_picks: bool
) -> None:
    """Write the week's rows. Each pool's earlier weeks must be up to date."""
    if not items:
        return
    await execute_sql(
        session,
        UPSERT_WEEK_FROM_PICKS if should_sum_picks else UPSERT_WEEK_FROM_STORED_SUMS,
        week=week,
        pool_ids=[item.pool.id for item in items],
        previous_weeks=[find_scored_week_before(item.pool, week) for item in items],
        completion_flags=[item.is_complete for item in items],
        total_points=[item.total_points for item in items],
        game_ids=list({game_id for item in items for game_id in item.game_ids}),
        quarter_winner_ids=[entry_id for item in items for entry_id in item.quarter_winner_ids],
    )


async def rank_season(session: AsyncSession, *, pools: Sequence[Pool]) -> None:
    if not pools:
        return
    latest_weeks = [max(pool.scored_weeks, default=None) for pool in pools]
    await execute_sql(
        session,
        UPSERT_STANDINGS,
        pool_ids=[pool.id for pool in pools],
        latest_weeks=latest_weeks,
        previous_weeks=list(map(find_scored_week_before, pools, latest_weeks)),
    )
