from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.auth.codes import consume_code
from hashmark.auth.models import SignInCode, UserSession
from hashmark.auth.schemas import SessionPublic
from hashmark.auth.tokens import SESSION_LIFETIME, encode_token
from hashmark.core.database import open_transaction
from hashmark.core.dependencies import Runtime
from hashmark.users.schemas import UserPublic
from hashmark.users.service import get_or_create_user


async def create_user_session(
    session: AsyncSession, *, runtime: Runtime, email: str, code: str
) -> SessionPublic:
    await consume_code(session, runtime=runtime, email=email, code=code)
    now = runtime.get_time()
    user = await get_or_create_user(session, email=email, now=now)
    user_session = UserSession(user_id=user.id, created_at=now)
    session.add(user_session)
    token = encode_token(session_id=user_session.id, settings=runtime.settings, now=now)
    return SessionPublic(token=token, user=UserPublic.model_validate(user))


async def delete_user_session(session: AsyncSession, *, session_id: UUID) -> None:
    await session.exec(delete(UserSession).where(col(UserSession.id) == session_id))


async def delete_expired_credentials(runtime: Runtime) -> None:
    now = runtime.get_time()
    async with open_transaction(runtime.engine) as session:
        await session.exec(delete(SignInCode).where(col(SignInCode.expires_at) <= now))
        await session.exec(
            delete(UserSession).where(col(UserSession.created_at) <= now - SESSION_LIFETIME)
        )
