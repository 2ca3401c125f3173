"""Turns a pool's plan into its settings, members and entries."""

from datetime import timedelta
from uuid import UUID

from dev.seed.ids import derive_id
from dev.seed.kickoffs import CURRENT_WEEK, WEEK_COUNT
from dev.seed.members import DISPLAY_NAMES
from dev.seed.plans import PoolPlan
from dev.seed.season import Season
from hashmark.pools.models import Entry, Membership, Pool
from hashmark.pools.schemas import PoolSettings


def build_settings(plan: PoolPlan, season: Season) -> PoolSettings:
    if plan.box_game_index is None:
        defaults: dict[str, object] = {"start_week": 1, "end_week": WEEK_COUNT}
    else:
        defaults = {"box_game_id": season.get_game(week=CURRENT_WEEK, index=plan.box_game_index).id}
    return PoolSettings.model_validate(defaults | plan.settings)


def build_pool(plan: PoolPlan, season: Season, *, index: int) -> Pool:
    return Pool(
        id=derive_id(plan.name),
        name=plan.name,
        format=plan.format,
        schedule_id=season.schedule.id,
        commissioner_id=derive_id(plan.commissioner),
        invite_code=plan.invite_code,
        created_at=season.start_time - timedelta(days=14, hours=-index),
        includes_playoffs=False,
        **build_settings(plan, season).model_dump(by_alias=False),
    )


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
