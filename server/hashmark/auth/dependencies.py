from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.auth.models import UserSession
from hashmark.auth.tokens import build_unauthorized_error, decode_session_id
from hashmark.core.dependencies import RuntimeDep, SessionDep
from hashmark.users.models import User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_session_id(credentials: BearerCredentials, runtime: RuntimeDep) -> UUID:
    if credentials is None:
        raise build_unauthorized_error("Authorization header has no bearer token")
    return decode_session_id(
        token=credentials.credentials, settings=runtime.settings, now=runtime.get_time()
    )


SessionId = Annotated[UUID, Depends(get_session_id)]


async def get_session_user(session: AsyncSession, *, session_id: UUID) -> User:
    statement = select(User).join(UserSession).where(col(UserSession.id) == session_id)
    user = (await session.exec(statement)).first()
    if user is None:
        raise build_unauthorized_error("Bearer token has been revoked")
    return user


async def get_current_user(session: SessionDep, session_id: SessionId) -> User:
    return await get_session_user(session, session_id=session_id)


CurrentUser = Annotated[User, Depends(get_current_user)]
