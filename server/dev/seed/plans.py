"""The seeded pools. server/dev/README.md lists them."""

from dataclasses import dataclass, field

from dev.seed.members import LONG_NAME_MEMBERS, MAIN_LOGIN, list_logins
from hashmark.formats.types import FormatKey
from hashmark.pools.models import LockRule, Visibility


@dataclass(frozen=True)
class PoolPlan:
    name: str
    format: FormatKey
    invite_code: str
    logins: list[str]
    commissioner: str = MAIN_LOGIN
    settings: dict[str, object] = field(default_factory=dict)
    """Values for `PoolSettings` fields."""
    second_entries: dict[str, str] = field(default_factory=dict)
    """Entry names by login."""
    box_game_index: int | None = None
    """Among the current week's games. The digits are drawn if that game has begun."""

    # The rest describe the main login's first entry.
    accuracy: float = 0.58
    due_pick_count: int = 0
    eliminated_week: int | None = None


POOL_PLANS = [
    PoolPlan(
        "Third Floor Picks",
        FormatKey.PICKEM,
        "K7PM4Q",
        list_logins(38),
        settings={
            "against_spread": True,
            "max_entries": 2,
            "note": "The winner keeps the trophy on their desk until next September.",
        },
        second_entries={
            "priya": "Priya’s Underdogs",
            "wen": "Wen’s Coin Flips",
            "lou": "Little Lou",
            "sol": "Sol’s Road Teams",
        },
        due_pick_count=3,
    ),
    PoolPlan(
        "Neighborhood Picks",
        FormatKey.PICKEM,
        "N8BR4D",
        list_logins(20),
        commissioner="priya",
        settings={
            "max_entries": 3,
            "has_weekly_tiebreak": True,
            "has_projections": True,
            "has_quick_picks": True,
        },
        second_entries={MAIN_LOGIN: "Dana’s Long Shots"},
    ),
    PoolPlan(
        "Last One Standing",
        FormatKey.SURVIVOR,
        "ST4NDS",
        list_logins(64),
        due_pick_count=1,
    ),
    PoolPlan(
        "Knockout League",
        FormatKey.SURVIVOR,
        "KN2CKS",
        list_logins(16),
        commissioner="ray",
        eliminated_week=5,
    ),
    PoolPlan(
        "Sunday Dinner League", FormatKey.CONFIDENCE, "D2NNER", list_logins(12), accuracy=0.68
    ),
    PoolPlan(
        "Rivalry Squares",
        FormatKey.BOX,
        "SQ4RES",
        list_logins(24),
        settings={"box_squares_per_member": 4},
        box_game_index=1,
    ),
    PoolPlan(
        "Monday Night Squares",
        FormatKey.BOX,
        "MNDY77",
        list_logins(14),
        settings={"box_squares_per_member": 5, "allows_proxy_picks": True},
        box_game_index=-1,
    ),
    PoolPlan("End Zone Club", FormatKey.TDCALLS, "ENDZ6N", list_logins(18), commissioner="marco"),
    PoolPlan(
        "Friday Five",
        FormatKey.HIGH5,
        "F5VE55",
        list_logins(15),
        commissioner="wen",
        due_pick_count=2,
    ),
    PoolPlan(
        "Lock of the Week",
        FormatKey.BESTBET,
        "BEST88",
        list_logins(22),
        commissioner="lou",
        settings={"visibility": Visibility.NEVER, "has_projections": True},
    ),
    PoolPlan(
        "Blowout Club",
        FormatKey.MARGIN,
        "MRG9N2",
        list_logins(10),
        commissioner="hana",
        settings={"visibility": Visibility.ALWAYS, "has_projections": True},
    ),
    PoolPlan(
        "Opening Month Sprint",
        FormatKey.PICKEM,
        "SPR4NT",
        list_logins(9),
        settings={"end_week": 4, "lock_rule": LockRule.WEEK_START},
    ),
    PoolPlan(
        "Second Half Showdown",
        FormatKey.CONFIDENCE,
        "HAFT2M",
        list_logins(4),
        settings={"start_week": 10},
    ),
    PoolPlan(
        "Westmoreland Warehouse Workers",
        FormatKey.PICKEM,
        "WWW333",
        [*LONG_NAME_MEMBERS, MAIN_LOGIN],
        settings={"against_spread": True, "max_entries": 2, "allows_proxy_picks": True},
        second_entries={MAIN_LOGIN: "Dana’s Extremely Bold Upsetter"},
    ),
    PoolPlan(
        "Book Club Picks",
        FormatKey.PICKEM,
        "READ42",
        list_logins(7)[1:],
        commissioner="tess",
    ),
]
