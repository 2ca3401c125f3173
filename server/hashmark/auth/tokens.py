from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt

from hashmark.core.errors import UnauthorizedError
from hashmark.core.settings import Settings

ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=400)


def build_unauthorized_error(detail: str) -> UnauthorizedError:
    return UnauthorizedError("unauthorized", "Please sign in again", detail)


def encode_token(*, session_id: UUID, settings: Settings, now: datetime) -> str:
    claims = {"sid": str(session_id), "exp": now + SESSION_LIFETIME}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), ALGORITHM)


@lru_cache(maxsize=10_000)
def verify_token(token: str, secret_key: str) -> tuple[UUID, float]:
    """Return the session id and the expiry time. Cached, because clients poll with one token."""
    try:
        # The caller checks the expiry, against the injected clock.
        claims = jwt.decode(
            token, secret_key, [ALGORITHM], options={"verify_exp": False, "require": ["sid", "exp"]}
        )
    except jwt.InvalidTokenError as error:
        raise build_unauthorized_error("Bearer token is invalid") from error
    return UUID(claims["sid"]), claims["exp"]


def decode_session_id(*, token: str, settings: Settings, now: datetime) -> UUID:
    session_id, expiry_time = verify_token(token, settings.secret_key.get_secret_value())
    if now.timestamp() >= expiry_time:
        raise build_unauthorized_error("Bearer token has expired")
    return session_id
