"""The members and the polling clients of the peak test."""

import asyncio
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID

import httpx2

from dev.production_server import WAIT_TIMEOUT_SECONDS
from hashmark.auth.models import UserSession
from hashmark.auth.tokens import encode_token
from hashmark.picks.models import Pick, PickSource
from hashmark.pools.models import Entry, Membership
from hashmark.users.models import User

POLL_INTERVAL_SECONDS = 5


class Save(NamedTuple):
    sent_at: datetime
    changed_teams: set[str]
    status: int


@dataclass
class Member:
    token: str
    entry_id: str
    teams: set[str]
    """The picks that the server last acknowledged."""
    saves: list[Save] = field(default_factory=list)
    poll_statuses: list[int] = field(default_factory=list)

    def open_client(self, url):
        # Plain HTTP needs no certificates, and loading them 2,000 times takes a minute.
        return httpx2.AsyncClient(
            base_url=url,
            headers={"Authorization": f"Bearer {self.token}"},
            timeout=WAIT_TIMEOUT_SECONDS,
            trust_env=False,
            verify=False,
        )


def insert_members(server, pool, team_sets):
    """Add a member with week 1 picks for each of `team_sets`. The API would take minutes."""
    now, pool_id = server.clock.get_time(), UUID(pool.id)
    users, rows, picks, members = [], [], [], []
    for number, teams in enumerate(team_sets, start=1):
        user = User(email=f"member{number}@example.com", created_at=now)
        user_session = UserSession(user_id=user.id, created_at=now)
        owner = {"pool_id": pool_id, "user_id": user.id}
        entry = Entry(**owner, name=f"Member {number}", created_at=now, sequence_number=number)
        users.append(user)
        rows += [user_session, Membership(**owner, joined_at=now), entry]
        picks += [
            Pick(
                pool_id=pool_id,
                entry_id=entry.id,
                game_id=pool.league.get_game(team).id,
                week=1,
                team=team,
                source=PickSource.MEMBER,
                submitted_at=now,
            )
            for team in teams
        ]
        token = encode_token(session_id=user_session.id, settings=server.runtime.settings, now=now)
        members.append(Member(token, str(entry.id), teams))

    async def insert_rows(session):
        for group in (users, rows, picks):
            session.add_all(group)
            await session.flush()

    server.run_in_transaction(insert_rows)
    server.execute_sql("ANALYZE")
    pool.recalculate()
    return members


async def sleep_until(time):
    await asyncio.sleep((time - datetime.now(UTC)).total_seconds())


async def pick_teams(member, *, url, league, taps):
    """Save the whole pick set for each (time, team) of `taps`, as the app does."""
    async with member.open_client(url) as client:
        for time, team in taps:
            await sleep_until(time)
            game = league.get_game(team)
            teams = member.teams - {game.home_team, game.away_team} | {team}
            body = {"picks": [league.build_pick(team) for team in teams]}
            sent_at = datetime.now(UTC)
            response = await client.put(f"/entries/{member.entry_id}/weeks/1/picks", json=body)
            member.saves.append(Save(sent_at, teams ^ member.teams, response.status_code))
            if response.is_success:
                member.teams = teams


async def poll_standings(member, *, url, pool, start_time, end_time):
    headers = {}
    async with member.open_client(url) as client:
        await sleep_until(start_time)
        while datetime.now(UTC) < end_time:
            response = await client.get(f"{pool.path}/standings?limit=50", headers=headers)
            member.poll_statuses.append(response.status_code)
            if etag := response.headers.get("ETag"):
                headers["If-None-Match"] = etag
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
