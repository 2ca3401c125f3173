"""Feed changes that arrive while a pick is being saved."""

import pytest

from hashmark.core.errors import ConflictError
from tests.support.pools import create_pool
from tests.support.races import run_overlapping


@pytest.fixture
def entry(league, commissioner):
    return create_pool(league, commissioner, againstSpread=True).commissioner_entry


def change_game_during_save(league, entry, **values):
    run_overlapping(
        league.server,
        "picks",
        lambda: entry.pick_teams("KC"),
        lambda: league.update_game("KC", **values),
    )


def test_replacing_a_team_that_is_being_picked_is_refused(league, entry):
    with pytest.raises(ConflictError, match="picks on team='KC'"):
        change_game_during_save(league, entry, home_team="SF")


def test_pick_being_saved_stays_listed_when_its_game_leaves_the_week(league, entry):
    change_game_during_save(league, entry, week=3)

    games = entry.user.read(f"{entry.pool.path}/games", week=1)["items"]
    assert [game["homeTeam"] for game in games if game["isMoved"]] == ["KC"]


def test_pick_being_saved_is_scored_with_a_final_and_line_that_arrive_meanwhile(league, entry):
    change_game_during_save(league, entry, status="final", home_score=3, away_score=0, home_line=-3)

    assert entry.read_standing()["points"] == 0.5
