"""Everyone's picks for a week, as far as the caller may see them."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.core.dependencies import Pagination
from hashmark.field.schemas import (
    FieldCellPublic,
    FieldPage,
    FieldRowPublic,
    PickDistributionPublic,
)
from hashmark.games.pool_schedule import PoolWeek
from hashmark.picks.models import PickSet
from hashmark.picks.saving import get_prediction_game
from hashmark.picks.schemas import PickPublic
from hashmark.picks.visibility import can_view_picks
from hashmark.pools.access import PoolAccess
from hashmark.standings.schemas import StandingPublic
from hashmark.standings.tables import load_standings_page

SELECT_PICKS = text("""
    SELECT entry_id, game_id, team, confidence, margin, player_name, source, points, outcome
    FROM picks WHERE entry_id = ANY(:entry_ids) AND week = :week ORDER BY id
""")
COUNT_PICKS = text("""
    SELECT game_id, team, count(*) FROM picks
    WHERE game_id = ANY(:game_ids) AND pool_id = :pool_id AND week = :week
        AND entry_id NOT IN (SELECT id FROM entries WHERE pool_id = :pool_id AND is_removed)
    GROUP BY game_id, team
""")


def list_visible_game_ids(access: PoolAccess, week: PoolWeek, *, is_own_entry: bool) -> set[UUID]:
    return {
        game.id for game in week.games if can_view_picks(access, game, is_own_entry=is_own_entry)
    }


async def load_predictions(
    session: AsyncSession, *, entry_ids: Sequence[UUID], week: PoolWeek
) -> dict[UUID, int | None]:
    statement = select(PickSet.entry_id, PickSet.total_points_prediction).where(
        col(PickSet.entry_id).in_(entry_ids), PickSet.week == week.number
    )
    return dict((await session.exec(statement)).all())


async def load_field_rows(
    session: AsyncSession,
    *,
    access: PoolAccess,
    week: PoolWeek,
    standings: Sequence[StandingPublic],
) -> list[FieldRowPublic]:
    entry_ids = [standing.entry_id for standing in standings]
    picks: dict[tuple[UUID, UUID], list[PickPublic]] = defaultdict(list)
    week_points: dict[UUID, float] = defaultdict(float)
    for row in await execute_sql(session, SELECT_PICKS, entry_ids=entry_ids, week=week.number):
        picks[row.entry_id, row.game_id].append(PickPublic.model_validate(row._asdict()))
        week_points[row.entry_id] += row.points or 0

    prediction_game = get_prediction_game(access.pool, week)
    predictions = (
        await load_predictions(session, entry_ids=entry_ids, week=week) if prediction_game else {}
    )
    visible_game_ids = {
        is_mine: list_visible_game_ids(access, week, is_own_entry=is_mine)
        for is_mine in (True, False)
    }

    def build_row(standing: StandingPublic) -> FieldRowPublic:
        entry_id, game_ids = standing.entry_id, visible_game_ids[standing.is_mine]
        is_prediction_hidden = prediction_game is not None and prediction_game.id not in game_ids
        return FieldRowPublic(
            entry_id=entry_id,
            entry_name=standing.entry_name,
            is_mine=standing.is_mine,
            rank=standing.rank,
            eliminated=standing.eliminated,
            eliminated_week=standing.eliminated_week,
            week_points=week_points[entry_id],
            cells=[
                FieldCellPublic(
                    game_id=game.id,
                    is_hidden=game.id not in game_ids,
                    picks=picks[entry_id, game.id] if game.id in game_ids else [],
                )
                for game in week.games
            ],
            is_prediction_hidden=is_prediction_hidden,
            total_points_prediction=None if is_prediction_hidden else predictions.get(entry_id),
        )

    return [build_row(standing) for standing in standings]


async def load_field_page(
    session: AsyncSession, *, access: PoolAccess, week: PoolWeek, pagination: Pagination
) -> FieldPage:
    page = await load_standings_page(session, access=access, week=None, pagination=pagination)
    rows = await load_field_rows(
        session, access=access, week=week, standings=[*page.items, *page.my_items]
    )
    prediction_game = get_prediction_game(access.pool, week)
    return FieldPage(
        items=rows[: len(page.items)],
        total_count=page.total_count,
        week=week.number,
        my_items=rows[len(page.items) :],
        prediction_game_id=prediction_game.id if prediction_game else None,
    )


async def list_pick_distributions(
    session: AsyncSession, *, access: PoolAccess, week: PoolWeek
) -> list[PickDistributionPublic]:
    """Count the picks on each game where the caller may see every entry's."""
    game_ids = list_visible_game_ids(access, week, is_own_entry=False)
    rows = await execute_sql(
        session, COUNT_PICKS, game_ids=list(game_ids), pool_id=access.pool.id, week=week.number
    )
    counts = Counter({(game_id, team): count for game_id, team, count in rows})
    return [
        PickDistributionPublic(
            game_id=game.id,
            home_count=counts[game.id, game.home_team],
            away_count=counts[game.id, game.away_team],
        )
        for game in week.games
        if game.id in game_ids
    ]
