"""Serves the stand-ins. `dev.stack` starts this process."""

import os
from contextlib import AsyncExitStack
from pathlib import Path

import typer
from aiohttp import web

from dev.clock import AdvanceableClock
from dev.upstream.app import create_upstream_app
from dev.upstream.exchange import ExchangeOptions
from dev.whale_fixtures import add_whale_fixture_routes
from tidemark.bootstrap import open_runtime
from tidemark.core.config import load_settings


async def _create_app(clock: AdvanceableClock, options: ExchangeOptions) -> web.Application:
    app = create_upstream_app(clock, options)
    stack = AsyncExitStack()
    runtime = await stack.enter_async_context(open_runtime(load_settings(), clock))
    add_whale_fixture_routes(app, runtime)
    app.on_cleanup.append(lambda _: stack.aclose())
    return app


def serve_upstream(host: str, port: int, symbol_count: int, ambient_events: bool = True) -> None:
    clock = AdvanceableClock(Path(os.environ["DEV_CLOCK_FILE"]))
    options = ExchangeOptions(symbol_count=symbol_count, has_ambient_events=ambient_events)
    app = _create_app(clock, options)
    web.run_app(app, host=host, port=port, print=None, access_log=None, shutdown_timeout=1)


if __name__ == "__main__":
    typer.run(serve_upstream)
