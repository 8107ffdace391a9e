import asyncio
from unittest.mock import Mock

import pytest

from tests.support.waiting import wait_until
from tidemark.core.clock import HOUR_MS, SECOND_MS
from tidemark.core.intervals import Interval, get_open_time, shift_open_time
from tidemark.sources.exchange.config import ExchangeConfig, VenueConfig
from tidemark.sources.exchange.factory import create_exchange_client, create_exchange_stream
from tidemark.sources.exchange.types import StreamListener


@pytest.fixture
def config(stand_in):
    origin = f"{stand_in.host}:{stand_in.port}"
    venue = VenueConfig(id="binance", rest_url=f"http://{origin}", websocket_url=f"ws://{origin}")
    return ExchangeConfig(name="Stand-in", futures=venue, spot=venue)


@pytest.fixture
async def adapter(config, redis, clock):
    client = create_exchange_client(config, redis, clock)
    yield client
    await client.close()


async def test_adapter_lists_only_the_crypto_perpetuals(adapter):
    instruments = await adapter.fetch_instruments()
    assert len(instruments) == len(await adapter.fetch_tickers()) == 100


async def test_adapter_fetches_every_interval_up_to_the_live_candle(adapter, clock):
    now = clock.get_time_ms()
    for interval in Interval:
        start = shift_open_time(interval, get_open_time(interval, now), -2)
        candles = await adapter.fetch_candles("BTCUSDT", interval, start, now)
        assert [candle.is_closed for candle in candles] == [True, True, False]


async def test_adapter_fetches_derivative_statistics(adapter, clock):
    now = clock.get_time_ms()
    assert len(await adapter.fetch_open_interest_history("BTCUSDT", now - HOUR_MS, now)) == 12
    assert (await adapter.fetch_open_interest("BTCUSDT")).quantity > 0
    assert (await adapter.fetch_funding("MONUSDT")).interval_hours == 1
    assert (await adapter.fetch_long_short_ratio("BTCUSDT")).ratio > 0


async def test_adapter_receives_every_stream_kind(stand_in, config, redis, clock):
    listener = Mock(spec=StreamListener)
    stream = create_exchange_stream(config, redis, clock)
    stream.set_symbols(["BTCUSDT"])

    async def has_every_kind():
        clock.advance(SECOND_MS)
        liquidation = {"symbol": "BTCUSDT", "side": "long", "quantity": 1}
        await stand_in.post("/control/exchange/liquidations", json=liquidation)
        markets = {call.args[0].market for call in listener.on_fill.call_args_list}
        callbacks = (listener.on_candle, listener.on_ticker, listener.on_liquidation)
        return markets == {"spot", "futures"} and all(callback.called for callback in callbacks)

    task = asyncio.create_task(stream.run(listener))
    try:
        assert await wait_until(has_every_kind)
    finally:
        task.cancel()
        await asyncio.wait([task])
