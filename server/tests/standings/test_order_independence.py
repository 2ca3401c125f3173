"""Any order of results and entry changes ends in the standings of one recalculation."""

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from hashmark.formats.types import FormatKey
from tests.support.league import MATCHUPS, create_league
from tests.support.pools import create_pool

WEEKS = (1, 2, 3)
PLAYER_NAMES = ("Sam Ivers", "Lee Park")

results = st.fixed_dictionaries(
    {
        "source": st.sampled_from(["feed", "feed", "override", "clear"]),
        "week": st.sampled_from(WEEKS),
        "team": st.sampled_from([home for _, home in MATCHUPS[:3]]),
        "status": st.sampled_from(["final"] * 5 + ["live", "scheduled", "postponed", "cancelled"]),
        "home": st.sampled_from([10, 13, 17]),
        "away": st.sampled_from([10, 13, 17]),
        "scorer": st.sampled_from(PLAYER_NAMES),
    }
)
entry_changes = st.fixed_dictionaries(
    {
        "action": st.sampled_from(["add", "add", "remove", "restore", "eliminate", "adjust"]),
        "entry_index": st.integers(0, 3),
        "points": st.sampled_from([-3, -1, 2]),
    }
)


def build_picks(league, rules_format, entry_index, week):
    teams = [matchup[(entry_index >> n) & 1] for n, matchup in enumerate(MATCHUPS)]
    if rules_format in ("bestbet", "margin", "survivor"):
        teams = [teams[(entry_index + week) % 3]]
    return [
        league.build_pick(
            team,
            week,
            confidence=(n + entry_index) % 4 + 1,
            margin=entry_index + 1,
            playerName=PLAYER_NAMES[entry_index % 2],
        )
        for n, team in enumerate(teams)
    ]


def create_played_pool(league, users, format_key):
    options = {"tdPicksPerWeek": 4, "boxSquaresPerMember": 100, "shouldCreateEntry": False}
    options["allowsProxyPicks"] = True
    if format_key == "box":
        options["boxGameId"] = league.get_game_id("KC")
    pool = create_pool(league, users[0], format_key, **options)
    for entry_index, entry in enumerate(pool.join(user) for user in users[1:]):
        if format_key == "box":
            for col in range(10):
                path = f"{pool.path}/box/squares/{entry_index}/{col}"
                entry.user.put(path, json={"entryId": entry.id}, expect=200)
            continue
        for week in WEEKS:
            entry.put_picks(build_picks(league, format_key, entry_index, week), week)
    if format_key == "box":
        users[0].post(f"{pool.path}/box/lock", expect=200)
        users[0].post(f"{pool.path}/box/draw", expect=200)
    return pool


def apply_result(pool, *, source, week, team, status, home, away, scorer):
    if pool.body["format"] == "box":
        team, week = "KC", 1
    quarters = [{"home": home - 7, "away": away - 10}, {"home": home, "away": away}]
    if source == "feed":
        pool.league.update_game(
            team,
            week,
            status=status,
            home_score=home,
            away_score=away,
            quarter_scores=quarters,
            touchdown_scorers=[{"team": team, "player_name": scorer}],
        )
    elif source == "override":
        pool.put_result(
            team, week, status=status, homeScore=home, awayScore=away, quarterScores=quarters
        )
    else:
        path = f"{pool.path}/results/{pool.league.get_game_id(team, week)}"
        pool.commissioner.delete(path, expect=200)


def apply_entry_change(pool, entry_ids, *, action, entry_index, points):
    """A change that the pool's state refuses, such as removing a removed entry, does nothing."""
    entry_path = f"/entries/{entry_ids[entry_index]}"
    method, path, body = {
        "add": ("POST", f"{pool.path}/managed-entries", {"name": "Late"}),
        "remove": ("DELETE", entry_path, None),
        "restore": ("POST", f"{pool.path}{entry_path}/restore", None),
        "eliminate": ("POST", f"{entry_path}/mark-eliminated", None),
        "adjust": ("POST", f"{entry_path}/adjustments", {"points": points, "reason": "Ruling"}),
    }[action]
    assert pool.commissioner.request(method, path, json=body).status_code in {201, 204, 404, 409}


def read_tables(pool):
    season = pool.read_standings()
    histories = [pool.commissioner.read(f"/entries/{row['entryId']}/breakdown") for row in season]
    return season, histories, [pool.read_standings(week=week) for week in WEEKS]


ERASE_SCORES = [
    "UPDATE picks SET points = NULL, outcome = NULL, tiebreak = NULL",
    "UPDATE entries SET eliminated_week = NULL, elimination_sort_key = NULL",
    "DELETE FROM week_totals",
    "DELETE FROM standings",
]


def create_season(server, format_key):
    server.reset()
    league = create_league(server)
    for team in (team for matchup in MATCHUPS for team in matchup):
        league.add_players(team, *PLAYER_NAMES)
        league.update_game(team, home_line=-3)
    return create_played_pool(league, [server.sign_in(f"User {n}") for n in range(5)], format_key)


def read_recalculated_tables(pool):
    pool.league.server.execute_sql(*ERASE_SCORES)
    pool.recalculate()
    return read_tables(pool)


SLOW_EXAMPLES = settings(deadline=None, database=None, suppress_health_check=list(HealthCheck))


@pytest.mark.parametrize("format_key", list(FormatKey))
@seed(2030)
@settings(SLOW_EXAMPLES, max_examples=8)
@given(events=st.lists(results, min_size=8, max_size=20), is_week_1_closed=st.booleans())
def test_incremental_scoring_equals_scoring_from_nothing(
    server, format_key, events, is_week_1_closed
):
    pool = create_season(server, format_key)
    if is_week_1_closed:
        pool.league.advance_to_kickoff("SF")
    for event in events:
        apply_result(pool, **event)

    assert read_tables(pool) == read_recalculated_tables(pool)


@pytest.mark.parametrize("format_key", list(FormatKey))
@seed(2030)
@settings(SLOW_EXAMPLES, max_examples=4)
@given(
    events=st.lists(results, min_size=8, max_size=12),
    changes=st.lists(entry_changes, min_size=4, max_size=8),
)
def test_entry_changes_equal_scoring_from_nothing(server, format_key, events, changes):
    pool = create_season(server, format_key)
    entry_ids = [row["entryId"] for row in pool.read_standings()]
    for event in events:
        apply_result(pool, **event)
    for change in changes:
        apply_entry_change(pool, entry_ids, **change)

    assert read_tables(pool) == read_recalculated_tables(pool)
