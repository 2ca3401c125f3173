from fastapi import APIRouter

from hashmark.audit.reading import list_audit_events
from hashmark.audit.schemas import ActivityCategory, ActivityPublic
from hashmark.core.dependencies import PaginationDep, SessionDep
from hashmark.core.schemas import Page
from hashmark.pools.dependencies import MemberRead

router = APIRouter(tags=["activity"])


@router.get("/pools/{poolId}/activity")
async def list_activity(
    access: MemberRead,
    session: SessionDep,
    pagination: PaginationDep,
    category: ActivityCategory | None = None,
) -> Page[ActivityPublic]:
    """The audit log, newest first."""
    return await list_audit_events(
        session, pool=access.pool, category=category, pagination=pagination
    )
