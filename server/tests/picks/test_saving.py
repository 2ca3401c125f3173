from uuid import uuid4

import pytest

from tests.support.league import FIRST_KICKOFF, build_game, create_league
from tests.support.pools import ApiEntry, create_pool

HOME_TEAMS = ["KC", "PHI", "ATL", "SF"]


@pytest.fixture
def entry(league, commissioner, member):
    return create_pool(league, commissioner).join(member)


@pytest.fixture
def confidence_entry(league, commissioner):
    return create_pool(league, commissioner, "confidence").commissioner_entry


def put_weights(entry, *weights, expect=200):
    picks = [
        entry.pool.league.build_pick(team, confidence=weight)
        for team, weight in zip(HOME_TEAMS, weights, strict=True)
        if weight is not None
    ]
    return entry.put_picks(picks, expect=expect)


def create_week(server, game_count):
    games = [build_game(1, f"A{n}", f"H{n}", FIRST_KICKOFF) for n in range(game_count)]
    return create_league(server, games)


def test_incomplete_pick_set_saves_with_picks_due(entry):
    assert entry.pick_teams("KC")["duePickCount"] == 3


def test_stale_revision_is_a_conflict(league, entry):
    entry.pick_teams("KC")
    error = entry.put_picks([league.build_pick("BAL")], revision=0, expect=409)
    assert error["code"] == "revision_conflict"


def test_stale_revision_is_reported_before_an_invalid_pick(league, entry):
    entry.pick_teams("KC")
    picks = [{"gameId": league.get_game_id("KC"), "team": "DAL"}]
    assert entry.put_picks(picks, revision=0, expect=409)["code"] == "revision_conflict"


def test_repeated_request_succeeds_with_its_stale_revision(league, entry):
    entry.put_picks([league.build_pick("KC")], revision=0)
    assert entry.put_picks([league.build_pick("KC")], revision=0)["revision"] == 1


def test_team_without_a_game_is_refused_and_names_the_game(league, entry):
    entry.pick_teams("KC")
    game_id = league.get_game_id("PHI")

    error = entry.put_picks([{"gameId": game_id, "team": "DAL"}], expect=422)

    assert (error["message"], error["gameIds"]) == ("DAL isn't playing in GB @ PHI", [game_id])
    assert entry.read_teams() == ["KC"]


def test_game_of_another_week_is_refused(league, entry):
    error = entry.put_picks([league.build_pick("KC", week=2)], expect=422)
    assert error["code"] == "game_not_in_week"


def test_unknown_game_is_refused(entry):
    error = entry.put_picks([{"gameId": str(uuid4()), "team": "KC"}], expect=422)
    assert error["code"] == "game_not_in_week"


@pytest.mark.parametrize("teams", [["KC", "BAL"], ["KC", "KC"]])
def test_two_picks_on_one_game_are_refused(entry, teams):
    entry.pick_teams("KC")
    assert entry.pick_teams(*teams, expect=422)["code"] == "duplicate_game"


def test_week_outside_the_pool_is_not_found(league, commissioner):
    entry = create_pool(league, commissioner, startWeek=2).commissioner_entry
    assert entry.pick_teams("KC", expect=404)["code"] == "week_not_found"


def test_commissioner_cannot_save_another_entry_by_default(commissioner, entry):
    error = ApiEntry(entry.pool, commissioner, entry.id).pick_teams("KC", expect=403)
    assert error["code"] == "not_your_entry"


def test_history_lists_each_change_latest_first(entry):
    entry.pick_teams("KC")
    entry.pick_teams("BAL")

    changes = entry.user.read(f"/entries/{entry.id}/pick-history")["items"]

    assert [
        [[pick["team"] for pick in change[key]] for key in ("removedPicks", "addedPicks")]
        for change in changes
    ] == [[["KC"], ["BAL"]], [[], ["KC"]]]


def test_duplicate_weight_is_refused(confidence_entry):
    assert put_weights(confidence_entry, 4, 4, 2, 1, expect=422)["code"] == "duplicate_weight"


def test_weights_can_be_swapped_in_one_save(confidence_entry):
    put_weights(confidence_entry, 4, 3, 2, 1)
    picks = put_weights(confidence_entry, 3, 4, 2, 1)["picks"]
    assert {pick["team"]: pick["confidence"] for pick in picks}["PHI"] == 4


@pytest.mark.parametrize(
    ("weight", "expected_status"), [(14, 200), (15, 422), (0, 422), (None, 422)]
)
def test_weight_must_be_within_the_game_count(server, commissioner, weight, expected_status):
    league = create_week(server, 14)
    entry = create_pool(league, commissioner, "confidence").commissioner_entry
    entry.put_picks([league.build_pick("H0", confidence=weight)], expect=expected_status)


def test_open_games_reorder_around_a_locked_weight(league, confidence_entry):
    put_weights(confidence_entry, 3, 1, 2, 4)
    league.advance_to_kickoff("KC")
    assert put_weights(confidence_entry, 3, 4, 2, 1)["duePickCount"] == 0


def test_locked_weight_cannot_change(league, confidence_entry):
    put_weights(confidence_entry, 3, 1, 2, 4)
    league.advance_to_kickoff("KC")
    assert put_weights(confidence_entry, 4, 3, 2, 1, expect=409)["code"] == "picks_locked"


def test_missed_game_leaves_the_highest_weights_free(league, confidence_entry):
    league.advance_to_kickoff("KC")
    assert put_weights(confidence_entry, None, 4, 3, 2)["duePickCount"] == 0


def test_postponed_weight_earns_nothing(league, confidence_entry):
    put_weights(confidence_entry, 4, 3, 2, 1)
    league.update_game("PHI", status="postponed")
    for team in ("KC", "ATL", "SF"):
        league.finish_game(team, 20, 10)
    assert confidence_entry.read_standing()["points"] == 7


@pytest.mark.parametrize(("game_count", "expected_limit"), [(6, 5), (4, 4), (2, 2), (1, 1)])
def test_high5_is_complete_at_five_or_every_game(server, commissioner, game_count, expected_limit):
    entry = create_pool(create_week(server, game_count), commissioner, "high5").commissioner_entry
    teams = [f"H{n}" for n in range(expected_limit)]
    due_counts = [entry.pick_teams(*picked)["duePickCount"] for picked in (teams[1:], teams)]
    assert due_counts == [1, 0]


def test_high5_refuses_a_sixth_pick(server, commissioner):
    entry = create_pool(create_week(server, 6), commissioner, "high5").commissioner_entry
    assert entry.pick_teams(*[f"H{n}" for n in range(6)], expect=422)["code"] == "too_many_picks"


@pytest.mark.parametrize("margin", [0, 100, None])
def test_margin_outside_its_range_is_refused(league, commissioner, margin):
    entry = create_pool(league, commissioner, "margin").commissioner_entry
    error = entry.put_picks([league.build_pick("KC", margin=margin)], expect=422)
    assert error["message"] == "Give BAL @ KC a margin from 1 to 99"


def test_survivor_team_picked_for_a_future_week_is_used(league, commissioner):
    entry = create_pool(league, commissioner, "survivor").commissioner_entry
    entry.pick_teams("KC", week=3)
    assert entry.pick_teams("KC", expect=422)["message"] == "You already used KC in week 3"
