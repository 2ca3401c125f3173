"""Applies a change of settings. Callers hold the pool's lock."""

from collections.abc import Collection, Mapping

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.core.errors import ConflictError
from hashmark.core.text import format_count
from hashmark.games.service import load_league_schedule, load_pool_schedule
from hashmark.leagues.models import Schedule
from hashmark.pool_settings import invalidation
from hashmark.pool_settings.changes import (
    ALWAYS_EDITABLE_SETTINGS,
    find_changes,
    require_unfrozen_settings,
)
from hashmark.pool_settings.descriptions import describe_settings
from hashmark.pool_settings.schemas import PoolUpdate
from hashmark.pool_setup.creation import apply_default_weeks
from hashmark.pool_setup.validation import validate_settings
from hashmark.pools.access import PoolAccess
from hashmark.realtime.publisher import publish_pool_changes
from hashmark.standings.scoring import score_pools

WEEK_SETTINGS = {"format", "start_week", "end_week", "includes_playoffs"}


async def store_changes(
    session: AsyncSession, *, access: PoolAccess, changes: Mapping[str, object]
) -> None:
    pool = access.pool
    league = await session.get_one(Schedule, pool.schedule_id)
    league_schedule = await load_league_schedule(session, schedule_id=league.id, now=access.now)
    old_descriptions = describe_settings(pool, league_schedule)

    # No query may run between here and the validation: it would flush invalid values.
    pool.sqlmodel_update(dict(changes))
    if league.is_private:
        pool.includes_playoffs = True
    elif changes.keys() & WEEK_SETTINGS and pool.rules.has_picks:
        has_chosen_playoffs = pool.includes_playoffs
        apply_default_weeks(pool, league_schedule)
        pool.includes_playoffs |= has_chosen_playoffs
    validate_settings(pool, league_schedule)

    for label, new_value in describe_settings(pool, league_schedule).items():
        if new_value != old_descriptions[label]:
            record_audit_event(
                session,
                access,
                AuditAction.SETTING_CHANGED,
                subject=label,
                old_value=old_descriptions[label],
                new_value=new_value,
            )


async def enforce_new_rules(
    session: AsyncSession, *, access: PoolAccess, names: Collection[str]
) -> list[str]:
    """Discard what the changed settings `names` invalidate. Return a sentence per consequence."""
    pool = access.pool
    schedule = await load_pool_schedule(session, pool=pool, now=access.now)
    entry_count = await invalidation.remove_excess_entries(
        session, access=access, schedule=schedule
    )
    pick_count = await invalidation.delete_invalid_picks(
        session, pool=pool, schedule=schedule, has_format_changed="format" in names
    )
    if "box_game_id" in names:
        square_count = await invalidation.delete_grid(session, pool=pool)
    else:
        square_count = await invalidation.delete_excess_squares(session, pool=pool)

    consequences = {
        f"{format_count(pick_count, 'saved pick')} will be deleted.": pick_count > 0,
        f"{format_count(square_count, 'claimed square')} will be deleted.": square_count > 0,
        f"{format_count(entry_count, 'entry', 'entries')} will be removed.": entry_count > 0,
        "The pool will include games that have started, so its rules will lock at once.": (
            schedule.has_started
        ),
    }
    return [sentence for sentence, is_true in consequences.items() if is_true]


async def update_settings(session: AsyncSession, *, access: PoolAccess, update: PoolUpdate) -> None:
    pool = access.pool
    schedule = await load_pool_schedule(session, pool=pool, now=access.now)
    changes = find_changes(pool, schedule, update)
    if not changes:
        return
    rule_names = changes.keys() - ALWAYS_EDITABLE_SETTINGS
    require_unfrozen_settings(schedule, rule_names)
    await store_changes(session, access=access, changes=changes)
    if not rule_names:
        await publish_pool_changes(session, pools=[pool])
        return

    # The refusal rolls the transaction back, so its counts are exactly what a confirmation deletes.
    consequences = await enforce_new_rules(session, access=access, names=rule_names)
    if consequences and not update.is_confirmed:
        raise ConflictError(
            "confirmation_required",
            " ".join(consequences),
            "The change cannot be undone; repeat the request with isConfirmed=true",
        )
    await score_pools(session, pools=[pool], game_ids=None, now=access.now)
