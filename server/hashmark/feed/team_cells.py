from collections.abc import Sequence
from typing import NamedTuple

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.feed.parsing.cells import quote_text
from hashmark.feed.parsing.tables import ImportTable
from hashmark.leagues.models import Schedule
from hashmark.leagues.nfl_teams import NFL_LEAGUE_ID
from hashmark.leagues.team_names import find_nfl_team
from hashmark.leagues.teams import resolve_teams


class TeamCell(NamedTuple):
    row_number: int
    field: str
    name: str


async def resolve_team_cells(
    session: AsyncSession, *, schedule: Schedule, table: ImportTable, cells: Sequence[TeamCell]
) -> dict[str, str]:
    """Return each name's abbreviation. In the NFL, an unknown name is a typo, not a new team."""
    names = {cell.name for cell in cells}
    if schedule.league_id == NFL_LEAGUE_ID:
        names = {name for name in names if find_nfl_team(name)}
    for cell in cells:
        if cell.name not in names:
            table.add_error(
                cell.row_number, cell.field, f"{quote_text(cell.name)} isn't an NFL team"
            )
    return await resolve_teams(session, schedule=schedule, names=names)
