"""Fixtures on real PostgreSQL and Redis: a scratch database per process, emptied for each test."""

import asyncio
import os
import socket
from dataclasses import replace
from pathlib import Path
from uuid import uuid4

import httpx
import pytest
from aiohttp.test_utils import TestServer
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from dev.databases import create_scratch_storage, delete_redis_namespace, get_redis_url
from tests.support.fakes import ManualClock, RecordingTaskQueue
from tests.support.live_events import LiveEventReader
from tidemark.api.http import create_http_app
from tidemark.bootstrap import open_runtime
from tidemark.core.redis import create_redis
from tidemark.runtime import WorkerRuntime
from tidemark.sources.config import SourcesConfig
from tidemark.sources.documents.fetcher import DocumentFetcher
from tidemark.tables import metadata

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def recorded_data_dir():
    if not (directory := os.environ.get("RECORDED_DATA_DIR")):
        pytest.skip("RECORDED_DATA_DIR is not set")
    return Path(directory)


@pytest.fixture(scope="session")
def scratch_settings():
    with create_scratch_storage() as settings:
        yield settings


@pytest.fixture
def redis_namespace():
    namespace = f"tidemark_test_{uuid4().hex[:12]}"
    yield namespace
    delete_redis_namespace(get_redis_url(), namespace)


@pytest.fixture
async def redis(redis_namespace):
    connection = create_redis(get_redis_url(), redis_namespace)
    yield connection
    await connection.client.aclose()


@pytest.fixture
def settings(scratch_settings, redis_namespace):
    return scratch_settings.model_copy(update={"redis_namespace": redis_namespace})


@pytest.fixture
def clock():
    return ManualClock()


@pytest.fixture
def sources():
    """Override this fixture, `exchange` or `push_senders` to configure `runtime`."""
    return SourcesConfig()


@pytest.fixture
def exchange():
    return None


@pytest.fixture
def push_senders():
    return {}


@pytest.fixture
async def documents(redis, clock):
    fetcher = DocumentFetcher(redis, clock, environment={"TEST_API_KEY": "secret-key"})
    yield fetcher
    await fetcher.close()


@pytest.fixture
async def runtime(settings, clock, sources, exchange, documents, push_senders):
    async with open_runtime(settings, clock) as base:
        async with base.engine.begin() as connection:
            for table in reversed(metadata.sorted_tables):
                await connection.execute(text(f'DELETE FROM "{table.name}"'))
        base = replace(base, sources=sources, task_queue=RecordingTaskQueue())
        yield WorkerRuntime(
            **vars(base), exchange=exchange, documents=documents, push_senders=push_senders
        )


@pytest.fixture
async def client(runtime):
    transport = httpx.ASGITransport(create_http_app(runtime))
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        yield client


@pytest.fixture
async def live_events(redis):
    async with redis.client.pubsub() as pubsub:
        await pubsub.psubscribe(redis.build_key("live", "*"))
        await pubsub.get_message(timeout=5)
        yield LiveEventReader(redis, pubsub)


@pytest.fixture
async def start_task(runtime):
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
async def serve_app():
    """Return a function that serves an aiohttp application on loopback and returns its URL."""
    servers = []

    async def start_server(app):
        servers.append(TestServer(app))
        await servers[-1].start_server()
        return f"http://127.0.0.1:{servers[-1].port}"

    yield start_server
    for server in servers:
        await server.close()


@pytest.fixture
def closed_port():
    """A port that is bound but not listening, and so refuses connections."""
    with socket.socket() as reserved:
        reserved.bind(("127.0.0.1", 0))
        yield reserved.getsockname()[1]
