"""1,000 members of one pool save across a kickoff, while 1,000 clients poll and finals arrive."""

import asyncio
import resource
from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from random import Random

import pytest

from dev.production_server import wait_until
from tests.faults.deployment import Deployment, run_deployment
from tests.faults.peak_clients import (
    Member,
    insert_members,
    pick_teams,
    poll_standings,
    sleep_until,
)
from tests.support.league import MATCHUPS, build_game
from tests.support.pools import ApiPool, create_pool

pytestmark = pytest.mark.load

MEMBER_COUNT = 1000
SECONDS_BEFORE_KICKOFF = 60
SECONDS_AFTER_KICKOFF = 30
EARLY_MATCHUPS, (LOCKING_MATCHUP, LATE_MATCHUP) = MATCHUPS[:2], MATCHUPS[2:]
# By home team, which wins: the seconds from the kickoff to its final.
FINAL_OFFSETS = {"KC": -30, "PHI": -2, "ATL": 15}


@dataclass
class Peak:
    deployment: Deployment
    pool: ApiPool
    members: list[Member]
    kickoff: datetime

    def get_time(self, offset_seconds):
        return self.kickoff + timedelta(seconds=offset_seconds)

    def read_standings(self):
        offsets = range(0, MEMBER_COUNT, 200)
        return [row for offset in offsets for row in self.pool.read_standings(offset=offset)]


def plan_taps(peak, random):
    """Pick the locking game and the late one, in either order, at two random times."""
    times = sorted(
        peak.get_time(random.uniform(-SECONDS_BEFORE_KICKOFF, SECONDS_AFTER_KICKOFF))
        for _ in range(2)
    )
    teams = random.sample([random.choice(LOCKING_MATCHUP), random.choice(LATE_MATCHUP)], 2)
    return list(zip(times, teams, strict=True))


async def post_finals(peak):
    for team, offset_seconds in FINAL_OFFSETS.items():
        await sleep_until(peak.get_time(offset_seconds))
        await asyncio.to_thread(peak.deployment.post_final, peak.pool.league, team)


async def run_clients(peak, random):
    url, end_time = peak.deployment.hosts[0].url, peak.get_time(SECONDS_AFTER_KICKOFF)
    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(post_finals(peak))
        for member in peak.members:
            taps = plan_taps(peak, random)
            tasks.create_task(pick_teams(member, url=url, league=peak.pool.league, taps=taps))
            start_time = peak.get_time(random.uniform(0, 5) - SECONDS_BEFORE_KICKOFF)
            tasks.create_task(
                poll_standings(
                    member, url=url, pool=peak.pool, start_time=start_time, end_time=end_time
                )
            )


@pytest.fixture(scope="module")
def peak(tmp_path_factory):
    """Run the peak once, for all the tests below."""
    # Each client has a socket here and one in a worker, which inherits the limit.
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, 4096), hard_limit))
    random = Random(0)
    with run_deployment(tmp_path_factory.mktemp("logs")) as deployment:
        tomorrow = datetime.now(UTC) + timedelta(days=1)
        league = deployment.create_league([build_game(1, *teams, tomorrow) for teams in MATCHUPS])
        pool = create_pool(league, deployment.sign_in("Dana"), shouldCreateEntry=False)
        early_teams = [set(map(random.choice, EARLY_MATCHUPS)) for _ in range(MEMBER_COUNT)]
        members = insert_members(deployment.server, pool, early_teams)
        kickoff = datetime.now(UTC) + timedelta(seconds=SECONDS_BEFORE_KICKOFF + 5)
        league.update_game(LOCKING_MATCHUP[0], kickoff=kickoff)

        peak = Peak(deployment, pool, members, kickoff)
        asyncio.run(run_clients(peak, random))
        wait_until(deployment.is_scoring_done, "the finals are scored")
        yield peak


def test_stored_picks_are_exactly_the_acknowledged_ones(peak):
    stored_teams = defaultdict(set)
    for entry_id, team in peak.deployment.server.select_rows("SELECT entry_id, team FROM picks"):
        stored_teams[str(entry_id)].add(team)

    assert stored_teams == {member.entry_id: member.teams for member in peak.members}


def test_no_pick_is_accepted_after_its_lock(peak):
    saves = [save for member in peak.members for save in member.saves]
    locking_saves = [save for save in saves if save.changed_teams.intersection(LOCKING_MATCHUP)]
    [(last_pick_time,)] = peak.deployment.server.select_rows(
        f"SELECT max(submitted_at) FROM picks WHERE team IN {LOCKING_MATCHUP}"
    )

    assert {save.status for save in locking_saves if save.sent_at >= peak.kickoff} == {409}
    assert last_pick_time < peak.kickoff


def test_every_pick_on_the_open_game_is_accepted(peak):
    saves = [save for member in peak.members for save in member.saves]

    statuses = [save.status for save in saves if save.changed_teams.intersection(LATE_MATCHUP)]

    assert statuses == [200] * MEMBER_COUNT


def test_no_request_or_job_fails(peak):
    statuses = Counter(save.status for member in peak.members for save in member.saves)
    statuses.update(status for member in peak.members for status in member.poll_statuses)
    print(f"Responses by status: {dict(statuses)}")
    log = peak.deployment.hosts[0].read_log()

    assert set(statuses) == {200, 304, 409}
    # Any logged exception, a deadlock included, has this member.
    assert '"exceptions"' not in log


def test_points_follow_from_the_acknowledged_picks(peak):
    points = {row["entryId"]: row["points"] for row in peak.read_standings()}

    assert points == {
        member.entry_id: len(member.teams.intersection(FINAL_OFFSETS)) for member in peak.members
    }


def test_standings_equal_a_recalculation(peak):
    standings = peak.read_standings()

    peak.pool.recalculate()

    assert peak.read_standings() == standings
