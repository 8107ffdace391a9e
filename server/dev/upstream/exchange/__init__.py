"""A stand-in exchange that speaks Binance's USD-M futures and spot wire formats.

REST          `/fapi/v1/*`, `/futures/data/*` and `/api/v3/exchangeInfo`
Futures feed  `/market/stream` (combined) or `/market/ws` (raw): `aggTrade`, `kline_1m`,
              `ticker`, `miniTicker` and `forceOrder`
Spot feed     `/stream` (combined), `/ws` or `/stream/ws` (raw): `aggTrade`
Market caps   `/coins/markets?per_page=N&page=N`
Control       `/control/exchange/*`, described in `control.py`
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import suppress
from functools import partial

from aiohttp import web

from dev.upstream.exchange.control import create_control_routes
from dev.upstream.exchange.live_market import LiveMarket
from dev.upstream.exchange.market_caps import serve_market_caps
from dev.upstream.exchange.rest import create_rest_routes
from dev.upstream.exchange.simulator import ExchangeOptions, ExchangeSimulator
from tidemark.core.clock import Clock
from tidemark.core.trading import Market

__all__ = ["ExchangeOptions", "ExchangeSimulator", "add_exchange"]

_SOCKET_PATHS: dict[str, Market] = {
    "/market/ws{suffix:(/.*)?}": "futures",
    "/market/stream": "futures",
    "/stream{suffix:(/.*)?}": "spot",
    "/ws{suffix:(/.*)?}": "spot",
}


def add_exchange(app: web.Application, clock: Clock, options: ExchangeOptions) -> ExchangeSimulator:
    """Add the exchange's routes and its timer to `app`."""
    simulator = ExchangeSimulator(clock, options)

    async def serve_socket(market: Market, request: web.Request) -> web.StreamResponse:
        if simulator.is_down:
            raise web.HTTPServiceUnavailable
        return await simulator.hub.serve_connection(market, request)

    async def run_live_market(_: web.Application) -> AsyncIterator[None]:
        task = asyncio.create_task(LiveMarket(simulator).run())
        yield
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task

    async def drop_connections(_: web.Application) -> None:
        simulator.hub.drop_connections()

    app.add_routes(create_rest_routes(simulator))
    app.add_routes(create_control_routes(simulator))
    app.router.add_get("/coins/markets", partial(serve_market_caps, simulator))
    for path, market in _SOCKET_PATHS.items():
        app.router.add_get(path, partial(serve_socket, market))
    app.cleanup_ctx.append(run_live_market)
    app.on_shutdown.append(drop_connections)
    return simulator
