"""The data of the Admin home."""

from collections import Counter
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.admin.attention import find_game_items, find_setup_items, list_revived_entry_items
from hashmark.admin.schemas import AdminSummaryPublic, MissingEntryPublic, WeekSummaryPublic
from hashmark.box.state import load_box_states
from hashmark.core.schemas import MAX_PAGE_SIZE
from hashmark.formats.types import GameStatus
from hashmark.games.pool_schedule import PoolWeek
from hashmark.games.service import load_pool_schedule
from hashmark.leagues.models import Player, Schedule
from hashmark.pools.access import PoolAccess
from hashmark.pools.models import Entry, Pool
from hashmark.reminders.progress_groups import GroupedEntry, ProgressGroup, list_progress_groups
from hashmark.standings.models import Adjustment


def is_complete(group: ProgressGroup) -> bool:
    """An entry with no pick in a fully locked week has nothing due, but is not complete."""
    return group.due_pick_count == 0 and group.pick_count > 0


def get_missing_sort_key(item: tuple[GroupedEntry, ProgressGroup]) -> tuple[int, str, UUID]:
    entry, group = item
    return group.pick_count, entry.name.casefold(), entry.id


async def summarize_week(session: AsyncSession, *, pool: Pool, week: PoolWeek) -> WeekSummaryPublic:
    groups = await list_progress_groups(session, pool_weeks=[(pool, week)])
    entry_count = sum(len(group.entries) for group in groups)
    missing = [
        (entry, group) for group in groups if not is_complete(group) for entry in group.entries
    ]
    missing.sort(key=get_missing_sort_key)
    status_counts = Counter(game.result.status for game in week.games)
    return WeekSummaryPublic(
        week=week.number,
        label=week.label,
        next_lock_at=week.next_lock_time,
        entry_count=entry_count,
        complete_entry_count=entry_count - len(missing),
        missing_entries=[
            MissingEntryPublic(
                id=entry.id,
                name=entry.name,
                pick_count=group.pick_count,
                due_pick_count=group.due_pick_count,
            )
            for entry, group in missing[:MAX_PAGE_SIZE]
        ],
        due_member_count=len(
            {entry.user_id for entry, group in missing if group.due_pick_count and entry.user_id}
        ),
        open_game_count=len(week.open_games),
        locked_game_count=len(week.playable_games) - len(week.open_games),
        live_game_count=status_counts[GameStatus.LIVE],
        final_game_count=status_counts[GameStatus.FINAL],
        overridden_game_count=sum(game.source.is_result_overridden for game in week.games),
    )


async def summarize_pool(session: AsyncSession, *, access: PoolAccess) -> AdminSummaryPublic:
    pool = access.pool
    league = await session.get_one(Schedule, pool.schedule_id)
    schedule = await load_pool_schedule(session, pool=pool, now=access.now)
    box = (await load_box_states(session, pools=[pool], schedules={pool.id: schedule})).get(pool.id)
    players = select(func.count()).where(Player.schedule_id == league.id)
    player_count = (await session.exec(players)).one()
    adjustments = (
        select(func.count())
        .select_from(Adjustment)
        .join(Entry)
        .where(Adjustment.pool_id == pool.id, ~col(Entry.is_removed))
    )
    week = schedule.current_week
    return AdminSummaryPublic(
        current_week=await summarize_week(session, pool=pool, week=week) if week else None,
        attention_items=[
            *find_setup_items(
                pool, schedule, box, is_private=league.is_private, player_count=player_count
            ),
            *find_game_items(pool, schedule),
            *await list_revived_entry_items(session, pool=pool),
        ],
        game_count=len(list(schedule.iterate_games())),
        player_count=player_count,
        adjustment_count=(await session.exec(adjustments)).one(),
        claimed_square_count=len(box.active_claims) if box else 0,
    )
