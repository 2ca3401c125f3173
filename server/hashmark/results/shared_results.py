"""One result for all of a commissioner's pools that play a game."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.dependencies import Runtime
from hashmark.formats.types import GameResult
from hashmark.games.pool_game import PoolGame
from hashmark.games.service import load_pool_schedules
from hashmark.pools.access import PoolAccess
from hashmark.pools.dependencies import get_member_read_access
from hashmark.pools.locking import lock_pools
from hashmark.pools.models import Pool
from hashmark.results.overrides import (
    build_result,
    get_override_result,
    replace_override,
    require_possible_result,
)
from hashmark.results.schemas import PoolReferencePublic, ResultUpdate, SharedResultPublic
from hashmark.standings.scoring import score_pools


async def list_other_pools(session: AsyncSession, *, access: PoolAccess) -> Sequence[Pool]:
    """Return the other pools that the caller runs on this pool's schedule."""
    statement = select(Pool).where(
        Pool.schedule_id == access.pool.schedule_id,
        Pool.commissioner_id == access.user.id,
        Pool.id != access.pool.id,
    )
    return (await session.exec(statement.order_by(col(Pool.name), col(Pool.id)))).all()


def merge_entered_parts(result: GameResult, pool: Pool, game: PoolGame) -> GameResult:
    """Keep the quarter scores and scorers entered in `pool` where `result` omits them.

    Otherwise a bare final from a Pick'em pool would erase a Box pool's quarter winners.
    """
    entered = get_override_result(game.source)
    if entered is None:
        return result
    if result.quarter_scores is None:
        result = replace(result, quarter_scores=entered.quarter_scores)
    if result.touchdown_scorers is None:
        result = replace(result, touchdown_scorers=entered.touchdown_scorers)
    require_possible_result(
        result, message_prefix=f"This doesn't fit the quarter scores in {pool.name}. "
    )
    return result


async def share_result(
    session: AsyncSession,
    *,
    access: PoolAccess,
    game_id: UUID,
    update: ResultUpdate | None,
    runtime: Runtime,
) -> SharedResultPublic:
    """Override, or with None clear, a result in every pool or none. The caller holds no lock."""
    other_pools = await list_other_pools(session, access=access)
    # One call takes the locks in one order, so requests from different pools cannot deadlock.
    locked_pools = await lock_pools(
        session, pool_ids=[pool.id for pool in (access.pool, *other_pools)]
    )
    # A pool may have been deleted or handed over during the wait.
    access = await get_member_read_access(access.pool.id, session, access.user, runtime)
    access.require_commissioner()
    pools = [pool for pool in locked_pools if pool.commissioner_id == access.user.id]

    schedules = await load_pool_schedules(session, pools=pools, now=access.now)
    own_game = schedules[access.pool.id].get_game(game_id)
    result = build_result(update, own_game) if update else None

    changed_pools = []
    for pool in sorted(pools, key=lambda pool: pool.name):
        game = schedules[pool.id].find_scheduled_game(own_game.source.game)
        if game is None:
            continue
        is_other_pool = pool.id != access.pool.id
        pool_result = (
            merge_entered_parts(result, pool, game) if result and is_other_pool else result
        )
        pool_access = replace(access, pool=pool)
        if await replace_override(session, access=pool_access, game=game, result=pool_result):
            changed_pools.append(pool)
    if changed_pools:
        await score_pools(session, pools=changed_pools, game_ids=[game_id], now=access.now)
    return SharedResultPublic(
        changed_pools=[PoolReferencePublic.model_validate(pool) for pool in changed_pools]
    )
