import asyncio
from collections.abc import Sequence
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.feed.game_changes import apply_imported_games
from hashmark.feed.game_limits import check_week_sizes
from hashmark.feed.game_matching import check_duplicate_rows, match_games
from hashmark.feed.game_merging import (
    build_merged_game,
    build_row_values,
    check_merged_game,
    check_required_cells,
)
from hashmark.feed.game_rows import GameRow, read_game_rows
from hashmark.feed.parsing.tables import ImportTable
from hashmark.feed.schemas import ImportReport
from hashmark.feed.sources import ImportSource
from hashmark.feed.team_cells import TeamCell, resolve_team_cells
from hashmark.leagues.models import Game, Schedule
from hashmark.leagues.service import list_games
from hashmark.schedule_changes.service import GameUpdate


async def resolve_row_teams(
    session: AsyncSession, *, schedule: Schedule, table: ImportTable, rows: Sequence[GameRow]
) -> None:
    cells = [
        TeamCell(row.number, field, name)
        for row in rows
        for field, name in (("away_team", row.away_team), ("home_team", row.home_team))
        if name
    ]
    abbreviations = await resolve_team_cells(session, schedule=schedule, table=table, cells=cells)
    for row in rows:
        row.away_team = abbreviations.get(row.away_team or "")
        row.home_team = abbreviations.get(row.home_team or "")


async def import_games(
    session: AsyncSession, *, schedule: Schedule, source: ImportSource, now: datetime
) -> ImportReport:
    table, rows = await asyncio.to_thread(read_game_rows, source)
    await resolve_row_teams(session, schedule=schedule, table=table, rows=rows)
    check_duplicate_rows(table, rows)
    games = await list_games(session, schedule_ids=[schedule.id])
    games_by_row = match_games(table, rows, games)

    new_games: list[Game] = []
    updates: list[GameUpdate] = []
    weeks_by_game_id = {game.id: game.week for game in games}
    invalid_row_numbers = table.get_invalid_row_numbers()
    for row in rows:
        if row.number in invalid_row_numbers:
            continue
        game = games_by_row.get(row.number)
        values = build_row_values(row, game)
        if game is not None:
            updates.append(GameUpdate(game, values))
        if not values or (game is None and not check_required_cells(table, row)):
            continue
        merged_game = build_merged_game(values, game, schedule_id=schedule.id, now=now)
        check_merged_game(table, row.number, merged_game)
        weeks_by_game_id[merged_game.id] = merged_game.week
        if game is None:
            new_games.append(merged_game)

    table.raise_errors()
    check_week_sizes(weeks_by_game_id.values())
    return await apply_imported_games(
        session,
        schedule=schedule,
        table=table,
        new_games=new_games,
        updates=updates,
        now=now,
    )
