from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.core.errors import ConflictError
from hashmark.games.pool_game import PoolGame
from hashmark.games.service import get_or_create_override, load_pool_schedule
from hashmark.pools.access import PoolAccess
from hashmark.realtime.publisher import publish_pool_changes
from hashmark.schedule_changes.lines import LineChange, format_line, notify_pick_holders


def require_unlocked_games(games: Sequence[PoolGame]) -> None:
    locked_games = [game for game in games if game.is_locked]
    if locked_games:
        labels = ", ".join(game.label for game in locked_games)
        game_ids = [game.id for game in locked_games]
        raise ConflictError(
            "spread_locked",
            f"The spread for {labels} locked with its picks",
            f"gameIds={', '.join(map(str, game_ids))} are locked",
            game_ids=game_ids,
        )


async def replace_line(
    session: AsyncSession, *, access: PoolAccess, game: PoolGame, home_line: float | None
) -> LineChange | None:
    """Store and log `home_line`. Return None if the pool already had it."""
    override = await get_or_create_override(session, pool_id=access.pool.id, game_id=game.id)
    if (override.commissioner_line, override.frozen_line) == (home_line, None):
        return None
    override.commissioner_line, override.frozen_line = home_line, None

    new_line = (game.source.game.home_line or 0) if home_line is None else home_line
    record_audit_event(
        session,
        access,
        AuditAction.SPREAD_RESET if home_line is None else AuditAction.SPREAD_SET,
        subject=f"{game.label}, week {game.week}",
        old_value=format_line(game, game.home_line),
        new_value=format_line(game, new_line),
    )
    return LineChange(access.pool, game, new_line)


async def set_spreads(
    session: AsyncSession, *, access: PoolAccess, home_lines: Mapping[UUID, float | None]
) -> None:
    """Set the commissioner's lines, given by game id; None returns a game to the feed's."""
    schedule = await load_pool_schedule(session, pool=access.pool, now=access.now)
    games = [schedule.get_game(game_id) for game_id in home_lines]
    require_unlocked_games(games)
    changes = []
    for game in games:
        line = home_lines[game.id]
        # Validation of the half-point step tolerates floating-point error; the table does not.
        home_line = None if line is None else round(line * 2) / 2
        if change := await replace_line(session, access=access, game=game, home_line=home_line):
            changes.append(change)
    if changes:
        await notify_pick_holders(session, changes=changes, now=access.now)
        await publish_pool_changes(session, pools=[access.pool])
