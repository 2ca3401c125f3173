"""Decides which of a request's settings differ from the pool's, and whether they may."""

from collections.abc import Collection

from pydantic.alias_generators import to_camel

from hashmark.core.errors import ConflictError
from hashmark.formats.registry import FORMATS
from hashmark.games.pool_schedule import PoolSchedule
from hashmark.pool_settings.schemas import PoolUpdate
from hashmark.pools.models import Pool

ALWAYS_EDITABLE_SETTINGS = {"note", "visibility", "early_reminder_hours", "final_reminder_hours"}


def get_format_resets(pool: Pool, update: PoolUpdate) -> dict[str, object]:
    """Return the values that reset the settings which do not carry over to a new format."""
    if "format" not in update.model_fields_set:
        return {}
    rules = FORMATS[update.format]
    resets: dict[str, object] = {}
    if not rules.supports_weekly_tiebreak:
        resets["has_weekly_tiebreak"] = False
    if not rules.supports_auto_pick:
        resets["auto_pick_week_limit"] = 0
    if rules.has_picks and not pool.rules.has_picks:
        # A Box pool ignores its weeks, so any that it holds are left from an earlier format.
        resets |= dict.fromkeys(["box_game_id", "start_week", "end_week"])
        resets["includes_playoffs"] = False
    return resets


def find_changes(pool: Pool, schedule: PoolSchedule, update: PoolUpdate) -> dict[str, object]:
    """Return the new values by attribute name."""
    values = get_format_resets(pool, update) | update.model_dump(
        by_alias=False, exclude_unset=True, exclude={"is_confirmed", "is_end_week_open"}
    )
    changes = {name: value for name, value in values.items() if value != getattr(pool, name)}

    # A client reads an open end as the week that it resolves to, and may send that week back.
    is_leaving_box = "format" in changes and not pool.rules.has_picks
    if schedule.weeks and not is_leaving_box and "includes_playoffs" not in changes:
        if pool.start_week is None and changes.get("start_week") == schedule.weeks[0].number:
            del changes["start_week"]
        is_end_open = pool.end_week is None and update.is_end_week_open
        if is_end_open and changes.get("end_week") == schedule.weeks[-1].number:
            del changes["end_week"]
    return changes


def require_unfrozen_settings(schedule: PoolSchedule, names: Collection[str]) -> None:
    if names and schedule.has_started:
        raise ConflictError(
            "settings_frozen",
            "The pool has started, so only the note, pick visibility and reminder times can change",
            f"{', '.join(sorted(map(to_camel, names)))} cannot change after the pool's first lock",
        )
