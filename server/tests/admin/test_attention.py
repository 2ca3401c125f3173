import pytest

from tests.support.administration import (
    create_box_pool,
    mark_entry,
)
from tests.support.pools import create_pool


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner, maxEntries=2)


def read_items(pool):
    return pool.commissioner.read(f"{pool.path}/admin")["attentionItems"]


def read_titles(pool, kind):
    return [item["title"] for item in read_items(pool) if item["kind"] == kind]


def test_new_straight_up_pool_needs_no_attention(pool):
    assert read_items(pool) == []


def test_open_games_of_the_current_week_need_a_line(league, commissioner):
    pool = create_pool(league, commissioner, "high5")
    pool.put_spread("KC", 0)
    league.update_game("GB", home_line=-3.0)

    assert read_items(pool) == [
        {
            "kind": "missingLines",
            "title": "2 games with no spread",
            "description": "Week 1 · PIT @ ATL, NYJ @ SF",
            "week": 1,
            "entry": None,
        }
    ]


@pytest.mark.parametrize(
    ("hours", "expected_titles"), [(4, []), (5, ["1 game with no final score"])]
)
def test_result_is_overdue_five_hours_after_kickoff(league, pool, hours, expected_titles):
    league.advance_to_kickoff("KC", hours=hours)

    assert read_titles(pool, "overdueResults") == expected_titles


def test_postponed_game_is_not_overdue(league, pool):
    league.update_game("KC", status="postponed")
    league.advance_to_kickoff("KC", hours=9)

    assert read_items(pool) == []


def test_postponed_game_needs_a_result_once_no_other_game_is_left(league, commissioner):
    pool = create_box_pool(league, commissioner)

    league.update_game("KC", status="postponed")

    assert read_titles(pool, "overdueResults") == [
        "1 game to score or cancel before the pool can end"
    ]


def test_final_needs_its_scorers_in_touchdown_calls(league, commissioner):
    pool = create_pool(league, commissioner, "tdcalls")
    league.finish_game("KC", 27, 20)
    league.finish_game("GB", 6, 3, touchdown_scorers=[])

    assert read_titles(pool, "missingScorers") == ["1 game with no touchdown scorers"]


@pytest.mark.parametrize(
    ("quarter_count", "expected_titles"), [(3, ["1 game missing quarter scores"]), (4, [])]
)
def test_final_needs_four_quarters_in_a_box_pool(
    league, commissioner, quarter_count, expected_titles
):
    pool = create_box_pool(league, commissioner)
    league.finish_game("KC", 7, 0, quarter_scores=[{"home": 7, "away": 0}] * quarter_count)

    assert read_titles(pool, "missingQuarterScores") == expected_titles


def test_grid_needs_its_draw_from_a_day_before_kickoff(league, commissioner):
    pool = create_box_pool(league, commissioner)
    league.advance_to_kickoff("KC", hours=-25)
    assert read_items(pool) == []

    league.advance_to_kickoff("KC", hours=-24)

    assert read_titles(pool, "undrawnGrid") == ["Digits not drawn"]


def test_empty_private_schedule_needs_games(commissioner):
    assert read_titles(create_pool(None, commissioner), "emptySchedule") == ["No games yet"]


@pytest.fixture
def survivor_entry(league, commissioner, member):
    """An entry with BAL in week 1 and no pick in week 2, beside one that is always alive."""
    pool = create_pool(league, commissioner, "survivor")
    entry = pool.join(member)
    entry.pick_teams("BAL")
    pool.commissioner_entry.pick_teams("GB")
    pool.commissioner_entry.pick_teams("SF", week=2)
    return entry


def test_entry_revived_after_missing_a_week_is_listed_until_marked_active(league, survivor_entry):
    pool = survivor_entry.pool
    league.finish_game("BAL", 17, 20)
    league.advance_to_kickoff("SF", week=2)
    league.finish_game("BAL", 20, 17)
    assert read_titles(pool, "revivedEntry") == ["Wen couldn't pick in week 2"]

    mark_entry(survivor_entry, "active")

    assert read_titles(pool, "revivedEntry") == []


def test_entry_that_could_have_picked_is_not_listed(league, survivor_entry):
    league.finish_game("BAL", 17, 20)
    league.finish_game("BAL", 20, 17)

    league.advance_to_kickoff("SF", week=2)

    assert survivor_entry.read_standing()["eliminatedWeek"] == 2
    assert read_titles(survivor_entry.pool, "revivedEntry") == []
