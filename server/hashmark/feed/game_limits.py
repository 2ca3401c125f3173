from collections import Counter
from collections.abc import Iterable

from hashmark.core.errors import ContentTooLargeError

MAX_GAMES_PER_WEEK = 150


def check_week_sizes(game_weeks: Iterable[int]) -> None:
    """`game_weeks` holds the week of every game that the schedule would have."""
    for week, game_count in Counter(game_weeks).items():
        if game_count > MAX_GAMES_PER_WEEK:
            raise ContentTooLargeError(
                "too_many_games",
                f"A week can have up to {MAX_GAMES_PER_WEEK} games, and week {week} would have "
                f"{game_count:,}",
                f"week={week} would have {game_count} games; the limit is {MAX_GAMES_PER_WEEK}",
            )
