"""A pool's weeks, and what follows from them at one moment."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from functools import cached_property
from itertools import pairwise
from uuid import UUID

from hashmark.core.errors import NotFoundError
from hashmark.formats.types import GameStatus
from hashmark.games.pool_game import PoolGame
from hashmark.leagues.models import Game

WEEK_ADVANCE_LEAD_TIME = timedelta(hours=48)


class PoolStatus(StrEnum):
    SETUP = "setup"
    ACTIVE = "active"
    COMPLETED = "completed"


@dataclass(frozen=True, eq=False)
class PoolWeek:
    """Pools that see a week alike share one instance, so its properties are cached."""

    number: int
    games: list[PoolGame]

    @cached_property
    def label(self) -> str:
        scheduled_games = [game.source.game for game in self.games if not game.source.is_moved]
        round_names = (game.round_name for game in scheduled_games if game.round_name)
        return next(round_names, f"Week {self.number}")

    @cached_property
    def is_playoff(self) -> bool:
        return all(game.source.game.is_playoff and not game.source.is_moved for game in self.games)

    @cached_property
    def games_by_id(self) -> dict[UUID, PoolGame]:
        return {game.id: game for game in self.games}

    @cached_property
    def playable_games(self) -> list[PoolGame]:
        return [game for game in self.games if not game.result.status.is_void]

    @cached_property
    def open_games(self) -> list[PoolGame]:
        return [game for game in self.games if game.is_open]

    @cached_property
    def first_kickoff(self) -> datetime:
        return (self.playable_games or self.games)[0].kickoff

    @cached_property
    def last_game(self) -> PoolGame | None:
        """The game whose total points the weekly tiebreak predicts."""
        return self.playable_games[-1] if self.playable_games else None

    @cached_property
    def next_lock_time(self) -> datetime | None:
        return min((game.lock_time for game in self.open_games), default=None)

    @cached_property
    def has_started(self) -> bool:
        return any(game.has_started for game in self.games)

    @cached_property
    def is_closed(self) -> bool:
        """Whether the week has started and no game can take a pick."""
        return bool(self.playable_games) and not self.open_games

    @cached_property
    def has_final_game(self) -> bool:
        return any(game.result.status is GameStatus.FINAL for game in self.games)

    @cached_property
    def is_finished(self) -> bool:
        return all(game.result.status is GameStatus.FINAL for game in self.playable_games)


@dataclass(frozen=True)
class PoolSchedule:
    weeks: list[PoolWeek]
    now: datetime

    def iterate_games(self) -> Iterator[PoolGame]:
        """Yield each game once, in the week where it is now scheduled."""
        return (game for week in self.weeks for game in week.games if not game.source.is_moved)

    @cached_property
    def weeks_by_number(self) -> dict[int, PoolWeek]:
        return {week.number: week for week in self.weeks}

    def find_week(self, number: int) -> PoolWeek | None:
        return self.weeks_by_number.get(number)

    def get_week(self, number: int) -> PoolWeek:
        week = self.find_week(number)
        if week is None:
            raise NotFoundError(
                "week_not_found",
                f"This pool has no games in week {number}",
                f"week={number} is outside the pool's weeks or has no games",
            )
        return week

    def find_scheduled_game(self, game: Game) -> PoolGame | None:
        week = self.find_week(game.week)
        return week.games_by_id.get(game.id) if week else None

    def get_game(self, game_id: UUID) -> PoolGame:
        game = next((game for game in self.iterate_games() if game.id == game_id), None)
        if game is None:
            raise NotFoundError(
                "game_not_found", "Game not found", f"The pool has no gameId={game_id}"
            )
        return game

    @cached_property
    def current_week(self) -> PoolWeek | None:
        for week, next_week in pairwise(self.weeks):
            is_next_week_near = next_week.first_kickoff - self.now < WEEK_ADVANCE_LEAD_TIME
            if not week.is_finished and not is_next_week_near:
                return week
        return self.weeks[-1] if self.weeks else None

    @property
    def due_weeks(self) -> list[PoolWeek]:
        """The weeks, up to the current one, that can still take a pick."""
        current_week = self.current_week
        if current_week is None:
            return []
        return [
            week for week in self.weeks if week.open_games and week.number <= current_week.number
        ]

    @property
    def last_started_week(self) -> PoolWeek | None:
        return next((week for week in reversed(self.weeks) if week.has_started), None)

    @property
    def latest_week_number(self) -> int:
        """The week that a commissioner's action is dated to."""
        weeks = filter(None, (self.current_week, self.last_started_week))
        return max((week.number for week in weeks), default=1)

    @property
    def next_lock_time(self) -> datetime | None:
        return min(filter(None, (week.next_lock_time for week in self.weeks)), default=None)

    @property
    def has_started(self) -> bool:
        return self.last_started_week is not None

    @property
    def status(self) -> PoolStatus:
        end_statuses = (GameStatus.FINAL, GameStatus.CANCELLED)
        if self.weeks and all(game.result.status in end_statuses for game in self.iterate_games()):
            return PoolStatus.COMPLETED
        return PoolStatus.ACTIVE if self.has_started else PoolStatus.SETUP
