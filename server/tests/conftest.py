import pytest
from fastapi.testclient import TestClient

from dev.databases import create_temporary_database, get_database_url
from hashmark.application import create_app
from hashmark.core.services import Services
from hashmark.core.settings import Settings
from tests.support.league import create_league
from tests.support.server import FEED_TOKEN, SIGN_IN_CODE, Server
from tests.support.stand_ins import FakeClock, RecordingMailer, RecordingPushSender


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(get_database_url()) as url:
        yield url


@pytest.fixture(scope="session")
def running_server(database_url):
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


@pytest.fixture
def server(running_server):
    running_server.reset()
    return running_server


@pytest.fixture
def commissioner(server):
    return server.sign_in("Dana")


@pytest.fixture
def member(server):
    return server.sign_in("Wen")


@pytest.fixture
def league(server):
    return create_league(server)
