import pytest

from tests.support.pools import create_pool

HIDDEN = "hidden"


def read_cells(viewer, entry):
    """Return the entry's week 1 as `viewer` sees it: teams, or HIDDEN, by game."""
    rows = viewer.read(f"{entry.pool.path}/field", week=1)["items"]
    cells = next(row["cells"] for row in rows if row["entryId"] == entry.id)
    return [HIDDEN if cell["isHidden"] else [p["team"] for p in cell["picks"]] for cell in cells]


@pytest.fixture
def create_entry(server, league, commissioner, member):
    """Return a factory for an entry with picks, in a pool that `member` also plays."""

    def create_picked_entry(**settings):
        pool = create_pool(league, commissioner, **settings)
        pool.join(member)
        entry = pool.join(server.sign_in("Ana"))
        entry.pick_teams("KC", "SF")
        return entry

    return create_picked_entry


def test_after_lock_hides_every_cell_before_kickoff(create_entry, member):
    assert read_cells(member, create_entry()) == [HIDDEN] * 4


def test_after_lock_shows_only_the_game_that_began(league, create_entry, member):
    entry = create_entry()
    league.advance_to_kickoff("KC", minutes=30)
    assert read_cells(member, entry) == [["KC"], HIDDEN, HIDDEN, HIDDEN]


def test_week_start_shows_the_whole_week_at_the_first_kickoff(league, create_entry, member):
    entry = create_entry(lockRule="weekStart")
    league.advance_to_kickoff("KC")
    assert read_cells(member, entry) == [["KC"], [], [], ["SF"]]


def test_always_shows_open_games(create_entry, member):
    assert read_cells(member, create_entry(visibility="always")) == [["KC"], [], [], ["SF"]]


def test_never_hides_a_final_game(league, create_entry, member):
    entry = create_entry(visibility="never")
    league.finish_game("KC", 20, 10)
    assert read_cells(member, entry) == [HIDDEN] * 4


def test_own_picks_are_always_visible(create_entry):
    entry = create_entry(visibility="never")
    assert read_cells(entry.user, entry) == [["KC"], [], [], ["SF"]]


def test_commissioner_sees_every_pick(create_entry, commissioner):
    assert read_cells(commissioner, create_entry(visibility="never")) == [["KC"], [], [], ["SF"]]


def test_distribution_covers_visible_games_only(league, create_entry, member):
    entry = create_entry()
    league.advance_to_kickoff("KC")
    assert member.read(f"{entry.pool.path}/field/distribution", week=1)["items"] == [
        {"gameId": league.get_game_id("KC"), "homeCount": 1, "awayCount": 0}
    ]
