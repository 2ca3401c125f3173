"""Removes a person's names from the rows that outlive their account."""

import re
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, text
from sqlalchemy.orm import Mapped
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction, AuditEvent
from hashmark.core.database import execute_sql
from hashmark.messages.models import PoolMessage
from hashmark.notifications.models import Notification
from hashmark.pools.models import Entry
from hashmark.standings.models import Adjustment
from hashmark.users.models import ANONYMOUS_NAME, User

UPDATE_NOTIFICATION_BODIES = text("""
    UPDATE notifications SET body = new_body
    FROM unnest(CAST(:old_bodies AS text[]), CAST(:new_bodies AS text[]))
        AS item(old_body, new_body)
    WHERE pool_id = ANY(:pool_ids) AND body = old_body
""")


class NameRedactor:
    """Replaces `names` as whole words, except inside one of the longer `other_names`."""

    def __init__(self, names: Collection[str], other_names: Collection[str]) -> None:
        self.names = names
        longest_first = sorted({*names, *other_names}, key=len, reverse=True)
        self.pattern = re.compile(rf"(?<!\w)(?:{'|'.join(map(re.escape, longest_first))})(?!\w)")

    def redact_text(self, value: str) -> str:
        return self.pattern.sub(
            lambda match: ANONYMOUS_NAME if match[0] in self.names else match[0], value
        )


async def list_audit_events(
    session: AsyncSession, *, user: User, entry_ids: Collection[UUID]
) -> Sequence[AuditEvent]:
    """Return the events about `user` or their entries."""
    is_handover = col(AuditEvent.action) == AuditAction.COMMISSIONER_CHANGED
    statement = select(AuditEvent).where(
        or_(
            col(AuditEvent.entry_id).in_(entry_ids),
            col(AuditEvent.member_id) == user.id,
            and_(col(AuditEvent.actor_id) == user.id, is_handover),
        )
    )
    return (await session.exec(statement)).all()


def collect_names(user: User, entries: Sequence[Entry], events: Sequence[AuditEvent]) -> set[str]:
    """Return the display name and every name that the entries have had."""
    names = [user.display_name, *(entry.name for entry in entries)]
    for event in events:
        if event.action is AuditAction.ENTRY_RENAMED:
            names += [event.old_value, event.new_value]
    return set(filter(None, names))


def build_name_filter(column: Mapped[str], names: Collection[str]) -> ColumnElement[bool]:
    return or_(*(column.contains(name, autoescape=True) for name in names))


async def create_redactor(
    session: AsyncSession, *, user: User, names: Collection[str], pool_ids: Collection[UUID]
) -> NameRedactor:
    statement = select(Entry.name).where(
        col(Entry.pool_id).in_(pool_ids),
        col(Entry.user_id).is_distinct_from(user.id),
        build_name_filter(col(Entry.name), names),
    )
    return NameRedactor(names, (await session.exec(statement)).all())


async def redact_messages(
    session: AsyncSession, *, redactor: NameRedactor, pool_ids: Collection[UUID]
) -> None:
    statement = select(PoolMessage).where(
        col(PoolMessage.pool_id).in_(pool_ids),
        build_name_filter(col(PoolMessage.body), redactor.names),
    )
    for message in await session.exec(statement):
        message.body = redactor.redact_text(message.body)


async def redact_notifications(
    session: AsyncSession, *, redactor: NameRedactor, pool_ids: Collection[UUID]
) -> None:
    statement = select(Notification.body).where(
        col(Notification.pool_id).in_(pool_ids),
        build_name_filter(col(Notification.body), redactor.names),
    )
    old_bodies = (await session.exec(statement.distinct())).all()
    await execute_sql(
        session,
        UPDATE_NOTIFICATION_BODIES,
        pool_ids=list(pool_ids),
        old_bodies=old_bodies,
        new_bodies=[redactor.redact_text(body) for body in old_bodies],
    )


async def anonymize_user(session: AsyncSession, *, user: User, pool_ids: Collection[UUID]) -> None:
    """Rewrite the names. Deleting the user's row afterwards clears the references by id."""
    entries = (await session.exec(select(Entry).where(Entry.user_id == user.id))).all()
    entry_ids = [entry.id for entry in entries]
    events = await list_audit_events(session, user=user, entry_ids=entry_ids)
    names = collect_names(user, entries, events)
    if not names:
        return
    redactor = await create_redactor(session, user=user, names=names, pool_ids=pool_ids)

    for entry in entries:
        # Box initials are derived from this name.
        entry.name = f"{ANONYMOUS_NAME} {entry.sequence_number}"
    for event in events:
        event.subject = event.subject and redactor.redact_text(event.subject)
        event.old_value = event.old_value and redactor.redact_text(event.old_value)
        event.new_value = event.new_value and redactor.redact_text(event.new_value)
    for adjustment in await session.exec(
        select(Adjustment).where(col(Adjustment.entry_id).in_(entry_ids))
    ):
        adjustment.reason = redactor.redact_text(adjustment.reason)
    await redact_messages(session, redactor=redactor, pool_ids=pool_ids)
    await redact_notifications(session, redactor=redactor, pool_ids=pool_ids)
