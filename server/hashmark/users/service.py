from datetime import datetime

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.users.models import User


async def get_or_create_user(session: AsyncSession, *, email: str, now: datetime) -> User:
    """The caller serializes calls for one `email`."""
    # FOR KEY SHARE waits for an account deletion in progress, and then finds no row.
    statement = select(User).where(User.email == email).with_for_update(read=True, key_share=True)
    user = (await session.exec(statement)).first()
    if user is None:
        user = User(email=email, created_at=now)
        session.add(user)
        await session.flush()
    return user
