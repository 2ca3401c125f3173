"""Stores and checks one-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.auth.models import SignInCode
from hashmark.core.dependencies import Runtime
from hashmark.core.errors import UnauthorizedError
from hashmark.core.hashing import compute_keyed_hash
from hashmark.core.rate_limits import RateLimit, commit_failed_attempt, enforce_rate_limit

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS_PER_CODE = 5
WRONG_CODE_LIMIT = RateLimit(
    name="wrong_sign_in_codes",
    max_attempts=30,
    window=timedelta(days=1),
    message="Too many wrong codes",
)


def generate_random_code(_email: str) -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def hash_email(runtime: Runtime, email: str) -> bytes:
    return compute_keyed_hash(runtime.settings, "sign_in_email", email)


def hash_code(runtime: Runtime, email: str, code: str) -> bytes:
    return compute_keyed_hash(runtime.settings, "sign_in_code", email, code)


def store_code(session: AsyncSession, *, runtime: Runtime, email: str, code: str) -> SignInCode:
    stored_code = SignInCode(
        email_hash=hash_email(runtime, email),
        code_hash=hash_code(runtime, email, code),
        expires_at=runtime.get_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    )
    session.add(stored_code)
    return stored_code


async def delete_codes(session: AsyncSession, *, runtime: Runtime, email: str) -> None:
    email_hash = hash_email(runtime, email)
    await session.exec(delete(SignInCode).where(col(SignInCode.email_hash) == email_hash))


async def find_valid_code(
    session: AsyncSession, *, runtime: Runtime, email: str
) -> SignInCode | None:
    statement = (
        select(SignInCode)
        .where(
            SignInCode.email_hash == hash_email(runtime, email),
            SignInCode.expires_at > runtime.get_time(),
        )
        .order_by(col(SignInCode.id).desc())
        .limit(1)
        .with_for_update()
    )
    newest_code = (await session.exec(statement)).first()
    if newest_code is None or newest_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS_PER_CODE:
        return None
    return newest_code


async def consume_code(session: AsyncSession, *, runtime: Runtime, email: str, code: str) -> None:
    """Delete the codes of `email` if `code` matches, or commit the failure and raise a 401."""
    # The limit's lock on `email` also serializes simultaneous uses of one code.
    await enforce_rate_limit(session, runtime=runtime, limit=WRONG_CODE_LIMIT, subject=email)
    stored_code = await find_valid_code(session, runtime=runtime, email=email)
    if stored_code is None:
        error = UnauthorizedError(
            "code_expired",
            "That code has expired. Request a new one.",
            "email has no valid code: it expired, was used or has no attempts left",
        )
    elif hmac.compare_digest(stored_code.code_hash, hash_code(runtime, email, code)):
        await delete_codes(session, runtime=runtime, email=email)
        return
    else:
        stored_code.failed_attempt_count += 1
        remaining_count = MAX_FAILED_ATTEMPTS_PER_CODE - stored_code.failed_attempt_count
        advice = "Check it and try again." if remaining_count else "Request a new one."
        error = UnauthorizedError(
            "invalid_code",
            f"That code isn't right. {advice}",
            f"code does not match the newest code of email; attempts left: {remaining_count}",
        )
    await commit_failed_attempt(session, runtime=runtime, limit=WRONG_CODE_LIMIT, subject=email)
    raise error
