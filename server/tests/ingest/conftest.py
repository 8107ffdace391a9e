import pytest

from tests.support.tcp_proxy import serve_tcp_proxy
from tidemark.ingest.writers import Writers


@pytest.fixture
def start_task(database_proxy, redis_proxy, start_task):
    """The order of the parameters makes the tasks end before the proxies close."""
    return start_task


@pytest.fixture
def writers(runtime):
    return Writers(runtime)


@pytest.fixture
async def database_proxy(settings):
    async with serve_tcp_proxy(settings.database_url, 5432) as proxy:
        yield proxy


@pytest.fixture
async def redis_proxy(settings):
    async with serve_tcp_proxy(settings.redis_url, 6379) as proxy:
        yield proxy
