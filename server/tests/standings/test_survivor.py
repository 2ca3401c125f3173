import pytest

from tests.support.pools import create_pool


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner, "survivor", shouldCreateEntry=False)


@pytest.fixture
def entries(server, pool):
    return [pool.join(server.sign_in(name)) for name in ("Ana", "Ben", "Cy")]


def pick_each(entries, *teams, week=1):
    for entry, team in zip(entries, teams, strict=False):
        entry.pick_teams(team, week=week)


def read_eliminated_weeks(entries):
    return [entry.read_standing()["eliminatedWeek"] for entry in entries]


def test_loss_eliminates_at_once(league, entries):
    pick_each(entries, "BAL", "KC", "PHI")
    league.finish_game("KC", 27, 20)
    assert read_eliminated_weeks(entries) == [1, None, None]


def test_live_scoreless_game_eliminates_nobody(league, entries):
    pick_each(entries, "BAL", "KC", "PHI")
    league.update_game("KC", status="live", home_score=0, away_score=0)
    assert read_eliminated_weeks(entries) == [None, None, None]


@pytest.mark.parametrize(("seconds", "expected_week"), [(-1, None), (0, 1)])
def test_missing_pick_eliminates_when_the_last_game_locks(league, entries, seconds, expected_week):
    pick_each(entries, "KC", "PHI")
    league.advance_to_kickoff("SF", seconds=seconds)
    assert read_eliminated_weeks(entries)[2] == expected_week


def test_last_two_losing_in_one_week_both_stay_alive(league, entries):
    pick_each(entries, "PHI", "PHI", "GB")
    league.finish_game("PHI", 20, 10)
    pick_each(entries, "KC", "SF", week=2)

    league.finish_game("KC", 10, 20, week=2)
    league.finish_game("SF", 10, 20, week=2)

    assert read_eliminated_weeks(entries) == [None, None, 1]


def test_revived_entry_has_used_its_losing_team(league, entries):
    pick_each(entries, "KC", "KC", "KC")
    league.finish_game("KC", 10, 20)
    assert entries[0].pick_teams("KC", week=2, expect=422)["code"] == "team_already_used"


def test_corrected_result_reverses_eliminations(pool, entries):
    pick_each(entries, "KC", "BAL", "PHI")
    pool.put_result("KC", homeScore=17, awayScore=20)

    pool.put_result("KC", homeScore=20, awayScore=17)

    assert read_eliminated_weeks(entries) == [None, 1, None]


def test_weeks_before_the_start_eliminate_nobody(league, commissioner, member):
    league.advance_to_kickoff("SF", week=2, hours=5)
    pool = create_pool(league, commissioner, "survivor", startWeek=3)
    entry = pool.join(member)
    pool.commissioner_entry.pick_teams("KC", week=3)

    league.finish_game("KC", 20, 10, week=2)

    assert entry.read_standing()["eliminated"] is False


def test_pick_on_a_cancelled_game_survives_without_a_win(league, entries):
    pick_each(entries, "KC", "PHI")
    league.update_game("KC", status="cancelled")
    league.advance_to_kickoff("SF")

    standing = entries[0].read_standing()

    assert (standing["eliminated"], standing["wins"]) == (False, 0)


def test_eliminated_entry_cannot_pick(league, entries):
    pick_each(entries, "BAL", "KC")
    league.finish_game("KC", 27, 20)
    assert entries[0].pick_teams("SF", week=2, expect=409)["code"] == "entry_eliminated"


def lose_week_1_and_win_week_2(league, entries):
    pick_each(entries, "BAL", "KC", "PHI")
    pick_each(entries, "SF", "SF", "SF", week=2)
    league.finish_game("KC", 27, 20)
    league.finish_game("SF", 27, 20, week=2)


def test_future_pick_of_an_eliminated_entry_does_not_score(league, entries):
    lose_week_1_and_win_week_2(league, entries)
    assert entries[0].read_standing()["points"] == 0


def test_future_pick_scores_once_a_correction_revives_its_entry(league, entries):
    lose_week_1_and_win_week_2(league, entries)
    league.finish_game("KC", 20, 27)
    assert entries[0].read_standing()["points"] == 2


def test_rank_is_alive_then_later_elimination(league, pool, entries):
    pick_each(entries, "BAL", "KC", "KC")
    league.finish_game("KC", 27, 20)
    pick_each(entries[1:], "GB", "PHI", week=2)
    league.finish_game("PHI", 27, 20, week=2)
    assert [row["entryName"] for row in pool.read_standings()] == ["Cy", "Ben", "Ana"]


def test_last_entry_alive_is_not_the_winner_while_its_game_is_pending(league, entries):
    pick_each(entries, "BAL", "BAL", "SF")
    league.finish_game("KC", 27, 20)
    assert entries[2].read_standing()["isSoleSurvivor"] is False


def test_last_entry_alive_is_the_winner_once_it_has_won(league, entries):
    pick_each(entries, "BAL", "BAL", "SF")
    league.finish_game("KC", 27, 20)
    league.finish_game("SF", 27, 20)
    assert entries[2].read_standing()["isSoleSurvivor"] is True


def test_entries_close_when_the_start_weeks_last_game_locks(league, pool, member):
    league.advance_to_kickoff("SF")
    error = member.post("/invites/accept", json={"code": pool.body["inviteCode"]}, expect=409)
    assert error["code"] == "entries_closed"
