from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.notifications.models import Device
from hashmark.notifications.schemas import DeviceUpdate


async def save_device(session: AsyncSession, *, session_id: UUID, device: DeviceUpdate) -> None:
    """Make `device.token` the one token of this session, and of no other."""
    # Two sessions that register one token at once would otherwise violate its unique constraint.
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(device.token, 0))))
    # Deleting the row, rather than moving it, discards the previous user's unsent pushes.
    await session.exec(
        delete(Device).where(
            col(Device.token) == device.token, col(Device.session_id) != session_id
        )
    )
    values = {"token": device.token, "platform": device.platform}
    await session.exec(
        insert(Device)
        .values(id=uuid4(), session_id=session_id, **values)
        .on_conflict_do_update(index_elements=["session_id"], set_=values)
    )
