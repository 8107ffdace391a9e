from contextlib import AsyncExitStack

import pytest

from dev.recording.server import serve_loopback_exchange
from tests.sources.exchange.support import FAST_TIMING, RecordingListener, build_config, run_stream
from tidemark.sources.exchange.factory import create_exchange_client, create_exchange_stream


@pytest.fixture
async def server():
    async with serve_loopback_exchange() as exchange:
        yield exchange


@pytest.fixture
def listener():
    return RecordingListener()


@pytest.fixture
async def create_client(server, redis, clock):
    async with AsyncExitStack() as stack:

        def create(exchange_id):
            client = create_exchange_client(build_config(server, exchange_id), redis, clock)
            stack.push_async_callback(client.close)
            return client

        yield create


@pytest.fixture
async def start_stream(server, redis, clock, listener):
    async with AsyncExitStack() as stack:

        async def start(exchange_id, symbols, has_spot=False, timing=FAST_TIMING):
            config = build_config(server, exchange_id, has_spot)
            stream = create_exchange_stream(config, redis, clock, timing)
            return await stack.enter_async_context(run_stream(stream, symbols, listener))

        yield start
