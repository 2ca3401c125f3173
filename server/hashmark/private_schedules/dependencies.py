from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends

from hashmark.core.dependencies import SessionDep
from hashmark.core.errors import ConflictError
from hashmark.leagues.models import Schedule
from hashmark.pools.access import PoolAccess
from hashmark.pools.dependencies import CommissionerRead, CommissionerWrite


@dataclass(frozen=True)
class ScheduleAccess(PoolAccess):
    """A commissioner's request on their pool's private schedule."""

    schedule: Schedule


async def get_schedule_read_access(access: CommissionerRead, session: SessionDep) -> ScheduleAccess:
    schedule = await session.get_one(Schedule, access.pool.schedule_id)
    if not schedule.is_private:
        raise ConflictError(
            "shared_schedule",
            f"This pool follows {schedule.name}, whose games and players can't be edited",
            f"poolId={access.pool.id} is on a shared league, not a private schedule",
        )
    return ScheduleAccess(access.pool, access.user, access.now, schedule)


async def get_schedule_write_access(
    access: CommissionerWrite, session: SessionDep
) -> ScheduleAccess:
    """The pool's lock also serializes changes to the schedule, which no other pool shares."""
    return await get_schedule_read_access(access, session)


ScheduleRead = Annotated[ScheduleAccess, Depends(get_schedule_read_access)]
ScheduleWrite = Annotated[ScheduleAccess, Depends(get_schedule_write_access)]
