from hashmark.formats.base import (
    SPREAD_EXAMPLE_TEXT,
    SPREAD_SCORING_TEXT,
    SpreadFormat,
)
from hashmark.formats.types import FormatOptions, RulesText


class BestBet(SpreadFormat):
    label = "Best Bet"

    def get_pick_limit(self, options: FormatOptions, game_count: int) -> int:
        return 1

    def build_rules_text(self, options: FormatOptions) -> RulesText:
        picking = [
            "Pick one team against the spread each week.",
            "Once your pick locks, you can't trade it for a later game.",
        ]
        return RulesText(picking, SPREAD_SCORING_TEXT, SPREAD_EXAMPLE_TEXT)
