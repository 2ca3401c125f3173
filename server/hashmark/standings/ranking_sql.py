"""The SQL that the week tables, the season table and projections share.

Removed entries keep their rows, ranked among themselves, so restoring one grades no picks.
"""

from collections.abc import Sequence

from sqlalchemy import TextClause, text

TOTAL_COLUMNS = ["points", "wins", "losses", "ties", "tiebreak"]


def build_order(*, points: str, tiebreak: str) -> str:
    """Return the window, less the last tiebreak, that every table is ranked by.

    `new_entries.py` places an entry without points in this order, and must change with it.
    """
    return f"""
        PARTITION BY pool_id, is_removed
        ORDER BY elimination_sort_key DESC NULLS FIRST, {points} DESC, {tiebreak}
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


def build_week_join(alias: str, *, week: str) -> str:
    """Join each entry's row of one week. Without the LIMIT, the planner reads all of its weeks."""
    return f"""
        LEFT JOIN LATERAL (
            SELECT * FROM week_totals WHERE entry_id = entries.id AND week = {week} LIMIT 1
        ) {alias} ON true
    """


def join_columns(columns: Sequence[str], *, table: str) -> str:
    return ", ".join(f"{table}.{column}" for column in columns)


def build_merge(
    table: str, *, rows_query: str, keys: Sequence[str], columns: Sequence[str]
) -> TextClause:
    """Insert the rows that `table` lacks, and rewrite only those whose `columns` changed."""
    all_columns = ["pool_id", *keys, *columns]
    new_values = join_columns(columns, table="new")
    return text(f"""
        MERGE INTO {table} USING ({rows_query}) new
        ON ({join_columns(keys, table=table)}) = ({join_columns(keys, table="new")})
        WHEN MATCHED AND ({join_columns(columns, table=table)}) IS DISTINCT FROM ({new_values})
            THEN UPDATE SET ({", ".join(columns)}) = ({new_values})
        WHEN NOT MATCHED THEN INSERT ({", ".join(all_columns)})
            VALUES ({join_columns(all_columns, table="new")})
    """)
