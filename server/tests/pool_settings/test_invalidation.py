import pytest

from tests.support.administration import (
    add_entry,
    claim_squares,
    create_box_pool,
    read_activity,
    read_claimed_cols,
    read_entry_names,
    update_pool,
)
from tests.support.pools import create_pool


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner, maxEntries=2)


def read_confirmation(pool, **settings):
    error = update_pool(pool, 409, **settings)
    assert error["code"] == "confirmation_required"
    return error["message"]


def test_unconfirmed_format_change_states_the_pick_count(pool, member):
    pool.join(member).pick_teams("KC", "GB")
    pool.commissioner_entry.pick_teams("KC")

    assert read_confirmation(pool, format="survivor") == "3 saved picks will be deleted."


def test_unconfirmed_format_change_is_not_applied(pool, commissioner, member):
    entry = pool.join(member)
    entry.pick_teams("KC", "GB")

    read_confirmation(pool, format="survivor")

    assert (entry.read_teams(), commissioner.read(pool.path)["format"]) == (["GB", "KC"], "pickem")
    assert len(read_activity(pool)) == 1


def test_confirmed_format_change_deletes_picks_and_bumps_the_revision(pool):
    entry = pool.commissioner_entry
    entry.pick_teams("KC", "GB")

    update_pool(pool, format="survivor", isConfirmed=True)

    assert (entry.read_teams(), entry.read_pick_set()["revision"]) == ([], 2)


def test_deleted_picks_stay_in_the_pick_history(pool, member):
    entry = pool.join(member)
    entry.pick_teams("KC")

    update_pool(pool, format="margin", isConfirmed=True)

    change = member.read(f"/entries/{entry.id}/pick-history")["items"][0]
    assert (change["source"], [pick["team"] for pick in change["removedPicks"]]) == (
        "commissioner",
        ["KC"],
    )


def test_dropping_a_week_deletes_only_its_picks(pool):
    entry = pool.commissioner_entry
    entry.pick_teams("KC")
    entry.pick_teams("GB", week=2)
    assert read_confirmation(pool, startWeek=2) == "1 saved pick will be deleted."

    update_pool(pool, startWeek=2, isConfirmed=True)
    update_pool(pool, startWeek=1)

    assert (entry.read_teams(1), entry.read_teams(2)) == ([], ["GB"])


def test_change_that_invalidates_nothing_needs_no_confirmation(pool):
    pool.commissioner_entry.pick_teams("KC")

    update_pool(pool, endWeek=2, againstSpread=True, maxEntries=1, tdPicksPerWeek=1)

    assert pool.commissioner_entry.read_teams() == ["KC"]


def test_lower_call_limit_deletes_the_latest_calls(league, commissioner):
    names = ["Travis Kelce", "Rashee Rice", "Xavier Worthy"]
    league.add_players("KC", *names)
    pool = create_pool(league, commissioner, "tdcalls")
    entry = pool.commissioner_entry
    entry.put_picks([league.build_pick("KC", playerName=name) for name in names])
    assert read_confirmation(pool, tdPicksPerWeek=1) == "2 saved picks will be deleted."

    update_pool(pool, tdPicksPerWeek=1, isConfirmed=True)

    assert [pick["playerName"] for pick in entry.read_pick_set()["picks"]] == ["Travis Kelce"]


def test_lower_max_entries_removes_the_newest_entries(pool, member):
    pool.join(member)
    add_entry(pool, member, "Long Shot")
    assert read_confirmation(pool, maxEntries=1) == "1 entry will be removed."

    update_pool(pool, maxEntries=1, isConfirmed=True)

    assert read_entry_names(pool) == ["Dana", "Wen"]


def test_member_who_rejoins_is_within_a_limit_lowered_in_their_absence(pool, member):
    pool.join(member)
    add_entry(pool, member, "Long Shot")
    member.post(f"{pool.path}/leave", expect=204)
    update_pool(pool, maxEntries=1, isConfirmed=True)

    pool.join(member)

    assert read_entry_names(pool) == ["Dana", "Wen"]


def test_lower_claim_limit_deletes_each_members_latest_squares(league, commissioner, member):
    pool = create_box_pool(league, commissioner, maxEntries=2)
    claim_squares(pool.commissioner_entry, 0)
    claim_squares(pool.join(member), 1, 2)
    claim_squares(add_entry(pool, member, "Long Shot"), 3)
    assert read_confirmation(pool, boxSquaresPerMember=2) == "1 claimed square will be deleted."

    update_pool(pool, boxSquaresPerMember=2, isConfirmed=True)

    assert read_claimed_cols(pool) == [0, 1, 2]


def test_new_box_game_clears_the_squares_and_digits(league, commissioner):
    pool = create_box_pool(league, commissioner)
    claim_squares(pool.commissioner_entry, 0, 1)
    commissioner.post(f"{pool.path}/box/lock")
    commissioner.post(f"{pool.path}/box/draw", expect=200)
    game_id = league.get_game_id("GB")
    assert read_confirmation(pool, boxGameId=game_id) == "2 claimed squares will be deleted."

    body = update_pool(pool, boxGameId=game_id, isConfirmed=True)

    assert (read_claimed_cols(pool), body["areDigitsDrawn"]) == ([], False)


def test_moving_onto_a_started_week_needs_confirmation(league, commissioner):
    league.advance_to_kickoff("KC")
    pool = create_pool(league, commissioner)

    assert "rules will lock at once" in read_confirmation(pool, startWeek=1)


def test_moving_onto_a_started_week_reveals_no_open_pick(league, commissioner, member):
    league.advance_to_kickoff("KC")
    pool = create_pool(league, commissioner)
    pool.join(member)
    pool.commissioner_entry.pick_teams("KC", week=2)

    update_pool(pool, startWeek=1, lockRule="weekStart", isConfirmed=True)

    rows = member.read(f"{pool.path}/field", week=2)["items"]
    cells = next(row for row in rows if row["entryId"] == pool.commissioner_entry.id)["cells"]
    assert [cell["isHidden"] for cell in cells] == [True] * 4
