from collections.abc import Sequence

from hashmark.formats.base import PoolFormat, get_outcome
from hashmark.formats.types import (
    FormatOptions,
    GameState,
    PickScore,
    PickSetContext,
    PickSetError,
    RulesText,
    Selection,
)

MAX_MARGIN = 99


class Margin(PoolFormat):
    label = "Margin"
    has_margins = True

    def get_pick_limit(self, options: FormatOptions, game_count: int) -> int:
        return 1

    def validate_pick_set(self, picks: Sequence[Selection], context: PickSetContext) -> None:
        super().validate_pick_set(picks, context)
        for pick in picks:
            if pick.margin is None or not 1 <= pick.margin <= MAX_MARGIN:
                raise PickSetError(
                    "invalid_margin",
                    f"Give {context.games[pick.game_id].label} a margin from 1 to {MAX_MARGIN}",
                    f"margin={pick.margin} of gameId={pick.game_id} is not in 1..{MAX_MARGIN}",
                    [pick.game_id],
                )

    def score_pick(self, pick: Selection, game: GameState, options: FormatOptions) -> PickScore:
        actual_margin = game.get_lead(pick.team)
        tiebreak = abs((pick.margin or 0) - actual_margin)
        return PickScore(actual_margin, get_outcome(actual_margin), tiebreak)

    def build_rules_text(self, options: FormatOptions) -> RulesText:
        return RulesText(
            picking=[
                f"Pick one team each week, and how much it will win by, from 1 to {MAX_MARGIN}.",
                "You can pick the same team again in a later week.",
                "Once your pick locks, you can't trade it for a later game.",
            ],
            scoring=[
                "If your team wins you gain its winning margin. If it loses you lose that many.",
                "A tied game earns nothing.",
                "Your tiebreaker adds up how far off your margins were. Lower is better.",
                "A missed week adds nothing to your points or your tiebreaker.",
            ],
            example="You pick a team by 7 and it loses by 3. You lose 3 points, and 10 is added "
            "to your tiebreaker.",
        )
