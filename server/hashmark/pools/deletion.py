from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.leagues.models import Schedule
from hashmark.pools.models import Pool


async def delete_pool(session: AsyncSession, *, pool: Pool) -> None:
    """Delete a locked pool, everything in it, and its schedule if that is private."""
    await session.delete(pool)
    await session.flush()
    await session.exec(
        delete(Schedule).where(
            col(Schedule.id) == pool.schedule_id, col(Schedule.league_id).is_(None)
        )
    )
