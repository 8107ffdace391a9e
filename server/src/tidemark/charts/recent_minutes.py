"""Each symbol's last 1-minute candles in Redis: written by ingest, read by the API processes."""

from collections.abc import Collection, Mapping
from functools import lru_cache

import msgspec

from tidemark.core.redis import NamespacedRedis
from tidemark.sources.exchange.types import Candle

RECENT_MINUTE_COUNT = 3

_TTL_SECONDS = 60 * RECENT_MINUTE_COUNT
_split_array = msgspec.json.Decoder(list[msgspec.Raw]).decode
# Between two reads, at most the live candle of a symbol changes.
_decode_candle = lru_cache(maxsize=4_096)(msgspec.json.Decoder(Candle).decode)


def _build_key(redis: NamespacedRedis, symbol: str) -> str:
    return redis.build_key("recent-minutes", symbol)


async def save_recent_minutes(
    redis: NamespacedRedis, minutes_by_symbol: Mapping[str, list[Candle]]
) -> None:
    async with redis.client.pipeline(transaction=False) as pipeline:
        for symbol, minutes in minutes_by_symbol.items():
            pipeline.set(_build_key(redis, symbol), msgspec.json.encode(minutes), ex=_TTL_SECONDS)
        await pipeline.execute()


async def read_recent_minutes(
    redis: NamespacedRedis, symbols: Collection[str]
) -> dict[str, list[Candle]]:
    """Return each symbol's candles, oldest first. The list is empty while nothing is streamed."""
    values = await redis.client.mget([_build_key(redis, symbol) for symbol in symbols])
    return {
        symbol: [_decode_candle(bytes(item)) for item in _split_array(value or b"[]")]
        for symbol, value in zip(symbols, values, strict=True)
    }
