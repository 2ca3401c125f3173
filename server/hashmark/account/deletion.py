from collections.abc import Sequence

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.account.anonymization import anonymize_user
from hashmark.account.deletion_plan import build_deletion_plan, list_user_pools
from hashmark.auth.codes import delete_codes
from hashmark.core.dependencies import Runtime
from hashmark.core.errors import ConflictError
from hashmark.core.text import format_count
from hashmark.pools.deletion import delete_pool
from hashmark.pools.locking import lock_pools
from hashmark.pools.models import Entry, MembershipStatus, Pool
from hashmark.realtime.publisher import publish_user_changes
from hashmark.standings.scoring import refresh_pools
from hashmark.users.models import User


def build_reassignment_error(pools: Sequence[Pool]) -> ConflictError:
    pool_names = pools[0].name
    if len(pools) > 1:
        pool_names += f" and {format_count(len(pools) - 1, 'other pool')}"
    return ConflictError(
        "pools_need_reassignment",
        f"First make another member the commissioner of {pool_names}, "
        "in the app under Admin > Members.",
        "Caller is the commissioner of pools with other members: "
        f"poolIds={','.join(str(pool.id) for pool in pools)}",
    )


async def lock_user_pools(session: AsyncSession, *, user: User) -> Sequence[Pool]:
    """Lock every pool that `user` belongs to, has left or was removed from."""
    pools = await list_user_pools(session, user=user, statuses=list(MembershipStatus))
    return await lock_pools(session, pool_ids=[pool.id for pool in pools])


async def delete_user(session: AsyncSession, *, runtime: Runtime, user: User) -> None:
    # Sign-in also locks the code before the user.
    await delete_codes(session, runtime=runtime, email=user.email)
    # Pools before the user: scoring holds a pool while its notifications reference the user.
    await lock_user_pools(session, user=user)
    await session.exec(select(User.id).where(User.id == user.id).with_for_update())
    # No membership can be added any more, so this includes a pool joined in the meantime.
    pools = await lock_user_pools(session, user=user)

    now = runtime.get_time()
    plan = await build_deletion_plan(session, user=user, pools=pools, now=now)
    if plan.pools_to_reassign:
        raise build_reassignment_error(plan.pools_to_reassign)
    remaining_pools = [pool for pool in pools if pool.commissioner_id != user.id]

    for pool in plan.pools_to_delete:
        await delete_pool(session, pool=pool)
    await anonymize_user(session, user=user, pool_ids=[pool.id for pool in remaining_pools])
    await session.exec(
        delete(Entry).where(
            col(Entry.user_id) == user.id,
            col(Entry.pool_id).in_(pool.id for pool in plan.pools_with_entries_removed),
        )
    )
    await session.exec(delete(User).where(col(User.id) == user.id))
    await refresh_pools(session, pools=remaining_pools, now=now)
    # The user's other devices refetch, get a 401 and sign out.
    await publish_user_changes(session, user_ids=[user.id])
