"""Decides what deleting an account does to each pool. The preview and the deletion share it."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.box.state import load_box_states
from hashmark.core.database import execute_sql
from hashmark.games.service import load_pool_schedules
from hashmark.pools.models import Entry, Membership, MembershipStatus, Pool
from hashmark.users.models import User

SELECT_POOLS_WITH_PICKS = text("""
    SELECT DISTINCT pool_id
    FROM unnest(CAST(:pool_ids AS uuid[]), CAST(:game_ids AS uuid[])) AS game(pool_id, game_id)
    WHERE EXISTS (SELECT FROM picks WHERE game_id = game.game_id AND pool_id = game.pool_id)
""")


@dataclass
class DeletionPlan:
    pools_to_reassign: list[Pool] = field(default_factory=list)
    pools_to_delete: list[Pool] = field(default_factory=list)
    pools_with_entries_removed: list[Pool] = field(default_factory=list)
    pools_with_entries_anonymized: list[Pool] = field(default_factory=list)


async def list_user_pools(
    session: AsyncSession, *, user: User, statuses: Sequence[MembershipStatus]
) -> Sequence[Pool]:
    statement = (
        select(Pool)
        .join(Membership)
        .where(Membership.user_id == user.id, col(Membership.status).in_(statuses))
    )
    return (await session.exec(statement)).all()


async def find_pools_with_locked_picks(
    session: AsyncSession, *, pools: Sequence[Pool], now: datetime
) -> set[UUID]:
    """Return pool ids. In a Box pool, the claims on a locked grid are the locked picks."""
    schedules = await load_pool_schedules(session, pools=pools, now=now)
    boxes = await load_box_states(session, pools=pools, schedules=schedules)
    locked_games = [
        (pool_id, game.id)
        for pool_id, schedule in schedules.items()
        for week in schedule.weeks
        for game in week.games
        if game.is_locked
    ]
    result = await execute_sql(
        session,
        SELECT_POOLS_WITH_PICKS,
        pool_ids=[pool_id for pool_id, _ in locked_games],
        game_ids=[game_id for _, game_id in locked_games],
    )
    box_pool_ids = {pool_id for pool_id, box in boxes.items() if box.is_locked and box.claims}
    return box_pool_ids.union(result.scalars())


async def build_deletion_plan(
    session: AsyncSession, *, user: User, pools: Sequence[Pool], now: datetime
) -> DeletionPlan:
    entry_pool_ids = set(await session.exec(select(Entry.pool_id).where(Entry.user_id == user.id)))
    locked_pool_ids = await find_pools_with_locked_picks(session, pools=pools, now=now)
    plan = DeletionPlan()
    for pool in sorted(pools, key=lambda pool: pool.name.casefold()):
        if pool.commissioner_id == user.id:
            has_other_members = pool.member_count > 1
            (plan.pools_to_reassign if has_other_members else plan.pools_to_delete).append(pool)
        elif pool.id in entry_pool_ids and pool.id in locked_pool_ids:
            plan.pools_with_entries_anonymized.append(pool)
        elif pool.id in entry_pool_ids:
            plan.pools_with_entries_removed.append(pool)
    return plan
