import pytest

from dev.databases import create_temporary_database, get_database_url
from tests.support.league import create_league
from tests.support.server import run_test_server
from tests.support.smtp_server import run_smtp_server


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(get_database_url()) as url:
        yield url


@pytest.fixture(scope="session")
def running_server(database_url):
    with run_test_server(database_url) as server:
        yield server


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


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server
