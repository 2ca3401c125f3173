from hashmark.games.pool_schedule import PoolSchedule


def get_default_weeks(league_schedule: PoolSchedule) -> tuple[int, int]:
    """Return a new pool's start and end week, given `ScheduleBuilder.build_league_schedule`."""
    weeks = league_schedule.weeks
    if league_schedule.current_week is None:
        return 1, 1
    start_week = next(
        (week for week in weeks if not week.has_started and week.open_games),
        league_schedule.current_week,
    )
    regular_weeks = [
        week for week in weeks if week.number >= start_week.number and not week.is_playoff
    ]
    return start_week.number, (regular_weeks or weeks)[-1].number
