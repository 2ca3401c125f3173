from fastapi import APIRouter

from hashmark.admin.schemas import AdminSummaryPublic
from hashmark.admin.summary import summarize_pool
from hashmark.core.dependencies import SessionDep
from hashmark.pools.dependencies import CommissionerRead

router = APIRouter(tags=["admin"])


@router.get("/pools/{poolId}/admin")
async def get_admin_summary(access: CommissionerRead, session: SessionDep) -> AdminSummaryPublic:
    return await summarize_pool(session, access=access)
