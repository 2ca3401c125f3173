from uuid import UUID

from hashmark.notifications.delivery import deliver_pushes
from hashmark.notifications.models import NotificationKind
from hashmark.notifications.outbox import NotificationDraft, enqueue_notifications
from hashmark.pools.models import Pool


def register_device(user, token="device-1", platform="ios", expect=204):
    return user.put("/me/devices", json={"token": token, "platform": platform}, expect=expect)


def enqueue_notification(server, pool, body="Hello", kind="message", **fields):
    async def enqueue_draft(session):
        row = await session.get_one(Pool, UUID(pool.id))
        draft = NotificationDraft(pool=row, kind=NotificationKind(kind), body=body, **fields)
        await enqueue_notifications(session, drafts=[draft], now=server.clock.get_time())

    server.run_in_transaction(enqueue_draft)


def run_delivery(server):
    """Run the delivery job and return every push that has been attempted."""
    server.client.portal.call(deliver_pushes, server.runtime)
    return server.push_sender.messages


def read_notifications(user, field="body"):
    """Return one field of each notification, newest first."""
    return [item[field] for item in user.read("/notifications")["items"]]
