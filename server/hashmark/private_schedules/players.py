"""Searches, adds, edits and deletes the players of a private schedule."""

from uuid import UUID

from sqlmodel import and_, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.core.dependencies import Pagination
from hashmark.core.errors import ConflictError, NotFoundError
from hashmark.core.schemas import Page
from hashmark.feed.player_import import check_player_count
from hashmark.formats.player_names import normalize_player_name
from hashmark.leagues.models import Game, Player, Team
from hashmark.leagues.schemas import TeamPublic
from hashmark.leagues.teams import resolve_teams
from hashmark.picks.models import Pick
from hashmark.private_schedules.dependencies import ScheduleAccess
from hashmark.private_schedules.schemas import SchedulePlayerCreate, SchedulePlayerPublic
from hashmark.realtime.publisher import publish_pool_changes


def format_player(player: Player) -> str:
    return f"{player.name} ({', '.join(filter(None, [player.team, player.position]))})"


def build_player_public(player: Player, team: Team) -> SchedulePlayerPublic:
    return SchedulePlayerPublic(
        id=player.id,
        name=player.name,
        position=player.position,
        team=TeamPublic.model_validate(team),
    )


async def search_players(
    session: AsyncSession, *, access: ScheduleAccess, search: str, pagination: Pagination
) -> Page[SchedulePlayerPublic]:
    """Return the players whose name, team or position matches every word of `search`."""
    is_players_team = and_(Team.schedule_id == Player.schedule_id, Team.abbreviation == Player.team)
    statement = (
        select(Player, Team)
        .join(Team, is_players_team)
        .where(Player.schedule_id == access.schedule.id)
    )
    for word in search.split():
        statement = statement.where(
            or_(
                col(Player.name_key).contains(normalize_player_name(word) or word, autoescape=True),
                col(Player.name).icontains(word, autoescape=True),
                col(Team.name).icontains(word, autoescape=True),
                col(Player.team) == word.upper(),
                func.upper(Player.position) == word.upper(),
            )
        )
    total_count = (await session.exec(select(func.count()).select_from(statement.subquery()))).one()
    statement = statement.order_by(col(Team.name), col(Player.name_key))
    rows = await session.exec(statement.limit(pagination.limit).offset(pagination.offset))
    return Page(items=[build_player_public(*row) for row in rows], total_count=total_count)


async def get_schedule_player(
    session: AsyncSession, *, access: ScheduleAccess, player_id: UUID
) -> Player:
    player = await session.get(Player, player_id)
    if player is None or player.schedule_id != access.schedule.id:
        raise NotFoundError(
            "player_not_found", "Player not found", f"The pool has no playerId={player_id}"
        )
    return player


async def require_unpicked_player(session: AsyncSession, *, player: Player) -> None:
    """Picks name a player by team and name, so they would be left pointing at nobody."""
    statement = (
        select(Pick.player_name)
        .join(Game)
        .where(Game.schedule_id == player.schedule_id, Pick.team == player.team)
        .distinct()
    )
    picked_names = filter(None, await session.exec(statement))
    if player.name_key in map(normalize_player_name, picked_names):
        raise ConflictError(
            "player_has_picks",
            f"Someone has picked {player.name}, so the player can't be renamed, moved or deleted",
            f"playerId={player.id} has picks",
        )


async def apply_player_values(
    session: AsyncSession, *, access: ScheduleAccess, player: Player, values: SchedulePlayerCreate
) -> SchedulePlayerPublic:
    teams = await resolve_teams(session, schedule=access.schedule, names=[values.team])
    team, name_key = teams[values.team], normalize_player_name(values.name)
    if (team, name_key) != (player.team, player.name_key):
        await require_unpicked_player(session, player=player)
        statement = select(Player).where(
            Player.schedule_id == access.schedule.id,
            Player.team == team,
            Player.name_key == name_key,
        )
        if other_player := (await session.exec(statement)).first():
            raise ConflictError(
                "duplicate_player",
                f"{other_player.name} is already on that team",
                f"playerId={other_player.id} has the same team and name",
            )
    player.sqlmodel_update(
        {"team": team, "name": values.name, "name_key": name_key, "position": values.position}
    )
    session.add(player)
    await publish_pool_changes(session, pools=[access.pool])
    return build_player_public(player, await session.get_one(Team, (access.schedule.id, team)))


async def add_player(
    session: AsyncSession, *, access: ScheduleAccess, values: SchedulePlayerCreate
) -> SchedulePlayerPublic:
    statement = select(func.count()).where(Player.schedule_id == access.schedule.id)
    check_player_count((await session.exec(statement)).one() + 1)
    player = Player(schedule_id=access.schedule.id, team="", name="", name_key="")
    result = await apply_player_values(session, access=access, player=player, values=values)
    record_audit_event(session, access, AuditAction.PLAYER_ADDED, subject=format_player(player))
    return result


async def edit_player(
    session: AsyncSession, *, access: ScheduleAccess, player: Player, values: SchedulePlayerCreate
) -> SchedulePlayerPublic:
    old_value = format_player(player)
    result = await apply_player_values(session, access=access, player=player, values=values)
    if format_player(player) != old_value:
        record_audit_event(
            session,
            access,
            AuditAction.PLAYER_CHANGED,
            subject=player.name,
            old_value=old_value,
            new_value=format_player(player),
        )
    return result


async def remove_player(session: AsyncSession, *, access: ScheduleAccess, player: Player) -> None:
    await require_unpicked_player(session, player=player)
    record_audit_event(session, access, AuditAction.PLAYER_DELETED, subject=format_player(player))
    await session.delete(player)
    await publish_pool_changes(session, pools=[access.pool])
