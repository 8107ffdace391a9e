"""Forwards the events published through Redis to this process's subscribers."""

import asyncio
from collections.abc import AsyncIterator

import structlog
from redis.asyncio.client import PubSub
from redis.exceptions import RedisError
from redis.exceptions import TimeoutError as RedisTimeoutError

from tidemark.core.redis import REDIS_TIMEOUT_SECONDS, NamespacedRedis
from tidemark.realtime.gateway import SocketGateway
from tidemark.realtime.publisher import build_channel_name
from tidemark.realtime.schemas import Topic, TopicSubscription

_RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger(__name__)


async def relay_events(
    redis: NamespacedRedis, gateway: SocketGateway, timeout_seconds: float = REDIS_TIMEOUT_SECONDS
) -> None:
    """Run until cancelled, reconnecting to Redis when the connection is lost."""
    subscriptions = {
        build_channel_name(redis, topic).encode(): TopicSubscription(topic=topic) for topic in Topic
    }
    has_missed_events = False
    while True:
        try:
            async with redis.client.pubsub() as pubsub:
                await pubsub.subscribe(*subscriptions)
                if has_missed_events:
                    # The next tick replaces a missed ticker, but a missed whale trade is only
                    # recovered by the refetch that follows a client's reconnect.
                    await gateway.disconnect_subscribers(TopicSubscription(topic=Topic.WHALES))
                async for channel, packet in _read_messages(pubsub, timeout_seconds):
                    await gateway.broadcast(subscriptions[channel], packet)
        except RedisError as error:
            logger.warning("live event channel lost", error_type=type(error).__name__)
            has_missed_events = True
            await asyncio.sleep(_RECONNECT_DELAY_SECONDS)


async def _read_messages(
    pubsub: PubSub, timeout_seconds: float
) -> AsyncIterator[tuple[bytes, bytes]]:
    """Yield (channel, packet) pairs. Raise if a silent connection does not answer a ping."""
    while True:
        message = await pubsub.get_message(timeout=timeout_seconds)
        if message is None:
            await pubsub.ping()
            message = await pubsub.get_message(timeout=timeout_seconds)
        if message is None:
            raise RedisTimeoutError(f"Redis did not answer a ping within {timeout_seconds} s")
        if message["type"] == "message":
            yield message["channel"], message["data"]
