"""What the APNs and FCM senders share."""

import logging
from http import HTTPStatus

import httpx2

from hashmark.core.push import PushOutcome

REQUEST_TIMEOUT_SECONDS = 10
# Apple asks providers to keep their connection open between notifications.
KEEPALIVE_SECONDS = 3600

logger = logging.getLogger(__name__)


def create_http_client(base_url: str, *, allows_http1: bool) -> httpx2.AsyncClient:
    # Below WARNING these libraries log URLs and headers, which hold device tokens and credentials.
    for logger_name in ("httpx2", "httpcore2", "hpack"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)
    return httpx2.AsyncClient(
        base_url=base_url,
        http1=allows_http1,
        http2=True,
        timeout=REQUEST_TIMEOUT_SECONDS,
        limits=httpx2.Limits(keepalive_expiry=KEEPALIVE_SECONDS),
    )


def classify_failure(provider: str, response: httpx2.Response, reason: str | None) -> PushOutcome:
    """Log a failed reply that does not invalidate the token, and say whether to retry it."""
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS or response.is_server_error:
        logger.warning("%s is unavailable: status=%s", provider, response.status_code)
        return PushOutcome.RETRYABLE
    logger.error("%s rejected a push: status=%s reason=%s", provider, response.status_code, reason)
    return PushOutcome.REJECTED
