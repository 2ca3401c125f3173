from fastapi import APIRouter

from hashmark.core.dependencies import SessionDep
from hashmark.pools.dependencies import CommissionerWrite
from hashmark.reminders.manual import remind_due_members
from hashmark.reminders.schemas import ReminderPublic

router = APIRouter(tags=["reminders"])


@router.post("/pools/{poolId}/reminders")
async def send_reminder(session: SessionDep, access: CommissionerWrite) -> ReminderPublic:
    return ReminderPublic(reminded_count=await remind_due_members(session, access=access))
