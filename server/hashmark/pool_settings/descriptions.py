"""A pool's settings in members' words, for the audit log."""

from hashmark.core.text import format_count
from hashmark.games.pool_schedule import PoolSchedule
from hashmark.pools.models import LockRule, Pool, Visibility

LOCK_RULE_LABELS = {
    LockRule.PER_GAME: "At each game's kickoff",
    LockRule.WEEK_START: "At the week's first kickoff",
}
VISIBILITY_LABELS = {
    Visibility.AFTER_LOCK: "Once they lock",
    Visibility.ALWAYS: "Always",
    Visibility.NEVER: "Never",
}


def format_switch(is_on: bool) -> str:
    return "On" if is_on else "Off"


def format_week(number: int | None, league_schedule: PoolSchedule) -> str:
    if number is None:
        return "Not set"
    week = league_schedule.find_week(number)
    return week.label if week else f"Week {number}"


def format_end_week(pool: Pool, league_schedule: PoolSchedule) -> str:
    if pool.end_week is None and pool.rules.has_picks:
        return "End of the playoffs" if pool.includes_playoffs else "End of the regular season"
    return format_week(pool.end_week, league_schedule)


def format_box_game(pool: Pool, league_schedule: PoolSchedule) -> str:
    games = (game for game in league_schedule.iterate_games() if game.id == pool.box_game_id)
    return next((f"{game.label}, week {game.week}" for game in games), "None")


def describe_settings(pool: Pool, league_schedule: PoolSchedule) -> dict[str, str]:
    """Return each setting's value by its label."""
    auto_pick_limit = pool.auto_pick_week_limit
    return {
        "Pool name": pool.name,
        "Format": pool.rules.label,
        "Picks lock": LOCK_RULE_LABELS[pool.lock_rule],
        "Pick visibility": VISIBILITY_LABELS[pool.visibility],
        "Entries per member": str(pool.max_entries),
        "First week": format_week(pool.start_week, league_schedule),
        "Last week": format_end_week(pool, league_schedule),
        "Against the spread": format_switch(pool.against_spread),
        "Calls per week": str(pool.td_picks_per_week),
        "Squares per member": str(pool.box_squares_per_member),
        "Box game": format_box_game(pool, league_schedule),
        "Overtime counts": format_switch(pool.box_includes_overtime),
        "Commissioner's note": pool.note or "None",
        "Early reminder": f"{format_count(pool.early_reminder_hours, 'hour')} before",
        "Final reminder": f"{format_count(pool.final_reminder_hours, 'hour')} before",
        "Commissioner can pick for others": format_switch(pool.allows_proxy_picks),
        "Weekly tiebreaker": format_switch(pool.has_weekly_tiebreak),
        "Automatic picks": format_count(auto_pick_limit, "week") if auto_pick_limit else "Off",
        "Projections": format_switch(pool.has_projections),
        "Quick picks": format_switch(pool.has_quick_picks),
    }
