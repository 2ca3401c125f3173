from uuid import NAMESPACE_OID, UUID, uuid5


def derive_id(*key_parts: object) -> UUID:
    """Return the same id for the same key in every run."""
    return uuid5(NAMESPACE_OID, "/".join(map(str, key_parts)))
