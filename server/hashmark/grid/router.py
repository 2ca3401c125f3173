from typing import Annotated

from fastapi import APIRouter, Path

from hashmark.core.dependencies import SessionDep
from hashmark.formats.box import GRID_SIZE
from hashmark.grid import claims, draw
from hashmark.grid.reading import describe_box, load_box
from hashmark.grid.schemas import BoxPublic, SquareClaim
from hashmark.pools.dependencies import CommissionerWrite, MemberRead, MemberWrite

router = APIRouter(prefix="/pools/{poolId}/box", tags=["box"])

GridIndex = Annotated[int, Path(ge=0, lt=GRID_SIZE)]


@router.get("")
async def get_box(access: MemberRead, session: SessionDep) -> BoxPublic:
    return await describe_box(session, access=access, box=await load_box(session, access=access))


@router.put("/squares/{row}/{col}")
async def claim_square(
    access: MemberWrite, row: GridIndex, col: GridIndex, claim: SquareClaim, session: SessionDep
) -> BoxPublic:
    box = await load_box(session, access=access)
    await claims.claim_square(
        session, access=access, box=box, row=row, col=col, entry_id=claim.entry_id
    )
    return await describe_box(session, access=access, box=box)


@router.delete("/squares/{row}/{col}")
async def release_square(
    access: MemberWrite, row: GridIndex, col: GridIndex, session: SessionDep
) -> BoxPublic:
    """A member releases their own square until the lock; the commissioner, any at any time."""
    box = await load_box(session, access=access)
    await claims.release_square(session, access=access, box=box, row=row, col=col)
    return await describe_box(session, access=access, box=box)


@router.post("/lock")
async def lock_grid(access: CommissionerWrite, session: SessionDep) -> BoxPublic:
    box = await load_box(session, access=access)
    await draw.lock_grid(session, access=access, box=box)
    return await describe_box(session, access=access, box=box)


@router.post("/unlock")
async def unlock_grid(access: CommissionerWrite, session: SessionDep) -> BoxPublic:
    box = await load_box(session, access=access)
    await draw.unlock_grid(session, access=access, box=box)
    return await describe_box(session, access=access, box=box)


@router.post("/draw")
async def draw_digits(access: CommissionerWrite, session: SessionDep) -> BoxPublic:
    box = await load_box(session, access=access)
    await draw.draw_digits(session, access=access, box=box)
    return await describe_box(session, access=access, box=box)
