"""How the points came about: weekly winners, an entry's weeks, and adjustments."""

from sqlalchemy import ColumnElement, text
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.pools.access import EntryAccess
from hashmark.pools.models import Entry, Pool
from hashmark.standings.models import Adjustment, WeekTotal
from hashmark.standings.schemas import (
    AdjustmentPublic,
    EntryBreakdownPublic,
    WeekTotalPublic,
    WeekWinnersPublic,
    WinnerPublic,
)
from hashmark.standings.tables import load_standing

SELECT_WEEK_WINNERS = text("""
    SELECT week, max(points) AS points, count(*) AS winner_count,
        (array_agg(entry_id ORDER BY rank))[1:5] AS entry_ids,
        (array_agg(name ORDER BY rank))[1:5] AS entry_names
    FROM week_totals JOIN entries ON entries.id = entry_id
    WHERE week_totals.pool_id = :pool_id AND is_week_winner AND NOT is_removed
    GROUP BY week ORDER BY week DESC
""")


async def list_week_winners(session: AsyncSession, *, pool: Pool) -> list[WeekWinnersPublic]:
    return [
        WeekWinnersPublic(
            week=row.week,
            points=row.points,
            winners=[
                WinnerPublic(entry_id=entry_id, entry_name=name)
                for entry_id, name in zip(row.entry_ids, row.entry_names, strict=True)
            ],
            winner_count=row.winner_count,
        )
        for row in await execute_sql(session, SELECT_WEEK_WINNERS, pool_id=pool.id)
    ]


def build_adjustment_public(adjustment: Adjustment, entry_name: str) -> AdjustmentPublic:
    return AdjustmentPublic.model_validate({**adjustment.model_dump(), "entry_name": entry_name})


async def list_adjustments(
    session: AsyncSession, *, condition: ColumnElement[bool]
) -> list[AdjustmentPublic]:
    statement = (
        select(Adjustment, Entry.name)
        .join(Entry)
        .where(condition, ~col(Entry.is_removed))
        .order_by(col(Adjustment.created_at).desc())
    )
    return [build_adjustment_public(*row) for row in await session.exec(statement)]


async def load_entry_breakdown(
    session: AsyncSession, *, access: EntryAccess
) -> EntryBreakdownPublic:
    entry = access.entry
    week_totals = await session.exec(
        select(WeekTotal).where(WeekTotal.entry_id == entry.id).order_by(col(WeekTotal.week))
    )
    return EntryBreakdownPublic(
        standing=await load_standing(session, access=access, entry=entry),
        weeks=[WeekTotalPublic.model_validate(total) for total in week_totals],
        adjustments=await list_adjustments(session, condition=col(Adjustment.entry_id) == entry.id),
    )
