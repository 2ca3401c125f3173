from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.notifications.models import NotificationKind
from hashmark.pools.models import Pool
from hashmark.realtime.publisher import publish_user_changes

DEFAULT_PUSH_LIFETIME = timedelta(hours=24)
# Keeps a push within the providers' 4,096 bytes, whatever its characters are.
MAX_BODY_LENGTH = 400

INSERT_NOTIFICATIONS = text("""
    WITH draft AS (
        SELECT * FROM unnest(
            CAST(:pool_ids AS uuid[]), CAST(:kinds AS text[]), CAST(:titles AS text[]),
            CAST(:bodies AS text[]), CAST(:weeks AS integer[]), CAST(:invite_codes AS text[]),
            CAST(:expiry_times AS timestamptz[]), CAST(:user_id_lists AS text[])
        ) WITH ORDINALITY
        AS item(pool_id, kind, title, body, week, invite_code, expires_at, user_ids, position)
    ), recipient AS (
        SELECT draft.position, memberships.user_id
        FROM draft JOIN memberships USING (pool_id)
        WHERE draft.user_ids IS NULL AND memberships.status = 'active'
        UNION ALL
        SELECT draft.position, memberships.user_id
        FROM draft
        CROSS JOIN unnest(CAST(string_to_array(draft.user_ids, ',') AS uuid[])) AS listed(user_id)
        JOIN memberships USING (pool_id, user_id)
        WHERE memberships.status = 'active'
    ), notification AS (
        INSERT INTO notifications
            (user_id, pool_id, kind, title, body, week, invite_code, created_at, expires_at)
        SELECT user_id, pool_id, kind, title, body, week, invite_code, :now, expires_at
        FROM recipient JOIN draft USING (position)
        ORDER BY position
        RETURNING id, user_id, kind
    ), delivery AS (
        INSERT INTO push_deliveries (notification_id, device_id, attempt_count, next_attempt_at)
        SELECT notification.id, devices.id, 0, :now
        FROM notification
        JOIN users ON users.id = notification.user_id
        JOIN user_sessions ON user_sessions.user_id = users.id
        JOIN devices ON devices.session_id = user_sessions.id
        WHERE CASE notification.kind
            WHEN 'earlyReminder' THEN is_early_reminder_enabled
            WHEN 'finalReminder' THEN is_final_reminder_enabled
            WHEN 'commissionerReminder' THEN is_early_reminder_enabled OR is_final_reminder_enabled
            WHEN 'results' THEN is_results_push_enabled
            WHEN 'message' THEN is_message_push_enabled
            ELSE true
        END
    )
    SELECT array_agg(DISTINCT user_id) FROM notification
""")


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


def truncate_body(body: str) -> str:
    return body if len(body) <= MAX_BODY_LENGTH else body[: MAX_BODY_LENGTH - 1] + "…"


def join_user_ids(user_ids: Collection[UUID] | None) -> str | None:
    """Flatten one draft's recipients, because PostgreSQL has no arrays of unequal arrays."""
    return None if user_ids is None else ",".join(map(str, set(user_ids)))


async def enqueue_notifications(
    session: AsyncSession, *, drafts: Sequence[NotificationDraft], now: datetime
) -> None:
    """Store the notifications and their pushes in the caller's transaction.

    A user's toggles mute the push only: the notification is always stored.
    """
    if not drafts:
        return
    result = await execute_sql(
        session,
        INSERT_NOTIFICATIONS,
        pool_ids=[draft.pool.id for draft in drafts],
        kinds=[draft.kind for draft in drafts],
        titles=[draft.pool.name for draft in drafts],
        bodies=[truncate_body(draft.body) for draft in drafts],
        weeks=[draft.week for draft in drafts],
        invite_codes=[draft.invite_code for draft in drafts],
        expiry_times=[draft.expires_at or now + DEFAULT_PUSH_LIFETIME for draft in drafts],
        user_id_lists=[join_user_ids(draft.user_ids) for draft in drafts],
        now=now,
    )
    await publish_user_changes(session, user_ids=result.scalar_one() or [])
