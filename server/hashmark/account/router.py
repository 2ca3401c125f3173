from fastapi import APIRouter

from hashmark.auth.dependencies import CurrentUser
from hashmark.users.schemas import UserPublic, UserUpdate

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser) -> UserPublic:
    return UserPublic.model_validate(user)


@router.patch("")
async def update_account(update: UserUpdate, user: CurrentUser) -> UserPublic:
    user.sqlmodel_update(update.model_dump(exclude_unset=True, by_alias=False))
    return UserPublic.model_validate(user)
