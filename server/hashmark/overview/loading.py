"""Loads what a user's pool cards show, in a number of queries that does not grow."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction, AuditEvent
from hashmark.box.state import BoxState, load_box_states
from hashmark.formats.types import Selection
from hashmark.games.pool_schedule import PoolSchedule
from hashmark.games.service import load_pool_schedules
from hashmark.leagues.models import Schedule
from hashmark.leagues.service import TeamsByAbbreviation, load_teams_by_schedule
from hashmark.picks.progress import load_selections
from hashmark.pools.models import Entry, Membership, MembershipStatus, Pool
from hashmark.standings.models import Standing
from hashmark.users.models import User


@dataclass(frozen=True)
class PoolOverview:
    pool: Pool
    league: Schedule
    commissioner: User
    is_renewed: bool
    schedule: PoolSchedule
    box: BoxState | None
    teams: TeamsByAbbreviation
    """Loaded for Box pools only."""
    my_entries: list[tuple[Entry, Standing]]
    my_selections: Mapping[tuple[UUID, int], list[Selection]]
    top_standings: list[Standing]


async def list_member_pools(session: AsyncSession, *, user: User) -> Sequence[Pool]:
    statement = (
        select(Pool)
        .join(Membership)
        .where(Membership.user_id == user.id, Membership.status == MembershipStatus.ACTIVE)
        .order_by(col(Membership.joined_at).desc(), col(Pool.name), col(Pool.id))
    )
    return (await session.exec(statement)).all()


async def load_overviews(
    session: AsyncSession, *, pools: Sequence[Pool], user: User, now: datetime
) -> list[PoolOverview]:
    pool_ids = [pool.id for pool in pools]
    schedules = await load_pool_schedules(session, pools=pools, now=now)
    boxes = await load_box_states(session, pools=pools, schedules=schedules)
    teams = await load_teams_by_schedule(
        session, schedule_ids={box.pool.schedule_id for box in boxes.values()}
    )

    is_my_entry = (
        (col(Entry.user_id) == user.id) & col(Entry.pool_id).in_(pool_ids) & ~col(Entry.is_removed)
    )
    my_entries: dict[UUID, list[tuple[Entry, Standing]]] = defaultdict(list)
    for entry, standing in await session.exec(
        select(Entry, Standing)
        .join(Standing)
        .where(is_my_entry)
        .order_by(col(Entry.sequence_number))
    ):
        my_entries[entry.pool_id].append((entry, standing))
    due_weeks = {week.number for schedule in schedules.values() for week in schedule.due_weeks}
    my_selections = await load_selections(session, entry_filter=is_my_entry, weeks=due_weeks)

    top_standings: dict[UUID, list[Standing]] = defaultdict(list)
    for standing in await session.exec(
        select(Standing)
        .join(Entry)
        .where(col(Standing.pool_id).in_(pool_ids), Standing.rank <= 2, ~col(Entry.is_removed))
        .order_by(col(Standing.rank))
    ):
        top_standings[standing.pool_id].append(standing)

    is_renewed = exists().where(
        col(AuditEvent.pool_id) == Pool.id, col(AuditEvent.action) == AuditAction.POOL_RENEWED
    )
    detail_rows = await session.exec(
        select(Pool.id, Schedule, User, is_renewed)
        .join(Schedule, col(Schedule.id) == Pool.schedule_id)
        .join(User, col(User.id) == Pool.commissioner_id)
        .where(col(Pool.id).in_(pool_ids))
    )
    details = {row[0]: row[1:] for row in detail_rows}

    return [
        PoolOverview(
            pool,
            *details[pool.id],
            schedule=schedules[pool.id],
            box=boxes.get(pool.id),
            teams=teams.get(pool.schedule_id, {}),
            my_entries=my_entries[pool.id],
            my_selections=my_selections,
            top_standings=top_standings[pool.id],
        )
        for pool in pools
        if pool.id in details
    ]
