import asyncio
from contextlib import suppress
from uuid import UUID

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError
from sqlmodel import select

from hashmark.auth.dependencies import get_session_user
from hashmark.auth.tokens import decode_session_id
from hashmark.core.database import open_transaction
from hashmark.core.dependencies import Runtime, RuntimeDep
from hashmark.core.errors import UnauthorizedError
from hashmark.pools.models import Membership, MembershipStatus
from hashmark.realtime.listener import RealtimeListener
from hashmark.realtime.schemas import RealtimeCredentials
from hashmark.realtime.subscriber import Subscriber

TOKEN_TIMEOUT_SECONDS = 10

router = APIRouter()


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        return RealtimeCredentials.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        reason = f"Expected a JSON message with token within {TOKEN_TIMEOUT_SECONDS} seconds"
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, reason) from error


async def list_session_pool_ids(runtime: Runtime, session_id: UUID) -> set[UUID]:
    async with open_transaction(runtime.engine) as session:
        user = await get_session_user(session, session_id=session_id)
        statement = select(Membership.pool_id).where(
            Membership.user_id == user.id, Membership.status == MembershipStatus.ACTIVE
        )
        return set(await session.exec(statement))


async def send_events(websocket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            for event in await subscriber.take_events():
                await websocket.send_text(event.model_dump_json())


async def stream_events(websocket: WebSocket, subscriber: Subscriber) -> None:
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(send_events, websocket, subscriber)
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        task_group.cancel_scope.cancel()


@router.websocket("/realtime")
async def watch_pools(websocket: WebSocket, runtime: RuntimeDep) -> None:
    listener: RealtimeListener = websocket.app.state.realtime_listener
    await websocket.accept()
    try:
        token = await receive_token(websocket)
        session_id = decode_session_id(
            token=token, settings=runtime.settings, now=runtime.get_time()
        )
        # Subscribing first means that no change is missed while the session is checked.
        with listener.add_subscriber(session_id) as subscriber:
            subscriber.pool_ids.update(await list_session_pool_ids(runtime, session_id))
            await stream_events(websocket, subscriber)
    except UnauthorizedError as error:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, error.detail) from error
    except WebSocketDisconnect:
        return
