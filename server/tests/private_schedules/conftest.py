import pytest

from tests.support.pools import create_pool


@pytest.fixture
def pool(commissioner):
    return create_pool(None, commissioner)
