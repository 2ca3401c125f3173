from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial

from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlmodel import SQLModel

from hashmark.application import create_app
from hashmark.auth.models import UserSession
from hashmark.auth.tokens import encode_token
from hashmark.core.database import execute_sql, open_transaction
from hashmark.core.services import Services
from hashmark.core.settings import Settings
from hashmark.jobs import JOBS
from hashmark.standings.jobs import drain_scoring_jobs, process_due_locks
from hashmark.users.models import User
from tests.support.stand_ins import START_TIME, FakeClock, RecordingMailer, RecordingPushSender

FEED_TOKEN = "test-feed-token"
SIGN_IN_CODE = "012345"


@dataclass
class ApiUser:
    """A signed-in client. A call with `expect` asserts that status and returns the JSON body."""

    client: TestClient
    token: str
    id: str | None = None

    def request(self, method, path, *, expect=None, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        response = self.client.request(method, path, headers=headers, **options)
        if expect is None:
            return response
        assert response.status_code == expect, response.text
        return response.json() if response.content else None

    def __getattr__(self, method):
        if method not in {"get", "post", "put", "patch", "delete"}:
            raise AttributeError(method)
        return partial(self.request, method.upper())

    def read(self, path, **query):
        return self.request("GET", path, params=query, expect=200)


@dataclass
class Server:
    """The application under test, with its stand-ins."""

    client: TestClient
    clock: FakeClock
    mailer: RecordingMailer

    @property
    def runtime(self):
        return self.client.app.state.runtime

    @property
    def push_sender(self):
        return self.runtime.services.push_sender

    @property
    def feed(self):
        return ApiUser(self.client, FEED_TOKEN)

    def run_in_transaction(self, function):
        """Return `await function(session)`, committed."""

        async def run_function():
            async with open_transaction(self.runtime.engine) as session:
                return await function(session)

        return self.client.portal.call(run_function)

    def run_jobs(self):
        for job in JOBS:
            self.client.portal.call(job.run, self.runtime)

    def run_scoring_jobs(self):
        self.client.portal.call(drain_scoring_jobs, self.runtime)
        self.client.portal.call(process_due_locks, self.runtime)

    def sign_in(self, name):
        """Create a user with this display name and the address `<name>@example.com`."""
        now = self.clock.get_time()
        email = f"{name.lower().replace(' ', '.')}@example.com"
        user = User(email=email, display_name=name, created_at=now)
        user_session = UserSession(user_id=user.id, created_at=now)

        async def insert_rows(session):
            session.add(user)
            await session.flush()
            session.add(user_session)

        self.run_in_transaction(insert_rows)
        token = encode_token(session_id=user_session.id, settings=self.runtime.settings, now=now)
        return ApiUser(self.client, token, str(user.id))

    def execute_sql(self, *statements):
        async def execute_statements(session):
            connection = await session.connection()
            for statement in statements:
                await connection.execute(text(statement))

        self.run_in_transaction(execute_statements)

    def select_rows(self, statement):
        async def execute_statement(session):
            return (await execute_sql(session, text(statement))).all()

        return self.run_in_transaction(execute_statement)

    def reset(self):
        tables = reversed(SQLModel.metadata.sorted_tables)
        self.execute_sql(*(f'DELETE FROM "{table.name}"' for table in tables))
        self.clock.time = START_TIME
        self.mailer.messages.clear()
        self.push_sender.messages.clear()
        self.push_sender.replies.clear()


@contextmanager
def run_test_server(database_url):
    clock, mailer = FakeClock(), RecordingMailer()
    settings = Settings(database_url=database_url, secret_key="k" * 32, feed_token=FEED_TOKEN)
    services = Services(
        clock=clock,
        mailer=mailer,
        push_sender=RecordingPushSender(),
        generate_sign_in_code=lambda _: SIGN_IN_CODE,
    )
    with TestClient(create_app(settings, services, should_run_jobs=False)) as client:
        yield Server(client, clock, mailer)
