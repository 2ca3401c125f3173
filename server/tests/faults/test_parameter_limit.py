"""asyncpg takes at most 32,767 parameters in one statement."""

from uuid import UUID, uuid4

import pytest

from hashmark.games.service import list_overrides, list_snapshots
from tests.support.pools import create_pool

VALUE_COUNT = 33_000


@pytest.mark.parametrize("list_rows", [list_overrides, list_snapshots])
def test_rows_load_for_all_pools_of_a_large_league(server, league, commissioner, list_rows):
    pool = create_pool(league, commissioner)
    pool.put_spread("KC", -3)
    pool.commissioner_entry.pick_teams("KC")
    league.advance_to_kickoff("KC")
    league.update_game("KC", status="postponed")
    pool_ids = [UUID(pool.id), *(uuid4() for _ in range(VALUE_COUNT))]

    assert len(server.run_in_transaction(lambda session: list_rows(session, pool_ids))) == 1


def test_admin_lists_a_game_with_very_many_scorers(league, commissioner):
    pool = create_pool(league, commissioner)
    scorers = [{"team": "KC", "player_name": f"Player {index}"} for index in range(VALUE_COUNT)]
    league.update_game("KC", touchdown_scorers=scorers)

    game = commissioner.read(f"{pool.path}/admin/games")["items"][0]

    assert len(game["unmatchedScorers"]) == VALUE_COUNT
