"""Plays a recorded markets response and stream to the production adapter, at full speed."""

import asyncio
import gzip
from collections import defaultdict
from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager
from pathlib import Path

import orjson

from dev.recording.server import LoopbackExchange, serve_loopback_exchange
from dev.recording.topics import Topic, find_frame_topic
from tidemark.sources.exchange.config import ExchangeConfig

RecordedFrame = tuple[Topic, str]

# By a top-level key of the markets response: the exchange id and the response's path.
_MARKETS_ENDPOINTS = {
    "symbols": ("binance", "/fapi/v1/exchangeInfo"),
    "retCode": ("bybit", "/v5/market/instruments-info"),
    "data": ("okx", "/api/v5/public/instruments"),
}
# By exchange id: the channels that the adapter subscribes to, and on how many connections.
_CONNECTION_COUNTS = {
    "binance": {"aggTrade": 1, "forceOrder": 1, "kline_1m": 1, "miniTicker": 1},
    "bybit": {"publicTrade": 1, "allLiquidation": 1, "kline.1": 1, "tickers": 2},
    "okx": {"trades": 1, "liquidation-orders": 1, "candle1m": 1, "tickers": 1, "open-interest": 1},
}
_SUBSCRIPTION_TIMEOUT_SECONDS = 60


def read_recorded_file(path: Path) -> bytes:
    content = path.read_bytes()
    return gzip.decompress(content) if path.suffix == ".gz" else content


def read_frames(stream_path: Path) -> list[RecordedFrame]:
    """Read a JSON Lines file whose `body` fields hold the exchange's frames as strings."""
    bodies = (orjson.loads(line)["body"] for line in read_recorded_file(stream_path).splitlines())
    return [(topic, body) for body in bodies if (topic := find_frame_topic(orjson.loads(body)))]


class RecordingPlayer:
    def __init__(
        self, exchange: LoopbackExchange, exchange_id: str, frames: list[RecordedFrame]
    ) -> None:
        self._exchange = exchange
        self._frames = frames
        self._connection_counts = _CONNECTION_COUNTS[exchange_id]
        self.config = ExchangeConfig(
            name="Recording", symbol_limit=1_000, futures=exchange.build_venue_config(exchange_id)
        )
        topics = {topic for topic, _ in frames}
        self.symbols = {topic.symbol for topic in topics if topic.market_id}

    async def wait_until_delivered(self, symbols: Collection[str]) -> None:
        """Send the frames of `symbols` once they are subscribed, and wait until all are handled.

        Each channel keeps its recorded order. Raises `TimeoutError` if a subscription never comes.
        """
        played_symbols = {*symbols, ""}
        frames_by_channel: dict[str, list[RecordedFrame]] = defaultdict(list)
        for topic, body in self._frames:
            if topic.channel in self._connection_counts and topic.symbol in played_symbols:
                frames_by_channel[topic.channel].append((topic, body))
        await asyncio.gather(
            *(self._play_channel(channel, frames) for channel, frames in frames_by_channel.items())
        )

    async def _play_channel(self, channel: str, frames: list[RecordedFrame]) -> None:
        async with asyncio.timeout(_SUBSCRIPTION_TIMEOUT_SECONDS):
            peers = await self._exchange.wait_for_peers(
                {topic for topic, _ in frames}, self._connection_counts[channel]
            )
        for peer in peers:
            await peer.send_frames([body for _, body in frames])


@asynccontextmanager
async def serve_recording(markets_path: Path, stream_path: Path) -> AsyncIterator[RecordingPlayer]:
    markets_body = read_recorded_file(markets_path)
    markets = orjson.loads(markets_body)
    endpoints = [endpoint for key, endpoint in _MARKETS_ENDPOINTS.items() if key in markets]
    if not endpoints:
        raise ValueError(f"{markets_path} is not a markets response of Binance, Bybit or OKX")
    exchange_id, path = endpoints[0]
    frames = read_frames(stream_path)
    async with serve_loopback_exchange() as exchange:
        exchange.set_response(path, markets_body)
        yield RecordingPlayer(exchange, exchange_id, frames)
