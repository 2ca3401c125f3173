from collections.abc import Sequence

from hashmark.formats.base import PoolFormat, score_straight_up
from hashmark.formats.types import (
    FormatOptions,
    GameState,
    PickScore,
    PickSetContext,
    PickSetError,
    RulesText,
    Selection,
)


class Confidence(PoolFormat):
    label = "Confidence"
    has_weights = True
    supports_auto_pick = True
    supports_weekly_tiebreak = True

    def get_pick_limit(self, options: FormatOptions, game_count: int) -> int:
        return game_count

    def validate_pick_set(self, picks: Sequence[Selection], context: PickSetContext) -> None:
        super().validate_pick_set(picks, context)
        max_weight = len(context.games)
        games_by_weight: dict[int, GameState] = {}
        for pick in picks:
            game = context.games[pick.game_id]
            if pick.confidence is None or not 1 <= pick.confidence <= max_weight:
                raise PickSetError(
                    "invalid_weight",
                    f"Give {game.label} a weight from 1 to {max_weight}",
                    f"confidence={pick.confidence} of gameId={game.id} is not in 1..{max_weight}",
                    [game.id],
                )
            if other_game := games_by_weight.get(pick.confidence):
                raise PickSetError(
                    "duplicate_weight",
                    f"{other_game.label} and {game.label} both have weight {pick.confidence}. "
                    "Use each weight once.",
                    f"confidence={pick.confidence} is on gameIds {other_game.id} and {game.id}",
                    [other_game.id, game.id],
                )
            games_by_weight[pick.confidence] = game

    def fit_pick(self, pick: Selection, picks: Sequence[Selection], game_count: int) -> Selection:
        """Give `pick` the lowest free weight, unless it has a free one already."""
        free_weights = set(range(1, game_count + 1)).difference(item.confidence for item in picks)
        if pick.confidence in free_weights:
            return pick
        return pick._replace(confidence=min(free_weights, default=None))

    def score_pick(self, pick: Selection, game: GameState, options: FormatOptions) -> PickScore:
        return score_straight_up(pick, game, points=pick.confidence or 0)

    def build_rules_text(self, options: FormatOptions) -> RulesText:
        return RulesText(
            picking=[
                "Pick the winner of every game, then rank your picks from surest to least sure.",
                "In a 14-game week your surest pick has weight 14 and your least sure has 1. "
                "Each weight is used once.",
                "A locked pick keeps its weight.",
            ],
            scoring=[
                "A correct pick earns its weight. A wrong pick or a tied game earns nothing.",
                "A postponed or cancelled game needs no pick, and its weight earns nothing.",
            ],
            example="You rank four games 4, 3, 2 and 1, and miss only the 3. You earn 7 points.",
        )
