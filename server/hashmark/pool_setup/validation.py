"""The rules that a pool's settings must meet together, at creation and after each change."""

from hashmark.core.errors import InvalidInputError
from hashmark.games.pool_schedule import PoolSchedule
from hashmark.pools.models import Pool


def validate_options(pool: Pool) -> None:
    if pool.early_reminder_hours <= pool.final_reminder_hours:
        raise InvalidInputError(
            "invalid_reminder_times",
            "The early reminder must come before the final one",
            f"earlyReminderHours={pool.early_reminder_hours} must exceed "
            f"finalReminderHours={pool.final_reminder_hours}",
        )
    unsupported_options = {
        "hasWeeklyTiebreak": pool.has_weekly_tiebreak and not pool.rules.supports_weekly_tiebreak,
        "autoPickWeekLimit": pool.auto_pick_week_limit > 0 and not pool.rules.supports_auto_pick,
        "boxGameId": pool.box_game_id is not None and pool.rules.has_picks,
    }
    for name, is_unsupported in unsupported_options.items():
        if is_unsupported:
            raise InvalidInputError(
                "option_not_supported",
                f"That option isn't available in {pool.rules.label} pools",
                f"{name} does not apply to format={pool.format}",
            )


def validate_weeks(pool: Pool) -> None:
    if pool.start_week is None or pool.end_week is None:
        return
    if pool.start_week > pool.end_week:
        raise InvalidInputError(
            "invalid_weeks",
            "The last week can't come before the first",
            f"startWeek={pool.start_week} exceeds endWeek={pool.end_week}",
        )


def validate_box_game(pool: Pool, league_schedule: PoolSchedule) -> None:
    game_ids = {game.id for game in league_schedule.iterate_games()}
    is_empty_private_schedule = not game_ids and pool.box_game_id is None
    if pool.box_game_id not in game_ids and not is_empty_private_schedule:
        raise InvalidInputError(
            "invalid_box_game",
            "Choose the game for this grid",
            f"boxGameId={pool.box_game_id} is not a game of the pool's schedule",
        )


def validate_settings(pool: Pool, league_schedule: PoolSchedule) -> None:
    validate_options(pool)
    validate_weeks(pool)
    if not pool.rules.has_picks:
        validate_box_game(pool, league_schedule)
