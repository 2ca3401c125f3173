import asyncio
from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.errors import ContentTooLargeError
from hashmark.feed.player_rows import PlayerRow, read_player_rows
from hashmark.feed.schemas import MAX_LISTED_CHANGE_COUNT, ChangeKind, ImportChange, ImportReport
from hashmark.feed.sources import ImportSource
from hashmark.feed.team_cells import TeamCell, resolve_team_cells
from hashmark.formats.player_names import normalize_player_name
from hashmark.leagues.models import Player, Schedule
from hashmark.leagues.service import load_teams

MAX_PLAYERS_PER_SCHEDULE = 20_000

PlayerKey = tuple[str, str]
"""A team's abbreviation and a normalized name."""


def check_player_count(player_count: int) -> None:
    if player_count > MAX_PLAYERS_PER_SCHEDULE:
        raise ContentTooLargeError(
            "too_many_players",
            f"A schedule can have up to {MAX_PLAYERS_PER_SCHEDULE:,} players",
            f"Schedule would have {player_count} players; the limit is {MAX_PLAYERS_PER_SCHEDULE}",
        )


def collapse_rows(
    rows: Sequence[PlayerRow], abbreviations: Mapping[str, str]
) -> dict[PlayerKey, PlayerRow]:
    """Return one row per player. A later row wins, except with a blank position."""
    rows_by_key: dict[PlayerKey, PlayerRow] = {}
    for row in rows:
        key = (abbreviations[row.team], normalize_player_name(row.name))
        position = row.position or rows_by_key.get(key, row).position
        rows_by_key[key] = row._replace(team=key[0], position=position)
    return rows_by_key


async def upsert_players(
    session: AsyncSession, *, schedule: Schedule, rows_by_key: Mapping[PlayerKey, PlayerRow]
) -> None:
    """Write in bulk: a league's roster as ORM objects would block the event loop for a second."""
    statement = insert(Player)
    upsert = statement.on_conflict_do_update(
        index_elements=["schedule_id", "team", "name_key"],
        set_={"name": statement.excluded.name, "position": statement.excluded.position},
    )
    values = [
        {
            "id": uuid4(),
            "schedule_id": schedule.id,
            "team": team,
            "name": row.name,
            "name_key": name_key,
            "position": row.position,
        }
        for (team, name_key), row in rows_by_key.items()
    ]
    if values:
        connection = await session.connection()
        await connection.execute(upsert, values)


def build_player_change(kind: ChangeKind, row: PlayerRow, team_name: str) -> ImportChange:
    description = " · ".join(filter(None, [team_name, row.position]))
    return ImportChange(kind=kind, title=row.name, description=description, kickoff=None)


async def import_players(
    session: AsyncSession, *, schedule: Schedule, source: ImportSource, now: datetime
) -> ImportReport:
    table, rows = await asyncio.to_thread(read_player_rows, source)
    cells = [TeamCell(row.number, "team", row.team) for row in rows]
    abbreviations = await resolve_team_cells(session, schedule=schedule, table=table, cells=cells)
    table.raise_errors()

    rows_by_key = collapse_rows(rows, abbreviations)
    statement = select(Player.team, Player.name_key, Player.name, Player.position)
    players = await session.exec(statement.where(Player.schedule_id == schedule.id))
    stored_values = {
        (team, name_key): (name, position) for team, name_key, name, position in players
    }
    check_player_count(len(stored_values.keys() | rows_by_key.keys()))

    created_rows = {key: row for key, row in rows_by_key.items() if key not in stored_values}
    updated_rows = {}
    for key, (name, position) in stored_values.items():
        row = rows_by_key.get(key)
        if row and (row.name, row.position or position) != (name, position):
            updated_rows[key] = row._replace(position=row.position or position)
    await upsert_players(session, schedule=schedule, rows_by_key=updated_rows | created_rows)

    teams = await load_teams(session, schedule_id=schedule.id)
    changes = [(ChangeKind.UPDATED, row) for row in updated_rows.values()]
    changes += [(ChangeKind.CREATED, row) for row in created_rows.values()]
    return ImportReport(
        created_count=len(created_rows),
        updated_count=len(updated_rows),
        unchanged_count=len(rows_by_key) - len(changes),
        ignored_line_count=0,
        ignored_columns=table.header.list_ignored_columns(),
        changes=[
            build_player_change(kind, row, teams[row.team].name)
            for kind, row in changes[:MAX_LISTED_CHANGE_COUNT]
        ],
    )
