from hashmark.games.pool_game import PoolGame
from hashmark.pools.access import PoolAccess
from hashmark.pools.models import Visibility


def can_view_picks(access: PoolAccess, game: PoolGame, *, is_own_entry: bool) -> bool:
    """Decide whether the caller may see an entry's picks on `game`, or that it has none."""
    if is_own_entry or access.is_commissioner:
        return True
    if access.pool.visibility is Visibility.AFTER_LOCK:
        return game.is_locked
    return access.pool.visibility is Visibility.ALWAYS
