"""The "Results posted" notifications: once for each complete week and each Box quarter."""

from hashmark.box.state import BoxState
from hashmark.formats.box import QuarterSquare
from hashmark.notifications.models import NotificationKind
from hashmark.notifications.outbox import NotificationDraft
from hashmark.standings.plan import ScoringPlan

QUARTER_NAMES = {1: "1st", 2: "2nd", 3: "3rd", 4: "4th"}


def describe_quarter(box: BoxState, square: QuarterSquare) -> str:
    has_owner = box.find_owner(square.row, square.col) is not None
    return (
        f"{QUARTER_NAMES[square.quarter]} quarter: {box.game.away_team} {square.away_score}, "
        f"{box.game.home_team} {square.home_score}. "
        + ("See whose square won." if has_owner else "Nobody had that square.")
    )


def list_results(plan: ScoringPlan) -> dict[int, str]:
    """Return the text for each decided week or quarter that has not been announced."""
    announced_periods = plan.pool.announced_periods
    if plan.box is None:
        return {
            week.number: f"{week.label} results are in. See where you stand."
            for week in plan.schedule.weeks
            if week.number not in announced_periods and plan.is_week_complete(week)
        }
    return {
        square.quarter: describe_quarter(plan.box, square)
        for square in plan.box.winning_squares
        if square.quarter not in announced_periods
    }


def draft_announcements(plan: ScoringPlan) -> list[NotificationDraft]:
    """Return the pool's new announcements, and record them as made."""
    pool, results = plan.pool, list_results(plan)
    if not results:
        return []
    pool.announced_periods = [*pool.announced_periods, *results]
    if pool.is_being_created:
        return []
    return [
        NotificationDraft(
            pool=pool, kind=NotificationKind.RESULTS, body=body, week=None if plan.box else period
        )
        for period, body in results.items()
    ]
