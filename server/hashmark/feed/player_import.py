import asyncio
from collections.abc import Mapping, Sequence
from datetime import datetime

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


async def import_players(
    session: AsyncSession, *, schedule: Schedule, source: ImportSource, now: datetime
) -> ImportReport:
    table, rows = await asyncio.to_thread(read_player_rows, source)
    cells = [TeamCell(row.number, "team", row.team) for row in rows]
    abbreviations = await resolve_team_cells(session, schedule=schedule, table=table, cells=cells)
    table.raise_errors()

    rows_by_key = collapse_rows(rows, abbreviations)
    players = await session.exec(select(Player).where(Player.schedule_id == schedule.id))
    players_by_key = {(player.team, player.name_key): player for player in players}
    check_player_count(len(players_by_key.keys() | rows_by_key.keys()))

    created_players, updated_players = [], []
    for (team, name_key), row in rows_by_key.items():
        player = players_by_key.get((team, name_key))
        if player is None:
            player = Player(
                schedule_id=schedule.id,
                team=team,
                name=row.name,
                name_key=name_key,
                position=row.position,
            )
            created_players.append(player)
        elif (player.name, player.position) != (row.name, row.position or player.position):
            player.name, player.position = row.name, row.position or player.position
            updated_players.append(player)
    session.add_all(created_players)

    teams = await load_teams(session, schedule_id=schedule.id)
    changes = [(ChangeKind.UPDATED, player) for player in updated_players]
    changes += [(ChangeKind.CREATED, player) for player in created_players]
    return ImportReport(
        created_count=len(created_players),
        updated_count=len(updated_players),
        unchanged_count=len(rows_by_key) - len(changes),
        ignored_line_count=0,
        ignored_columns=table.header.list_ignored_columns(),
        changes=[
            ImportChange(
                kind=kind,
                title=player.name,
                description=" · ".join(filter(None, [teams[player.team].name, player.position])),
                kickoff=None,
            )
            for kind, player in changes[:MAX_LISTED_CHANGE_COUNT]
        ],
    )
