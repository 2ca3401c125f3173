"""Production workers on a database of their own, with the real clock and their jobs running."""

from contextlib import ExitStack, contextmanager
from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx2

from dev.databases import create_temporary_database, get_database_url
from dev.production_server import (
    WAIT_TIMEOUT_SECONDS,
    ProductionServer,
    build_environment,
    run_production_server,
)
from tests.support.imports import GAMES_HEADER, build_csv, upload_file
from tests.support.league import FIRST_KICKOFF, build_season, create_league
from tests.support.server import FEED_TOKEN, ApiUser, Server, run_test_server


@dataclass
class Deployment:
    server: Server
    """In this process, on the same database. It only prepares and inspects rows."""
    hosts: list[ProductionServer]
    clients: list[httpx2.Client]
    """One for each host."""
    smtp_port: int

    def sign_in(self, name, host_index=0):
        user = self.server.sign_in(f"{name} {uuid4().hex[:8]}")
        return self.connect_user(user, host_index)

    def connect_user(self, user, host_index):
        return replace(user, client=self.clients[host_index])

    def create_league(self, games=None):
        """Create a new season. By default, the first of its three weeks starts in three days."""
        offset = datetime.now(UTC) + timedelta(days=3) - FIRST_KICKOFF
        games = games or [game | {"kickoff": game["kickoff"] + offset} for game in build_season()]
        return create_league(self.server, games, season=uuid4().hex[:8])

    def post_final(self, league, team, host_index=0):
        """Import, through the feed route, a 20-10 home win in the week 1 game of `team`."""
        game = league.get_game(team)
        content = build_csv(
            f"{GAMES_HEADER},away_score,home_score",
            f"1,,{game.away_team},{game.home_team},10,20",
        )
        feed = ApiUser(self.clients[host_index], FEED_TOKEN)
        return upload_file(feed, f"/feed/nfl/{league.schedule.season}/games", content)

    def is_scoring_done(self):
        return not self.server.select_rows("SELECT 1 FROM scoring_jobs")


@contextmanager
def run_deployment(log_directory, *, host_count=1, postgresql_url=None, variables=None, **options):
    """Run two workers: under one uvicorn, or as two hosts between which a test can choose."""
    with ExitStack() as stack:
        database_url = stack.enter_context(
            create_temporary_database(postgresql_url or get_database_url())
        )
        server = stack.enter_context(run_test_server(database_url))
        server.clock.time = datetime.now(UTC)
        environment = build_environment(
            database_url,
            SECRET_KEY=server.runtime.settings.secret_key.get_secret_value(),
            FEED_TOKEN=FEED_TOKEN,
            **variables or {},
        )
        deployment = Deployment(server, [], [], int(environment["SMTP_PORT"]))
        for index in range(host_count):
            log_path = log_directory / f"host-{index}.log"
            host = stack.enter_context(
                run_production_server(
                    environment, log_path, worker_count=2 // host_count, **options
                )
            )
            client = httpx2.Client(base_url=host.url, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False)
            deployment.hosts.append(host)
            deployment.clients.append(stack.enter_context(client))
        yield deployment
