"""What a change of line means for a pool: a frozen line, or a notification."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.games.models import GameOverride
from hashmark.games.pool_game import PoolGame
from hashmark.games.pool_schedule import PoolWeek
from hashmark.leagues.models import Game
from hashmark.notifications.models import NotificationKind
from hashmark.notifications.outbox import NotificationDraft, enqueue_notifications
from hashmark.pools.models import Pool

FEED_LINE_CUTOFF = timedelta(hours=48)

SELECT_PICK_HOLDERS = text("""
    SELECT picks.pool_id, game_id, array_agg(DISTINCT user_id)
    FROM picks JOIN entries ON entries.id = entry_id
    WHERE game_id = ANY(:game_ids) AND picks.pool_id = ANY(:pool_ids)
        AND user_id IS NOT NULL AND NOT is_removed
    GROUP BY picks.pool_id, game_id
""")


class LineChange(NamedTuple):
    pool: Pool
    game: PoolGame
    """The game before the change."""
    new_line: float


def can_feed_change_line(game: Game, week: PoolWeek, now: datetime) -> bool:
    if game.home_line is None:
        return now < game.kickoff
    return now < week.first_kickoff - FEED_LINE_CUTOFF


def format_line(game: PoolGame, home_line: float) -> str:
    if home_line == 0:
        return "even"
    return f"{game.home_team if home_line < 0 else game.away_team} by {abs(home_line):g}"


async def notify_pick_holders(
    session: AsyncSession, *, changes: Sequence[LineChange], now: datetime
) -> None:
    """Send each member one notification per pool and week, however many of their lines moved."""
    changes_by_key = {
        (change.pool.id, change.game.id): change
        for change in changes
        if change.pool.rules.uses_spread(change.pool) and change.new_line != change.game.home_line
    }
    if not changes_by_key:
        return
    rows = await execute_sql(
        session,
        SELECT_PICK_HOLDERS,
        pool_ids=list({pool_id for pool_id, _ in changes_by_key}),
        game_ids=list({game_id for _, game_id in changes_by_key}),
    )
    member_changes: dict[tuple[UUID, int, UUID], list[LineChange]] = defaultdict(list)
    for pool_id, game_id, user_ids in rows:
        if change := changes_by_key.get((pool_id, game_id)):
            for user_id in user_ids:
                member_changes[pool_id, change.game.week, user_id].append(change)
    drafts = [
        NotificationDraft(
            pool=items[0].pool,
            kind=NotificationKind.SPREAD_CHANGE,
            body=describe_changes(items),
            user_ids=[user_id],
            week=week,
        )
        for (_, week, user_id), items in member_changes.items()
    ]
    await enqueue_notifications(session, drafts=drafts, now=now)


def describe_changes(changes: Sequence[LineChange]) -> str:
    if len(changes) > 1:
        return f"The spread changed in {len(changes)} games that you picked."
    _, game, new_line = changes[0]
    return (
        f"The spread in {game.label} is now {format_line(game, new_line)} "
        f"(it was {format_line(game, game.home_line)}). You have a pick on this game."
    )


async def apply_feed_line_changes(
    session: AsyncSession, *, changes: Sequence[LineChange], now: datetime
) -> None:
    """Call before the games change. A pool whose picks have locked keeps the line it had."""
    followed_changes = [change for change in changes if change.game.source.follows_feed_line]
    frozen_rows = [
        {"pool_id": pool.id, "game_id": game.id, "frozen_line": game.home_line}
        for pool, game, _ in followed_changes
        if game.is_locked
    ]
    if frozen_rows:
        statement = insert(GameOverride)
        upsert = statement.on_conflict_do_update(
            index_elements=[col(GameOverride.pool_id), col(GameOverride.game_id)],
            set_={"frozen_line": statement.excluded.frozen_line},
        )
        await session.exec(upsert, params=frozen_rows)
    open_changes = [change for change in followed_changes if not change.game.is_locked]
    await notify_pick_holders(session, changes=open_changes, now=now)
