"""Copies one of a member's pick sets to another of their entries."""

from collections.abc import Sequence
from typing import NamedTuple

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.errors import ConflictError
from hashmark.formats.types import PickSetContext, PickSetError, Selection
from hashmark.games.pool_schedule import PoolWeek
from hashmark.games.service import load_pool_week
from hashmark.picks.reading import build_pick_set_public
from hashmark.picks.saving import build_context, save_pick_set
from hashmark.picks.schemas import PickInput, PickSetUpdate
from hashmark.picks.storage import load_pick_set
from hashmark.pools.access import EntryAccess, build_foreign_entry_error
from hashmark.pools.models import Pool
from hashmark.quick_picks.schemas import CopyReportPublic, SkippedPickPublic


class Merge(NamedTuple):
    selections: list[Selection]
    skip_reasons: dict[Selection, str]


def require_compatible_entries(source: EntryAccess, target: EntryAccess) -> None:
    if not source.owns_entry(source.entry):
        raise build_foreign_entry_error(source.entry)
    target.require_option(target.pool.has_quick_picks, name="hasQuickPicks", label="Quick picks")
    is_same_schedule = source.pool.schedule_id == target.pool.schedule_id
    if not is_same_schedule or source.pool.format != target.pool.format:
        raise ConflictError(
            "pools_differ",
            "Picks can be copied only between pools of the same format and league",
            f"poolIds {source.pool.id} and {target.pool.id} differ in format or schedule",
        )


def find_rule_violation(
    pool: Pool, context: PickSetContext, selections: Sequence[Selection]
) -> str | None:
    try:
        pool.rules.validate_pick_set(selections, context)
    except PickSetError as error:
        return error.message
    return None


def find_skip_reason(
    pool: Pool, context: PickSetContext, selections: Sequence[Selection], pick: Selection
) -> str | None:
    game = context.games.get(pick.game_id)
    if game is None:
        return "That game isn't in this week of the pool"
    if not game.is_open:
        return "Picks are locked" if game.is_locked else f"That game is {game.result.status}"
    return find_rule_violation(pool, context, [*selections, pick])


def merge_picks(
    pool: Pool, context: PickSetContext, saved: Sequence[Selection], copied: Sequence[Selection]
) -> Merge:
    """Keep the locked picks, add the copied ones that fit, then the open ones that still do."""
    selections = [pick for pick in saved if context.games[pick.game_id].is_locked]
    skip_reasons = {}
    for pick in copied:
        if pick in selections:
            continue
        if reason := find_skip_reason(pool, context, selections, pick):
            skip_reasons[pick] = reason
        else:
            selections.append(pick)
    for saved_pick in saved:
        pick = pool.rules.fit_pick(saved_pick, selections, len(context.games))
        if find_rule_violation(pool, context, [*selections, pick]) is None:
            selections.append(pick)
    return Merge(selections, skip_reasons)


def build_skipped_pick(week: PoolWeek, pick: Selection, reason: str) -> SkippedPickPublic:
    return SkippedPickPublic(
        game_label=week.games_by_id[pick.game_id].label,
        pick_label=pick.player_name or pick.team,
        reason=reason,
    )


async def copy_pick_set(
    session: AsyncSession, *, source: EntryAccess, target: EntryAccess, week_number: int
) -> CopyReportPublic:
    require_compatible_entries(source, target)
    pool, now = target.pool, target.now
    source_week = await load_pool_week(session, pool=source.pool, week=week_number, now=now)
    week = await load_pool_week(session, pool=pool, week=week_number, now=now)
    copied = await load_pick_set(session, pool=source.pool, entry=source.entry, week=week_number)
    saved = await load_pick_set(session, pool=pool, entry=target.entry, week=week_number)

    merge = merge_picks(pool, build_context(pool, week, saved), saved.selections, copied.selections)
    update = PickSetUpdate(picks=[PickInput(**pick._asdict()) for pick in merge.selections])
    if copied.prediction is not None and week.last_game and week.last_game.is_open:
        update.total_points_prediction = copied.prediction
    saved = await save_pick_set(session, access=target, week=week, update=update)
    return CopyReportPublic(
        copied_count=len(copied.picks) - len(merge.skip_reasons),
        skipped_picks=[
            build_skipped_pick(source_week, pick, reason)
            for pick, reason in merge.skip_reasons.items()
        ],
        pick_set=await build_pick_set_public(session, pool=pool, week=week, saved=saved),
    )
