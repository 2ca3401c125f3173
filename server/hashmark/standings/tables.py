"""Reads the season table and the week tables."""

from sqlalchemy import TextClause, text
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.core.dependencies import Pagination
from hashmark.pools.access import PoolAccess, build_entry_not_found_error
from hashmark.pools.models import Entry, Pool
from hashmark.standings.schemas import StandingPublic, StandingsPage

SEASON_ROWS = """
    SELECT *, false AS is_week_winner, CAST(NULL AS int) AS prediction_error
    FROM standings WHERE pool_id = :pool_id
"""
WEEK_ROWS = """
    SELECT *, NULL AS previous_rank, 0 AS adjustment_points
    FROM week_totals WHERE pool_id = :pool_id AND week = :week
"""
UNSCORED_WEEK_ROWS = """
    SELECT id AS entry_id, 0 AS points, 0 AS wins, 0 AS losses, 0 AS ties, 0 AS tiebreak,
        row_number() OVER (ORDER BY elimination_sort_key DESC NULLS FIRST, sequence_number) AS rank,
        NULL AS previous_rank, 0 AS adjustment_points,
        false AS is_week_winner, CAST(NULL AS int) AS prediction_error
    FROM entries WHERE pool_id = :pool_id AND NOT is_removed
"""

IS_ON_PAGE = "rank > :offset AND rank <= :offset + :limit"
IS_MINE = "user_id = :user_id AND entries.pool_id = :pool_id"


def build_table_query(rows_query: str, *conditions: str) -> TextClause:
    """Select the rows that meet any condition; a UNION lets each use its own index."""
    selects = (
        f"""
        SELECT entry_id, name AS entry_name, user_id IS NOT DISTINCT FROM :user_id AS is_mine,
            eliminated_week IS NOT NULL AS eliminated, eliminated_week, is_sole_survivor,
            rank, points, wins, losses, ties, tiebreak, previous_rank, adjustment_points,
            is_week_winner, prediction_error
        FROM ({rows_query}) totals JOIN entries ON entries.id = entry_id
        WHERE NOT is_removed AND {condition}
        """
        for condition in conditions
    )
    return text(f"{' UNION '.join(selects)} ORDER BY rank")


def build_page_query(rows_query: str) -> TextClause:
    return build_table_query(rows_query, IS_ON_PAGE, IS_MINE)


PAGE_QUERIES = {
    rows: build_page_query(rows) for rows in (SEASON_ROWS, WEEK_ROWS, UNSCORED_WEEK_ROWS)
}
SELECT_SEASON_ROW = build_table_query(SEASON_ROWS, "entry_id = :entry_id")


def get_rows_query(pool: Pool, week: int | None) -> str:
    if week is None:
        return SEASON_ROWS
    return WEEK_ROWS if week in pool.scored_weeks else UNSCORED_WEEK_ROWS


async def select_rows(
    session: AsyncSession, statement: TextClause, access: PoolAccess, **parameters: object
) -> list[StandingPublic]:
    rows = await execute_sql(
        session, statement, pool_id=access.pool.id, user_id=access.user.id, **parameters
    )
    return [StandingPublic.model_validate(row._asdict()) for row in rows]


async def load_page(
    session: AsyncSession,
    statement: TextClause,
    *,
    access: PoolAccess,
    pagination: Pagination,
    **parameters: object,
) -> StandingsPage:
    rows = await select_rows(session, statement, access, **vars(pagination), **parameters)
    return StandingsPage(
        items=[row for row in rows if 0 < row.rank - pagination.offset <= pagination.limit],
        total_count=access.pool.entry_count,
        my_items=[row for row in rows if row.is_mine],
        scored_weeks=access.pool.scored_weeks,
    )


async def load_standings_page(
    session: AsyncSession, *, access: PoolAccess, week: int | None, pagination: Pagination
) -> StandingsPage:
    statement = PAGE_QUERIES[get_rows_query(access.pool, week)]
    return await load_page(session, statement, access=access, pagination=pagination, week=week)


async def load_standing(
    session: AsyncSession, *, access: PoolAccess, entry: Entry
) -> StandingPublic:
    rows = await select_rows(session, SELECT_SEASON_ROW, access, entry_id=entry.id)
    if not rows:
        # A read takes no lock, so the entry can be removed after the access check.
        raise build_entry_not_found_error(entry.id)
    return rows[0]
