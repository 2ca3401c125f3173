import logging

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from hashmark.core.database import is_deleted_row_error, is_transient_database_error
from hashmark.core.error_handlers import build_error_response
from hashmark.core.errors import ApiError, ConflictError, InternalError, ServiceUnavailableError
from hashmark.core.logs import current_request_id

DATABASE_RETRY_SECONDS = 2

logger = logging.getLogger(__name__)


def report_exception(error: Exception) -> ApiError:
    """Log an unexpected exception, and return the error for the response."""
    request_id = current_request_id.get()
    if is_transient_database_error(error):
        logger.warning("Database is unavailable", exc_info=error)
        return ServiceUnavailableError(
            "service_unavailable",
            "Hashmark is busy. Try again in a moment.",
            f"Database is unavailable or aborted the transaction; requestId={request_id}",
            retry_after_seconds=DATABASE_RETRY_SECONDS,
        )
    # Locking the user in every write would invert the order of locks: pools, then the user.
    if is_deleted_row_error(error):
        logger.warning("A row was deleted during the request", exc_info=error)
        return ConflictError(
            "concurrent_change",
            "Something changed at the same moment. Try again.",
            f"A row that the request needs was deleted meanwhile; requestId={request_id}",
        )
    logger.error("Unhandled exception", exc_info=error)
    return InternalError(
        "internal_error",
        "Something went wrong on our side. Try again.",
        f"Unhandled exception; requestId={request_id}",
    )


class ErrorBoundaryMiddleware:
    """Converts an unhandled exception to an error response.

    A handler for `Exception` would run outside all middleware, so its response would lack their
    headers and its log entry the request id.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        has_response_started = False

        async def send_and_track(message: Message) -> None:
            nonlocal has_response_started
            has_response_started = True
            await send(message)

        try:
            await self.app(scope, receive, send_and_track)
        except Exception as error:
            if has_response_started or scope["type"] != "http":
                raise
            api_error = error if isinstance(error, ApiError) else report_exception(error)
            await build_error_response(api_error)(scope, receive, send)
