"""Nothing that a member can read depends on another member's hidden picks.

The routes come from the OpenAPI document, so a new one is covered without a change here.
"""

from itertools import product

import pytest

from tests.support.pools import create_pool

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
        if "get" in operations:
            choices = [values.get(segment, [segment]) for segment in template.split("/")]
            paths += ["/".join(segments) for segments in product(*choices)]
    return [path + query for path in paths for query in ["", *(f"?week={w}" for w in WEEKS)]]


def read_everything(viewer, paths):
    responses = {path: viewer.get(path) for path in paths}
    return {
        path: (response.status_code, response.headers.get("ETag"), response.text)
        for path, response in responses.items()
    }


@pytest.mark.parametrize("visibility", ["afterLock", "never"])
@pytest.mark.parametrize("format_key", PICK_FORMATS)
def test_changing_hidden_picks_changes_nothing_readable(
    server, league, commissioner, member, format_key, visibility
):
    for team in ("KC", "PHI", "NYJ", "ATL"):
        league.add_players(team, "Sam Ivers")
    pool = create_pool(league, commissioner, format_key, visibility=visibility)
    viewer_entry, hidden_entry = pool.join(member), pool.join(server.sign_in("Ana"))

    def save_pick(entry, team, week, number):
        pick = league.build_pick(
            team, week, confidence=number, margin=number, playerName="Sam Ivers"
        )
        entry.put_picks([pick], week)

    save_pick(viewer_entry, "KC", 1, 1)
    save_pick(hidden_entry, "PHI", 1, 2)
    league.advance_to_kickoff("KC", hours=12)
    league.finish_game("KC", 20, 10, touchdown_scorers=[])
    paths = list_readable_paths(server, pool, [viewer_entry.id, hidden_entry.id])
    responses_before = read_everything(member, paths)

    save_pick(hidden_entry, "NYJ", 1, 3)
    save_pick(hidden_entry, "ATL", 2, 4)

    assert read_everything(member, paths) == responses_before
