from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import col, insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.notifications.models import Notification, NotificationKind
from hashmark.pools.models import Membership, MembershipStatus, Pool


@dataclass(frozen=True, kw_only=True)
class NotificationDraft:
    """A notification about `pool`, whose name is its title."""

    pool: Pool
    kind: NotificationKind
    body: str
    user_ids: Collection[UUID] | None = None
    """None addresses every active member. Users who are not active members are skipped."""
    week: int | None = None
    invite_code: str | None = None
    expires_at: datetime | None = None


async def enqueue_notifications(
    session: AsyncSession, *, drafts: Sequence[NotificationDraft], now: datetime
) -> None:
    """Store the notifications in the caller's transaction."""
    if not drafts:
        return
    statement = select(Membership.pool_id, Membership.user_id).where(
        col(Membership.pool_id).in_({draft.pool.id for draft in drafts}),
        Membership.status == MembershipStatus.ACTIVE,
    )
    member_ids: dict[UUID, set[UUID]] = defaultdict(set)
    for pool_id, user_id in await session.exec(statement):
        member_ids[pool_id].add(user_id)
    rows = [
        {
            "user_id": user_id,
            "pool_id": draft.pool.id,
            "kind": draft.kind,
            "title": draft.pool.name,
            "body": draft.body,
            "week": draft.week,
            "invite_code": draft.invite_code,
            "created_at": now,
            "expires_at": draft.expires_at,
        }
        for draft in drafts
        for user_id in (member_ids[draft.pool.id] if draft.user_ids is None else draft.user_ids)
        if user_id in member_ids[draft.pool.id]
    ]
    if rows:
        await session.exec(insert(Notification), params=rows)
