"""The columns of players and touchdowns files, and their rows as typed values."""

from typing import NamedTuple

from hashmark.feed.game_rows import WEEK_ALIASES
from hashmark.feed.parsing import cells
from hashmark.feed.parsing.files import FileRow
from hashmark.feed.parsing.headers import ColumnSet
from hashmark.feed.parsing.seasons import filter_season
from hashmark.feed.parsing.tables import ImportTable, read_table
from hashmark.feed.sources import ImportSource

TEAM_ALIASES = ["teamname", "teamabbr", "teamabbreviation", "tm", "club", "school"]
NAME_ALIASES = ["fullname", "player", "name"]

PLAYER_COLUMNS = ColumnSet(
    aliases={
        "team": TEAM_ALIASES,
        "player_name": NAME_ALIASES,
        "first_name": ["first"],
        "last_name": ["last", "surname"],
        "position": ["pos"],
        "season": [],
    },
    required=[["team"], ["player_name", "first_name"], ["player_name", "last_name"]],
)
TOUCHDOWN_COLUMNS = ColumnSet(
    aliases={
        "external_id": ["gameid"],
        "week": WEEK_ALIASES,
        "team": TEAM_ALIASES,
        "player_name": ["scorer", *NAME_ALIASES],
        "season": [],
    },
    required=[["external_id", "week"], ["team"], ["player_name"]],
)


class PlayerRow(NamedTuple):
    number: int
    team: str
    name: str
    position: str | None


class TouchdownRow(NamedTuple):
    number: int
    external_id: str | None
    week: int | None
    team: str | None
    player_name: str | None


def parse_player_name(table: ImportTable, row: FileRow) -> str | None:
    if "player_name" in table.header.indexes:
        return table.parse_cell(row, "player_name", cells.parse_name)
    first_name = table.parse_cell(row, "first_name", cells.parse_short_name)
    last_name = table.parse_cell(row, "last_name", cells.parse_short_name)
    return " ".join(filter(None, [first_name, last_name])) or None


def parse_player_row(table: ImportTable, row: FileRow) -> PlayerRow | None:
    error_count = len(table.errors)
    team = table.parse_cell(row, "team", cells.parse_name)
    name = parse_player_name(table, row)
    position = table.parse_cell(row, "position", cells.parse_short_name)
    if len(table.errors) > error_count:
        return None
    if team is None:
        table.add_error(row.number, "team", "The team is missing")
    if name is None:
        table.add_error(row.number, "player_name", "The player's name is missing")
    return PlayerRow(row.number, team, name, position) if team and name else None


def read_player_rows(source: ImportSource) -> tuple[ImportTable, list[PlayerRow]]:
    table = read_table(source.content, PLAYER_COLUMNS)
    filter_season(table, source.season, is_nflverse=table.header.has_keys("fullname"))
    return table, [player for row in table.rows if (player := parse_player_row(table, row))]


def read_touchdown_rows(source: ImportSource) -> tuple[ImportTable, list[TouchdownRow]]:
    table = read_table(source.content, TOUCHDOWN_COLUMNS)
    filter_season(table, source.season)
    rows = [
        TouchdownRow(
            number=row.number,
            external_id=table.parse_cell(row, "external_id", cells.parse_name),
            week=table.parse_cell(row, "week", cells.parse_week),
            team=table.parse_cell(row, "team", cells.parse_name),
            player_name=table.parse_cell(row, "player_name", cells.parse_name),
        )
        for row in table.rows
    ]
    invalid_row_numbers = table.get_invalid_row_numbers()
    return table, [row for row in rows if row.number not in invalid_row_numbers]
