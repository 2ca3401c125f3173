from datetime import datetime, timedelta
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


def decode_session_id(*, token: str, settings: Settings, now: datetime) -> UUID:
    try:
        # Expiry is checked below, against the injected clock.
        claims = jwt.decode(
            token,
            settings.secret_key.get_secret_value(),
            [ALGORITHM],
            options={"verify_exp": False, "require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise build_unauthorized_error("Bearer token is invalid") from error
    if now.timestamp() >= claims["exp"]:
        raise build_unauthorized_error("Bearer token has expired")
    return UUID(claims["sid"])
