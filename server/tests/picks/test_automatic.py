import pytest

from tests.support.pools import create_pool


@pytest.fixture
def entry(league, commissioner):
    return create_pool(league, commissioner, autoPickWeekLimit=1).commissioner_entry


def read_picks(entry, *fields):
    return [tuple(pick[field] for field in fields) for pick in entry.read_pick_set()["picks"]]


def test_default_pool_makes_no_automatic_pick(league, commissioner):
    entry = create_pool(league, commissioner).commissioner_entry
    league.advance_to_kickoff("KC")
    assert entry.read_teams() == []


@pytest.mark.parametrize(("home_line", "expected_team"), [(3, "BAL"), (-3, "KC"), (None, "KC")])
def test_empty_game_gets_the_favorite_at_its_lock(league, entry, home_line, expected_team):
    league.update_game("KC", home_line=home_line)
    league.advance_to_kickoff("KC")
    assert read_picks(entry, "team", "source") == [(expected_team, "automatic")]


def test_members_own_pick_is_left_alone(league, entry):
    entry.pick_teams("BAL")
    league.advance_to_kickoff("KC")
    assert read_picks(entry, "team", "source") == [("BAL", "member")]


def test_automatic_pick_scores_when_lock_and_final_arrive_together(league, entry):
    league.finish_game("KC", 20, 10)
    assert entry.read_standing()["points"] == 1


def test_confidence_gets_the_lowest_free_weights(league, commissioner):
    entry = create_pool(league, commissioner, "confidence", autoPickWeekLimit=1).commissioner_entry
    entry.put_picks([league.build_pick("BAL", confidence=2)])
    league.advance_to_kickoff("PHI")
    assert read_picks(entry, "team", "confidence") == [("BAL", 2), ("ATL", 1), ("PHI", 3)]


def test_limit_counts_weeks_not_games(league, entry):
    for team, week in (("KC", 1), ("SF", 1), ("KC", 2)):
        league.advance_to_kickoff(team, week)
    assert [len(entry.read_teams(week)) for week in (1, 2)] == [4, 0]


def test_entry_created_after_the_lock_gets_no_pick(server, league, entry, member):
    server.clock.time = league.get_game("KC").kickoff
    assert entry.pool.join(member).read_teams() == []


def test_postponed_game_gets_no_pick(league, entry):
    league.update_game("KC", status="postponed")
    league.advance_to_kickoff("KC")
    assert entry.read_teams() == []


def test_automatic_pick_makes_an_older_revision_stale(league, entry):
    league.advance_to_kickoff("KC")
    error = entry.put_picks([league.build_pick("SF")], revision=0, expect=409)
    assert error["code"] == "revision_conflict"
