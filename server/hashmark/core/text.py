def format_count(count: int, singular: str, plural: str | None = None) -> str:
    """Return "1 pick" or "3 picks"."""
    return f"{count:,} {singular if count == 1 else plural or singular + 's'}"
