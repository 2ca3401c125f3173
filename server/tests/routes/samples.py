"""A pool with one of everything that a route's path can name."""

from dataclasses import dataclass

from tests.support.administration import claim_squares
from tests.support.pools import ApiPool, create_pool
from tests.support.private_schedules import add_game, create_box_pool, pick_home_team

SHARED_VALUES = {"leagueId": "nfl", "season": "2030", "week": 2, "row": 0, "col": 0}
OPTIONS = {"maxEntries": 2, "allowsProxyPicks": True, "hasProjections": True, "hasQuickPicks": True}


@dataclass(frozen=True)
class Sample:
    pool: ApiPool
    values: dict
    """By the name of the parameter that takes each."""


def add_rows(pool, member):
    """Add a final week 1 and an open week 2, and return the ids of what was created."""
    commissioner, entry_path = pool.commissioner, f"/entries/{pool.commissioner_entry.id}"

    def create_row(path, **body):
        return commissioner.post(path, json=body, expect=201)["id"]

    final_game = add_game(pool, "BAL", "KC")
    pick_home_team(pool, final_game)
    result = {"status": "final", "homeScore": 20, "awayScore": 10}
    commissioner.put(f"{pool.path}/results/{final_game['id']}", json=result, expect=200)
    return {
        "gameId": add_game(pool, "BAL", "KC", week=2)["id"],
        "playerId": create_row(f"{pool.path}/players", team="KC", name="Sam Ivers"),
        "managedEntryId": create_row(f"{pool.path}/managed-entries", name="Grandma"),
        "adjustmentId": create_row(f"{entry_path}/adjustments", points=1, reason="Late start"),
        "notificationId": member.read("/notifications")["items"][0]["id"],
    }


def create_sample(commissioner, member, *, is_box):
    """The schedule is private, so that no other pool shares the games' ids."""
    pool = create_box_pool(commissioner) if is_box else create_pool(None, commissioner, **OPTIONS)
    pool.join(member)
    values = {
        **SHARED_VALUES,
        "poolId": pool.id,
        "inviteCode": pool.body["inviteCode"],
        "entryId": pool.commissioner_entry.id,
        "userId": member.id,
    }
    if is_box:
        claim_squares(pool.commissioner_entry, 0)
        return Sample(pool, values)
    return Sample(pool, values | add_rows(pool, member))
