"""Hides entries, and checks that hidden ones fit back into their pool."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.box.models import BoxSquare
from hashmark.core.errors import ConflictError
from hashmark.core.text import format_count
from hashmark.games.pool_schedule import PoolSchedule
from hashmark.pools.models import Entry, Pool
from hashmark.pools.roster import count_member_entries, find_capacity_error, require_entry_allowance

BEFORE_FIRST_WEEK = -1


def hide_entry(entry: Entry, schedule: PoolSchedule, *, is_with_member: bool = False) -> None:
    """The entry stays in the Survivor weeks that have started, so removing it revives nobody."""
    week = schedule.last_started_week
    entry.is_removed = True
    entry.is_removed_with_member = is_with_member
    entry.last_counted_week = week.number if week else BEFORE_FIRST_WEEK


async def require_square_allowance(
    session: AsyncSession, *, pool: Pool, user_id: UUID, entries: Sequence[Entry]
) -> None:
    statement = (
        select(func.count())
        .select_from(BoxSquare)
        .join(Entry)
        .where(
            BoxSquare.pool_id == pool.id,
            Entry.user_id == user_id,
            or_(~col(Entry.is_removed), col(Entry.id).in_(entry.id for entry in entries)),
        )
    )
    square_count, limit = (await session.exec(statement)).one(), pool.box_squares_per_member
    if square_count > limit:
        raise ConflictError(
            "square_limit_reached",
            f"That would give this member {format_count(square_count, 'square')}, and the limit "
            f"is {limit}. Unclaim some first.",
            f"userId={user_id} would have {square_count} squares; boxSquaresPerMember={limit}",
        )


async def require_restore_allowance(
    session: AsyncSession, *, pool: Pool, user_id: UUID | None, entries: Sequence[Entry]
) -> None:
    """Refuse unless the hidden `entries` of one owner fit within the pool's limits."""
    if not entries:
        return
    if error := find_capacity_error(pool, added_count=len(entries)):
        raise error
    if user_id is not None:
        entry_count = await count_member_entries(session, pool=pool, user_id=user_id)
        require_entry_allowance(pool, member_entry_count=entry_count + len(entries) - 1)
        await require_square_allowance(session, pool=pool, user_id=user_id, entries=entries)
