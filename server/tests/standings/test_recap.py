import pytest

from tests.standings.weeks import finish_week
from tests.support.pools import create_pool


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner)


def read_recap(entry, week):
    return entry.user.read(f"{entry.pool.path}/weeks/{week}/recap")


def test_recap_names_the_winner_and_the_best_entries(league, pool, member):
    entry = pool.join(member)
    entry.pick_teams("KC", "PHI")
    pool.commissioner_entry.pick_teams("KC")
    finish_week(league, 1)

    recap = read_recap(entry, 1)

    assert [winner["entryId"] for winner in recap["winners"]] == [entry.id]
    assert [(row["rank"], row["points"]) for row in recap["topEntries"]] == [(1, 2), (2, 1)]


def test_recap_lists_at_most_five_entries(league, commissioner, member):
    pool = create_pool(league, commissioner, maxEntries=5)
    entry = pool.join(member)
    for index in range(4):
        member.post(f"{pool.path}/entries", json={"name": f"Entry {index}"}, expect=201)
    entry.pick_teams("KC")
    finish_week(league, 1)

    assert len(read_recap(entry, 1)["topEntries"]) == 5


def test_first_week_has_no_mover(league, pool, member):
    entry = pool.join(member)
    entry.pick_teams("KC")
    finish_week(league, 1)

    assert read_recap(entry, 1)["biggestMover"] is None


def test_biggest_mover_is_the_entry_that_rose_in_the_season_table(league, pool, member):
    entry = pool.join(member)
    pool.commissioner_entry.pick_teams("KC")
    entry.pick_teams("KC", "PHI", week=2)
    finish_week(league, 1)
    finish_week(league, 2)

    mover = read_recap(entry, 2)["biggestMover"]

    assert (mover["entryId"], mover["previousRank"], mover["rank"]) == (entry.id, 2, 1)


def test_incomplete_week_has_no_recap(league, pool, commissioner):
    pool.commissioner_entry.pick_teams("KC")
    league.finish_game("KC", 24, 17)

    error = commissioner.get(f"{pool.path}/weeks/1/recap", expect=409)

    assert error["code"] == "week_has_no_winner"
