from http import HTTPStatus

from fastapi import APIRouter, Request

from hashmark.auth.code_delivery import deliver_code
from hashmark.auth.dependencies import SessionId
from hashmark.auth.schemas import SessionCreate, SessionPublic, SignInCodeCreate
from hashmark.auth.sessions import create_user_session, delete_user_session
from hashmark.core.dependencies import RuntimeDep, SessionDep

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=HTTPStatus.NO_CONTENT)
async def request_code(body: SignInCodeCreate, request: Request, runtime: RuntimeDep) -> None:
    """Mail a six-digit code. The response does not reveal whether an account exists."""
    # uvicorn takes the client from X-Forwarded-For if the peer is in FORWARDED_ALLOW_IPS.
    ip_address = request.client.host if request.client else "unknown"
    await deliver_code(runtime, email=body.email, ip_address=ip_address)


@router.post("/verify")
async def verify_code(
    body: SessionCreate, session: SessionDep, runtime: RuntimeDep
) -> SessionPublic:
    """Exchange a code for a bearer token. The first sign-in creates the account."""
    return await create_user_session(session, runtime=runtime, email=body.email, code=body.code)


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def revoke_session(session_id: SessionId, session: SessionDep) -> None:
    """Revoke the caller's token and remove its push device. Repeating the call is harmless."""
    await delete_user_session(session, session_id=session_id)
