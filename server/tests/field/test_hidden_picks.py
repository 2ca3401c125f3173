"""Nothing that a member can read depends on another member's hidden picks.

The routes come from the OpenAPI document, so a new one is covered without a change here.
"""

from itertools import product

import pytest

from tests.support.pools import ApiEntry, create_pool

PICK_FORMATS = ["pickem", "high5", "bestbet", "confidence", "margin", "survivor", "tdcalls"]
WEEKS = (1, 2)


def list_readable_paths(server, pool, entry_ids):
    values = {
        "{poolId}": [pool.id],
        "{entryId}": entry_ids,
        "{week}": [str(week) for week in WEEKS],
        "{gameId}": [pool.league.get_game_id("PHI")],
        "{leagueId}": ["nfl"],
        "{season}": ["2030"],
    }
    paths = []
    for template, operations in server.client.app.openapi()["paths"].items():
        if "get" not in operations:
            continue
        parameters = operations["get"].get("parameters", [])
        has_week_query = any((item["in"], item["name"]) == ("query", "week") for item in parameters)
        queries = ["", *(f"?week={week}" for week in WEEKS if has_week_query)]
        choices = [values.get(segment, [segment]) for segment in template.split("/")]
        paths += ["/".join(parts) + query for parts in product(*choices) for query in queries]
    return paths


def collect_responses(viewer, pool, paths):
    responses = {path: viewer.get(path) for path in paths}
    for team in ("KC", "PHI", "NYJ"):
        scenario = {"winners": [pool.league.build_pick(team)]}
        responses[team] = viewer.post(f"{pool.path}/weeks/1/scenario", json=scenario)
    return {
        key: (response.status_code, response.headers.get("ETag"), response.text)
        for key, response in responses.items()
    }


def save_pick(entry, team, week, number):
    fields = {"confidence": number, "margin": number, "playerName": "Sam Ivers"}
    pick = entry.pool.league.build_pick(team, week, **fields)
    entry.put_picks([pick], week, totalPointsPrediction=number)


def create_pool_with_every_option(league, commissioner, format_key, visibility):
    for team in ("KC", "PHI", "NYJ", "ATL"):
        league.add_players(team, "Sam Ivers")
    return create_pool(
        league,
        commissioner,
        format_key,
        visibility=visibility,
        allowsProxyPicks=True,
        hasProjections=True,
        hasWeeklyTiebreak=format_key in ("pickem", "confidence", "high5"),
    )


@pytest.mark.parametrize("visibility", ["afterLock", "never"])
@pytest.mark.parametrize("format_key", PICK_FORMATS)
def test_changing_hidden_picks_changes_nothing_readable(
    server, league, commissioner, member, format_key, visibility
):
    pool = create_pool_with_every_option(league, commissioner, format_key, visibility)
    viewer_entry, hidden_entry = pool.join(member), pool.join(server.sign_in("Ana"))
    proxy_entry = ApiEntry(pool, commissioner, hidden_entry.id)
    save_pick(viewer_entry, "KC", 1, 1)
    save_pick(proxy_entry, "PHI", 1, 2)
    league.update_game("KC", status="live", home_score=7, away_score=0)
    paths = list_readable_paths(server, pool, [viewer_entry.id, hidden_entry.id])
    responses_before = collect_responses(member, pool, paths)

    save_pick(proxy_entry, "NYJ", 1, 3)
    save_pick(hidden_entry, "ATL", 2, 4)

    assert collect_responses(member, pool, paths) == responses_before


def test_hidden_pick_on_a_live_game_changes_nothing_readable(server, league, commissioner, member):
    pool = create_pool_with_every_option(league, commissioner, "pickem", "never")
    viewer_entry, hidden_entry = pool.join(member), pool.join(server.sign_in("Ana"))
    save_pick(hidden_entry, "KC", 1, 1)
    league.update_game("KC", status="live", home_score=7, away_score=0)
    paths = list_readable_paths(server, pool, [viewer_entry.id, hidden_entry.id])
    responses_before = collect_responses(member, pool, paths)

    server.execute_sql("UPDATE picks SET team = 'BAL'")

    assert collect_responses(member, pool, paths) == responses_before
