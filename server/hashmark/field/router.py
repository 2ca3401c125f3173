from fastapi import APIRouter

from hashmark.core.dependencies import PaginationDep, SessionDep, WeekPath, WeekQuery
from hashmark.core.schemas import Page
from hashmark.field.schemas import FieldPage, FieldRowPublic, PickDistributionPublic
from hashmark.field.service import list_pick_distributions, load_field_page, load_field_rows
from hashmark.games.service import load_pool_week
from hashmark.pools.dependencies import EntryRead, MemberRead
from hashmark.standings.tables import load_standing

router = APIRouter(tags=["field"])


@router.get("/pools/{poolId}/field")
async def get_field(
    access: MemberRead, session: SessionDep, pagination: PaginationDep, week: WeekQuery = None
) -> FieldPage:
    pool_week = await load_pool_week(session, pool=access.pool, week=week, now=access.now)
    return await load_field_page(session, access=access, week=pool_week, pagination=pagination)


@router.get("/pools/{poolId}/field/distribution")
async def get_pick_distribution(
    access: MemberRead, session: SessionDep, pagination: PaginationDep, week: WeekQuery = None
) -> Page[PickDistributionPublic]:
    """Separate from the Field, so that turning a page does not count every pick again."""
    pool_week = await load_pool_week(session, pool=access.pool, week=week, now=access.now)
    items = await list_pick_distributions(session, access=access, week=pool_week)
    return pagination.build_page(items)


@router.get("/entries/{entryId}/weeks/{week}/field-row")
async def get_field_row(access: EntryRead, week: WeekPath, session: SessionDep) -> FieldRowPublic:
    pool_week = await load_pool_week(session, pool=access.pool, week=week, now=access.now)
    standing = await load_standing(session, access=access, entry=access.entry)
    return (await load_field_rows(session, access=access, week=pool_week, standings=[standing]))[0]
