"""Frames, responses and a listener for the exchange adapter's tests."""

import asyncio
from collections import defaultdict
from contextlib import asynccontextmanager, suppress

import orjson

from dev.recording.topics import parse_topic
from tidemark.sources.exchange.config import ExchangeConfig
from tidemark.sources.exchange.subscriber import StreamTiming

FAST_TIMING = StreamTiming(
    check_interval_seconds=0.02,
    futures_timeout_seconds=600,
    sparse_timeout_seconds=600,
    initial_backoff_seconds=0.01,
    max_backoff_seconds=0.05,
)


class RecordingListener:
    def __init__(self):
        self.fills = []
        self.liquidations = []
        self.candles = []
        self.tickers = []
        self.open_interest = []
        self.states = defaultdict(list)
        self.gap_start_times = defaultdict(list)

    def on_fill(self, fill):
        self.fills.append(fill)

    def on_liquidation(self, liquidation):
        self.liquidations.append(liquidation)

    def on_candle(self, candle):
        self.candles.append(candle)

    def on_ticker(self, ticker):
        self.tickers.append(ticker)

    def on_open_interest(self, open_interest):
        self.open_interest.append(open_interest)

    def on_stream_interrupted(self, kind, reason, since_time):
        self.states[kind].append(reason)
        self.gap_start_times[kind].append(since_time)

    def on_stream_live(self, kind):
        self.states[kind].append("live")


@asynccontextmanager
async def run_stream(stream, symbols, listener):
    stream.set_symbols(symbols)
    task = asyncio.create_task(stream.run(listener))
    try:
        yield stream
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


def build_config(server, exchange_id, has_spot=False):
    venue = server.build_venue_config(exchange_id)
    return ExchangeConfig(name="Test", futures=venue, spot=venue if has_spot else None)


def set_json(server, path, body):
    server.set_response(path, orjson.dumps(body))


def find_queries(server, path):
    return [dict(request.query) for request in server.requests if request.path == path]


async def wait_for_peer(server, topic_name, path=None):
    """Return the connection that is subscribed to `topic_name`; with `path`, wait for two."""
    async with asyncio.timeout(20):
        peers = await server.wait_for_peers({parse_topic(topic_name)}, 2 if path else 1)
    return next(peer for peer in peers if path in (None, peer.request.path))


async def send_messages(peer, messages):
    async with asyncio.timeout(60):
        await peer.send_frames([encode_frame(message) for message in messages])


def encode_frame(message):
    return message if isinstance(message, str) else orjson.dumps(message).decode()


def build_binance_market(base, **overrides):
    return {
        "symbol": f"{base}USDT",
        "baseAsset": base,
        "quoteAsset": "USDT",
        "contractType": "PERPETUAL",
        "status": "TRADING",
        "onboardDate": 1_600_000_000_000,
        "filters": [{"filterType": "PRICE_FILTER", "tickSize": "0.10"}],
        **overrides,
    }


def list_binance_markets(server, *bases, path="/fapi/v1/exchangeInfo"):
    set_json(server, path, {"symbols": [build_binance_market(base) for base in bases]})


def build_binance_trade(trade_id, symbol="BTCUSDT", **overrides):
    trade = {"s": symbol, "a": trade_id, "p": "65000.10", "q": "0.3", "T": 1_000, "m": False}
    return {"stream": f"{symbol.lower()}@aggTrade", "data": trade | overrides}


def build_binance_liquidation(time, **overrides):
    order = {"s": "BTCUSDT", "S": "SELL", "p": "9", "ap": "10.5", "l": "1", "z": "4", "T": time}
    return {"stream": "btcusdt@forceOrder", "data": {"o": order | overrides}}
