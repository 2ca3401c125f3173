"""Who may see and change a pool or an entry."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.errors import ConflictError, ForbiddenError, NotFoundError
from hashmark.pools.models import Entry, Membership, MembershipStatus, Pool
from hashmark.users.models import User


@dataclass(frozen=True)
class PoolAccess:
    """An active member's request on a pool."""

    pool: Pool
    user: User
    now: datetime
    """Read after any lock was acquired, so that a wait cannot outlast a kickoff unnoticed."""

    @property
    def is_commissioner(self) -> bool:
        return self.pool.commissioner_id == self.user.id

    def owns_entry(self, entry: Entry) -> bool:
        return entry.user_id == self.user.id

    def require_commissioner(self) -> None:
        if not self.is_commissioner:
            raise ForbiddenError(
                "commissioner_only",
                "Only the commissioner can do that",
                f"Caller is not the commissioner of poolId={self.pool.id}",
            )

    def require_owner_or_commissioner(self, entry: Entry) -> None:
        if not (self.owns_entry(entry) or self.is_commissioner):
            raise build_foreign_entry_error(entry)

    def require_entry_player(self, entry: Entry) -> None:
        """Refuse unless the caller may save picks and claim squares for `entry`."""
        is_proxy = self.is_commissioner and self.pool.allows_proxy_picks
        if not (self.owns_entry(entry) or is_proxy):
            raise build_foreign_entry_error(entry)

    def require_option(self, is_enabled: bool, *, name: str, label: str) -> None:
        if not is_enabled:
            raise ConflictError(
                "option_disabled",
                f"{label} are turned off in {self.pool.name}",
                f"poolId={self.pool.id} has {name}=false",
            )

    def require_active_entry(self, entry: Entry) -> None:
        if entry.is_eliminated:
            raise ConflictError(
                "entry_eliminated",
                "This entry is out and can't pick",
                f"entryId={entry.id} was eliminated in week={entry.eliminated_week}",
            )


@dataclass(frozen=True)
class EntryAccess(PoolAccess):
    entry: Entry


def build_foreign_entry_error(entry: Entry) -> ForbiddenError:
    return ForbiddenError(
        "not_your_entry", "That isn't your entry", f"Caller does not own entryId={entry.id}"
    )


def build_pool_not_found_error(pool_id: UUID) -> NotFoundError:
    return NotFoundError(
        "pool_not_found", "Pool not found", f"Caller belongs to no pool with poolId={pool_id}"
    )


def build_entry_not_found_error(entry_id: UUID) -> NotFoundError:
    return NotFoundError(
        "entry_not_found", "Entry not found", f"Caller's pools have no entryId={entry_id}"
    )


async def find_member_pool(session: AsyncSession, *, pool_id: UUID, user: User) -> Pool | None:
    statement = (
        select(Pool)
        .join(Membership)
        .where(
            col(Pool.id) == pool_id,
            Membership.user_id == user.id,
            Membership.status == MembershipStatus.ACTIVE,
        )
        .execution_options(populate_existing=True)
    )
    return (await session.exec(statement)).first()


async def get_member_pool(session: AsyncSession, *, pool_id: UUID, user: User) -> Pool:
    pool = await find_member_pool(session, pool_id=pool_id, user=user)
    if pool is None:
        raise build_pool_not_found_error(pool_id)
    return pool


async def get_pool_entry(session: AsyncSession, *, pool: Pool, entry_id: UUID) -> Entry:
    """Return an entry of `pool` that is not removed."""
    entry = await session.get(Entry, entry_id)
    if entry is None or entry.pool_id != pool.id or entry.is_removed:
        raise build_entry_not_found_error(entry_id)
    return entry
