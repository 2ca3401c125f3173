import pytest

from tests.standings.weeks import finish_week
from tests.support.pools import create_pool


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner)


@pytest.fixture
def entry(pool, member):
    return pool.join(member)


def read_names(pool, **query):
    return [row["entryName"] for row in pool.read_standings(**query)]


def test_tied_entries_rank_by_creation(pool, entry):
    assert [(row["rank"], row["entryName"]) for row in pool.read_standings()] == [
        (1, "Dana"),
        (2, "Wen"),
    ]


def test_lower_margin_tiebreak_ranks_first(league, commissioner, member):
    pool = create_pool(league, commissioner, "margin")
    pool.commissioner_entry.put_picks([league.build_pick("KC", margin=20)])
    pool.join(member).put_picks([league.build_pick("KC", margin=9)])
    league.finish_game("KC", 20, 10)
    assert read_names(pool) == ["Wen", "Dana"]


def test_live_game_earns_nothing(league, entry):
    entry.pick_teams("KC")
    league.update_game("KC", status="live", home_score=30, away_score=0)
    assert entry.read_standing()["points"] == 0


def test_record_counts_scored_picks_only(league, entry):
    entry.pick_teams("KC", "GB", "ATL", "SF")
    league.finish_game("KC", 20, 10)
    league.finish_game("GB", 10, 20)
    league.finish_game("ATL", 10, 10)
    standing = entry.read_standing()
    assert (standing["wins"], standing["losses"], standing["ties"]) == (1, 1, 1)


def test_week_table_counts_that_week_only(league, entry):
    entry.pick_teams("KC", "PHI")
    entry.pick_teams("KC", week=2)
    finish_week(league)
    finish_week(league, week=2)
    assert [entry.read_standing(**query)["points"] for query in ({"week": 2}, {})] == [1, 3]


def test_unscored_week_lists_every_entry(pool, entry):
    assert read_names(pool, week=3) == ["Dana", "Wen"]


def test_late_joiner_is_listed_in_earlier_weeks(league, pool, member):
    finish_week(league)
    pool.join(member)
    assert read_names(pool, week=1) == ["Dana", "Wen"]


def test_entries_tied_at_the_top_share_a_complete_week(league, pool, entry):
    entry.pick_teams("KC")
    pool.commissioner_entry.pick_teams("PHI")
    finish_week(league)
    (week,) = pool.commissioner.read(f"{pool.path}/weekly-winners")["items"]
    assert [winner["entryName"] for winner in week["winners"]] == ["Dana", "Wen"]


def test_unfinished_week_has_no_winner(league, entry):
    entry.pick_teams("KC")
    league.finish_game("KC", 20, 10)
    assert entry.read_standing(week=1)["isWeekWinner"] is False


def test_previous_rank_is_the_rank_before_the_latest_week(league, entry):
    entry.pick_teams("KC", week=2)
    finish_week(league)
    league.finish_game("KC", 20, 10, week=2)
    standing = entry.read_standing()
    assert (standing["previousRank"], standing["rank"]) == (2, 1)


def test_breakdown_adds_up_week_by_week(league, entry):
    entry.pick_teams("KC", "PHI")
    entry.pick_teams("KC", week=2)
    finish_week(league)
    finish_week(league, week=2)
    weeks = entry.user.read(f"/entries/{entry.id}/breakdown")["weeks"]
    assert [(week["points"], week["seasonPoints"]) for week in weeks] == [(2, 2), (1, 3)]


def test_own_row_comes_with_a_page_that_lacks_it(pool, entry):
    page = entry.user.read(f"{pool.path}/standings", limit=1)
    assert [[row["rank"] for row in page[key]] for key in ("items", "myItems")] == [[1], [2]]
