import pytest

from tests.standings.weeks import finish_week
from tests.support.administration import claim_squares, create_box_pool
from tests.support.notifications import read_notifications
from tests.support.pools import create_pool


def test_results_are_announced_once_for_a_week(league, commissioner):
    pool = create_pool(league, commissioner)
    finish_week(league)
    pool.put_result("KC", homeScore=3, awayScore=0)

    assert read_notifications(commissioner) == ["Week 1 results are in. See where you stand."]


def test_weeks_that_ended_before_the_pool_are_not_announced(league, commissioner):
    finish_week(league)
    create_pool(league, commissioner, startWeek=1).recalculate()

    assert read_notifications(commissioner) == []


@pytest.mark.parametrize(
    ("col", "expected_text"), [(0, "See whose square won."), (1, "Nobody had that square.")]
)
def test_box_quarter_says_whether_its_square_was_claimed(league, commissioner, col, expected_text):
    pool = create_box_pool(league, commissioner)
    claim_squares(pool.commissioner_entry, 0)
    commissioner.post(f"{pool.path}/box/lock", expect=200)
    box = commissioner.post(f"{pool.path}/box/draw", expect=200)
    home, away = box["rowDigits"][0], box["colDigits"][col]

    league.update_game("KC", status="live", quarter_scores=[{"home": home, "away": away}])

    assert read_notifications(commissioner) == [
        f"1st quarter: BAL {away}, KC {home}. {expected_text}"
    ]
