"""The Rules tab, generated from a pool's settings."""

from hashmark.core.text import format_count
from hashmark.games.pool_schedule import PoolSchedule
from hashmark.overview.schemas import RulesPublic, RulesSectionPublic
from hashmark.pools.models import LockRule, Pool, Visibility

MONEY_STATEMENT = (
    "Hashmark keeps score and never handles money. It holds no entry fees, takes no bets, sets "
    "no prizes and pays no winnings."
)
LOCK_TEXT = {
    LockRule.PER_GAME: "Each pick locks at its game's kickoff.",
    LockRule.WEEK_START: "All of a week's picks lock at that week's first kickoff.",
}
VISIBILITY_TEXT = {
    Visibility.AFTER_LOCK: "Other members can see a pick once it locks.",
    Visibility.ALWAYS: "Other members can see your picks at any time, even before they lock.",
    Visibility.NEVER: "Other members never see your picks, only your totals.",
}


def describe_season(pool: Pool, schedule: PoolSchedule) -> list[str]:
    entries = f"Each member can have {format_count(pool.max_entries, 'entry', 'entries')}."
    if not schedule.weeks:
        return ["The commissioner hasn't added any games yet.", entries]
    first_week, last_week = schedule.weeks[0], schedule.weeks[-1]
    if not pool.rules.has_picks:
        return [f"This pool is played on one game: {first_week.games[0].label}.", entries]
    if first_week is last_week:
        return [f"This pool plays {first_week.label}.", entries]
    return [f"This pool runs from {first_week.label} through {last_week.label}.", entries]


def describe_locks(pool: Pool) -> list[str]:
    return [
        LOCK_TEXT[pool.lock_rule],
        "Picks save as you make them. You can change them until they lock, and pick future weeks "
        "early.",
        "A postponed or cancelled game scores nothing and takes no new picks.",
        "A game that moves within its week keeps its picks. If it moves to another week, your pick "
        "stays behind as if the game were cancelled.",
        f"If you have picks due, you're reminded {format_count(pool.early_reminder_hours, 'hour')} "
        f"and {format_count(pool.final_reminder_hours, 'hour')} before they lock.",
    ]


def describe_visibility(pool: Pool) -> list[str]:
    return [VISIBILITY_TEXT[pool.visibility], "The commissioner can always see every pick."]


def describe_spreads() -> list[str]:
    return [
        "One spread scores everyone: the one in place when the game's picks lock, even if you "
        "picked earlier. You're notified if it changes after you pick.",
        "The commissioner can set any spread until then. A game without one counts as even.",
    ]


def describe_standings(pool: Pool) -> list[str]:
    tiebreak = "the lower tiebreaker, then by " if pool.rules.has_margins else ""
    paragraphs = [f"Entries tied on points are ranked by {tiebreak}which was created first."]
    if pool.rules.has_elimination:
        paragraphs.insert(0, "Entries rank by how long they last, then by points.")
    if pool.has_weekly_tiebreak:
        paragraphs.append(
            "Each week, predict the total points of its last game. If entries are tied at the "
            "top, the closest prediction wins the week. It locks and is hidden like a pick on "
            "that game."
        )
    elif pool.rules.has_picks and not pool.rules.has_elimination:
        paragraphs.append("Entries tied at the top of a week share that week's win.")
    paragraphs.append(
        "The commissioner can correct a result, adjust season points with a reason, or mark an "
        "entry out. Every such change is in the Activity log."
    )
    return paragraphs


def describe_options(pool: Pool) -> list[str]:
    """Return a paragraph for each extra that is turned on."""
    action = "enter picks" if pool.rules.has_picks else "claim squares"
    weight = ", with your lowest free weight" if pool.rules.has_weights else ""
    paragraphs = {
        f"The commissioner can {action} for any entry, under the same deadlines, and keep entries "
        "for people without the app. This is marked and logged, and the entry's member is "
        "notified.": pool.allows_proxy_picks,
        "If you leave a game empty, you get the favorite when it locks (the home team if there is "
        f"no spread){weight}. These picks are marked as automatic, and an entry gets them in "
        f"{format_count(pool.auto_pick_week_limit, 'week')} at most.": pool.auto_pick_week_limit,
        "During games, Standings can show the table if the scores hold, and what would follow "
        "if the teams you choose win. Both are unofficial and count only the picks that you can "
        "see.": pool.has_projections,
        "You can fill open games with the favorites or the home teams, or copy picks from your "
        "other entries and pools of this format and league.": pool.has_quick_picks,
    }
    return [paragraph for paragraph, is_enabled in paragraphs.items() if is_enabled]


def build_rules(pool: Pool, schedule: PoolSchedule) -> RulesPublic:
    text, has_picks = pool.rules.build_rules_text(pool), pool.rules.has_picks
    sections = {
        "How to play": text.picking,
        "Scoring": text.scoring,
        "Spreads": describe_spreads() if pool.rules.uses_spread(pool) else [],
        "Deadlines": describe_locks(pool) if has_picks else [],
        "Who sees picks": describe_visibility(pool) if has_picks else [],
        "Standings": describe_standings(pool),
        "Extras": describe_options(pool),
        "Season and entries": describe_season(pool, schedule),
    }
    return RulesPublic(
        sections=[
            RulesSectionPublic(title=title, paragraphs=paragraphs)
            for title, paragraphs in sections.items()
            if paragraphs
        ],
        example=text.example,
        note=pool.note,
        money_statement=MONEY_STATEMENT,
    )
