import pytest

from tests.support.administration import (
    add_entry,
    claim_squares,
    create_box_pool,
    mark_entry,
    read_entry_names,
    read_last_change,
    read_last_summary,
    remove_entry,
    remove_member,
    restore_entry,
)
from tests.support.pools import create_pool


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner, maxEntries=2)


def rename_entry(entry, user, name, expect=200):
    return user.patch(f"/entries/{entry.id}", json={"name": name}, expect=expect)


def test_owner_renames_their_entry(pool, member):
    rename_entry(pool.join(member), member, " Wen Diagram ")

    assert read_entry_names(pool) == ["Dana", "Wen Diagram"]
    assert read_last_change(pool) == (None, "Wen", "Wen Diagram")


def test_commissioner_renames_any_entry(pool, commissioner, member):
    assert rename_entry(pool.join(member), commissioner, "Wen L.")["name"] == "Wen L."


def test_member_cannot_rename_another_entry(pool, member):
    pool.join(member)

    rename_entry(pool.commissioner_entry, member, "Last Place", 403)


@pytest.mark.parametrize("name", [" ", "x" * 31])
def test_invalid_entry_name_is_refused(pool, commissioner, name):
    rename_entry(pool.commissioner_entry, commissioner, name, 422)


def test_removing_an_entry_keeps_its_member(pool, member):
    remove_entry(pool.join(member))

    assert member.read(pool.path)["myEntries"] == []
    assert read_last_summary(pool) == "Dana removed the entry Wen"


def test_restored_entry_keeps_its_picks(pool, member):
    entry = pool.join(member)
    entry.pick_teams("KC")
    remove_entry(entry)

    restore_entry(entry)

    assert entry.read_teams() == ["KC"]
    assert read_last_summary(pool) == "Dana restored the entry Wen"


def test_restoring_an_entry_respects_max_entries(pool, member):
    entry = pool.join(member)
    remove_entry(entry)
    add_entry(pool, member, "Second")
    add_entry(pool, member, "Third")

    assert restore_entry(entry, 409)["code"] == "max_entries_reached"


def test_restoring_an_entry_respects_the_claim_limit(league, commissioner, member):
    pool = create_box_pool(league, commissioner, maxEntries=2, boxSquaresPerMember=2)
    entry = pool.join(member)
    claim_squares(entry, 0, 1)
    remove_entry(entry)
    claim_squares(add_entry(pool, member, "Second"), 2)

    assert restore_entry(entry, 409)["code"] == "square_limit_reached"


def test_entry_of_a_removed_member_cannot_be_restored_alone(pool, member):
    entry = pool.join(member)
    remove_member(pool, member)

    assert restore_entry(entry, 409)["code"] == "member_not_active"


def test_entry_of_another_pool_cannot_be_restored(league, pool, commissioner, member):
    entry = create_pool(league, member).commissioner_entry
    remove_entry(entry)

    commissioner.post(f"{pool.path}/entries/{entry.id}/restore", expect=404)


def test_removing_the_last_survivor_revives_nobody(league, commissioner, member):
    pool = create_pool(league, commissioner, "survivor")
    winner = pool.join(member)
    winner.pick_teams("KC")
    pool.commissioner_entry.pick_teams("BAL")
    league.finish_game("KC", 27, 20)

    remove_entry(winner)

    assert pool.commissioner_entry.read_standing()["eliminatedWeek"] == 1


def test_entry_removed_before_the_first_lock_takes_no_part_in_survivor(
    league, commissioner, member
):
    pool = create_pool(league, commissioner, "survivor")
    removed_entry = pool.join(member)
    removed_entry.pick_teams("KC")
    pool.commissioner_entry.pick_teams("BAL")
    remove_entry(removed_entry)

    league.finish_game("KC", 27, 20)

    assert pool.commissioner_entry.read_standing()["eliminated"] is False


def test_entry_marked_eliminated_keeps_its_points_and_ranks_last(league, pool, member):
    entry = pool.join(member)
    entry.pick_teams("KC")
    league.finish_game("KC", 27, 20)

    mark_entry(entry, "eliminated")

    standing = entry.read_standing()
    assert (standing["eliminated"], standing["points"], standing["rank"]) == (True, 1, 2)
    assert read_last_change(pool) == (None, "Active", "Out in week 1")


def test_marking_active_forgives_a_survivor_loss_through_recalculation(
    league, commissioner, member
):
    pool = create_pool(league, commissioner, "survivor")
    entry = pool.join(member)
    entry.pick_teams("BAL")
    pool.commissioner_entry.pick_teams("KC")
    league.finish_game("KC", 27, 20)

    mark_entry(entry, "active")
    assert read_last_change(pool) == (None, "Out in week 1", "Active")
    pool.recalculate()

    assert entry.read_standing()["eliminated"] is False


def test_member_cannot_mark_their_own_entry_active(pool, member):
    entry = pool.join(member)
    mark_entry(entry, "eliminated")

    member.post(f"/entries/{entry.id}/mark-active", expect=403)
