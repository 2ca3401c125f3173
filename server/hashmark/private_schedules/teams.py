"""Lists and renames the teams of a private schedule."""

from sqlmodel import col, select, union
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.core.errors import ConflictError, NotFoundError
from hashmark.leagues.models import Game, Player, Team
from hashmark.leagues.teams import TeamDirectory, load_team_directory
from hashmark.private_schedules.dependencies import ScheduleAccess
from hashmark.private_schedules.schemas import ScheduleTeamUpdate
from hashmark.private_schedules.team_references import replace_team_references
from hashmark.realtime.publisher import publish_pool_changes

NAME_DERIVED_FIELDS = {"name", "nickname", "primary_color", "secondary_color"}


def format_team(team: Team) -> str:
    return f"{team.name} ({team.abbreviation})"


async def list_used_abbreviations(session: AsyncSession, *, access: ScheduleAccess) -> set[str]:
    """Return the teams with a game or a player. One that an edit replaced has neither."""
    schedule_id = access.schedule.id
    references = union(
        select(Game.away_team).where(Game.schedule_id == schedule_id),
        select(Game.home_team).where(Game.schedule_id == schedule_id),
        select(Player.team).where(Player.schedule_id == schedule_id),
    )
    statement = select(Team.abbreviation).where(
        Team.schedule_id == schedule_id, col(Team.abbreviation).in_(references)
    )
    return set(await session.exec(statement))


async def delete_unused_teams(session: AsyncSession, *, access: ScheduleAccess) -> None:
    used_abbreviations = await list_used_abbreviations(session, access=access)
    for team in await session.exec(select(Team).where(Team.schedule_id == access.schedule.id)):
        if team.abbreviation not in used_abbreviations:
            await session.delete(team)


def require_unique_names(directory: TeamDirectory, team: Team, values: ScheduleTeamUpdate) -> None:
    """Forms and files identify a team by name or abbreviation, so neither may match another's."""
    for old_text, text in ((team.name, values.name), (team.abbreviation, values.abbreviation)):
        other_team = directory.find_team(text)
        if text != old_text and other_team is not None and other_team is not team:
            raise ConflictError(
                "duplicate_team",
                f"“{text}” already stands for another team: {format_team(other_team)}",
                f"{text!r} resolves to the team with abbreviation={other_team.abbreviation!r}",
            )


async def rename_team(
    session: AsyncSession, *, access: ScheduleAccess, abbreviation: str, values: ScheduleTeamUpdate
) -> Team:
    # The app does not list an unused team, so its name and abbreviation must count as free.
    await delete_unused_teams(session, access=access)
    directory = await load_team_directory(session, schedule=access.schedule)
    team = directory.teams_by_abbreviation.get(abbreviation)
    if team is None:
        raise NotFoundError(
            "team_not_found",
            "Team not found",
            f"The pool has no team with abbreviation={abbreviation!r}",
        )
    require_unique_names(directory, team, values)

    old_value = format_team(team)
    new_team = TeamDirectory(access.schedule, []).add_team(values.name, is_nfl_schedule=False)
    team.sqlmodel_update(new_team.model_dump(include=NAME_DERIVED_FIELDS))
    if values.abbreviation != abbreviation:
        team.abbreviation = values.abbreviation
        await replace_team_references(
            session, access=access, old_team=abbreviation, new_team=values.abbreviation
        )
    if format_team(team) != old_value:
        record_audit_event(
            session,
            access,
            AuditAction.TEAM_RENAMED,
            old_value=old_value,
            new_value=format_team(team),
        )
        await publish_pool_changes(session, pools=[access.pool])
    return team
