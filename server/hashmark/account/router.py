from http import HTTPStatus

from fastapi import APIRouter

from hashmark.account.deletion import delete_user
from hashmark.account.deletion_plan import build_deletion_plan, list_user_pools
from hashmark.account.schemas import DeletionPreviewPublic
from hashmark.auth.dependencies import CurrentUser
from hashmark.core.dependencies import RuntimeDep, SessionDep
from hashmark.pools.models import MembershipStatus
from hashmark.users.schemas import UserPublic, UserUpdate

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser) -> UserPublic:
    return UserPublic.model_validate(user)


@router.patch("")
async def update_account(update: UserUpdate, user: CurrentUser) -> UserPublic:
    user.sqlmodel_update(update.model_dump(exclude_unset=True, by_alias=False))
    return UserPublic.model_validate(user)


@router.get("/deletion-preview")
async def preview_account_deletion(
    user: CurrentUser, session: SessionDep, runtime: RuntimeDep
) -> DeletionPreviewPublic:
    """Lists current pools only. Those that the caller no longer belongs to are treated alike."""
    pools = await list_user_pools(session, user=user, statuses=[MembershipStatus.ACTIVE])
    plan = await build_deletion_plan(session, user=user, pools=pools, now=runtime.get_time())
    return DeletionPreviewPublic.model_validate(plan)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(user: CurrentUser, session: SessionDep, runtime: RuntimeDep) -> None:
    """Refused with 409 `pools_need_reassignment` while the caller runs a pool with members."""
    await delete_user(session, runtime=runtime, user=user)
