import pytest

from tests.support.administration import claim_squares
from tests.support.pools import create_pool
from tests.support.realtime import REFETCH_EVENT, open_socket


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner, maxEntries=2)


def test_deleted_pool_is_gone_for_every_member(league, pool, commissioner, member):
    pool.join(member).pick_teams("KC")
    league.finish_game("KC", 27, 20)

    commissioner.delete(pool.path, expect=204)

    assert (commissioner.read("/pools")["items"], member.read("/pools")["items"]) == ([], [])


def test_deletion_leaves_other_pools_on_the_league(league, pool, commissioner, member):
    entry = create_pool(league, member).commissioner_entry
    entry.pick_teams("KC")

    commissioner.delete(pool.path, expect=204)

    assert entry.read_teams() == ["KC"]


def test_box_pool_on_a_private_schedule_is_deleted(commissioner):
    game = {"homeTeam": "Lions", "awayTeam": "Tigers", "kickoff": "2031-02-01T18:00:00Z"}
    pool = create_pool(None, commissioner, "box", boxGame=game)
    claim_squares(pool.commissioner_entry, 0)

    commissioner.delete(pool.path, expect=204)

    commissioner.get(pool.path, expect=404)


def test_members_apps_are_told_to_refetch(server, pool, commissioner, member):
    pool.join(member)

    with open_socket(server, member) as socket:
        commissioner.delete(pool.path, expect=204)

        assert socket.receive_json() == REFETCH_EVENT


def test_member_cannot_delete_the_pool(pool, member):
    pool.join(member)

    member.delete(pool.path, expect=403)
