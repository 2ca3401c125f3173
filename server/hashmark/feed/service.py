"""Imports into a shared league, for the /feed routes and the command line."""

from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.clock import Clock
from hashmark.feed.schemas import ImportReport
from hashmark.feed.sources import Importer, ImportSource
from hashmark.leagues.models import Schedule
from hashmark.leagues.service import get_league_schedule


async def lock_league_schedule(session: AsyncSession, *, league_id: str, season: str) -> Schedule:
    """Return the league season, created if new, once no other import is changing it."""
    statement = insert(Schedule).values(id=uuid4(), league_id=league_id.lower(), season=season)
    await session.exec(statement.on_conflict_do_nothing())
    schedule = await get_league_schedule(session, league_id=league_id, season=season)
    await session.refresh(schedule, with_for_update={"key_share": True})
    return schedule


async def import_league_file(
    session: AsyncSession,
    *,
    importer: Importer,
    league_id: str,
    season: str,
    source: ImportSource,
    clock: Clock,
) -> ImportReport:
    schedule = await lock_league_schedule(session, league_id=league_id, season=season)
    return await importer(session, schedule=schedule, source=source, now=clock.get_time())
