from abc import ABC, abstractmethod
from collections import Counter
from collections.abc import Collection, Sequence
from typing import ClassVar, TypeVar

from hashmark.core.text import format_count
from hashmark.formats.types import (
    FormatOptions,
    GameResult,
    GameState,
    GameStatus,
    Outcome,
    PickScore,
    PickSetContext,
    PickSetError,
    RulesText,
    Selection,
)

GameT = TypeVar("GameT", bound=GameState)


def get_outcome(lead: float) -> Outcome:
    if lead == 0:
        return Outcome.TIE
    return Outcome.WIN if lead > 0 else Outcome.LOSS


def score_against_spread(pick: Selection, game: GameState) -> PickScore:
    outcome = get_outcome(game.get_lead(pick.team) + game.get_line(pick.team))
    return PickScore({Outcome.WIN: 1, Outcome.TIE: 0.5, Outcome.LOSS: 0}[outcome], outcome)


def score_straight_up(pick: Selection, game: GameState, *, points: float = 1) -> PickScore:
    outcome = get_outcome(game.get_lead(pick.team))
    return PickScore(points if outcome is Outcome.WIN else 0, outcome)


SPREAD_SCORING_TEXT = [
    "A pick earns 1 point if its team covers the spread, and 0.5 for a push.",
    "A missing pick earns nothing.",
]
SPREAD_EXAMPLE_TEXT = (
    "The home team is favored by 3.5 and wins 24–21. It won by only 3, so a pick on the away "
    "team earns 1 point and a pick on the home team earns 0."
)


class PoolFormat(ABC):
    """The rules of one format. They use no database, HTTP or clock."""

    label: ClassVar[str]
    has_picks: ClassVar[bool] = True
    has_weights: ClassVar[bool] = False
    has_margins: ClassVar[bool] = False
    has_players: ClassVar[bool] = False
    has_elimination: ClassVar[bool] = False
    supports_auto_pick: ClassVar[bool] = False
    supports_weekly_tiebreak: ClassVar[bool] = False

    @abstractmethod
    def get_pick_limit(self, options: FormatOptions, game_count: int) -> int: ...

    @abstractmethod
    def score_pick(self, pick: Selection, game: GameState, options: FormatOptions) -> PickScore:
        """Score a pick on a game for which `can_score` is true."""

    @abstractmethod
    def build_rules_text(self, options: FormatOptions) -> RulesText: ...

    def uses_spread(self, options: FormatOptions) -> bool:
        return False

    def can_score(self, result: GameResult) -> bool:
        return result.status is GameStatus.FINAL

    def validate_pick_set(self, picks: Sequence[Selection], context: PickSetContext) -> None:
        """Raise `PickSetError` unless `picks`, all on `context.games`, can be saved."""
        limit = self.get_pick_limit(context.options, len(context.games))
        self.validate_distinct_picks(picks, context)
        if len(picks) > limit:
            raise PickSetError(
                "too_many_picks",
                f"You can make {format_count(limit, 'pick')} this week",
                f"picks has {len(picks)} items; the limit is {limit}",
                [pick.game_id for pick in picks[limit:]],
            )

    def validate_distinct_picks(self, picks: Sequence[Selection], context: PickSetContext) -> None:
        for game_id, pick_count in Counter(pick.game_id for pick in picks).items():
            if pick_count > 1:
                raise PickSetError(
                    "duplicate_game",
                    f"Pick only one team in {context.games[game_id].label}",
                    f"picks has {pick_count} items with gameId={game_id}",
                    [game_id],
                )

    def fit_pick(self, pick: Selection, picks: Sequence[Selection], game_count: int) -> Selection:
        """Return `pick` as it can join `picks`, for a pick that the server adds by itself."""
        return pick

    def list_due_games(
        self, picks: Sequence[Selection], games: Collection[GameT], options: FormatOptions
    ) -> list[GameT]:
        """Return the open games of a week that could still complete `picks`."""
        if len(picks) >= self.get_pick_limit(options, len(games)):
            return []
        picked_game_ids = set() if self.has_players else {pick.game_id for pick in picks}
        return [game for game in games if game.is_open and game.id not in picked_game_ids]

    def count_due_picks(
        self, picks: Sequence[Selection], games: Collection[GameState], options: FormatOptions
    ) -> int:
        due_game_count = len(self.list_due_games(picks, games, options))
        free_slot_count = self.get_pick_limit(options, len(games)) - len(picks)
        if due_game_count == 0:
            return 0
        return free_slot_count if self.has_players else min(free_slot_count, due_game_count)


class SpreadFormat(PoolFormat):
    """A format that is always played against the spread."""

    def uses_spread(self, options: FormatOptions) -> bool:
        return True

    def score_pick(self, pick: Selection, game: GameState, options: FormatOptions) -> PickScore:
        return score_against_spread(pick, game)
