import pytest

from tests.support.pools import create_pool


@pytest.fixture
def entry(league, commissioner):
    entry = create_pool(league, commissioner).commissioner_entry
    entry.pick_teams("KC")
    return entry


def add_adjustment(entry, points, expect=201):
    request = {"points": points, "reason": "Late pick honored"}
    return entry.user.post(f"/entries/{entry.id}/adjustments", json=request, expect=expect)


def test_adjustment_counts_toward_the_season_only(league, entry):
    league.finish_game("KC", 20, 10)
    add_adjustment(entry, 2.5)
    assert [entry.read_standing(**query)["points"] for query in ({}, {"week": 1})] == [3.5, 1]


def test_adjustment_survives_a_recalculation(entry):
    add_adjustment(entry, -1)
    entry.pool.recalculate()
    assert entry.read_standing()["points"] == -1


def test_removing_an_adjustment_takes_its_points_back(entry):
    adjustment = add_adjustment(entry, 2)
    entry.user.delete(f"/entries/{entry.id}/adjustments/{adjustment['id']}", expect=204)
    assert entry.read_standing()["points"] == 0


def test_members_can_read_an_adjustments_reason(entry, member):
    entry.pool.join(member)
    add_adjustment(entry, 2)
    (adjustment,) = member.read(f"{entry.pool.path}/adjustments")["items"]
    assert (adjustment["entryName"], adjustment["reason"]) == ("Dana", "Late pick honored")


@pytest.mark.parametrize("points", [0, 0.25])
def test_adjustment_outside_half_point_steps_is_refused(entry, points):
    add_adjustment(entry, points, expect=422)
