from hashmark.formats.base import (
    SPREAD_EXAMPLE_TEXT,
    SPREAD_SCORING_TEXT,
    PoolFormat,
    score_against_spread,
    score_straight_up,
)
from hashmark.formats.types import FormatOptions, GameState, PickScore, RulesText, Selection


class Pickem(PoolFormat):
    label = "Pick'em"
    supports_auto_pick = True
    supports_weekly_tiebreak = True

    def get_pick_limit(self, options: FormatOptions, game_count: int) -> int:
        return game_count

    def uses_spread(self, options: FormatOptions) -> bool:
        return options.against_spread

    def score_pick(self, pick: Selection, game: GameState, options: FormatOptions) -> PickScore:
        if options.against_spread:
            return score_against_spread(pick, game)
        return score_straight_up(pick, game)

    def build_rules_text(self, options: FormatOptions) -> RulesText:
        if options.against_spread:
            picking = ["Pick a team against the spread in every game, every week."]
            return RulesText(picking, SPREAD_SCORING_TEXT, SPREAD_EXAMPLE_TEXT)
        return RulesText(
            picking=["Pick the winner of every game, every week."],
            scoring=[
                "A correct pick earns 1 point.",
                "A tied game earns nothing and goes on your record as a tie.",
            ],
            example="You pick 14 games and 9 of your teams win. You earn 9 points that week.",
        )
