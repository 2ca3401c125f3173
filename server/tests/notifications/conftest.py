import pytest

from tests.support.pools import create_pool


@pytest.fixture
def pool(league, commissioner, member):
    pool = create_pool(league, commissioner)
    pool.join(member)
    return pool
