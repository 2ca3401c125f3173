"""Keeps picks, and their locks, when a game is moved, postponed or cancelled."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.games.pool_game import PoolGame
from hashmark.pools.models import LockRule, Pool

# Inserts a snapshot for each candidate that some pick or Box square depends on.
UPSERT_SNAPSHOTS = text("""
    INSERT INTO game_snapshots (pool_id, game_id, week, kickoff, is_locked)
    SELECT pool_id, game_id, week, kickoff, is_locked
    FROM unnest(
        CAST(:pool_ids AS uuid[]), CAST(:game_ids AS uuid[]), CAST(:weeks AS int[]),
        CAST(:kickoffs AS timestamptz[]), CAST(:lock_flags AS bool[]), CAST(:week_flags AS bool[])
    ) AS candidate(pool_id, game_id, week, kickoff, is_locked, affects_whole_week)
    WHERE EXISTS (SELECT FROM box_squares WHERE pool_id = candidate.pool_id)
        OR EXISTS (
            SELECT FROM entries JOIN picks ON picks.entry_id = entries.id
            WHERE entries.pool_id = candidate.pool_id AND picks.week = candidate.week
                AND (affects_whole_week OR picks.game_id = candidate.game_id)
        )
    ON CONFLICT (pool_id, game_id, week) DO UPDATE
    SET kickoff = excluded.kickoff, is_locked = excluded.is_locked
    WHERE NOT game_snapshots.is_locked
""")


class RescheduledGame(NamedTuple):
    """A game, as `pool` sees it just before it is moved, postponed or cancelled."""

    pool: Pool
    game: PoolGame
    is_leaving_week: bool = False

    def is_lock_final(self, now: datetime) -> bool:
        return self.game.has_started and now >= self.game.kickoff

    def affects_whole_week(self, now: datetime) -> bool:
        """Whether a pick on any game of the week requires the snapshot.

        A game that left is listed even if nobody picked it, or the listing would reveal a pick.
        """
        is_week_lock = self.pool.lock_rule is LockRule.WEEK_START and self.is_lock_final(now)
        return is_week_lock or self.is_leaving_week


async def save_snapshots(
    session: AsyncSession, *, games: Sequence[RescheduledGame], now: datetime
) -> None:
    items = [item for item in games if item.is_leaving_week or item.is_lock_final(now)]
    if not items:
        return
    await execute_sql(
        session,
        UPSERT_SNAPSHOTS,
        pool_ids=[item.pool.id for item in items],
        game_ids=[item.game.id for item in items],
        weeks=[item.game.week for item in items],
        kickoffs=[item.game.kickoff for item in items],
        lock_flags=[item.is_lock_final(now) for item in items],
        week_flags=[item.affects_whole_week(now) for item in items],
    )
