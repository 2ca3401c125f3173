"""What commissioners have done lately: messages, a result override and an adjustment."""

from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.kickoffs import CURRENT_WEEK
from dev.seed.members import NAMED_MEMBERS
from dev.seed.pools import derive_entry_id
from dev.seed.season import Season
from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.formats.types import GameStatus
from hashmark.messages.service import post_pool_message
from hashmark.pools.access import EntryAccess, PoolAccess
from hashmark.pools.models import Entry, Pool
from hashmark.results.adjustments import add_adjustment
from hashmark.results.overrides import override_result
from hashmark.results.schemas import AdjustmentCreate, ResultUpdate
from hashmark.users.models import User

MESSAGES = [
    ("Third Floor Picks", timedelta(days=20), "Bye weeks have started, so check the schedule."),
    ("Third Floor Picks", timedelta(days=4), "Halfway there! Bagels in the kitchen on Monday."),
    ("Knockout League", timedelta(days=3), "Only a few of you are left. Choose wisely."),
    ("End Zone Club", timedelta(days=1), "Check the injury reports before you call anyone."),
    ("Neighborhood Picks", timedelta(hours=3), "The late game is on at ours. Bring a chair!"),
]


async def build_commissioner_access(session: AsyncSession, pool: Pool, now: datetime) -> PoolAccess:
    return PoolAccess(pool, await session.get_one(User, pool.commissioner_id), now)


async def override_first_result(session: AsyncSession, *, pool: Pool, season: Season) -> None:
    game = season.get_game(week=CURRENT_WEEK, index=0)
    access = await build_commissioner_access(session, pool, game.kickoff + timedelta(hours=3))
    update = ResultUpdate(
        status=GameStatus.FINAL, home_score=game.home_score, away_score=(game.away_score or 0) + 1
    )
    await override_result(session, access=access, game_id=game.id, update=update)


async def adjust_entry(session: AsyncSession, *, pool: Pool, now: datetime) -> None:
    commissioner = await session.get_one(User, pool.commissioner_id)
    entry = await session.get_one(Entry, derive_entry_id(pool, NAMED_MEMBERS["lou"]))
    request = AdjustmentCreate(points=1, reason="Texted his pick before kickoff")
    await add_adjustment(
        session, access=EntryAccess(pool, commissioner, now, entry), request=request
    )


async def add_activity(session: AsyncSession, *, season: Season, pools: dict[str, Pool]) -> None:
    for pool in pools.values():
        access = await build_commissioner_access(session, pool, pool.created_at)
        record_audit_event(session, access, AuditAction.POOL_CREATED)
    for pool_name, age, body in MESSAGES:
        access = await build_commissioner_access(session, pools[pool_name], season.now - age)
        await post_pool_message(session, access=access, body=body)
    office_pool = pools["Third Floor Picks"]
    await override_first_result(session, pool=office_pool, season=season)
    await adjust_entry(session, pool=office_pool, now=season.now - timedelta(minutes=10))
