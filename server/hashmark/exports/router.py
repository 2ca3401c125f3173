from fastapi import APIRouter

from hashmark.core.dependencies import SessionDep, WeekQuery
from hashmark.exports.csv_files import CsvResponse, build_csv_response
from hashmark.exports.rows import stream_picks, stream_squares, stream_standings
from hashmark.pools.dependencies import CommissionerRead

router = APIRouter(prefix="/pools/{poolId}/exports", tags=["exports"])


@router.get("/standings", response_class=CsvResponse)
async def export_standings(access: CommissionerRead, session: SessionDep) -> CsvResponse:
    rows = stream_standings(session, access=access)
    return await build_csv_response(rows, file_name=f"{access.pool.name} standings.csv")


@router.get("/picks", response_class=CsvResponse)
async def export_picks(
    access: CommissionerRead, session: SessionDep, week: WeekQuery = None
) -> CsvResponse:
    """One row for each pick of `week`, or of the season. A Box pool's picks are its squares."""
    if access.pool.rules.has_picks:
        rows = stream_picks(session, access=access, week=week)
        subject = "picks" if week is None else f"week {week} picks"
    else:
        rows, subject = stream_squares(session, access=access), "squares"
    return await build_csv_response(rows, file_name=f"{access.pool.name} {subject}.csv")
