"""Parsers of single cells. Each returns None for a placeholder and raises `CellError`."""

import re
from collections.abc import Mapping
from typing import NamedTuple, TypeVar

from hashmark.core.schemas import MAX_WEEK
from hashmark.feed.parsing.headers import normalize_header
from hashmark.feed.parsing.tables import CellError
from hashmark.formats.result_validation import MAX_SCORE
from hashmark.formats.types import GameStatus

MAX_LINE = 99.5
MAX_NAME_LENGTH = 60
MAX_SHORT_NAME_LENGTH = (MAX_NAME_LENGTH - 1) // 2
"""A first and a last name of this length still fit in one name."""

PLACEHOLDERS = {"-", "--", "–", "—", "na", "n/a", "#n/a", "nan", "null", "none", "tbd", "tba"}
EVEN_LINES = {"pk", "pick", "pickem", "even"}
WHOLE_NUMBER = r"([0-9]{1,9})(?:[.,]0{1,2})?"

ValueT = TypeVar("ValueT")


class GameType(NamedTuple):
    is_playoff: bool
    round_name: str | None = None


GAME_TYPES = {
    **dict.fromkeys(["regular", "reg", "regularseason"], GameType(False)),
    **dict.fromkeys(["playoff", "playoffs", "post", "postseason"], GameType(True)),
    **dict.fromkeys(["wc", "wildcard"], GameType(True, "Wild Card")),
    **dict.fromkeys(["div", "divisional"], GameType(True, "Divisional")),
    "con": GameType(True, "Conference"),
    **dict.fromkeys(["sb", "superbowl"], GameType(True, "Super Bowl")),
}
STATUSES = {
    **{status.value: status for status in GameStatus},
    **dict.fromkeys(["upcoming", "notstarted"], GameStatus.SCHEDULED),
    **dict.fromkeys(["inprogress", "halftime"], GameStatus.LIVE),
    **dict.fromkeys(["f", "ft", "fot", "finalot", "finished", "completed"], GameStatus.FINAL),
    "ppd": GameStatus.POSTPONED,
    "canceled": GameStatus.CANCELLED,
}


def quote_text(text: str) -> str:
    return f"“{text[:40]}…”" if len(text) > 40 else f"“{text}”"


def is_placeholder(text: str) -> bool:
    return text.casefold() in PLACEHOLDERS


def parse_name(text: str, max_length: int = MAX_NAME_LENGTH) -> str | None:
    name = re.sub("[\u200b\u2060\ufeff]", "", text).strip()
    if not name or is_placeholder(name):
        return None
    if len(name) > max_length:
        raise CellError(f"{quote_text(name)} is longer than {max_length} characters")
    if re.search(r"[\x00-\x1f\x7f]", name) or not re.search(r"[^\W_]", name):
        raise CellError("Needs letters or digits, and no control characters")
    return name


def parse_short_name(text: str) -> str | None:
    return parse_name(text, MAX_SHORT_NAME_LENGTH)


def parse_week(text: str) -> int:
    match = re.fullmatch(rf"(?:week|wk|w|round)?\.? ?{WHOLE_NUMBER}", text.casefold())
    if match is None or int(match[1]) > MAX_WEEK:
        raise CellError(f"{quote_text(text)} isn't a week number from 0 to {MAX_WEEK}")
    return int(match[1])


def parse_score(text: str) -> int | None:
    if is_placeholder(text):
        return None
    match = re.fullmatch(WHOLE_NUMBER, text)
    if match is None or int(match[1]) > MAX_SCORE:
        raise CellError(f"{quote_text(text)} isn't a score from 0 to {MAX_SCORE}")
    return int(match[1])


def parse_score_pair(text: str) -> tuple[int, int] | None:
    if is_placeholder(text):
        return None
    match = re.fullmatch(r"([0-9]{1,3}) ?[-–] ?([0-9]{1,3})", text)
    if match is None:
        raise CellError(f"{quote_text(text)} isn't a result like 24 - 20")
    return int(match[1]), int(match[2])


def parse_line(text: str) -> float | None:
    if is_placeholder(text):
        return None
    if normalize_header(text) in EVEN_LINES:
        return 0
    number = re.sub("[−–]", "-", text).replace(",", ".").replace("½", ".5").replace(" ", "")
    if not re.fullmatch(r"[+-]?([0-9]{1,2}(\.[05]0?)?|\.50?)", number):
        raise CellError(
            f"{quote_text(text)} isn't a spread in half points from -{MAX_LINE} to {MAX_LINE}"
        )
    return float(number) or 0


def parse_choice(text: str, choices: Mapping[str, ValueT], expected: str) -> ValueT | None:
    if is_placeholder(text):
        return None
    choice = choices.get(normalize_header(text))
    if choice is None:
        raise CellError(f"{quote_text(text)} isn't {expected}")
    return choice


def parse_status(text: str) -> GameStatus | None:
    return parse_choice(text, STATUSES, "scheduled, live, final, postponed or cancelled")


def parse_game_type(text: str) -> GameType | None:
    return parse_choice(text, GAME_TYPES, "regular or playoff")


def parse_nflverse_game_type(text: str) -> GameType:
    return GAME_TYPES.get(normalize_header(text), GameType(is_playoff=True))
