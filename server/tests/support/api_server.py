"""Serves the whole API application, Socket.IO included, on a loopback port."""

import asyncio
from contextlib import asynccontextmanager, nullcontext
from dataclasses import replace

import httpx

from tests.support.waiting import wait_until
from tidemark.api.process import create_server, open_api_app
from tidemark.realtime.publisher import build_channel_name
from tidemark.realtime.schemas import Topic


@asynccontextmanager
async def serve_api(runtime):
    """Yield the server's URL once it listens and its relay is subscribed to Redis."""

    async def is_relay_subscribed():
        channel = build_channel_name(runtime.redis, Topic.TICKERS)
        [(_, subscriber_count)] = await runtime.redis.client.pubsub_numsub(channel)
        return subscriber_count > 0

    async with open_api_app(runtime) as app:
        server = create_server(app, runtime.settings, "127.0.0.1", 0)
        server.capture_signals = nullcontext
        task = asyncio.create_task(server.serve())
        await wait_until(lambda: server.started)
        await wait_until(is_relay_subscribed)
        try:
            yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


@asynccontextmanager
async def open_client(runtime, **setting_overrides):
    settings = runtime.settings.model_copy(update=setting_overrides)
    async with (
        serve_api(replace(runtime, settings=settings)) as url,
        httpx.AsyncClient(base_url=url, trust_env=False, timeout=20) as client,
    ):
        yield client
