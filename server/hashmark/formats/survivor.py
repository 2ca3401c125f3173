from collections.abc import Sequence

from hashmark.formats.base import PoolFormat
from hashmark.formats.types import (
    FormatOptions,
    GameState,
    Outcome,
    PickScore,
    PickSetContext,
    PickSetError,
    RulesText,
    Selection,
)


class Survivor(PoolFormat):
    label = "Survivor"
    has_elimination = True

    def get_pick_limit(self, options: FormatOptions, game_count: int) -> int:
        return 1

    def validate_pick_set(self, picks: Sequence[Selection], context: PickSetContext) -> None:
        super().validate_pick_set(picks, context)
        for pick in picks:
            if (used_week := context.used_team_weeks.get(pick.team)) is not None:
                raise PickSetError(
                    "team_already_used",
                    f"You already used {pick.team} in week {used_week}",
                    f"team={pick.team!r} of gameId={pick.game_id} is picked in week={used_week}",
                    [pick.game_id],
                )

    def score_pick(self, pick: Selection, game: GameState, options: FormatOptions) -> PickScore:
        if game.get_lead(pick.team) > 0:
            return PickScore(1, Outcome.WIN)
        return PickScore(0, Outcome.LOSS)

    def build_rules_text(self, options: FormatOptions) -> RulesText:
        return RulesText(
            picking=[
                "Pick one team to win each week.",
                "You can use each team once a season. A pick for a future week counts as used.",
                "Once your pick locks, you can't trade it for a later game.",
                "New entries close when the first week's last game locks.",
            ],
            scoring=[
                "If your team loses or ties, or you miss a week, you're out.",
                "If everyone still alive goes out in the same week, they all stay alive, with "
                "those teams used.",
                "A pick left on a postponed or cancelled game survives the week and uses the "
                "team, but earns no win.",
                "Each win earns 1 point. Entries still alive rank first, then those that lasted "
                "longest.",
                "The last entry alive is the winner, and can keep picking.",
            ],
            example="Your week 1 team wins, so you move on and can't pick it again. Your week 2 "
            "team ties, so you're out in week 2.",
        )
