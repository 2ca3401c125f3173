from collections.abc import Sequence

from hashmark.core.text import format_count
from hashmark.formats.base import PoolFormat
from hashmark.formats.player_names import normalize_player_name
from hashmark.formats.types import (
    FormatOptions,
    GameResult,
    GameState,
    Outcome,
    PickScore,
    PickSetContext,
    PickSetError,
    RulesText,
    Selection,
)


class TouchdownCalls(PoolFormat):
    label = "Touchdown Calls"
    has_players = True

    def get_pick_limit(self, options: FormatOptions, game_count: int) -> int:
        return options.td_picks_per_week

    def can_score(self, result: GameResult) -> bool:
        return super().can_score(result) and result.touchdown_scorers is not None

    def validate_distinct_picks(self, picks: Sequence[Selection], context: PickSetContext) -> None:
        called_players = set()
        for pick in picks:
            player = (pick.team, normalize_player_name(pick.player_name or ""))
            if player in called_players:
                raise PickSetError(
                    "duplicate_player",
                    f"You already called {pick.player_name} this week",
                    f"playerName={pick.player_name!r} of team={pick.team!r} is in picks twice",
                    [pick.game_id],
                )
            called_players.add(player)

    def score_pick(self, pick: Selection, game: GameState, options: FormatOptions) -> PickScore:
        name_key = normalize_player_name(pick.player_name or "")
        has_scored = any(
            scorer["team"] == pick.team and normalize_player_name(scorer["player_name"]) == name_key
            for scorer in game.result.touchdown_scorers or []
        )
        return PickScore(1, Outcome.WIN) if has_scored else PickScore(0, Outcome.LOSS)

    def build_rules_text(self, options: FormatOptions) -> RulesText:
        player_count = format_count(options.td_picks_per_week, "player")
        return RulesText(
            picking=[
                f"Each week, call up to {player_count} who you think will score a touchdown.",
                "A call locks with that player's game.",
            ],
            scoring=[
                "A player who scores earns you 1 point, however many times they score.",
                "Calls are scored once the game is final and its scorers are recorded.",
            ],
            example="One of your players scores twice and the others don't score. "
            "You earn 1 point.",
        )
