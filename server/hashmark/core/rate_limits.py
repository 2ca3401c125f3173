"""Sliding-window rate limits, stored in the database so that they hold across workers."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from math import ceil
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql, open_transaction
from hashmark.core.dependencies import Runtime
from hashmark.core.errors import TooManyRequestsError
from hashmark.core.hashing import compute_keyed_hash
from hashmark.core.models import RateLimitAttempt
from hashmark.core.text import format_count

# Two-integer advisory locks do not share a key space with the pools' one-integer locks.
ACQUIRE_SUBJECT_LOCK = text("SELECT pg_advisory_xact_lock(:high, :low)")


@dataclass(frozen=True, kw_only=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta
    message: str
    """For the user, without a full stop. The time until the next attempt is appended."""


def format_delay(seconds: int) -> str:
    minutes = ceil(seconds / 60)
    if minutes <= 60:
        return format_count(minutes, "minute")
    return format_count(ceil(minutes / 60), "hour")


async def enforce_rate_limit(
    session: AsyncSession, *, runtime: Runtime, limit: RateLimit, subject: str
) -> None:
    """Raise a 429 if `subject` has no attempt left.

    The subject stays locked until the transaction ends, so simultaneous requests cannot all pass
    this check before one of them records its attempt.
    """
    key = compute_keyed_hash(runtime.settings, limit.name, subject)
    high, low = int.from_bytes(key[:4], signed=True), int.from_bytes(key[4:8], signed=True)
    await execute_sql(session, ACQUIRE_SUBJECT_LOCK, high=high, low=low)
    now = runtime.get_time()
    statement = (
        select(RateLimitAttempt.expires_at)
        .where(RateLimitAttempt.key == key, RateLimitAttempt.expires_at > now)
        .order_by(col(RateLimitAttempt.expires_at).desc())
        .offset(limit.max_attempts - 1)
        .limit(1)
    )
    retry_at = (await session.exec(statement)).first()
    if retry_at is None:
        return
    delay_seconds = ceil((retry_at - now).total_seconds())
    raise TooManyRequestsError(
        "rate_limited",
        f"{limit.message}. Try again in {format_delay(delay_seconds)}.",
        f"Limit {limit.name} allows {limit.max_attempts} attempts"
        f" per {limit.window.total_seconds():.0f} seconds",
        retry_after_seconds=delay_seconds,
    )


def record_attempt(
    session: AsyncSession, *, runtime: Runtime, limit: RateLimit, subject: str
) -> UUID:
    """Count an attempt in the caller's transaction, and return its id."""
    attempt = RateLimitAttempt(
        key=compute_keyed_hash(runtime.settings, limit.name, subject),
        expires_at=runtime.get_time() + limit.window,
    )
    session.add(attempt)
    return attempt.id


async def commit_failed_attempt(
    session: AsyncSession, *, runtime: Runtime, limit: RateLimit, subject: str
) -> None:
    """Count an attempt and commit, since the refusal that the caller raises next rolls back."""
    record_attempt(session, runtime=runtime, limit=limit, subject=subject)
    await session.commit()


async def delete_attempts(session: AsyncSession, *, attempt_ids: Collection[UUID]) -> None:
    await session.exec(delete(RateLimitAttempt).where(col(RateLimitAttempt.id).in_(attempt_ids)))


async def delete_expired_attempts(runtime: Runtime) -> None:
    is_expired = col(RateLimitAttempt.expires_at) <= runtime.get_time()
    async with open_transaction(runtime.engine) as session:
        await session.exec(delete(RateLimitAttempt).where(is_expired))
