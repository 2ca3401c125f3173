import pytest

from tests.support.administration import (
    add_entry,
    claim_squares,
    create_box_pool,
    mark_entry,
    remove_entry,
)
from tests.support.pools import create_pool
from tests.support.query_count import count_queries


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner, maxEntries=2)


def read_summary(pool):
    return pool.commissioner.read(f"{pool.path}/admin")


def read_missing(pool):
    entries = read_summary(pool)["currentWeek"]["missingEntries"]
    return [(entry["name"], entry["pickCount"], entry["duePickCount"]) for entry in entries]


def test_incomplete_pick_sets_are_missing_emptiest_first(pool, member):
    pool.commissioner_entry.pick_teams("KC", "GB", "PIT", "SF")
    pool.join(member)
    add_entry(pool, member, "Long Shot").pick_teams("KC")

    week = read_summary(pool)["currentWeek"]

    assert (week["completeEntryCount"], week["entryCount"], week["dueMemberCount"]) == (1, 3, 1)
    assert read_missing(pool) == [("Wen", 0, 4), ("Long Shot", 1, 3)]


def test_entry_with_only_a_locked_game_unpicked_is_complete(league, pool):
    pool.commissioner_entry.pick_teams("GB", "PIT", "SF")
    league.advance_to_kickoff("KC")

    assert read_missing(pool) == []


def test_entry_that_let_the_week_lock_is_missing_with_nothing_due(league, pool):
    league.advance_to_kickoff("SF")

    assert read_missing(pool) == [("Dana", 0, 0)]


def test_eliminated_and_removed_entries_are_not_counted(pool, member):
    mark_entry(pool.join(member), "eliminated")
    remove_entry(add_entry(pool, member, "Long Shot"))

    assert read_summary(pool)["currentWeek"]["entryCount"] == 1


def test_entry_of_a_deleted_account_is_not_missing(league, pool, member):
    pool.join(member).pick_teams("KC")
    league.advance_to_kickoff("KC")
    member.delete("/me", expect=204)

    assert read_missing(pool) == [("Dana", 0, 3)]


def test_managed_entry_is_missing_but_has_no_member_to_remind(league, commissioner):
    pool = create_pool(league, commissioner, allowsProxyPicks=True, shouldCreateEntry=False)
    commissioner.post(f"{pool.path}/managed-entries", json={"name": "Pop"}, expect=201)

    assert read_missing(pool) == [("Pop", 0, 4)]
    assert read_summary(pool)["currentWeek"]["dueMemberCount"] == 0


def test_games_are_counted_by_state(league, pool):
    league.advance_to_kickoff("GB")
    pool.put_result("KC", homeScore=17, awayScore=14)
    league.update_game("GB", status="live")

    week = read_summary(pool)["currentWeek"]

    states = ["open", "locked", "live", "final", "overridden"]
    assert [week[f"{state}GameCount"] for state in states] == [1, 3, 1, 1, 1]


def test_box_pool_counts_claimed_squares(league, commissioner):
    pool = create_box_pool(league, commissioner)
    claim_squares(pool.commissioner_entry, 0, 1)

    assert read_summary(pool)["claimedSquareCount"] == 2


def test_query_count_does_not_grow_with_entries(server, pool):
    expected_count = count_queries(server, lambda: read_summary(pool))
    for index in range(5):
        pool.join(server.sign_in(f"Member {index}")).pick_teams("KC")

    assert count_queries(server, lambda: read_summary(pool)) == expected_count


def test_member_cannot_read_the_summary(pool, member):
    pool.join(member)

    member.get(f"{pool.path}/admin", expect=403)
