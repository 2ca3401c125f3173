from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Path

from hashmark.auth.dependencies import CurrentUser, SessionId, get_current_user
from hashmark.core.dependencies import PaginationDep, RuntimeDep, SessionDep
from hashmark.notifications.devices import save_device
from hashmark.notifications.inbox import list_user_notifications, mark_all_read, mark_one_read
from hashmark.notifications.schemas import DeviceUpdate, NotificationPage

NotificationId = Annotated[str, Path(alias="notificationId", pattern="^[0-9]{1,18}$")]

router = APIRouter(tags=["notifications"])


@router.put(
    "/me/devices", status_code=HTTPStatus.NO_CONTENT, dependencies=[Depends(get_current_user)]
)
async def register_device(device: DeviceUpdate, session: SessionDep, session_id: SessionId) -> None:
    await save_device(session, session_id=session_id, device=device)


@router.get("/notifications")
async def list_notifications(
    session: SessionDep, user: CurrentUser, pagination: PaginationDep
) -> NotificationPage:
    return await list_user_notifications(session, user=user, pagination=pagination)


@router.post("/notifications/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_all_notifications_read(
    session: SessionDep, user: CurrentUser, runtime: RuntimeDep
) -> None:
    await mark_all_read(session, user=user, now=runtime.get_time())


@router.post("/notifications/{notificationId}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_notification_read(
    notification_id: NotificationId, session: SessionDep, user: CurrentUser, runtime: RuntimeDep
) -> None:
    await mark_one_read(
        session, user=user, notification_id=int(notification_id), now=runtime.get_time()
    )
