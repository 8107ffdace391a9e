"""Publishes events through Redis to the clients of every API process."""

from collections.abc import Iterable
from hashlib import sha256
from typing import Literal

from pydantic_core import to_json

from tidemark.core.clock import MINUTE_MS
from tidemark.core.redis import NamespacedRedis
from tidemark.realtime.schemas import Topic

EventName = Literal["ticker", "candle", "whale", "liquidation", "summary"]

DEDUPLICATION_WINDOW_MS = 10 * MINUTE_MS

_PUBLISH_ONCE_SCRIPT = """
if redis.call('SET', KEYS[1], 1, 'NX', 'PX', ARGV[3]) then
  redis.call('PUBLISH', ARGV[1], ARGV[2])
end
"""


def encode_event(event_name: EventName, payload: object) -> bytes:
    """Return the Socket.IO EVENT packet (type 2) that is sent unchanged to every subscriber."""
    return b"2" + to_json([event_name, payload], by_alias=True)


def build_channel_name(redis: NamespacedRedis, topic: Topic) -> str:
    return redis.build_key("live", topic)


class EventPublisher:
    def __init__(self, redis: NamespacedRedis) -> None:
        self._redis = redis

    async def publish(
        self, topic: Topic, event_name: EventName, payloads: Iterable[object]
    ) -> None:
        """Send one event per payload, in order. A payload is a schema or a list of schemas."""
        channel = build_channel_name(self._redis, topic)
        async with self._redis.client.pipeline(transaction=False) as pipeline:
            for payload in payloads:
                pipeline.publish(channel, encode_event(event_name, payload))
            await pipeline.execute()

    async def publish_once(
        self, topic: Topic, event_name: EventName, payloads: Iterable[object]
    ) -> None:
        """Like `publish`, but skip a payload that was sent within `DEDUPLICATION_WINDOW_MS`."""
        channel = build_channel_name(self._redis, topic)
        async with self._redis.client.pipeline(transaction=False) as pipeline:
            for payload in payloads:
                packet = encode_event(event_name, payload)
                key = self._redis.build_key("published", sha256(packet).hexdigest())
                pipeline.eval(
                    _PUBLISH_ONCE_SCRIPT, 1, key, channel, packet, DEDUPLICATION_WINDOW_MS
                )
            await pipeline.execute()
