"""A game as one pool sees it. Every result, line and lock is decided here."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple

from hashmark.formats.types import GameResult, GameState, GameStatus
from hashmark.games.models import GameOverride, GameSnapshot
from hashmark.leagues.models import Game
from hashmark.pools.models import LockRule


class GameSource(NamedTuple):
    """The stored rows that describe one game in one week of one pool."""

    game: Game
    override: GameOverride | None = None
    snapshot: GameSnapshot | None = None

    @property
    def is_moved(self) -> bool:
        """Whether the game has left the week in which it is listed here."""
        return self.snapshot is not None and self.snapshot.week != self.game.week

    @property
    def is_result_overridden(self) -> bool:
        return self.override is not None and self.override.status is not None

    @property
    def follows_feed_line(self) -> bool:
        override = self.override
        if override is None:
            return True
        return override.commissioner_line is None and override.frozen_line is None


@dataclass(frozen=True, kw_only=True)
class PoolGame(GameState):
    source: GameSource
    week: int
    kickoff: datetime
    lock_time: datetime
    has_started: bool
    """Whether this game itself has begun, as opposed to being locked with its week."""


def get_result(source: GameSource) -> GameResult:
    game, override, _ = source
    if source.is_moved:
        return GameResult(GameStatus.CANCELLED)
    if override is None or override.status is None:
        return GameResult(
            game.status,
            game.home_score,
            game.away_score,
            game.quarter_scores,
            game.touchdown_scorers,
        )
    return GameResult(
        override.status,
        override.home_score,
        override.away_score,
        (game if override.quarter_scores is None else override).quarter_scores,
        (game if override.touchdown_scorers is None else override).touchdown_scorers,
    )


def find_line(source: GameSource) -> float | None:
    game, override, _ = source
    if override is not None and override.commissioner_line is not None:
        return override.commissioner_line
    if override is not None and override.frozen_line is not None:
        return override.frozen_line
    return game.home_line


def get_kickoff(source: GameSource) -> datetime:
    if source.snapshot is not None and source.is_moved:
        return source.snapshot.kickoff
    return source.game.kickoff


def has_game_started(source: GameSource, status: GameStatus, now: datetime) -> bool:
    if source.snapshot is not None and source.snapshot.is_locked:
        return True
    if status.is_void:
        return False
    return status is not GameStatus.SCHEDULED or now >= source.game.kickoff


def build_week_games(
    week: int, sources: Sequence[GameSource], lock_rule: LockRule, now: datetime
) -> list[PoolGame]:
    """Return one week's games in kickoff order."""
    rows = []
    for source in sources:
        result = get_result(source)
        rows.append(
            (source, result, get_kickoff(source), has_game_started(source, result.status, now))
        )

    is_week_locked = False
    week_lock_times = []
    if lock_rule is LockRule.WEEK_START:
        is_week_locked = any(has_started for *_, has_started in rows)
        week_lock_times = [kickoff for _, result, kickoff, _ in rows if not result.status.is_void]

    games = [
        PoolGame(
            id=source.game.id,
            home_team=source.game.home_team,
            away_team=source.game.away_team,
            home_line=find_line(source) or 0,
            result=result,
            is_locked=is_week_locked or has_started or now >= kickoff,
            source=source,
            week=week,
            kickoff=kickoff,
            lock_time=min([kickoff, *week_lock_times]),
            has_started=has_started,
        )
        for source, result, kickoff, has_started in rows
    ]
    return sorted(games, key=lambda game: (game.kickoff, game.home_team))
