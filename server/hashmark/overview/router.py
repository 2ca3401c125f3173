from fastapi import APIRouter

from hashmark.auth.dependencies import CurrentUser
from hashmark.core.dependencies import PaginationDep, RuntimeDep, SessionDep
from hashmark.core.schemas import Page
from hashmark.games.service import load_pool_schedule
from hashmark.overview.loading import list_member_pools
from hashmark.overview.rules_text import build_rules
from hashmark.overview.schemas import PoolPublic, RulesPublic
from hashmark.overview.service import describe_pool, describe_pools
from hashmark.pools.dependencies import MemberRead

router = APIRouter(prefix="/pools", tags=["pools"])


@router.get("")
async def list_pools(
    user: CurrentUser, session: SessionDep, runtime: RuntimeDep, pagination: PaginationDep
) -> Page[PoolPublic]:
    pools = await list_member_pools(session, user=user)
    items = await describe_pools(
        session, pools=pagination.slice_items(pools), user=user, runtime=runtime
    )
    return Page(items=items, total_count=len(pools))


@router.get("/{poolId}")
async def get_pool(access: MemberRead, session: SessionDep, runtime: RuntimeDep) -> PoolPublic:
    return await describe_pool(session, pool=access.pool, user=access.user, runtime=runtime)


@router.get("/{poolId}/rules")
async def get_rules(access: MemberRead, session: SessionDep) -> RulesPublic:
    schedule = await load_pool_schedule(session, pool=access.pool, now=access.now)
    return build_rules(access.pool, schedule)
