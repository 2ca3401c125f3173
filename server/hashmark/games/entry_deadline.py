from hashmark.core.errors import ConflictError
from hashmark.games.pool_schedule import PoolSchedule
from hashmark.pools.models import Pool
from hashmark.pools.roster import find_capacity_error


def find_new_entry_error(pool: Pool, schedule: PoolSchedule) -> ConflictError | None:
    """Return why the pool takes no new entry, if it does not."""
    if pool.rules.has_elimination and schedule.weeks and schedule.weeks[0].is_closed:
        return ConflictError(
            "entries_closed",
            "This pool is under way and takes no new entries",
            f"Entries of poolId={pool.id} closed with week={schedule.weeks[0].number}",
        )
    return find_capacity_error(pool)
