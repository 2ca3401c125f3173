"""Claiming and releasing squares. The pool's lock serializes simultaneous claims."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.box.models import BoxSquare
from hashmark.box.state import BoxState, Claim
from hashmark.core.errors import ConflictError
from hashmark.core.text import format_count
from hashmark.notifications.models import NotificationKind
from hashmark.notifications.outbox import NotificationDraft, enqueue_notifications
from hashmark.pools.access import PoolAccess, get_pool_entry
from hashmark.pools.models import Entry
from hashmark.realtime.publisher import publish_pool_changes
from hashmark.standings.scoring import score_pools


def format_position(row: int, col: int) -> str:
    return f"Row {row + 1}, column {col + 1}"


def require_open_grid(box: BoxState) -> None:
    if box.is_locked:
        raise ConflictError("grid_locked", "The grid is locked", f"poolId={box.pool.id} is locked")


def require_claim_allowance(box: BoxState, entry: Entry) -> None:
    """The limit is per member, across entries. A managed entry has its own."""
    claim_count = sum(claim.entry.owner_id == entry.owner_id for claim in box.active_claims)
    limit = box.pool.box_squares_per_member
    if claim_count >= limit:
        raise ConflictError(
            "square_limit_reached",
            f"Each member can claim {format_count(limit, 'square')}",
            f"Member has {claim_count} squares; boxSquaresPerMember={limit}",
        )


async def report_proxy_claim(
    session: AsyncSession, *, access: PoolAccess, entry: Entry, position: str
) -> None:
    record_audit_event(
        session, access, AuditAction.SQUARE_CLAIMED, subject=position, entry_id=entry.id
    )
    draft = NotificationDraft(
        pool=access.pool,
        kind=NotificationKind.PROXY_PICKS,
        body="The commissioner claimed a square for you.",
        user_ids=[entry.user_id] if entry.user_id else [],
    )
    await enqueue_notifications(session, drafts=[draft], now=access.now)


async def claim_square(
    session: AsyncSession, *, access: PoolAccess, box: BoxState, row: int, col: int, entry_id: UUID
) -> None:
    entry = await get_pool_entry(session, pool=access.pool, entry_id=entry_id)
    access.require_entry_player(entry)
    owner = box.find_owner(row, col)
    if owner is entry:
        return
    require_open_grid(box)
    access.require_active_entry(entry)
    if owner is not None:
        raise ConflictError(
            "square_taken", f"{owner.name} has that square", f"row={row}, col={col} is claimed"
        )
    require_claim_allowance(box, entry)

    is_proxy_claim = not access.owns_entry(entry)
    # Merging replaces the claim of a removed entry.
    square = await session.merge(
        BoxSquare(
            pool_id=access.pool.id,
            row=row,
            col=col,
            entry_id=entry.id,
            is_proxy_claim=is_proxy_claim,
            claimed_at=access.now,
        )
    )
    box.claims[row, col] = Claim(square, entry)
    if is_proxy_claim:
        position = format_position(row, col)
        await report_proxy_claim(session, access=access, entry=entry, position=position)
    await publish_pool_changes(session, pools=[access.pool])


async def release_square(
    session: AsyncSession, *, access: PoolAccess, box: BoxState, row: int, col: int
) -> None:
    owner = box.find_owner(row, col)
    if owner is None:
        return
    access.require_owner_or_commissioner(owner)
    if not access.is_commissioner:
        require_open_grid(box)
    elif box.is_locked or not access.owns_entry(owner):
        position = format_position(row, col)
        record_audit_event(
            session, access, AuditAction.SQUARE_UNCLAIMED, subject=position, entry_id=owner.id
        )
    await session.delete(box.claims.pop((row, col)).square)
    await score_pools(session, pools=[access.pool], game_ids=[box.game.id], now=access.now)
