from http import HTTPStatus

from fastapi import APIRouter

from hashmark.core.dependencies import PaginationDep, SessionDep
from hashmark.core.schemas import Page
from hashmark.messages.schemas import MessageCreate, MessagePublic
from hashmark.messages.service import list_pool_messages, post_pool_message
from hashmark.pools.dependencies import CommissionerWrite, MemberRead

router = APIRouter(prefix="/pools/{poolId}/messages", tags=["messages"])


@router.get("")
async def list_messages(
    session: SessionDep, access: MemberRead, pagination: PaginationDep
) -> Page[MessagePublic]:
    return await list_pool_messages(session, pool=access.pool, pagination=pagination)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_message(
    message: MessageCreate, session: SessionDep, access: CommissionerWrite
) -> MessagePublic:
    return await post_pool_message(session, access=access, body=message.body)
