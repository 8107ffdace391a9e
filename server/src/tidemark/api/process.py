"""The API process: HTTP and Socket.IO on one port."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
import uvicorn
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from tidemark.api.http import create_http_app
from tidemark.api.limits import RateLimitMiddleware
from tidemark.api.tracked_symbols import TrackedSymbols
from tidemark.charts.live_feed import run_candle_feed
from tidemark.core.config import Settings
from tidemark.realtime.frames import FrameWritingProtocol
from tidemark.realtime.gateway import MAX_MESSAGE_BYTES, SocketGateway
from tidemark.realtime.relay import relay_events
from tidemark.realtime.server import StallAbortingServer
from tidemark.runtime import Runtime

_SHUTDOWN_TIMEOUT_SECONDS = 10
_WEBSOCKET_PING_SECONDS = 60


@asynccontextmanager
async def open_api_app(runtime: Runtime) -> AsyncIterator[ASGIApp]:
    """Yield the ASGI application while the tasks that feed its sockets run."""
    settings = runtime.settings
    gateway = SocketGateway(TrackedSymbols(runtime).validate_symbol, settings.cors_origins)
    http_app = create_http_app(runtime)
    http_app.state.gateway = gateway
    app = CORSMiddleware(
        RateLimitMiddleware(socketio.ASGIApp(gateway.server, http_app), settings, runtime.clock),
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST", "PUT", "DELETE"],
        allow_headers=["Authorization"],
    )
    async with asyncio.TaskGroup() as group:
        tasks = [
            group.create_task(relay_events(runtime.redis, gateway)),
            group.create_task(run_candle_feed(runtime, gateway)),
        ]
        yield app
        for task in tasks:
            task.cancel()
    await gateway.server.shutdown()


def create_server(app: ASGIApp, settings: Settings, host: str, port: int) -> uvicorn.Server:
    return StallAbortingServer(
        uvicorn.Config(
            app,
            host=host,
            port=port,
            interface="asgi3",
            lifespan="off",
            ws=FrameWritingProtocol,
            ws_max_size=MAX_MESSAGE_BYTES,
            # Socket.IO has its own ping, which cannot close a connection whose buffer is full.
            ws_ping_interval=_WEBSOCKET_PING_SECONDS,
            # Compressing each frame once per client would cost more than sending it.
            ws_per_message_deflate=False,
            proxy_headers=bool(settings.trusted_proxies),
            forwarded_allow_ips=settings.trusted_proxies,
            # The access log names client addresses.
            access_log=False,
            log_config=None,
            server_header=False,
            timeout_graceful_shutdown=_SHUTDOWN_TIMEOUT_SECONDS,
        )
    )


async def run_api(runtime: Runtime, host: str, port: int) -> None:
    async with open_api_app(runtime) as app:
        await create_server(app, runtime.settings, host, port).serve()
