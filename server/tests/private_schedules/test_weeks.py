import pytest

from tests.support.administration import update_pool
from tests.support.private_schedules import add_game

PAST_KICKOFF = "2020-09-08T17:00:00Z"


def add_weeks(pool, *weeks):
    for week in weeks:
        add_game(pool, week=week)


def read_weeks(pool):
    return [item["week"] for item in pool.commissioner.read(pool.path)["weeks"]]


def test_pool_plays_only_its_chosen_weeks(pool):
    add_weeks(pool, 1, 2, 3, 4)

    update_pool(pool, startWeek=2, endWeek=3)

    assert read_weeks(pool) == [2, 3]


def test_schedule_lists_the_weeks_that_the_pool_leaves_out(pool, commissioner):
    add_weeks(pool, 1, 2)

    update_pool(pool, startWeek=2)

    weeks = commissioner.read(f"{pool.path}/schedule")["weeks"]
    assert [item["week"] for item in weeks] == [1, 2]


def test_reopened_end_includes_a_week_added_later(pool):
    add_weeks(pool, 1, 2)
    update_pool(pool, endWeek=1)

    update_pool(pool, endWeek=None)
    add_weeks(pool, 3)

    assert read_weeks(pool) == [1, 2, 3]


@pytest.mark.parametrize(("is_open", "expected_weeks"), [(True, [1, 2]), (False, [1])])
def test_end_at_the_last_week_is_fixed_only_on_request(pool, is_open, expected_weeks):
    add_weeks(pool, 1)

    update_pool(pool, endWeek=1, isEndWeekOpen=is_open)
    add_weeks(pool, 2)

    assert read_weeks(pool) == expected_weeks


def test_past_game_before_the_first_week_does_not_start_the_pool(pool, commissioner):
    update_pool(pool, startWeek=2)

    add_game(pool, week=1, kickoff=PAST_KICKOFF)

    assert commissioner.read(pool.path)["areSettingsFrozen"] is False
