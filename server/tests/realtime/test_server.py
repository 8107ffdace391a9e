import asyncio
from contextlib import nullcontext

import pytest
import uvicorn
from websockets.asyncio.client import connect

from tests.support.waiting import wait_until
from tidemark.realtime.server import StallAbortingServer


async def send_without_end(_scope, _receive, send):
    await send({"type": "websocket.accept"})
    while True:
        await send({"type": "websocket.send", "bytes": bytes(100_000)})
        await asyncio.sleep(0)


@pytest.fixture
async def server():
    config = uvicorn.Config(
        send_without_end,
        port=0,
        lifespan="off",
        log_config=None,
        ws="websockets-sansio",
        ws_per_message_deflate=False,
        ws_ping_interval=0.5,
        ws_ping_timeout=0.1,
        timeout_graceful_shutdown=1,
    )
    server = StallAbortingServer(config, check_interval_seconds=0.05)
    server.capture_signals = nullcontext
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    yield server
    server.should_exit = True
    await task


async def test_client_that_stops_reading_is_released(server):
    port = server.servers[0].sockets[0].getsockname()[1]
    connection = await connect(f"ws://127.0.0.1:{port}", proxy=None)
    connection.transport.pause_reading()

    await wait_until(lambda: not server.server_state.tasks)

    assert not server.server_state.connections
    connection.transport.abort()
