from hashmark.formats.base import (
    SPREAD_EXAMPLE_TEXT,
    SPREAD_SCORING_TEXT,
    SpreadFormat,
)
from hashmark.formats.types import FormatOptions, RulesText

PICKS_PER_WEEK = 5


class High5(SpreadFormat):
    label = "High 5"
    supports_weekly_tiebreak = True

    def get_pick_limit(self, options: FormatOptions, game_count: int) -> int:
        return min(PICKS_PER_WEEK, game_count)

    def build_rules_text(self, options: FormatOptions) -> RulesText:
        picking = [
            "Choose five games each week and pick a team against the spread in each.",
            "In a week with fewer than five games, pick them all.",
        ]
        return RulesText(picking, SPREAD_SCORING_TEXT, SPREAD_EXAMPLE_TEXT)
