"""The columns of a games file, and its rows as typed values. None stands for a blank cell."""

from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from hashmark.feed.parsing import cells
from hashmark.feed.parsing.dates import EASTERN_TIME
from hashmark.feed.parsing.files import FileRow
from hashmark.feed.parsing.headers import ColumnSet
from hashmark.feed.parsing.kickoffs import KICKOFF_FIELDS, parse_kickoffs
from hashmark.feed.parsing.seasons import filter_season
from hashmark.feed.parsing.tables import ImportTable, read_table
from hashmark.feed.sources import ImportSource
from hashmark.formats.types import GameStatus, QuarterScore

QUARTERS = range(1, 5)
WEEK_ALIASES = ["wk", "weeknumber", "weeknum", "weekno", "nflweek", "gameweek", "roundnumber"]

GAME_COLUMNS = ColumnSet(
    aliases={
        "week": [*WEEK_ALIASES, "round", "matchday"],
        "kickoff": ["datetime", "dateandtime", "kickoffdatetime", "kickoffat", "start"],
        "date": ["gamedate", "gameday", "kickoffdate", "startdate", "matchdate"],
        "time": ["gametime", "kickofftime", "starttime", "matchtime"],
        "away_team": [
            "away",
            "visitor",
            "visitors",
            "visitingteam",
            "visitorteam",
            "roadteam",
            "road",
            "teamaway",
        ],
        "home_team": ["home", "host", "teamhome"],
        "external_id": ["gameid"],
        "game_type": ["seasontype"],
        "home_line": ["homespread"],
        "status": ["gamestatus"],
        "away_score": ["awaypoints", "awaypts", "awayteamscore", "visitorscore", "scoreaway"],
        "home_score": ["homepoints", "homepts", "hometeamscore", "scorehome"],
        **{f"{side}_q{quarter}": [] for quarter in QUARTERS for side in ("away", "home")},
        "season": [],
        "spread_line": [],
        "result": [],
    },
    required=[["week"], KICKOFF_FIELDS, ["away_team"], ["home_team"]],
)


@dataclass(kw_only=True)
class GameRow:
    number: int
    external_id: str | None
    week: int | None
    kickoff: datetime | None
    away_team: str | None
    home_team: str | None
    game_type: cells.GameType | None
    home_line: float | None
    status: GameStatus | None
    away_score: int | None
    home_score: int | None
    quarter_scores: list[QuarterScore]


def parse_game_row(
    table: ImportTable, row: FileRow, kickoff: datetime | None, *, is_nflverse: bool
) -> GameRow:
    parse_game_type = cells.parse_nflverse_game_type if is_nflverse else cells.parse_game_type
    game_row = GameRow(
        number=row.number,
        external_id=table.parse_cell(row, "external_id", cells.parse_name),
        week=table.parse_cell(row, "week", cells.parse_week),
        kickoff=kickoff,
        away_team=table.parse_cell(row, "away_team", cells.parse_name),
        home_team=table.parse_cell(row, "home_team", cells.parse_name),
        game_type=table.parse_cell(row, "game_type", parse_game_type),
        home_line=table.parse_cell(row, "home_line", cells.parse_line),
        status=table.parse_cell(row, "status", cells.parse_status),
        away_score=table.parse_cell(row, "away_score", cells.parse_score),
        home_score=table.parse_cell(row, "home_score", cells.parse_score),
        quarter_scores=[
            QuarterScore(
                home=table.parse_cell(row, f"home_q{quarter}", cells.parse_score),
                away=table.parse_cell(row, f"away_q{quarter}", cells.parse_score),
            )
            for quarter in QUARTERS
        ],
    )
    # nflverse's spread is positive when the home team is favored.
    if (spread_line := table.parse_cell(row, "spread_line", cells.parse_line)) is not None:
        game_row.home_line = 0 - spread_line
    if scores := table.parse_cell(row, "result", cells.parse_score_pair):
        game_row.home_score, game_row.away_score = scores
    if game_row.status is None and None not in (game_row.home_score, game_row.away_score):
        game_row.status = GameStatus.FINAL
    return game_row


def read_game_rows(source: ImportSource) -> tuple[ImportTable, list[GameRow]]:
    """Return the table, with the errors so far, and a `GameRow` for each of its rows."""
    table = read_table(source.content, GAME_COLUMNS)
    is_nflverse = table.header.has_keys("gameid", "gameday", "gametime")
    is_fixture_download = table.header.has_keys("matchnumber", "roundnumber")
    # Other files do not say which team these columns refer to.
    if not is_nflverse:
        table.header.ignore_field("spread_line")
    if not is_fixture_download:
        table.header.ignore_field("result")
    filter_season(table, source.season, is_nflverse=is_nflverse)

    time_zone = ZoneInfo(source.options.timezone) if source.options.timezone else None
    kickoffs = parse_kickoffs(
        table,
        time_zone=EASTERN_TIME if is_nflverse else time_zone,
        is_day_first=source.options.is_day_first,
    )
    return table, [
        parse_game_row(table, row, kickoffs.get(row.number), is_nflverse=is_nflverse)
        for row in table.rows
    ]
