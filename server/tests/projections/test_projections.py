import pytest

from tests.support.pools import create_pool


@pytest.fixture
def create_entry(league, commissioner, member):
    """Return a factory for a pool in which Dana has KC and Wen has BAL, who lead 10-7."""

    def create_live_entry(**settings):
        pool = create_pool(league, commissioner, **{"hasProjections": True, **settings})
        entry = pool.join(member)
        pool.put_spread("KC", -6.5)
        pool.commissioner_entry.pick_teams("KC", "SF")
        entry.pick_teams("BAL")
        league.update_game("KC", status="live", home_score=7, away_score=10)
        return entry

    return create_live_entry


def get_points(page):
    return [(row["entryName"], row["points"]) for row in page["items"]]


def post_scenario(entry, team, expect=200):
    winners = [entry.pool.league.build_pick(team)]
    path = f"{entry.pool.path}/weeks/1/scenario"
    return entry.user.post(path, json={"winners": winners}, expect=expect)


@pytest.mark.parametrize("query", [{}, {"week": 1}], ids=["season", "week"])
def test_projection_ranks_as_if_live_scores_were_final(create_entry, query):
    entry = create_entry()
    page = entry.user.read(f"{entry.pool.path}/projection", **query)
    assert get_points(page) == [("Wen", 1), ("Dana", 0)]


def test_projection_adds_to_the_scored_points(league, create_entry):
    entry = create_entry()
    league.finish_game("SF", 20, 10)
    page = entry.user.read(f"{entry.pool.path}/projection", week=1)
    assert get_points(page) == [("Dana", 1), ("Wen", 1)]


def test_projection_stores_nothing(create_entry):
    entry = create_entry()
    entry.user.read(f"{entry.pool.path}/projection")
    assert entry.read_standing()["points"] == 0


def test_projection_needs_the_option(create_entry):
    entry = create_entry(hasProjections=False)
    entry.user.get(f"{entry.pool.path}/projection", expect=409)


@pytest.mark.parametrize("is_spread", [False, True])
def test_scenario_winner_earns_its_pickers_the_point(create_entry, is_spread):
    entry = create_entry(againstSpread=is_spread)
    assert get_points(post_scenario(entry, "KC")) == [("Dana", 1), ("Wen", 0)]


def test_scenario_does_not_count_hidden_picks(create_entry):
    page = post_scenario(create_entry(visibility="never"), "KC")
    assert (get_points(page), page["hasHiddenPicks"]) == ([("Dana", 0), ("Wen", 0)], True)


def test_scenario_refuses_an_open_game(create_entry):
    assert post_scenario(create_entry(), "SF", expect=422)["code"] == "invalid_scenario"


def test_scenario_keeps_the_result_of_a_game_that_has_ended(league, create_entry):
    entry = create_entry()
    league.finish_game("BAL", 10, 7)
    assert get_points(post_scenario(entry, "KC")) == [("Wen", 1), ("Dana", 0)]
