import re
import unicodedata

NAME_SUFFIXES = {"jr", "sr", "ii", "iii", "iv", "v"}


def normalize_player_name(name: str) -> str:
    """Return a key that ignores case, accents, spacing, punctuation and suffixes such as Jr."""
    decomposed_name = unicodedata.normalize("NFKD", name).casefold()
    words = [re.sub(r"[\W_]", "", word) for word in re.split(r"[\s,]+", decomposed_name)]
    words = [word for word in words if word]
    if len(words) > 2 and words[-1] in NAME_SUFFIXES:
        words.pop()
    return "".join(words)
