"""Turns a pool's plan into its settings, members and entries."""

from datetime import timedelta
from uuid import UUID

from dev.seed.ids import derive_id
from dev.seed.kickoffs import CURRENT_WEEK, WEEK_COUNT
from dev.seed.members import DISPLAY_NAMES
from dev.seed.plans import PoolPlan
from dev.seed.season import Season
from hashmark.pools.models import Entry, LockRule, Membership, Pool, Visibility


def build_box_settings(plan: PoolPlan, season: Season) -> dict[str, object]:
    if plan.box_game_index is None:
        return {}
    game = season.get_game(week=CURRENT_WEEK, index=plan.box_game_index)
    return {"box_game_id": game.id, "start_week": game.week, "end_week": game.week}


def build_pool(plan: PoolPlan, season: Season, *, index: int) -> Pool:
    pool = Pool(
        id=derive_id(plan.name),
        name=plan.name,
        format=plan.format,
        schedule_id=season.schedule.id,
        commissioner_id=derive_id(plan.commissioner),
        invite_code=plan.invite_code,
        created_at=season.start_time - timedelta(days=14, hours=-index),
        lock_rule=LockRule.PER_GAME,
        visibility=Visibility.AFTER_LOCK,
        max_entries=1,
        start_week=1,
        end_week=WEEK_COUNT,
        against_spread=False,
        td_picks_per_week=3,
        box_squares_per_member=5,
        box_game_id=None,
        box_includes_overtime=False,
        note="",
        early_reminder_hours=24,
        final_reminder_hours=1,
        allows_proxy_picks=False,
        has_weekly_tiebreak=False,
        auto_pick_week_limit=0,
        has_projections=False,
        has_quick_picks=False,
    )
    return pool.sqlmodel_update(build_box_settings(plan, season) | plan.settings)


def build_memberships(plan: PoolPlan, pool: Pool) -> list[Membership]:
    return [
        Membership(
            pool_id=pool.id,
            user_id=derive_id(login),
            joined_at=pool.created_at + timedelta(hours=index),
        )
        for index, login in enumerate(plan.logins)
    ]


def derive_entry_id(pool: Pool, entry_name: str) -> UUID:
    return derive_id(pool.id, entry_name)


def build_entries(plan: PoolPlan, pool: Pool) -> list[Entry]:
    first_entries = [(login, DISPLAY_NAMES[login]) for login in plan.logins]
    return [
        Entry(
            id=derive_entry_id(pool, name),
            pool_id=pool.id,
            user_id=derive_id(login),
            name=name,
            created_at=pool.created_at + timedelta(hours=index),
            sequence_number=index + 1,
        )
        for index, (login, name) in enumerate([*first_entries, *plan.second_entries.items()])
    ]
