from concurrent.futures import ThreadPoolExecutor

from sqlmodel import select

from hashmark.leagues.models import Schedule
from tests.support.administration import claim_squares, create_box_pool, read_entry_names
from tests.support.pools import create_pool
from tests.support.sign_in import request_code, verify_code


def read_preview(user):
    preview = user.read("/me/deletion-preview")
    return {key: [pool["name"] for pool in pools] for key, pools in preview.items() if pools}


def test_deletion_revokes_the_token(member):
    member.delete("/me", expect=204)

    assert member.get("/me").status_code == 401


def test_signing_in_after_deletion_creates_an_empty_account(server, member):
    member.delete("/me", expect=204)

    request_code(server.client, "wen@example.com")
    user = verify_code(server.client, "wen@example.com").json()["user"]

    assert user["id"] != member.id
    assert user["displayName"] is None


def test_entry_is_removed_from_a_pool_without_locked_picks(pool, member):
    pool.join(member).pick_teams("KC")
    assert read_preview(member) == {"poolsWithEntriesRemoved": ["Office Pool"]}

    member.delete("/me", expect=204)

    assert read_entry_names(pool) == ["Dana"]


def test_entry_is_removed_from_a_started_pool_whose_picks_are_all_open(league, pool, member):
    pool.join(member).pick_teams("SF")
    league.advance_to_kickoff("KC")

    member.delete("/me", expect=204)

    assert read_entry_names(pool) == ["Dana"]


def test_entry_keeps_its_points_without_its_name_after_a_lock(league, pool, member):
    entry = pool.join(member)
    entry.pick_teams("KC")
    league.finish_game("KC", 24, 17)
    assert read_preview(member) == {"poolsWithEntriesAnonymized": ["Office Pool"]}

    member.delete("/me", expect=204)

    standing = entry.read_standing()
    assert (standing["entryName"], standing["points"], standing["rank"]) == (
        "Former member 2",
        1,
        1,
    )


def test_square_on_a_locked_grid_counts_as_a_locked_pick(league, commissioner, member):
    pool = create_box_pool(league, commissioner)
    claim_squares(pool.join(member), 0)
    commissioner.post(f"{pool.path}/box/lock", expect=200)

    member.delete("/me", expect=204)

    assert read_entry_names(pool) == ["Dana", "Former member 2"]


def test_deletion_changes_the_standings_etag(pool, commissioner, member):
    pool.join(member)
    etag = commissioner.get(f"{pool.path}/standings").headers["ETag"]

    member.delete("/me", expect=204)

    response = commissioner.get(f"{pool.path}/standings", headers={"If-None-Match": etag})
    assert response.status_code == 200


def test_commissioner_must_reassign_a_pool_with_other_members(pool, commissioner, member):
    pool.join(member)
    assert read_preview(commissioner) == {"poolsToReassign": ["Office Pool"]}

    error = commissioner.delete("/me", expect=409)

    assert error["code"] == "pools_need_reassignment"
    assert "Office Pool" in error["message"]
    assert read_entry_names(pool) == ["Dana", "Wen"]


def test_pools_without_other_members_are_deleted_with_private_schedules(server, pool, commissioner):
    pool.commissioner_entry.pick_teams("KC")
    create_pool(None, commissioner, name="High school")
    assert read_preview(commissioner) == {"poolsToDelete": ["High school", "Office Pool"]}

    commissioner.delete("/me", expect=204)

    async def select_league_ids(session):
        return (await session.exec(select(Schedule.league_id))).all()

    assert server.run_in_transaction(select_league_ids) == ["nfl"]


def test_simultaneous_deletions_leave_consistent_standings(server, pool):
    users = [server.sign_in(name) for name in ("Ana", "Bo", "Cy")]
    for user in users:
        pool.join(user)

    with ThreadPoolExecutor(6) as executor:
        statuses = set(executor.map(lambda user: user.delete("/me").status_code, users * 2))

    assert statuses <= {204, 401}
    assert read_entry_names(pool) == ["Dana"]
