import asyncio

import pytest

from hashmark.results import recalculation
from tests.support.pools import create_pool


@pytest.fixture
def entry(league, commissioner, member):
    """The leader of a pool with two scored weeks."""
    entry = create_pool(league, commissioner).join(member)
    for week in (1, 2):
        entry.pick_teams("KC", "SF", week=week)
        league.finish_game("KC", 20, 10, week=week)
    return entry


@pytest.fixture
def recalculate_during(entry, monkeypatch):
    """Return a function that runs an action after a recalculation's check, before its lock."""
    list_stale_game_ids = recalculation.list_stale_game_ids

    def recalculate(action):
        async def check_then_act(engine, **arguments):
            game_ids = await list_stale_game_ids(engine, **arguments)
            await asyncio.to_thread(action)
            return game_ids

        monkeypatch.setattr(recalculation, "list_stale_game_ids", check_then_act)
        return entry.pool.commissioner.post(f"{entry.pool.path}/standings/recalculate")

    return recalculate


def read_scores(entry):
    breakdown = entry.user.read(f"/entries/{entry.id}/breakdown")
    return breakdown, [entry.read_pick_set(week)["picks"] for week in (1, 2)]


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE picks SET points = 5 WHERE week = 1",
        "UPDATE picks SET points = 1, outcome = 'win' WHERE team = 'SF' AND week = 2",
        "UPDATE week_totals SET points = 5 WHERE week = 1",
        "UPDATE week_totals SET season_points = 5 WHERE week = 2",
        "UPDATE week_totals SET rank = 3 - rank WHERE week = 1",
        "UPDATE week_totals SET is_week_winner = true",
        "DELETE FROM week_totals WHERE week = 1",
        "UPDATE standings SET rank = 3 - rank",
        "UPDATE entries SET eliminated_week = 1, elimination_sort_key = 0 WHERE name = 'Wen'",
        "UPDATE pools SET scored_weeks = '{1}'",
    ],
)
def test_recalculation_repairs_wrong_rows(server, entry, statement):
    expected_scores = read_scores(entry)
    server.execute_sql(statement)

    entry.pool.recalculate()

    assert read_scores(entry) == expected_scores


def test_recalculation_of_correct_standings_grades_no_picks(entry, monkeypatch):
    graded_weeks = []

    async def record_week(_, *, week, games):
        graded_weeks.append(week)

    monkeypatch.setattr("hashmark.standings.scoring.grade_picks", record_week)

    entry.pool.recalculate()

    assert graded_weeks == []


def test_pick_saves_during_the_check(entry, recalculate_during):
    recalculate_during(lambda: entry.pick_teams("GB", week=3))

    assert entry.read_teams(week=3) == ["GB"]


def test_result_that_arrives_during_the_check_counts(server, league, entry, recalculate_during):
    server.execute_sql("UPDATE picks SET points = 5 WHERE week = 1")

    recalculate_during(lambda: league.finish_game("SF", 20, 10))

    assert entry.read_standing()["points"] == 3


def test_commissioner_who_is_replaced_during_the_check_is_refused(entry, recalculate_during):
    pool, request = entry.pool, {"userId": entry.user.id}

    response = recalculate_during(
        lambda: pool.commissioner.put(f"{pool.path}/commissioner", json=request, expect=204)
    )

    assert response.status_code == 403
