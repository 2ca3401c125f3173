import hmac

from hashmark.core.settings import Settings


def compute_keyed_hash(settings: Settings, *parts: str) -> bytes:
    """Return the HMAC-SHA256 of `parts` under SECRET_KEY. The first part names the purpose."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, "\0".join(parts).encode(), "sha256")
