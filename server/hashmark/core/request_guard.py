from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from hashmark.core.errors import ContentTooLargeError, InvalidInputError

MAX_JSON_BYTES = 64 * 1024
MAX_UPLOAD_BYTES = 5 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024


def is_upload(headers: Headers) -> bool:
    return headers.get("content-type", "").lower().startswith("multipart/form-data")


def build_too_large_error(headers: Headers) -> ContentTooLargeError:
    if is_upload(headers):
        message, detail = "That file is over 5 MB", f"Upload exceeds {MAX_UPLOAD_BYTES} bytes"
    else:
        message, detail = "That's too much to send at once", f"Body exceeds {MAX_JSON_BYTES} bytes"
    return ContentTooLargeError("content_too_large", message, detail)


class RequestGuardMiddleware:
    """Refuses an oversized body before it is buffered, and a URL that contains NUL.

    Starlette's own body limit answers in plain text, and has one size for JSON and uploads.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        # PostgreSQL accepts no NUL in text, not even in a comparison.
        if "\0" in scope["path"] or b"%00" in scope["query_string"]:
            raise InvalidInputError("invalid_input", "That link isn't valid", "URL contains NUL")

        headers = Headers(scope=scope)
        max_bytes = (
            MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES if is_upload(headers) else MAX_JSON_BYTES
        )
        if int(headers.get("content-length", 0)) > max_bytes:
            raise build_too_large_error(headers)
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                # FastAPI reports any other exception type here as a malformed body.
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE)
            return message

        await self.app(scope, receive_within_limit, send)
