import logging
import secrets
from time import perf_counter

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from hashmark.core.logs import current_request_id

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Gives each request an id, returns it as X-Request-Id and logs the outcome."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = secrets.token_hex(8)
        status = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        start_time = perf_counter()
        context_token = current_request_id.set(request_id)
        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            fields = {
                "method": scope["method"],
                # The template, because a URL can contain an invite code.
                "route": getattr(scope.get("route"), "path", None),
                "status": status,
                "durationMs": round((perf_counter() - start_time) * 1000, 1),
            }
            logger.info("Request finished", extra={"fields": fields})
            current_request_id.reset(context_token)
