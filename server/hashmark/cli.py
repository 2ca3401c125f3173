"""The operator's commands: `python -m hashmark.cli --help`."""

import asyncio
import re
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, NoReturn, cast

import typer
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncEngine

from hashmark.core.clock import Clock, SystemClock
from hashmark.core.database import create_engine, open_transaction
from hashmark.core.error_handlers import RowError
from hashmark.core.errors import ApiError
from hashmark.core.request_guard import MAX_UPLOAD_BYTES
from hashmark.core.settings import DatabaseSettings
from hashmark.feed.game_import import import_games
from hashmark.feed.player_import import import_players
from hashmark.feed.schemas import ImportOptions, ImportReport, get_time_zone_names
from hashmark.feed.service import import_league_file
from hashmark.feed.sources import Importer, ImportSource
from hashmark.feed.touchdown_import import import_touchdowns
from hashmark.leagues.dependencies import LEAGUE_KEY_PATTERN
from hashmark.standings.jobs import drain_scoring_jobs

OPTION_HINTS = {
    "timezone_required": "Pass --timezone, for example --timezone America/New_York.",
    "day_order_required": "Pass --day-first or --month-first.",
}

app = typer.Typer(
    help="Load shared leagues into the database at DATABASE_URL.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)


def check_league_key(value: str) -> str:
    if not re.fullmatch(LEAGUE_KEY_PATTERN, value):
        raise typer.BadParameter("must be 1 to 40 letters, digits, hyphens or underscores")
    return value


def check_time_zone(value: str | None) -> str | None:
    if value is not None and value not in get_time_zone_names():
        raise typer.BadParameter("must be an IANA name, such as America/New_York")
    return value


FileArgument = Annotated[typer.FileBinaryRead, typer.Argument(help="CSV or XLSX; - reads stdin.")]
LeagueOption = Annotated[str, typer.Option(callback=check_league_key, help="For example nfl.")]
SeasonOption = Annotated[str, typer.Option(callback=check_league_key, help="For example 2026.")]
TimeZoneOption = Annotated[
    str | None, typer.Option(callback=check_time_zone, help="For kickoffs without an offset.")
]
DayOrderOption = Annotated[
    bool | None, typer.Option("--day-first/--month-first", help="For dates such as 04/09/2025.")
]


@dataclass(frozen=True)
class CommandRuntime:
    engine: AsyncEngine
    clock: Clock

    def get_time(self) -> datetime:
        return self.clock.get_time()


def exit_with_error(*lines: str) -> NoReturn:
    typer.echo("\n".join(lines), err=True)
    raise typer.Exit(1)


def describe_error(error: ApiError) -> list[str]:
    lines = [f"{error.code}: {error.message}"]
    for row_error in cast(list[RowError], error.fields.get("row_errors", [])):
        column = f", column {row_error.column}" if row_error.column else ""
        lines.append(f"  row {row_error.row}{column}: {row_error.cause}")
    return [*lines, OPTION_HINTS[error.code]] if error.code in OPTION_HINTS else lines


async def import_and_score(
    importer: Importer, league_id: str, season: str, source: ImportSource
) -> ImportReport:
    runtime = CommandRuntime(create_engine(DatabaseSettings().database_url), SystemClock())
    try:
        async with open_transaction(runtime.engine) as session:
            report = await import_league_file(
                session,
                importer=importer,
                league_id=league_id,
                season=season,
                source=source,
                clock=runtime.clock,
            )
        await drain_scoring_jobs(runtime)
    finally:
        await runtime.engine.dispose()
    return report


def run_import(
    importer: Importer, file: typer.FileBinaryRead, league: str, season: str, options: ImportOptions
) -> None:
    source = ImportSource(file.read(MAX_UPLOAD_BYTES + 1), options, season)
    try:
        report = asyncio.run(import_and_score(importer, league, season, source))
    except ApiError as error:
        exit_with_error(*describe_error(error))
    except ValidationError:
        exit_with_error("DATABASE_URL must be set to a postgresql:// address")
    except OSError as error:
        exit_with_error(f"Cannot connect to DATABASE_URL: {error!r}")
    typer.echo(report.model_dump_json(exclude={"changes", "ignored_columns"}))


@app.command("import-games")
def import_games_file(
    file: FileArgument,
    league: LeagueOption,
    season: SeasonOption,
    timezone: TimeZoneOption = None,
    is_day_first: DayOrderOption = None,
) -> None:
    """Create or update games, lines and scores, then score the pools that play them."""
    options = ImportOptions(timezone=timezone, is_day_first=is_day_first)
    run_import(import_games, file, league, season, options)


@app.command("import-players")
def import_players_file(file: FileArgument, league: LeagueOption, season: SeasonOption) -> None:
    """Create or update the rosters."""
    run_import(import_players, file, league, season, ImportOptions())


@app.command("import-touchdowns")
def import_touchdowns_file(file: FileArgument, league: LeagueOption, season: SeasonOption) -> None:
    """Replace the scorers of each game in the file, then score the pools that play them."""
    run_import(import_touchdowns, file, league, season, ImportOptions())


if __name__ == "__main__":
    app()
