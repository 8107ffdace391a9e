"""The first backfill through the production adapter, against the stand-in exchange."""

import asyncio
from dataclasses import replace

from aiohttp import web

from dev.upstream.exchange import ExchangeOptions, add_exchange
from tests.support.waiting import wait_until
from tidemark.charts.tasks import backfill_candles, refresh_deriv_stats
from tidemark.markets import repository as markets
from tidemark.sources.exchange.config import ExchangeConfig, VenueConfig
from tidemark.sources.exchange.factory import create_exchange_client

SYMBOL_COUNT = 100
# Ingest polls each symbol every 20 s, so one rate limit window holds at most this many polls.
POLLS_PER_WINDOW = 4


async def test_first_backfill_gets_no_429_and_leaves_weight_for_open_interest(
    runtime, clock, serve_app
):
    app = web.Application()
    options = ExchangeOptions(symbol_count=SYMBOL_COUNT, has_ambient_events=False)
    simulator = add_exchange(app, clock, options)
    url = await serve_app(app)
    venue = VenueConfig(id="binance", rest_url=url, websocket_url=url.replace("http", "ws"))
    exchange = create_exchange_client(
        ExchangeConfig(name="Test", futures=venue), runtime.redis, clock
    )
    runtime = replace(runtime, exchange=exchange)

    async def run_backfill():
        request_count = simulator.request_counts.total()
        await backfill_candles(runtime)
        await refresh_deriv_stats(runtime)
        return simulator.request_counts.total() == request_count

    async def poll_open_interest():
        return [
            sample
            for _ in range(POLLS_PER_WINDOW)
            for sample in await asyncio.gather(*map(exchange.fetch_open_interest, symbols))
        ]

    try:
        instruments = await exchange.fetch_instruments()
        symbols = [instrument.symbol for instrument in instruments]
        async with runtime.sessions.begin() as session:
            await markets.replace_instruments(session, instruments)
        _, samples = await asyncio.gather(wait_until(run_backfill, 120), poll_open_interest())
    finally:
        await exchange.close()

    assert simulator.refusal_count == 0
    assert len(samples) == POLLS_PER_WINDOW * SYMBOL_COUNT
    # The clock is stopped, so all requests count in one window. Below the limiter's ceiling for
    # that window, no open-interest request has to wait.
    assert simulator.weight_windows["futures"].peak_weight < 0.9 * options.weight_limit
    async with runtime.sessions() as session:
        assert all(row.sparkline for row in await markets.list_instruments(session))
