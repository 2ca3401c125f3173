"""Configures a pick generator for each entry of a pool, and inserts its picks and history."""

from datetime import timedelta
from random import Random

from sqlmodel import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.kickoffs import CURRENT_WEEK
from dev.seed.members import DISPLAY_NAMES, MAIN_LOGIN
from dev.seed.picks import PickGenerator
from dev.seed.plans import PoolPlan
from dev.seed.season import Season
from hashmark.picks.models import Pick, PickSet, PickSetChange, PickSource
from hashmark.picks.storage import serialize_selection
from hashmark.pools.models import Entry, Pool

SURVIVAL_CHANCE = 0.17
LATE_ENTRY_CHANCE = 0.15
LATE_ENTRY_DUE_PICK_COUNT = 12


def create_generator(plan: PoolPlan, season: Season, pool: Pool, entry: Entry) -> PickGenerator:
    random = Random(f"{plan.name}/{entry.name}")
    if entry.name == DISPLAY_NAMES[MAIN_LOGIN]:
        return PickGenerator(
            season, pool, random, plan.accuracy, plan.due_pick_count, plan.eliminated_week
        )
    is_late = random.random() < LATE_ENTRY_CHANCE
    is_eliminated = pool.rules.has_elimination and random.random() > SURVIVAL_CHANCE
    return PickGenerator(
        season,
        pool,
        random,
        accuracy=plan.accuracy - random.uniform(0.02, 0.12),
        due_pick_count=LATE_ENTRY_DUE_PICK_COUNT if is_late else 0,
        eliminated_week=random.randrange(1, CURRENT_WEEK) if is_eliminated else None,
    )


async def insert_picks(
    session: AsyncSession, *, plan: PoolPlan, season: Season, pool: Pool, entries: list[Entry]
) -> None:
    pick_set_rows: list[dict[str, object]] = []
    pick_rows: list[dict[str, object]] = []
    change_rows: list[dict[str, object]] = []
    for entry in entries:
        generator = create_generator(plan, season, pool, entry)
        for week, picks in generator.generate_pick_sets().items():
            first_kickoff = season.get_game(week=week, index=0).kickoff
            saved_at = first_kickoff - timedelta(minutes=generator.random.randint(10, 2000))
            key = {"entry_id": entry.id, "week": week}
            prediction = generator.random.randint(34, 56) if pool.has_weekly_tiebreak else None
            pick_set_rows.append(
                {**key, "revision": 1, "total_points_prediction": prediction, "saved_at": saved_at}
            )
            change_rows.append(
                {
                    **key,
                    "source": PickSource.MEMBER,
                    "added_picks": [serialize_selection(pick) for pick in picks],
                    "removed_picks": [],
                    "old_prediction": None,
                    "new_prediction": prediction,
                    "saved_at": saved_at,
                }
            )
            pick_rows += [
                {
                    **key,
                    **pick._asdict(),
                    "pool_id": pool.id,
                    "player_key": pick.player_name and f"{pick.team} {pick.player_name}",
                    "source": PickSource.MEMBER,
                    "submitted_at": saved_at,
                }
                for pick in picks
            ]
    if pick_rows:
        await session.exec(insert(PickSet), params=pick_set_rows)
        await session.exec(insert(Pick), params=pick_rows)
        await session.exec(insert(PickSetChange), params=change_rows)
