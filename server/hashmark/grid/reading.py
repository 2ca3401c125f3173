from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.box.state import BoxState, load_box_states
from hashmark.core.errors import NotFoundError
from hashmark.formats.box import QuarterSquare
from hashmark.games.schemas import build_game_public
from hashmark.games.service import load_pool_schedules
from hashmark.grid.schemas import BoxPublic, QuarterSquarePublic, SquarePublic
from hashmark.leagues.service import load_teams
from hashmark.pools.access import PoolAccess


async def load_box(session: AsyncSession, *, access: PoolAccess) -> BoxState:
    pool = access.pool
    if pool.box_game_id is None:
        raise NotFoundError(
            "box_not_found", "This pool has no grid", f"poolId={pool.id} has no boxGameId"
        )
    schedules = await load_pool_schedules(session, pools=[pool], now=access.now)
    return (await load_box_states(session, pools=[pool], schedules=schedules))[pool.id]


def build_quarter_public(box: BoxState, square: QuarterSquare) -> QuarterSquarePublic:
    owner = box.find_owner(square.row, square.col)
    return QuarterSquarePublic(
        **square._asdict(),
        entry_id=owner.id if owner else None,
        entry_name=owner.name if owner else None,
    )


async def describe_box(session: AsyncSession, *, access: PoolAccess, box: BoxState) -> BoxPublic:
    teams = await load_teams(session, schedule_id=access.pool.schedule_id)
    digits, leading_square = box.digits, box.leading_square
    return BoxPublic(
        game=build_game_public(box.game, teams),
        squares=[
            SquarePublic(
                row=square.row,
                col=square.col,
                entry_id=entry.id,
                entry_name=entry.name,
                is_mine=access.owns_entry(entry),
                is_proxy_claim=square.is_proxy_claim,
            )
            for square, entry in box.active_claims
        ],
        row_digits=list(digits.rows) if digits else None,
        col_digits=list(digits.cols) if digits else None,
        winners=[build_quarter_public(box, square) for square in box.winning_squares],
        leader=build_quarter_public(box, leading_square) if leading_square else None,
        is_locked=box.is_locked,
        can_unlock=box.can_unlock,
        claim_limit=access.pool.box_squares_per_member,
    )
