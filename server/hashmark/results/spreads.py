from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.core.errors import ConflictError
from hashmark.games.service import get_or_create_override, load_pool_game
from hashmark.pools.access import PoolAccess
from hashmark.realtime.publisher import publish_pool_changes
from hashmark.schedule_changes.lines import LineChange, format_line, notify_pick_holders


async def set_spread(
    session: AsyncSession, *, access: PoolAccess, game_id: UUID, home_line: float | None
) -> None:
    """Set the commissioner's line for a game; None returns to the feed's."""
    game = await load_pool_game(session, pool=access.pool, game_id=game_id, now=access.now)
    if game.is_locked:
        raise ConflictError(
            "spread_locked",
            f"The spread for {game.label} locked with its picks",
            f"gameId={game.id} is locked",
            game_ids=[game.id],
        )
    override = await get_or_create_override(session, pool_id=access.pool.id, game_id=game.id)
    if (override.commissioner_line, override.frozen_line) == (home_line, None):
        return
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
    change = LineChange(access.pool, game, new_line)
    await notify_pick_holders(session, changes=[change], now=access.now)
    await publish_pool_changes(session, pools=[access.pool])
