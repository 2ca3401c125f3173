from dataclasses import replace
from datetime import UTC, datetime, timedelta
from itertools import pairwise

import pytest

from dev.seed.database import insert_seed, is_database_empty
from dev.seed.kickoffs import CURRENT_WEEK, WEEK_COUNT, list_kickoffs
from dev.seed.plans import POOL_PLANS
from hashmark.formats.types import FormatKey
from tests.support.server import SIGN_IN_CODE

EVERY_HOUR_OF_A_WEEK = [
    datetime(2026, 10, 28, 0, 7, tzinfo=UTC) + timedelta(hours=hour) for hour in range(7 * 24)
]


@pytest.fixture(scope="module")
def dana(running_server):
    running_server.reset()
    now = running_server.clock.get_time()
    running_server.run_in_transaction(lambda session: insert_seed(session, now=now))
    login = {"email": "dana@example.com", "code": SIGN_IN_CODE}
    running_server.client.post("/auth/code", json={"email": login["email"]})
    token = running_server.client.post("/auth/verify", json=login).json()["token"]
    return replace(running_server.feed, token=token)


@pytest.fixture(scope="module")
def pools(dana):
    return {pool["name"]: pool for pool in dana.read("/pools")["items"]}


def test_main_login_has_a_pool_of_every_format(pools):
    assert {pool["format"] for pool in pools.values()} == set(FormatKey)


def test_pools_are_scored(dana, pools):
    standings = dana.read(f"/pools/{pools['Third Floor Picks']['id']}/standings")

    assert [row["points"] > 40 for row in standings["items"]] == [True] * 42


def test_pick_history_lists_each_seeded_week(dana, pools):
    entry_id = pools["Third Floor Picks"]["myEntries"][0]["id"]

    changes = dana.read(f"/entries/{entry_id}/pick-history")["items"]

    assert [change["week"] for change in changes] == [9, 8, 7, 6, 5, 4, 3, 2, 1]


def test_current_week_has_final_live_and_upcoming_games(dana, pools):
    games = dana.read(f"/pools/{pools['Third Floor Picks']['id']}/games", week=CURRENT_WEEK)[
        "items"
    ]

    assert [game["status"] for game in games] == ["final", "live", *["scheduled"] * 12]


def test_current_pick_sets_follow_the_rules_of_their_formats(dana, pools):
    entry_ids = [
        pool["myEntries"][0]["id"]
        for pool in pools.values()
        if pool["status"] == "active"
        and pool["format"] != "box"
        and pool["name"] != "Knockout League"
    ]

    for entry_id in entry_ids:
        path = f"/entries/{entry_id}/weeks/{CURRENT_WEEK}/picks"
        dana.put(path, json={"picks": dana.read(path)["picks"]}, expect=200)
    assert len(entry_ids) == 9


@pytest.mark.parametrize("plan", POOL_PLANS, ids=lambda plan: plan.invite_code)
def test_invite_code_finds_its_pool(dana, plan):
    preview = dana.post("/invites/preview", json={"code": plan.invite_code}, expect=200)

    assert preview["name"] == plan.name


@pytest.mark.usefixtures("dana")
def test_seeded_database_is_not_seeded_again(running_server):
    assert running_server.run_in_transaction(is_database_empty) is False


def test_kickoffs_are_in_order_at_any_time():
    for now in EVERY_HOUR_OF_A_WEEK:
        kickoffs = [
            kickoff
            for week in range(1, WEEK_COUNT + 1)
            for kickoff in list_kickoffs(week=week, game_count=14, now=now)
        ]

        assert all(earlier <= later for earlier, later in pairwise(kickoffs)), now


def test_two_games_of_the_current_week_have_begun_at_any_time():
    for now in EVERY_HOUR_OF_A_WEEK:
        kickoffs = list_kickoffs(week=CURRENT_WEEK, game_count=14, now=now)

        assert sum(kickoff < now + timedelta(hours=2) for kickoff in kickoffs) == 2, now
