"""Adds, edits and deletes the games of a private schedule by form."""

from datetime import UTC
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.core.errors import ConflictError, InvalidInputError, NotFoundError
from hashmark.feed.game_limits import check_week_sizes
from hashmark.feed.game_merging import build_swapped_scores, is_side_swap
from hashmark.formats.types import GameStatus
from hashmark.games.models import GameOverride
from hashmark.games.service import load_pool_schedule
from hashmark.leagues.models import Game
from hashmark.leagues.service import list_games, load_teams
from hashmark.leagues.teams import resolve_teams
from hashmark.private_schedules.dependencies import ScheduleAccess
from hashmark.private_schedules.game_deletion import find_deletion_refusals
from hashmark.private_schedules.schemas import ScheduleGameCreate, ScheduleGameUpdate
from hashmark.schedule_changes.service import GameUpdate, apply_game_changes
from hashmark.standings.scoring import score_pools


def format_matchup(game: Game) -> str:
    return f"{game.away_team} @ {game.home_team}"


def format_game_details(game: Game) -> str:
    """The kickoff is in ISO 8601, which the app shows in the reader's time zone."""
    kickoff = game.kickoff.astimezone(UTC)
    status = "" if game.status is GameStatus.SCHEDULED else f", {game.status}"
    return f"{format_matchup(game)}, week {game.week}, {kickoff:%Y-%m-%dT%H:%MZ}{status}"


def build_box_game_error(access: ScheduleAccess) -> ConflictError:
    return ConflictError(
        "box_has_one_game",
        "A Box pool has just one game",
        f"poolId={access.pool.id} is a Box pool, whose schedule holds exactly one game",
    )


async def get_schedule_game(
    session: AsyncSession, *, access: ScheduleAccess, game_id: UUID
) -> Game:
    game = await session.get(Game, game_id)
    if game is None or game.schedule_id != access.schedule.id:
        raise NotFoundError("game_not_found", "Game not found", f"The pool has no gameId={game_id}")
    return game


async def resolve_matchup(
    session: AsyncSession, *, access: ScheduleAccess, away_name: str, home_name: str
) -> tuple[str, str]:
    teams = await resolve_teams(session, schedule=access.schedule, names=[away_name, home_name])
    if teams[away_name] == teams[home_name]:
        raise InvalidInputError(
            "same_team", "A team can't play itself", f"Both teams are {teams[home_name]!r}"
        )
    return teams[away_name], teams[home_name]


async def require_week_capacity(
    session: AsyncSession, *, access: ScheduleAccess, week: int
) -> None:
    games = await list_games(session, schedule_ids=[access.schedule.id], week=week)
    check_week_sizes([week] * (len(games) + 1))


async def require_no_result_override(
    session: AsyncSession, *, access: ScheduleAccess, game: Game
) -> None:
    """An override beats the schedule, so a new status would have no effect."""
    override = await session.get(GameOverride, (access.pool.id, game.id))
    if override is not None and override.status is not None:
        raise ConflictError(
            "result_overridden",
            "You've entered a result for this game. Change or clear it in Results.",
            f"gameId={game.id} has a result override with status={override.status}",
        )


async def add_game(
    session: AsyncSession, *, access: ScheduleAccess, values: ScheduleGameCreate
) -> Game:
    if access.pool.box_game_id is not None:
        raise build_box_game_error(access)
    await require_week_capacity(session, access=access, week=values.week)
    away_team, home_team = await resolve_matchup(
        session, access=access, away_name=values.away_team, home_name=values.home_team
    )
    game = Game(
        schedule_id=access.schedule.id,
        week=values.week,
        kickoff=values.kickoff,
        away_team=away_team,
        home_team=home_team,
        updated_at=access.now,
    )
    await apply_game_changes(
        session, schedule=access.schedule, new_games=[game], updates=[], now=access.now
    )
    record_audit_event(session, access, AuditAction.GAME_ADDED, subject=format_game_details(game))
    return game


async def edit_game(
    session: AsyncSession, *, access: ScheduleAccess, game: Game, values: ScheduleGameUpdate
) -> None:
    if values.week is not None and values.week != game.week:
        await require_week_capacity(session, access=access, week=values.week)
    if values.status is not None and values.status is not game.status:
        await require_no_result_override(session, access=access, game=game)
    # An omitted team is resolved by its name: its abbreviation can be another team's name.
    teams = await load_teams(session, schedule_id=access.schedule.id)
    away_team, home_team = await resolve_matchup(
        session,
        access=access,
        away_name=values.away_team or teams[game.away_team].name,
        home_name=values.home_team or teams[game.home_team].name,
    )
    changes = values.model_dump(by_alias=False, exclude_none=True)
    changes |= {"away_team": away_team, "home_team": home_team}
    if is_side_swap(game, away_team=away_team, home_team=home_team):
        changes |= build_swapped_scores(game)

    old_details = format_game_details(game)
    report = await apply_game_changes(
        session,
        schedule=access.schedule,
        new_games=[],
        updates=[GameUpdate(game, changes)],
        now=access.now,
    )
    if report.updated_count:
        record_audit_event(
            session,
            access,
            AuditAction.GAME_CHANGED,
            subject=format_matchup(game),
            old_value=old_details,
            new_value=format_game_details(game),
        )


async def remove_game(session: AsyncSession, *, access: ScheduleAccess, game: Game) -> None:
    schedule = await load_pool_schedule(session, pool=access.pool, now=access.now)
    refusals = await find_deletion_refusals(session, pool=access.pool, schedule=schedule)
    if game.id in refusals:
        raise ConflictError(
            "game_in_use",
            f"{refusals[game.id]} You can cancel it instead.",
            f"Picks or a grid depend on gameId={game.id}",
            game_ids=[game.id],
        )
    record_audit_event(session, access, AuditAction.GAME_DELETED, subject=format_game_details(game))
    await session.delete(game)
    await score_pools(session, pools=[access.pool], game_ids=None, now=access.now)
