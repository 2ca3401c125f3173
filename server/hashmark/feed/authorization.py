import secrets
from collections.abc import Callable, Coroutine

from fastapi import Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer

from hashmark.core.dependencies import get_runtime
from hashmark.core.errors import NotFoundError, UnauthorizedError

FEED_BEARER = HTTPBearer(scheme_name="FeedToken", auto_error=False)


async def require_feed_token(request: Request) -> None:
    feed_token = (await get_runtime(request)).settings.feed_token
    if feed_token is None:
        raise NotFoundError("feed_disabled", "Not found", "FEED_TOKEN is not set")
    credentials = await FEED_BEARER(request)
    token = credentials.credentials if credentials else ""
    if not secrets.compare_digest(token.encode(), feed_token.get_secret_value().encode()):
        raise UnauthorizedError(
            "invalid_feed_token", "The feed token is wrong", "Bearer token is not FEED_TOKEN"
        )


class FeedRoute(APIRoute):
    """Checks the token first. A dependency would run only after the upload has been parsed."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[object, object, Response]]:
        handle_request = super().get_route_handler()

        async def handle_authorized_request(request: Request) -> Response:
            await require_feed_token(request)
            return await handle_request(request)

        return handle_authorized_request
