"""Ranks the stored totals plus the assumed games' points. Nothing is written."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import TextClause, text
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.core.dependencies import Pagination
from hashmark.formats.types import PickScore, Selection
from hashmark.games.pool_game import PoolGame
from hashmark.picks.visibility import can_view_picks
from hashmark.pools.access import PoolAccess
from hashmark.projections.schemas import ProjectionPage
from hashmark.standings import tables
from hashmark.standings.ranking_sql import TOTAL_COLUMNS, WEEK_ORDER, build_score_sums

SELECT_PICK_GROUPS = text("""
    SELECT game_id, week, team, confidence, margin, player_name,
        user_id IS NOT DISTINCT FROM :user_id AS is_mine, array_agg(entry_id) AS entry_ids
    FROM picks JOIN entries ON entries.id = entry_id
    WHERE game_id = ANY(:game_ids) AND picks.pool_id = :pool_id
        AND (eliminated_week IS NULL OR week <= eliminated_week)
    GROUP BY game_id, week, team, confidence, margin, player_name, is_mine
""")
ASSUMED_SUMS = build_score_sums("""
    SELECT * FROM unnest(
        CAST(:entry_ids AS uuid[]), CAST(:points AS float[]),
        CAST(:outcome AS text[]), CAST(:tiebreak AS float[])
    ) AS score(entry_id, points, outcome, tiebreak)
""")


def build_projection_query(official_rows: str) -> TextClause:
    totals = ", ".join(
        f"official.{name} + coalesce(assumed.{name}, 0) AS {name}" for name in TOTAL_COLUMNS
    )
    rows = f"""
        SELECT entry_id, {", ".join(TOTAL_COLUMNS)}, previous_rank, adjustment_points,
            prediction_error, false AS is_week_winner,
            row_number() OVER ({WEEK_ORDER}, sequence_number) AS rank
        FROM (
            SELECT entry_id, entries.pool_id, is_removed, sequence_number, elimination_sort_key,
                {totals}, official.rank AS previous_rank, adjustment_points, prediction_error
            FROM ({official_rows}) official
            JOIN entries ON entries.id = entry_id
            LEFT JOIN ({ASSUMED_SUMS}) assumed USING (entry_id)
        ) projected
    """
    return tables.build_page_query(rows)


PROJECTION_QUERIES = {rows: build_projection_query(rows) for rows in tables.PAGE_QUERIES}


def require_projections(access: PoolAccess) -> None:
    access.require_option(access.pool.has_projections, name="hasProjections", label="Projections")


async def score_visible_picks(
    session: AsyncSession, *, access: PoolAccess, games: Sequence[PoolGame]
) -> list[tuple[UUID, PickScore]]:
    pool = access.pool
    games_by_slot = {(game.id, game.week): game for game in games}
    groups = await execute_sql(
        session,
        SELECT_PICK_GROUPS,
        pool_id=pool.id,
        user_id=access.user.id,
        game_ids=[game.id for game in games],
    )
    scores = []
    for row in groups:
        game = games_by_slot.get((row.game_id, row.week))
        if game and can_view_picks(access, game, is_own_entry=row.is_mine):
            pick = Selection(row.game_id, row.team, row.confidence, row.margin, row.player_name)
            score = pool.rules.score_pick(pick, game, pool)
            scores += [(entry_id, score) for entry_id in row.entry_ids]
    return scores


async def project_standings(
    session: AsyncSession,
    *,
    access: PoolAccess,
    week: int | None,
    assumed_games: Sequence[PoolGame],
    pagination: Pagination,
) -> ProjectionPage:
    scores = await score_visible_picks(session, access=access, games=assumed_games)
    page = await tables.load_page(
        session,
        PROJECTION_QUERIES[tables.get_rows_query(access.pool, week)],
        access=access,
        pagination=pagination,
        week=week,
        entry_ids=[entry_id for entry_id, _ in scores],
        points=[score.points for _, score in scores],
        outcome=[score.outcome for _, score in scores],
        tiebreak=[score.tiebreak for _, score in scores],
    )
    has_hidden_picks = not all(
        can_view_picks(access, game, is_own_entry=False) for game in assumed_games
    )
    return ProjectionPage(**vars(page), has_hidden_picks=has_hidden_picks)
