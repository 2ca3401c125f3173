import pytest

from tests.support.pools import create_pool


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner)
