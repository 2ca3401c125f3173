"""What commissioners have done so far: corrections, messages and the notifications they caused."""

from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.kickoffs import CURRENT_WEEK
from dev.seed.members import NAMED_MEMBERS
from dev.seed.pools import derive_entry_id
from dev.seed.season import Season
from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.formats.types import GameStatus
from hashmark.games.models import GameOverride
from hashmark.messages.models import PoolMessage
from hashmark.notifications.models import NotificationKind
from hashmark.notifications.outbox import NotificationDraft, enqueue_notifications
from hashmark.pools.access import PoolAccess
from hashmark.pools.models import Pool
from hashmark.standings.models import Adjustment
from hashmark.users.models import User

MESSAGES = [
    ("Third Floor Picks", timedelta(days=20), "Bye weeks have started, so check the schedule."),
    ("Third Floor Picks", timedelta(days=2), "Halfway there! Bagels in the kitchen on Monday."),
    ("End Zone Club", timedelta(days=1), "Check the injury reports before you call anyone."),
    (
        "Neighborhood Picks",
        timedelta(hours=3),
        "We’re watching the late game at ours. Bring chairs!",
    ),
]


async def build_commissioner_access(session: AsyncSession, pool: Pool, now: datetime) -> PoolAccess:
    return PoolAccess(pool, await session.get_one(User, pool.commissioner_id), now)


async def add_adjustment(session: AsyncSession, *, pool: Pool, season: Season) -> None:
    week = CURRENT_WEEK - 2
    created_at = season.get_game(week=week, index=-1).kickoff + timedelta(hours=14)
    adjustment = Adjustment(
        pool_id=pool.id,
        entry_id=derive_entry_id(pool, NAMED_MEMBERS["lou"]),
        points=1,
        reason="Texted his pick before kickoff",
        week=week,
        created_by_id=pool.commissioner_id,
        created_at=created_at,
    )
    session.add(adjustment)
    record_audit_event(
        session,
        await build_commissioner_access(session, pool, created_at),
        AuditAction.ADJUSTMENT_ADDED,
        subject=adjustment.reason,
        new_value="+1",
        entry_id=adjustment.entry_id,
    )


async def add_result_override(session: AsyncSession, *, pool: Pool, season: Season) -> None:
    """The commissioner entered the current week's first final before the feed did."""
    game = season.get_game(week=CURRENT_WEEK, index=0)
    session.add(
        GameOverride(
            pool_id=pool.id,
            game_id=game.id,
            status=GameStatus.FINAL,
            home_score=game.home_score,
            away_score=game.away_score,
        )
    )
    record_audit_event(
        session,
        await build_commissioner_access(session, pool, game.kickoff + timedelta(hours=3)),
        AuditAction.RESULT_SET,
        subject=f"{game.away_team} @ {game.home_team}",
        old_value="Live",
        new_value=f"Final {game.away_score}–{game.home_score}",
    )


async def add_message(session: AsyncSession, *, pool: Pool, body: str, now: datetime) -> None:
    session.add(
        PoolMessage(pool_id=pool.id, author_id=pool.commissioner_id, body=body, created_at=now)
    )
    draft = NotificationDraft(pool=pool, kind=NotificationKind.MESSAGE, body=body)
    await enqueue_notifications(session, drafts=[draft], now=now)


async def add_activity(session: AsyncSession, *, season: Season, pools: dict[str, Pool]) -> None:
    for pool in pools.values():
        access = await build_commissioner_access(session, pool, pool.created_at)
        record_audit_event(session, access, AuditAction.POOL_CREATED)
    await add_adjustment(session, pool=pools["Third Floor Picks"], season=season)
    await add_result_override(session, pool=pools["Third Floor Picks"], season=season)
    for pool_name, age, body in MESSAGES:
        await add_message(session, pool=pools[pool_name], body=body, now=season.now - age)
