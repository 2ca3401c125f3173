import re
import secrets

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.pools.models import Pool

# Without the look-alikes 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 6


def normalize_invite_code(code: str) -> str:
    return re.sub(r"[\s\-\u2010-\u2015]", "", code).upper()


async def find_pool_by_code(session: AsyncSession, *, code: str) -> Pool | None:
    statement = select(Pool).where(Pool.invite_code == normalize_invite_code(code))
    return (await session.exec(statement)).first()


async def generate_invite_code(session: AsyncSession) -> str:
    while True:
        code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
        if await find_pool_by_code(session, code=code) is None:
            return code
