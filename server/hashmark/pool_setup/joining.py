from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.dependencies import Runtime
from hashmark.core.errors import ApiError, ConflictError, ForbiddenError, NotFoundError
from hashmark.core.rate_limits import RateLimit, commit_failed_attempt, enforce_rate_limit
from hashmark.games.entry_deadline import find_new_entry_error
from hashmark.games.pool_schedule import PoolSchedule
from hashmark.games.pool_status import get_pool_status
from hashmark.games.schemas import PoolGamePublic, build_game_public
from hashmark.games.service import load_pool_schedule
from hashmark.leagues.models import Schedule
from hashmark.leagues.service import load_teams
from hashmark.pool_setup.schemas import InvitePreviewPublic
from hashmark.pools.access import PoolAccess
from hashmark.pools.invite_codes import find_pool_by_code, normalize_invite_code
from hashmark.pools.locking import lock_pools
from hashmark.pools.models import Entry, Membership, MembershipStatus, Pool
from hashmark.pools.roster import (
    count_member_entries,
    find_capacity_error,
    insert_entry,
    reactivate_membership,
    require_entry_allowance,
    require_pool_allowance,
)
from hashmark.standings.new_entries import rank_new_entry
from hashmark.standings.scoring import refresh_pools
from hashmark.users.models import User

UNKNOWN_CODE_LIMIT = RateLimit(
    name="unknown_invite_codes",
    max_attempts=20,
    window=timedelta(hours=1),
    message="Too many codes that don't match a pool",
)


def build_code_not_found_error() -> NotFoundError:
    return NotFoundError("code_not_found", "Code not found", "No pool has this invite code")


async def get_invited_pool(
    session: AsyncSession, *, code: str, user: User, runtime: Runtime
) -> Pool:
    subject = str(user.id)
    await enforce_rate_limit(session, runtime=runtime, limit=UNKNOWN_CODE_LIMIT, subject=subject)
    pool = await find_pool_by_code(session, code=code)
    if pool is None:
        await commit_failed_attempt(
            session, runtime=runtime, limit=UNKNOWN_CODE_LIMIT, subject=subject
        )
        raise build_code_not_found_error()
    return pool


def is_active(membership: Membership | None) -> bool:
    return membership is not None and membership.status is MembershipStatus.ACTIVE


def find_join_error(
    pool: Pool, schedule: PoolSchedule, membership: Membership | None
) -> ApiError | None:
    if is_active(membership):
        return None
    if membership is not None and membership.status is MembershipStatus.REMOVED:
        return ForbiddenError(
            "removed_from_pool",
            "You were removed from this pool. Ask the commissioner to add you back.",
            f"Caller was removed from poolId={pool.id}",
        )
    if not pool.is_joining_open:
        return ConflictError(
            "joining_closed",
            "This pool isn't taking new members",
            f"poolId={pool.id} has isJoiningOpen=false",
        )
    # A member who left gets their old entries back, so the entry deadline does not apply.
    return find_capacity_error(pool) if membership else find_new_entry_error(pool, schedule)


async def describe_box_game(
    session: AsyncSession, *, pool: Pool, schedule: PoolSchedule
) -> PoolGamePublic | None:
    if pool.box_game_id is None:
        return None
    teams = await load_teams(session, schedule_id=pool.schedule_id)
    return build_game_public(schedule.get_game(pool.box_game_id), teams)


async def preview_invite(
    session: AsyncSession, *, code: str, user: User, runtime: Runtime
) -> InvitePreviewPublic:
    pool = await get_invited_pool(session, code=code, user=user, runtime=runtime)
    schedule = await load_pool_schedule(session, pool=pool, now=runtime.get_time())
    membership = await session.get(Membership, (pool.id, user.id))
    league = await session.get_one(Schedule, pool.schedule_id)
    error = find_join_error(pool, schedule, membership)
    return InvitePreviewPublic(
        name=pool.name,
        format=pool.format,
        status=get_pool_status(pool, league, schedule),
        league_name=league.name,
        commissioner_name=(await session.get_one(User, pool.commissioner_id)).public_name,
        member_count=pool.member_count,
        entry_count=pool.entry_count,
        lock_rule=pool.lock_rule,
        uses_spread=pool.rules.uses_spread(pool),
        summary=pool.rules.build_rules_text(pool).picking[0],
        box_game=await describe_box_game(session, pool=pool, schedule=schedule),
        joined_pool_id=pool.id if is_active(membership) else None,
        refusal_message=error.message if error else None,
    )


async def accept_invite(session: AsyncSession, *, code: str, user: User, runtime: Runtime) -> Pool:
    pool = await get_invited_pool(session, code=code, user=user, runtime=runtime)
    locked_pools = await lock_pools(session, pool_ids=[pool.id])
    if not locked_pools or pool.invite_code != normalize_invite_code(code):
        raise build_code_not_found_error()
    membership = await session.get(Membership, (pool.id, user.id))
    if is_active(membership):
        return pool

    now = runtime.get_time()
    schedule = await load_pool_schedule(session, pool=pool, now=now)
    if error := find_join_error(pool, schedule, membership):
        raise error
    if membership is None:
        await require_pool_allowance(session, user_id=user.id)
        session.add(Membership(pool_id=pool.id, user_id=user.id, joined_at=now))
        entry = await insert_entry(
            session, pool=pool, user_id=user.id, name=user.public_name, now=now
        )
        await rank_new_entry(session, pool=pool, entry=entry, now=now)
    else:
        await reactivate_membership(session, membership=membership)
        await refresh_pools(session, pools=[pool], now=now)
    return pool


def build_default_entry_name(user: User, entry_number: int) -> str:
    return user.public_name if entry_number == 1 else f"{user.public_name[:28]} {entry_number}"


async def add_entry(session: AsyncSession, *, access: PoolAccess, name: str | None) -> Entry:
    pool, user, now = access.pool, access.user, access.now
    entry_count = await count_member_entries(session, pool=pool, user_id=user.id)
    require_entry_allowance(pool, member_entry_count=entry_count)
    if error := find_new_entry_error(pool, await load_pool_schedule(session, pool=pool, now=now)):
        raise error
    name = name or build_default_entry_name(user, entry_count + 1)
    entry = await insert_entry(session, pool=pool, user_id=user.id, name=name, now=now)
    await rank_new_entry(session, pool=pool, entry=entry, now=now)
    return entry
