"""Applies an import's games, and reports what changed in the commissioner's words."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.text import format_count
from hashmark.feed.parsing.tables import ImportTable
from hashmark.feed.schemas import MAX_LISTED_CHANGE_COUNT, ChangeKind, ImportChange, ImportReport
from hashmark.formats.types import GameStatus
from hashmark.leagues.models import Game, Schedule
from hashmark.leagues.service import TeamsByAbbreviation, load_teams
from hashmark.schedule_changes.service import GameUpdate, apply_game_changes

FIELD_LABELS = {
    "week": "week",
    "kickoff": "kickoff",
    "away_team": "teams",
    "home_team": "teams",
    "external_id": "id",
    "is_playoff": "game type",
    "round_name": "game type",
    "home_line": "spread",
    "status": "status",
    "away_score": "score",
    "home_score": "score",
    "quarter_scores": "quarter scores",
    "touchdown_scorers": "scorers",
}


def build_game_title(game: Game, teams: TeamsByAbbreviation) -> str:
    return f"{teams[game.away_team].nickname} @ {teams[game.home_team].nickname}"


def describe_game(game: Game, changed_fields: Sequence[str]) -> str:
    parts = [game.round_name or f"Week {game.week}"]
    if game.status is not GameStatus.SCHEDULED:
        has_scores = game.away_score is not None and game.home_score is not None
        score = f" {game.away_score}–{game.home_score}" if has_scores else ""
        parts.append(game.status.capitalize() + score)
    if "touchdown_scorers" in changed_fields:
        parts.append(format_count(len(game.touchdown_scorers or []), "scorer"))
    elif changed_fields:
        labels = dict.fromkeys(FIELD_LABELS[field] for field in changed_fields)
        parts.append(f"New {', '.join(labels)}")
    return " · ".join(parts)


def build_game_change(
    game: Game, teams: TeamsByAbbreviation, changed_fields: Sequence[str] = ()
) -> ImportChange:
    return ImportChange(
        kind=ChangeKind.UPDATED if changed_fields else ChangeKind.CREATED,
        title=build_game_title(game, teams),
        description=describe_game(game, changed_fields),
        kickoff=game.kickoff,
    )


def read_fields(game: Game, fields: Iterable[str]) -> dict[str, object]:
    return {field: getattr(game, field) for field in fields}


def list_changed_fields(game: Game, old_values: Mapping[str, object]) -> list[str]:
    return [field for field, value in old_values.items() if getattr(game, field) != value]


async def apply_imported_games(
    session: AsyncSession,
    *,
    schedule: Schedule,
    table: ImportTable,
    new_games: Sequence[Game],
    updates: Sequence[GameUpdate],
    now: datetime,
) -> ImportReport:
    old_values = [read_fields(game, values) for game, values in updates]
    report = await apply_game_changes(
        session, schedule=schedule, new_games=new_games, updates=updates, now=now
    )
    teams = await load_teams(session, schedule_id=schedule.id)
    changes = [
        build_game_change(update.game, teams, changed_fields)
        for update, values in zip(updates, old_values, strict=True)
        if (changed_fields := list_changed_fields(update.game, values))
    ]
    changes += [build_game_change(game, teams) for game in new_games[:MAX_LISTED_CHANGE_COUNT]]
    return ImportReport(
        created_count=report.created_count,
        updated_count=report.updated_count,
        unchanged_count=report.unchanged_count,
        ignored_line_count=report.ignored_line_count,
        ignored_columns=table.header.list_ignored_columns(),
        changes=changes[:MAX_LISTED_CHANGE_COUNT],
    )
