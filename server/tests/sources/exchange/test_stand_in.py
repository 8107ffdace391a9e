"""The adapter against the development stand-in, which enforces Binance's request weights."""

import asyncio

import pytest
from aiohttp import web

from dev.upstream.exchange import ExchangeOptions, add_exchange
from tests.sources.exchange.support import FAST_TIMING, run_stream
from tests.support.waiting import wait_until
from tidemark.core.clock import MINUTE_MS, SystemClock
from tidemark.core.intervals import Interval, get_open_time, shift_open_time
from tidemark.sources.exchange.config import ExchangeConfig, VenueConfig
from tidemark.sources.exchange.factory import create_exchange_client, create_exchange_stream
from tidemark.sources.exchange.types import RequestPriority, StreamKind


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture
async def config(serve_app, clock):
    app = web.Application()
    add_exchange(app, clock, ExchangeOptions())
    url = await serve_app(app)
    venue = VenueConfig(id="binance", rest_url=url, websocket_url=url.replace("http", "ws"))
    return ExchangeConfig(name="Stand-in", futures=venue, spot=venue)


@pytest.fixture
async def exchange(config, redis, clock):
    client = create_exchange_client(config, redis, clock)
    yield client
    await client.close()


async def test_every_interval_has_contiguous_history(exchange, clock):
    for interval in Interval:
        end_time = get_open_time(interval, clock.get_time_ms())
        times = [shift_open_time(interval, end_time, -count) for count in (3, 2, 1)]

        candles = await exchange.fetch_candles("BTCUSDT", interval, times[0], end_time)

        assert [candle.open_time for candle in candles] == times


async def test_open_interest_is_sampled_after_a_backfill_exhausts_its_share(exchange, clock):
    symbols = [instrument.symbol for instrument in await exchange.fetch_instruments()]
    end_time = clock.get_time_ms() - MINUTE_MS
    arguments = ("BTCUSDT", Interval.MINUTE_1, end_time - MINUTE_MS, end_time)
    history_weight = 2_160 - 400 - 240 - 1
    for _ in range(history_weight):
        await exchange.fetch_candles(*arguments, RequestPriority.NORMAL)

    samples = await asyncio.gather(*map(exchange.fetch_open_interest, symbols))

    assert [sample.symbol for sample in samples] == symbols


async def test_every_kind_goes_live(exchange, config, redis, clock, listener):
    symbols = [ticker.symbol for ticker in await exchange.fetch_tickers()]
    expected = {kind: ["live"] for kind in StreamKind if kind is not StreamKind.OPEN_INTEREST}
    stream = create_exchange_stream(config, redis, clock, FAST_TIMING)

    async with run_stream(stream, symbols, listener):
        await wait_until(lambda: len(listener.states) == len(expected))

    assert listener.states == expected
