import pytest

from hashmark.core.errors import ConflictError
from tests.support.administration import create_box_pool
from tests.support.pools import create_pool


@pytest.fixture
def entry(league, commissioner):
    entry = create_pool(league, commissioner, againstSpread=True).commissioner_entry
    entry.pick_teams("KC")
    return entry


def swap_sides(league, **values):
    return league.update_game("KC", home_team="BAL", away_team="KC", **values)


def read_home_line(entry):
    return entry.user.read(f"{entry.pool.path}/games", week=1)["items"][0]["homeLine"]


def test_replacing_a_picked_team_is_refused(league, entry):
    with pytest.raises(ConflictError, match="picks on team='KC'"):
        league.update_game("KC", home_team="SF")


def test_swapping_home_and_away_keeps_the_commissioners_favorite(league, entry):
    entry.pool.put_spread("KC", -3)
    league.update_game("KC", home_team="BAL", away_team="KC")
    game = entry.user.read(f"{entry.pool.path}/games", week=1)["items"][0]
    assert (game["homeTeam"], game["homeLine"]) == ("BAL", 3)


def test_swap_before_the_cutoff_takes_the_new_line(league, entry):
    league.update_game("KC", home_line=-3)

    swap_sides(league, home_line=-3)

    assert read_home_line(entry) == -3


def test_swap_with_a_new_line_notifies_pick_holders(league, entry):
    league.update_game("KC", home_line=-3)

    swap_sides(league, home_line=7)

    notification = entry.user.read("/notifications")["items"][0]
    assert "is now KC by 7 (it was KC by 3)" in notification["body"]


def test_swap_after_kickoff_keeps_the_locked_line(league, entry):
    league.update_game("KC", home_line=-3)
    league.advance_to_kickoff("KC")

    report = swap_sides(league, home_line=7)

    assert (read_home_line(entry), report.ignored_line_count) == (3, 1)


def test_swap_does_not_fill_the_line_of_a_pool_whose_week_has_locked(league, commissioner):
    pool = create_pool(league, commissioner, againstSpread=True, lockRule="weekStart")
    league.advance_to_kickoff("KC")

    league.update_game("SF", home_team="NYJ", away_team="SF", home_line=7)

    assert commissioner.read(f"{pool.path}/games", week=1)["items"][-1]["homeLine"] == 0


def test_swap_after_the_draw_keeps_the_quarter_winner(league, commissioner, member):
    pool = create_box_pool(league, commissioner)
    entry = pool.join(member)
    for owner, position in [(entry, "2/5"), (pool.commissioner_entry, "5/2")]:
        owner.user.put(
            f"{pool.path}/box/squares/{position}", json={"entryId": owner.id}, expect=200
        )
    commissioner.post(f"{pool.path}/box/lock", expect=200)
    box = commissioner.post(f"{pool.path}/box/draw", expect=200)
    quarter = {"home": box["rowDigits"][2], "away": box["colDigits"][5]}
    pool.put_result("KC", status="live", quarterScores=[quarter])

    swap_sides(league)

    (winner,) = member.read(f"{pool.path}/box")["winners"]
    assert (winner["row"], winner["col"], winner["entryId"]) == (5, 2, entry.id)
