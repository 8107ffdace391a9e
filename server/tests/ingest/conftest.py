import asyncio

import pytest

from tests.support.tcp_proxy import serve_tcp_proxy
from tidemark.ingest.writers import Writers


@pytest.fixture
async def start_task(runtime, database_proxy, redis_proxy):
    """Return a function that runs a coroutine until the test ends; its failure fails the test."""
    tasks = []

    def start(coroutine):
        tasks.append(asyncio.create_task(coroutine))
        return tasks[-1]

    yield start
    for task in tasks:
        task.cancel()
    results = await asyncio.gather(*tasks, return_exceptions=True)
    assert [result for result in results if isinstance(result, Exception)] == []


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
