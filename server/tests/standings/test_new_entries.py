import pytest

from tests.standings.weeks import finish_week
from tests.support.administration import mark_entry, remove_entry
from tests.support.pools import create_pool


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner)


def read_week_ranks(entry):
    """Return the (rank, season rank) of each scored week."""
    weeks = entry.pool.commissioner.read(f"/entries/{entry.id}/breakdown")["weeks"]
    return [(week["rank"], week["seasonRank"]) for week in weeks]


def test_new_entry_ranks_after_older_entries_without_points(league, pool, member):
    league.finish_game("KC", 20, 10)

    assert read_week_ranks(pool.join(member)) == [(2, 2)]


def test_new_entry_ranks_ahead_of_negative_points(league, commissioner, member):
    pool = create_pool(league, commissioner, "margin")
    for week, team in ((1, "BAL"), (2, "KC")):
        pool.commissioner_entry.put_picks([league.build_pick(team, week, margin=3)], week)
    league.finish_game("KC", 20, 10)
    league.finish_game("KC", 13, 10, week=2)

    entry = pool.join(member)

    assert read_week_ranks(entry) == [(1, 1), (2, 1)]
    assert read_week_ranks(pool.commissioner_entry) == [(2, 2), (1, 2)]


def test_new_entry_ranks_ahead_of_zero_points_with_a_tiebreak(league, commissioner, member):
    pool = create_pool(league, commissioner, "margin")
    pool.commissioner_entry.put_picks([league.build_pick("KC", margin=3)])
    league.finish_game("KC", 10, 10)

    assert read_week_ranks(pool.join(member)) == [(1, 1)]


def test_new_entry_passes_a_penalty_from_its_week_on(league, pool, commissioner, member):
    league.finish_game("KC", 20, 10)
    league.finish_game("KC", 20, 10, week=2)
    path = f"/entries/{pool.commissioner_entry.id}/adjustments"
    commissioner.post(path, json={"points": -1, "reason": "Late"}, expect=201)

    assert read_week_ranks(pool.join(member)) == [(2, 2), (2, 1)]


def test_new_entry_does_not_count_removed_entries(league, pool, member):
    league.finish_game("KC", 20, 10)
    mark_entry(pool.commissioner_entry, "eliminated")
    remove_entry(pool.commissioner_entry)

    assert read_week_ranks(pool.join(member)) == [(1, 1)]


def test_eliminated_entry_loses_its_week_to_a_new_entry(league, pool, member):
    pool.commissioner_entry.pick_teams("KC")
    mark_entry(pool.commissioner_entry, "eliminated")
    finish_week(league)

    pool.join(member)

    standing = pool.commissioner_entry.read_standing(week=1)
    assert (standing["rank"], standing["isWeekWinner"]) == (2, False)
