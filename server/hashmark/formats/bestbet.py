from hashmark.formats.base import (
    SPREAD_EXAMPLE_TEXT,
    SPREAD_SCORING_TEXT,
    PoolFormat,
    score_against_spread,
)
from hashmark.formats.types import FormatOptions, GameState, PickScore, RulesText, Selection


class BestBet(PoolFormat):
    label = "Best Bet"

    def get_pick_limit(self, options: FormatOptions, game_count: int) -> int:
        return 1

    def uses_spread(self, options: FormatOptions) -> bool:
        return True

    def score_pick(self, pick: Selection, game: GameState, options: FormatOptions) -> PickScore:
        return score_against_spread(pick, game)

    def build_rules_text(self, options: FormatOptions) -> RulesText:
        picking = [
            "Pick one team against the spread each week.",
            "Once your pick locks, you can't trade it for a later game.",
        ]
        return RulesText(picking, SPREAD_SCORING_TEXT, SPREAD_EXAMPLE_TEXT)
